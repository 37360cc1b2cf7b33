import {doublePrecision, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {SOS_CHANNELS} from '../../shared/contracts/sos';
import {userReference} from '../accounts/tables';
import {instant} from '../database/columns';

export const sosEvents = pgTable(
  'sos_events',
  {
    id: uuid().primaryKey(),
    /** Null for a guest. */
    userId: userReference(),
    resortId: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    altitudeM: doublePrecision(),
    accuracyM: doublePrecision(),
    channel: text({enum: SOS_CHANNELS}).notNull(),
    at: instant().notNull(),
    fixAt: instant(),
    receivedAt: instant().notNull(),
    safeAt: instant(),
  },
  table => [index().on(table.userId)],
);
