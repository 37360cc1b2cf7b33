import {terrainCellM} from '../package/terrain';
import type {Terrain} from '../resort/model';
import {noiseAt} from './noise';

/** How far apart spurs stand, in metres. Each size branches off the flanks of the one before. */
const SPURS_APART_M = [2400, 1100, 480];
/** A spur's height, as a share of that distance, on ground as steep as `STEEP`. */
const DEPTH = 0.09;
const STEEP = 0.4;

/** From −1 to 1 and back, with sharp crests. */
const zigzag = (turns: number): number =>
  4 * Math.abs(turns - Math.round(turns)) - 1;

/**
 * Interpolated ground is so smooth that it shades like cloud. This carves spurs
 * and gullies down its slopes, as a painter would: for shading only.
 */
export function withGullies(terrain: Terrain): Terrain {
  const {columns, rows} = terrain;
  const cellM = terrainCellM(terrain);
  let {heights} = terrain;
  for (const apartM of SPURS_APART_M) {
    const before = heights;
    const cells = apartM / cellM;
    const step = Math.ceil(cells / 5);
    heights = new Int16Array(before.length);
    for (let row = 0, i = 0; row < rows; row++) {
      const above = Math.min(step, row) * columns;
      const below = Math.min(step, rows - 1 - row) * columns;
      for (let column = 0; column < columns; column++, i++) {
        const right =
          before[i + Math.min(step, columns - 1 - column)]! -
          before[i - Math.min(step, column)]!;
        const down = before[i + below]! - before[i - above]!;
        const rise = Math.sqrt(right * right + down * down) + 1;
        const [x, y] = [column / cells, row / cells];
        // Stripes along the fall line, laid from the four nearest corners and blended.
        let stripes = 0;
        for (let corner = 0; corner < 4; corner++) {
          const u = Math.floor(x) + (corner & 1);
          const v = Math.floor(y) + (corner >> 1);
          const across = ((x - u) * down - (y - v) * right) / rise;
          stripes +=
            (1 - Math.abs(x - u)) *
            (1 - Math.abs(y - v)) *
            zigzag(across + noiseAt(u, v));
        }
        const steepness = Math.min(1, rise / (2 * step * cellM) / STEEP);
        heights[i] = before[i]! + stripes * steepness * DEPTH * apartM;
      }
    }
  }
  return {...terrain, heights};
}
