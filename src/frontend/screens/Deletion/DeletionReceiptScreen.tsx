// What deleting the account erased, on the server and on this phone, and what
// is still to be erased.
import {useEffect, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useStore} from 'zustand';
import type {ErasureReceipt} from '../../../shared/contracts/privacy';
import {SERVER_INVENTORY} from '../../../shared/privacy/serverInventory';
import type {ErasureProgress} from '../../runtime/account/erasure';
import {useRuntime} from '../../contexts/RuntimeContext';
import type {StackProps} from '../../Navigation/params';
import {Banner} from '../../sharedComponents/Banner';
import {EmptyState} from '../../sharedComponents/EmptyState';
import type {IconName} from '../../sharedComponents/Icon';
import {Page} from '../../sharedComponents/Page';
import {PillButton} from '../../sharedComponents/PillButton';
import {Txt} from '../../sharedComponents/Txt';
import {formatMoment} from '../../wording/valueText';
import {privacyWords} from '../../wording/privacyWords';
import {OwedErasure} from '../../sharedComponents/privacy/OwedErasure';
import {Tally} from '../../sharedComponents/privacy/Tally';

const headlines = defineMessages<ErasureProgress['kind']>({
  telling: {id: 'receipt.telling', defaultMessage: 'Deleting your account…'},
  owed: {id: 'receipt.owed', defaultMessage: 'Deletion is not finished yet'},
  erased: {id: 'receipt.erased', defaultMessage: 'Your account is deleted'},
  elsewhere: {
    id: 'receipt.elsewhere',
    defaultMessage: 'Your account was deleted on another device',
  },
  refused: {
    id: 'receipt.refused',
    defaultMessage: 'Your account was not deleted',
  },
  phoneOnly: {id: 'receipt.phoneOnly', defaultMessage: 'Your data is erased'},
});

const ICONS: Record<ErasureProgress['kind'], IconName> = {
  telling: 'timer-sand',
  owed: 'cloud-clock-outline',
  erased: 'check-bold',
  elsewhere: 'check-bold',
  refused: 'alert-outline',
  phoneOnly: 'check-bold',
};

const m = defineMessages({
  title: {id: 'receipt.title', defaultMessage: 'Receipt'},
  phone: {
    id: 'receipt.phone',
    defaultMessage: 'Erased from this phone. Only downloaded maps were kept.',
  },
  server: {
    id: 'receipt.server',
    defaultMessage: 'Erased from our server: {moment}',
  },
  alreadyGone: {
    id: 'receipt.alreadyGone',
    defaultMessage:
      'Our server confirms that nothing of your account is left: {moment}',
  },
  refused: {
    id: 'receipt.refusedWhy',
    defaultMessage:
      'Its password was changed on another device, so this phone may no longer delete it. Sign in with the new password, and delete it in Profile.',
  },
  counts: {id: 'receipt.counts', defaultMessage: 'What was erased'},
  done: {id: 'receipt.done', defaultMessage: 'Done'},
});

export function DeletionReceiptScreen({
  navigation,
}: StackProps<'DeletionReceipt'>): ReactElement | null {
  const {formatMessage} = useIntl();
  const {erasure} = useRuntime().account;
  const outcome = useStore(erasure.store, state => state.outcome);
  useEffect(
    () => navigation.addListener('beforeRemove', erasure.dismiss),
    [navigation, erasure],
  );
  if (!outcome) return null;

  return (
    <Page
      title={formatMessage(m.title)}
      dock={
        <PillButton label={formatMessage(m.done)} onPress={navigation.goBack} />
      }>
      <EmptyState
        icon={ICONS[outcome.kind]}
        title={formatMessage(headlines[outcome.kind])}
      />
      <Banner tone="success" text={formatMessage(m.phone)} />
      {outcome.kind === 'refused' && (
        <Banner tone="warning" text={formatMessage(m.refused)} />
      )}
      {outcome.kind === 'owed' && <OwedErasure />}
      {outcome.kind === 'erased' && <ServerReceipt receipt={outcome.receipt} />}
    </Page>
  );
}

function ServerReceipt({receipt}: {receipt: ErasureReceipt}): ReactElement {
  const intl = useIntl();
  const {status, at, erased, backupDays: days} = receipt;
  const message = status === 'erased' ? m.server : m.alreadyGone;
  return (
    <>
      <Banner
        tone="success"
        text={intl.formatMessage(message, {moment: formatMoment(intl, at)})}
      />
      <Tally
        title={intl.formatMessage(m.counts)}
        inventory={SERVER_INVENTORY}
        counts={erased}
      />
      <Txt variant="small" tone="muted">
        {intl.formatMessage(privacyWords.backups, {days})}
      </Txt>
    </>
  );
}
