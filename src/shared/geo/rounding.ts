import {gapM, type Scale} from './lines';
import {distanceM, latLngOf} from './measure';
import type {LngLat, Vertex} from './types';

// New points, rounded as packages store them, so that each is the same after decoding.

export function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

export function between(a: Vertex, b: Vertex, share: number): Vertex {
  const mix = (axis: 0 | 1 | 2, scale: number): number =>
    Math.round((a[axis] + (b[axis] - a[axis]) * share) * scale) / scale;
  return [mix(0, 1e6), mix(1, 1e6), mix(2, 10)];
}

/** Evenly spaced points between `a` and `b`, without either. */
export function pointsBetween(
  scale: Scale,
  a: Vertex,
  b: Vertex,
  spacingM: number,
): Vertex[] {
  const parts = Math.ceil(gapM(scale, a, b) / spacingM);
  const points: Vertex[] = [];
  for (let i = 1; i < parts; i++) points.push(between(a, b, i / parts));
  return points;
}

/** Equal for vertices at the same place, whatever their heights. */
export function placeKey([lng, lat]: Vertex): string {
  return `${Math.round(lng * 1e6)},${Math.round(lat * 1e6)}`;
}

/** Splits long segments evenly. The new points have a height where both ends do. */
export function densified(line: readonly LngLat[], maxStepM: number): LngLat[] {
  const dense = line.slice(0, 1);
  line.slice(1).forEach((to, i) => {
    const from = line[i]!;
    const count = Math.ceil(distanceM(latLngOf(from), latLngOf(to)) / maxStepM);
    for (let part = 1; part < count; part++) {
      // Weighted like this, a segment gives the same points from either end.
      const mix = (a: number, b: number) =>
        (a * (count - part) + b * part) / count;
      const lng = roundDegrees(mix(from[0], to[0]));
      const lat = roundDegrees(mix(from[1], to[1]));
      dense.push(
        from[2] === undefined || to[2] === undefined
          ? [lng, lat]
          : [lng, lat, mix(from[2], to[2])],
      );
    }
    dense.push(to);
  });
  return dense;
}
