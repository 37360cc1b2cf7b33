import * as v from 'valibot';
import {DIFFICULTIES} from '../resort/vocabulary';
import {ItineraryName, PointName} from './inputs';
import {
  AgeMs,
  Altitude,
  Amount,
  Instant,
  Key,
  Latitude,
  Longitude,
  Uuid,
} from './primitives';

const MAX_EDGES = 2000;

const place = {lat: Latitude, lng: Longitude};

const DeparturePointFields = v.object({
  name: PointName,
  ...place,
  altitudeM: Altitude,
  resortId: Key,
  isDefault: v.optional(v.boolean(), false),
});

export const DeparturePointChange = v.object({
  ...DeparturePointFields.entries,
  /** With this, only these fields of a stored point change, and a new one is made the default only if that is listed. */
  changed: v.optional(
    v.pipe(v.array(v.picklist(['name', 'isDefault'])), v.maxLength(2)),
  ),
});
export type DeparturePointChange = v.InferOutput<typeof DeparturePointChange>;

export const DeparturePoint = v.object({
  id: Uuid,
  ...DeparturePointFields.entries,
});
export type DeparturePoint = v.InferOutput<typeof DeparturePoint>;

const SavedEnd = v.object({...place, altitudeM: Altitude});

const route = {
  resortId: Key,
  startLatLng: SavedEnd,
  endLatLng: SavedEnd,
  maxDifficulty: v.picklist(DIFFICULTIES),
  edgeIds: v.pipe(v.array(Key), v.maxLength(MAX_EDGES)),
  distanceM: Amount,
  etaMin: v.pipe(Amount, v.integer()),
  savedName: v.nullish(ItineraryName, null),
};

export const ItineraryFields = v.object({...route, ageMs: AgeMs});

export const Itinerary = v.object({id: Uuid, ...route, createdAt: Instant});
export type Itinerary = v.InferOutput<typeof Itinerary>;

/** Oldest first, with the ids that were deleted on any phone; see `mergeSaved`. */
export const DeparturePointList = v.object({
  items: v.array(DeparturePoint),
  deletedIds: v.array(Uuid),
});

export const ItineraryList = v.object({
  items: v.array(Itinerary),
  deletedIds: v.array(Uuid),
});
