import type {Scale} from '../geo/lines';
import {nearestShare} from '../geo/nearest';
import type {Fix, LatLng} from '../geo/types';

export const ARRIVAL_M = 25;
/** Two fixes further apart than this may have gone round the destination. */
const STRAIGHT_M = 80;

/** A fast skier may pass the destination between two fixes, so the line between them counts. */
export function hasReached({kx, ky}: Scale, trail: Fix[], to: LatLng): boolean {
  const now = trail.at(-1)!;
  const before = trail.at(-2) ?? now;
  const [east, north] = [(to.lng - now.lng) * kx, (to.lat - now.lat) * ky];
  const [dx, dy] = [(before.lng - now.lng) * kx, (before.lat - now.lat) * ky];
  const isStraight = Math.hypot(dx, dy) <= STRAIGHT_M;
  const share = isStraight ? nearestShare(east, north, dx, dy) : 0;
  return Math.hypot(east - dx * share, north - dy * share) <= ARRIVAL_M;
}
