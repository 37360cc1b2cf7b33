import type {Line, Vertex} from '../../shared/geo/types';
import type {RawVertex} from '../sourceModel';

/** Reads an index that the caller knows to exist. Negative ones count from the end. */
export function itemAt<T>(items: readonly T[], index: number): T {
  const item = items.at(index);
  if (item === undefined) throw new RangeError(`No item at ${index}.`);
  return item;
}

export function ends<T>(items: readonly T[]): [first: T, last: T] {
  return [itemAt(items, 0), itemAt(items, -1)];
}

/** Each item with the one after it. */
export function pairs<T>(items: readonly T[]): [T, T][] {
  return items.slice(1).map((item, i) => [itemAt(items, i), item]);
}

export function reversed<T>(items: readonly T[]): T[] {
  return [...items].reverse();
}

/** The first of the items with the lowest score. */
export function least<T>(
  items: Iterable<T>,
  score: (item: T) => number,
): T | undefined {
  let best: T | undefined;
  let lowest = Infinity;
  for (const item of items) {
    const value = score(item);
    if (value < lowest) [best, lowest] = [item, value];
  }
  return best;
}

export function groupBy<T, K>(
  items: Iterable<T>,
  keyOf: (item: T) => K,
): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Negative uphill. */
export function dropOf(line: Line): number {
  const [first, last] = ends(line);
  return first[2] - last[2];
}

/** Rounded as packages store it, so that the point is the same after decoding. */
export function between(a: Vertex, b: Vertex, share: number): Vertex {
  const mix = (axis: 0 | 1 | 2, scale: number): number =>
    Math.round((a[axis] + (b[axis] - a[axis]) * share) * scale) / scale;
  return [mix(0, 1e6), mix(1, 1e6), mix(2, 10)];
}

/** Equal for vertices at the same place, whatever their heights. */
export function placeKey([lng, lat]: Vertex): string {
  return `${Math.round(lng * 1e6)},${Math.round(lat * 1e6)}`;
}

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

export function ringContains(
  ring: readonly RawVertex[],
  [x, y]: Vertex,
): boolean {
  let isInside = false;
  let a = itemAt(ring, -1);
  for (const b of ring) {
    const spans = a[1] > y !== b[1] > y;
    if (spans && x < a[0] + ((y - a[1]) / (b[1] - a[1])) * (b[0] - a[0])) {
      isInside = !isInside;
    }
    a = b;
  }
  return isInside;
}
