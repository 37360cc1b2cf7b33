import Flatbush from 'flatbush';
import {lineBbox} from './bbox';
import {gapM, type Scale, scaleAt} from './lines';
import type {LngLat} from './types';

/** Finds things by where they lie, within one ski area. */
export class SpatialIndex<T> {
  private readonly tree: Flatbush | null = null;

  constructor(
    private readonly items: readonly T[],
    private readonly shapeOf: (item: T) => readonly LngLat[],
    readonly scale: Scale = scaleAt(items[0] ? shapeOf(items[0])[0]![1] : 0),
  ) {
    if (items.length === 0) return;
    const {kx, ky} = scale;
    const tree = (this.tree = new Flatbush(items.length, 8));
    for (let i = 0; i < items.length; i++) {
      const box = lineBbox(shapeOf(items[i]!));
      tree.add(box[0] * kx, box[1] * ky, box[2] * kx, box[3] * ky);
    }
    tree.finish();
  }

  /** The things whose boxes come near the shape's, in the order given. Callers then test the exact shapes. */
  near(shape: readonly LngLat[], marginM: number): T[] {
    const {kx, ky} = this.scale;
    const box = lineBbox(shape);
    const found = this.tree?.search(
      box[0] * kx - marginM,
      box[1] * ky - marginM,
      box[2] * kx + marginM,
      box[3] * ky + marginM,
    );
    return (found ?? []).sort((a, b) => a - b).map(i => this.items[i]!);
  }

  /** As `near`, for one point, as indexes of the items in no order. It allocates least. */
  indexesNear(at: LngLat, marginM: number): number[] {
    const x = at[0] * this.scale.kx;
    const y = at[1] * this.scale.ky;
    return (
      this.tree?.search(x - marginM, y - marginM, x + marginM, y + marginM) ??
      []
    );
  }

  /** For things that are points: the nearest first. */
  nearest(
    at: LngLat,
    withinM: number,
    atMost = Infinity,
  ): {item: T; distanceM: number}[] {
    const {tree, scale} = this;
    const found = tree?.neighbors(
      at[0] * scale.kx,
      at[1] * scale.ky,
      atMost,
      withinM,
    );
    return (found ?? []).map(i => {
      const item = this.items[i]!;
      return {item, distanceM: gapM(scale, at, this.shapeOf(item)[0]!)};
    });
  }

  hasNear(at: LngLat, withinM: number): boolean {
    return this.nearest(at, withinM, 1).length > 0;
  }
}
