import {defineMessages} from 'react-intl';

export const inputRules = defineMessages({
  text: {
    id: 'inputRule.text',
    defaultMessage: 'Use {min, number} to {max, number} ordinary characters.',
  },
  username: {
    id: 'inputRule.username',
    defaultMessage:
      'Use {min} to {max} letters, digits, dots, dashes or _, with no spaces.',
  },
  newPassword: {
    id: 'inputRule.newPassword',
    defaultMessage: 'Use {min} to {max} characters.',
  },
  password: {id: 'inputRule.password', defaultMessage: 'Enter your password.'},
  recoveryCode: {
    id: 'inputRule.recoveryCode',
    defaultMessage: 'A recovery code has {length} letters and digits.',
  },
});
