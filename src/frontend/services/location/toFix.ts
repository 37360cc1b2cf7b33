import type {Fix} from '../../../shared/geo/types';

/** The ellipsoid reads 47 to 53 m above sea level in the covered ski areas. */
const ELLIPSOID_OFFSET_M = 50;

export interface Reading {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number | null;
    altitude: number | null;
    altitudeAccuracy: number | null;
    heading: number | null;
    speed: number | null;
  };
}

/** iOS marks what it does not know with a negative number. */
function known(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

export function toFix(
  {coords, timestamp}: Reading,
  datum: 'seaLevel' | 'ellipsoid',
): Fix {
  const {altitude, altitudeAccuracy} = coords;
  const speedMps = known(coords.speed);
  // Android reports a missing altitude or accuracy as exactly 0, and a missing course as north.
  const hasAltitude = altitude && (altitudeAccuracy ?? 0) >= 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: known(coords.accuracy) || null,
    altitudeM: hasAltitude
      ? altitude - (datum === 'ellipsoid' ? ELLIPSOID_OFFSET_M : 0)
      : null,
    headingDeg: speedMps ? known(coords.heading) : null,
    speedMps,
    at: Math.round(timestamp),
  };
}
