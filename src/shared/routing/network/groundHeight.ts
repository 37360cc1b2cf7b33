import {vertexSpot} from '../../geo/measure';
import {terrainHeightAt} from '../../package/terrain';
import type {Projection} from './edgeIndex';
import {type Network, poiAt} from './network';
import type {SkierSpot} from '../types';

/** Half a wide piste, and GPS's usual error. */
export const ON_PISTE_M = 30;
const GPS_HEIGHT_ERROR_M = 15;

/** How badly a point fits a position. Where one piste passes above another, height tells them apart. */
export function misfitM(
  {distanceM, point}: Projection,
  altitudeM: number | null | undefined,
): number {
  return distanceM + Math.abs(point[2] - (altitudeM ?? point[2])) / 2;
}

/**
 * The height of a spot, given the network's closest points. Their heights beat
 * both GPS and the coarse terrain, so the nearer they are, the more they count.
 */
export function groundHeightAt(
  network: Network,
  spot: SkierSpot,
  closest: Projection[],
): number {
  const {terrain} = network.pkg;
  const given = spot.altitudeM ?? poiAt(network, spot)?.altitudeM ?? null;
  const [nearest] = closest;
  if (!nearest) return given ?? terrainHeightAt(terrain, spot);

  if (nearest.distanceM <= ON_PISTE_M) {
    return closest
      .filter(({distanceM}) => distanceM <= ON_PISTE_M)
      .reduce((a, b) => (misfitM(b, given) < misfitM(a, given) ? b : a))
      .point[2];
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
