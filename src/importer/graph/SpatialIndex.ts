import Flatbush from 'flatbush';
import type {Line} from '../../shared/geo/types';
import {itemAt} from './lines';
import type {Plane} from './Plane';

/** Finds the things whose boxes come near a line or point. Callers then test the exact shapes. */
export class SpatialIndex<T> {
  private readonly tree: Flatbush | null = null;

  constructor(
    private readonly plane: Plane,
    private readonly items: readonly T[],
    shapeOf: (item: T) => Line,
  ) {
    if (items.length === 0) return;
    this.tree = new Flatbush(items.length);
    for (const item of items) this.tree.add(...plane.boxAround(shapeOf(item)));
    this.tree.finish();
  }

  /** In the order in which the items were given. */
  near(shape: Line, marginM: number): T[] {
    return (this.tree?.search(...this.plane.boxAround(shape, marginM)) ?? [])
      .sort((a, b) => a - b)
      .map(index => itemAt(this.items, index));
  }
}
