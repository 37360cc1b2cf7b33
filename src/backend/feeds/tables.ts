import {bigint, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';
import {instant} from '../database/columns';

const TOPIC_NAMES = ['reports', 'status'] as const;
export type TopicName = (typeof TOPIC_NAMES)[number];

/** Which item of a feed changed at each revision, for the last hour. */
export const feedChanges = pgTable(
  'feed_changes',
  {
    topic: text({enum: TOPIC_NAMES}).notNull(),
    resortId: text().notNull(),
    revision: bigint({mode: 'number'}).notNull(),
    /** Null once the item is erased, so that not even its id remains. */
    itemId: text(),
    at: instant().notNull().defaultNow(),
  },
  ({topic, resortId, revision}) => [
    primaryKey({columns: [topic, resortId, revision]}),
  ],
);
