import {rulerAt} from '../../shared/geo/measure';
import type {Bbox, Line, Vertex} from '../../shared/geo/types';
import {between, itemAt, pairs} from './lines';

/** Map distances in metres across one ski area. Heights play no part in them. */
export class Plane {
  private readonly metresPerLng: number;
  private readonly metresPerLat: number;

  constructor(lat: number) {
    const ruler = rulerAt(lat);
    this.metresPerLng = ruler.distance([0, lat], [1, lat]);
    this.metresPerLat = ruler.distance([0, lat], [0, lat + 1]);
  }

  /** Metres east and north. */
  private offset(from: Vertex, to: Vertex): [east: number, north: number] {
    return [
      (to[0] - from[0]) * this.metresPerLng,
      (to[1] - from[1]) * this.metresPerLat,
    ];
  }

  distance(a: Vertex, b: Vertex): number {
    const east = (b[0] - a[0]) * this.metresPerLng;
    const north = (b[1] - a[1]) * this.metresPerLat;
    return Math.sqrt(east * east + north * north);
  }

  length(line: Line): number {
    return pairs(line).reduce((sum, [a, b]) => sum + this.distance(a, b), 0);
  }

  /** How far from `a` to `b`, from 0 to 1, the segment comes nearest to the point. */
  shareNearest(point: Vertex, a: Vertex, b: Vertex): number {
    const [x, y] = this.offset(a, point);
    const [dx, dy] = this.offset(a, b);
    const share = (x * dx + y * dy) / (dx * dx + dy * dy || 1);
    return Math.max(0, Math.min(1, share));
  }

  distanceToSegment(point: Vertex, a: Vertex, b: Vertex): number {
    const share = this.shareNearest(point, a, b);
    const [x, y] = this.offset(a, point);
    const [dx, dy] = this.offset(a, b);
    return Math.sqrt((x - share * dx) ** 2 + (y - share * dy) ** 2);
  }

  passesWithin(line: Line, point: Vertex, reachM: number): boolean {
    return line.some(
      (b, i) =>
        i > 0 &&
        this.distanceToSegment(point, itemAt(line, i - 1), b) <= reachM,
    );
  }

  /** Evenly spaced points between `a` and `b`, without either. */
  pointsBetween(a: Vertex, b: Vertex, spacingM: number): Vertex[] {
    const parts = Math.ceil(this.distance(a, b) / spacingM);
    const points: Vertex[] = [];
    for (let i = 1; i < parts; i++) points.push(between(a, b, i / parts));
    return points;
  }

  boxAround(line: Line, marginM = 0): Bbox {
    const box: Bbox = [Infinity, Infinity, -Infinity, -Infinity];
    for (const [lng, lat] of line) {
      box[0] = Math.min(box[0], lng - marginM / this.metresPerLng);
      box[1] = Math.min(box[1], lat - marginM / this.metresPerLat);
      box[2] = Math.max(box[2], lng + marginM / this.metresPerLng);
      box[3] = Math.max(box[3], lat + marginM / this.metresPerLat);
    }
    return box;
  }
}
