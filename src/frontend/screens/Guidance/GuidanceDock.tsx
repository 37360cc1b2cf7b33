import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {outlookOf} from '../../../shared/guidance/outlook';
import type {TripState} from '../../../shared/guidance/types';
import {SECOND_MS} from '../../../shared/time/durations';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useNow} from '../../hooks/useNow';
import {usePreferences} from '../../hooks/usePreferences';
import {useResort} from '../../hooks/useResort';
import {formatClock, formatDistance, formatMinutes} from '../../wording/format';
import {wayTitle} from '../../sharedComponents/guidance/headline';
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
  arrival: {id: 'guidance.arrival', defaultMessage: 'Arrive {time}'},
});

const MODES = ['audio', 'notification'] as const;
const MODE_ICONS = {
  audio: 'volume-high',
  notification: 'bell-outline',
} as const;

export function GuidanceDock({trip}: {trip: TripState}): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {guidance, preferences} = useRuntime();
  const {guidanceMode} = usePreferences();
  const isLarge = useIsLargeText();
  const choose = (mode: typeof guidanceMode): void =>
    preferences.change({guidanceMode: mode});
  const {timezone} = useResort().resort;
  const now = useNow();
  const outlook = trip.status === 'following' ? outlookOf(trip) : null;

  return (
    <>
      <View style={styles.row}>
        <View style={styles.figures}>
          {outlook && (
            <>
              <Txt variant="heading" maxFontSizeMultiplier={1.3}>
                {`${formatMinutes(intl, outlook.remainingS / 60)} · ${formatDistance(intl, outlook.remainingM)}`}
              </Txt>
              <Txt variant="small" maxFontSizeMultiplier={1.3}>
                {formatMessage(m.arrival, {
                  time: formatClock(
                    intl,
                    now + (outlook.remainingS + outlook.staysS) * SECOND_MS,
                    timezone,
                  ),
                })}
              </Txt>
              <View style={styles.step}>
                <StepMark step={outlook.way.leg} size={18} />
                <Txt
                  variant="small"
                  tone="muted"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                  style={styles.figures}>
                  {wayTitle(intl, outlook.way)}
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
