// Signing in. Beside it are registering, and recovering an account with its
// code.
import {valibotResolver} from '@hookform/resolvers/valibot';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {defineMessages, useIntl} from 'react-intl';
import {Credentials} from '../../../shared/contracts/accounts';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useSubmission} from '../../hooks/useSubmission';
import type {StackProps} from '../../Navigation/params';
import {Banner} from '../../sharedComponents/Banner';
import {Page} from '../../sharedComponents/Page';
import {PillButton} from '../../sharedComponents/PillButton';
import {signInWords} from '../../sharedComponents/account/SignInPrompt';
import {SubmitDock} from '../../sharedComponents/forms/SubmitDock';
import {
  PasswordField,
  UsernameField,
} from '../../sharedComponents/account/fields';

const m = defineMessages({
  unanswered: {
    id: 'signIn.unanswered',
    defaultMessage:
      'Our server’s answer was lost, so your new password may be set already. Try it first.',
  },
  forgot: {id: 'signIn.forgot', defaultMessage: 'Forgot your password?'},
});

export function SignInScreen({navigation}: StackProps<'SignIn'>): ReactElement {
  const {formatMessage} = useIntl();
  const {account} = useRuntime();
  const [lapsed] = useState(account.session.getState().lapsed);
  const [isUnanswered] = useState(
    account.unanswered.getState().usernameHash !== null,
  );
  const form = useForm({
    resolver: valibotResolver(Credentials),
    defaultValues: {username: lapsed?.username ?? '', password: ''},
  });
  const submission = useSubmission(form, {
    send: account.signIn,
    onSent: () =>
      account.recovery.getState().code
        ? navigation.replace('RecoveryCode')
        : navigation.goBack(),
  });
  const title = formatMessage(signInWords.signIn);

  return (
    <Page
      title={title}
      dock={<SubmitDock label={title} submission={submission} />}>
      {lapsed && <Banner text={formatMessage(signInWords.lapsed)} />}
      {lapsed && isUnanswered && (
        <Banner tone="warning" text={formatMessage(m.unanswered)} />
      )}
      <UsernameField
        control={form.control}
        name="username"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        purpose="enter"
        onSubmitEditing={submission.submit}
      />
      <PillButton
        variant="text"
        label={formatMessage(m.forgot)}
        onPress={() =>
          navigation.replace('Recover', {username: form.getValues('username')})
        }
      />
      <PillButton
        variant="outlined"
        label={formatMessage(signInWords.register)}
        onPress={() => navigation.replace('Register')}
      />
    </Page>
  );
}
