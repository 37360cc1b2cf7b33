import {useMemo} from 'react';
import {useFriendEnds} from '../../hooks/useFriends';
import type {End} from '../../lib/routeEnd';

/** A friend moves with their latest position, and is null once they have none or are a friend no more. */
export function useLatestEnd(end: End | null): End | null {
  const friends = useFriendEnds();
  const latest =
    end !== 'here' && end?.kind === 'friend'
      ? (friends.find(({id}) => id === end.id) ?? null)
      : end;
  return useMemo(
    () =>
      // Someone on a lift is far above the ground, where no route could end.
      latest !== 'here' && latest?.seenAt !== undefined
        ? {...latest, altitudeM: null}
        : latest,
    [latest],
  );
}
