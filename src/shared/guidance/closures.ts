// What is closed on the way ahead: officially, which reroutes, or by a skier's report, which warns.

import type {ResortPackage, SlopeOrLift, StatusById} from '../resort/model';
import {networkOf} from '../routing/network/network';
import {findRoute} from '../routing/planRoute';
import {secondsLeft} from './outlook';
import {requestFrom} from './request';
import type {Following, GuidanceUpdate, Progress, Surroundings} from './types';

/** With less of a piste left than this, its report is about what lies behind. */
const WORTH_WARNING_M = 50;

/** Whether a piste or lift that the skier has yet to enter is closed. */
export function isClosedAhead(
  {course: {route}, alongM}: Progress,
  statusById: StatusById = {},
): boolean {
  // A route that starts on a closed piste knows so, and leaves it as soon as it can.
  const escape = route.warnings.find(({type}) => type === 'starts_closed');
  const escapeM = escape && 'lengthM' in escape ? escape.lengthM : 0;
  return route.pieces.some(
    ({id, startM}) =>
      startM > Math.max(alongM, escapeM) && statusById[id] === 'closed',
  );
}

/** Of a lift, or of a slope's whole piste. */
export function targetId(target: SlopeOrLift): string {
  return target.kind === 'lift' ? target.lift.id : target.slope.pisteId;
}

/** The pistes and lifts ahead that skiers report as closed, in order. A lift that carries the skier is open. */
export function reportedAhead(
  pkg: ResortPackage,
  {course, alongM}: Progress,
  reportedIds: readonly string[] = [],
): SlopeOrLift[] {
  const {liftById, slopeById} = networkOf(pkg);
  return course.route.pieces
    .filter(
      ({id, endM}) =>
        endM > alongM + WORTH_WARNING_M && reportedIds.includes(id),
    )
    .flatMap(({id, startM}): SlopeOrLift[] => {
      const lift = liftById.get(id);
      if (!lift) return [{kind: 'slope', slope: slopeById.get(id)!}];
      const isRidden =
        startM + WORTH_WARNING_M < alongM ||
        course.route.legs.some(
          leg => leg.kind === 'lift' && leg.isUnderWay && leg.startM === startM,
        );
      return isRidden ? [] : [{kind: 'lift', lift}];
    });
}

/** The minutes that a way round adds, or null when there is none. */
export function costOfWayRound(
  state: Following,
  {pkg, conditions}: Surroundings,
  target: SlopeOrLift,
): number | null {
  const id = targetId(target);
  const avoidedIds = [...(conditions.avoidedIds ?? []), id];
  const route = findRoute(pkg, {...requestFrom(state, conditions), avoidedIds});
  const {slopeById} = networkOf(pkg);
  const usesIt = route?.pieces.some(
    piece =>
      (slopeById.get(piece.id)?.pisteId ?? piece.id) === id &&
      piece.endM - piece.startM > WORTH_WARNING_M,
  );
  if (!route || usesIt) return null;
  return Math.max(
    0,
    Math.round((route.seconds - secondsLeft(state.progress)) / 60),
  );
}

/** Adds a warning of the first report that the skier has not been told of. */
export function warnOfReports(
  {state, events}: GuidanceUpdate<Following>,
  surroundings: Surroundings,
): GuidanceUpdate<Following> {
  const {pkg, conditions} = surroundings;
  const target = reportedAhead(
    pkg,
    state.progress,
    conditions.reportedClosedIds,
  ).find(each => !state.warnedIds.includes(targetId(each)));
  if (!target) return {state, events};
  const addedMin = costOfWayRound(state, surroundings, target);
  return {
    state: {...state, warnedIds: [...state.warnedIds, targetId(target)]},
    events: [...events, {type: 'reported', target, addedMin}],
  };
}
