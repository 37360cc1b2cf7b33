import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {deviceData} from '../../../shared/privacy/deviceData';
import {DEVICE_INVENTORY} from '../../../shared/privacy/deviceInventory';
import {SERVER_INVENTORY} from '../../../shared/privacy/serverInventory';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useDataCounts} from '../../hooks/server/privacy';
import {useHasAccount} from '../../hooks/useAccount';
import {common} from '../../lib/commonMessages';
import {colours, space} from '../../lib/theme';
import {Banner} from '../../sharedComponents/Banner';
import {Icon} from '../../sharedComponents/Icon';
import {PillButton} from '../../sharedComponents/PillButton';
import {Row} from '../../sharedComponents/Row';
import {Sheet} from '../../sharedComponents/Sheet';
import {Toggle} from '../../sharedComponents/Toggle';
import {Txt} from '../../sharedComponents/Txt';
import {ExportButton} from '../MyData/ExportButton';
import {privacyWords} from '../Privacy/privacyWords';
import {Tally} from './Tally';

const forAccount = defineMessages({
  row: {id: 'deletion.row', defaultMessage: 'Delete account'},
  title: {id: 'deletion.title', defaultMessage: 'Delete your account?'},
  text: {
    id: 'deletion.text',
    defaultMessage:
      'Everything goes at once, from our server and this phone. Your friends no longer see you. Downloaded maps stay.',
  },
  confirm: {id: 'deletion.confirm', defaultMessage: 'Delete everything'},
});

const forGuest = defineMessages({
  row: {
    id: 'deletion.guestRow',
    defaultMessage: 'Erase everything on this phone',
  },
  title: {
    id: 'deletion.guestTitle',
    defaultMessage: 'Erase your data?',
  },
  text: {
    id: 'deletion.guestText',
    defaultMessage:
      'All that Ski Guide has saved on this phone goes, even what is waiting to be sent. Downloaded maps stay.',
  },
  confirm: {id: 'deletion.guestConfirm', defaultMessage: 'Erase everything'},
});

const m = defineMessages({
  counting: {id: 'deletion.counting', defaultMessage: 'Counting your data'},
  offline: {
    id: 'deletion.offline',
    defaultMessage:
      'Our server cannot be reached. This phone is wiped now, and the server erases the rest when the app next has a connection.',
  },
  lapsed: {
    id: 'deletion.lapsed',
    defaultMessage:
      'You are signed out, so your data on our server cannot be counted. It is erased all the same.',
  },
  export: {id: 'deletion.export', defaultMessage: 'Export my data first'},
  understood: {
    id: 'deletion.understood',
    defaultMessage: 'I understand that this cannot be undone',
  },
});

export function DeletionRow({onPress}: {onPress: () => void}): ReactElement {
  const {formatMessage} = useIntl();
  const words = useHasAccount() ? forAccount : forGuest;
  return (
    <Row
      icon="delete-outline"
      tone="danger"
      title={formatMessage(words.row)}
      onPress={onPress}
    />
  );
}

/** Deletes the account or, for a guest, what is on the phone. */
export function DeletionSheet({onClose}: {onClose: () => void}): ReactElement {
  const {formatMessage} = useIntl();
  const {erasure} = useRuntime().account;
  const hasAccount = useHasAccount();
  const words = hasAccount ? forAccount : forGuest;
  const [isUnderstood, setIsUnderstood] = useState(false);

  return (
    <Sheet
      title={formatMessage(words.title)}
      leading={
        <View style={styles.disc}>
          <Icon name="delete-forever" size={32} colour={colours.danger} />
        </View>
      }
      onClose={onClose}>
      <Txt>{formatMessage(words.text)}</Txt>
      {hasAccount && <ServerTally />}
      <PhoneTally />
      <ExportButton label={formatMessage(m.export)} />
      <Toggle
        role="checkbox"
        label={formatMessage(m.understood)}
        value={isUnderstood}
        onChange={setIsUnderstood}
      />
      <PillButton
        variant="danger"
        label={formatMessage(words.confirm)}
        disabled={!isUnderstood}
        onPress={hasAccount ? erasure.deleteAccount : erasure.erasePhone}
      />
      <PillButton
        variant="outlined"
        label={formatMessage(common.cancel)}
        onPress={onClose}
      />
    </Sheet>
  );
}

function ServerTally(): ReactElement {
  const {formatMessage} = useIntl();
  const {data, isError, isEnabled} = useDataCounts();
  if (!isEnabled) return <Banner text={formatMessage(m.lapsed)} />;
  if (isError) return <Banner tone="warning" text={formatMessage(m.offline)} />;
  return data ? (
    <Tally
      title={formatMessage(privacyWords.onServer)}
      inventory={SERVER_INVENTORY}
      // Bookkeeping that nobody would miss. The receipt lists it.
      counts={{...data, sessions: 0, erasureKeys: 0, removals: 0}}
    />
  ) : (
    <ActivityIndicator
      aria-label={formatMessage(m.counting)}
      color={colours.action}
    />
  );
}

/** Settings and caches go too, but only these would be missed. */
const OWN_WORK = ['skiRoom', 'itineraries', 'outbox'];

function PhoneTally(): ReactElement {
  const {formatMessage} = useIntl();
  const data = deviceData(useRuntime().account.phoneContents());
  return (
    <Tally
      title={formatMessage(privacyWords.onPhone)}
      inventory={DEVICE_INVENTORY}
      counts={Object.fromEntries(
        OWN_WORK.map(name => [name, data[name]?.length ?? 0]),
      )}
    />
  );
}

const styles = StyleSheet.create({
  disc: {
    marginTop: space.s,
    padding: space.m,
    borderRadius: 28,
    backgroundColor: colours.dangerTint,
  },
});
