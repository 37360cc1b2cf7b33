import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {LEVELS} from '../../shared/resort/vocabulary';
import {instant} from '../database/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    username: text().notNull().unique('users_username'),
    displayName: text().notNull(),
    level: text({enum: LEVELS}).notNull(),
    inviteCode: text().notNull().unique('users_invite_code'),
    sharingPaused: boolean().notNull().default(false),
    rulesAccepted: boolean().notNull().default(false),
    passwordHash: text().notNull(),
    recoveryCodeHash: text().notNull(),
    createdAt: instant().notNull(),
  },
  // Finds the accounts that the erasure ledger names.
  table => [index('users_id_hash').on(sql`sha256(uuid_send(${table.id}))`)],
);

/** A column that ties a row to an account, so that it goes with the account and cannot arrive after it. */
export function userReference(): ReturnType<typeof uuid<''>> {
  return uuid().references(() => users.id, {onDelete: 'cascade'});
}

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: userReference().notNull(),
    tokenHash: text().notNull().unique('sessions_token'),
    nextTokenHash: text().unique('sessions_next_token'),
    renewedAt: instant().notNull(),
  },
  table => [index().on(table.userId)],
);

/** An account's deletion key, locked by each secret that can sign in. */
export const erasureKeys = pgTable('erasure_keys', {
  userId: userReference().primaryKey(),
  /** Null while the key is one of release 1.0.0, which has only the part that names the account. */
  keyHash: text(),
  lockedByPassword: text().notNull(),
  lockedByRecoveryCode: text().notNull(),
});

/** Tries at a secret, counted for all servers. A migration makes it unlogged, so it reaches no backup. */
export const guesses = pgTable(
  'guesses',
  {
    /** A hash of the user name or id that the count concerns, or empty. */
    subject: text().notNull(),
    counter: text().notNull(),
    tries: integer().notNull(),
    endsAt: instant().notNull(),
  },
  table => [primaryKey({columns: [table.subject, table.counter]})],
);
