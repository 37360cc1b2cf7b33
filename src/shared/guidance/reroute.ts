// Decides when a trip needs a new route, plans it, and decides whether that is worth saying.

import {distanceM} from '../geo/measure';
import {findRoute, planRoute} from '../routing/planRoute';
import type {Route, RouteWarning} from '../routing/types';
import {MINUTE_MS, SECOND_MS} from '../time/durations';
import {ARRIVAL_M} from './arrival';
import {isClosedAhead} from './closures';
import {setOff} from './course';
import {isAstray} from './deviation';
import {isTold, nextCue, onwardFrom, stillTold} from './instructions';
import {isComingBack, type Sighting} from './locate';
import {requestFrom} from './request';
import {routePointAt} from './routePoint';
import type {
  Deviation,
  Following,
  GuidanceUpdate,
  Progress,
  RouteReason,
  Surroundings,
  TripState,
} from './types';

const OFF_ROUTE_MS = 10 * SECOND_MS;
/** Someone who is about to be back on the route is given until then. */
const LONGEST_OFF_MS = 2 * OFF_ROUTE_MS;
export const RETRY_MS = 10 * SECOND_MS;
/** After a longer stay at a stop, lifts may have closed. */
const LONG_REST_MS = 5 * MINUTE_MS;
/** A route that ends further than this from the destination may not arrive. */
const DRIFT_M = ARRIVAL_M - 5;
/** Someone who crosses open ground, or follows a friend, needs no telling of each new route. */
const QUIET_MS = MINUTE_MS;
/** Two routes set off alike if, this far on, they are no further apart than a piste is wide. */
const ALIKE = {aheadM: 150, apartM: 45};

/** `before` is the deviation at the fix before this one. */
export function reasonToReroute(
  state: Following,
  before: Deviation,
  sighting: Sighting,
  {conditions}: Surroundings,
): RouteReason | null {
  const {goal, progress, deviation} = state;
  const {course, plannedAt} = progress;
  const {at} = sighting.fix;
  const isJustPlanned = Math.abs(at - plannedAt) < RETRY_MS;
  if (isClosedAhead(progress, conditions.statusById)) return 'closure';
  if (deviation.kind === 'resting') return null;
  if (before.kind === 'resting' && at - before.since > LONG_REST_MS)
    return 'outdated';
  if (deviation.kind === 'off_route') {
    if (isJustPlanned && !isAstray(state)) return null;
    const {forMs} = deviation;
    const hasStrayed =
      forMs >= LONGEST_OFF_MS ||
      (forMs >= OFF_ROUTE_MS && !isComingBack(course, sighting));
    return hasStrayed ? 'strayed' : null;
  }
  const hasMoved =
    goal.kind !== 'place' && distanceM(course.route.end, goal.to) > DRIFT_M;
  return hasMoved && !isJustPlanned ? 'outdated' : null;
}

/** Plans from the last believed fix. */
export function reroute(
  state: TripState,
  why: RouteReason,
  {pkg, conditions}: Surroundings,
): GuidanceUpdate {
  const {goal, track, warnedIds, progress: old} = state;
  const request = requestFrom(state, conditions);
  const now = track.trail.at(-1)?.at ?? 0;
  const canWait =
    state.status === 'following' && why === 'outdated' && canKeepRoute(state);
  // Explaining a refusal takes many searches, which a route that is kept can do without.
  const quick = canWait ? findRoute(pkg, request) : null;
  if (canWait && !quick) return keepRoute(state, now);
  const {route, refusal} = quick ? {route: quick} : planRoute(pkg, request);
  if (!route) {
    const progress = why === 'strayed' || why === 'closure' ? old : null;
    const trip = {goal, track, warnedIds, told: state.told, progress};
    return {
      state: {...trip, status: 'stuck', why, refusal, triedAt: now},
      events: state.status === 'stuck' ? [] : [{type: 'no_route', refusal}],
    };
  }

  const fresh = setOff(pkg, route, 0, request.from, now);
  const warnings = newWarnings(old?.course.route, route);
  const isRecent = old !== null && Math.abs(now - old.changedAt) < QUIET_MS;
  const isNews =
    state.status === 'stuck' ||
    warnings.length > 0 ||
    isWorthSaying(state, why, fresh, isRecent);
  if (isNews && canWait && isRecent) return keepRoute(state, now);
  // Between two pistes, each in turn is the nearer. The route just told holds for whoever skis along it.
  const isBeside =
    state.status === 'following' && why === 'strayed' && !isAstray(state);
  if (isNews && isBeside && isRecent && warnings.length === 0)
    return keepRoute(state, now);

  const changedAt =
    isNews || why === 'strayed' ? now : (old?.changedAt ?? -Infinity);
  // A side that is not said is not shown either.
  const course = isNews ? fresh.course : {...fresh.course, side: null};
  const progress = {...fresh, course, changedAt};
  const told = stillTold(state.told, course, 0);
  return {
    state: {
      status: 'following',
      goal,
      track,
      told,
      warnedIds,
      progress,
      deviation: {kind: 'none'},
    },
    events: isNews
      ? [{type: 'route', why, onward: onwardFrom(progress), warnings}]
      : [],
  };
}

/** The route to where a friend was will do for a while, unless it is about to end. */
function canKeepRoute({goal, progress: {course, alongM}}: Following): boolean {
  return (
    goal.kind === 'friend' &&
    distanceM(course.route.end, goal.to) > DRIFT_M &&
    course.route.distanceM - alongM > ALIKE.aheadM
  );
}

function keepRoute(state: Following, now: number): GuidanceUpdate {
  return {
    state: {...state, progress: {...state.progress, plannedAt: now}},
    events: [],
  };
}

function isWorthSaying(
  {progress: old, told}: TripState,
  why: RouteReason,
  fresh: Progress,
  isRecent: boolean,
): boolean {
  if (why === 'resumed') return false;
  if (old && why === 'outdated') return !setsOffAlike(old, fresh, told);
  if (old && why === 'strayed' && isRecent) {
    const known = new Set(old.course.route.edgeIds);
    return !fresh.course.route.edgeIds.every(id => known.has(id));
  }
  return true;
}

/** Whether someone who goes on as they were told will find themselves on the new route. */
function setsOffAlike(
  old: Progress,
  {course}: Progress,
  told: string[],
): boolean {
  const cue = nextCue(old.course, old.alongM);
  const isTakenBack =
    'turn' in cue &&
    cue.atM > old.alongM &&
    isTold(told, cue) &&
    !course.cues.some(({key}) => key === cue.key);
  const aheadM = Math.min(
    ALIKE.aheadM,
    old.course.endM - old.alongM,
    course.endM,
  );
  const apartM = distanceM(
    routePointAt(old.course, old.alongM + aheadM),
    routePointAt(course, aheadM),
  );
  return !isTakenBack && apartM <= ALIKE.apartM;
}

function newWarnings(old: Route | undefined, route: Route): RouteWarning[] {
  // With no old route to compare, only what is underfoot is news.
  if (!old)
    return route.warnings.filter(({type}) => type.startsWith('starts_'));
  const known = old.warnings.map(subjectOf);
  // Reports are warned of as they come, with a way round.
  return route.warnings.filter(
    each => each.type !== 'reported_closed' && !known.includes(subjectOf(each)),
  );
}

function subjectOf(warning: RouteWarning): string {
  if ('lift' in warning) return `${warning.type}:${warning.lift.id}`;
  return 'slope' in warning
    ? `${warning.type}:${warning.slope.pisteId}`
    : warning.type;
}
