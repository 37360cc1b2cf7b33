import Flatbush from 'flatbush';
import type {LatLng, Line, Vertex} from '../../geo/types';
import {pointAt, type Scale} from '../../geo/lines';

/** The point of an edge that is nearest to some spot. */
export interface Projection {
  edge: number;
  position: number;
  point: Vertex;
  distanceM: number;
}

export interface Filter {
  accepts?: (edge: number) => boolean;
  /** Says whether a point at this distance and height will do. */
  fits?: (distanceM: number, heightM: number) => boolean;
}

/** Finds some of a network's edges by where they run. */
export class EdgeIndex {
  private readonly boxes: Flatbush | null;
  private readonly edges: readonly number[];
  private readonly lines: readonly Line[];
  private readonly scale: Scale;

  /** `lines` goes with `edges`, item for item. */
  constructor(edges: readonly number[], lines: readonly Line[], scale: Scale) {
    this.edges = edges;
    this.lines = lines;
    this.scale = scale;
    this.boxes = lines.length > 0 ? new Flatbush(lines.length, 8) : null;
    for (const line of lines) {
      let west = line[0]![0];
      let south = line[0]![1];
      let east = west;
      let north = south;
      for (let i = line.length - 1; i > 0; i--) {
        const lng = line[i]![0];
        const lat = line[i]![1];
        if (lng < west) west = lng;
        else if (lng > east) east = lng;
        if (lat < south) south = lat;
        else if (lat > north) north = lat;
      }
      this.boxes?.add(west, south, east, north);
    }
    this.boxes?.finish();
  }

  /** For each edge within the radius, its nearest point that fits. Nearest first. */
  within(
    spot: LatLng,
    radiusM: number,
    {accepts, fits}: Filter = {},
  ): Projection[] {
    const dx = radiusM / this.scale.kx;
    const dy = radiusM / this.scale.ky;
    const {lng, lat} = spot;
    const items = this.boxes?.search(lng - dx, lat - dy, lng + dx, lat + dy);
    const found: Projection[] = [];
    for (const item of items ?? []) {
      if (accepts && !accepts(this.edges[item]!)) continue;
      const projection = this.project(item, spot, radiusM, fits);
      if (projection) found.push(projection);
    }
    return found.sort((a, b) => a.distanceM - b.distanceM || a.edge - b.edge);
  }

  private project(
    item: number,
    {lng, lat}: LatLng,
    radiusM: number,
    fits: Filter['fits'],
  ): Projection | null {
    const line = this.lines[item]!;
    const {kx, ky} = this.scale;
    let least = radiusM * radiusM;
    let position = -1;
    let ax = (line[0]![0] - lng) * kx;
    let ay = (line[0]![1] - lat) * ky;
    for (let i = 1, {length} = line; i < length; i++) {
      const b = line[i]!;
      const dx = (b[0] - lng) * kx - ax;
      const dy = (b[1] - lat) * ky - ay;
      const ahead = -(ax * dx + ay * dy);
      const share = ahead > 0 ? Math.min(1, ahead / (dx * dx + dy * dy)) : 0;
      const x = ax + dx * share;
      const y = ay + dy * share;
      const squared = x * x + y * y;
      if (squared < least) {
        const from = line[i - 1]![2];
        if (!fits || fits(Math.sqrt(squared), from + (b[2] - from) * share)) {
          least = squared;
          position = i - 1 + share;
        }
      }
      ax += dx;
      ay += dy;
    }
    if (position < 0) return null;
    const point = pointAt(line, position);
    return {
      edge: this.edges[item]!,
      position,
      point,
      distanceM: Math.sqrt(least),
    };
  }
}
