import {and, asc, desc, eq} from 'drizzle-orm';
import type {
  Friend,
  FriendRequest,
  Position,
} from '../../shared/contracts/friends';
import {REQUEST_LIFE_MS, WHEREABOUTS_LIFE_MS} from '../../shared/rules/friends';
import {users} from '../accounts/tables';
import {before, type Context} from '../context';
import {friendships, positions} from './tables';
import {involves, isFriendshipOf, isOpenRequest, otherThan} from './ties';

const MAX_LISTED_REQUESTS = 200;

export function toPosition(row: typeof positions.$inferSelect): Position {
  return {...row, at: row.at.toISOString()};
}

/** Each of a user's friendships from one side: how `shown` appears to the other person. */
async function views(
  {db, now}: Context,
  userId: string,
  shown: 'user' | 'friend',
): Promise<{viewerId: string; friend: Friend}[]> {
  const rows = await db
    .select({
      friendId: otherThan(userId),
      acceptedAt: friendships.acceptedAt,
      userId: users.id,
      displayName: users.displayName,
      sharingPaused: users.sharingPaused,
      position: positions,
    })
    .from(friendships)
    .innerJoin(
      users,
      eq(users.id, shown === 'user' ? userId : otherThan(userId)),
    )
    .leftJoin(positions, eq(positions.userId, users.id))
    .where(isFriendshipOf(userId))
    .orderBy(asc(users.displayName), asc(users.id));

  const cutoff = before(now(), WHEREABOUTS_LIFE_MS);
  return rows.map(({friendId, acceptedAt, position, ...person}) => {
    // A pause freezes the dot for those who saw it, and shows it to nobody new.
    const isShown =
      position &&
      position.at > cutoff &&
      !(person.sharingPaused && acceptedAt && position.at < acceptedAt);
    return {
      viewerId: shown === 'user' ? friendId : userId,
      friend: {...person, position: isShown ? toPosition(position) : null},
    };
  });
}

export async function friendsOf(
  context: Context,
  userId: string,
): Promise<Friend[]> {
  return (await views(context, userId, 'friend')).map(({friend}) => friend);
}

/** Tells a user's friends, or just one of them, how the user now appears. */
export async function announceToFriends(
  context: Context,
  userId: string,
  onlyTo?: string,
): Promise<void> {
  for (const {viewerId, friend} of await views(context, userId, 'user')) {
    if (onlyTo && onlyTo !== viewerId) continue;
    context.hub.toUsers([viewerId], 'friend:changed', friend);
  }
}

export function toRequest(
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

export async function requestsOf(
  {db, now}: Context,
  userId: string,
): Promise<FriendRequest[]> {
  const rows = await db
    .select({
      request: friendships,
      other: {id: users.id, displayName: users.displayName},
    })
    .from(friendships)
    .innerJoin(users, eq(users.id, otherThan(userId)))
    .where(and(involves(userId), isOpenRequest(now())))
    .orderBy(desc(friendships.createdAt))
    .limit(MAX_LISTED_REQUESTS);
  return rows.map(({request, other}) => toRequest(request, other));
}
