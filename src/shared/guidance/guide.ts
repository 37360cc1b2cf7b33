// Guidance as a state machine: a state and a fix give the next state, and what to tell the skier.
import {isWeakFix} from '../geo/fixQuality';
import type {Fix, Spot} from '../geo/types';
import type {ResortPackage} from '../resort/model';
import {networkOf} from '../routing/network/network';
import type {Route} from '../routing/types';
import {SECOND_MS} from '../time/durations';
import {hasReached} from './arrival';
import {awaitRoute} from './awaitRoute';
import {courseOf, isClosedAhead, wayAt, type Course} from './course';
import {instruct, stillTold} from './instructions';
import {isComingBack, locate, rideAt, type Sighting} from './locate';
import {apartM, extendTrail, GAP_MS, motionOf} from './motion';
import {reroute} from './reroute';
import {strayRideOf} from './strayRide';
import type {GuidanceState, GuidanceUpdate, Surroundings} from './types';

const OFF_ROUTE_MS = 10 * SECOND_MS;
/** Someone who is about to be back on the route is given until then. */
const LONGEST_OFF_MS = 2 * OFF_ROUTE_MS;
const RETRY_MS = 10 * SECOND_MS;
/** What a gap in the fixes adds to the time off the route, so that sparse fixes still reroute in the end. */
const GAP_COUNTS_MS = 4 * SECOND_MS;

export function beginGuidance(
  pkg: ResortPackage,
  route: Route,
  to: Spot,
): GuidanceUpdate {
  const course = courseOf(route, networkOf(pkg).scale);
  return {
    state: {...awaitRoute(to), course},
    events: [
      {
        type: 'route',
        why: 'start',
        way: wayAt(route, 0),
        side: null,
        warnings: [],
      },
    ],
  };
}

export function guide(
  before: GuidanceState,
  fix: Fix,
  surroundings: Surroundings,
): GuidanceUpdate {
  const previous = before.trail.at(-1);
  if (before.hasArrived || isWeakFix(fix) || fix.at === previous?.at) {
    return {state: before, events: []};
  }
  const {pkg, conditions} = surroundings;
  const {scale} = networkOf(pkg);
  const {course, placedBy, stuck} = before;
  const trail = extendTrail(before.trail, fix);
  const motion = motionOf(scale, trail);
  const sighting = {
    fix,
    motion,
    lastAlongM: before.alongM,
    movedM: placedBy ? apartM(scale, placedBy, fix) : 0,
  };
  const found = course && locate(course, sighting);
  const isAboard = course && found !== null && rideAt(course, found);
  const strayRide = isAboard ? null : strayRideOf(pkg, before, fix, motion);
  const offMs = found === null ? timeOffRoute(before, fix) : null;
  let state = {...before, trail, strayRide, offMs};

  if (!isAboard && !strayRide && hasReached(scale, trail, state.to)) {
    return {state: {...state, hasArrived: true}, events: [{type: 'arrived'}]};
  }
  const isPlaced = course && found !== null && !strayRide;
  if (isPlaced) {
    const isGoingBack = found < state.alongM;
    const told = isGoingBack
      ? stillTold(state.told, course, found)
      : state.told;
    state = {...state, alongM: found, placedBy: fix, told};
  }

  const isClosed =
    course && isClosedAhead(course, state.alongM, conditions.statusById);
  if (!course || isClosed || hasStrayed(course, sighting, offMs ?? 0)) {
    const isWaiting = stuck && Math.abs(fix.at - stuck.triedAt) < RETRY_MS;
    if (isWaiting) return {state, events: []};
    const why = isClosed ? 'closure' : 'strayed';
    return reroute(
      state,
      {...fix, ...(strayRide ?? motion)},
      why,
      surroundings,
    );
  }
  if (!isPlaced) return {state, events: []};

  return instruct(
    {state: {...state, stuck: null}, events: stuck ? [{type: 'rejoined'}] : []},
    trail.length > 1 ? apartM(scale, previous!, fix) : 0,
  );
}

function hasStrayed(
  course: Course,
  sighting: Sighting,
  offMs: number,
): boolean {
  if (offMs < OFF_ROUTE_MS) return false;
  return offMs >= LONGEST_OFF_MS || !isComingBack(course, sighting);
}

function timeOffRoute({offMs, trail}: GuidanceState, fix: Fix): number {
  if (offMs === null) return 0;
  const sinceMs = Math.max(0, fix.at - trail.at(-1)!.at);
  return offMs + (sinceMs > GAP_MS ? GAP_COUNTS_MS : sinceMs);
}
