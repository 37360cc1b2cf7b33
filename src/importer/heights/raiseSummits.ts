import {paddedBbox} from '../../shared/geo/bbox';
import {scaleAt} from '../../shared/geo/lines';
import {SpatialIndex} from '../../shared/geo/SpatialIndex';
import type {Bbox, LatLng, LngLat, Vertex} from '../../shared/geo/types';
import {terrainHeightAt} from '../../shared/package/terrain';
import type {Landmark, ResortPackage, Terrain} from '../../shared/resort/model';
import {fitSurface, type Sheet} from './fitSurface';
import {gridOver, type Surface} from './grid';

/** How far a summit's flanks reach, where the ground lacks only the last crag. */
const CRAG = {leastM: 150, perMissingM: 0.95};

/** Interpolated ground lacks whole mountains. Neighbouring summits share one, so they lift a sheet together. */
const MASSIF: Sheet = {stiffnessM: 50, reachM: 250};
const MASSIF_SPACING_M = 150;
/** The valley floor reaches this far round a village's point. */
const VILLAGE_M = 400;

/** Ground this near to where people go keeps its height. Beyond, it may rise this steeply. */
const UNTOUCHED_M = 90;
const STEEPEST_RISE = 1.4;

/** On a tile, even a flattened summit stands this steeply above the ground around. If not, it is mapped in the wrong place. */
const LEAST_PROMINENCE = 0.08;

type Sample = LatLng & {index: number};

type Area = Pick<
  ResortPackage,
  'terrain' | 'landmarks' | 'slopes' | 'lifts' | 'pois'
>;

/** Tiles flatten summits, and pistes know nothing of them. This lifts the terrain to each peak's mapped height. */
export function raiseSummits(area: Area): Terrain {
  const {landmarks, slopes, lifts, pois} = area;
  const {isSurveyed} = area.terrain;
  const measured = landmarks.filter(
    ({kind, isHeightEstimated}) => kind !== 'village' && !isHeightEstimated,
  );
  // A notch between two crags is as unknown to interpolation as they are.
  const spots = landmarks.filter(({kind}) =>
    isSurveyed ? kind !== 'peak' : kind === 'village',
  );
  const visited = [
    ...[...slopes, ...lifts].flatMap(({geometry}) => geometry),
    ...[...pois, ...spots].map(({lng, lat}): LngLat => [lng, lat]),
  ];
  const index = new SpatialIndex<LngLat>(visited, at => [at]);
  const heights = area.terrain.heights.slice();

  function raise(sample: Sample, wantedM: number): void {
    if (wantedM < heights[sample.index]! + 1) return;
    const groundM = area.terrain.heights[sample.index]!;
    const [nearest] = index.nearest(
      [sample.lng, sample.lat],
      UNTOUCHED_M + (wantedM - groundM) / STEEPEST_RISE,
      1,
    );
    const allowedM = nearest
      ? groundM + Math.max(0, nearest.distanceM - UNTOUCHED_M) * STEEPEST_RISE
      : wantedM;
    heights[sample.index] = Math.max(
      heights[sample.index]!,
      Math.round(allowedM),
    );
  }

  if (!isSurveyed && measured.length > 0) {
    const rise = massifRise(area.terrain, measured, [
      ...visited,
      ...spots.flatMap(outskirtsOf),
    ]);
    for (const sample of samplesIn(area.terrain, area.terrain.bbox))
      raise(sample, heights[sample.index]! + terrainHeightAt(rise, sample));
  }

  const terrain = {...area.terrain, heights: heights.slice()};
  for (const peak of measured) {
    const missingM = peak.altitudeM - terrainHeightAt(terrain, peak);
    if (peak.kind !== 'peak' || missingM <= 0) continue;
    const reachM = Math.max(CRAG.leastM, missingM * CRAG.perMissingM);
    if (isSurveyed && !standsOut(terrain, peak, reachM)) continue;

    const {lng, lat} = peak;
    const {kx, ky} = scaleAt(lat);
    const box = paddedBbox([lng, lat, lng, lat], reachM);
    for (const sample of samplesIn(terrain, box)) {
      const [east, north] = [(sample.lng - lng) * kx, (sample.lat - lat) * ky];
      const share = Math.hypot(east, north) / reachM;
      if (share >= 1) continue;
      // Each line runs from the top to the ground at its foot, so real ridges carry on up as arêtes.
      const footM = heightToward(
        terrain,
        peak,
        Math.atan2(east, north),
        reachM,
      );
      raise(sample, peak.altitudeM + (footM - peak.altitudeM) * share ** 0.9);
    }
  }
  return {...terrain, heights};
}

function outskirtsOf({lng, lat}: LatLng): LngLat[] {
  const [west, south, east, north] = paddedBbox(
    [lng, lat, lng, lat],
    VILLAGE_M,
  );
  return [
    [west, lat],
    [east, lat],
    [lng, south],
    [lng, north],
  ];
}

/** What the ground lacks: all that the summits and passes stand above it, and nothing where people go. */
function massifRise(
  terrain: Terrain,
  tops: readonly Landmark[],
  visited: readonly LngLat[],
): Surface {
  const missing = tops.map((top): Vertex => [
    top.lng,
    top.lat,
    Math.max(0, top.altitudeM - terrainHeightAt(terrain, top)),
  ]);
  return fitSurface(
    gridOver(terrain.bbox, MASSIF_SPACING_M),
    [...missing, ...visited.map(([lng, lat]): Vertex => [lng, lat, 0])],
    MASSIF,
  );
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

/** The grid's samples inside a box. */
function* samplesIn(
  {bbox, columns, rows}: Terrain,
  [west, south, east, north]: Bbox,
): Generator<Sample> {
  const stepLng = (bbox[2] - bbox[0]) / (columns - 1);
  const stepLat = (bbox[3] - bbox[1]) / (rows - 1);
  const lastRow = Math.min(rows - 1, Math.round((bbox[3] - south) / stepLat));
  const lastColumn = Math.min(
    columns - 1,
    Math.round((east - bbox[0]) / stepLng),
  );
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
