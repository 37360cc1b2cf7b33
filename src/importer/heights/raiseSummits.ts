import {paddedBbox} from '../../shared/geo/bbox';
import {scaleAt} from '../../shared/geo/lines';
import {SpatialIndex} from '../../shared/geo/SpatialIndex';
import type {LatLng, LngLat} from '../../shared/geo/types';
import {terrainHeightAt} from '../../shared/package/terrain';
import type {Landmark, ResortPackage, Terrain} from '../../shared/resort/model';

/** How far a summit's flanks reach. A tile lacks only the last crag, and interpolation the whole mountain. */
const REACH = {
  surveyed: {leastM: 150, perMissingM: 0.95},
  interpolated: {leastM: 1500, perMissingM: 2.8},
};

/** Ground this near to where people go keeps its height. Beyond, it may rise this steeply. */
const UNTOUCHED_M = 90;
const STEEPEST_RISE = {surveyed: 1.4, interpolated: 0.6};

/** On a tile, even a flattened summit stands this steeply above the ground around. If not, it is mapped in the wrong place. */
const LEAST_PROMINENCE = 0.08;

type Area = Pick<
  ResortPackage,
  'terrain' | 'landmarks' | 'slopes' | 'lifts' | 'pois'
>;

/** Tiles flatten summits, and pistes know nothing of them. This lifts the terrain to each peak's mapped height. */
export function raiseSummits({
  terrain,
  landmarks,
  slopes,
  lifts,
  pois,
}: Area): Terrain {
  const kind = terrain.isSurveyed ? 'surveyed' : 'interpolated';
  const spots = [...pois, ...landmarks.filter(({kind}) => kind !== 'peak')];
  const visited = new SpatialIndex<LngLat>(
    [
      ...[...slopes, ...lifts].flatMap(({geometry}) => geometry),
      ...spots.map(({lng, lat}): LngLat => [lng, lat]),
    ],
    at => [at],
  );
  const heights = terrain.heights.slice();

  for (const peak of landmarks) {
    const missingM = peak.altitudeM - terrainHeightAt(terrain, peak);
    if (peak.kind !== 'peak' || peak.isHeightEstimated || missingM <= 0)
      continue;
    const reachM = Math.max(
      REACH[kind].leastM,
      missingM * REACH[kind].perMissingM,
    );
    if (terrain.isSurveyed && !standsOut(terrain, peak, reachM)) continue;

    const {kx, ky} = scaleAt(peak.lat);
    for (const {index, lng, lat} of samplesAround(terrain, peak, reachM)) {
      const [east, north] = [(lng - peak.lng) * kx, (lat - peak.lat) * ky];
      const share = Math.hypot(east, north) / reachM;
      // Each line runs from the top to the ground at its foot, so real ridges carry on up as arêtes.
      const footM = heightToward(
        terrain,
        peak,
        Math.atan2(east, north),
        reachM,
      );
      const wantedM = peak.altitudeM + (footM - peak.altitudeM) * share ** 0.9;
      if (share >= 1 || wantedM < heights[index]! + 1) continue;

      const groundM = terrain.heights[index]!;
      const [nearest] = visited.nearest(
        [lng, lat],
        UNTOUCHED_M + (wantedM - groundM) / STEEPEST_RISE[kind],
        1,
      );
      const allowedM = nearest
        ? groundM +
          Math.max(0, nearest.distanceM - UNTOUCHED_M) * STEEPEST_RISE[kind]
        : wantedM;
      heights[index] = Math.max(heights[index]!, Math.round(allowedM));
    }
  }
  return {...terrain, heights};
}

function heightToward(
  terrain: Terrain,
  {lng, lat}: LatLng,
  radians: number,
  metres: number,
): number {
  const {kx, ky} = scaleAt(lat);
  return terrainHeightAt(terrain, {
    lng: lng + (Math.sin(radians) * metres) / kx,
    lat: lat + (Math.cos(radians) * metres) / ky,
  });
}

function standsOut(terrain: Terrain, peak: Landmark, reachM: number): boolean {
  const around = Array.from({length: 8}, (_, i) =>
    heightToward(terrain, peak, (i * Math.PI) / 4, reachM),
  );
  const meanM = around.reduce((sum, heightM) => sum + heightM) / around.length;
  return terrainHeightAt(terrain, peak) - meanM > LEAST_PROMINENCE * reachM;
}

/** The grid's samples in the square that reaches so far from a point. */
function* samplesAround(
  {bbox, columns, rows}: Terrain,
  {lng, lat}: LatLng,
  reachM: number,
): Generator<LatLng & {index: number}> {
  const [west, south, east, north] = paddedBbox([lng, lat, lng, lat], reachM);
  const stepLng = (bbox[2] - bbox[0]) / (columns - 1);
  const stepLat = (bbox[3] - bbox[1]) / (rows - 1);
  const lastRow = Math.min(rows - 1, (bbox[3] - south) / stepLat);
  const lastColumn = Math.min(columns - 1, (east - bbox[0]) / stepLng);
  for (
    let row = Math.max(0, Math.ceil((bbox[3] - north) / stepLat));
    row <= lastRow;
    row++
  ) {
    for (
      let column = Math.max(0, Math.ceil((west - bbox[0]) / stepLng));
      column <= lastColumn;
      column++
    ) {
      yield {
        index: row * columns + column,
        lng: bbox[0] + column * stepLng,
        lat: bbox[3] - row * stepLat,
      };
    }
  }
}
