import {vertexSpot} from '../../geo/measure';
import {DAY_MS} from '../../time/durations';
import {isSameStretch} from './legs';
import {runsAt} from '../../resort/liftHours';
import {isLate} from '../network/liftHours';
import {ownerOf, poiAt, slopeOf} from '../network/network';
import {allows, type Rules} from '../search/rules';
import type {Stretch} from '../ends/stretch';
import {CLOSED, REPORTED} from '../network/traits';
import type {Leg, RouteWarning} from '../types';
import {groundAt, STEPS_M} from '../ends/walks';

/** The gravest first. */
export function warningsFor(
  rules: Rules,
  stretches: Stretch[],
  legs: Leg[],
  departAt: number,
): RouteWarning[] {
  const onNetwork = stretches.filter(({edge}) => edge >= 0);
  return [
    ...barredStart(rules, [...walkOff(rules, stretches[0]!), ...onNetwork]),
    ...reportedClosed(rules, onNetwork),
    ...liftTimes(rules, legs, departAt),
    ...doubtfulPistes(legs),
  ];
}

/** A first walk of more than a few steps from a barred piste, as a stretch of that piste. */
function walkOff(rules: Rules, first: Stretch): Stretch[] {
  if (first.edge >= 0 || first.lengthM <= STEPS_M) return [];
  const start = first.geometry[0]!;
  // A building stands beside the piste, not on it.
  if (poiAt(rules.network, vertexSpot(start))) return [];
  const ground = groundAt(rules.network, start);
  const [edge] = ground;
  return edge === undefined || ground.some(way => allows(rules, way))
    ? []
    : [{...first, edge}];
}

function barredStart(rules: Rules, stretches: Stretch[]): RouteWarning[] {
  const {network, traits, barred} = rules;
  const forced = stretches.filter(
    ({edge}) => network.edges[edge]!.kind !== 'lift' && !allows(rules, edge),
  );
  return (['starts_closed', 'starts_too_hard'] as const).flatMap(type => {
    const bars = type === 'starts_closed' ? CLOSED : barred & ~CLOSED;
    const parts = forced.filter(({edge}) => traits[edge]! & bars);
    if (!parts[0]) return [];
    const lengthM = parts.reduce((sum, part) => sum + part.lengthM, 0);
    return {type, slope: slopeOf(network, parts[0].edge), lengthM};
  });
}

function reportedClosed(
  {network, traits}: Rules,
  stretches: Stretch[],
): RouteWarning[] {
  const edgeByRef = new Map(
    stretches
      .filter(({edge}) => traits[edge]! & REPORTED)
      .map(({edge}) => [network.edges[edge]!.refId, edge]),
  );
  return [...edgeByRef.values()].map(edge => ({
    type: 'reported_closed',
    target: ownerOf(network, edge),
  }));
}

function liftTimes(
  rules: Rules,
  legs: Leg[],
  departAt: number,
): RouteWarning[] {
  const firstByType = new Map<string, RouteWarning>();
  let elapsedMs = 0;
  for (const leg of legs) {
    if (leg.kind === 'lift' && !leg.isUnderWay) {
      const {lift} = leg;
      const clock = (rules.clockMs + elapsedMs) % DAY_MS;
      const hours = rules.hours[rules.network.edgesByRef.get(lift.id)![0]!]!;
      const type = runsAt(hours, clock)
        ? !hours && isLate(clock) && 'late_lift'
        : 'outside_hours';
      if (type && !firstByType.has(type)) {
        firstByType.set(type, {
          type,
          lift,
          hours,
          reachedAt: departAt + elapsedMs,
        });
      }
    }
    elapsedMs += Math.round(leg.seconds * 1000);
  }
  return [...firstByType.values()];
}

function doubtfulPistes(legs: Leg[]): RouteWarning[] {
  return legs
    .flatMap(leg => (leg.kind === 'slope' ? [leg.slope] : []))
    .filter(slope => slope.kind === 'ski_route' || slope.isEstimated)
    .filter(
      (slope, i, all) => all.findIndex(s => isSameStretch(s, slope)) === i,
    )
    .map(slope => ({
      type: slope.kind === 'ski_route' ? 'ski_route' : 'estimated_grade',
      slope,
    }));
}
