import type {LatLng} from '../geo/types';
import type {Terrain} from '../resort/model';
import {VarintReader, VarintWriter} from './varints';

/** The ground's height, interpolated from the grid. Beyond the box, that of its nearest edge. */
export function terrainHeightAt(terrain: Terrain, {lat, lng}: LatLng): number {
  const {bbox, columns, rows, heights} = terrain;
  const x = clampShare((lng - bbox[0]) / (bbox[2] - bbox[0])) * (columns - 1);
  const y = clampShare((bbox[3] - lat) / (bbox[3] - bbox[1])) * (rows - 1);
  const upper = heightAlong(heights, Math.floor(y) * columns + x);
  const lower = heightAlong(heights, Math.ceil(y) * columns + x);
  return upper + (lower - upper) * (y % 1);
}

function heightAlong(heights: Int16Array, index: number): number {
  const before = heights[Math.floor(index)]!;
  return before + (heights[Math.ceil(index)]! - before) * (index % 1);
}

function clampShare(share: number): number {
  return share > 0 ? Math.min(1, share) : 0;
}

/** Differences along both axes, which on a plane slope are all zero. */
export function encodeHeights({columns, rows, heights}: Terrain): Uint8Array {
  if (heights.length === 0 || heights.length !== columns * rows) {
    throw new RangeError('The terrain’s heights do not fill its grid.');
  }
  const numbers = new VarintWriter();
  numbers.writeDeltas(
    Array.from(heights, (height, i) => height - (heights[i - columns] ?? 0)),
  );
  return numbers.finish();
}

export function decodeHeights(
  bytes: Uint8Array,
  {columns, rows}: Pick<Terrain, 'columns' | 'rows'>,
): Int16Array {
  const numbers = new VarintReader(bytes);
  const heights = new Int16Array(numbers.readDeltas(columns * rows));
  numbers.expectEnd();
  for (let i = columns, {length} = heights; i < length; i++) {
    heights[i]! += heights[i - columns]!;
  }
  return heights;
}
