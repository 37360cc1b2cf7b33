import {jsonb, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';
import type {Span} from '../../shared/resort/model';
import {STATUSES} from '../../shared/resort/vocabulary';
import {TARGET_TYPES} from '../../shared/rules/reports';
import {instant} from '../database/columns';

/** What operators have set. Slopes, lifts, POIs and the graph live in the packages. */
export const officialStatuses = pgTable(
  'official_statuses',
  {
    resortId: text().notNull(),
    targetType: text({enum: TARGET_TYPES}).notNull(),
    targetId: text().notNull(),
    status: text({enum: STATUSES}).notNull(),
    updatedAt: instant().notNull(),
    lapsesAt: instant(),
    /** A lift's, in place of its package's. */
    hours: jsonb().$type<Span[]>(),
  },
  table => [
    primaryKey({columns: [table.resortId, table.targetType, table.targetId]}),
  ],
);
