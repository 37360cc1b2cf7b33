// Guidance as a state machine: a state and a fix give the next state, and what to tell the skier.
import {isWeakFix} from '../geo/fixQuality';
import type {Fix, Spot} from '../geo/types';
import type {ResortPackage} from '../resort/model';
import {networkOf} from '../routing/network';
import {planRoute} from '../routing/planRoute';
import type {Route, RouteWarning} from '../routing/types';
import {SECOND_MS} from '../rules/durations';
import {hasReached} from './arrival';
import {courseOf, isClosedAhead, wayAt, type Course} from './course';
import {dueInstruction, stillTold, withTold} from './instructions';
import {isComingBack, locate, rideAt, type Sighting} from './locate';
import {apartM, extendTrail, GAP_MS, motionOf} from './motion';
import {strayRideOf} from './strayRide';
import type {GuidanceState, Outcome, Surroundings} from './types';

const OFF_ROUTE_MS = 10 * SECOND_MS;
/** Someone who is about to be back on the route is given until then. */
const LONGEST_OFF_MS = 2 * OFF_ROUTE_MS;
const RETRY_MS = 10 * SECOND_MS;
/** What a gap in the fixes adds to the time off the route, so that sparse fixes still reroute in the end. */
const GAP_COUNTS_MS = 4 * SECOND_MS;
/** Someone who crosses open ground is rerouted again and again, and needs no telling each time. */
const QUIET_MS = 60 * SECOND_MS;

/** Guidance with no route yet. It plans one from the first good fix, and does not repeat `told`. */
export function awaitRoute(to: Spot, told: string[] = []): GuidanceState {
  return {
    to,
    course: null,
    alongM: 0,
    placedBy: null,
    trail: [],
    strayRide: null,
    offMs: null,
    stuck: null,
    told,
    reroutedAt: null,
    hasArrived: false,
  };
}

export function beginGuidance(
  pkg: ResortPackage,
  route: Route,
  to: Spot,
): Outcome {
  const course = courseOf(route, networkOf(pkg).scale);
  return {
    state: {...awaitRoute(to), course},
    events: [{type: 'route', why: 'start', way: wayAt(route, 0), warnings: []}],
  };
}

export function guide(
  before: GuidanceState,
  fix: Fix,
  surroundings: Surroundings,
): Outcome {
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

function instruct({state, events}: Outcome, strideM: number): Outcome {
  const {course, alongM, told} = state;
  const due = course && dueInstruction(course, alongM, strideM, told);
  return due
    ? {state: {...state, told: withTold(told, due)}, events: [...events, due]}
    : {state, events};
}

function reroute(
  state: GuidanceState,
  fix: Fix,
  why: 'strayed' | 'closure',
  {pkg, conditions}: Surroundings,
): Outcome {
  const {to, stuck, reroutedAt} = state;
  const {route, refusal} = planRoute(pkg, {...conditions, from: fix, to});
  if (refusal) {
    return {
      state: {...state, stuck: {refusal, triedAt: fix.at}},
      events: stuck ? [] : [{type: 'no_route', refusal}],
    };
  }

  const course = courseOf(route, networkOf(pkg).scale);
  const old = state.course?.route;
  const warnings = newWarnings(old, route);
  const isRepeat =
    why === 'strayed' &&
    reroutedAt !== null &&
    fix.at - reroutedAt < QUIET_MS &&
    route.edgeIds.every(id => old?.edgeIds.includes(id));
  const isSilent = !stuck && warnings.length === 0 && (isRepeat || !old);
  const next = {
    ...awaitRoute(to, stillTold(state.told, course, 0)),
    course,
    placedBy: fix,
    trail: state.trail,
    reroutedAt: old ? fix.at : null,
  };
  const event = {type: 'route', why, way: wayAt(route, 0), warnings} as const;
  return instruct({state: next, events: isSilent ? [] : [event]}, 0);
}

function newWarnings(old: Route | undefined, route: Route): RouteWarning[] {
  // With no old route to compare, only what is underfoot is news.
  if (!old)
    return route.warnings.filter(({type}) => type.startsWith('starts_'));
  const known = old.warnings.map(subjectOf);
  return route.warnings.filter(each => !known.includes(subjectOf(each)));
}

function subjectOf(warning: RouteWarning): string {
  const subject = 'target' in warning ? warning.target : warning;
  const {id} = 'lift' in subject ? subject.lift : subject.slope;
  return `${warning.type}:${id}`;
}
