import {PixelRatio} from 'react-native';

/** One point in the unit of dashes, which here is pixels. */
export function dashUnit(): number {
  return PixelRatio.get();
}

/**
 * A covered map leaves the window. The library rebuilds it on its return, but with each
 * line and circle as it was first drawn, and with none at all if it left before it was ready.
 */
export const IS_LOST_WHEN_COVERED = true;
