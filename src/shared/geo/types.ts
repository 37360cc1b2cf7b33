export interface LatLng {
  lat: number;
  lng: number;
}

/** A place whose height above sea level may be known. */
export interface Spot extends LatLng {
  altitudeM?: number | null;
}

/** One reading of the position. Altitude is above sea level; `at` is in epoch milliseconds. */
export interface Fix extends LatLng {
  altitudeM: number | null;
  accuracyM: number | null;
  /** Direction of travel, clockwise from north. */
  headingDeg: number | null;
  speedMps: number | null;
  at: number;
}

export type Vertex = [lng: number, lat: number, heightM: number];

/** A vertex that may have no height. */
export type LngLat = [lng: number, lat: number, heightM?: number];

export type Line = Vertex[];

export type Bbox = [west: number, south: number, east: number, north: number];
