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
  let leastM = reachM;
  let position = -1;
  let x = (lng - line[0]![0]) * kx;
  let y = (lat - line[0]![1]) * ky;
  for (let i = 1, {length} = line; i < length; i++) {
    const b = line[i]!;
    const nextX = (lng - b[0]) * kx;
    const nextY = (lat - b[1]) * ky;
    // Most segments lie wholly to one side, further off than the best so far.
    const isBeyond =
      (x > leastM ? nextX > leastM : x < -leastM && nextX < -leastM) ||
      (y > leastM ? nextY > leastM : y < -leastM && nextY < -leastM);
    if (!isBeyond) {
      const share = nearestShare(x, y, x - nextX, y - nextY);
      const offX = x + (nextX - x) * share;
      const offY = y + (nextY - y) * share;
      const distanceM = Math.sqrt(offX * offX + offY * offY);
      if (distanceM < leastM) {
        const from = line[i - 1]![2];
        if (!fits || fits(distanceM, from + (b[2] - from) * share)) {
          leastM = distanceM;
          position = i - 1 + share;
        }
      }
    }
    x = nextX;
    y = nextY;
  }
  return position < 0 ? null : {position, distanceM: leastM};
}
