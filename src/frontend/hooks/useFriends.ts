import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {Friend, FriendRequest} from '../../shared/contracts/friends';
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

export function useFriendEnd(friend: Friend): RouteEnd | null {
  const pkg = useResort();
  const {whereToJoin} = useRuntime().social;
  const {offsetMs} = useStore(useRuntime().clock.store);
  return useMemo(
    () => whereToJoin(friend, pkg, offsetMs),
    [friend, pkg, offsetMs, whereToJoin],
  );
}

/** The friends who can be joined in the open resort. */
export function useFriendEnds(): RouteEnd[] {
  const friends = useFriends();
  const pkg = useResort();
  const {whereToJoin} = useRuntime().social;
  const {offsetMs} = useStore(useRuntime().clock.store);
  return useMemo(
    () => friends.flatMap(friend => whereToJoin(friend, pkg, offsetMs) ?? []),
    [friends, pkg, offsetMs, whereToJoin],
  );
}
