import {valibotResolver} from '@hookform/resolvers/valibot';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {defineMessages, useIntl} from 'react-intl';
import {PasswordProof} from '../../../shared/contracts/accounts';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useSubmission} from '../../hooks/useSubmission';
import type {StackProps} from '../../Navigation/params';
import {PasswordField} from '../../sharedComponents/account/fields';
import {signInWords} from '../../sharedComponents/account/SignInPrompt';
import {SubmitDock} from '../../sharedComponents/forms/SubmitDock';
import {Page} from '../../sharedComponents/Page';
import {Txt} from '../../sharedComponents/Txt';

const m = defineMessages({
  text: {
    id: 'newRecoveryCode.text',
    defaultMessage:
      'Your old code stops working as soon as you ask for a new one. If no code appears, ask again.',
  },
  submit: {id: 'newRecoveryCode.submit', defaultMessage: 'Make a new code'},
});

export function NewRecoveryCodeScreen({
  navigation,
}: StackProps<'NewRecoveryCode'>): ReactElement {
  const {formatMessage} = useIntl();
  const {account} = useRuntime();
  const form = useForm({
    resolver: valibotResolver(PasswordProof),
    defaultValues: {password: ''},
  });
  const submission = useSubmission(form, {
    send: account.replaceRecoveryCode,
    onSent: () => navigation.replace('RecoveryCode'),
    fieldOf: {wrong_credentials: 'password'},
  });

  return (
    <Page
      title={formatMessage(signInWords.newCode)}
      dock={
        <SubmitDock label={formatMessage(m.submit)} submission={submission} />
      }>
      <Txt tone="muted">{formatMessage(m.text)}</Txt>
      <PasswordField
        control={form.control}
        name="password"
        purpose="enter"
        onSubmitEditing={submission.submit}
      />
    </Page>
  );
}
