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
