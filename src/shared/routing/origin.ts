import {vertexSpot} from '../geo/measure';
import type {Projection} from './edgeIndex';
import {edgesAt} from './graph';
import type {Network} from './network';
import {type Access, ON_PISTE_M, type Place, placeOf} from './place';
import {allows, type Rules} from './rules';
import type {Seed} from './search';
import {
  edgeStretch,
  partStretch,
  type Stretch,
  totalMs,
  walkStretch,
} from './stretch';
import {CLOSED, COLOURS} from './traits';
import type {Position} from './types';
import {pisteReplacedBy} from './walks';
import {ridesUnderWay} from './whereAmI';

/** A permitted piste or a station this little further away is where the skier may really be. */
const AS_NEAR_M = 15;

/** Where a trip starts. */
export interface Origin {
  /** For someone on a lift, its next exit. */
  place: Place;
  /** Empty on the ground. */
  rides: Projection[];
  /** The skier is really there, as opposed to a point chosen on the map. */
  isMeasured: boolean;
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
    isMeasured: position.accuracyM !== undefined,
  };
}

export function departuresFrom(rules: Rules, origin: Origin): Departure[] {
  const {network} = rules;
  if (origin.rides.length > 0) {
    return origin.rides.map(({edge, position}) =>
      departure(network.head[edge]!, [partStretch(rules, edge, position)]),
    );
  }
  const open = origin.place.accesses.filter(
    ({edge, outward}) =>
      (edge < 0 || allows(rules, edge)) && pisteReplacedBy(rules, outward) < 0,
  );
  return [
    ...open.map(access => leaveBy(rules, access)),
    ...escapes(rules, origin, open),
  ];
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

/** Someone who stands on a barred piste can only ski on, so lead them to its first way off. */
function escapes(rules: Rules, origin: Origin, open: Access[]): Departure[] {
  const {network, traits} = rules;
  const {accesses} = origin.place;
  const reachM = (accesses[0]?.outward.lengthM ?? 0) + AS_NEAR_M;
  const isHere = ({outward}: Access) => outward.lengthM <= reachM;
  const hasChoice = open.some(
    access =>
      isHere(access) &&
      (access.edge < 0
        ? isSafeGround(rules, access.head)
        : network.edges[access.edge]!.kind === 'slope' ||
          isSafeGround(rules, access.head)),
  );
  if (hasChoice) return [];

  const underfoot = accesses.find(
    ({outward}) => outward.lengthM <= Math.min(reachM, ON_PISTE_M),
  );
  if (!underfoot) return [];
  const pistes =
    underfoot.edge < 0
      ? edgesAt(network.incoming, underfoot.head)
      : [underfoot.edge];
  const own = pistes.reduce((all, edge) => all | traits[edge]!, 0);
  if (own & CLOSED && !origin.isMeasured) return [];
  // No colour above the one underfoot, and nothing closed unless that is.
  const upTo = (1 << (32 - Math.clz32(own & COLOURS))) - 1;
  const barred = rules.barred & ~upTo & ~(own & CLOSED);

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

function isSafeGround(rules: Rules, node: number): boolean {
  const {network} = rules;
  return (
    hasWayOn(rules, node) ||
    edgesAt(network.incoming, node).some(
      edge => network.edges[edge]!.kind === 'slope' && allows(rules, edge),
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
