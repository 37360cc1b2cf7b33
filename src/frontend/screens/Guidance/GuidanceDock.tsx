import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {outlookOf} from '../../../shared/guidance/outlook';
import type {GuidanceState} from '../../../shared/guidance/types';
import {useRuntime} from '../../contexts/RuntimeContext';
import {usePreferences} from '../../hooks/usePreferences';
import {formatDistance, formatMinutes} from '../../lib/format';
import {stepTitle} from '../../lib/routeWords';
import {space} from '../../lib/theme';
import {ChipChoice} from '../../sharedComponents/Chip';
import {PillButton} from '../../sharedComponents/PillButton';
import {StepMark} from '../../sharedComponents/StepMark';
import {Txt} from '../../sharedComponents/Txt';

const m = defineMessages({
  mode: {id: 'guidance.mode', defaultMessage: 'How to give instructions'},
  audio: {id: 'guidance.audio', defaultMessage: 'Audio'},
  notification: {id: 'guidance.notification', defaultMessage: 'Notifications'},
  stop: {id: 'guidance.stop', defaultMessage: 'Stop'},
  stopName: {id: 'guidance.stopName', defaultMessage: 'Stop guidance'},
  done: {id: 'guidance.done', defaultMessage: 'Done'},
});

export function GuidanceDock({
  progress,
}: {
  progress: GuidanceState;
}): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {guidance, preferences} = useRuntime();
  const {guidanceMode} = usePreferences();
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
        <PillButton
          variant="outlined"
          icon="close"
          label={formatMessage(m.stop)}
          accessibleName={formatMessage(m.stopName)}
          onPress={guidance.stop}
        />
      </View>
      <ChipChoice
        label={formatMessage(m.mode)}
        value={guidanceMode}
        onChange={mode => preferences.change({guidanceMode: mode})}
        options={[
          {value: 'audio', icon: 'volume-high', label: formatMessage(m.audio)},
          {
            value: 'notification',
            icon: 'bell-outline',
            label: formatMessage(m.notification),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  figures: {flex: 1},
  step: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
});
