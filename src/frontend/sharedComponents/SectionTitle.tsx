import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colours, space} from '../lib/theme';
import {Txt} from './Txt';

/** Heads a run of full-width rows. */
export function SectionTitle({children}: {children: string}): ReactElement {
  return (
    <Txt
      role="heading"
      aria-level={2}
      variant="smallLabel"
      tone="muted"
      style={styles.title}>
      {children}
    </Txt>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.s,
    backgroundColor: colours.panel,
  },
});
