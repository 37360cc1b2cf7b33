import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useStore} from 'zustand';
import {RETENTION_DAYS} from '../../../shared/privacy/terms';
import {waitingPoints} from '../../../shared/rules/skiRoom';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useUser} from '../../hooks/useAccount';
import {ConfirmSheet} from '../../sharedComponents/ConfirmSheet';
import {Txt} from '../../sharedComponents/Txt';
import {UnsavedCode} from './UnsavedCode';

export const signOutWords = defineMessages({
  action: {id: 'signOut.action', defaultMessage: 'Sign out'},
  title: {id: 'signOut.title', defaultMessage: 'Sign out?'},
  text: {
    id: 'signOut.text',
    defaultMessage:
      'Sharing and guidance stop, and route settings are reset. Your level, ski room and itineraries leave this phone, and return when you sign in.{waiting, plural, =0 {} one { # unsent change will be sent at the next connection.} other { # unsent changes will be sent at the next connection.}}',
  },
  extraPoints: {
    id: 'signOut.extraPoints',
    defaultMessage:
      '{count, plural, one {# ski room point has no place in your account. It is lost} other {# ski room points have no place in your account. They are lost}} unless you sign in on this phone within {days} days.',
  },
});

export function SignOutSheet({onClose}: {onClose: () => void}): ReactElement {
  const {formatMessage} = useIntl();
  const {account, planning} = useRuntime();
  const userId = useUser()?.id;
  const waiting = useStore(
    account.outbox.store,
    ({entries}) =>
      entries.filter(({ownerId, refusal}) => ownerId === userId && !refusal)
        .length,
  );
  const count = useStore(
    planning.skiRoom.store,
    ({items}) => waitingPoints(items).length,
  );
  return (
    <ConfirmSheet
      title={formatMessage(signOutWords.title)}
      text={formatMessage(signOutWords.text, {waiting})}
      confirmLabel={formatMessage(signOutWords.action)}
      onConfirm={() => {
        account.signOut();
        onClose();
      }}
      onClose={onClose}>
      {count > 0 && (
        <Txt tone="warning">
          {formatMessage(signOutWords.extraPoints, {
            count,
            days: RETENTION_DAYS.left,
          })}
        </Txt>
      )}
      <UnsavedCode onShow={onClose} />
    </ConfirmSheet>
  );
}
