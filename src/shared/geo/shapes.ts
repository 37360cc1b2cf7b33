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

export function ringContains(ring: readonly LngLat[], [x, y]: Vertex): boolean {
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
