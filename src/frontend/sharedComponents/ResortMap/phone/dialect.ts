import type {MapMarkerProps} from 'react-native-maps';

// Where react-native-maps differs between the phones. This is iOS; Android has a twin.

/** One point in the unit of dashes, which here is metres. */
export function dashUnit(metresPerPoint: number): number {
  return metresPerPoint;
}

/** `image` would go through a view, which is not copied again when the picture changes. */
export function markerPicture(
  source: number,
): Pick<MapMarkerProps, 'icon' | 'image'> {
  return {icon: source};
}
