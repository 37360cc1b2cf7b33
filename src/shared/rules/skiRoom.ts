export const MAX_POINTS_PER_RESORT = 10;
export const MAX_STOPS = 5;
/** What a saved route's end may stand for. Never a person. */
export const SAVED_END_KINDS = [
  'poi',
  'slope',
  'lift',
  'landmark',
  'home',
] as const;
export const MAX_SAVED_ITINERARIES = 200;

interface Point {
  id: string;
  resortId: string;
  isDefault: boolean;
}

/**
 * Gives each resort that has points exactly one default: the chosen point,
 * else the first that is already marked, else the first.
 */
export function withOneDefault<T extends Point>(
  points: readonly T[],
  chosenId?: string,
): T[] {
  const claim = (point: T) => (point.id === chosenId ? 2 : +point.isDefault);
  const defaults = new Map<string, T>();
  for (const point of points) {
    const holder = defaults.get(point.resortId);
    if (!holder || claim(point) > claim(holder)) {
      defaults.set(point.resortId, point);
    }
  }
  return points.map(point => {
    const isDefault = defaults.get(point.resortId) === point;
    return isDefault === point.isDefault ? point : {...point, isDefault};
  });
}

export function hasRoomFor(
  points: readonly Point[],
  {id, resortId}: Pick<Point, 'id' | 'resortId'>,
): boolean {
  const others = points.filter(
    each => each.resortId === resortId && each.id !== id,
  );
  return others.length < MAX_POINTS_PER_RESORT;
}

/** The points past their resort's limit, as when a guest's join a full account's. They wait for a place. */
export function waitingPoints<T extends Point>(points: readonly T[]): T[] {
  return points.filter((point, at) => !hasRoomFor(points.slice(0, at), point));
}

/** Adds or replaces a point. The default moves only by marking another point, never by unmarking. */
export function withPoint<T extends Point>(
  points: readonly T[],
  point: T,
): T[] {
  const old = points.find(each => each.id === point.id);
  const staysDefault = !!old?.isDefault && old.resortId === point.resortId;
  return withOneDefault(
    old
      ? points.map(each => (each === old ? point : each))
      : [...points, point],
    point.isDefault || staysDefault ? point.id : undefined,
  );
}

export function withoutPoint<T extends Point>(
  points: readonly T[],
  id: string,
): T[] {
  return withOneDefault(points.filter(each => each.id !== id));
}
