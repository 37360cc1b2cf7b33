import {useWindowDimensions} from 'react-native';
import {TEXT_SCALE} from '../lib/textScale';

/** True from the text size at which things side by side no longer fit a phone. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale * TEXT_SCALE > 1.35;
}
