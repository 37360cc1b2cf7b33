import {bboxSizeM} from '../geo/bbox';
import type {LatLng, LngLat} from '../geo/types';
import type {Terrain} from '../resort/model';
import {type NumberReader, NumberWriter} from './numbers';
import {corrupt, PackageError} from './PackageError';

const MAX_SAMPLES = 16_000_000;

/** A terrain, or a surface that the importer is still fitting. */
type HeightGrid = Omit<Terrain, 'heights' | 'isSurveyed'> & {
  heights: ArrayLike<number>;
};

/** How far apart the grid's heights lie. */
export function terrainCellM({bbox, rows}: Terrain): number {
  return bboxSizeM(bbox)[1] / Math.max(1, rows - 1);
}

/** The ground's height, interpolated from the grid. Beyond the box, that of its nearest edge. */
export function terrainHeightAt(
  terrain: HeightGrid,
  {lat, lng}: LatLng,
): number {
  const {bbox, columns, rows} = terrain;
  const x = clampShare((lng - bbox[0]) / (bbox[2] - bbox[0])) * (columns - 1);
  const y = clampShare((bbox[3] - lat) / (bbox[3] - bbox[1])) * (rows - 1);
  const heights = terrain.heightsAround?.(Math.floor(y)) ?? terrain.heights;
  const upper = heightAlong(heights, Math.floor(y) * columns + x);
  const lower = heightAlong(heights, Math.ceil(y) * columns + x);
  return upper + (lower - upper) * (y % 1);
}

/** How far the ground between two points rises above, or sinks below, the straight line between them. */
export function groundBulgeM(terrain: Terrain, a: LngLat, b: LngLat): number {
  const heightAt = (share: number) =>
    terrainHeightAt(terrain, {
      lng: a[0] + (b[0] - a[0]) * share,
      lat: a[1] + (b[1] - a[1]) * share,
    });
  const start = heightAt(0);
  const end = heightAt(1);
  const bulgeAt = (share: number) =>
    Math.abs(heightAt(share) - start - (end - start) * share);
  return Math.max(bulgeAt(0.25), bulgeAt(0.5), bulgeAt(0.75));
}

function heightAlong(heights: ArrayLike<number>, index: number): number {
  const before = heights[Math.floor(index)]!;
  return before + (heights[Math.ceil(index)]! - before) * (index % 1);
}

function clampShare(share: number): number {
  return share > 0 ? Math.min(1, share) : 0;
}

/** A route needs the ground at its two ends only, so each band of rows is decoded when it is first read. */
export const BAND_ROWS = 16;

/** Each band as differences along both axes, which on a plane slope are all zero. */
export function encodeBands({columns, rows, heights}: Terrain): Uint8Array[] {
  if (heights.length === 0 || heights.length !== columns * rows) {
    throw new RangeError('The terrain’s heights do not fill its grid.');
  }
  const size = columns * BAND_ROWS;
  return Array.from({length: Math.ceil(rows / BAND_ROWS)}, (_, index) => {
    const band = heights.subarray(index * size, (index + 1) * size);
    const numbers = new NumberWriter();
    numbers.writeDeltas(
      Array.from(band, (height, i) => height - (band[i - columns] ?? 0)),
    );
    return numbers.finish();
  });
}

export function decodeTerrain(
  {bbox, columns, rows, isSurveyed}: Omit<Terrain, 'heights'>,
  bands: readonly (() => NumberReader)[],
  bandRows: number,
): Terrain {
  if (columns < 1 || rows < 1 || bands.length !== Math.ceil(rows / bandRows)) {
    throw corrupt('its terrain is not whole');
  }
  if (columns * rows > MAX_SAMPLES) {
    throw new PackageError(
      'too_large',
      `The terrain has over ${MAX_SAMPLES} heights.`,
    );
  }
  const heights = new Int16Array(columns * rows);
  const size = columns * bandRows;
  const waiting = new Map(bands.entries());
  const fill = (index: number) => {
    const band = waiting.get(index);
    if (band)
      decodeBand(
        band(),
        heights.subarray(index * size, (index + 1) * size),
        columns,
      );
    waiting.delete(index);
  };
  const terrain = {
    bbox,
    columns,
    rows,
    isSurveyed,
    get heights() {
      for (const index of waiting.keys()) fill(index);
      return heights;
    },
  };
  // Not enumerable, so that a copy with other heights does not inherit it.
  return Object.defineProperty(terrain, 'heightsAround', {
    value(row: number) {
      if (waiting.size > 0) {
        fill(Math.floor(row / bandRows));
        fill(Math.floor((row + 1) / bandRows));
      }
      return heights;
    },
  });
}

function decodeBand(
  numbers: NumberReader,
  heights: Int16Array,
  columns: number,
): void {
  const {length} = heights;
  const steps = numbers.readAll(length);
  numbers.expectEnd();
  let rise = 0;
  for (let i = 0; i < columns; i++) heights[i] = rise += steps[i]!;
  for (let i = columns; i < length; i++) {
    heights[i] = heights[i - columns]! + (rise += steps[i]!);
  }
}
