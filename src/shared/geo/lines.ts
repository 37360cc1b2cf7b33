// Geometry within one ski area, which is small enough to be taken as flat.
// Distances are map distances: heights play no part in them.

import {rulerAt} from './measure';
import type {LatLng, Line, LngLat, Vertex} from './types';

// A position on a line is a vertex's index, plus a share of the segment that follows it.

/** Metres per degree, the same across one ski area. */
export interface Scale {
  kx: number;
  ky: number;
}

export function scaleAt(lat: number): Scale {
  const ruler = rulerAt(lat);
  return {
    kx: ruler.distance([0, 0], [1, 0]),
    ky: ruler.distance([0, 0], [0, 1]),
  };
}

export function pointAt(line: Line, position: number): Vertex {
  const index = Math.floor(position);
  const share = position - index;
  const a = line[index]!;
  if (share === 0) return a;
  const b = line[index + 1]!;
  return [
    a[0] + (b[0] - a[0]) * share,
    a[1] + (b[1] - a[1]) * share,
    a[2] + (b[2] - a[2]) * share,
  ];
}

export function sliceLine(line: Line, from: number, to: number): Line {
  return [
    pointAt(line, from),
    ...line.slice(Math.floor(from) + 1, Math.ceil(to)),
    pointAt(line, to),
  ];
}

export function gapM({kx, ky}: Scale, a: LngLat, b: LngLat): number {
  const x = (b[0] - a[0]) * kx;
  const y = (b[1] - a[1]) * ky;
  return Math.sqrt(x * x + y * y);
}

export function lineLengthM(scale: Scale, line: readonly LngLat[]): number {
  let lengthM = 0;
  for (let i = 1; i < line.length; i++) {
    lengthM += gapM(scale, line[i - 1]!, line[i]!);
  }
  return lengthM;
}

/** Negative uphill. */
export function dropOf(line: Line): number {
  return line[0]![2] - line.at(-1)![2];
}

/** Clockwise from north, from 0 to 360. */
export function courseDeg({kx, ky}: Scale, a: Vertex, b: Vertex): number {
  const radians = Math.atan2((b[0] - a[0]) * kx, (b[1] - a[1]) * ky);
  return ((radians * 180) / Math.PI + 360) % 360;
}

export function courseAt(scale: Scale, line: Line, position: number): number {
  const index = Math.min(Math.floor(position), line.length - 2);
  return courseDeg(scale, line[index]!, line[index + 1]!);
}

/** From -180 to 180, positive to the right. */
export function turnDeg(fromCourse: number, toCourse: number): number {
  return ((toCourse - fromCourse + 540) % 360) - 180;
}

/** How much of the line's length lies before a position, from 0 to 1. */
export function shareAt(scale: Scale, line: Line, position: number): number {
  let before = 0;
  let whole = 0;
  for (let i = 1; i < line.length; i++) {
    const lengthM = gapM(scale, line[i - 1]!, line[i]!);
    whole += lengthM;
    if (position > i - 1) before += lengthM * Math.min(1, position - i + 1);
  }
  return whole > 0 ? before / whole : 0;
}

/** The point so far along a line from one of its vertices (back, if negative), or the line's end. */
export function pointBeyond(
  scale: Scale,
  line: Line,
  index: number,
  distanceM: number,
): Vertex {
  const step = Math.sign(distanceM);
  let rest = Math.abs(distanceM);
  let i = index;
  for (; line[i + step]; i += step) {
    const lengthM = gapM(scale, line[i]!, line[i + step]!);
    if (lengthM > rest) return pointAt(line, i + (step * rest) / lengthM);
    rest -= lengthM;
  }
  return line[i]!;
}

/** Lines that follow one another, as one. */
export function joinLines(lines: readonly Line[]): Line {
  if (lines.length === 1) return lines[0]!;
  return lines.flatMap((line, i) => (i === 0 ? line : line.slice(1)));
}

export interface Anchor extends LatLng {
  courseDeg: number;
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
