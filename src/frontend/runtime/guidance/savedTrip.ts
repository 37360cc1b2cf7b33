import * as v from 'valibot';
import type {StoreApi} from 'zustand';
import type {Goal, Trip} from '../../../shared/guidance/types';
import {POI_CATEGORIES} from '../../../shared/resort/vocabulary';
import {MINUTE_MS} from '../../../shared/time/durations';
import type {RouteEnd} from '../../lib/routeEnd';
import type {DeviceStores} from '../core/deviceStores';
import {RouteOptions} from '../planning/conditions';

/** What the skier asked for. */
export interface TripPlan {
  to: RouteEnd;
  via: readonly RouteEnd[];
  options: RouteOptions;
  /** The pistes and lifts that the skier keeps to, though they are reported closed. */
  keptIds: readonly string[];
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
  warnedIds: v.optional(v.array(v.string()), []),
  keptIds: v.optional(v.array(v.string()), []),
});

const Schema = v.object({
  trip: v.nullable(TripSchema),
  wasAlwaysOffered: v.boolean(),
});
export type SavedGuidance = StoreApi<v.InferOutput<typeof Schema>>;

/** After a longer break, nobody expects guidance to speak up again. */
const RESUMES_WITHIN_MS = 30 * MINUTE_MS;
const HEARTBEAT_MS = 5 * MINUTE_MS;

export function saveTrip(
  saved: SavedGuidance,
  {to, via, options, keptIds}: TripPlan,
  resortId: string,
  {told, warnedIds}: Trip,
): void {
  // The schema drops what else an end carries, such as when a person was seen.
  const stored = (end: RouteEnd) => v.parse(EndSchema, end);
  const aliveAt = Date.now();
  const startedAt = saved.getState().trip?.startedAt ?? aliveAt;
  saved.setState({
    trip: {
      resortId,
      to: stored(to),
      via: via.map(stored),
      options,
      startedAt,
      aliveAt,
      told,
      warnedIds,
      keptIds: [...keptIds],
    },
  });
}

export function isSaveDue(saved: SavedGuidance): boolean {
  return Date.now() - (saved.getState().trip?.aliveAt ?? 0) >= HEARTBEAT_MS;
}

/** The trip to take up again in this resort, if any. */
export function liveTrip(
  saved: SavedGuidance,
  resortId: string | undefined,
): v.InferOutput<typeof TripSchema> | null {
  const {trip} = saved.getState();
  const isLive =
    trip &&
    trip.resortId === resortId &&
    Date.now() - trip.aliveAt < RESUMES_WITHIN_MS;
  return isLive ? trip : null;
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
