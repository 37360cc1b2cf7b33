import type {Scale} from './lines';
import type {Line, LngLat} from './types';

/** How far along a segment, from 0 to 1, it comes nearest to a point. Both are offsets from the segment's start. */
export function nearestShare(
  x: number,
  y: number,
  dx: number,
  dy: number,
): number {
  const ahead = x * dx + y * dy;
  if (ahead <= 0) return 0;
  const squared = dx * dx + dy * dy;
  return ahead < squared ? ahead / squared : 1;
}

/** Says whether a point at this distance and height will do. */
export type Fits = (distanceM: number, heightM: number) => boolean;

/** The position on a line that is nearest to a point, of those within reach that fit. */
export function nearestOnLine(
  {kx, ky}: Scale,
  line: Line,
  point: LngLat,
  reachM = Infinity,
  fits?: Fits,
): {position: number; distanceM: number} | null {
  const lng = point[0];
  const lat = point[1];
  let least = reachM * reachM;
  let position = -1;
  let x = (lng - line[0]![0]) * kx;
  let y = (lat - line[0]![1]) * ky;
  for (let i = 1, {length} = line; i < length; i++) {
    const b = line[i]!;
    const dx = x - (lng - b[0]) * kx;
    const dy = y - (lat - b[1]) * ky;
    const share = nearestShare(x, y, dx, dy);
    const offX = x - dx * share;
    const offY = y - dy * share;
    const squared = offX * offX + offY * offY;
    if (squared < least) {
      const from = line[i - 1]![2];
      if (!fits || fits(Math.sqrt(squared), from + (b[2] - from) * share)) {
        least = squared;
        position = i - 1 + share;
      }
    }
    x -= dx;
    y -= dy;
  }
  return position < 0 ? null : {position, distanceM: Math.sqrt(least)};
}
