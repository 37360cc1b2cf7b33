import {terrainCellM} from '../package/terrain';
import type {Terrain} from '../resort/model';
import {RADIANS} from './camera';

/** A winter sun: it climbs this much for each metre along the ground. */
const SUN_SLOPE = 0.46;
/** In samples. Far ridges are broad, so the steps may grow. */
const STEPS = [1.5, 3, 5, 7, 10, 14, 19, 25, 33, 43];

export const IN_THE_SUN_M = -100;

/** How far the edge of the shade lies above the ground, in metres, as a grid like the terrain's. It is negative in the sun. */
export function shadeDepths(terrain: Terrain, sunDeg: number): Terrain {
  const {bbox, columns, rows, heights} = terrain;
  const cellM = terrainCellM(terrain);
  const depths = new Int16Array(heights.length).fill(IN_THE_SUN_M);
  for (const step of STEPS) {
    const right = Math.round(step * Math.sin(sunDeg * RADIANS));
    const down = Math.round(-step * Math.cos(sunDeg * RADIANS));
    const fallM = Math.hypot(right, down) * cellM * SUN_SLOPE;
    const offset = down * columns + right;
    const [from, to] = [
      Math.max(0, -right),
      Math.min(columns, columns - right),
    ];
    for (
      let row = Math.max(0, -down);
      row < Math.min(rows, rows - down);
      row++
    ) {
      for (
        let i = row * columns + from, end = row * columns + to;
        i < end;
        i++
      ) {
        const depthM = heights[i + offset]! - fallM - heights[i]!;
        if (depthM > depths[i]!) depths[i] = depthM;
      }
    }
  }
  return {bbox, columns, rows, isSurveyed: false, heights: depths};
}
