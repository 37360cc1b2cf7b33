import type {
  Camera as GoogleCamera,
  LatLng as Coordinate,
  MapStyleElement,
} from 'react-native-maps';
import type {LatLng} from '../../../../shared/geo/types';
import type {Camera} from '../../../../shared/scene/camera';

/** Google's world is 256 points wide at zoom 0, and ours 512. */
export const GOOGLE_ZOOM_OFFSET = 1;

export function toCoordinate({lat, lng}: LatLng): Coordinate {
  return {latitude: lat, longitude: lng};
}

export function fromCoordinate({latitude, longitude}: Coordinate): LatLng {
  return {lat: latitude, lng: longitude};
}

export function toGoogleCamera(camera: Camera): GoogleCamera {
  return {
    center: toCoordinate(camera),
    zoom: camera.zoom + GOOGLE_ZOOM_OFFSET,
    heading: camera.bearingDeg,
    pitch: camera.pitchDeg,
  };
}

export function fromGoogleCamera({
  center,
  zoom = 0,
  heading,
  pitch,
}: GoogleCamera): Camera {
  return {
    ...fromCoordinate(center),
    zoom: zoom - GOOGLE_ZOOM_OFFSET,
    bearingDeg: heading,
    pitchDeg: pitch,
  };
}

/** Google's own places and lifts double ours. It may ignore a style on terrain, so nothing relies on this one. */
export const PLAIN_STYLE: MapStyleElement[] = [
  {featureType: 'poi', stylers: [{visibility: 'off'}]},
  {featureType: 'transit', stylers: [{visibility: 'off'}]},
];

/** Lines stack by the order of their pens, and markers by this. */
export const MARKER_ORDER = {
  arrow: 1,
  label: 2,
  icon: 3,
  pin: 4,
  heading: 5,
  skier: 6,
  sos: 7,
} as const;
