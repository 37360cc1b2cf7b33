import type {Social} from './createSocial';

/** Tells of each person who leaves the friends list, other than by a sign-out. */
export function onFriendGone(
  {friends: {store}}: Social,
  listener: (userId: string) => void,
): void {
  store.subscribe(({friends, updatedAt}, before) => {
    if (updatedAt === null || friends === before.friends) return;
    const ids = new Set(friends.map(({userId}) => userId));
    for (const {userId} of before.friends) {
      if (!ids.has(userId)) listener(userId);
    }
  });
}
