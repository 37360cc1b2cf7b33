import type {LatLng, Vertex} from '../../shared/geo/types';
import {terrainHeightAt} from '../../shared/package/terrain';
import {cellAt, gridOver, surfaceOf, type Grid, type Surface} from './grid';
import {LeastSquares} from './LeastSquares';

const COARSEST_SAMPLES = 400;
const FINEST_ROUNDS = 14;

/** At a gentle spot, a rise over this distance counts as much as a miss of a known height. */
const LEVELLING_M = 10;

export interface Sheet {
  /** How much it resists bending. Larger is smoother, and follows the points less closely. */
  stiffnessM: number;
  /** How far a slope carries on past the last point before it levels out. */
  reachM: number;
  /** Spots where the ground is likely to be gentle, though its height is unknown. */
  gentleAt?: readonly LatLng[];
}

/**
 * Lays a stiff sheet under tension through scattered heights: a spline that
 * has no creases between the points and no cliff where they end. Each grid
 * starts from the answer on one half as fine, so the cost is linear.
 */
export function fitSurface(
  grid: Grid,
  points: readonly Vertex[],
  sheet: Sheet,
  rounds = FINEST_ROUNDS,
): Surface {
  const surface = firstGuess(grid, points, sheet, rounds);
  equationsFor(grid, points, sheet).improve(surface.heights, rounds);
  return surface;
}

function firstGuess(
  grid: Grid,
  points: readonly Vertex[],
  sheet: Sheet,
  rounds: number,
): Surface {
  if (grid.columns * grid.rows <= COARSEST_SAMPLES) {
    const total = points.reduce((sum, point) => sum + point[2], 0);
    return surfaceOf(grid, () => total / points.length);
  }
  const coarser = gridOver(grid.bbox, 2 * grid.spacingM);
  const coarse = fitSurface(coarser, points, sheet, Math.ceil(2.5 * rounds));
  return surfaceOf(grid, (lng, lat) => terrainHeightAt(coarse, {lng, lat}));
}

function equationsFor(
  grid: Grid,
  points: readonly Vertex[],
  {stiffnessM, reachM, gentleAt = []}: Sheet,
): LeastSquares {
  const {columns, rows, spacingM} = grid;
  const equations = new LeastSquares(columns, rows);
  const cell = equations.stencil(0, 1, columns, columns + 1);
  for (const [lng, lat, height] of points) {
    const {index, shares} = cellAt(grid, lng, lat);
    equations.require(index, cell, shares, 1, height);
  }

  const levelling = (LEVELLING_M / spacingM) ** 2;
  for (const {lng, lat} of gentleAt) {
    const {index} = cellAt(grid, lng, lat);
    equations.require(index, cell, [-0.5, 0.5, -0.5, 0.5], levelling);
    equations.require(index, cell, [-0.5, -0.5, 0.5, 0.5], levelling);
  }

  const bending = (stiffnessM / spacingM) ** 2;
  const tension = (stiffnessM / reachM) ** 2;
  const everywhere = (
    [across, down]: [number, number],
    steps: number[],
    factors: number[],
    weight: number,
  ) => {
    const stencil = equations.stencil(...steps);
    for (let row = 0; row < rows - down; row++) {
      for (let column = 0; column < columns - across; column++) {
        equations.require(row * columns + column, stencil, factors, weight);
      }
    }
  };
  everywhere([1, 0], [0, 1], [1, -1], tension);
  everywhere([0, 1], [0, columns], [1, -1], tension);
  everywhere([2, 0], [0, 1, 2], [1, -2, 1], bending);
  everywhere([0, 2], [0, columns, 2 * columns], [1, -2, 1], bending);
  everywhere([1, 1], [...cell.steps], [1, -1, -1, 1], 2 * bending);
  return equations;
}
