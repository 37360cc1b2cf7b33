import {distanceM, vertexSpot} from '../../geo/measure';
import type {Spot} from '../../geo/types';
import type {Landmark, ResortPackage} from '../../resort/model';
import type {LandmarkKind} from '../../resort/vocabulary';
import {liftOf, networkOf} from '../network/network';

/** A village's point may be its church, far from the snow. A summit's is the summit. */
const REACH_M: Record<LandmarkKind, number> = {
  village: 2000,
  peak: 300,
  pass: 300,
};

/** What each drawback of a station counts as, in metres of distance. */
const COUNTS_AS_M = {
  metreOfHeight: 4,
  nurseryLift: 300,
  topInVillage: 500,
  apartFromArea: 1000,
};
/** A station this far above or below is on another part of the mountain. */
const MAX_HEIGHT_GAP_M = 200;

/**
 * Where skiers arrive at a landmark, and set off from it: the lift station
 * that serves it best, or its own point where none does.
 */
export function arrivalAt(pkg: ResortPackage, landmark: Landmark): Spot {
  const network = networkOf(pkg);
  const {edges, tail, head, mainNetwork} = network;
  const {lat, lng, altitudeM, kind} = landmark;
  let best = {spot: {lat, lng, altitudeM} as Spot, costM: Infinity};

  for (const {edge, point} of network.stations.within(
    landmark,
    REACH_M[kind],
  )) {
    const heightGapM = Math.abs(point[2] - altitudeM);
    if (heightGapM > MAX_HEIGHT_GAP_M) continue;
    const spot = vertexSpot(point);
    const {geometry, type} = liftOf(network, edge);
    const isAt = (at: typeof point) => distanceM(spot, vertexSpot(at)) < 1;
    const node = (isAt(edges[edge]!.geometry[0]!) ? tail : head)[edge]!;
    const isLinked = mainNetwork.reachedFrom[node] && mainNetwork.leadsTo[node];
    const costM =
      distanceM(landmark, spot) +
      heightGapM * COUNTS_AS_M.metreOfHeight +
      (type === 'drag' || type === 'carpet' ? COUNTS_AS_M.nurseryLift : 0) +
      (kind === 'village' && isAt(geometry.at(-1)!)
        ? COUNTS_AS_M.topInVillage
        : 0) +
      (isLinked ? 0 : COUNTS_AS_M.apartFromArea);
    if (costM < best.costM) best = {spot, costM};
  }
  return best.spot;
}
