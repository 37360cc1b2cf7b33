import {valibotResolver} from '@hookform/resolvers/valibot';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {defineMessages, useIntl} from 'react-intl';
import {PasswordChange} from '../../../shared/contracts/accounts';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useUsername} from '../../hooks/useAccount';
import {useSubmission} from '../../hooks/useSubmission';
import type {StackProps} from '../../Navigation/params';
import {PasswordField} from '../../sharedComponents/account/fields';
import {signInWords} from '../../sharedComponents/account/SignInPrompt';
import {SubmitDock} from '../../sharedComponents/forms/SubmitDock';
import {Page} from '../../sharedComponents/Page';
import {Txt} from '../../sharedComponents/Txt';

const m = defineMessages({
  text: {
    id: 'changePassword.text',
    defaultMessage:
      'Your other phones will be signed out, and you will get a new recovery code.',
  },
});

export function ChangePasswordScreen({
  navigation,
}: StackProps<'ChangePassword'>): ReactElement {
  const {formatMessage} = useIntl();
  const {account} = useRuntime();
  const username = useUsername() ?? '';
  const form = useForm({
    resolver: valibotResolver(PasswordChange),
    defaultValues: {username, password: '', newPassword: ''},
  });
  const submission = useSubmission(form, {
    send: account.changePassword,
    onSent: () => navigation.replace('RecoveryCode'),
    fieldOf: {wrong_credentials: 'password'},
  });
  const title = formatMessage(signInWords.changePassword);

  return (
    <Page
      title={title}
      dock={<SubmitDock label={title} submission={submission} />}>
      <Txt tone="muted">{formatMessage(m.text)}</Txt>
      <PasswordField
        control={form.control}
        name="password"
        purpose="prove"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        purpose="replace"
        onSubmitEditing={submission.submit}
      />
    </Page>
  );
}
