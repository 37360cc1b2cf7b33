import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours, space} from '../lib/theme';
import {Icon, type IconName} from './Icon';
import {Txt} from './Txt';

interface Props {
  icon: IconName;
  text: string;
  onDark?: boolean;
}

/** One point of an explanation. */
export function IconLine({icon, text, onDark}: Props): ReactElement {
  return (
    <View style={styles.line}>
      <Icon
        name={icon}
        size={28}
        colour={onDark ? colours.onFill : colours.brand}
      />
      <Txt tone={onDark ? 'onFill' : 'text'} style={styles.text}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: space.l},
  text: {flex: 1},
});
