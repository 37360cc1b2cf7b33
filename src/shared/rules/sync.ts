interface Item {
  id: string;
}

/**
 * Merges the server's departure points or itineraries into the phone's.
 * A deletion on either side is final. Otherwise the server's copy wins,
 * unless the phone's has a change that is still queued. What only the phone
 * has, such as a guest's points, is kept and returned as `toUpload` too.
 */
export function mergeSaved<T extends Item>(
  local: readonly T[],
  server: {items: readonly T[]; deletedIds: readonly string[]},
  queued: {savedIds: readonly string[]; deletedIds: readonly string[]},
): {items: T[]; toUpload: T[]} {
  const deleted = new Set([...server.deletedIds, ...queued.deletedIds]);
  const changed = new Set(queued.savedIds);
  const merged = new Map(server.items.map(item => [item.id, item]));
  const toUpload: T[] = [];
  for (const item of local) {
    if (changed.has(item.id)) {
      merged.set(item.id, item);
    } else if (!merged.has(item.id)) {
      merged.set(item.id, item);
      toUpload.push(item);
    }
  }
  const isKept = (item: T) => !deleted.has(item.id);
  return {
    items: [...merged.values()].filter(isKept),
    toUpload: toUpload.filter(isKept),
  };
}
