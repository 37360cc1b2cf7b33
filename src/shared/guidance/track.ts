// Which fixes can be believed, and how the skier moves by those.

import {isWeakFix} from '../geo/fixQuality';
import {bearingDeg, distanceM} from '../geo/measure';
import type {Fix} from '../geo/types';
import type {SkierSpot} from '../routing/types';
import {SECOND_MS} from '../time/durations';

/** Fixes further apart than this say nothing about what happened between them. */
export const GAP_MS = 15 * SECOND_MS;
/** Long enough to smooth out turns and GPS jitter. */
const BASELINE_MS = 6 * SECOND_MS;
/** Slower may be jitter round someone who is not moving. */
export const MOVING_MPS = 2;
/** Faster, beyond the error of two fixes, is a jump in the readings. */
const FASTEST_MPS = 40;
const FIX_ERROR_M = 50;
/** Fixes that keep to a jump for this long are right after all. */
const JUMP_HOLDS_MS = 3 * SECOND_MS;
const WEAK_UNTIL_LOST_MS = 15 * SECOND_MS;

export interface Motion {
  headingDeg: number;
  speedMps: number;
}

type Signal =
  | {kind: 'good'}
  | {kind: 'weak'; since: number}
  | {kind: 'jumped'; held: Fix[]}
  | {kind: 'lost'};

/** How the skier moves along a lift that the route does not take here. */
export interface OtherRide {
  motion: Motion;
  /** For how long following the route would not have explained that. */
  unexplainedMs: number;
}

export interface Track {
  /** The believed fixes of the last seconds, oldest first. */
  trail: Fix[];
  signal: Signal;
  otherRide: OtherRide | null;
  /** The last fix that showed them skiing the route, clear of every cable. */
  onSnow: Fix | null;
}

export const NO_TRACK: Track = {
  trail: [],
  signal: {kind: 'good'},
  otherRide: null,
  onSnow: null,
};

/** The signal after a fix, and the fixes that are now believed: none, this one, or also those held back. */
export function weigh(
  {trail, signal}: Track,
  fix: Fix,
): {signal: Signal; believed: Fix[]} {
  const last = trail.at(-1);
  if (fix.at === last?.at) return {signal, believed: []};
  if (isWeakFix(fix)) {
    const since = signal.kind === 'weak' ? signal.since : fix.at;
    const isLost =
      signal.kind === 'lost' || fix.at - since >= WEAK_UNTIL_LOST_MS;
    return {
      signal: isLost ? {kind: 'lost'} : {kind: 'weak', since},
      believed: [],
    };
  }
  if (!last || !isJump(last, fix))
    return {signal: {kind: 'good'}, believed: [fix]};
  if (signal.kind === 'lost') return {signal, believed: []};

  const agrees = signal.kind === 'jumped' && !isJump(signal.held.at(-1)!, fix);
  const held = agrees ? [...signal.held, fix] : [fix];
  return fix.at - held[0]!.at >= JUMP_HOLDS_MS
    ? {signal: {kind: 'good'}, believed: held}
    : {signal: {kind: 'jumped', held}, believed: []};
}

function isJump(from: Fix, to: Fix): boolean {
  const reachM = (FASTEST_MPS * (to.at - from.at)) / SECOND_MS + FIX_ERROR_M;
  return to.at >= from.at && distanceM(from, to) > reachM;
}

export function extendTrail(trail: Fix[], fix: Fix): Fix[] {
  const last = trail.at(-1);
  if (!last || fix.at <= last.at || fix.at - last.at > GAP_MS) return [fix];
  if (isJump(last, fix)) return [fix];
  const recent = trail.filter(({at}) => fix.at - at <= BASELINE_MS);
  return [...(recent.length > 0 ? recent : [last]), fix];
}

/** A fix, with all else that tells the router whether the skier is on a lift. */
export function spotOf(
  {onSnow}: Track,
  fix: Fix,
  motion: Motion | null,
): SkierSpot {
  const wasOnSnow = onSnow && {
    ...onSnow,
    agoS: (fix.at - onSnow.at) / SECOND_MS,
  };
  return {...fix, ...motion, wasOnSnow};
}

/** From the trail, else as the device gives it, else null. */
export function motionOf(trail: Fix[]): Motion | null {
  const from = trail[0]!;
  const to = trail.at(-1)!;
  const speedMps = (distanceM(from, to) * SECOND_MS) / (to.at - from.at);
  if (speedMps <= FASTEST_MPS)
    return {headingDeg: bearingDeg(from, to), speedMps};
  return to.headingDeg === null || to.speedMps === null
    ? null
    : {headingDeg: to.headingDeg, speedMps: to.speedMps};
}
