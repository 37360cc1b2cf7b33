import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {stepDetail} from '../../wording/routeWords';
import {colours, space} from '../../lib/theme';
import {Icon} from '../../sharedComponents/Icon';
import {StepMark} from '../../sharedComponents/marks/StepMark';
import {Txt} from '../../sharedComponents/Txt';
import {
  wayTitle,
  type Headline,
} from '../../sharedComponents/guidance/headline';

/** Its text is large already, and must leave room for the map. */
const GROWTH = 1.3;

export function InstructionCard({
  icon,
  title,
  text,
  next,
  tone,
}: Headline): ReactElement {
  const intl = useIntl();
  return (
    <View accessible>
      <View style={[styles.move, {backgroundColor: colours[tone]}]}>
        <Icon name={icon} size={64} colour={colours.onFill} />
        <View style={styles.fill}>
          <Txt
            variant={tone === 'brand' && text ? 'display' : 'title'}
            tone="onFill"
            maxFontSizeMultiplier={GROWTH}>
            {title}
          </Txt>
          {text && (
            <Txt
              aria-live="polite"
              variant={tone === 'brand' ? 'heading' : 'body'}
              tone="onFill"
              maxFontSizeMultiplier={GROWTH}>
              {text}
            </Txt>
          )}
        </View>
      </View>
      {next && (
        <View style={styles.next}>
          <View style={styles.mark}>
            <StepMark step={next.leg} size={32} />
          </View>
          <View style={styles.fill}>
            <Txt
              variant="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={GROWTH}>
              {wayTitle(intl, next)}
            </Txt>
            <Txt variant="small" tone="muted" maxFontSizeMultiplier={GROWTH}>
              {stepDetail(intl, next.leg)}
            </Txt>
          </View>
        </View>
      )}
    </View>
  );
}

const row = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.m,
  paddingHorizontal: space.l,
} as const;

const styles = StyleSheet.create({
  move: {...row, paddingVertical: space.m},
  next: {
    ...row,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
  },
  mark: {width: 64, alignItems: 'center'},
  fill: {flex: 1},
});
