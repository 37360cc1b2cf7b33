import * as v from 'valibot';
import {DIFFICULTIES, POI_CATEGORIES} from '../resort/vocabulary';
import {MAX_STOPS, SAVED_END_KINDS} from '../rules/skiRoom';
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
export const MAX_CHOSEN_WAYS = 100;
const MAX_STAY_MIN = 24 * 60;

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

const SavedEnd = v.object({
  ...place,
  altitudeM: Altitude,
  /** What it stands for, so that it can be named again. */
  of: v.optional(
    v.object({
      kind: v.picklist(SAVED_END_KINDS),
      id: Key,
      category: v.optional(v.picklist(POI_CATEGORIES)),
    }),
  ),
});

const Stops = v.pipe(
  v.array(
    v.object({
      ...SavedEnd.entries,
      stayMin: v.pipe(Amount, v.maxValue(MAX_STAY_MIN)),
    }),
  ),
  v.maxLength(MAX_STOPS),
);

const WayIds = v.pipe(v.array(Key), v.maxLength(MAX_CHOSEN_WAYS));

/** Null for an itinerary that was saved without them. */
const Choices = v.nullable(
  v.object({
    avoidDragLifts: v.boolean(),
    rideDown: v.boolean(),
    avoidedIds: WayIds,
    allowedIds: WayIds,
    departAt: v.nullable(Instant),
  }),
);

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

export const ItineraryFields = v.object({
  ...route,
  /** These two stay as they are stored when they are left out. */
  stops: v.optional(Stops),
  choices: v.optional(Choices),
  /** With this, only the name of a stored itinerary changes. */
  changed: v.optional(v.pipe(v.array(v.literal('savedName')), v.length(1))),
  ageMs: AgeMs,
});
export type ItineraryFields = v.InferOutput<typeof ItineraryFields>;

export const Itinerary = v.object({
  id: Uuid,
  ...route,
  stops: v.optional(Stops, []),
  choices: v.optional(Choices, null),
  createdAt: Instant,
});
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
