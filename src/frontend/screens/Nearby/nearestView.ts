import {distanceM} from '../../../shared/geo/measure';
import type {LatLng} from '../../../shared/geo/types';

const NEAREST = 3;

/** What the map brings into view for a list: its start and the nearest places, or all of them with no start. */
export function nearestView(places: LatLng[], from: LatLng | null): LatLng[] {
  const nearest = (start: LatLng): LatLng[] =>
    [...places]
      .sort((a, b) => distanceM(start, a) - distanceM(start, b))
      .slice(0, NEAREST);
  const points = from ? [from, ...nearest(from)] : places;
  return points.map(({lat, lng}) => ({lat, lng}));
}
