import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {PRESSED_OPACITY, size} from '../lib/theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and visibly pressed. */
export function Tappable({style, ...props}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: size.target, minWidth: size.target},
  pressed: {opacity: PRESSED_OPACITY},
});
