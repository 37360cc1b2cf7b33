import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import type {Dated, Mirror} from '../../runtime/account/mirror';
import {useNow} from '../../hooks/useNow';
import {formatClock} from '../../wording/format';
import {space} from '../../lib/theme';
import {Banner} from '../Banner';

const m = defineMessages({
  never: {id: 'offlineNote.never', defaultMessage: 'Offline – not loaded yet'},
  today: {
    id: 'offlineNote.today',
    defaultMessage: 'Offline – last updated {time}',
  },
  earlier: {
    id: 'offlineNote.earlier',
    defaultMessage: 'Offline – last updated {date}, {time}',
  },
});

const dayOf = (at: number): string => new Date(at).toDateString();

/** A strip over a list that is a saved copy, while the server cannot be reached. */
export function OfflineNote<State extends Dated>({
  of: {store, link},
}: {
  of: Pick<Mirror<State>, 'store' | 'link'>;
}): ReactElement | null {
  const intl = useIntl();
  const now = useNow();
  const {isOffline} = useStore(link);
  const updatedAt = useStore(store, state => state.updatedAt);
  if (!isOffline) return null;
  const text =
    updatedAt === null
      ? intl.formatMessage(m.never)
      : intl.formatMessage(
          dayOf(updatedAt) === dayOf(now) ? m.today : m.earlier,
          {
            date: intl.formatDate(updatedAt, {day: 'numeric', month: 'short'}),
            time: formatClock(intl, updatedAt),
          },
        );
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      text={text}
      style={styles.strip}
    />
  );
}

const styles = StyleSheet.create({
  strip: {borderRadius: 0, paddingHorizontal: space.gutter},
});
