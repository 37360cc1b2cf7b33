import {vertexSpot} from '../../geo/measure';
import {DAY_MS} from '../../time/durations';
import {isSameStretch} from './legs';
import {runsAt} from '../../resort/liftHours';
import type {Slope} from '../../resort/model';
import {isMissed} from '../search/lastLifts';
import {isLate} from '../network/liftHours';
import {ownerOf, poiAt, slopeOf} from '../network/network';
import {allows, type Rules} from '../search/rules';
import type {Stretch} from '../ends/stretch';
import {CLOSED, COLOURS, REPORTED} from '../network/traits';
import type {LeaveBy, Leg, RouteWarning} from '../types';
import {groundAt, STEPS_M} from '../ends/walks';

/** A section of a route, under the rules at the time when it begins. */
interface Described {
  rules: Rules;
  stretches: Stretch[];
  legs: Leg[];
}

/** The gravest first. */
export function warningsFor(
  sections: Described[],
  leaveBy: LeaveBy | null,
): RouteWarning[] {
  const first = sections[0]!;
  const {rules} = first;
  const stretches = sections.flatMap(section => section.stretches);
  const legs = sections.flatMap(section => section.legs);
  const onNetwork = stretches.filter(({edge}) => edge >= 0);
  const late = liftTimes(sections);
  const isTight =
    late.length === 0 && leaveBy && isMissed(leaveBy, rules.departAt);
  return [
    ...barredStart(rules, [
      ...walkOff(rules, first.stretches[0]!),
      ...onNetwork,
    ]),
    ...exposedWalks(stretches),
    ...reportedClosed(rules, onNetwork),
    ...late,
    ...(isTight
      ? [{type: 'tight_lift', lift: leaveBy.lift, leaveBy} as const]
      : []),
    ...byPiste('allowed_piste', onNetwork, stretch =>
      allowedPiste(rules, stretch),
    ),
    ...byPiste('stand_in_walk', stretches, stretch => stretch.standsInFor),
    ...doubtfulPistes(legs),
  ];
}

function exposedWalks(stretches: Stretch[]): RouteWarning[] {
  return stretches
    .filter(({walk}) => walk?.isExposed)
    .map(({lengthM, geometry}) => ({
      type: 'exposed_walk',
      lengthM,
      altitudeM: Math.max(...geometry.map(vertex => vertex[2])),
    }));
}

function allowedPiste(
  {network, traits, barred}: Rules,
  {edge}: Stretch,
): Slope | undefined {
  const isAllowed =
    (network.traits[edge]! & ~traits[edge]! & barred & COLOURS) !== 0;
  return isAllowed && network.edges[edge]!.kind === 'slope'
    ? slopeOf(network, edge)
    : undefined;
}

/** One warning for each piste that some of the stretches concern, with their whole length. */
function byPiste(
  type: 'allowed_piste' | 'stand_in_walk',
  stretches: Stretch[],
  concerns: (stretch: Stretch) => Slope | undefined,
): RouteWarning[] {
  const found = new Map<
    string,
    {type: typeof type; slope: Slope; lengthM: number}
  >();
  for (const stretch of stretches) {
    const slope = concerns(stretch);
    if (!slope) continue;
    const warning = found.get(slope.pisteId) ?? {type, slope, lengthM: 0};
    warning.lengthM += stretch.lengthM;
    found.set(slope.pisteId, warning);
  }
  return [...found.values()];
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
  return (['starts_closed', 'starts_too_hard'] as const).flatMap<RouteWarning>(
    type => {
      const bars = type === 'starts_closed' ? CLOSED : barred & COLOURS;
      const parts = forced.filter(({edge}) => traits[edge]! & bars);
      if (!parts[0]) return [];
      const lengthM = parts.reduce((sum, part) => sum + part.lengthM, 0);
      const [slope, ...then] = distinct(
        parts.map(({edge}) => slopeOf(network, edge)),
      );
      return type === 'starts_closed'
        ? {type, slope: slope!, lengthM}
        : {type, slope: slope!, then, lengthM};
    },
  );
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

function liftTimes(sections: Described[]): RouteWarning[] {
  const firstByType = new Map<string, RouteWarning>();
  for (const {rules, legs} of sections) {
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
          const reachedAt = rules.departAt + elapsedMs;
          firstByType.set(type, {type, lift, hours, reachedAt});
        }
      }
      elapsedMs += Math.round(leg.seconds * 1000);
    }
  }
  return [...firstByType.values()];
}

function doubtfulPistes(legs: Leg[]): RouteWarning[] {
  const slopes = legs
    .flatMap(leg => (leg.kind === 'slope' ? [leg.slope] : []))
    .filter(slope => slope.kind === 'ski_route' || slope.isEstimated);
  return distinct(slopes).map(slope => ({
    type: slope.kind === 'ski_route' ? 'ski_route' : 'estimated_grade',
    slope,
  }));
}

function distinct(slopes: Slope[]): Slope[] {
  return slopes.filter(
    (slope, i) => slopes.findIndex(other => isSameStretch(other, slope)) === i,
  );
}
