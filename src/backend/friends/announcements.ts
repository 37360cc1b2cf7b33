// Tells sockets how people now stand. Each server reads that for itself, one reading of a
// person at a time, so the last event that a phone gets is always the latest state.
import type {Socket} from 'socket.io';
import type {Context} from '../context';
import {ROOM} from '../realtime/rooms';
import {blockedBy} from './blockedPeople';
import {friendsSeeing, requestsOf} from './friendList';

/** This many ids fit into one message between servers. */
const IDS_PER_MESSAGE = 100;

const turns = new WeakMap<Context['hub'], Map<string, Promise<unknown>>>();

function inTurn({hub}: Context, userId: string, work: () => Promise<void>) {
  const latest = turns.get(hub) ?? new Map<string, Promise<unknown>>();
  turns.set(hub, latest);
  const turn = (latest.get(userId) ?? Promise.resolve()).then(work, work);
  latest.set(userId, turn);
  return turn.finally(
    () => latest.get(userId) === turn && latest.delete(userId),
  );
}

/** After the commit: tells a user's friends, or just one person, how the user now appears. */
export function announceToFriends(
  {hub}: Context,
  userId: string,
  onlyTo?: string,
): Promise<void> {
  return hub.announce('person', {userId, toIds: onlyTo ? [onlyTo] : undefined});
}

/** After the commit: tells these people that their friendship or request with the user has ended. */
export async function announceParting(
  {hub}: Context,
  userId: string,
  otherIds: string[],
): Promise<void> {
  for (let at = 0; at < otherIds.length; at += IDS_PER_MESSAGE) {
    const toIds = otherIds.slice(at, at + IDS_PER_MESSAGE);
    await hub.announce('person', {userId, toIds, hasParted: true});
  }
}

export async function showPerson(
  context: Context,
  {
    userId,
    toIds,
    hasParted,
  }: {userId: string; toIds?: string[]; hasParted?: boolean},
): Promise<void> {
  const {hub} = context;
  if (toIds && !toIds.some(id => hub.hasSocketOf(id))) return;
  await inTurn(context, userId, async () => {
    const seenBy = await friendsSeeing(context, userId);
    for (const otherId of toIds ?? seenBy.keys()) {
      if (seenBy.has(otherId))
        hub.emitHere([otherId], 'friend:changed', seenBy.get(otherId));
      else if (hasParted) hub.emitHere([otherId], 'friend:gone', {userId});
    }
    for (const otherId of toIds ?? []) {
      if (seenBy.has(otherId) || !hub.hasSocketOf(otherId)) continue;
      const request = (await requestsOf(context, otherId)).find(
        each => each.userId === userId && each.direction === 'incoming',
      );
      if (request) hub.emitHere([otherId], 'friend:request', request);
    }
  });
}

/** Keeps the reports of exactly these authors from a socket. */
export function joinBlockingRooms(socket: Socket, blockedIds: string[]): void {
  for (const room of [...socket.rooms]) {
    if (room.startsWith(ROOM.blocking(''))) void socket.leave(room);
  }
  void socket.join(blockedIds.map(ROOM.blocking));
}

export async function applyBlocks(
  context: Context,
  {userId}: {userId: string},
): Promise<void> {
  const {hub} = context;
  if (!hub.hasSocketOf(userId)) return;
  await inTurn(context, userId, async () => {
    const blockedIds = (await blockedBy(context, userId)).map(
      each => each.userId,
    );
    for (const socket of hub.socketsIn(ROOM.user(userId)))
      joinBlockingRooms(socket, blockedIds);
    hub.emitHere([userId], 'me:changed', {subject: 'blocks'});
  });
}
