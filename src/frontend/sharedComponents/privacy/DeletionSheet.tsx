import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useHasAccount} from '../../hooks/useAccount';
import {common} from '../../wording/commonMessages';
import {colours, space} from '../../lib/theme';
import {Icon} from '../Icon';
import {PillButton} from '../PillButton';
import {Row} from '../Row';
import {Sheet} from '../Sheet';
import {Toggle} from '../Toggle';
import {Txt} from '../Txt';
import {ExportButton} from './ExportButton';
import {Losses} from './Losses';

const forAccount = defineMessages({
  row: {id: 'deletion.row', defaultMessage: 'Delete account'},
  title: {id: 'deletion.title', defaultMessage: 'Delete your account?'},
  text: {
    id: 'deletion.text',
    defaultMessage:
      'Your profile and all your data go at once, here and on our server. Downloaded maps stay.',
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
      <Losses />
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

const styles = StyleSheet.create({
  disc: {
    marginTop: space.s,
    padding: space.m,
    borderRadius: 28,
    backgroundColor: colours.dangerTint,
  },
});
