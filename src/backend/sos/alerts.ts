import {randomUUID} from 'node:crypto';
import {and, desc, eq, gt, lte, sql, type SQL} from 'drizzle-orm';
import type {NewSos, SosAlert, SosReceipt} from '../../shared/contracts/sos';
import {WHEREABOUTS_LIFE_MS} from '../../shared/rules/friends';
import {users} from '../accounts/tables';
import {before, type Context} from '../context';
import {friendships} from '../friends/tables';
import {isFriendshipOf, otherThan} from '../friends/ties';
import {sosEvents} from './tables';

const MAX_LISTED = 200;

/** Alerts that pass between a user and their friends. Pausing does not stop them; becoming friends later does. */
async function alertsAround(
  {db, now}: Context,
  userId: string,
  which: SQL | undefined,
): Promise<{friendId: string; alert: SosAlert}[]> {
  const {id, lat, lng, altitudeM, accuracyM, resortId, at, fixAt} = sosEvents;
  const rows = await db
    .select({
      friendId: otherThan(userId),
      event: {id, lat, lng, altitudeM, accuracyM, resortId, at, fixAt},
      sender: {userId: users.id, displayName: users.displayName},
    })
    .from(friendships)
    .innerJoin(sosEvents, which)
    .innerJoin(users, eq(users.id, sosEvents.userId))
    .where(
      and(
        isFriendshipOf(userId),
        lte(friendships.acceptedAt, sosEvents.receivedAt),
        gt(at, before(now(), WHEREABOUTS_LIFE_MS)),
      ),
    )
    .orderBy(desc(at))
    .limit(MAX_LISTED);
  return rows.map(({friendId, event, sender}) => ({
    friendId,
    alert: {
      ...event,
      ...sender,
      at: event.at.toISOString(),
      fixAt: event.fixAt?.toISOString() ?? null,
    },
  }));
}

export async function alertsFor(
  context: Context,
  userId: string,
): Promise<SosAlert[]> {
  const fromFriends = eq(sosEvents.userId, otherThan(userId));
  const found = await alertsAround(context, userId, fromFriends);
  return found.map(({alert}) => alert);
}

export async function recordSos(
  context: Context,
  userId: string | null,
  {clientId, channel, ageMs, fixAgeMs, ...place}: NewSos,
): Promise<SosReceipt> {
  const {db, now, hub} = context;
  const id = clientId ?? randomUUID();
  if (ageMs >= WHEREABOUTS_LIFE_MS) return {id, friendsAlerted: 0};

  const receivedAt = now();
  const at = before(receivedAt, ageMs);
  const fix = {
    ...place,
    fixAt: place.lat === null ? null : before(at, fixAgeMs),
  };
  await db
    .insert(sosEvents)
    .values({id, userId, channel, at, receivedAt, ...fix})
    .onConflictDoUpdate({
      target: sosEvents.id,
      set: fix,
      // Only its sender can move an event, and only to a newer position.
      setWhere: sql`${sosEvents.userId} is not distinct from excluded.user_id
        and excluded.fix_at > coalesce(${sosEvents.fixAt}, '-infinity')`,
    });
  if (!userId) return {id, friendsAlerted: 0};

  // Sent on a retry too, in case the first attempt died before this point.
  const thisEvent = and(eq(sosEvents.id, id), eq(sosEvents.userId, userId));
  const found = await alertsAround(context, userId, thisEvent);
  if (found[0]) {
    const friendIds = found.map(({friendId}) => friendId);
    hub.toUsers(friendIds, 'sos:alert', found[0].alert);
  }
  return {id, friendsAlerted: found.length};
}
