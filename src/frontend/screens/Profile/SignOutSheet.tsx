import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useStore} from 'zustand';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useUser} from '../../hooks/useAccount';
import {ConfirmSheet} from '../../sharedComponents/ConfirmSheet';
import {UnsavedCode} from './UnsavedCode';

export const signOutWords = defineMessages({
  action: {id: 'signOut.action', defaultMessage: 'Sign out'},
  title: {id: 'signOut.title', defaultMessage: 'Sign out?'},
  text: {
    id: 'signOut.text',
    defaultMessage:
      'Sharing and guidance stop, and route settings are reset. Your level, ski room and itineraries leave this phone, and return when you sign in.{waiting, plural, =0 {} one { # unsent change will be sent at the next connection.} other { # unsent changes will be sent at the next connection.}}',
  },
});

export function SignOutSheet({onClose}: {onClose: () => void}): ReactElement {
  const {formatMessage} = useIntl();
  const {account} = useRuntime();
  const userId = useUser()?.id;
  const waiting = useStore(
    account.outbox.store,
    ({entries}) =>
      entries.filter(({ownerId, refusal}) => ownerId === userId && !refusal)
        .length,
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
      <UnsavedCode onShow={onClose} />
    </ConfirmSheet>
  );
}
