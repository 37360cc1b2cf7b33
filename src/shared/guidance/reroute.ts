import {bearingDeg} from '../geo/measure';
import type {Fix} from '../geo/types';
import {turnDeg} from '../geo/lines';
import {subjectOf} from '../routing/describe/warnings';
import {networkOf} from '../routing/network/network';
import {planRoute} from '../routing/planRoute';
import type {Route, RouteWarning} from '../routing/types';
import {SECOND_MS} from '../time/durations';
import {awaitRoute} from './awaitRoute';
import {courseOf, wayAt, type Course} from './course';
import {instruct, stillTold} from './instructions';
import {MOVING_MPS} from './motion';
import {routePointAt} from './routePoint';
import type {GuidanceState, GuidanceUpdate, Surroundings} from './types';

/** Someone who crosses open ground is rerouted again and again, and needs no telling each time. */
const QUIET_MS = 60 * SECOND_MS;
/** The point this far along a route shows which way it sets off. */
const SETS_OFF_M = 40;

/** Plans from the fix, whose motion shows whether the skier is on a lift. */
export function reroute(
  state: GuidanceState,
  fix: Fix,
  why: 'strayed' | 'closure',
  {pkg, conditions}: Surroundings,
): GuidanceUpdate {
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
  const way = wayAt(route, 0);
  const side = sideOf(fix, course);
  const event = {type: 'route', why, way, side, warnings} as const;
  return instruct({state: next, events: isSilent ? [] : [event]}, 0);
}

function newWarnings(old: Route | undefined, route: Route): RouteWarning[] {
  // With no old route to compare, only what is underfoot is news.
  if (!old)
    return route.warnings.filter(({type}) => type.startsWith('starts_'));
  const known = old.warnings.map(subjectOf);
  return route.warnings.filter(each => !known.includes(subjectOf(each)));
}

function sideOf(fix: Fix, course: Course): 'left' | 'right' | 'behind' | null {
  if (fix.headingDeg === null || (fix.speedMps ?? 0) < MOVING_MPS) return null;
  const ahead = routePointAt(course, SETS_OFF_M);
  if (ahead.leg.kind === 'lift') return null;
  const angle = turnDeg(fix.headingDeg, bearingDeg(fix, ahead));
  if (Math.abs(angle) < 45) return null;
  if (Math.abs(angle) > 135) return 'behind';
  return angle < 0 ? 'left' : 'right';
}
