import {bboxContains, vertexSpot} from '../geo/measure';
import type {Vertex} from '../geo/types';
import {terrainHeightAt} from '../package/terrain';
import type {Projection} from './edgeIndex';
import {gapM, shareAt} from './lines';
import {type Network, pistesNear, poiAt} from './network';
import type {Position, Refusal, RouteEnd} from './types';
import {
  isEvenGround,
  isWalkable,
  MAX_WALK_M,
  type Walk,
  walkBetween,
} from './walks';

/** Half a wide piste, and GPS's usual error. */
export const ON_PISTE_M = 30;
const VILLAGE_M = 150;
const GPS_HEIGHT_ERROR_M = 15;
const SEARCH_RADII_M = [50, 150, 400, MAX_WALK_M];

/** A way between a place and the network: a walk, to a node or to a point part-way along an edge. */
export interface Access {
  /** -1 at a node. */
  edge: number;
  position: number;
  /** How much of the edge lies before the point. */
  share: number;
  /** The nodes before and after the point, which at a node are both itself. */
  tail: number;
  head: number;
  outward: Walk;
  inward: Walk;
}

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
}

export function placeOf(network: Network, spot: Position): Place {
  const closest = nearestFound(radiusM => around(network, spot, radiusM));
  const point: Vertex = [spot.lng, spot.lat, heightOf(network, spot, closest)];
  const offNetworkM =
    closest[0]?.distanceM ?? distanceBeyondWalk(network, spot);
  if (closest.length === 0) return {point, accesses: [], offNetworkM};

  const found = sensiblePoints(network, point, () => true);
  // A stray piste or a nursery lift next door must not cut a place off from the ski area.
  const {reachedFrom, leadsTo} = network.heart;
  for (const accepts of [
    (edge: number) => reachedFrom[network.tail[edge]!] === 1,
    (edge: number) => leadsTo[network.head[edge]!] === 1,
  ]) {
    if (found.length === 0 || found.some(({edge}) => accepts(edge))) continue;
    found.push(...sensiblePoints(network, point, accepts));
  }

  const accesses = new Map<number, Access>();
  for (const projection of found) {
    const access = accessAt(network, point, projection, offNetworkM);
    const key = access.edge < 0 ? ~access.tail : access.edge;
    if (!accesses.has(key)) accesses.set(key, access);
  }
  return {
    point,
    accesses: [...accesses.values()].sort((a, b) => a.inward.ms - b.inward.ms),
    offNetworkM,
  };
}

export function whyOutOfReach(
  network: Network,
  {point, offNetworkM}: Place,
  end: RouteEnd,
): Refusal {
  return bboxContains(network.pkg.resort.bbox, vertexSpot(point))
    ? {
        reason: 'too_far',
        end,
        distanceM: offNetworkM,
        isTooSteep: offNetworkM <= MAX_WALK_M,
      }
    : {reason: 'outside_area', end};
}

function nearestFound(
  find: (radiusM: number) => Projection[],
  radii = SEARCH_RADII_M,
): Projection[] {
  for (const radiusM of radii) {
    const found = find(radiusM);
    if (found.length > 0) return found;
  }
  return [];
}

function around(
  {ground, stations}: Network,
  spot: Position,
  radiusM: number,
  filter?: Parameters<typeof ground.within>[2],
): Projection[] {
  return [
    ...ground.within(spot, radiusM, filter),
    ...stations.within(spot, radiusM, filter),
  ].sort((a, b) => a.distanceM - b.distanceM);
}

function distanceBeyondWalk(network: Network, spot: Position): number {
  if (!bboxContains(network.pkg.resort.bbox, spot)) return Infinity;
  const radii = [2, 4, 8, 64].map(times => times * MAX_WALK_M);
  const found = nearestFound(radius => around(network, spot, radius), radii);
  return found[0]?.distanceM ?? Infinity;
}

/** The network's heights beat GPS and the coarse terrain, so the closer it is, the more they count. */
function heightOf(
  network: Network,
  spot: Position,
  closest: Projection[],
): number {
  const {terrain} = network.pkg;
  const given = spot.altitudeM ?? poiAt(network, spot)?.altitudeM ?? null;
  const [nearest] = closest;
  if (!nearest) return given ?? terrainHeightAt(terrain, spot);

  if (nearest.distanceM <= ON_PISTE_M) {
    // Where one piste passes above another, the given height tells them apart.
    const misfit = ({distanceM, point}: Projection) =>
      distanceM + Math.abs(point[2] - (given ?? point[2])) / 2;
    return closest
      .filter(({distanceM}) => distanceM <= ON_PISTE_M)
      .reduce((a, b) => (misfit(b) < misfit(a) ? b : a)).point[2];
  }
  if (given !== null && spot.accuracyM === undefined) return given;

  const estimate =
    nearest.point[2] +
    terrainHeightAt(terrain, spot) -
    terrainHeightAt(terrain, vertexSpot(nearest.point));
  if (given === null) return estimate;
  return Math.min(
    given + GPS_HEIGHT_ERROR_M,
    Math.max(given - GPS_HEIGHT_ERROR_M, estimate),
  );
}

/** The nearest point within a walk, and those not much further. People will go further for a lift. */
function sensiblePoints(
  network: Network,
  point: Vertex,
  accepts: (edge: number) => boolean,
): Projection[] {
  const spot = vertexSpot(point);
  const filter = {
    accepts,
    fits: (distanceM: number, heightM: number) =>
      isWalkable(distanceM, heightM - point[2]),
  };
  const isEven = (to: Projection) => isEvenGround(network, point, to.point);
  const [nearest] = nearestFound(radiusM => {
    const first = around(network, spot, radiusM, filter).find(isEven);
    return first ? [first] : [];
  });
  if (!nearest) return [];
  const ground = network.ground
    .within(spot, nearest.distanceM * 1.5 + 25, filter)
    .filter(isEven);
  // With no piste close by, this is a village, where any station within a walk will do.
  const isVillage = pistesNear(network, spot, VILLAGE_M).length === 0;
  const stations = network.stations
    .within(spot, isVillage ? MAX_WALK_M : nearest.distanceM * 3 + 100, filter)
    .filter(isEven);
  return [...ground, ...stations];
}

function accessAt(
  network: Network,
  point: Vertex,
  {edge, position, point: reached}: Projection,
  offNetworkM: number,
): Access {
  const {kind, geometry} = network.edges[edge]!;
  const share =
    kind === 'lift'
      ? Number(gapM(network.scale, reached, geometry[0]!) > 0)
      : shareAt(network.scale, geometry, position);
  const [tail, head] = [network.tail[edge]!, network.head[edge]!];
  return {
    edge: share > 0 && share < 1 ? edge : -1,
    position,
    share,
    tail: share < 1 ? tail : head,
    head: share > 0 ? head : tail,
    outward: walkBetween(network, point, reached, offNetworkM),
    inward: walkBetween(network, reached, point, offNetworkM),
  };
}
