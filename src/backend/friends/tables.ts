import {sql} from 'drizzle-orm';
import {
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {userReference} from '../accounts/tables';
import {instant} from '../database/columns';

/** One row per pair of people. A asked B. */
export const friendships = pgTable(
  'friendships',
  {
    id: uuid().primaryKey(),
    userA: userReference().notNull(),
    userB: userReference().notNull(),
    state: text({
      enum: ['pending', 'accepted', 'declined', 'removed'],
    }).notNull(),
    createdAt: instant().notNull(),
    acceptedAt: instant(),
  },
  ({userA, userB, state, createdAt}) => [
    uniqueIndex('friendships_pair').on(
      sql`least(${userA}, ${userB})`,
      sql`greatest(${userA}, ${userB})`,
    ),
    index().on(userA),
    index().on(userB),
    index('friendships_unsettled')
      .on(createdAt)
      .where(sql`${state} <> 'accepted'`),
  ],
);

export const blocks = pgTable(
  'blocks',
  {userId: userReference().notNull(), blockedId: userReference().notNull()},
  table => [
    primaryKey({columns: [table.userId, table.blockedId]}),
    index().on(table.blockedId),
  ],
);

/** Only the latest position of each user. A migration makes it unlogged, so no history reaches the write-ahead log either. */
export const positions = pgTable('positions', {
  userId: userReference().primaryKey(),
  resortId: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  altitudeM: doublePrecision(),
  accuracyM: doublePrecision(),
  at: instant().notNull(),
});
