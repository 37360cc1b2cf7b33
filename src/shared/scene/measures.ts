import type {Bbox, Line} from '../geo/types';
import {courseDeg, gapM, scaleAt, type Scale} from '../geo/lines';
import type {Anchor, Trail} from './types';

export function lineLengthM(scale: Scale, line: Line): number {
  let lengthM = 0;
  for (let i = 1; i < line.length; i++) {
    lengthM += gapM(scale, line[i - 1]!, line[i]!);
  }
  return lengthM;
}

export function lineBbox(line: Line): Bbox {
  let [west, south, east, north] = [180, 90, -180, -90];
  for (let i = 0; i < line.length; i++) {
    const lng = line[i]![0];
    const lat = line[i]![1];
    if (lng < west) west = lng;
    if (lng > east) east = lng;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return [west, south, east, north];
}

export function bboxesMeet(a: Bbox, b: Bbox): boolean {
  return a[0] <= b[2] && a[2] >= b[0] && a[1] <= b[3] && a[3] >= b[1];
}

/** Lines that follow one another, as one. */
export function joinLines(lines: readonly Line[]): Line {
  if (lines.length === 1) return lines[0]!;
  return lines.flatMap((line, i) => (i === 0 ? line : line.slice(1)));
}

/** The middles of so many equal parts of a line, found in one pass. */
export function anchorsAlong(
  scale: Scale,
  line: Line,
  lengthM: number,
  count: number,
): Anchor[] {
  const anchors: Anchor[] = [];
  let passedM = 0;
  for (let i = 1; i < line.length && anchors.length < count; i++) {
    const [a, b] = [line[i - 1]!, line[i]!];
    const stepM = gapM(scale, a, b);
    for (;;) {
      const aheadM = ((anchors.length + 0.5) * lengthM) / count - passedM;
      if (aheadM >= stepM || anchors.length === count) break;
      anchors.push({
        lng: a[0] + ((b[0] - a[0]) * aheadM) / stepM,
        lat: a[1] + ((b[1] - a[1]) * aheadM) / stepM,
        courseDeg: courseDeg(scale, a, b),
      });
    }
    passedM += stepM;
  }
  return anchors;
}

const anchorCache = new WeakMap<Trail, Anchor[][]>();

/** Anchors about `everyM` apart. The counts are powers of two, so that they hold through a small zoom. */
export function anchorsOf(trail: Trail, everyM: number): Anchor[] {
  const level = Math.max(0, Math.round(Math.log2(trail.lengthM / everyM)));
  let levels = anchorCache.get(trail);
  if (!levels) anchorCache.set(trail, (levels = []));
  const {line, lengthM, bbox} = trail;
  return (levels[level] ??= anchorsAlong(
    scaleAt(bbox[1]),
    line,
    lengthM,
    2 ** level,
  ));
}
