// A route's ends: how a point on the map joins the network, and which walks are allowed.

import {bboxContains} from '../../geo/bbox';
import {vertexSpot} from '../../geo/measure';
import type {Vertex} from '../../geo/types';
import {type Access, accessesAt} from './access';
import type {Filter, Projection} from '../network/edgeIndex';
import {groundHeightAt, ON_PISTE_M} from '../network/groundHeight';
import {type Network, pistesNear} from '../network/network';
import type {SkierSpot, RouteRefusal, WhichEnd} from '../types';
import {type Setting, settingOf} from './villages';
import {
  isEvenGround,
  isVillageWalk,
  isWalkable,
  MAX_VILLAGE_WALK_M,
  MAX_WALK_M,
  NO_DISTANCE_M,
} from './walks';

const WALK_RADII_M = [50, 150, 400, MAX_WALK_M];
const DISTANT_RADII_M = [2000, 4000, 8000, 64_000];
/** With no piste this close, a skier is on foot anyway, and will go further for a lift. */
const ON_FOOT_M = 150;
/** From the middle of a piste, a longer walk would be a traverse over open mountain. */
const TRAVERSE_M = 300;

/**
 * A spot tied to the network by geometry alone. Level and status play no part,
 * so a walk never grows to get round a piste that is closed or too hard.
 */
export interface Place {
  point: Vertex;
  /** Nearest first, and empty when the network is out of reach. */
  accesses: Access[];
  /** The distance to the network, whatever its height. Infinite outside the ski area. */
  offNetworkM: number;
  /** Two places share no edge if they lie further apart than their spans together. */
  spanM: number;
  isOnFoot: boolean;
  setting: Setting;
  /** On the network, with no station close by. */
  isMidPiste: boolean;
}

interface Surroundings extends Pick<Place, 'point' | 'isOnFoot'> {
  /** The network's closest points, whatever their height. */
  closest: Projection[];
}

export function placeOf(network: Network, spot: SkierSpot): Place {
  const isInside = bboxContains(network.pkg.resort.bbox, spot);
  const closest = firstFound(WALK_RADII_M, radiusM =>
    around(network, spot, radiusM),
  );
  const [nearest] =
    closest.length === 0 && isInside
      ? firstFound(DISTANT_RADII_M, radiusM => around(network, spot, radiusM))
      : closest;
  const offNetworkM = nearest?.distanceM ?? Infinity;
  const heightM = groundHeightAt(network, spot, closest);
  const point: Vertex = [spot.lng, spot.lat, heightM];
  const isOnFoot =
    offNetworkM > ON_FOOT_M ||
    (network.edges[nearest!.edge]!.kind !== 'slope' &&
      pistesNear(network, spot, ON_FOOT_M).length === 0);

  const setting = settingOf(network, point);
  const surroundings = {point, closest, isOnFoot};
  const found = sensiblePoints(network, surroundings);
  const isMidPiste =
    offNetworkM <= ON_PISTE_M &&
    found.every(({edge}) => network.edges[edge]!.kind !== 'lift');
  if (setting === 'village' && !isMidPiste) {
    found.push(...stationsAcrossVillage(network, point));
  }

  // A stray piste or a nursery lift next door must not cut a place off from the ski area.
  const {reachedFrom, leadsTo} = network.mainNetwork;
  for (const accepts of [
    (edge: number) => reachedFrom[network.tail[edge]!] === 1,
    (edge: number) => leadsTo[network.head[edge]!] === 1,
  ]) {
    if (found.length === 0 || found.some(({edge}) => accepts(edge))) continue;
    found.push(
      ...sensiblePoints(network, surroundings, accepts).filter(
        ({distanceM}) => !isMidPiste || distanceM <= TRAVERSE_M,
      ),
    );
  }
  const accesses = accessesAt(
    network,
    point,
    found,
    offNetworkM,
    setting === 'mountain',
  );
  let spanM = 0;
  for (const {edge, outward} of accesses) {
    if (edge < 0) continue;
    spanM = Math.max(
      spanM,
      outward.lengthM + network.edges[edge]!.lengthM / 2 + NO_DISTANCE_M,
    );
  }
  return {point, accesses, spanM, offNetworkM, isOnFoot, setting, isMidPiste};
}

export function whyOutOfReach(
  network: Network,
  {point, offNetworkM: distanceM}: Place,
  end: WhichEnd,
): RouteRefusal {
  return bboxContains(network.pkg.resort.bbox, vertexSpot(point)) &&
    distanceM < Infinity
    ? {reason: 'too_far', end, distanceM, isTooSteep: distanceM <= MAX_WALK_M}
    : {reason: 'outside_area', end};
}

/** Widens the search step by step, since most spots are close to the network. */
function firstFound(
  radii: number[],
  find: (radiusM: number) => Projection[],
): Projection[] {
  for (const radiusM of radii) {
    const found = find(radiusM);
    if (found.length > 0) return found;
  }
  return [];
}

function around(
  {ground, stations}: Network,
  spot: SkierSpot,
  radiusM: number,
  filter?: Filter,
): Projection[] {
  return [
    ...ground.within(spot, radiusM, filter),
    ...stations.within(spot, radiusM, filter),
  ].sort((a, b) => a.distanceM - b.distanceM);
}

/** The nearest point within a walk, and those not much further. People will go further for a lift. */
function sensiblePoints(
  network: Network,
  {point, closest, isOnFoot}: Surroundings,
  accepts: (edge: number) => boolean = () => true,
): Projection[] {
  const spot = vertexSpot(point);
  const filter: Filter = {
    accepts,
    fits: (distanceM, heightM) => isWalkable(distanceM, heightM - point[2]),
  };
  const isEven = (to: Projection) => isEvenGround(network, point, to.point);
  const willDo = (to: Projection) =>
    accepts(to.edge) &&
    isWalkable(to.distanceM, to.point[2] - point[2]) &&
    isEven(to);
  const [nearest] =
    closest[0] && willDo(closest[0])
      ? closest
      : firstFound(WALK_RADII_M, radiusM =>
          around(network, spot, radiusM, filter).filter(isEven),
        );
  if (!nearest) return [];
  const toPistesM = nearest.distanceM * 1.5 + 25;
  const toStationsM = isOnFoot ? MAX_WALK_M : nearest.distanceM * 3 + 100;
  return [
    ...network.ground.within(spot, Math.min(MAX_WALK_M, toPistesM), filter),
    ...network.stations.within(spot, Math.min(MAX_WALK_M, toStationsM), filter),
  ].filter(isEven);
}

/** A village's lifts may start far apart, with streets between them. */
function stationsAcrossVillage(network: Network, point: Vertex): Projection[] {
  return network.stations
    .within(vertexSpot(point), MAX_VILLAGE_WALK_M, {
      fits: (distanceM, heightM) =>
        isVillageWalk(distanceM, heightM - point[2]),
    })
    .filter(
      to =>
        settingOf(network, to.point) === 'village' &&
        isEvenGround(network, point, to.point),
    );
}
