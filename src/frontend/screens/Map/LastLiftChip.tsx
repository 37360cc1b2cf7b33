import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useNow} from '../../hooks/useNow';
import {useResort} from '../../hooks/useResort';
import {colours, radius, shadows, space} from '../../lib/theme';
import {Remark} from '../../sharedComponents/Remark';
import {Tappable} from '../../sharedComponents/Tappable';
import {formatClock} from '../../wording/format';
import {leaveByNote, urgencyOf} from '../../wording/lastLiftWords';

const m = defineMessages({
  leave: {
    id: 'map.lastLift',
    defaultMessage:
      'Last lift home: {when, select, over {probably too late} now {leave now} other {leave by {time}}}{isAssumed, select, true { (hours assumed)} other {}}',
  },
});

/** The time to set off for home. It opens the route, which names the lift. */
export function LastLiftChip(): ReactElement | null {
  const intl = useIntl();
  const navigation = useNavigation();
  const {timezone} = useResort().resort;
  const {deadline} = useStore(useRuntime().planning.lastLift);
  const now = useNow();
  if (!deadline) return null;
  const {home, leaveBy} = deadline;
  const {isWarning} = leaveByNote(intl, leaveBy, timezone, now);
  return (
    <Tappable
      onPress={() => navigation.navigate('Builder', {to: home})}
      style={[styles.chip, isWarning && styles.soon]}>
      <Remark
        tone={isWarning ? 'warning' : 'text'}
        icon="home-clock"
        maxGrowth={1.3}
        text={intl.formatMessage(m.leave, {
          time: formatClock(intl, leaveBy.at, timezone),
          when: urgencyOf(leaveBy, now),
          isAssumed: String(leaveBy.isAssumed),
        })}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
    backgroundColor: colours.ground,
    boxShadow: shadows.floating,
  },
  soon: {backgroundColor: colours.warningTint},
});
