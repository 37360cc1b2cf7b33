import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {colours, radius, size, space} from '../lib/theme';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

type Colour = keyof typeof colours;

const LOOKS = {
  filled: {fill: 'action', edge: 'action', ink: 'onFill'},
  danger: {fill: 'danger', edge: 'danger', ink: 'onFill'},
  outlined: {fill: 'ground', edge: 'border', ink: 'actionText'},
  text: {fill: null, edge: null, ink: 'actionText'},
  disabled: {fill: 'panel', edge: 'panel', ink: 'muted'},
} satisfies Record<
  string,
  {fill: Colour | null; edge: Colour | null; ink: Colour}
>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof LOOKS, 'disabled'>;
  icon?: IconName;
  /** For a button inside a row or card. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Says more than the label where several buttons share one, such as "Route to …". */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  compact,
  busy,
  disabled,
  accessibleName,
  style,
}: Props): ReactElement {
  const {fill, edge, ink} = LOOKS[disabled ? 'disabled' : variant];
  return (
    <Tappable
      aria-label={accessibleName ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.pill,
        compact && styles.compact,
        {
          backgroundColor: fill ? colours[fill] : 'transparent',
          borderColor: edge ? colours[edge] : 'transparent',
        },
        style,
      ]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[ink]} />
      ) : (
        icon && <Icon name={icon} colour={colours[ink]} />
      )}
      <Txt
        variant={compact ? 'label' : 'subheading'}
        tone={ink}
        centred
        maxFontSizeMultiplier={1.5}
        style={styles.label}>
        {label}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: size.gloveTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingVertical: space.s,
    paddingHorizontal: space.gutter,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  compact: {minHeight: size.target, paddingHorizontal: space.l},
  label: {flexShrink: 1},
});
