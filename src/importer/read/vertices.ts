import {lineLengthM, scaleAt} from '../../shared/geo/lines';
import {roundDegrees} from '../../shared/geo/rounding';
import type {RawVertex} from '../sourceModel';
import {OddFeature} from './mapData';
import {withoutWildHeights} from './wildHeights';

const LOWEST_M = -500;
const HIGHEST_M = 9000;
const LONGEST_LINE_KM = 100;

export function isPlausibleHeight(height: unknown): height is number {
  return typeof height === 'number' && height > LOWEST_M && height < HIGHEST_M;
}

export function readVertex(position: unknown): RawVertex {
  const [lng, lat, height] = Array.isArray(position) ? position : [];
  if (
    typeof lng !== 'number' ||
    typeof lat !== 'number' ||
    Math.abs(lng) > 180 ||
    Math.abs(lat) > 90
  ) {
    throw new OddFeature('coordinates that are not degrees');
  }
  // Tools that know no heights write 0.
  return isPlausibleHeight(height) && height !== 0
    ? [roundDegrees(lng), roundDegrees(lat), height]
    : [roundDegrees(lng), roundDegrees(lat)];
}

/** Drops a vertex that repeats the one before it. */
export function readLine(positions: unknown): RawVertex[] {
  const line = (Array.isArray(positions) ? positions : [])
    .map(readVertex)
    .filter((vertex, i, all) => !isSameSpot(vertex, all[i - 1]));
  if (line.length < 2) throw new OddFeature('a line without length');
  if (lineLengthM(scaleAt(line[0]?.[1] ?? 0), line) > 1000 * LONGEST_LINE_KM) {
    throw new OddFeature(`a line longer than ${LONGEST_LINE_KM} km`);
  }
  return withoutWildHeights(line);
}

export function isSameSpot(a?: RawVertex, b?: RawVertex): boolean {
  return !!a && !!b && a[0] === b[0] && a[1] === b[1];
}

export function isRing(line: readonly RawVertex[]): boolean {
  return line.length > 3 && isSameSpot(line[0], line.at(-1));
}

export function spotKey([lng, lat]: RawVertex): string {
  return `${lng},${lat}`;
}

/** A key for each segment, the same whichever way the line was drawn. */
export function segmentKeys(line: readonly RawVertex[]): string[] {
  const spots = line.map(spotKey);
  return spots.slice(1).map((to, i) => {
    const from = spots[i] as string;
    return from < to ? `${from} ${to}` : `${to} ${from}`;
  });
}
