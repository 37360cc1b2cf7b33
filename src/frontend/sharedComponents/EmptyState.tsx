import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colours, space} from '../lib/theme';
import {Icon, type IconName} from './Icon';
import {Txt} from './Txt';

interface Props {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  text?: string;
  children?: ReactNode;
}

export function EmptyState({icon, title, text, children}: Props): ReactElement {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={40} colour={colours.brand} />
      </View>
      <Txt variant="heading" centred>
        {title}
      </Txt>
      {text ? (
        <Txt tone="muted" centred>
          {text}
        </Txt>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    gap: space.m,
    paddingVertical: space.xl,
    paddingHorizontal: space.gutter,
  },
  disc: {
    alignSelf: 'center',
    padding: space.gutter,
    borderRadius: 40,
    backgroundColor: colours.actionTint,
  },
});
