import Flatbush from 'flatbush';
import {rulerAt} from '../shared/geo/measure';
import type {RawVertex} from './sourceModel';

/** Finds the things that lie nearest to a point, within one ski area. */
export class PointIndex<T> {
  private readonly tree: Flatbush | null = null;
  private readonly metresPerLng: number;
  private readonly metresPerLat: number;

  constructor(
    private readonly items: readonly T[],
    private readonly positionOf: (item: T) => RawVertex,
  ) {
    const lat = items[0] ? positionOf(items[0])[1] : 0;
    this.metresPerLng = rulerAt(lat).distance([0, lat], [1, lat]);
    this.metresPerLat = rulerAt(lat).distance([0, lat], [0, lat + 1]);
    if (items.length === 0) return;
    this.tree = new Flatbush(items.length);
    for (const item of items) this.tree.add(...this.project(positionOf(item)));
    this.tree.finish();
  }

  /** The nearest first. */
  near(
    at: RawVertex,
    withinM: number,
    atMost = Infinity,
  ): {item: T; distanceM: number}[] {
    const [x, y] = this.project(at);
    return (this.tree?.neighbors(x, y, atMost, withinM) ?? []).map(index => {
      const item = this.items[index]!;
      const [itemX, itemY] = this.project(this.positionOf(item));
      return {item, distanceM: Math.hypot(itemX - x, itemY - y)};
    });
  }

  hasNear(at: RawVertex, withinM: number): boolean {
    return this.near(at, withinM, 1).length > 0;
  }

  private project([lng, lat]: RawVertex): [number, number] {
    return [lng * this.metresPerLng, lat * this.metresPerLat];
  }
}
