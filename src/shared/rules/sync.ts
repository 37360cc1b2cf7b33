interface Item {
  id: string;
}

/** The fields that a phone has edited. Without a list, it has replaced the whole item. */
export type Changed<T> = readonly (keyof T)[] | undefined;

/** A phone's copy may be old, so only what it has edited is taken from it. */
export function withChanges<T extends Item>(
  current: T,
  edited: T,
  changed: Changed<T>,
): T {
  return (
    changed?.reduce(
      (item, field) => ({...item, [field]: edited[field]}),
      current,
    ) ?? edited
  );
}

/**
 * Merges the server's departure points or itineraries into the phone's.
 * A deletion on either side is final. Otherwise the server's copy wins, but
 * for the phone's changes that are still queued. What only the phone has,
 * such as a guest's points, is kept and returned as `toUpload` too.
 */
export function mergeSaved<T extends Item>(
  local: readonly T[],
  server: {items: readonly T[]; deletedIds: readonly string[]},
  queued: {
    saves: readonly {id: string; changed?: Changed<T>}[];
    deletedIds: readonly string[];
  },
): {items: T[]; toUpload: T[]} {
  const deleted = new Set([...server.deletedIds, ...queued.deletedIds]);
  const merged = new Map(server.items.map(item => [item.id, item]));
  const toUpload: T[] = [];
  for (const item of local) {
    const saves = queued.saves.filter(({id}) => id === item.id);
    if (saves.length === 0 && !merged.has(item.id)) toUpload.push(item);
    merged.set(
      item.id,
      saves.reduce(
        (current, {changed}) => withChanges(current, item, changed),
        merged.get(item.id) ?? item,
      ),
    );
  }
  const isKept = (item: T) => !deleted.has(item.id);
  return {
    items: [...merged.values()].filter(isKept),
    toUpload: toUpload.filter(isKept),
  };
}
