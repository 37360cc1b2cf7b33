import {randomUUID} from 'node:crypto';
import {and, eq, inArray} from 'drizzle-orm';
import type {Friend, SentRequest} from '../../shared/contracts/friends';
import {MAX_FRIENDS} from '../../shared/rules/friends';
import {limitInviteGuesses} from '../accounts/guessing';
import {users} from '../accounts/tables';
import {lockUsers} from '../accounts/users';
import type {Context} from '../context';
import {inTransaction} from '../database/transaction';
import type {Database} from '../database/types';
import {spend} from '../limits';
import {copySafeguards, noteSafeguard} from '../privacy/safeguards';
import {RequestRefused} from '../RequestRefused';
import {announceParting, announceToFriends} from './announcements';
import {friendsOf} from './friendList';
import {blocks, friendships} from './tables';
import {isFriendshipOf, isPair, requestCutoff} from './ties';

async function holderOf(
  context: Context,
  inviteCode: string,
  askerId: string,
): Promise<string> {
  const holder = await limitInviteGuesses(context, askerId, async () => {
    const [found] = await context.db
      .select({id: users.id})
      .from(users)
      .where(eq(users.inviteCode, inviteCode));
    return found;
  });
  if (!holder) throw new RequestRefused('unknown_invite_code');
  if (holder.id === askerId) throw new RequestRefused('own_invite_code');
  return holder.id;
}

async function refuseIfBlocked(tx: Database, myId: string, otherId: string) {
  const pair = [myId, otherId];
  const found = await tx
    .select()
    .from(blocks)
    .where(and(inArray(blocks.userId, pair), inArray(blocks.blockedId, pair)));
  if (found.some(({userId}) => userId === myId)) {
    throw new RequestRefused('person_blocked');
  }
  // Someone who was blocked is not told so.
  if (found.length > 0) throw new RequestRefused('unknown_invite_code');
}

async function refuseIfFull(tx: Database, myId: string, otherId: string) {
  const isFull = async (userId: string) =>
    (await tx.$count(friendships, isFriendshipOf(userId))) >= MAX_FRIENDS;
  if (await isFull(myId)) throw new RequestRefused('friend_limit');
  if (await isFull(otherId)) throw new RequestRefused('their_friend_limit');
}

/** Where two people stand. Read it under `lockUsers`. */
async function standing(
  tx: Database,
  myId: string,
  otherId: string,
  now: Date,
) {
  const [row] = await tx
    .select()
    .from(friendships)
    .where(isPair(myId, otherId));
  return (
    row && {
      row,
      isOpen: row.state === 'pending' && row.createdAt > requestCutoff(now),
    }
  );
}

async function markAccepted(tx: Database, id: string, now: Date) {
  await tx
    .update(friendships)
    .set({state: 'accepted', acceptedAt: now})
    .where(eq(friendships.id, id));
}

async function introduce(context: Context, oneId: string, otherId: string) {
  await announceToFriends(context, oneId, otherId);
  await announceToFriends(context, otherId, oneId);
}

export async function sendRequest(
  context: Context,
  myId: string,
  inviteCode: string,
): Promise<SentRequest> {
  const {db, now, limits} = context;
  const otherId = await holderOf(context, inviteCode, myId);
  await spend(limits.friendRequestsByUser, myId);

  type StoredRequest = SentRequest & {isNew?: boolean};
  const {id, state, isNew} = await inTransaction<StoredRequest>(
    db,
    async tx => {
      await lockUsers(tx, myId, otherId);
      await refuseIfBlocked(tx, myId, otherId);
      const old = await standing(tx, myId, otherId, now());
      if (old?.row.state === 'accepted')
        throw new RequestRefused('already_friends');
      await refuseIfFull(tx, myId, otherId);

      if (old?.isOpen && old.row.userA === myId) {
        return {id: old.row.id, state: 'pending'};
      }
      if (old?.isOpen) {
        await markAccepted(tx, old.row.id, now());
        return {id: old.row.id, state: 'accepted'};
      }
      const row = {
        id: randomUUID(),
        userA: myId,
        userB: otherId,
        state: 'pending' as const,
        createdAt: now(),
        acceptedAt: null,
      };
      await tx.delete(friendships).where(isPair(myId, otherId));
      await tx.insert(friendships).values(row);
      return {...row, isNew: true};
    },
  );

  if (isNew) await announceToFriends(context, myId, otherId);
  if (state === 'accepted') await introduce(context, myId, otherId);
  return {id, state};
}

const isAddressedTo = (myId: string, requestId: string) =>
  and(eq(friendships.id, requestId), eq(friendships.userB, myId));

export async function acceptRequest(
  context: Context,
  myId: string,
  requestId: string,
): Promise<Friend> {
  const {db, now} = context;
  const [request] = await db
    .select()
    .from(friendships)
    .where(isAddressedTo(myId, requestId));
  if (!request) throw new RequestRefused('not_found');
  const askerId = request.userA;

  await inTransaction(db, async tx => {
    await lockUsers(tx, myId, askerId);
    const current = await standing(tx, myId, askerId, now());
    if (current?.row.id !== requestId) throw new RequestRefused('not_found');
    if (current.row.state === 'accepted') return;
    if (current.row.state !== 'pending') throw new RequestRefused('not_found');
    if (!current.isOpen) throw new RequestRefused('request_expired');
    await refuseIfFull(tx, myId, askerId);
    await markAccepted(tx, requestId, now());
  });

  await introduce(context, myId, askerId);
  const friends = await friendsOf(context, myId);
  const friend = friends.find(({userId}) => userId === askerId);
  if (!friend) throw new RequestRefused('not_found');
  return friend;
}

async function part(context: Context, oneId: string, otherId: string) {
  await announceParting(context, oneId, [otherId]);
  await announceParting(context, otherId, [oneId]);
}

export async function declineRequest(
  context: Context,
  myId: string,
  requestId: string,
): Promise<void> {
  const declined = await inTransaction(context.db, async tx => {
    await lockUsers(tx, myId);
    const [row] = await tx
      .update(friendships)
      .set({state: 'declined'})
      .where(
        and(
          isAddressedTo(myId, requestId),
          inArray(friendships.state, ['pending', 'declined']),
        ),
      )
      .returning();
    return row;
  });
  if (!declined) throw new RequestRefused('not_found');
  await part(context, myId, declined.userA);
}

/** Ends a friendship or a request, if there is one. `alongWith` runs in the same transaction. */
export async function separate(
  context: Context,
  myId: string,
  otherId: string,
  alongWith?: (tx: Database) => Promise<void>,
): Promise<void> {
  const ended = await inTransaction(context.db, async tx => {
    await lockUsers(tx, myId);
    // Someone who has deleted their account is as gone as a removal or a block could make them.
    const [person] = await tx
      .select({id: users.id})
      .from(users)
      .where(eq(users.id, otherId))
      .for('key share');
    if (!person) return [];
    await alongWith?.(tx);
    const rows = await tx
      .update(friendships)
      .set({state: 'removed'})
      .where(
        and(
          isPair(myId, otherId),
          inArray(friendships.state, ['pending', 'accepted']),
        ),
      )
      .returning({id: friendships.id});
    if (rows.length > 0 || alongWith)
      await noteSafeguard(
        tx,
        {userId: myId, kind: 'tie', otherId},
        context.now(),
      );
    return rows;
  });
  if (ended.length > 0) await part(context, myId, otherId);
  await copySafeguards(context, myId);
}
