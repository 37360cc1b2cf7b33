import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {Page} from '../../sharedComponents/Page';
import {SignInPrompt} from '../../sharedComponents/account/SignInPrompt';

const m = defineMessages({
  title: {id: 'reports.guestTitle', defaultMessage: 'Know before you go down'},
  text: {
    id: 'reports.guestText',
    defaultMessage:
      'With an account you can read and post reports of ice, powder, queues and closures.',
  },
});

/** Stands in for the feed and the form, which need an account. */
export function GuestPage({title}: {title: string}): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <Page title={title} layout="rows">
      <SignInPrompt
        icon="bullhorn"
        title={formatMessage(m.title)}
        text={formatMessage(m.text)}
      />
    </Page>
  );
}
