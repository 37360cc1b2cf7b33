import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useStore} from 'zustand';
import {useRuntime} from '../../contexts/RuntimeContext';
import {EmptyState} from '../EmptyState';
import type {IconName} from '../Icon';
import {PillButton} from '../PillButton';

export const signInWords = defineMessages({
  register: {id: 'signIn.register', defaultMessage: 'Create account'},
  signIn: {id: 'signIn.signIn', defaultMessage: 'Sign in'},
  changePassword: {
    id: 'signIn.changePassword',
    defaultMessage: 'Change password',
  },
  newCode: {id: 'signIn.newCode', defaultMessage: 'New recovery code'},
  lapsed: {
    id: 'signIn.lapsed',
    defaultMessage:
      'You were signed out, so friends do not see you and an SOS does not alert them. Sign in again, and anything waiting to be sent will go.',
  },
});

interface Props {
  icon: IconName;
  title: string;
  /** What an account would give here. */
  text: string;
}

function useHasLapsed(): boolean {
  return useStore(useRuntime().account.session, state => state.lapsed !== null);
}

export function SignInButtons(): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const hasLapsed = useHasLapsed();
  return (
    <>
      {!hasLapsed && (
        <PillButton
          label={formatMessage(signInWords.register)}
          onPress={() => navigation.navigate('Register')}
        />
      )}
      <PillButton
        variant={hasLapsed ? 'filled' : 'outlined'}
        label={formatMessage(signInWords.signIn)}
        onPress={() => navigation.navigate('SignIn')}
      />
    </>
  );
}

/** Stands in for a feature that needs an account. */
export function SignInPrompt({icon, title, text}: Props): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <EmptyState
      icon={icon}
      title={title}
      text={useHasLapsed() ? formatMessage(signInWords.lapsed) : text}>
      <SignInButtons />
    </EmptyState>
  );
}
