// Notices that the skier has left the route. What to do about it is for `reroute.ts`.

import {distanceM} from '../geo/measure';
import type {LatLng} from '../geo/types';
import {SECOND_MS} from '../time/durations';
import {isCertain} from './otherRide';
import {GAP_MS} from './track';
import type {Deviation, Following} from './types';

/** A restaurant, its terrace and its toilets. */
const STOP_REACH_M = 100;
/** What a gap in the fixes adds to the time off the route, so that sparse fixes still reroute in the end. */
const GAP_COUNTS_MS = 4 * SECOND_MS;

/** Whether the skier neither follows the route nor skis along beside it. */
export function isAstray({deviation, progress, track}: Following): boolean {
  return (
    isCertain(track.otherRide) ||
    (deviation.kind === 'off_route' && progress.placedAt !== track.trail.at(-1))
  );
}

export function deviationAfter(
  before: Deviation,
  {at, isOnRoute, sinceMs}: {at: LatLng; isOnRoute: boolean; sinceMs: number},
): Deviation {
  if (before.kind === 'resting' && distanceM(before.at, at) <= STOP_REACH_M) {
    return before;
  }
  if (isOnRoute) return {kind: 'none'};
  if (before.kind !== 'off_route') return {kind: 'off_route', forMs: 0};
  const addedMs = sinceMs > GAP_MS ? GAP_COUNTS_MS : sinceMs;
  return {kind: 'off_route', forMs: before.forMs + addedMs};
}
