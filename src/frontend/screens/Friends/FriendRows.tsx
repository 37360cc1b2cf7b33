import {useNavigation} from '@react-navigation/native';
import {memo, useMemo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import type {Friend} from '../../../shared/contracts/friends';
import {friendPresence} from '../../../shared/rules/friends';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useFriendEnd, useFriends} from '../../hooks/useFriends';
import {useServerNow} from '../../hooks/useServerNow';
import {PillButton} from '../../sharedComponents/PillButton';
import {Remark} from '../../sharedComponents/Remark';
import {Row} from '../../sharedComponents/Row';
import {Avatar} from '../../sharedComponents/friends/Avatar';
import {friendWords, presenceText} from '../../wording/friendWords';

const m = defineMessages({
  elsewhere: {id: 'friends.elsewhere', defaultMessage: 'In another ski area'},
});

interface Props {
  onOpen: (userId: string) => void;
}

/** Fifty friends send three positions a second, and each should draw one row. */
const FriendRow = memo(function FriendRow({
  friend,
  now,
  onOpen,
}: Props & {friend: Friend; now: number}): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const {sharing} = useRuntime().social;
  const to = useFriendEnd(friend);
  const {userId, displayName: name, position} = friend;
  const presence = friendPresence(friend, now);
  const area = sharing.areas().find(({id}) => id === position?.resortId);

  return (
    <Row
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
          text={area?.name ?? intl.formatMessage(m.elsewhere)}
        />
      )}
    </Row>
  );
});

/** By name, so that no row moves under a thumb when a position comes. */
export function FriendRows({onOpen}: Props): ReactElement {
  const {locale} = useIntl();
  const now = useServerNow();
  const byName = useMemo(() => new Intl.Collator(locale).compare, [locale]);
  const rows = [...useFriends()]
    .sort(
      (a, b) =>
        byName(a.displayName, b.displayName) || byName(a.userId, b.userId),
    )
    .map(friend => (
      <FriendRow
        key={friend.userId}
        friend={friend}
        now={now}
        onOpen={onOpen}
      />
    ));
  return <>{rows}</>;
}
