import {nearestShare} from '../geo/nearest';
import {ringContains} from '../geo/shapes';
import type {LatLng, Line} from '../geo/types';
import type {Point} from './camera';
import type {MapFeature, Scene} from './types';
import {detailZoom} from './zooms';

/** How far from a finger's centre a line or symbol may lie, in points. */
const FINGER = 24;

/** A symbol is wider than a line, so it counts as this much nearer. */
const SYMBOL_RADIUS = 10;

export interface Tap {
  at: LatLng;
  zoom: number;
  toScreen: (place: LatLng) => Point;
}

const PROBE_DEG = 1e-4;

/** What a tap means: the nearest symbol or line that is drawn within a finger's reach, else the area under it. */
export function featureAt(
  scene: Scene,
  {at, zoom, toScreen}: Tap,
): MapFeature | null {
  // Around the finger, tilt and relief amount to a linear map from degrees to points.
  const origin = toScreen(at);
  const step = (lng: number, lat: number): Point => {
    const {x, y} = toScreen({lng: at.lng + lng, lat: at.lat + lat});
    return {x: (x - origin.x) / PROBE_DEG, y: (y - origin.y) / PROBE_DEG};
  };
  const east = step(PROBE_DEG, 0);
  const north = step(0, PROBE_DEG);
  const xOf = (lng: number, lat: number): number =>
    (lng - at.lng) * east.x + (lat - at.lat) * north.x;
  const yOf = (lng: number, lat: number): number =>
    (lng - at.lng) * east.y + (lat - at.lat) * north.y;

  // Only what meets this box can be within so many points. It shrinks with each nearer find.
  const areaScale = Math.abs(east.x * north.y - east.y * north.x);
  let [west, south, eastLng, northLat] = [0, 0, 0, 0];
  function lookWithin(points: number): void {
    const lng = (points * Math.hypot(north.x, north.y)) / areaScale;
    const lat = (points * Math.hypot(east.x, east.y)) / areaScale;
    [west, south, eastLng, northLat] = [
      at.lng - lng,
      at.lat - lat,
      at.lng + lng,
      at.lat + lat,
    ];
  }

  function distanceTo(line: Line): number {
    let least = Infinity;
    for (let i = 1; i < line.length; i++) {
      const a = line[i - 1]!;
      const b = line[i]!;
      if (
        (a[0] < west && b[0] < west) ||
        (a[0] > eastLng && b[0] > eastLng) ||
        (a[1] < south && b[1] < south) ||
        (a[1] > northLat && b[1] > northLat)
      ) {
        continue;
      }
      const x = xOf(a[0], a[1]);
      const y = yOf(a[0], a[1]);
      const dx = xOf(b[0], b[1]) - x;
      const dy = yOf(b[0], b[1]) - y;
      const share = nearestShare(-x, -y, dx, dy);
      const squared = (x + dx * share) ** 2 + (y + dy * share) ** 2;
      if (squared < least) least = squared;
    }
    return Math.sqrt(least);
  }

  const detail = detailZoom(zoom);
  let nearest: MapFeature | null = null;
  let gap = FINGER;
  lookWithin(FINGER);
  for (let i = 0, {marks} = scene; i < marks.length; i++) {
    const {lng, lat, kind, minZoom, feature} = marks[i]!;
    if (lng < west || lng > eastLng || lat < south || lat > northLat) continue;
    if (minZoom > detail || (kind !== 'poi' && kind !== 'lift')) continue;
    const distance = Math.hypot(xOf(lng, lat), yOf(lng, lat));
    if (distance < FINGER && distance - SYMBOL_RADIUS < gap) {
      [nearest, gap] = [feature ?? null, distance - SYMBOL_RADIUS];
    }
  }
  if (gap <= 0) return nearest;

  let area: MapFeature | null = null;
  lookWithin(gap);
  for (let i = 0, {strokes} = scene; i < strokes.length; i++) {
    const {bbox, minZoom, pen, features} = strokes[i]!;
    if (
      bbox[0] > eastLng ||
      bbox[2] < west ||
      bbox[1] > northLat ||
      bbox[3] < south ||
      minZoom > detail
    )
      continue;
    for (const feature of features) {
      const {geometry} = feature.kind === 'lift' ? feature.lift : feature.slope;
      if (pen === 'area') {
        if (!nearest && ringContains(geometry, [at.lng, at.lat]))
          area = feature;
        continue;
      }
      const distance = distanceTo(geometry);
      if (distance >= gap) continue;
      [nearest, gap] = [feature, distance];
      lookWithin(gap);
    }
  }
  return nearest ?? area;
}
