import {SpatialIndex} from '../../shared/geo/SpatialIndex';
import type {Terrain} from '../../shared/resort/model';
import {smoothHeightM, toBbox, type Point} from './ground';

const [WEST, SOUTH, EAST, NORTH] = [-3200, -1400, 3600, 4800];
const CELL_M = 40;
const CRAG_HEIGHT_M = 190;
/** Crags begin this far from groomed ground, and reach their full height at the second distance. */
const [GROOMED_M, WILD_M] = [60, 750];

const ease = (t: number) => t * t * (3 - 2 * t);
const mix = (a: number, b: number, t: number) => a + (b - a) * t;

/** A fixed pseudo-random value from -1 to 1 for each corner of a grid. */
function cornerValue(column: number, row: number): number {
  let hash = Math.imul(column, 0x27d4eb2d) ^ Math.imul(row, 0x165667b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  return Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35) / 2 ** 31;
}

function valueNoise(x: number, y: number): number {
  const [column, row] = [Math.floor(x), Math.floor(y)];
  const across = (line: number) =>
    mix(
      cornerValue(column, line),
      cornerValue(column + 1, line),
      ease(x - column),
    );
  return mix(across(row), across(row + 1), ease(y - row));
}

/** Ridges and gullies at four scales. Folding the noise makes the crests sharp. */
function cragHeightM([east, north]: Point): number {
  let [x, y, weight, sum] = [east / 900, north / 1300, 1, 0];
  for (let octave = 0; octave < 4; octave++) {
    [x, y] = [0.92 * x - 0.39 * y, 0.39 * x + 0.92 * y];
    sum += weight * (0.45 - Math.abs(valueNoise(x, y)));
    [x, y, weight] = [x * 2.1, y * 2.1, weight * 0.45];
  }
  return sum * CRAG_HEIGHT_M;
}

/** The smooth mountain where people go, roughened everywhere else. */
export function practiceRelief(groomed: readonly Point[]): Terrain {
  const index = new SpatialIndex(groomed, ([x, y]) => [[x, y]], {kx: 1, ky: 1});

  const wildness = ([east, north]: Point) => {
    const [nearest] = index.nearest([east, north], WILD_M, 1);
    if (!nearest) return 1;
    const share =
      Math.max(0, nearest.distanceM - GROOMED_M) / (WILD_M - GROOMED_M);
    return share * (2 - share);
  };

  const columns = (EAST - WEST) / CELL_M + 1;
  const rows = (NORTH - SOUTH) / CELL_M + 1;
  const heights = Int16Array.from({length: columns * rows}, (_, cell) => {
    const point: Point = [
      WEST + (cell % columns) * CELL_M,
      NORTH - Math.floor(cell / columns) * CELL_M,
    ];
    return Math.round(
      smoothHeightM(point) + wildness(point) * cragHeightM(point),
    );
  });
  return {
    bbox: toBbox([WEST, SOUTH], [EAST, NORTH]),
    columns,
    rows,
    isSurveyed: true,
    heights,
  };
}
