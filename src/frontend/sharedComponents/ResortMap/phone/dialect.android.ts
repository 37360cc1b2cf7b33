import {PixelRatio} from 'react-native';
import type {MapMarkerProps} from 'react-native-maps';

/** One point in the unit of dashes, which here is pixels. */
export function dashUnit(): number {
  return PixelRatio.get();
}

/** The New Architecture's marker has no `icon` here. */
export function markerPicture(
  source: number,
): Pick<MapMarkerProps, 'icon' | 'image'> {
  return {image: source};
}
