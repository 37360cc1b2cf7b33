import {vertexSpot} from '../../geo/measure';
import {DIFFICULTIES} from '../../resort/vocabulary';
import {type Access, canLeaveBy} from './access';
import type {Projection} from '../network/edgeIndex';
import {edgesAt} from '../network/graph';
import {ON_PISTE_M} from '../network/groundHeight';
import type {Network} from '../network/network';
import {type Place, placeOf} from './place';
import {allows, type Rules} from '../search/rules';
import type {Seed} from '../search/search';
import {
  edgeStretch,
  partStretch,
  type Stretch,
  totalMs,
  walkStretch,
} from './stretch';
import {
  AVOIDED,
  CLOSED,
  COLOURS,
  coloursAbove,
  hardestIn,
} from '../network/traits';
import type {SkierSpot} from '../types';
import {ridesUnderWay} from '../network/whereAmI';

const SHUT = CLOSED | AVOIDED;

/** Where a trip starts. */
export interface Origin {
  /** For someone on a lift, its next exit. */
  place: Place;
  /** Empty on the ground. */
  rides: Projection[];
  /** The bars of a piste underfoot that the skier may ski out of. */
  escapable: number;
}

/** A way from the origin to a node. */
export interface Departure extends Seed {
  stretches: Stretch[];
}

export function originOf(network: Network, position: SkierSpot): Origin {
  const rides = ridesUnderWay(network, position);
  const exit = rides[0] && network.edges[rides[0].edge]!.geometry.at(-1);
  return {
    place: placeOf(network, exit ? vertexSpot(exit) : position),
    rides,
    // Only someone who is really there, by a fix, may start on a closed piste.
    escapable:
      COLOURS | AVOIDED | (position.accuracyM === undefined ? 0 : CLOSED),
  };
}

/** At a place that the skier has chosen to go to, and so from which nothing barred is excused. */
export function originAt(place: Place): Origin {
  return {place, rides: [], escapable: 0};
}

export function departuresFrom(rules: Rules, origin: Origin): Departure[] {
  const {network} = rules;
  if (origin.rides.length > 0) {
    return origin.rides.map(({edge, position}) =>
      departure(network.head[edge]!, [partStretch(rules, edge, position)]),
    );
  }
  const open = origin.place.accesses.filter(access =>
    canLeaveBy(rules, access),
  );
  return [
    ...open.map(access => leaveBy(rules, access)),
    ...escapes(rules, origin),
  ];
}

/** The first place at which the skier is free to choose. Nobody returns to mid-cable, or to a barred piste. */
export function footholdOf(rules: Rules, origin: Origin): Place {
  const [wayOff] = (origin.rides.length > 0 ? [] : escapes(rules, origin))
    .filter(({node}) => hasWayOn(rules, node))
    .sort((a, b) => a.ms - b.ms);
  const point = wayOff?.stretches.at(-1)?.geometry.at(-1);
  return point ? placeOf(rules.network, vertexSpot(point)) : origin.place;
}

function departure(node: number, stretches: Stretch[]): Departure {
  return {node, stretches, ms: totalMs(stretches)};
}

function leaveBy(rules: Rules, access: Access): Departure {
  const {edge, position, head, outward} = access;
  return departure(head, [
    walkStretch(outward),
    ...(edge < 0 ? [] : [partStretch(rules, edge, position)]),
  ]);
}

/**
 * Someone on a barred piste can only ski on. At each fork they are held to the
 * easiest way on, so the colours never rise again. That choice is the same for
 * every maximum, which is why a higher one is never slower.
 */
function escapes(rules: Rules, origin: Origin): Departure[] {
  const {network, traits} = rules;
  const {accesses} = origin.place;
  const [underfoot] = accesses;
  if (!underfoot || underfoot.outward.lengthM > ON_PISTE_M) return [];
  const own = edgesTo(network, underfoot).reduce(
    (all, edge) => all | traits[edge]!,
    0,
  );
  if (own & rules.barred & ~origin.escapable) return [];
  const isForced = ({barred}: Rules) =>
    (rules.barred & ~barred & (COLOURS | SHUT)) !== 0;

  // No colour above the one underfoot, and nothing closed unless that is.
  const harder = coloursAbove(hardestIn(own) ?? 'green');
  const atWorst = {...rules, barred: harder | (SHUT & ~own)};
  if (!isForced(atWorst)) return [];
  const waysOff = (strict: Rules) =>
    accesses.filter(
      access => canLeaveBy(strict, access) && isSafeGround(strict, access),
    );
  const atFirst = strictest(atWorst, strict => waysOff(strict).length > 0);
  if (!isForced(atFirst)) return [];

  const found = (atFirst === atWorst ? [underfoot] : waysOff(atFirst)).map(
    access => ({...leaveBy(rules, access), limits: atFirst}),
  );
  for (const {node, stretches, limits: before} of found) {
    const limits = strictest(before, strict => hasWayOn(strict, node));
    if (!isForced(limits)) continue;
    for (const edge of edgesAt(network.outgoing, node)) {
      const head = network.head[edge]!;
      const isNew = found.every(
        other => other.node !== head || other.limits.barred !== limits.barred,
      );
      if (isNew && allows(limits, edge)) {
        const onward = [...stretches, edgeStretch(rules, edge)];
        found.push({...departure(head, onward), limits});
      }
    }
  }
  return found;
}

/** Tightens the rules to open pistes of the easiest colour that will do, if any does. */
function strictest(rules: Rules, willDo: (strict: Rules) => boolean): Rules {
  for (const colour of DIFFICULTIES) {
    const barred = rules.barred | SHUT | coloursAbove(colour);
    if (barred === rules.barred) break;
    const strict = {...rules, barred};
    if (willDo(strict)) return strict;
  }
  return rules;
}

function edgesTo(network: Network, {edge, head}: Access): number[] {
  return edge < 0 ? edgesAt(network.incoming, head) : [edge];
}

function isSafeGround(rules: Rules, access: Access): boolean {
  const {network} = rules;
  return (
    hasWayOn(rules, access.head) ||
    edgesTo(network, access).some(
      way => network.edges[way]!.kind === 'slope' && allows(rules, way),
    )
  );
}

/** Whether a station or a permitted piste starts here, or one link away. */
function hasWayOn(rules: Rules, node: number, links = 1): boolean {
  const {network} = rules;
  return (
    network.isStation[node] === 1 ||
    edgesAt(network.outgoing, node).some(
      edge =>
        allows(rules, edge) &&
        (network.edges[edge]!.kind === 'slope' ||
          (links > 0 && hasWayOn(rules, network.head[edge]!, links - 1))),
    )
  );
}
