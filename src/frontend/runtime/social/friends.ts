import * as v from 'valibot';
import type {
  FriendList,
  Friend,
  Position,
  SentRequest,
} from '../../../shared/contracts/friends';
import {positionsSum} from '../../../shared/contracts/events';
import {friendPresence} from '../../../shared/rules/friends';
import type {Account} from '../account/createAccount';
import {keepOnly, type Mirror} from '../account/mirror';
import type {Core} from '../core/createCore';
import {StoredFriend, StoredFriendRequest} from '../core/storedRecords';
import {unsentRemovals} from './unsentRemovals';

const FriendsSchema = v.object({
  friends: v.array(StoredFriend),
  requests: v.array(StoredFriendRequest),
  updatedAt: v.nullable(v.number()),
});
export type FriendsState = v.InferOutput<typeof FriendsSchema>;

const NOBODY: FriendsState = {friends: [], requests: [], updatedAt: null};

export interface Friends extends Pick<
  Mirror<FriendsState>,
  'store' | 'link' | 'refresh'
> {
  /** These three need a connection, and reject with an `ApiFailure`. */
  invite(inviteCode: string): Promise<SentRequest['state']>;
  accept(requestId: string): Promise<void>;
  decline(requestId: string): Promise<void>;
  /** Ends a friendship or withdraws a request: at once on the phone, and queued for the server. */
  remove(userId: string): void;
  /** Drops someone from the phone only. */
  forget(userId: string): void;
}

const without =
  (...userIds: string[]) =>
  ({friends, requests}: FriendList): FriendList => ({
    friends: keepOnly(friends, ({userId}) => !userIds.includes(userId)),
    requests: keepOnly(requests, ({userId}) => !userIds.includes(userId)),
  });

const isNews = (position: Position, known: Position | null): boolean =>
  known === null || Date.parse(position.at) > Date.parse(known.at);

const withFriend =
  (friend: Friend) =>
  (list: FriendList): FriendList => {
    const known = list.friends.find(
      ({userId}) => userId === friend.userId,
    )?.position;
    // A position may overtake the news of the friendship itself.
    const isKnownNewer = known && isNews(known, friend.position);
    const {friends, requests} = without(friend.userId)(list);
    return {
      friends: [
        ...friends,
        isKnownNewer ? {...friend, position: known} : friend,
      ],
      requests,
    };
  };

const withPosition =
  (position: Position) =>
  ({friends}: FriendList) => ({
    friends: friends.map(friend =>
      friend.userId === position.userId && isNews(position, friend.position)
        ? {...friend, position}
        : friend,
    ),
  });

/** The server withholds a paused friend's position if its fix predates the friendship, even one that it sent here. */
function withFrozenDots(answer: FriendList, known: Friend[]): FriendList {
  const seen = new Map(known.map(({userId, position}) => [userId, position]));
  return {
    ...answer,
    friends: answer.friends.map(friend =>
      friend.sharingPaused && !friend.position
        ? {...friend, position: seen.get(friend.userId) ?? null}
        : friend,
    ),
  };
}

function withoutExpired(
  {friends, requests}: FriendList,
  now: number,
): FriendList {
  const isTooOld = (friend: Friend): boolean =>
    friend.position !== null && friendPresence(friend, now).avatar === 'none';
  return {
    friends: friends.some(isTooOld)
      ? friends.map(each => (isTooOld(each) ? {...each, position: null} : each))
      : friends,
    requests: keepOnly(requests, ({expiresAt}) => Date.parse(expiresAt) > now),
  };
}

export function createFriends(needs: Core & {account: Account}): Friends {
  const {account, clock, stores, services} = needs;
  const {outbox, realtime} = account;
  const store = stores.open({
    key: 'friends',
    version: 1,
    schema: FriendsSchema,
    initial: NOBODY,
  });
  const {link, refresh, reload, refreshUnlessFetching, edit} =
    account.mirror<FriendsState>({
      store,
      subject: 'friends',
      isPolled: true,
      empty: NOBODY,
      fetch: () =>
        account
          .call('listFriends', {})
          .then(answer => known => withFrozenDots(answer, known.friends)),
      stamp: updatedAt => () => ({updatedAt}),
      tidy(list) {
        const parting = unsentRemovals(outbox, 'removeFriend', 'block');
        return withoutExpired(without(...parting)(list), clock.now());
      },
    });
  const forget = (userId: string): void => edit(without(userId));

  realtime.setKnown(() => ({
    positionsSum: positionsSum(store.getState().friends),
  }));
  realtime.on('friend:changed', friend => edit(withFriend(friend)));
  realtime.on('friend:gone', ({userId}) => edit(without(userId)));
  realtime.on('friend:request', request =>
    edit(({friends, requests}) => ({
      requests: friends.some(({userId}) => userId === request.userId)
        ? requests
        : [
            request,
            ...requests.filter(({userId}) => userId !== request.userId),
          ],
    })),
  );
  realtime.on('friend:position', position => {
    edit(withPosition(position), {isOutsideVersion: true});
    // It may have overtaken the news of a friendship.
    if (
      !store.getState().friends.some(({userId}) => userId === position.userId)
    )
      refreshUnlessFetching();
  });
  for (const write of ['removeFriend', 'block'] as const) {
    outbox.onOutcome(write, ({refusal}, {input}) => {
      if (refusal === null) forget(input.params.userId);
      else void refresh();
    });
  }

  /** Without permission, a friend's request or SOS could not be shown. */
  const askToNotify = (): void =>
    void services.notifier.registerDevice().catch(() => false);

  /** A refusal may mean that the request has gone, so the list is fetched either way. */
  async function answer(reply: Promise<unknown>): Promise<void> {
    try {
      await reply;
    } finally {
      void reload();
    }
  }

  return {
    store,
    link,
    refresh,
    forget,
    async invite(inviteCode) {
      const {state} = await account.call('requestFriend', {body: {inviteCode}});
      askToNotify();
      await reload();
      return state;
    },
    accept: id =>
      answer(
        account.call('acceptFriend', {params: {id}}).then(friend => {
          edit(withFriend(friend));
          askToNotify();
        }),
      ),
    decline: id =>
      answer(
        account.call('declineFriend', {params: {id}}).then(() =>
          edit(({requests}) => ({
            requests: keepOnly(requests, each => each.id !== id),
          })),
        ),
      ),
    remove(userId) {
      outbox.enqueue('removeFriend', {params: {userId}}, `friend:${userId}`);
      forget(userId);
    },
  };
}
