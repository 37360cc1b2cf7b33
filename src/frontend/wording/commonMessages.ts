// Words that many screens use. wording/ turns the model's values into the
// skier's language, for screens, speech and notifications alike; words that
// only one component uses stand beside it.
import {defineMessages} from 'react-intl';

export const common = defineMessages({
  cancel: {id: 'common.cancel', defaultMessage: 'Cancel'},
  save: {id: 'common.save', defaultMessage: 'Save'},
  delete: {id: 'common.delete', defaultMessage: 'Delete'},
  rename: {id: 'common.rename', defaultMessage: 'Rename'},
  retry: {id: 'common.retry', defaultMessage: 'Try again'},
  continue: {id: 'common.continue', defaultMessage: 'Continue'},
  away: {id: 'common.away', defaultMessage: '{distance} away'},
  route: {id: 'common.route', defaultMessage: 'Route'},
  openSettings: {id: 'common.openSettings', defaultMessage: 'Open Settings'},
});
