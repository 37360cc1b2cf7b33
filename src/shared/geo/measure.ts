import CheapRuler from 'cheap-ruler';
import type {LatLng, LngLat, Vertex} from './types';

/** Flat-earth measures in metres, within 0.1% across one ski area. */
export function rulerAt(lat: number): CheapRuler {
  return new CheapRuler(lat, 'meters');
}

export function distanceM(a: LatLng, b: LatLng): number {
  return rulerAt((a.lat + b.lat) / 2).distance([a.lng, a.lat], [b.lng, b.lat]);
}

/** Clockwise from north, from 0 to 360. */
export function bearingDeg(from: LatLng, to: LatLng): number {
  const bearing = rulerAt(from.lat).bearing(
    [from.lng, from.lat],
    [to.lng, to.lat],
  );
  return (bearing + 360) % 360;
}

export function latLngOf([lng, lat]: LngLat): LatLng {
  return {lat, lng};
}

export function vertexSpot([lng, lat, altitudeM]: Vertex): LatLng & {
  altitudeM: number;
} {
  return {lat, lng, altitudeM};
}
