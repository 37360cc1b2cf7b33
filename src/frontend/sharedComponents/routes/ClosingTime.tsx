import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {clockText, hoursOn} from '../../../shared/resort/liftHours';
import type {Lift} from '../../../shared/resort/model';
import {DAY_MS, MINUTE_MS} from '../../../shared/time/durations';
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

const USUAL_CLOSING = '16:30';
const EARLIEST = '10:00';
const LATEST_MS = DAY_MS - 5 * MINUTE_MS;

/** Lets the skier copy a lift's closing time from its sign. That can bring known hours forward, but never lengthens them. */
export function ClosingTime({lift}: {lift: Lift}): ReactElement | null {
  const {formatMessage} = useIntl();
  const {wayNotes} = useRuntime().planning;
  const {timezone} = useResort().resort;
  const conditions = useConditions();
  const [edited, setEdited] = useState<number | null>(null);
  const {departAt: now, closingById} = conditions;
  const entered = closingById[lift.id];
  const today = (clock: string) => momentOnLocalDay(timezone, now, clock);
  const hours = hoursOn(lift, localDay(timezone, now), conditions);
  if (!entered && hours?.length === 0) return null;
  const closesMs = Math.min(hours?.at(-1)?.closesMs ?? LATEST_MS, LATEST_MS);
  const most = today(clockText(closesMs));

  if (edited === null) {
    return (
      <PillButton
        compact
        variant="outlined"
        icon="clock-edit-outline"
        label={formatMessage(entered ? m.entered : m.enter, {time: entered})}
        onPress={() =>
          setEdited(Math.min(most, today(entered ?? USUAL_CLOSING)))
        }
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
        least={Math.min(most, today(EARLIEST))}
        most={most}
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
