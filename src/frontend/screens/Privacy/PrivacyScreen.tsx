// Which kinds of data the app keeps, why and for how long. It needs no account.
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {DEVICE_INVENTORY} from '../../../shared/privacy/deviceInventory';
import {SERVER_INVENTORY} from '../../../shared/privacy/serverInventory';
import {BACKUP_DAYS} from '../../../shared/privacy/terms';
import {useAbout} from '../../hooks/server/privacy';
import {colours, space} from '../../lib/theme';
import {Icon} from '../../sharedComponents/Icon';
import {IconLine} from '../../sharedComponents/IconLine';
import {Page} from '../../sharedComponents/Page';
import {SectionTitle} from '../../sharedComponents/SectionTitle';
import {Txt} from '../../sharedComponents/Txt';
import {CategoryRow} from '../../sharedComponents/privacy/CategoryRow';
import {hostingText, privacyWords} from '../../wording/privacyWords';

const m = defineMessages({
  lead: {id: 'privacy.lead', defaultMessage: 'Only what the app needs'},
  position: {
    id: 'privacy.position',
    defaultMessage:
      'We store only your latest position, for friends you accept, and never a trail of your day.',
  },
  guest: {
    id: 'privacy.guest',
    defaultMessage:
      'Without an account, we store only your feedback and the place and time of an SOS, with no name.',
  },
  noAds: {
    id: 'privacy.noAds',
    defaultMessage:
      'No ads and no analytics. On phones the base map comes from Google, which learns your network address and the area that you view.',
  },
  deletion: {
    id: 'privacy.deletion',
    defaultMessage: 'Deleting your account erases everything below at once.',
  },
});

export function PrivacyScreen(): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const about = useAbout();
  const days = about?.backupDays ?? BACKUP_DAYS;

  return (
    <Page title={formatMessage(privacyWords.title)} layout="rows">
      <View style={styles.intro}>
        <View style={styles.lead}>
          <Icon name="shield-lock" size={64} colour={colours.accent} />
          <Txt variant="title" centred>
            {formatMessage(m.lead)}
          </Txt>
        </View>
        <IconLine icon="map-marker-outline" text={formatMessage(m.position)} />
        <IconLine icon="incognito" text={formatMessage(m.guest)} />
        <IconLine icon="advertisements-off" text={formatMessage(m.noAds)} />
        <IconLine icon="server-outline" text={hostingText(intl, about)} />
        <IconLine icon="delete-outline" text={formatMessage(m.deletion)} />
        <IconLine
          icon="backup-restore"
          text={formatMessage(privacyWords.backups, {days})}
        />
      </View>
      <SectionTitle>{formatMessage(privacyWords.onServer)}</SectionTitle>
      {Object.entries(SERVER_INVENTORY).map(([name, category]) => (
        <CategoryRow key={name} category={category} />
      ))}
      <SectionTitle>{formatMessage(privacyWords.onPhone)}</SectionTitle>
      {Object.entries(DEVICE_INVENTORY).map(([name, category]) => (
        <CategoryRow key={name} category={category} />
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  intro: {gap: space.l, padding: space.gutter},
  lead: {alignItems: 'center', gap: space.s},
});
