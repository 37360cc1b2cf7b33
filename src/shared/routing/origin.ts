import {vertexSpot} from '../geo/measure';
import {type Access, canLeaveBy} from './access';
import type {Projection} from './edgeIndex';
import {edgesAt} from './graph';
import {ON_PISTE_M} from './groundHeight';
import type {Network} from './network';
import {type Place, placeOf} from './place';
import {allows, type Rules} from './rules';
import type {Seed} from './search';
import {
  edgeStretch,
  partStretch,
  type Stretch,
  totalMs,
  walkStretch,
} from './stretch';
import {CLOSED, COLOURS, coloursAbove, hardestIn} from './traits';
import type {Position} from './types';
import {ridesUnderWay} from './whereAmI';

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

export function originOf(network: Network, position: Position): Origin {
  const rides = ridesUnderWay(network, position);
  const exit = rides[0] && network.edges[rides[0].edge]!.geometry.at(-1);
  return {
    place: placeOf(network, exit ? vertexSpot(exit) : position),
    rides,
    // Only someone who is really there, by a fix, may start on a closed piste.
    escapable: COLOURS | (position.accuracyM === undefined ? 0 : CLOSED),
  };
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

/** Someone on a barred piste, with nothing else in reach, can only ski on to its first way off. */
function escapes(rules: Rules, origin: Origin): Departure[] {
  const {network, traits} = rules;
  const {accesses} = origin.place;
  const [underfoot] = accesses;
  if (
    !underfoot ||
    underfoot.outward.lengthM > ON_PISTE_M ||
    accesses.some(
      access => canLeaveBy(rules, access) && isSafeGround(rules, access),
    )
  ) {
    return [];
  }
  const pistes =
    underfoot.edge < 0
      ? edgesAt(network.incoming, underfoot.head)
      : [underfoot.edge];
  const own = pistes.reduce((all, edge) => all | traits[edge]!, 0);
  if (own & rules.barred & ~origin.escapable) return [];
  // No colour above the one underfoot, and nothing closed unless that is.
  const harder = coloursAbove(hardestIn(own) ?? 'green');
  const barred = rules.barred & (harder | (CLOSED & ~own));

  const found = [leaveBy(rules, underfoot)];
  for (const {node, stretches} of found) {
    if (hasWayOn(rules, node)) continue;
    for (const edge of edgesAt(network.outgoing, node)) {
      const head = network.head[edge]!;
      if (
        network.edges[edge]!.kind !== 'lift' &&
        (traits[edge]! & barred) === 0 &&
        found.every(other => other.node !== head)
      ) {
        found.push(departure(head, [...stretches, edgeStretch(rules, edge)]));
      }
    }
  }
  return found;
}

function isSafeGround(rules: Rules, {edge, head}: Access): boolean {
  const {network} = rules;
  const arrivals = edge < 0 ? edgesAt(network.incoming, head) : [edge];
  return (
    hasWayOn(rules, head) ||
    arrivals.some(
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
