import {useState, type ReactElement} from 'react';
import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';
import {defineMessages, useIntl} from 'react-intl';
import {View} from 'react-native';
import {LENGTHS} from '../../../shared/contracts/inputs';
import {inputRules} from '../../lib/inputRules';
import {FormField} from '../forms/FormField';
import {Toggle} from '../Toggle';

export const fieldWords = defineMessages({
  username: {id: 'accountFields.username', defaultMessage: 'User name'},
  password: {id: 'accountFields.password', defaultMessage: 'Password'},
  newPassword: {
    id: 'accountFields.newPassword',
    defaultMessage: 'New password',
  },
  currentPassword: {
    id: 'accountFields.currentPassword',
    defaultMessage: 'Current password',
  },
  passwordHint: {
    id: 'accountFields.passwordHint',
    defaultMessage: 'At least {min} characters.',
  },
  show: {id: 'accountFields.show', defaultMessage: 'Show password'},
  displayName: {
    id: 'accountFields.displayName',
    defaultMessage: 'Display name',
  },
  displayNameHint: {
    id: 'accountFields.displayNameHint',
    defaultMessage: 'Friends see it, and it stands beside your reports.',
  },
});

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
  /** What the keyboard's enter key does. */
  onSubmitEditing: () => void;
}

export function UsernameField<Values extends FieldValues, Output>(
  props: Props<Values, Output> & {hint?: string},
): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <FormField
      {...props}
      label={formatMessage(fieldWords.username)}
      rule={formatMessage(inputRules.username, LENGTHS.username)}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      enterKeyHint="next"
      submitBehavior="submit"
    />
  );
}

const PASSWORD_LABELS = {
  enter: fieldWords.password,
  prove: fieldWords.currentPassword,
  choose: fieldWords.password,
  replace: fieldWords.newPassword,
};

export function PasswordField<Values extends FieldValues, Output>({
  purpose,
  ...props
}: Props<Values, Output> & {
  purpose: keyof typeof PASSWORD_LABELS;
}): ReactElement {
  const {formatMessage} = useIntl();
  const [isShown, setIsShown] = useState(false);
  const isNew = purpose === 'choose' || purpose === 'replace';
  const rule = isNew ? inputRules.newPassword : inputRules.password;
  return (
    <View>
      <FormField
        {...props}
        label={formatMessage(PASSWORD_LABELS[purpose])}
        rule={formatMessage(rule, LENGTHS.password)}
        hint={
          isNew
            ? formatMessage(fieldWords.passwordHint, LENGTHS.password)
            : undefined
        }
        secureTextEntry={!isShown}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        enterKeyHint="go"
      />
      <Toggle
        role="checkbox"
        label={formatMessage(fieldWords.show)}
        value={isShown}
        onChange={setIsShown}
      />
    </View>
  );
}

export function DisplayNameField<Values extends FieldValues, Output>(
  props: Props<Values, Output> & {enterKeyHint: 'next' | 'done'},
): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <FormField
      {...props}
      label={formatMessage(fieldWords.displayName)}
      rule={formatMessage(inputRules.text, LENGTHS.displayName)}
      hint={formatMessage(fieldWords.displayNameHint)}
      countTo={LENGTHS.displayName.max}
      autoCapitalize="words"
      autoCorrect={false}
      submitBehavior="submit"
    />
  );
}
