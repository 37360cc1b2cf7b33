import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {openOnArrival} from '../../../shared/nearby/arrivalHours';
import type {Poi} from '../../../shared/resort/model';
import {DAY_MS} from '../../../shared/time/durations';
import {useOpeningHours} from '../../hooks/useOpeningHours';
import {useResort} from '../../hooks/useResort';
import {formatClock} from '../../wording/format';
import {Remark} from '../Remark';

const m = defineMessages({
  open: {id: 'openState.open', defaultMessage: 'Open'},
  openUntil: {id: 'openState.openUntil', defaultMessage: 'Open until {time}'},
  closesFirst: {
    id: 'openState.closesFirst',
    defaultMessage: 'Closes before you arrive',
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
  arriveAt: number | undefined;
}

/** Open or closed on arrival where the hours are tagged, and nothing where they are not. */
export function OpenState({poi, now, arriveAt}: Props): ReactElement | null {
  const intl = useIntl();
  const pkg = useResort();
  const readHours = useOpeningHours(poi.openingHours !== null);
  const state =
    readHours && openOnArrival(readHours, pkg, poi, now, arriveAt ?? null);
  if (!state) return null;

  const {isOpen, changesAt, closesOnTheWay} = state;
  // A bare clock time can only mean the coming 24 hours.
  const time =
    changesAt !== null &&
    changesAt - now < DAY_MS &&
    formatClock(intl, changesAt, pkg.resort.timezone);
  const open = time ? m.openUntil : m.open;
  const closed = time ? m.closedUntil : m.closed;
  const shut = closesOnTheWay ? m.closesFirst : closed;
  return (
    <Remark
      tone={isOpen ? 'success' : 'danger'}
      text={intl.formatMessage(isOpen ? open : shut, {time})}
    />
  );
}
