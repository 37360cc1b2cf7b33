// Everything stored about the user, on the server and on this phone, with
// export and deletion.
import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {deviceData, type DataRecord} from '../../../shared/privacy/deviceData';
import {DEVICE_INVENTORY} from '../../../shared/privacy/deviceInventory';
import {SERVER_INVENTORY} from '../../../shared/privacy/serverInventory';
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
  DeletionRow,
  DeletionSheet,
} from '../../sharedComponents/privacy/DeletionSheet';
import {CategoryRow} from '../../sharedComponents/privacy/CategoryRow';
import {hostingText, privacyWords} from '../../wording/privacyWords';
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
  lapsed: {
    id: 'myData.lapsed',
    defaultMessage: 'Sign in again to see what your account holds.',
  },
});

export function MyDataScreen(): ReactElement {
  const intl = useIntl();
  const {account} = useRuntime();
  const about = useAbout();
  const [isDeleting, setIsDeleting] = useState(false);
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
        <ServerData />
        <SectionTitle>{intl.formatMessage(privacyWords.onPhone)}</SectionTitle>
        <Holdings
          inventory={DEVICE_INVENTORY}
          data={deviceData(account.phoneContents())}
        />
        <DeletionRow onPress={() => setIsDeleting(true)} />
      </Page>
      {isDeleting && <DeletionSheet onClose={() => setIsDeleting(false)} />}
    </>
  );
}

function ServerData(): ReactElement {
  const intl = useIntl();
  const user = useUser();
  const hasAccount = useHasAccount();
  const {data, error, isFetching, refetch} = useServerData();

  if (data) return <Holdings inventory={SERVER_INVENTORY} data={data.data} />;
  return (
    <View style={styles.block}>
      {!user ? (
        <Txt>{intl.formatMessage(hasAccount ? m.lapsed : m.guest)}</Txt>
      ) : error ? (
        <Banner tone="warning" text={failureText(intl, error)}>
          <PillButton
            compact
            variant="outlined"
            label={intl.formatMessage(common.retry)}
            busy={isFetching}
            onPress={() => void refetch()}
          />
        </Banner>
      ) : (
        <ActivityIndicator
          aria-label={intl.formatMessage(m.loading)}
          color={colours.action}
        />
      )}
    </View>
  );
}

interface HoldingsProps {
  inventory: Record<string, PersonalCategory>;
  data: Record<string, unknown>;
}

function Holdings({inventory, data}: HoldingsProps): ReactElement[] {
  return Object.entries(inventory).map(([name, category]) => {
    const records = data[name] as DataRecord[];
    return (
      <CategoryRow key={name} category={category} count={records.length}>
        <Records category={category} records={records} />
      </CategoryRow>
    );
  });
}

const styles = StyleSheet.create({
  block: {gap: space.l, padding: space.gutter},
});
