import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useOutbox} from '../../hooks/useAccount';
import {Remark} from '../Remark';

const m = defineMessages({
  onlyHere: {
    id: 'skiRoom.onlyHere',
    defaultMessage: 'Only on this phone: your account has no room for it.',
  },
});

interface Props {
  write: 'saveDeparturePoint' | 'saveItinerary';
  id: string;
}

/** Marks a point or an itinerary that the server turned away. */
export function OnlyOnPhone({write, id}: Props): ReactElement | null {
  const {formatMessage} = useIntl();
  const isRefused = useOutbox(write).some(
    ({input, refusal}) => input.params.id === id && refusal !== null,
  );
  if (!isRefused) return null;
  return (
    <Remark
      tone="warning"
      icon="cloud-off-outline"
      text={formatMessage(m.onlyHere)}
    />
  );
}
