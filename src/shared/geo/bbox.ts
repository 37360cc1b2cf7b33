import {scaleAt} from './lines';
import {distanceM, rulerAt} from './measure';
import {roundDegrees} from './rounding';
import type {Bbox, LatLng, LngLat} from './types';

export function lineBbox(line: readonly LngLat[]): Bbox {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (let i = line.length - 1; i >= 0; i--) {
    const at = line[i]!;
    const lng = at[0];
    const lat = at[1];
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

export function paddedBbox(box: Bbox, marginM: number): Bbox {
  const ruler = rulerAt((box[1] + box[3]) / 2);
  return ruler.bufferBBox(box, marginM).map(roundDegrees) as Bbox;
}

export function bboxContains(
  [west, south, east, north]: Bbox,
  {lat, lng}: LatLng,
): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** Zero inside the box. */
export function distanceToBboxM(
  [west, south, east, north]: Bbox,
  from: LatLng,
): number {
  return distanceM(from, {
    lat: Math.min(north, Math.max(south, from.lat)),
    lng: Math.min(east, Math.max(west, from.lng)),
  });
}

export function bboxCentre([west, south, east, north]: Bbox): LatLng {
  return {lat: (south + north) / 2, lng: (west + east) / 2};
}

export function bboxSizeM([west, south, east, north]: Bbox): [
  width: number,
  height: number,
] {
  const {kx, ky} = scaleAt((south + north) / 2);
  return [(east - west) * kx, (north - south) * ky];
}
