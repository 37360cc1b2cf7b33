import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useStore} from 'zustand';
import {useRuntime} from '../../contexts/RuntimeContext';
import {Banner} from '../../sharedComponents/Banner';
import {PillButton} from '../../sharedComponents/PillButton';
import {safeWords} from '../../sharedComponents/sos/SafeSheet';

const m = defineMessages({
  waiting: {
    id: 'sos.friends.waiting',
    defaultMessage:
      'Your friends have not been alerted yet. The alert goes as soon as there is a connection.',
  },
  refused: {
    id: 'sos.friends.refused',
    defaultMessage:
      'Your friends could not be alerted. Share your position with them instead.',
  },
  alerted: {
    id: 'sos.friends.alerted',
    defaultMessage:
      '{count, plural, one {An alert is on its way to # friend.} other {An alert is on its way to # friends.}} A friend whose app is closed gets it late, when they open it.',
  },
  paused: {
    id: 'sos.friends.paused',
    defaultMessage:
      'An SOS gives friends your position even though your sharing is paused.',
  },
});

/** What has become of the alert to friends. Nothing for someone who has none. */
export function FriendsNote({
  onSafe,
}: {
  onSafe: () => void;
}): ReactElement | null {
  const {formatMessage} = useIntl();
  const {sos, account, social} = useRuntime();
  const {user, lapsed} = useStore(account.session);
  const outcome = useStore(sos.store, state => state.alerted);
  const isStanding = useStore(sos.ownAlerts).standing.length > 0;
  const hasNoFriends = useStore(
    social.friends.store,
    ({friends, updatedAt}) => updatedAt !== null && friends.length === 0,
  );
  // With a lapsed sign-in the server takes the SOS as a guest's, and tells nobody.
  const alerted = lapsed && !(Number(outcome) > 0) ? 'refused' : outcome;
  const isMoot = alerted === 0 || (alerted === 'waiting' && hasNoFriends);
  if (isMoot || (!user && !lapsed)) return null;
  const isOut = typeof alerted === 'number';
  const sentences = [
    isOut
      ? formatMessage(m.alerted, {count: alerted})
      : formatMessage(m[alerted]),
    user?.sharingPaused && alerted !== 'refused' && formatMessage(m.paused),
  ];
  return (
    <Banner
      tone={isOut ? 'info' : 'warning'}
      icon="account-multiple"
      text={sentences.filter(Boolean).join(' ')}>
      {isStanding && (
        <PillButton
          compact
          variant="outlined"
          label={formatMessage(safeWords.safe)}
          onPress={onSafe}
        />
      )}
    </Banner>
  );
}
