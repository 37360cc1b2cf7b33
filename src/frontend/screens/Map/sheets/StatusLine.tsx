import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {Status} from '../../../../shared/resort/vocabulary';
import {useRuntime} from '../../../contexts/RuntimeContext';
import {useNow} from '../../../hooks/useNow';
import {useStatuses} from '../../../hooks/useStatuses';
import {formatAge} from '../../../wording/format';
import {statusNames} from '../../../wording/skiWords';
import {colours, radius, space} from '../../../lib/theme';
import {Icon} from '../../../sharedComponents/Icon';
import {Txt} from '../../../sharedComponents/Txt';

const m = defineMessages({
  updated: {id: 'statusAge.updated', defaultMessage: 'Status updated {age}'},
  offline: {
    id: 'statusAge.offline',
    defaultMessage: 'Offline – status last checked {age}',
  },
});

const LOOKS = {
  open: {fill: 'successTint', ink: 'success', icon: 'check-circle'},
  closed: {fill: 'dangerTint', ink: 'danger', icon: 'close-circle'},
  unknown: {fill: 'panel', ink: 'muted', icon: 'help-circle-outline'},
} as const;

/** How old a status is, and whether a newer one could have been missed. Null when none was ever given. */
export function useStatusAge(
  updatedAt: number | null | undefined,
): string | null {
  const intl = useIntl();
  const {account, clock} = useRuntime();
  const {checkedAt} = useStatuses();
  const isLive = useStore(account.realtime.store, state => state.isConnected);
  useNow();
  if (updatedAt == null || checkedAt === null) return null;
  const ageOf = (at: number): string => formatAge(intl, clock.now() - at);
  const updated = intl.formatMessage(m.updated, {age: ageOf(updatedAt)});
  return isLive
    ? updated
    : `${updated}\n${intl.formatMessage(m.offline, {age: ageOf(checkedAt)})}`;
}

interface Props {
  /** What it is: "Red piste", "Chairlift". */
  kind: string;
  id: string;
  status: Status;
}

export function StatusLine({kind, id, status}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const age = useStatusAge(useStatuses().updatedAtById[id]);
  const {fill, ink, icon} = LOOKS[status];
  return (
    <View style={styles.line}>
      <Txt variant="label">{kind}</Txt>
      <View style={[styles.tag, {backgroundColor: colours[fill]}]}>
        <Icon name={icon} size={16} colour={colours[ink]} />
        <Txt variant="smallLabel" tone={ink} aria-live="polite">
          {formatMessage(statusNames[status])}
        </Txt>
      </View>
      {age && (
        <Txt variant="caption" tone="muted">
          {age}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    rowGap: 2,
    marginTop: -space.m,
  },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 2,
    paddingHorizontal: space.s,
    borderRadius: radius.pill,
  },
});
