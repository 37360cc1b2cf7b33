import {SpatialIndex} from '../../shared/geo/SpatialIndex';
import {distanceM} from '../../shared/geo/measure';
import {paddedBbox} from '../../shared/geo/bbox';
import type {LngLat} from '../../shared/geo/types';
import {terrainHeightAt} from '../../shared/package/terrain';
import type {Landmark, ResortPackage, Terrain} from '../../shared/resort/model';

/** Metres of fall for each metre from the top: a tile lacks only the last crag, and interpolation the whole mountain. */
const FLANK = {surveyed: 1.25, interpolated: 0.62};

/** Ground this near to where people go keeps its height. Beyond, it may rise this steeply. */
const UNTOUCHED_M = 90;
const STEEPEST_RISE = 1.1;

/** A peak that a tile puts this far below ground nearby is mapped in the wrong place. */
const MISPLACED = {withinM: 300, belowM: 90};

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
  const {bbox, columns, rows, isSurveyed} = terrain;
  const flank = isSurveyed ? FLANK.surveyed : FLANK.interpolated;
  const visited = new SpatialIndex<LngLat>(
    [
      ...[...slopes, ...lifts].flatMap(({geometry}) => geometry),
      ...[...pois, ...landmarks.filter(({kind}) => kind !== 'peak')].map(
        ({lng, lat}): LngLat => [lng, lat],
      ),
    ],
    at => [at],
  );
  const stepLng = (bbox[2] - bbox[0]) / (columns - 1);
  const stepLat = (bbox[3] - bbox[1]) / (rows - 1);
  const heights = terrain.heights.slice();

  for (const peak of landmarks) {
    if (peak.kind !== 'peak' || peak.isHeightEstimated) continue;
    const missingM = peak.altitudeM - terrainHeightAt(terrain, peak);
    if (missingM <= 0 || (isSurveyed && isMisplaced(terrain, peak))) continue;
    const reachM = (3 * missingM) / flank;
    const [west, south, east, north] = paddedBbox(
      [peak.lng, peak.lat, peak.lng, peak.lat],
      reachM,
    );
    const within = (from: number, to: number, count: number) =>
      [
        Math.max(0, Math.ceil(from)),
        Math.min(count - 1, Math.floor(to)),
      ] as const;
    const [left, right] = within(
      (west - bbox[0]) / stepLng,
      (east - bbox[0]) / stepLng,
      columns,
    );
    const [top, bottom] = within(
      (bbox[3] - north) / stepLat,
      (bbox[3] - south) / stepLat,
      rows,
    );
    for (let row = top; row <= bottom; row++) {
      for (let column = left; column <= right; column++) {
        const at = {
          lng: bbox[0] + column * stepLng,
          lat: bbox[3] - row * stepLat,
        };
        // The rise is laid on the ground that is there, so its ridges carry on to the top.
        const riseM =
          missingM * Math.max(0, 1 - distanceM(at, peak) / reachM) ** 3;
        const i = row * columns + column;
        if (terrain.heights[i]! + riseM < heights[i]! + 1) continue;
        const [nearest] = visited.nearest(
          [at.lng, at.lat],
          UNTOUCHED_M + riseM / STEEPEST_RISE,
          1,
        );
        const allowedM = nearest
          ? Math.max(0, nearest.distanceM - UNTOUCHED_M) * STEEPEST_RISE
          : riseM;
        const raised = Math.min(peak.altitudeM, terrain.heights[i]! + allowedM);
        heights[i] = Math.max(heights[i]!, Math.round(raised));
      }
    }
  }
  return {...terrain, heights};
}

function isMisplaced(terrain: Terrain, {lng, lat}: Landmark): boolean {
  const [west, south, east, north] = paddedBbox(
    [lng, lat, lng, lat],
    MISPLACED.withinM,
  );
  const around = [
    {lng: west, lat},
    {lng: east, lat},
    {lng, lat: south},
    {lng, lat: north},
  ];
  const here = terrainHeightAt(terrain, {lng, lat});
  return around.some(
    at => terrainHeightAt(terrain, at) > here + MISPLACED.belowM,
  );
}
