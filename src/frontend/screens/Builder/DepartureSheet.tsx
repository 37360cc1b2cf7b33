import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {DAY_MS, MINUTE_MS} from '../../../shared/time/durations';
import {localDay, momentOnLocalDay} from '../../../shared/time/localTime';
import {useResort} from '../../hooks/useResort';
import {leavingAt} from '../../runtime/planning/draft';
import {ChipChoice} from '../../sharedComponents/Chip';
import {ClockStepper} from '../../sharedComponents/forms/ClockStepper';
import {PillButton} from '../../sharedComponents/PillButton';
import {Sheet} from '../../sharedComponents/Sheet';
import type {Planned} from './types';

const m = defineMessages({
  title: {id: 'builder.departure', defaultMessage: 'Departure'},
  today: {id: 'departure.today', defaultMessage: 'Today'},
  tomorrow: {id: 'departure.tomorrow', defaultMessage: 'Tomorrow'},
  plan: {id: 'departure.plan', defaultMessage: 'Plan for then'},
  now: {id: 'departure.now', defaultMessage: 'Leave now'},
});

const STEP_MIN = 15;
const FIRST_LIFT = '09:00';
/** From then on, a plan is most likely for the morning. */
const EVENING = '16:00';

interface Props {
  plan: Planned;
  onClose: () => void;
}

export function DepartureSheet({plan, onClose}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {timezone} = useResort().resort;
  const [now] = useState(Date.now);
  const stepMs = STEP_MIN * MINUTE_MS;
  const least = (Math.floor(now / stepMs) + 1) * stepMs;
  const nextNoon = momentOnLocalDay(timezone, now, '12:00') + DAY_MS;
  const starts = {
    today: Math.max(least, momentOnLocalDay(timezone, now, FIRST_LIFT)),
    tomorrow: momentOnLocalDay(timezone, nextNoon, FIRST_LIFT),
  };
  const isEvening = now >= momentOnLocalDay(timezone, now, EVENING);
  const [at, setAt] = useState(
    plan.isForLater
      ? plan.conditions.departAt
      : starts[isEvening ? 'tomorrow' : 'today'],
  );
  function finish(departAt: number | undefined): void {
    plan.onChange(leavingAt(plan.draft, departAt));
    onClose();
  }

  return (
    <Sheet title={formatMessage(m.title)} onClose={onClose}>
      <ChipChoice
        label={formatMessage(m.title)}
        options={(['today', 'tomorrow'] as const).map(value => ({
          value,
          label: formatMessage(m[value]),
        }))}
        value={
          localDay(timezone, at) > localDay(timezone, now)
            ? 'tomorrow'
            : 'today'
        }
        onChange={day => setAt(starts[day])}
      />
      <ClockStepper
        value={at}
        least={least}
        most={momentOnLocalDay(timezone, nextNoon, '23:45')}
        stepMin={STEP_MIN}
        timezone={timezone}
        onChange={setAt}
      />
      <PillButton label={formatMessage(m.plan)} onPress={() => finish(at)} />
      {plan.isForLater && (
        <PillButton
          compact
          variant="outlined"
          label={formatMessage(m.now)}
          onPress={() => finish(undefined)}
        />
      )}
    </Sheet>
  );
}
