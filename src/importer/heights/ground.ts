import {bboxSizeM, paddedBbox} from '../../shared/geo/bbox';
import {SpatialIndex} from '../../shared/geo/SpatialIndex';
import type {Bbox, LatLng, Vertex} from '../../shared/geo/types';
import {terrainHeightAt} from '../../shared/package/terrain';
import type {Terrain} from '../../shared/resort/model';
import {SourceError} from '../read/sourceError';
import {tileNameAt, type TileSampler} from '../read/srtm';
import type {RawVertex} from '../sourceModel';
import {fitSurface, type Sheet} from './fitSurface';
import {gridOver, surfaceOf, type Grid, type Surface} from './grid';

const FINEST_SPACING_M = 50;
const MAX_SAMPLES = 90_000;

const MOUNTAIN: Sheet = {stiffnessM: 30, reachM: 900};
/** The difference between a tile and the pistes' own heights fades quickly and has no ridges. */
const CORRECTION: Sheet = {stiffnessM: 60, reachM: 100};

/** A known height counts in full on the spot, and not at all this far away. */
const LOCAL_REACH_M = 80;
const LOCAL_POINTS = 4;

/** Without a tile, the sheet cannot be trusted to say which way is down further than this from a known height. */
const TRUSTED_M = 100;
/** It can across a void that has measured ground on both sides, this far off. */
const SMALL_VOID_M = 600;

type Tiles = ReadonlyMap<string, TileSampler>;

/** The best knowledge of the ground's height, from tiles and from 3D coordinates. */
export interface Ground {
  terrain: Terrain;
  /** Finer than the terrain, and exact wherever a source gave the height. */
  heightAt(at: RawVertex): number;
  isMeasured(at: RawVertex): boolean;
}

export function modelGround(
  bbox: Bbox,
  known: readonly Vertex[],
  tiles: Tiles,
  gentleAt: readonly LatLng[],
): Ground {
  const [width, height] = bboxSizeM(bbox);
  const grid = gridOver(
    bbox,
    Math.max(FINEST_SPACING_M, Math.sqrt((width * height) / MAX_SAMPLES)),
  );
  const fromTiles = (lng: number, lat: number) =>
    tiles.get(tileNameAt(lng, lat))?.(lng, lat) ?? null;
  const tiled = tiles.size > 0 ? tiledSurface(grid, known, fromTiles) : null;
  if (!tiled && known.length === 0) throw noHeights(bbox, tiles);

  const correction =
    tiled && known.length > 0
      ? fitSurface(grid, differences(known, tiled), CORRECTION)
      : null;
  const surface = tiled ?? fitSurface(grid, known, {...MOUNTAIN, gentleAt});
  const broadly = ([lng, lat]: RawVertex) =>
    (fromTiles(lng, lat) ?? terrainHeightAt(surface, {lng, lat})) +
    (correction ? terrainHeightAt(correction, {lng, lat}) : 0);
  const index = new SpatialIndex(known, at => [at]);

  return {
    terrain: {
      bbox,
      columns: grid.columns,
      rows: grid.rows,
      isSurveyed: tiled !== null && tiled.tiledShare > 0.5,
      heights: Int16Array.from(surface.heights, (sample, i) =>
        Math.round(sample + (correction?.heights[i] ?? 0)),
      ),
    },
    heightAt(at) {
      const near = index.nearest(at, LOCAL_REACH_M, LOCAL_POINTS);
      const [nearest] = near;
      if (!nearest) return broadly(at);
      if (nearest.distanceM === 0) return nearest.item[2];
      let [offset, total] = [0, 0];
      for (const {item, distanceM} of near) {
        offset += (item[2] - broadly(item)) / distanceM ** 2;
        total += 1 / distanceM ** 2;
      }
      const share = 1 - nearest.distanceM / LOCAL_REACH_M;
      return broadly(at) + (share * offset) / total;
    },
    isMeasured(at) {
      const [lng, lat] = at;
      if (fromTiles(lng, lat) !== null) return true;
      const [west, south, east, north] = paddedBbox(
        [lng, lat, lng, lat],
        SMALL_VOID_M,
      );
      const isInSmallVoid =
        (fromTiles(west, lat) !== null && fromTiles(east, lat) !== null) ||
        (fromTiles(lng, south) !== null && fromTiles(lng, north) !== null);
      return isInSmallVoid || index.hasNear(at, TRUSTED_M);
    },
  };
}

/** Voids, and ground beyond the tiles, are bridged by the sheet. Null if the tiles hold nothing of the area. */
function tiledSurface(
  grid: Grid,
  known: readonly Vertex[],
  fromTiles: TileSampler,
): (Surface & {tiledShare: number}) | null {
  const samples: Vertex[] = [];
  const surface = surfaceOf(grid, (lng, lat) => {
    const height = fromTiles(lng, lat);
    if (height !== null) samples.push([lng, lat, height]);
    return height ?? NaN;
  });
  if (samples.length === 0) return null;
  const tiledShare = samples.length / surface.heights.length;
  if (tiledShare === 1) return {...surface, tiledShare};

  const inVoids = known.filter(([lng, lat]) => fromTiles(lng, lat) === null);
  const bridge = fitSurface(grid, [...samples, ...inVoids], MOUNTAIN);
  const heights = surface.heights.map((height, i) =>
    Number.isNaN(height) ? bridge.heights[i]! : height,
  );
  return {...surface, heights, tiledShare};
}

function differences(known: readonly Vertex[], surface: Surface): Vertex[] {
  return known.map(([lng, lat, height]) => [
    lng,
    lat,
    height - terrainHeightAt(surface, {lng, lat}),
  ]);
}

function noHeights(
  [west, south, east, north]: Bbox,
  tiles: Tiles,
): SourceError {
  const tile = tileNameAt((west + east) / 2, (south + north) / 2);
  return new SourceError(
    tiles.has(tile)
      ? `there are no heights: ${tile}.hgt holds only voids here.`
      : `there are no heights: the map files have no 3D coordinates, and the terrain tile ${tile}.hgt is missing. Add it, or run "download".`,
  );
}
