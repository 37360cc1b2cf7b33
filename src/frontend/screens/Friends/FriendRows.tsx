import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {friendPresence} from '../../../shared/rules/friends';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useFriendEnds, useFriends} from '../../hooks/useFriends';
import {useServerNow} from '../../hooks/useServerNow';
import {PillButton} from '../../sharedComponents/PillButton';
import {Remark} from '../../sharedComponents/Remark';
import {Row} from '../../sharedComponents/Row';
import {Avatar} from './Avatar';
import {friendWords, presenceText} from './friendWords';

const m = defineMessages({
  elsewhere: {id: 'friends.elsewhere', defaultMessage: 'In another ski area'},
});

/** By name, so that no row moves under a thumb when a position comes. */
export function FriendRows({
  onOpen,
}: {
  onOpen: (userId: string) => void;
}): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const {sharing} = useRuntime().social;
  const now = useServerNow();
  const ends = useFriendEnds();
  const friends = [...useFriends()].sort(
    (a, b) =>
      a.displayName.localeCompare(b.displayName) ||
      a.userId.localeCompare(b.userId),
  );
  const areaName = (resortId: string): string =>
    sharing.areas().find(({id}) => id === resortId)?.name ??
    intl.formatMessage(m.elsewhere);

  const rows = friends.map(friend => {
    const {userId, displayName: name, position} = friend;
    const presence = friendPresence(friend, now);
    const to = ends.find(({id}) => id === userId);
    return (
      <Row
        key={userId}
        title={name}
        detail={presenceText(intl, presence)}
        leading={<Avatar presence={presence} />}
        onPress={() => onOpen(userId)}
        trailing={
          to && (
            <PillButton
              compact
              variant={presence.avatar === 'live' ? 'filled' : 'outlined'}
              label={intl.formatMessage(friendWords.join)}
              accessibleName={intl.formatMessage(friendWords.joinName, {name})}
              onPress={() => navigation.navigate('Builder', {to})}
            />
          )
        }>
        {position && !to && (
          <Remark
            tone="muted"
            icon="map-marker"
            text={areaName(position.resortId)}
          />
        )}
      </Row>
    );
  });
  return <>{rows}</>;
}
