import {and, asc, desc, eq, gt} from 'drizzle-orm';
import type {
  Friend,
  FriendRequest,
  Position,
} from '../../shared/contracts/friends';
import {REQUEST_LIFE_MS, WHEREABOUTS_LIFE_MS} from '../../shared/rules/friends';
import {users} from '../accounts/tables';
import {before, type Context} from '../context';
import {CUTOFF, preparedOnce, USER_ID} from '../database/prepared';
import {friendships, positions} from './tables';
import {involves, isFriendshipOf, otherThan, requestCutoff} from './ties';

const MAX_LISTED_REQUESTS = 200;

export function toPosition(row: typeof positions.$inferSelect): Position {
  return {...row, at: row.at.toISOString()};
}

/** Each of a user's friendships, with the details of one of its two people. */
const friendshipsShowing = (shown: 'user' | 'friend') =>
  preparedOnce(db =>
    db
      .select({
        friendId: otherThan(USER_ID),
        acceptedAt: friendships.acceptedAt,
        userId: users.id,
        displayName: users.displayName,
        sharingPaused: users.sharingPaused,
        position: positions,
      })
      .from(friendships)
      .innerJoin(
        users,
        eq(users.id, shown === 'user' ? USER_ID : otherThan(USER_ID)),
      )
      .leftJoin(positions, eq(positions.userId, users.id))
      .where(isFriendshipOf(USER_ID))
      .orderBy(asc(users.displayName), asc(users.id))
      .prepare(`friendships_showing_${shown}`),
  );

const showingUser = friendshipsShowing('user');
const showingFriend = friendshipsShowing('friend');

type Row = Awaited<
  ReturnType<ReturnType<typeof showingUser>['execute']>
>[number];

/** What a friend may see of a stored position. */
export function shownPosition(
  {
    position,
    sharingPaused,
    acceptedAt,
  }: Pick<Row, 'position' | 'sharingPaused' | 'acceptedAt'>,
  now: Date,
): Position | null {
  // A pause freezes the dot for those who saw it, and shows it to nobody new.
  const isShown =
    position &&
    position.at > before(now, WHEREABOUTS_LIFE_MS) &&
    !(sharingPaused && acceptedAt && position.at < acceptedAt);
  return isShown ? toPosition(position) : null;
}

function toFriend(row: Row, now: Date): Friend {
  const {userId, displayName, sharingPaused} = row;
  return {
    userId,
    displayName,
    sharingPaused,
    position: shownPosition(row, now),
  };
}

export async function friendsOf(
  {db, now}: Context,
  userId: string,
): Promise<Friend[]> {
  const rows = await showingFriend(db).execute({userId});
  return rows.map(row => toFriend(row, now()));
}

/** How a user now appears, by the id of each of their friends. */
export async function friendsSeeing(
  {db, now}: Context,
  userId: string,
): Promise<Map<string, Friend>> {
  const rows = await showingUser(db).execute({userId});
  return new Map(rows.map(row => [row.friendId, toFriend(row, now())]));
}

function toRequest(
  {id, userA, createdAt}: typeof friendships.$inferSelect,
  other: {id: string; displayName: string},
): FriendRequest {
  return {
    id,
    direction: userA === other.id ? 'incoming' : 'outgoing',
    userId: other.id,
    displayName: other.displayName,
    createdAt: createdAt.toISOString(),
    expiresAt: new Date(createdAt.getTime() + REQUEST_LIFE_MS).toISOString(),
  };
}

const openRequests = preparedOnce(db =>
  db
    .select({
      request: friendships,
      other: {id: users.id, displayName: users.displayName},
    })
    .from(friendships)
    .innerJoin(users, eq(users.id, otherThan(USER_ID)))
    .where(
      and(
        involves(USER_ID),
        eq(friendships.state, 'pending'),
        gt(friendships.createdAt, CUTOFF),
      ),
    )
    .orderBy(desc(friendships.createdAt))
    .limit(MAX_LISTED_REQUESTS)
    .prepare('open_requests'),
);

export async function requestsOf(
  {db, now}: Context,
  userId: string,
): Promise<FriendRequest[]> {
  const rows = await openRequests(db).execute({
    userId,
    cutoff: requestCutoff(now()),
  });
  return rows.map(({request, other}) => toRequest(request, other));
}
