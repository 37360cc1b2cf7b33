import * as v from 'valibot';
import type {StoreApi} from 'zustand';
import {DIFFICULTIES} from '../../../shared/resort/vocabulary';
import type {DeviceStores} from '../core/deviceStores';

const TripSchema = v.object({
  resortId: v.string(),
  to: v.object({
    kind: v.picklist([
      'point',
      'poi',
      'landmark',
      'slope',
      'lift',
      'friend',
      'home',
      'sos',
    ]),
    id: v.optional(v.string()),
    name: v.optional(v.string()),
    lat: v.number(),
    lng: v.number(),
    altitudeM: v.nullish(v.number()),
  }),
  options: v.object({
    maxDifficulty: v.optional(v.picklist(DIFFICULTIES)),
    avoidDragLifts: v.optional(v.boolean()),
    isPlanningOnly: v.optional(v.boolean()),
  }),
  startedAt: v.number(),
  /** When guidance was last known to be running. */
  aliveAt: v.number(),
  told: v.array(v.string()),
});

const Schema = v.object({
  trip: v.nullable(TripSchema),
  wasAlwaysOffered: v.boolean(),
});
export type SavedGuidance = StoreApi<v.InferOutput<typeof Schema>>;

/** What guidance needs to go on after the system ends the app. The route is planned anew. */
export function openSavedGuidance(stores: DeviceStores): SavedGuidance {
  return stores.open({
    key: 'guidance',
    version: 1,
    schema: Schema,
    initial: {trip: null, wasAlwaysOffered: false},
  });
}
