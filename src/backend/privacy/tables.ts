import {index, pgTable, text} from 'drizzle-orm/pg-core';
import {userReference} from '../accounts/tables';
import {instant} from '../database/columns';

/** The latest change of each kind that a restored backup must not undo; see `safeguards.ts`. */
export const safeguards = pgTable(
  'safeguards',
  {
    id: text().primaryKey(),
    userId: userReference().notNull(),
    kind: text({enum: ['secrets', 'sessions', 'pause', 'tie']}).notNull(),
    otherId: userReference(),
    changedAt: instant().notNull(),
    /** The `changedAt` of the copy in the ledger. */
    copiedAt: instant(),
  },
  table => [index().on(table.userId), index().on(table.otherId)],
);

/** One row at most: the id of the ledger that belongs to this database. */
export const ledgerIdentity = pgTable('ledger_identity', {
  slot: text().primaryKey().default('ledger'),
  id: text().notNull(),
});
