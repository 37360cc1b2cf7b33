import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {User} from '../../../shared/contracts/accounts';
import {fixRefusal, sharerRefusal} from '../../../shared/rules/positionSharing';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useFriends} from '../../hooks/useFriends';
import {useNow} from '../../hooks/useNow';
import {common} from '../../wording/commonMessages';
import {colours, space} from '../../lib/theme';
import {PillButton} from '../../sharedComponents/PillButton';
import {Toggle} from '../../sharedComponents/Toggle';

const m = defineMessages({
  pause: {id: 'sharing.pause', defaultMessage: 'Pause my sharing'},
  allow: {id: 'sharing.allow', defaultMessage: 'Use my location'},
});

const states = defineMessages({
  none: {
    id: 'sharing.starting',
    defaultMessage: 'Not sharing yet: waiting for the server.',
  },
  stored: {
    id: 'sharing.on',
    defaultMessage:
      'Friends see where you are while you use the app or are guided.',
  },
  sharing_paused: {
    id: 'sharing.paused',
    defaultMessage: 'Paused. Friends see only where you last were.',
  },
  no_friends: {
    id: 'sharing.noFriends',
    defaultMessage: 'Nothing is shared until you have a friend.',
  },
  not_allowed: {
    id: 'sharing.notAllowed',
    defaultMessage: 'Not sharing: location is off.',
  },
  no_fix: {
    id: 'sharing.noFix',
    defaultMessage: 'Not sharing yet: waiting for GPS.',
  },
  weak_fix: {id: 'sharing.weakFix', defaultMessage: 'Not sharing: weak GPS.'},
  outside_resorts: {
    id: 'sharing.outside',
    defaultMessage: 'Not sharing: you are outside every ski area.',
  },
  failed: {
    id: 'sharing.offline',
    defaultMessage: 'Not sharing: no connection.',
  },
});

/** The pause toggle, over what friends can see at this moment. */
export function SharingSwitch({user}: {user: User}): ReactElement {
  const {formatMessage} = useIntl();
  const {account, position, social, services} = useRuntime();
  const hasFriends = useFriends().length > 0;
  const {upload} = useStore(social.sharing.store);
  // A fix grows stale with no event to say so.
  useNow();
  // Not `usePosition`: this screen is no reason to run the GPS.
  const permission = useStore(position.store, state => state.permission);
  const trouble = useStore(position.store, ({fix, isPretend, servicesOn}) => {
    const isAllowed =
      servicesOn && ['precise', 'approximate'].includes(permission);
    if (!isAllowed && !isPretend) return 'not_allowed';
    if (!fix || social.sharing.isStale(fix)) return 'no_fix';
    return fixRefusal(fix, social.sharing.areas());
  });
  const state = sharerRefusal({...user, hasFriends}) ?? trouble ?? upload;
  const canAsk = permission === 'unasked' || permission === 'denied';
  const remedy = canAsk
    ? position.requestPermission
    : permission === 'blocked' && services.links.openSettings;

  return (
    <View style={styles.box}>
      <Toggle
        label={formatMessage(m.pause)}
        detail={formatMessage(states[state])}
        value={user.sharingPaused}
        onChange={sharingPaused => account.changeProfile({sharingPaused})}
      />
      {state === 'not_allowed' && remedy && (
        <PillButton
          compact
          variant="outlined"
          label={formatMessage(canAsk ? m.allow : common.openSettings)}
          onPress={() => void remedy()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: space.s,
    paddingVertical: space.m,
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
  },
});
