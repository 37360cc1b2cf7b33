import * as v from 'valibot';
import type {StoreApi} from 'zustand';
import type {Goal} from '../../../shared/guidance/types';
import {POI_CATEGORIES} from '../../../shared/resort/vocabulary';
import type {RouteEnd} from '../../lib/routeEnd';
import type {DeviceStores} from '../core/deviceStores';
import {RouteOptions} from '../planning/conditions';

/** What the skier asked for. */
export interface TripPlan {
  to: RouteEnd;
  via: readonly RouteEnd[];
  options: RouteOptions;
}

export function goalOf({to, via}: TripPlan): Goal {
  const kind =
    to.kind === 'sos' ? 'casualty' : to.kind === 'friend' ? 'friend' : 'place';
  return {to, via, kind, beatsClosing: to.kind === 'home'};
}

const EndSchema = v.object({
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
  category: v.optional(v.picklist(POI_CATEGORIES)),
  name: v.optional(v.string()),
  lat: v.number(),
  lng: v.number(),
  altitudeM: v.nullish(v.number()),
  stayMin: v.optional(v.number()),
});

const TripSchema = v.object({
  resortId: v.string(),
  to: EndSchema,
  /** The stops still to be made. */
  via: v.optional(v.array(EndSchema), []),
  options: RouteOptions,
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

/** Without what else an end carries, such as when a person was seen. */
export function toStored({to, via, options}: TripPlan) {
  const stored = (end: RouteEnd) => v.parse(EndSchema, end);
  return {to: stored(to), via: via.map(stored), options};
}

/** What guidance needs to go on after the system ends the app. The route is planned anew. */
export function openSavedGuidance(stores: DeviceStores): SavedGuidance {
  return stores.open({
    key: 'guidance',
    version: 1,
    schema: Schema,
    initial: {trip: null, wasAlwaysOffered: false},
  });
}
