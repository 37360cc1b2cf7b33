import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {MINUTE_MS} from '../../../shared/time/durations';
import {colours, size, space} from '../../lib/theme';
import {formatClock} from '../../wording/format';
import {Tappable} from '../Tappable';
import {Txt} from '../Txt';

const m = defineMessages({
  step: {
    id: 'clockStepper.step',
    defaultMessage:
      '{minutes} minutes {way, select, later {later} other {earlier}}',
  },
});

const HOUR = 60;

interface Props {
  /** Epoch milliseconds, as are its bounds. */
  value: number;
  least: number;
  most: number;
  stepMin: number;
  timezone: string;
  onChange: (value: number) => void;
}

/** Sets a time with four large buttons, as a wheel or a keypad cannot be worked in gloves. */
export function ClockStepper({
  value,
  least,
  most,
  stepMin,
  timezone,
  onChange,
}: Props): ReactElement {
  const intl = useIntl();
  function button(minutes: number): ReactElement {
    const next = value + minutes * MINUTE_MS;
    const isOff = next < least || next > most;
    const amount = Math.abs(minutes);
    return (
      <Tappable
        aria-label={intl.formatMessage(m.step, {
          minutes: amount,
          way: minutes > 0 ? 'later' : 'earlier',
        })}
        disabled={isOff}
        onPress={() => onChange(next)}
        style={styles.button}>
        <Txt
          variant="label"
          tone={isOff ? 'muted' : 'actionText'}
          maxFontSizeMultiplier={1.1}>
          {(minutes > 0 ? '+' : '−') + (amount === HOUR ? '1 h' : amount)}
        </Txt>
      </Tappable>
    );
  }
  return (
    <View style={styles.line}>
      {button(-HOUR)}
      {button(-stepMin)}
      <Txt
        aria-live="polite"
        variant="heading"
        centred
        maxFontSizeMultiplier={1.1}
        style={styles.time}>
        {formatClock(intl, value, timezone)}
      </Txt>
      {button(stepMin)}
      {button(HOUR)}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  time: {flexGrow: 1},
  button: {
    flexGrow: 1,
    maxWidth: 64,
    height: size.gloveTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.gloveTarget / 2,
    backgroundColor: colours.panel,
  },
});
