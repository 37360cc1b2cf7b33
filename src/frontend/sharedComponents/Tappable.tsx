import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {isSecondTap} from '../lib/secondTap';
import {PRESSED_OPACITY, size} from '../lib/theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and visibly pressed. */
export function Tappable({style, onPress, ...props}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      // A gloved finger often taps twice, and by then another control may lie under it.
      onPress={event => isSecondTap(event) || onPress?.(event)}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: size.target, minWidth: size.target},
  pressed: {opacity: PRESSED_OPACITY},
});
