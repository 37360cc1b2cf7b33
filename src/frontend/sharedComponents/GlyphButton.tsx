import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {colours, shadows, size} from '../lib/theme';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  colour?: string;
  /** A white disc with a shadow, for use over the map. */
  floating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function GlyphButton({
  icon,
  label,
  onPress,
  colour,
  floating,
  style,
}: Props): ReactElement {
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, floating && styles.floating, style]}>
      <Icon name={icon} size={28} colour={colour} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
  floating: {
    width: size.gloveTarget,
    height: size.gloveTarget,
    borderRadius: size.gloveTarget / 2,
    backgroundColor: colours.ground,
    boxShadow: shadows.floating,
  },
});
