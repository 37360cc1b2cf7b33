import type {Point} from './ground';

const STEP_M = 25;

/** A Catmull-Rom curve. It passes exactly through each waypoint, so pistes that share one meet there. */
export function curveThrough(waypoints: readonly Point[]): Point[] {
  return waypoints.flatMap((from, index) => {
    const to = waypoints[index + 1];
    if (!to) return [from];
    const before = waypoints[index - 1] ?? from;
    const after = waypoints[index + 2] ?? to;
    const steps = Math.ceil(
      Math.hypot(to[0] - from[0], to[1] - from[1]) / STEP_M,
    );
    return Array.from({length: steps}, (_, step): Point => {
      const t = step / steps;
      const along = (axis: 0 | 1) =>
        from[axis] +
        (to[axis] - from[axis]) * t * t * (3 - 2 * t) +
        ((to[axis] - before[axis]) / 2) * t * (1 - t) ** 2 -
        ((after[axis] - from[axis]) / 2) * t * t * (1 - t);
      return [along(0), along(1)];
    });
  });
}
