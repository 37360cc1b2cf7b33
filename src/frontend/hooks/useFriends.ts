import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {Friend, FriendRequest} from '../../shared/contracts/friends';
import {bboxContains} from '../../shared/geo/bbox';
import type {ResortInfo} from '../../shared/resort/model';
import {useRuntime} from '../contexts/RuntimeContext';
import type {RouteEnd} from '../lib/routeEnd';
import {useResort} from './useResort';

export function useFriends(): Friend[] {
  return useStore(useRuntime().social.friends.store, state => state.friends);
}

export function useRequests(
  direction: FriendRequest['direction'],
): FriendRequest[] {
  const {store} = useRuntime().social.friends;
  return useStore(store, state => state.requests).filter(
    request => request.direction === direction,
  );
}

/** Where to join a friend, unless they are not known to be in this resort. */
function friendEnd(
  {userId, displayName, position}: Friend,
  resort: ResortInfo,
  clockOffsetMs: number,
): RouteEnd | null {
  // Neighbouring areas overlap, so the box counts and not the position's `resortId`.
  if (!position || !bboxContains(resort.bbox, position)) return null;
  // No altitude: high on a lift, it would put the friend out of reach of any piste.
  const {lat, lng, at} = position;
  const seenAt = Date.parse(at) - clockOffsetMs;
  return {kind: 'friend', id: userId, name: displayName, lat, lng, seenAt};
}

export function useFriendEnd(friend: Friend): RouteEnd | null {
  const {resort} = useResort();
  const {offsetMs} = useStore(useRuntime().clock.store);
  return useMemo(
    () => friendEnd(friend, resort, offsetMs),
    [friend, resort, offsetMs],
  );
}

/** The friends who can be joined in the open resort. */
export function useFriendEnds(): RouteEnd[] {
  const friends = useFriends();
  const {resort} = useResort();
  const {offsetMs} = useStore(useRuntime().clock.store);
  return useMemo(
    () => friends.flatMap(friend => friendEnd(friend, resort, offsetMs) ?? []),
    [friends, resort, offsetMs],
  );
}
