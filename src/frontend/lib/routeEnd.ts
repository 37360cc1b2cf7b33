import type {DeparturePoint} from '../../shared/contracts/saved';
import {placesOf} from '../../shared/nearby/likelyPlaces';
import {isPersonKind} from '../../shared/privacy/people';
import type {
  Landmark,
  Lift,
  Poi,
  ResortPackage,
} from '../../shared/resort/model';
import type {PoiCategory} from '../../shared/resort/vocabulary';
import type {Stop} from '../../shared/routing/types';
import {MINUTE_MS} from '../../shared/time/durations';

/** Somewhere that a route starts, stops or ends. */
export interface RouteEnd extends Stop {
  kind:
    'point' | 'poi' | 'slope' | 'lift' | 'landmark' | 'friend' | 'home' | 'sos';
  /** Of the place, slope, lift, landmark, friend, ski room point or alert. */
  id?: string;
  /** Of a place. A restaurant and its toilets share an id. */
  category?: PoiCategory;
  /** As shown to the user. A bare map point has none. */
  name?: string;
  /** For a person: when they were there, by the phone's clock. */
  seenAt?: number;
  /** For a friend on a lift, where the end is the station at which they get off. */
  riddenLiftId?: string;
}

/** `here` is the skier's position, and moves with them. */
export type End = RouteEnd | 'here';

export function isPerson(end: End): boolean {
  return end !== 'here' && isPersonKind(end.kind);
}

export function pointEnd(point: DeparturePoint): RouteEnd {
  const {id, name, lat, lng, altitudeM} = point;
  return {kind: 'home', id, name, lat, lng, altitudeM};
}

/** The place, mapped or likely, that an end stands for. */
export function placeAt(
  pkg: ResortPackage,
  {kind, id, category}: RouteEnd,
): Poi | undefined {
  return kind === 'poi'
    ? placesOf(pkg, category).find(poi => poi.id === id)
    : undefined;
}

/** The village, peak or pass that an end stands for. */
export function landmarkAt(
  pkg: ResortPackage,
  {kind, id}: RouteEnd,
): Landmark | undefined {
  return kind === 'landmark'
    ? pkg.landmarks.find(landmark => landmark.id === id)
    : undefined;
}

/** Few rides take longer. */
const RIDE_MS = 10 * MINUTE_MS;

/** The lift that a friend is on, unless they must have got off by now. */
export function riddenLift(
  pkg: ResortPackage,
  {riddenLiftId, seenAt = 0}: RouteEnd,
  now: number,
): Lift | undefined {
  return now - seenAt < RIDE_MS
    ? pkg.lifts.find(({id}) => id === riddenLiftId)
    : undefined;
}
