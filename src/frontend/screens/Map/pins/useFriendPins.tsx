import {useMemo} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {friendPresence} from '../../../../shared/rules/friends';
import {formatAge} from '../../../wording/format';
import {FriendSheet} from '../../../sharedComponents/friends/FriendSheet';
import {presenceText} from '../../../wording/friendWords';
import type {MapPin} from '../../../sharedComponents/ResortMap/types';
import {useFriendEnds, useFriends} from '../../../hooks/useFriends';
import {useServerNow} from '../../../hooks/useServerNow';

const m = defineMessages({
  name: {id: 'friendPin.name', defaultMessage: '{name}: {presence}'},
  greyLabel: {
    id: 'friendPin.greyLabel',
    defaultMessage: 'last seen {age}',
  },
});

/** The friends in the open resort, for the map. */
export function useFriendPins(): MapPin[] {
  const intl = useIntl();
  const friends = useFriends();
  const ends = useFriendEnds();
  const serverNow = useServerNow();
  // With nobody to show, time passing does not redraw the map.
  const now = ends.length > 0 ? serverNow : 0;
  return useMemo(
    () =>
      friends.flatMap((friend): MapPin | never[] => {
        const {userId, displayName: name} = friend;
        const end = ends.find(({id}) => id === userId);
        const presence = friendPresence(friend, now);
        if (!end || presence.ageMs === null) return [];
        const isLive = presence.avatar === 'live';
        return {
          id: `friend:${userId}`,
          lat: end.lat,
          lng: end.lng,
          look: isLive ? 'friend' : 'friend_stale',
          name: intl.formatMessage(m.name, {
            name,
            presence: presenceText(intl, presence),
          }),
          label: isLive
            ? name
            : `${name}\n${intl.formatMessage(m.greyLabel, {age: formatAge(intl, presence.ageMs)})}`,
          renderSheet: onClose => (
            <FriendSheet isOnMap friend={friend} onClose={onClose} />
          ),
        };
      }),
    [intl, friends, ends, now],
  );
}
