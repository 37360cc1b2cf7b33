// The Friends tab: whether one's position is shared, requests, and each friend
// with a way to join them.
import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {ScrollView, StyleSheet} from 'react-native';
import {MAX_FRIENDS} from '../../../shared/rules/friends';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useUser} from '../../hooks/useAccount';
import {useFriends, useRequests} from '../../hooks/useFriends';
import {useMirror} from '../../hooks/useMirror';
import {useSosAlerts} from '../../hooks/useSosAlerts';
import {space} from '../../lib/theme';
import type {TabProps} from '../../Navigation/params';
import {EmptyState} from '../../sharedComponents/EmptyState';
import {NotLoaded} from '../../sharedComponents/account/NotLoaded';
import {OfflineNote} from '../../sharedComponents/account/OfflineNote';
import {Page} from '../../sharedComponents/Page';
import {PillButton} from '../../sharedComponents/PillButton';
import {RefusedWrites} from '../../sharedComponents/account/RefusedWrites';
import {Row} from '../../sharedComponents/Row';
import {SectionTitle} from '../../sharedComponents/SectionTitle';
import {SignInPrompt} from '../../sharedComponents/account/SignInPrompt';
import {
  BlockSheet,
  blockWords,
} from '../../sharedComponents/friends/BlockSheet';
import {Sheet} from '../../sharedComponents/Sheet';
import {AlertDetails} from '../../sharedComponents/sos/AlertDetails';
import {SafeSheet} from '../../sharedComponents/sos/SafeSheet';
import {alertTitle} from '../../wording/sosWords';
import {Alerts} from './Alerts';
import {FriendRows} from './FriendRows';
import {FriendSheet} from '../../sharedComponents/friends/FriendSheet';
import {friendWords} from '../../wording/friendWords';
import {spacedCode} from './InviteCard';
import {IncomingRequests, OutgoingRequests} from './Requests';
import {SharingSwitch} from './SharingSwitch';

const m = defineMessages({
  title: {id: 'friends.title', defaultMessage: 'Friends'},
  guestTitle: {
    id: 'friends.guestTitle',
    defaultMessage: 'Ski with your friends',
  },
  guestText: {
    id: 'friends.guestText',
    defaultMessage:
      'With an account you can see each other on the map and get a route to meet up.',
  },
  count: {id: 'friends.count', defaultMessage: 'Friends · {count} of {max}'},
  none: {id: 'friends.none', defaultMessage: 'No friends yet'},
  how: {
    id: 'friends.how',
    defaultMessage: 'Enter a friend’s invite code, or give them yours.',
  },
  myCode: {id: 'friends.myCode', defaultMessage: 'Your invite code: {code}'},
  refused: {
    id: 'friends.refused',
    defaultMessage: 'A friend could not be removed. {reason}',
  },
});

export function FriendsScreen({navigation}: TabProps<'Friends'>): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {social} = useRuntime();
  const user = useUser();
  const copy = useMirror(social.friends);
  const friends = useFriends();
  const incoming = useRequests('incoming');
  const outgoing = useRequests('outgoing');
  const [openId, setOpenId] = useState<string | null>(null);
  // Looked up afresh, so that the sheet of someone who has gone closes.
  const friend = friends.find(({userId}) => userId === openId);
  const asker = incoming.find(({userId}) => userId === openId);
  const close = (): void => setOpenId(null);
  if (openId !== null && !friend && !asker) close();
  const [alertOf, setAlertOf] = useState<string | null>(null);
  const alert = useSosAlerts().find(({userId}) => userId === alertOf);
  const closeAlert = (): void => setAlertOf(null);
  if (alertOf !== null && !alert) closeAlert();
  const [isSayingSafe, setIsSayingSafe] = useState(false);

  if (!user)
    return (
      <Page title={formatMessage(m.title)} layout="rows">
        <SignInPrompt
          icon="account-group"
          title={formatMessage(m.guestTitle)}
          text={formatMessage(m.guestText)}
        />
      </Page>
    );

  const addFriend = (): void => navigation.navigate('AddFriend');
  return (
    <>
      <Page
        title={formatMessage(m.title)}
        layout="fixed"
        dock={
          <PillButton
            variant={friends.length > 0 ? 'outlined' : 'filled'}
            icon="account-plus"
            label={formatMessage(friendWords.add)}
            onPress={addFriend}
          />
        }>
        <OfflineNote of={social.friends} />
        <ScrollView tabIndex={0}>
          <Alerts onOpen={setAlertOf} onSafe={() => setIsSayingSafe(true)} />
          <RefusedWrites
            name="removeFriend"
            describe={(_, reason) => formatMessage(m.refused, {reason})}
            style={styles.banner}
          />
          <RefusedWrites
            name="block"
            describe={(_, reason) =>
              formatMessage(blockWords.refused, {reason})
            }
            style={styles.banner}
          />
          <SharingSwitch user={user} />
          <IncomingRequests onBlock={setOpenId} />
          {friends.length > 0 && (
            <SectionTitle>
              {formatMessage(m.count, {
                count: friends.length,
                max: MAX_FRIENDS,
              })}
            </SectionTitle>
          )}
          <FriendRows onOpen={setOpenId} />
          <OutgoingRequests />
          {copy !== 'loaded' && (
            <NotLoaded
              hasFailed={copy === 'unreachable'}
              onRetry={() => void social.friends.refresh()}
            />
          )}
          {copy === 'loaded' &&
            friends.length + incoming.length + outgoing.length === 0 && (
              <EmptyState
                icon="account-group"
                title={formatMessage(m.none)}
                text={formatMessage(m.how)}
              />
            )}
          <Row
            icon="key-outline"
            title={formatMessage(m.myCode, {code: spacedCode(user.inviteCode)})}
            onPress={addFriend}
          />
          <Row
            icon="account-cancel-outline"
            title={formatMessage(blockWords.people)}
            onPress={() => navigation.navigate('BlockedPeople')}
          />
        </ScrollView>
      </Page>
      {friend && <FriendSheet friend={friend} onClose={close} />}
      {alert && (
        <Sheet title={alertTitle(intl, alert)} onClose={closeAlert}>
          <AlertDetails alert={alert} onRoute={closeAlert} />
        </Sheet>
      )}
      {isSayingSafe && <SafeSheet onClose={() => setIsSayingSafe(false)} />}
      {asker && <BlockSheet person={asker} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({banner: {margin: space.m}});
