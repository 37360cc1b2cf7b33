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
  forgot: {id: 'signIn.forgot', defaultMessage: 'Forgot your password?'},
});

export function SignInScreen({navigation}: StackProps<'SignIn'>): ReactElement {
  const {formatMessage} = useIntl();
  const {account} = useRuntime();
  const [lapsed] = useState(account.session.getState().lapsed);
  const form = useForm({
    resolver: valibotResolver(Credentials),
    defaultValues: {username: lapsed?.username ?? '', password: ''},
  });
  const submission = useSubmission(form, {
    send: account.signIn,
    onSent: navigation.goBack,
  });
  const title = formatMessage(signInWords.signIn);

  return (
    <Page
      title={title}
      dock={<SubmitDock label={title} submission={submission} />}>
      {lapsed && <Banner text={formatMessage(signInWords.lapsed)} />}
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
        onPress={() => navigation.replace('Recover')}
      />
      <PillButton
        variant="outlined"
        label={formatMessage(signInWords.register)}
        onPress={() => navigation.replace('Register')}
      />
    </Page>
  );
}
