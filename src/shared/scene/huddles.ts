import {distanceM} from '../geo/measure';
import type {LatLng} from '../geo/types';
import {metresPerPoint} from './zooms';

/** Nearer than this on the screen, in points, two pins or their names overprint. */
const APART = 56;

export function wouldOverprint(a: LatLng, b: LatLng, zoom: number): boolean {
  return distanceM(a, b) < APART * metresPerPoint(zoom, a.lat);
}

/** Gathers each place with the first earlier one that it would overprint. Each huddle stands where its first member does. */
export function huddlesOf<Place extends LatLng>(
  places: readonly Place[],
  zoom: number,
): [Place, ...Place[]][] {
  const huddles: [Place, ...Place[]][] = [];
  for (const place of places) {
    const huddle = huddles.find(([first]) =>
      wouldOverprint(first, place, zoom),
    );
    if (huddle) huddle.push(place);
    else huddles.push([place]);
  }
  return huddles;
}
