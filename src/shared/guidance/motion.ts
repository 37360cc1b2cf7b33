import type {Fix} from '../geo/types';
import {courseDeg, gapM, type Scale} from '../geo/lines';
import {SECOND_MS} from '../time/durations';

/** Fixes further apart than this say nothing about what happened between them. */
export const GAP_MS = 15 * SECOND_MS;
/** Long enough to smooth out turns and GPS jitter. */
const BASELINE_MS = 6 * SECOND_MS;
/** Slower may be jitter round someone who is not moving. */
export const MOVING_MPS = 2;
/** Faster is a jump in the readings. */
const FASTEST_MPS = 40;

export interface Motion {
  headingDeg: number;
  speedMps: number;
}

export function extendTrail(trail: Fix[], fix: Fix): Fix[] {
  const last = trail.at(-1);
  if (!last || fix.at <= last.at || fix.at - last.at > GAP_MS) return [fix];
  const recent = trail.filter(({at}) => fix.at - at <= BASELINE_MS);
  return [...(recent.length > 0 ? recent : [last]), fix];
}

export function apartM(scale: Scale, a: Fix, b: Fix): number {
  return gapM(scale, [a.lng, a.lat, 0], [b.lng, b.lat, 0]);
}

/** From the trail, else as the device gives it, else null. */
export function motionOf(scale: Scale, trail: Fix[]): Motion | null {
  const from = trail[0]!;
  const to = trail.at(-1)!;
  const speedMps = (apartM(scale, from, to) * SECOND_MS) / (to.at - from.at);
  if (speedMps <= FASTEST_MPS) {
    const headingDeg = courseDeg(
      scale,
      [from.lng, from.lat, 0],
      [to.lng, to.lat, 0],
    );
    return {headingDeg, speedMps};
  }
  return to.headingDeg === null || to.speedMps === null
    ? null
    : {headingDeg: to.headingDeg, speedMps: to.speedMps};
}
