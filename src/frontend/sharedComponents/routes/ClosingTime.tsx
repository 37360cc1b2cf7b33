import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {hoursOn} from '../../../shared/resort/liftHours';
import type {Lift} from '../../../shared/resort/model';
import {
  localClock,
  localDay,
  momentOnLocalDay,
} from '../../../shared/time/localTime';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useConditions} from '../../hooks/usePlanning';
import {useResort} from '../../hooks/useResort';
import {space} from '../../lib/theme';
import {CLOSING_KEPT_DAYS} from '../../runtime/planning/wayNotes';
import {common} from '../../wording/commonMessages';
import {ClockStepper} from '../forms/ClockStepper';
import {PillButton} from '../PillButton';
import {Txt} from '../Txt';

const m = defineMessages({
  enter: {
    id: 'closingTime.enter',
    defaultMessage: 'Enter its closing time',
  },
  entered: {
    id: 'closingTime.entered',
    defaultMessage: 'You entered: closes at {time}',
  },
  hint: {
    id: 'closingTime.hint',
    defaultMessage:
      'The last ride, as its sign gives it. This phone keeps it for {days} days.',
  },
  forget: {id: 'closingTime.forget', defaultMessage: 'Forget it'},
});

/** Lets the skier copy a lift's closing time from its sign, where none is known. */
export function ClosingTime({lift}: {lift: Lift}): ReactElement | null {
  const {formatMessage} = useIntl();
  const {wayNotes} = useRuntime().planning;
  const {timezone} = useResort().resort;
  const conditions = useConditions();
  const [edited, setEdited] = useState<number | null>(null);
  const {departAt: now, closingById} = conditions;
  const entered = closingById[lift.id];
  const today = (clock: string) => momentOnLocalDay(timezone, now, clock);
  if (!entered && hoursOn(lift, localDay(timezone, now), conditions))
    return null;

  if (edited === null) {
    return (
      <PillButton
        compact
        variant="outlined"
        icon="clock-edit-outline"
        label={formatMessage(entered ? m.entered : m.enter, {time: entered})}
        onPress={() => setEdited(today(entered ?? '16:30'))}
      />
    );
  }
  function finish(closesAt: string | null): void {
    wayNotes.setClosing(lift.id, closesAt);
    setEdited(null);
  }
  return (
    <View style={styles.editor}>
      <Txt variant="small" tone="muted">
        {formatMessage(m.hint, {days: CLOSING_KEPT_DAYS})}
      </Txt>
      <ClockStepper
        value={edited}
        least={today('10:00')}
        most={today('23:55')}
        stepMin={5}
        timezone={timezone}
        onChange={setEdited}
      />
      <View style={styles.buttons}>
        <PillButton
          compact
          variant="outlined"
          label={formatMessage(entered ? m.forget : common.cancel)}
          onPress={() => finish(null)}
          style={styles.button}
        />
        <PillButton
          compact
          label={formatMessage(common.save)}
          onPress={() => finish(localClock(timezone, edited))}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {gap: space.s},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  button: {flexGrow: 1},
});
