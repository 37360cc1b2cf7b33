import {
  boolean,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type {Itinerary} from '../../shared/contracts/saved';
import {DIFFICULTIES} from '../../shared/resort/vocabulary';
import {userReference} from '../accounts/tables';
import {instant} from '../database/columns';

// Phones choose these ids, so each is a key only together with its user.
const ownedByUser = () => ({
  userId: userReference().notNull(),
  id: uuid().notNull(),
});

export const departurePoints = pgTable(
  'departure_points',
  {
    ...ownedByUser(),
    name: text().notNull(),
    resortId: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    altitudeM: doublePrecision(),
    isDefault: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  table => [primaryKey({columns: [table.userId, table.id]})],
);

export const itineraries = pgTable(
  'itineraries',
  {
    ...ownedByUser(),
    savedName: text(),
    resortId: text().notNull(),
    startLatLng: jsonb().$type<Itinerary['startLatLng']>().notNull(),
    endLatLng: jsonb().$type<Itinerary['endLatLng']>().notNull(),
    stops: jsonb().$type<Itinerary['stops']>().notNull().default([]),
    choices: jsonb().$type<Itinerary['choices']>(),
    maxDifficulty: text({enum: DIFFICULTIES}).notNull(),
    edgeIds: jsonb().$type<string[]>().notNull(),
    distanceM: doublePrecision().notNull(),
    etaMin: integer().notNull(),
    createdAt: instant().notNull(),
  },
  table => [primaryKey({columns: [table.userId, table.id]})],
);

/** The ids of what was deleted, so that a phone that was offline cannot bring it back. */
export const removals = pgTable(
  'removals',
  {
    ...ownedByUser(),
    kind: text({enum: ['point', 'itinerary']}).notNull(),
    removedAt: instant().notNull(),
  },
  table => [primaryKey({columns: [table.userId, table.kind, table.id]})],
);
