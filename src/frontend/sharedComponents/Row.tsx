import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {colours, space} from '../lib/theme';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Stands in place of the icon. */
  leading?: ReactNode;
  /** Outside the tappable part, so it may hold buttons. Without it, a tappable row shows a chevron. */
  trailing?: ReactNode;
  /** Further lines under the detail. */
  children?: ReactNode;
  tone?: 'text' | 'danger';
  onPress?: () => void;
}

/** A full-width list row. It brings its own gutters. */
export function Row({
  title,
  detail,
  icon,
  leading,
  trailing,
  children,
  tone = 'text',
  onPress,
}: Props): ReactElement {
  const mayWrap = useIsLargeText() && Boolean(trailing);
  const mainStyle = [styles.main, mayWrap && styles.wideMain];
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} colour={colours[tone]} />)}
      <View style={styles.words}>
        <Txt variant="label" tone={tone}>
          {title}
        </Txt>
        {detail ? (
          <Txt variant="small" tone="muted">
            {detail}
          </Txt>
        ) : null}
        {children}
      </View>
      {onPress && !trailing && (
        <Icon name="chevron-right" colour={colours.muted} />
      )}
    </>
  );
  return (
    <View style={[styles.row, mayWrap && styles.wrapping]}>
      {onPress ? (
        <Tappable onPress={() => onPress()} style={mainStyle}>
          {content}
        </Tappable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
  },
  main: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    paddingVertical: space.m,
  },
  // In large text, a wide button goes under the words, or it would break them.
  wrapping: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingBottom: space.s,
  },
  wideMain: {minWidth: '70%'},
  words: {flex: 1, gap: 2},
});
