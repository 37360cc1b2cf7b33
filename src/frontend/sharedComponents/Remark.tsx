import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours, space} from '../lib/theme';
import {Icon, type IconName} from './Icon';
import {Txt} from './Txt';

interface Props {
  text: string;
  tone?: 'text' | 'muted' | 'warning' | 'danger' | 'success';
  icon?: IconName;
  /** Stands in place of the icon. */
  leading?: ReactNode;
}

/** A short, marked line inside a row or sheet. */
export function Remark({
  text,
  tone = 'text',
  icon,
  leading,
}: Props): ReactElement {
  return (
    <View style={styles.line}>
      {leading ??
        (icon && <Icon name={icon} size={18} colour={colours[tone]} />)}
      <Txt variant="smallLabel" tone={tone} style={styles.text}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: space.xs},
  text: {flexShrink: 1},
});
