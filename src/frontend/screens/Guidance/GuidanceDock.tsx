import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {outlookOf} from '../../../shared/guidance/outlook';
import type {GuidanceState} from '../../../shared/guidance/types';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {usePreferences} from '../../hooks/usePreferences';
import {formatDistance, formatMinutes} from '../../wording/format';
import {stepTitle} from '../../wording/routeWords';
import {space} from '../../lib/theme';
import {ChipChoice} from '../../sharedComponents/Chip';
import {GlyphButton} from '../../sharedComponents/GlyphButton';
import {PillButton} from '../../sharedComponents/PillButton';
import {StepMark} from '../../sharedComponents/marks/StepMark';
import {Txt} from '../../sharedComponents/Txt';

const m = defineMessages({
  mode: {id: 'guidance.mode', defaultMessage: 'How to give instructions'},
  audio: {id: 'guidance.audio', defaultMessage: 'Audio'},
  notification: {id: 'guidance.notification', defaultMessage: 'Notifications'},
  switchMode: {
    id: 'guidance.switchMode',
    defaultMessage:
      '{mode, select, audio {Audio is on. Switch to notifications} other {Notifications are on. Switch to audio}}',
  },
  stop: {id: 'guidance.stop', defaultMessage: 'Stop'},
  stopName: {id: 'guidance.stopName', defaultMessage: 'Stop guidance'},
  done: {id: 'guidance.done', defaultMessage: 'Done'},
});

const MODES = ['audio', 'notification'] as const;
const MODE_ICONS = {
  audio: 'volume-high',
  notification: 'bell-outline',
} as const;

export function GuidanceDock({
  progress,
}: {
  progress: GuidanceState;
}): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {guidance, preferences} = useRuntime();
  const {guidanceMode} = usePreferences();
  const isLarge = useIsLargeText();
  const choose = (mode: typeof guidanceMode): void =>
    preferences.change({guidanceMode: mode});
  if (progress.hasArrived) {
    return <PillButton label={formatMessage(m.done)} onPress={guidance.stop} />;
  }
  const outlook = progress.stuck ? null : outlookOf(progress);

  return (
    <>
      <View style={styles.row}>
        <View style={styles.figures}>
          {outlook && (
            <>
              <Txt variant="heading" maxFontSizeMultiplier={1.3}>
                {`${formatMinutes(intl, outlook.remainingS / 60)} · ${formatDistance(intl, outlook.remainingM)}`}
              </Txt>
              <View style={styles.step}>
                <StepMark step={outlook.step} size={18} />
                <Txt
                  variant="small"
                  tone="muted"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                  style={styles.figures}>
                  {stepTitle(intl, outlook.step)}
                </Txt>
              </View>
            </>
          )}
        </View>
        {isLarge && (
          // Chips of this size would leave no room for the map.
          <GlyphButton
            icon={MODE_ICONS[guidanceMode]}
            label={formatMessage(m.switchMode, {mode: guidanceMode})}
            onPress={() =>
              choose(guidanceMode === 'audio' ? 'notification' : 'audio')
            }
          />
        )}
        <PillButton
          variant="outlined"
          icon={isLarge ? undefined : 'close'}
          label={formatMessage(m.stop)}
          accessibleName={formatMessage(m.stopName)}
          onPress={guidance.stop}
        />
      </View>
      {!isLarge && (
        <ChipChoice
          label={formatMessage(m.mode)}
          value={guidanceMode}
          onChange={choose}
          options={MODES.map(value => ({
            value,
            icon: MODE_ICONS[value],
            label: formatMessage(m[value]),
          }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  figures: {flex: 1},
  step: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
});
