import {randomUUID} from 'node:crypto';
import {and, desc, eq, gt, isNull, lte, sql, type SQL} from 'drizzle-orm';
import type {
  NewSos,
  SosAlert,
  SosReceipt,
  StandingSos,
} from '../../shared/contracts/sos';
import {WHEREABOUTS_LIFE_MS} from '../../shared/rules/friends';
import {users} from '../accounts/tables';
import {before, type Context} from '../context';
import {CUTOFF, preparedOnce, USER_ID} from '../database/prepared';
import {friendships} from '../friends/tables';
import {isFriendshipOf, otherThan} from '../friends/ties';
import {sosEvents} from './tables';

const MAX_LISTED = 200;

const ALERT_COLUMNS = {
  id: sosEvents.id,
  lat: sosEvents.lat,
  lng: sosEvents.lng,
  altitudeM: sosEvents.altitudeM,
  accuracyM: sosEvents.accuracyM,
  resortId: sosEvents.resortId,
  at: sosEvents.at,
  fixAt: sosEvents.fixAt,
  safeAt: sosEvents.safeAt,
};

/** Alerts that pass between a user and their friends. Pausing does not stop them; becoming friends later does. */
function alertQuery(name: string, which: SQL | undefined) {
  const statement = preparedOnce(db =>
    db
      .select({
        friendId: otherThan(USER_ID),
        event: ALERT_COLUMNS,
        sender: {userId: users.id, displayName: users.displayName},
      })
      .from(friendships)
      .innerJoin(sosEvents, which)
      .innerJoin(users, eq(users.id, sosEvents.userId))
      .where(
        and(
          isFriendshipOf(USER_ID),
          lte(friendships.acceptedAt, sosEvents.receivedAt),
          gt(sosEvents.at, CUTOFF),
        ),
      )
      .orderBy(desc(sosEvents.at))
      .limit(MAX_LISTED)
      .prepare(name),
  );

  return async ({db, now}: Context, values: {userId: string; id?: string}) => {
    const cutoff = before(now(), WHEREABOUTS_LIFE_MS);
    const rows = await statement(db).execute({...values, cutoff});
    return rows.map(({friendId, event, sender}) => ({
      friendId,
      alert: {
        ...event,
        ...sender,
        at: event.at.toISOString(),
        fixAt: event.fixAt?.toISOString() ?? null,
        safeAt: event.safeAt?.toISOString() ?? null,
      },
    }));
  };
}

const alertsFromFriends = alertQuery(
  'alerts_from_friends',
  eq(sosEvents.userId, otherThan(USER_ID)),
);

const alertToFriends = alertQuery(
  'alert_to_friends',
  and(eq(sosEvents.id, sql.placeholder('id')), eq(sosEvents.userId, USER_ID)),
);

export async function alertsFor(
  context: Context,
  userId: string,
): Promise<SosAlert[]> {
  return (await alertsFromFriends(context, {userId})).map(({alert}) => alert);
}

export async function standingSosOf(
  {db, now}: Context,
  userId: string,
): Promise<StandingSos[]> {
  const rows = await db
    .select({id: sosEvents.id, at: sosEvents.at})
    .from(sosEvents)
    .where(
      and(
        eq(sosEvents.userId, userId),
        isNull(sosEvents.safeAt),
        gt(sosEvents.at, before(now(), WHEREABOUTS_LIFE_MS)),
      ),
    )
    .orderBy(desc(sosEvents.at))
    .limit(MAX_LISTED);
  return rows.map(({id, at}) => ({id, at: at.toISOString()}));
}

/** The friends of everyone who has an alert standing. */
export async function alertedLately({db, now}: Context): Promise<string[]> {
  const rows = await db
    .selectDistinct({id: otherThan(sosEvents.userId)})
    .from(sosEvents)
    .innerJoin(friendships, isFriendshipOf(sosEvents.userId))
    .where(
      and(
        isNull(sosEvents.safeAt),
        gt(sosEvents.at, before(now(), WHEREABOUTS_LIFE_MS)),
      ),
    );
  return rows.map(({id}) => id);
}

export async function recordSos(
  context: Context,
  userId: string | null,
  {clientId, channel, ageMs, fixAgeMs, ...place}: NewSos,
): Promise<SosReceipt> {
  const {db, now} = context;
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
      // Only its sender can move an event, only to a newer position, and not once they are safe.
      setWhere: sql`${sosEvents.userId} is not distinct from excluded.user_id
        and ${sosEvents.safeAt} is null
        and excluded.fix_at > coalesce(${sosEvents.fixAt}, '-infinity')`,
    });
  if (!userId) return {id, friendsAlerted: 0};

  // Sent on a retry too, in case the first attempt died before this point.
  return {id, friendsAlerted: await announce(context, userId, id)};
}

/** Gives the number of friends who were told. */
async function announce(context: Context, userId: string, id: string) {
  const {hub} = context;
  const found = await alertToFriends(context, {userId, id});
  if (found[0]) {
    const friendIds = found.map(({friendId}) => friendId);
    await hub.toUsersNow(friendIds, 'sos:alert', found[0].alert);
  }
  hub.toUsers([userId], 'me:changed', {subject: 'sos'});
  return found.length;
}

/** Ends this SOS and the sender's earlier ones. One that never arrived, or is another's, needs nothing. */
export async function markSafe(
  context: Context,
  userId: string,
  id: string,
): Promise<void> {
  const {db, now} = context;
  const isMine = eq(sosEvents.userId, userId);
  const [event] = await db
    .select({at: sosEvents.at})
    .from(sosEvents)
    .where(and(isMine, eq(sosEvents.id, id)));
  if (!event) return;
  await db
    .update(sosEvents)
    .set({safeAt: now()})
    .where(and(isMine, lte(sosEvents.at, event.at), isNull(sosEvents.safeAt)));
  await announce(context, userId, id);
}
