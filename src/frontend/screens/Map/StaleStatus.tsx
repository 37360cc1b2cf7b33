import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useNow} from '../../hooks/useNow';
import {useStatuses} from '../../hooks/useStatuses';
import {formatAge} from '../../wording/format';
import {colours, radius, shadows, space} from '../../lib/theme';
import {Remark} from '../../sharedComponents/Remark';
import {MINUTE_MS} from '../../../shared/time/durations';

const m = defineMessages({
  stale: {id: 'map.staleStatus', defaultMessage: 'Lift status from {age}'},
});

/** A tunnel or a gully is not worth a warning. */
const STALE_AFTER_MS = 5 * MINUTE_MS;

/** Warns that a lift shown as open may have closed since the server was last heard. */
export function StaleStatus(): ReactElement | null {
  const intl = useIntl();
  const {account, clock} = useRuntime();
  const {updatedAt, checkedAt} = useStatuses();
  const isLive = useStore(account.realtime.store, state => state.isConnected);
  useNow(MINUTE_MS);
  if (isLive || updatedAt === null || checkedAt === null) return null;
  const ageMs = clock.now() - checkedAt;
  if (ageMs < STALE_AFTER_MS) return null;
  return (
    <View style={styles.plate}>
      <Remark
        tone="warning"
        icon="cloud-off-outline"
        text={intl.formatMessage(m.stale, {age: formatAge(intl, ageMs)})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    maxWidth: '100%',
    marginVertical: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.m,
    borderRadius: radius.sheet,
    backgroundColor: colours.warningTint,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
