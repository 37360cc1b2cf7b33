import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {userReference} from '../accounts/tables';
import {instant} from '../database/columns';

export const feedback = pgTable(
  'feedback',
  {
    id: uuid().primaryKey(),
    /** Null for a guest. */
    userId: userReference(),
    text: text().notNull(),
    appVersion: text().notNull(),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.userId), index().on(table.createdAt)],
);
