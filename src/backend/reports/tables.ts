import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {CONDITIONS, TARGET_TYPES} from '../../shared/rules/reports';
import {userReference} from '../accounts/tables';
import {instant} from '../database/columns';

/** Confirmations and flags are counted from the votes, so erasing a voter changes nobody else's row. */
export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    clientId: uuid(),
    authorId: userReference().notNull(),
    resortId: text().notNull(),
    targetType: text({enum: TARGET_TYPES}).notNull(),
    targetId: text().notNull(),
    condition: text({enum: CONDITIONS}).notNull(),
    comment: text().notNull(),
    isHidden: boolean().notNull().default(false),
    isWithdrawn: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    latestExpiry: instant().notNull(),
  },
  table => [
    uniqueIndex().on(table.authorId, table.clientId),
    index().on(table.resortId, table.createdAt),
    index().on(table.createdAt),
  ],
);

export const votes = pgTable(
  'votes',
  {
    reportId: uuid()
      .notNull()
      .references(() => reports.id, {onDelete: 'cascade'}),
    userId: userReference().notNull(),
    kind: text({enum: ['confirm', 'flag']}).notNull(),
    isDismissed: boolean().notNull().default(false),
  },
  table => [
    primaryKey({columns: [table.reportId, table.kind, table.userId]}),
    index().on(table.userId),
  ],
);
