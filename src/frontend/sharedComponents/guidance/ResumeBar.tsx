import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useResort} from '../../hooks/useResort';
import {useStoreOnScreen} from '../../hooks/useStoreOnScreen';
import {stepTitle} from '../../wording/routeWords';
import {colours, radius, shadows, size, space} from '../../lib/theme';
import {Icon} from '../Icon';
import {Tappable} from '../Tappable';
import {Txt} from '../Txt';
import {headlineOf} from './headline';

const m = defineMessages({
  resume: {id: 'guidance.resume', defaultMessage: 'Back to guidance'},
});

/** Shows that guidance is running, and leads back to it. */
export function ResumeBar(): ReactElement | null {
  const intl = useIntl();
  const navigation = useNavigation();
  const {resort} = useResort();
  const progress = useStoreOnScreen(useRuntime().guidance.store, state =>
    state.isRunning ? state.progress : null,
  );
  if (!progress) return null;
  const {icon, title, text, next, tone} = headlineOf(
    intl,
    progress,
    resort.name,
  );
  const detail = [text, next && stepTitle(intl, next)]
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
