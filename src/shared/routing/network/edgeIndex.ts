import {pointAt, type Scale} from '../../geo/lines';
import {nearestOnLine, type Fits} from '../../geo/nearest';
import {SpatialIndex} from '../../geo/SpatialIndex';
import type {LatLng, Line, LngLat, Vertex} from '../../geo/types';

/** The point of an edge that is nearest to some spot. */
export interface Projection {
  edge: number;
  position: number;
  point: Vertex;
  distanceM: number;
}

export interface Filter {
  accepts?: (edge: number) => boolean;
  fits?: Fits;
}

/** Finds the nearest points of some of a network's edges. */
export class EdgeIndex {
  private readonly index: SpatialIndex<Line>;

  /** `lines` goes with `edges`, item for item. */
  constructor(
    private readonly edges: readonly number[],
    private readonly lines: readonly Line[],
    scale: Scale,
  ) {
    this.index = new SpatialIndex(lines, line => line, scale);
  }

  /** For each edge within the radius, its nearest point that fits. Nearest first. */
  within(
    {lng, lat}: LatLng,
    radiusM: number,
    {accepts, fits}: Filter = {},
  ): Projection[] {
    const {index} = this;
    const at: LngLat = [lng, lat];
    const found: Projection[] = [];
    for (const item of index.indexesNear(at, radiusM)) {
      const edge = this.edges[item]!;
      if (accepts && !accepts(edge)) continue;
      const line = this.lines[item]!;
      const nearest = nearestOnLine(index.scale, line, at, radiusM, fits);
      if (!nearest) continue;
      const {position, distanceM} = nearest;
      found.push({edge, position, point: pointAt(line, position), distanceM});
    }
    return found.sort((a, b) => a.distanceM - b.distanceM || a.edge - b.edge);
  }
}
