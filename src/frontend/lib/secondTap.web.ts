import type {GestureResponderEvent} from 'react-native';

/** Browsers count the taps themselves. */
export function isSecondTap({nativeEvent}: GestureResponderEvent): boolean {
  return nativeEvent instanceof UIEvent && nativeEvent.detail > 1;
}
