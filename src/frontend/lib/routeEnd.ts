import type {Spot} from '../../shared/geo/types';
import type {Landmark, Lift, ResortPackage} from '../../shared/resort/model';
import {MINUTE_MS} from '../../shared/time/durations';

/** Somewhere that a route starts or ends. */
export interface RouteEnd extends Spot {
  kind:
    'point' | 'poi' | 'slope' | 'lift' | 'landmark' | 'friend' | 'home' | 'sos';
  /** Of the place, slope, lift, landmark, friend, ski room point or alert. */
  id?: string;
  /** As shown to the user. A bare map point has none. */
  name?: string;
  /** For a person: when they were there, by the phone's clock. */
  seenAt?: number;
  /** For a friend on a lift, where the end is the station at which they get off. */
  riddenLiftId?: string;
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
