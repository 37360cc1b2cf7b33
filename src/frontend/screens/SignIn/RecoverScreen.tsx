import {valibotResolver} from '@hookform/resolvers/valibot';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {defineMessages, useIntl} from 'react-intl';
import {Recovery} from '../../../shared/contracts/accounts';
import {RECOVERY_CODE_LENGTH} from '../../../shared/contracts/inputs';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useSubmission} from '../../hooks/useSubmission';
import {inputRules} from '../../lib/inputRules';
import type {StackProps} from '../../Navigation/params';
import {FormField} from '../../sharedComponents/forms/FormField';
import {LeaveGuard} from '../../sharedComponents/forms/LeaveGuard';
import {Page} from '../../sharedComponents/Page';
import {SubmitDock} from '../../sharedComponents/forms/SubmitDock';
import {Txt} from '../../sharedComponents/Txt';
import {
  PasswordField,
  UsernameField,
} from '../../sharedComponents/account/fields';

const m = defineMessages({
  title: {id: 'recover.title', defaultMessage: 'Recover account'},
  text: {
    id: 'recover.text',
    defaultMessage:
      'Use the recovery code that you wrote down. Your other phones will be signed out.',
  },
  code: {id: 'recover.code', defaultMessage: 'Recovery code'},
  submit: {id: 'recover.submit', defaultMessage: 'Set new password'},
});

export function RecoverScreen({
  navigation,
  route,
}: StackProps<'Recover'>): ReactElement {
  const {formatMessage} = useIntl();
  const {account} = useRuntime();
  const username = route.params?.username ?? '';
  const form = useForm({
    resolver: valibotResolver(Recovery),
    defaultValues: {username, recoveryCode: '', password: ''},
  });
  const submission = useSubmission(form, {
    send: account.recover,
    onSent: () => navigation.replace('RecoveryCode'),
  });

  return (
    <>
      <Page
        title={formatMessage(m.title)}
        dock={
          <SubmitDock label={formatMessage(m.submit)} submission={submission} />
        }>
        <Txt tone="muted">{formatMessage(m.text)}</Txt>
        <UsernameField
          control={form.control}
          name="username"
          onSubmitEditing={() => form.setFocus('recoveryCode')}
        />
        <FormField
          control={form.control}
          name="recoveryCode"
          label={formatMessage(m.code)}
          rule={formatMessage(inputRules.recoveryCode, {
            length: RECOVERY_CODE_LENGTH,
          })}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          purpose="replace"
          onSubmitEditing={submission.submit}
        />
      </Page>
      <LeaveGuard when={submission.isUnsaved} />
    </>
  );
}
