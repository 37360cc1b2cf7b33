import {valibotResolver} from '@hookform/resolvers/valibot';
import type {ReactElement} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {defineMessages, useIntl} from 'react-intl';
import {Registration} from '../../../shared/contracts/accounts';
import {LABELS} from '../../../shared/privacy/words';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useHasAccount} from '../../hooks/useAccount';
import {usePreferences} from '../../hooks/usePreferences';
import {useSubmission} from '../../hooks/useSubmission';
import type {StackProps} from '../../Navigation/params';
import {LeaveGuard} from '../../sharedComponents/forms/LeaveGuard';
import {LevelRadios} from '../../sharedComponents/LevelChoice';
import {Page} from '../../sharedComponents/Page';
import {PillButton} from '../../sharedComponents/PillButton';
import {signInWords} from '../../sharedComponents/account/SignInPrompt';
import {SubmitDock} from '../../sharedComponents/forms/SubmitDock';
import {Txt} from '../../sharedComponents/Txt';
import {privacyWords} from '../../wording/privacyWords';
import {
  DisplayNameField,
  PasswordField,
  UsernameField,
} from '../../sharedComponents/account/fields';

const m = defineMessages({
  usernameHint: {
    id: 'register.usernameHint',
    defaultMessage: 'Only for signing in. No e-mail address is needed.',
  },
});

export function RegisterScreen({
  navigation,
}: StackProps<'Register'>): ReactElement {
  const {formatMessage} = useIntl();
  const {account} = useRuntime();
  const preferences = usePreferences();
  // A guest chose their own level. After a lapse, the phone has someone else's.
  const level = useHasAccount() ? 'beginner' : preferences.level;
  const form = useForm({
    resolver: valibotResolver(Registration),
    defaultValues: {displayName: '', username: '', password: '', level},
  });
  const submission = useSubmission(form, {
    send: account.register,
    onSent: () => navigation.replace('RecoveryCode'),
    fieldOf: {username_taken: 'username'},
  });
  const title = formatMessage(signInWords.register);

  return (
    <>
      <Page
        title={title}
        dock={<SubmitDock label={title} submission={submission} />}>
        <DisplayNameField
          control={form.control}
          name="displayName"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('username')}
        />
        <UsernameField
          control={form.control}
          name="username"
          hint={formatMessage(m.usernameHint)}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          purpose="choose"
          onSubmitEditing={submission.submit}
        />
        <Txt variant="label" aria-hidden>
          {formatMessage(LABELS.level)}
        </Txt>
        <Controller
          control={form.control}
          name="level"
          render={({field}) => (
            <LevelRadios chosen={field.value} onChoose={field.onChange} />
          )}
        />
        <PillButton
          variant="text"
          label={formatMessage(privacyWords.link)}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Page>
      <LeaveGuard when={submission.isUnsaved} />
    </>
  );
}
