import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {nameMatcher} from '../../../shared/text/NameIndex';
import {useFriendEnds} from '../../hooks/useFriends';
import {useNow} from '../../hooks/useNow';
import {useDeparturePoints} from '../../hooks/useSaved';
import {formatAge} from '../../wording/format';
import {pointEnd, type RouteEnd} from '../../lib/routeEnd';
import {Row} from '../Row';
import {SectionTitle} from '../SectionTitle';

const m = defineMessages({
  skiRoom: {id: 'endChooser.skiRoom', defaultMessage: 'Ski room'},
  friends: {id: 'endChooser.friends', defaultMessage: 'Friends'},
  seen: {id: 'endChooser.seen', defaultMessage: 'Seen {age}'},
});

interface Own {
  homes: RouteEnd[];
  friends: RouteEnd[];
}

/** The skier's ski room points and friends whose names match a search. */
export function useOwnEnds(query: string): Own {
  const isMatch = nameMatcher(query);
  const matching = (ends: RouteEnd[]): RouteEnd[] =>
    ends.filter(({name = ''}) => isMatch(name));
  return {
    homes: matching(useDeparturePoints().map(pointEnd)),
    friends: matching(useFriendEnds()),
  };
}

export function OwnEnds({
  homes,
  friends,
  onPick,
}: Own & {onPick: (end: RouteEnd) => void}): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const now = useNow();
  return (
    <>
      {homes.length > 0 && (
        <SectionTitle>{formatMessage(m.skiRoom)}</SectionTitle>
      )}
      {homes.map(home => (
        <Row
          key={home.id}
          icon="home-outline"
          title={home.name ?? ''}
          onPress={() => onPick(home)}
        />
      ))}
      {friends.length > 0 && (
        <SectionTitle>{formatMessage(m.friends)}</SectionTitle>
      )}
      {friends.map(friend => (
        <Row
          key={friend.id}
          icon="account-outline"
          title={friend.name ?? ''}
          detail={formatMessage(m.seen, {
            age: formatAge(intl, now - (friend.seenAt ?? now)),
          })}
          onPress={() => onPick(friend)}
        />
      ))}
    </>
  );
}
