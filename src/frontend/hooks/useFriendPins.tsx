import {useMemo} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {friendPresence} from '../../shared/rules/friends';
import {formatAge} from '../lib/format';
import {FriendSheet} from '../screens/Friends/FriendSheet';
import {presenceText} from '../screens/Friends/friendWords';
import type {MapPin} from '../sharedComponents/ResortMap/types';
import {useFriendEnds, useFriends} from './useFriends';
import {useServerNow} from './useServerNow';

const m = defineMessages({
  name: {id: 'friendPin.name', defaultMessage: '{name}: {presence}'},
  greyLabel: {
    id: 'friendPin.greyLabel',
    defaultMessage: '{name}, last seen {age}',
  },
});

/** Pins are made anew this often, and not on each of the map's renders. */
const STEP_MS = 10_000;

/** The friends in the open resort, for the map. */
export function useFriendPins(): MapPin[] {
  const intl = useIntl();
  const friends = useFriends();
  const ends = useFriendEnds();
  const stepped = Math.floor(useServerNow() / STEP_MS) * STEP_MS;
  const now = ends.length > 0 ? stepped : 0;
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
            : intl.formatMessage(m.greyLabel, {
                name,
                age: formatAge(intl, presence.ageMs),
              }),
          renderSheet: onClose => (
            <FriendSheet isOnMap friend={friend} onClose={onClose} />
          ),
        };
      }),
    [intl, friends, ends, now],
  );
}
