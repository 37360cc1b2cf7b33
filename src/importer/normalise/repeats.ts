import {segmentKeys} from '../read/vertices';
import type {Drawn} from '../sourceModel';

/** A feature whose file gave it no OSM id is named after its content. */
export function hasOsmId({id}: {id: string}): boolean {
  return !id.startsWith('x');
}

/**
 * Drops a line that only retraces those of a better source. That finds what
 * ids cannot: a file without them, or a way that was split between two dates.
 */
export function withoutRetraced<T extends Drawn>(
  items: readonly T[],
  isBetter: (item: T) => boolean,
): T[] {
  if (items.every(isBetter)) return [...items];
  const traced = new Set(
    items.filter(isBetter).flatMap(item => segmentKeys(item.geometry)),
  );
  return items.filter(
    item =>
      isBetter(item) ||
      !segmentKeys(item.geometry).every(key => traced.has(key)),
  );
}
