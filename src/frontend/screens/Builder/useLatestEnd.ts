import {useMemo} from 'react';
import {useFriendEnds} from '../../hooks/useFriends';
import {useSosEnds} from '../../hooks/useSosAlerts';
import {isPerson, type End} from '../../lib/routeEnd';

/** A person moves with their latest position. They are null once they have none, are a friend no more, or need no more help. */
export function useLatestEnd(end: End | null): End | null {
  const people = [...useFriendEnds(), ...useSosEnds()];
  const latest =
    end && end !== 'here' && isPerson(end)
      ? (people.find(({kind, id}) => kind === end.kind && id === end.id) ??
        null)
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
