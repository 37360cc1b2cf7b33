import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colours, radius, space} from '../lib/theme';

export function Card({style, ...props}: ViewProps): ReactElement {
  return <View {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.s,
    padding: space.l,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radius.card,
    backgroundColor: colours.ground,
  },
});
