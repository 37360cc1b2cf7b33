import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useRuntime} from '../../contexts/RuntimeContext';
import {IconLine} from '../../sharedComponents/IconLine';
import {Page} from '../../sharedComponents/Page';
import {PillButton} from '../../sharedComponents/PillButton';

const m = defineMessages({
  title: {id: 'postingRules.title', defaultMessage: 'Posting rules'},
  seen: {
    id: 'postingRules.seen',
    defaultMessage: 'Report only what you have seen yourself, today.',
  },
  civil: {
    id: 'postingRules.civil',
    defaultMessage:
      'No abuse, hate, adverts or details of other people. We remove reports that have them.',
  },
  name: {
    id: 'postingRules.name',
    defaultMessage: 'Other skiers see your display name beside your reports.',
  },
  emergency: {
    id: 'postingRules.emergency',
    defaultMessage:
      'Reports do not reach ski patrol. For an accident, use SOS.',
  },
  accept: {id: 'postingRules.accept', defaultMessage: 'Accept the rules'},
});

/** Stands before the first report of each account. */
export function PostingRules(): ReactElement {
  const {formatMessage} = useIntl();
  const {account} = useRuntime();
  return (
    <Page
      title={formatMessage(m.title)}
      dock={
        <PillButton
          label={formatMessage(m.accept)}
          onPress={() => account.changeProfile({rulesAccepted: true})}
        />
      }>
      <IconLine icon="eye-outline" text={formatMessage(m.seen)} />
      <IconLine icon="hand-heart-outline" text={formatMessage(m.civil)} />
      <IconLine icon="account-outline" text={formatMessage(m.name)} />
      <IconLine icon="hospital-box-outline" text={formatMessage(m.emergency)} />
    </Page>
  );
}
