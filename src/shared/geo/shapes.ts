import simplify from 'simplify-js';
import {scaleAt} from './lines';
import type {LngLat, Vertex} from './types';

/** How far from `a` to `b` the segment from `c` to `d` crosses, if it does so between the ends of both. */
export function crossingShare(
  [a, b]: [Vertex, Vertex],
  [c, d]: [Vertex, Vertex],
): number | null {
  const side = (p: Vertex, q: Vertex, r: Vertex): number =>
    (q[0] - p[0]) * (r[1] - p[1]) - (q[1] - p[1]) * (r[0] - p[0]);
  const [sideA, sideB] = [side(c, d, a), side(c, d, b)];
  const crosses = sideA * sideB < 0 && side(a, b, c) * side(a, b, d) < 0;
  return crosses ? sideA / (sideA - sideB) : null;
}

export function ringContains(ring: readonly LngLat[], [x, y]: LngLat): boolean {
  let isInside = false;
  let a = ring.at(-1)!;
  for (const b of ring) {
    const spans = a[1] > y !== b[1] > y;
    if (spans && x < a[0] + ((y - a[1]) / (b[1] - a[1])) * (b[0] - a[0])) {
      isInside = !isInside;
    }
    a = b;
  }
  return isInside;
}

/** Those of a line's points that keep it within the tolerance of its course. */
export function simplifiedLine<At extends LngLat>(
  line: readonly At[],
  toleranceM: number,
): At[] {
  const {kx, ky} = scaleAt(line[0]![1]);
  const points = line.map(at => ({x: at[0] * kx, y: at[1] * ky, at}));
  return (simplify(points, toleranceM) as typeof points).map(({at}) => at);
}
