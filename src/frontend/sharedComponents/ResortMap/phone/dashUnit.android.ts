import {PixelRatio} from 'react-native';

/** Google's map on Android measures dashes in pixels. This is one point in that unit. */
export function dashUnit(): number {
  return PixelRatio.get();
}
