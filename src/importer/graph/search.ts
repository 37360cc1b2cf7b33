import FlatQueue from 'flatqueue';

/** Everything that `next` leads to, the start included. */
export function reachable<T>(start: T, next: (item: T) => Iterable<T>): Set<T> {
  const seen = new Set([start]);
  for (const item of seen) for (const other of next(item)) seen.add(other);
  return seen;
}

interface Arrival<T> {
  cost: number;
  via: T | null;
}

/** The cheapest way to everything that costs at most `limit`. */
export function cheapestWays<T>(
  start: T,
  next: (item: T) => Iterable<[to: T, cost: number]>,
  limit = Infinity,
): Map<T, Arrival<T>> {
  const arrivals = new Map<T, Arrival<T>>();
  const queue = new FlatQueue<[T, Arrival<T>]>();
  queue.push([start, {cost: 0, via: null}], 0);
  for (let head = queue.pop(); head; head = queue.pop()) {
    const [item, arrival] = head;
    if (arrivals.has(item)) continue;
    arrivals.set(item, arrival);
    for (const [to, extra] of next(item)) {
      const cost = arrival.cost + extra;
      if (cost <= limit && !arrivals.has(to)) {
        queue.push([to, {cost, via: item}], cost);
      }
    }
  }
  return arrivals;
}

export function wayTo<T>(end: T, arrivals: Map<T, Arrival<T>>): T[] {
  const way: T[] = [];
  for (
    let at: T | null = end;
    at !== null;
    at = arrivals.get(at)?.via ?? null
  ) {
    way.push(at);
  }
  return way.reverse();
}

/** The parts within which every item leads to every other (Kosaraju's method). */
export function strongParts<T>(
  items: readonly T[],
  next: (item: T) => T[],
  previous: (item: T) => T[],
): T[][] {
  const finished: T[] = [];
  const seen = new Set<T>();
  const stack = items.map(item => ({item, isFinished: false}));
  for (let top = stack.pop(); top; top = stack.pop()) {
    if (top.isFinished) finished.push(top.item);
    if (seen.has(top.item)) continue;
    seen.add(top.item);
    stack.push({item: top.item, isFinished: true});
    for (const item of next(top.item)) stack.push({item, isFinished: false});
  }

  const placed = new Set<T>();
  const unplaced = (item: T): T[] => previous(item).filter(p => !placed.has(p));
  return finished.reverse().flatMap(root => {
    if (placed.has(root)) return [];
    const part = [...reachable(root, unplaced)];
    for (const item of part) placed.add(item);
    return [part];
  });
}
