import type {Terrain} from '../resort/model';
import {scaleAt} from '../geo/lines';

/** Beyond the data the ground sinks to a plain within this distance, so that it ends in no cliff. */
const SKIRT_M = 10_000;

const SHARPNESS = 0.35;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** The four samples that a cubic spline mixes for one row or column of a tile. */
interface Taps {
  indexes: number[];
  weights: number[];
  /** How far beyond the data it lies. */
  beyondM: number;
  /** From 0 to 1, in waves of a few kilometres. */
  swell: number;
}

/** The Mitchell–Netravali family: a sharpness of 0 is the smooth B-spline, and 0.5 passes through every sample. */
function splineWeight(x: number, c: number): number {
  const b = 1 - 2 * c;
  return x < 1
    ? ((2 - 1.5 * b - c) * x + (2 * b + c - 3)) * x * x + 1 - b / 3
    : (((-b / 6 - c) * x + b + 5 * c) * x - 2 * b - 8 * c) * x +
        (4 * b) / 3 +
        4 * c;
}

/** Outside the grid the heights are mirrored, which continues the ground with no step. */
function tapsAt(position: number, count: number, cellM: number): Taps {
  const first = Math.floor(position);
  const t = position - first;
  const last = Math.max(1, count - 1);
  const mirror = (index: number): number =>
    Math.min(count - 1, last - Math.abs((Math.abs(index) % (2 * last)) - last));
  return {
    indexes: [-1, 0, 1, 2].map(offset => mirror(first + offset)),
    weights: [1 + t, t, 1 - t, 2 - t].map(away =>
      splineWeight(away, SHARPNESS),
    ),
    beyondM: Math.max(0, -position, position - last) * cellM,
    swell:
      0.5 +
      0.3 * Math.sin((position * cellM) / 1300) +
      0.2 * Math.sin((position * cellM) / 530),
  };
}

/** The height of the plain around the data. */
export function plainHeightM({heights}: Terrain): number {
  const sorted = heights.filter((_, i) => i % 7 === 0).sort();
  return sorted[Math.floor(sorted.length * 0.05)]!;
}

/**
 * Smooth heights for a square Web Mercator tile, row by row, with `border` further pixels on each side.
 * Neighbouring tiles agree, wherever they lie.
 */
export function reliefTile(
  terrain: Terrain,
  plainM: number,
  {z, x, y}: TileAddress,
  tileSize: number,
  border = 0,
): Float32Array {
  const size = tileSize + 2 * border;
  const {bbox, columns, rows, heights} = terrain;
  const [west, south, east, north] = bbox;
  const {kx, ky} = scaleAt((south + north) / 2);
  const cellLng = (east - west) / Math.max(1, columns - 1);
  const cellLat = (north - south) / Math.max(1, rows - 1);
  const shareOfWorld = (tile: number, pixel: number): number =>
    (tile + (pixel - border + 0.5) / tileSize) / 2 ** z;

  const across = Array.from({length: size}, (_, pixel) => {
    const lng = shareOfWorld(x, pixel) * 360 - 180;
    return tapsAt((lng - west) / cellLng, columns, cellLng * kx);
  });
  const tile = new Float32Array(size * size).fill(plainM);
  const line = new Float32Array(columns);
  const used = across.flatMap(({indexes, beyondM}) =>
    beyondM < SKIRT_M ? indexes : [],
  );
  const [first, last] = [Math.min(...used), Math.max(...used)];
  for (let row = 0; row < size; row++) {
    const radians = Math.atan(
      Math.sinh(Math.PI * (1 - 2 * shareOfWorld(y, row))),
    );
    const lat = (radians * 180) / Math.PI;
    const down = tapsAt((north - lat) / cellLat, rows, cellLat * ky);
    if (down.beyondM >= SKIRT_M) continue;
    line.fill(0);
    down.indexes.forEach((index, tap) => {
      const weight = down.weights[tap]!;
      for (let column = first; column <= last; column++) {
        line[column]! += heights[index * columns + column]! * weight;
      }
    });
    for (let column = 0; column < size; column++) {
      const {indexes, weights, beyondM, swell} = across[column]!;
      // A skirt of even width would show the data's box as a table.
      const haste = 1 + 0.6 * (swell + down.swell);
      const out =
        (haste * Math.sqrt(beyondM ** 2 + down.beyondM ** 2)) / SKIRT_M;
      if (out >= 1) continue;
      let heightM = 0;
      for (let tap = 0; tap < 4; tap++) {
        heightM += line[indexes[tap]!]! * weights[tap]!;
      }
      const kept = 1 - out * out * (3 - 2 * out);
      tile[row * size + column] = plainM + (heightM - plainM) * kept;
    }
  }
  return tile;
}
