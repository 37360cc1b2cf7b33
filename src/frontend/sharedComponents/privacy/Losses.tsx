import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';
import {deviceData} from '../../../shared/privacy/deviceData';
import {DEVICE_INVENTORY} from '../../../shared/privacy/deviceInventory';
import {SERVER_INVENTORY} from '../../../shared/privacy/serverInventory';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useDataCounts} from '../../hooks/server/privacy';
import {colours} from '../../lib/theme';
import {outlastsWipe, type DeletionScope} from '../../runtime/account/wipe';
import {Banner} from '../Banner';
import {privacyWords} from '../../wording/privacyWords';
import {Tally} from './Tally';

const m = defineMessages({
  counting: {id: 'deletion.counting', defaultMessage: 'Counting your data'},
  offline: {
    id: 'deletion.offline',
    defaultMessage:
      'Our server cannot be reached. If you go on, this phone is wiped at once, and the server erases the rest when the app next has a connection.',
  },
  leftStay: {
    id: 'deletion.leftStay',
    defaultMessage:
      '{count, plural, one {# change} other {# changes}} by someone who signed out, such as removing a friend, will stay hidden on this phone until sent, 30 days at most.',
  },
  lapsed: {
    id: 'deletion.lapsed',
    defaultMessage:
      'You are signed out, so your data on our server cannot be counted. It is erased all the same.',
  },
});

/** Nobody would miss these, so only the receipt lists them. */
const BOOKKEEPING = {
  account: 0,
  sessions: 0,
  erasureKeys: 0,
  removals: 0,
  safeguards: 0,
};

/** Counts what the person has made and a deletion would take. */
export function Losses({scope}: {scope: DeletionScope}): ReactElement {
  const {formatMessage} = useIntl();
  const {data, isError, isEnabled, isLoading} = useDataCounts();
  const onServer = isError ? undefined : data;
  const {account} = useRuntime();
  const phone = deviceData(account.phoneContents());
  const left = account.departures.leftWrites();
  const staying = left.filter(entry => outlastsWipe(entry, scope));
  // Points and itineraries are either counted on the server already, or waiting in the outbox.
  const onPhone =
    onServer || isLoading ? ['outbox'] : ['skiRoom', 'itineraries', 'outbox'];

  return (
    <>
      {scope === 'account' && !isEnabled && (
        <Banner text={formatMessage(m.lapsed)} />
      )}
      {isError && <Banner tone="warning" text={formatMessage(m.offline)} />}
      {isLoading && (
        <ActivityIndicator
          aria-label={formatMessage(m.counting)}
          color={colours.action}
        />
      )}
      {onServer && (
        <Tally
          title={formatMessage(privacyWords.onServer)}
          inventory={SERVER_INVENTORY}
          counts={{...onServer, ...BOOKKEEPING}}
        />
      )}
      <Tally
        title={formatMessage(privacyWords.onPhone)}
        inventory={DEVICE_INVENTORY}
        counts={{
          ...Object.fromEntries(
            onPhone.map(name => [name, phone[name]?.length ?? 0]),
          ),
          leftWrites: left.length - staying.length,
        }}
      />
      {staying.length > 0 && (
        <Banner text={formatMessage(m.leftStay, {count: staying.length})} />
      )}
    </>
  );
}
