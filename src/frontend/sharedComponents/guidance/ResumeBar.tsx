import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useResort} from '../../hooks/useResort';
import {useStoreOnScreen} from '../../hooks/useStoreOnScreen';
import {colours, radius, shadows, size, space} from '../../lib/theme';
import {Icon} from '../Icon';
import {Tappable} from '../Tappable';
import {Txt} from '../Txt';
import {endingHeadline, headlineOf, wayTitle} from './headline';
import {resortName} from '../../wording/resortWords';

const m = defineMessages({
  resume: {id: 'guidance.resume', defaultMessage: 'Back to guidance'},
});

/** Shows that guidance is running, or has stopped by itself, and leads back to it. */
export function ResumeBar(): ReactElement | null {
  const intl = useIntl();
  const navigation = useNavigation();
  const {resort} = useResort();
  const {isRunning, trip, ending} = useStoreOnScreen(
    useRuntime().guidance.store,
    state => state,
  );
  const headline =
    isRunning && trip
      ? headlineOf(intl, trip, resortName(intl, resort))
      : ending && endingHeadline(ending);
  if (!headline) return null;
  const {icon, title, text, next, tone} = headline;
  const detail = [text, next && wayTitle(intl, next)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Tappable
      aria-label={[intl.formatMessage(m.resume), title, detail].join('. ')}
      onPress={() => navigation.navigate('Guidance')}
      style={[styles.bar, {backgroundColor: colours[tone]}]}>
      <Icon name={icon} size={32} colour={colours.onFill} />
      <View style={styles.words}>
        <Txt variant="subheading" tone="onFill" maxFontSizeMultiplier={1.3}>
          {title}
        </Txt>
        {detail !== '' && (
          <Txt
            variant="small"
            tone="onFill"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            {detail}
          </Txt>
        )}
      </View>
      <Icon name="chevron-right" colour={colours.onFill} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.gloveTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
  },
  words: {flex: 1},
});
