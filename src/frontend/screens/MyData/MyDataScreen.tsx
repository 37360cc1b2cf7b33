// Everything stored about the user, on the server and on this phone, with
// export and deletion.
import type {UseQueryResult} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {deviceData, type DataRecord} from '../../../shared/privacy/deviceData';
import {DEVICE_INVENTORY} from '../../../shared/privacy/deviceInventory';
import {SERVER_INVENTORY} from '../../../shared/privacy/serverInventory';
import type {MyData} from '../../../shared/contracts/privacy';
import type {PersonalCategory} from '../../../shared/privacy/terms';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useAbout, useServerData} from '../../hooks/server/privacy';
import {useHasAccount, useUser} from '../../hooks/useAccount';
import {common} from '../../wording/commonMessages';
import {failureText} from '../../wording/failureText';
import {colours, space} from '../../lib/theme';
import {Banner} from '../../sharedComponents/Banner';
import {IconLine} from '../../sharedComponents/IconLine';
import {Page} from '../../sharedComponents/Page';
import {PillButton} from '../../sharedComponents/PillButton';
import {SectionTitle} from '../../sharedComponents/SectionTitle';
import {Txt} from '../../sharedComponents/Txt';
import {
  DeletionRows,
  DeletionSheet,
} from '../../sharedComponents/privacy/DeletionSheet';
import type {DeletionScope} from '../../runtime/account/wipe';
import {CategoryRow} from '../../sharedComponents/privacy/CategoryRow';
import {hostingText, privacyWords} from '../../wording/privacyWords';
import {formatMoment} from '../../wording/valueText';
import {ExportButton} from '../../sharedComponents/privacy/ExportButton';
import {Records} from './Records';

const m = defineMessages({
  export: {id: 'myData.export', defaultMessage: 'Export as a file'},
  loading: {id: 'myData.loading', defaultMessage: 'Fetching your data'},
  guest: {
    id: 'myData.guest',
    defaultMessage:
      'You are not signed in, and nothing that you send now is tied to you.',
  },
  stale: {
    id: 'myData.stale',
    defaultMessage: 'This may be out of date: it is from {moment}. {reason}',
  },
  lapsed: {
    id: 'myData.lapsed',
    defaultMessage: 'Sign in again to see what your account holds.',
  },
});

export function MyDataScreen(): ReactElement {
  const intl = useIntl();
  const {account} = useRuntime();
  const about = useAbout();
  const [scope, setScope] = useState<DeletionScope | null>(null);
  const serverData = useServerData();
  const people = serverData.data?.people ?? [];
  // These two change by themselves while the screen is open.
  useStore(account.session);
  useStore(account.outbox.store);

  return (
    <>
      <Page title={intl.formatMessage(privacyWords.myData)} layout="rows">
        <View style={styles.block}>
          <IconLine icon="server-outline" text={hostingText(intl, about)} />
          <ExportButton label={intl.formatMessage(m.export)} />
        </View>
        <SectionTitle>{intl.formatMessage(privacyWords.onServer)}</SectionTitle>
        <ServerData query={serverData} />
        <SectionTitle>{intl.formatMessage(privacyWords.onPhone)}</SectionTitle>
        <Holdings
          inventory={DEVICE_INVENTORY}
          data={deviceData(account.phoneContents())}
          people={people}
        />
        <DeletionRows onChoose={setScope} />
      </Page>
      {scope && <DeletionSheet scope={scope} onClose={() => setScope(null)} />}
    </>
  );
}

function ServerData({query}: {query: UseQueryResult<MyData>}): ReactElement {
  const intl = useIntl();
  const user = useUser();
  const hasAccount = useHasAccount();
  const {data, error, isFetching, refetch} = query;

  if (!user)
    return (
      <Txt style={styles.block}>
        {intl.formatMessage(hasAccount ? m.lapsed : m.guest)}
      </Txt>
    );
  const reason = failureText(intl, error);
  return (
    <>
      {error && (
        <Banner
          tone="warning"
          style={styles.banner}
          text={
            data
              ? intl.formatMessage(m.stale, {
                  moment: formatMoment(intl, data.exportedAt),
                  reason,
                })
              : reason
          }>
          <PillButton
            compact
            variant="outlined"
            label={intl.formatMessage(common.retry)}
            busy={isFetching}
            onPress={() => void refetch()}
          />
        </Banner>
      )}
      {data && (
        <Holdings
          inventory={SERVER_INVENTORY}
          data={data.data}
          people={data.people}
        />
      )}
      {!data && !error && (
        <ActivityIndicator
          aria-label={intl.formatMessage(m.loading)}
          color={colours.action}
          style={styles.block}
        />
      )}
    </>
  );
}

interface HoldingsProps {
  inventory: Record<string, PersonalCategory>;
  data: Record<string, unknown>;
  people: MyData['people'];
}

function Holdings({inventory, data, people}: HoldingsProps): ReactElement[] {
  return Object.entries(inventory).map(([name, category]) => {
    const records = data[name] as DataRecord[];
    return (
      <CategoryRow key={name} category={category} count={records.length}>
        <Records category={category} records={records} people={people} />
      </CategoryRow>
    );
  });
}

const styles = StyleSheet.create({
  block: {gap: space.l, padding: space.gutter},
  banner: {marginVertical: space.m, marginHorizontal: space.gutter},
});
