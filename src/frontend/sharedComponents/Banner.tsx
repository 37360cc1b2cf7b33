import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colours, radius, space} from '../lib/theme';
import {Icon, type IconName} from './Icon';
import {Txt} from './Txt';

const LOOKS = {
  info: {fill: 'actionTint', ink: 'brand', icon: 'information-outline'},
  warning: {fill: 'warningTint', ink: 'warning', icon: 'alert-outline'},
  danger: {fill: 'dangerTint', ink: 'danger', icon: 'alert-circle-outline'},
  success: {fill: 'successTint', ink: 'success', icon: 'check-circle-outline'},
} as const;

export type BannerTone = keyof typeof LOOKS;

interface Props {
  text: string;
  tone?: BannerTone;
  icon?: IconName;
  maxGrowth?: number;
  /** Buttons that remedy it, under the text. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  text,
  tone = 'info',
  icon,
  maxGrowth,
  children,
  style,
}: Props): ReactElement {
  const look = LOOKS[tone];
  return (
    <View style={[styles.banner, {backgroundColor: colours[look.fill]}, style]}>
      <View style={styles.line}>
        <Icon name={icon ?? look.icon} colour={colours[look.ink]} />
        <Txt
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          tone={look.ink}
          maxFontSizeMultiplier={maxGrowth}
          style={styles.text}>
          {text}
        </Txt>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {gap: space.s, padding: space.m, borderRadius: radius.card},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  text: {flex: 1},
});
