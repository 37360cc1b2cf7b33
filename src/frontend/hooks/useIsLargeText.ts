import {useWindowDimensions} from 'react-native';
import {TEXT_SCALE} from '../lib/textScale';

/** How many times its usual size text is, up to the 200% that the app allows. */
export function useTextGrowth(): number {
  return Math.min(2, useWindowDimensions().fontScale * TEXT_SCALE);
}

/** True from the text size at which things side by side no longer fit a phone. */
export function useIsLargeText(): boolean {
  return useTextGrowth() > 1.35;
}
