import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useUser, useUsername} from '../../hooks/useAccount';
import type {DeletionScope} from '../../runtime/account/wipe';
import {common} from '../../wording/commonMessages';
import {refusalText} from '../../wording/failureText';
import {colours, space} from '../../lib/theme';
import {Banner} from '../Banner';
import {Icon} from '../Icon';
import {PillButton} from '../PillButton';
import {Row} from '../Row';
import {Sheet} from '../Sheet';
import {Toggle} from '../Toggle';
import {Txt} from '../Txt';
import {ExportButton} from './ExportButton';
import {Losses} from './Losses';

const forAccount = defineMessages({
  row: {id: 'deletion.row', defaultMessage: 'Delete account “{username}”'},
  title: {
    id: 'deletion.title',
    defaultMessage: 'Delete the account “{username}”?',
  },
  text: {
    id: 'deletion.text',
    defaultMessage:
      'Your profile and all your data go at once, here and on our server. Downloaded maps stay.',
  },
  confirm: {id: 'deletion.confirm', defaultMessage: 'Delete everything'},
});

const forPhone = defineMessages({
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
  accountStays: {
    id: 'deletion.accountStays',
    defaultMessage: 'The account “{username}” stays on our server.',
  },
  export: {id: 'deletion.export', defaultMessage: 'Export my data first'},
  understood: {
    id: 'deletion.understood',
    defaultMessage: 'I understand that this cannot be undone',
  },
});

/** Someone whose sign-in has lapsed has both. */
export function DeletionRows({
  onChoose,
}: {
  onChoose: (scope: DeletionScope) => void;
}): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {navigate} = useNavigation();
  const {erasure} = useRuntime().account;
  const isKeyReplaced = useStore(erasure.store, state => state.isKeyReplaced);
  const username = useUsername();
  const user = useUser();
  return (
    <>
      {!user && (
        <Row
          icon="cellphone-remove"
          tone="danger"
          title={formatMessage(forPhone.row)}
          detail={
            username ? formatMessage(m.accountStays, {username}) : undefined
          }
          onPress={() => onChoose('phone')}
        />
      )}
      {username && (
        <Row
          icon="delete-outline"
          tone={isKeyReplaced ? 'text' : 'danger'}
          title={formatMessage(forAccount.row, {username})}
          detail={
            isKeyReplaced
              ? refusalText(intl, 'erasure_key_replaced')
              : undefined
          }
          onPress={() =>
            isKeyReplaced ? navigate('SignIn') : onChoose('account')
          }
        />
      )}
    </>
  );
}

interface Props {
  scope: DeletionScope;
  onClose: () => void;
}

export function DeletionSheet({scope, onClose}: Props): ReactElement | null {
  const {formatMessage} = useIntl();
  const {erasure} = useRuntime().account;
  const username = useUsername();
  const isAccount = scope === 'account';
  const words = isAccount ? forAccount : forPhone;
  const [isUnderstood, setIsUnderstood] = useState(false);
  if (isAccount && !username) return null;

  return (
    <Sheet
      title={formatMessage(words.title, {username})}
      leading={
        <View style={styles.disc}>
          <Icon name="delete-forever" size={32} colour={colours.danger} />
        </View>
      }
      onClose={onClose}>
      <Txt>{formatMessage(words.text)}</Txt>
      {!isAccount && username && (
        <Banner text={formatMessage(m.accountStays, {username})} />
      )}
      <Losses scope={scope} />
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
        onPress={isAccount ? erasure.deleteAccount : erasure.erasePhone}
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
