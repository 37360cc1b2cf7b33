import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useOutbox} from '../../hooks/useAccount';
import {useFriends} from '../../hooks/useFriends';
import {useServerNow} from '../../hooks/useServerNow';
import {useSosAlerts} from '../../hooks/useSosAlerts';
import {colours, space} from '../../lib/theme';
import {Banner} from '../../sharedComponents/Banner';
import {Icon} from '../../sharedComponents/Icon';
import {PillButton} from '../../sharedComponents/PillButton';
import {Row} from '../../sharedComponents/Row';
import {safeWords} from '../../sharedComponents/sos/SafeSheet';
import {formatClock} from '../../wording/format';
import {alertTime, alertTitle} from '../../wording/sosWords';

const m = defineMessages({
  standing: {
    id: 'friends.sosStanding',
    defaultMessage: 'For your friends, your SOS of {time} is not over.',
  },
});

interface Props {
  onOpen: (userId: string) => void;
  onSafe: () => void;
}

/** The day's calls for help, the user's own and their friends', long after their cards were closed. */
export function Alerts({onOpen, onSafe}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const now = useServerNow();
  const [own] = useStore(useRuntime().sos.ownAlerts).standing;
  const hasFriends = useFriends().length > 0;
  const isSafeUnsent = useOutbox('markSafe').length > 0;
  const alerts = useSosAlerts();

  return (
    <>
      {own && hasFriends && (
        <Banner
          tone="danger"
          icon="alarm-light"
          text={formatMessage(m.standing, {
            time: formatClock(intl, Date.parse(own.at)),
          })}
          style={styles.banner}>
          <PillButton
            compact
            variant="outlined"
            label={formatMessage(safeWords.safe)}
            onPress={onSafe}
          />
        </Banner>
      )}
      {!own && isSafeUnsent && (
        <Banner
          tone="warning"
          text={formatMessage(safeWords.unsent)}
          style={styles.banner}
        />
      )}
      {alerts.map(alert => (
        <Row
          key={alert.id}
          leading={
            <Icon
              name={alert.safeAt ? 'check-circle' : 'alarm-light'}
              size={32}
              colour={alert.safeAt ? colours.success : colours.danger}
            />
          }
          tone={alert.safeAt ? 'text' : 'danger'}
          title={alertTitle(intl, alert)}
          detail={alertTime(intl, alert, now)}
          onPress={alert.safeAt ? undefined : () => onOpen(alert.userId)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({banner: {margin: space.m}});
