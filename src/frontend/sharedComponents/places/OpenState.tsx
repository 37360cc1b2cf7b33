import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import type {Poi} from '../../../shared/resort/model';
import {DAY_MS} from '../../../shared/time/durations';
import {useResort} from '../../hooks/useResort';
import {formatClock} from '../../wording/format';
import {Remark} from '../Remark';
import {useOpeningHours} from '../../hooks/useOpeningHours';

const m = defineMessages({
  open: {id: 'openState.open', defaultMessage: 'Open'},
  openUntil: {id: 'openState.openUntil', defaultMessage: 'Open until {time}'},
  closesFirst: {
    id: 'openState.closesFirst',
    defaultMessage: 'Closes at {time}, before you arrive',
  },
  closed: {id: 'openState.closed', defaultMessage: 'Closed'},
  closedUntil: {
    id: 'openState.closedUntil',
    defaultMessage: 'Closed until {time}',
  },
});

interface Props {
  poi: Poi;
  now: number;
  arriveAt?: number;
}

/** Open or closed where the hours are tagged, and nothing where they are not. */
export function OpenState({poi, now, arriveAt}: Props): ReactElement | null {
  const intl = useIntl();
  const {resort} = useResort();
  const state = useOpeningHours(poi.openingHours !== null)?.(poi, resort, now);
  if (!state) return null;

  const {isOpen, changesAt} = state;
  // A bare clock time can only mean the coming 24 hours.
  if (changesAt === null || changesAt - now >= DAY_MS) {
    const text = intl.formatMessage(isOpen ? m.open : m.closed);
    return <Remark tone={isOpen ? 'success' : 'danger'} text={text} />;
  }
  const closesFirst = isOpen && changesAt <= (arriveAt ?? now);
  const whenOpen = closesFirst ? m.closesFirst : m.openUntil;
  return (
    <Remark
      tone={isOpen && !closesFirst ? 'success' : 'danger'}
      text={intl.formatMessage(isOpen ? whenOpen : m.closedUntil, {
        time: formatClock(intl, changesAt, resort.timezone),
      })}
    />
  );
}
