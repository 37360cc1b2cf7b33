import {defineMessages} from 'react-intl';
import type {Core} from '../core/createCore';
import type {Session} from './session';

const m = defineMessages({
  title: {id: 'lapseNotice.title', defaultMessage: 'You were signed out'},
  body: {
    id: 'lapseNotice.body',
    defaultMessage:
      'Until you sign in again, friends do not see where you are, and an SOS does not alert them.',
  },
});

const SLOT = 'lapse';

/** On screen the app turns to sign-in. From a pocket, only a notification can say so. */
export function notifyOfLapse(
  {language, services: {lifecycle, notifier}}: Core,
  session: Session,
): void {
  session.onSignOut(reason => {
    if (reason !== 'lapsed' || lifecycle.isForeground()) return;
    const {formatMessage} = language.store.getState().intl;
    void notifier.notify(formatMessage(m.title), formatMessage(m.body), SLOT);
  });
  session.onSignIn(() => void notifier.dismiss(SLOT));
}
