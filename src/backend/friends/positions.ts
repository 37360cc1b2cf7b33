import {eq, sql} from 'drizzle-orm';
import type {PositionUpdate} from '../../shared/contracts/friends';
import {WHEREABOUTS_LIFE_MS} from '../../shared/rules/friends';
import {
  fixRefusal,
  resortAt,
  sharerRefusal,
} from '../../shared/rules/positionSharing';
import {sessions, users} from '../accounts/tables';
import {before, type Caller, type Context} from '../context';
import {batched} from '../database/batched';
import {preparedOnce} from '../database/prepared';
import {RequestRefused} from '../RequestRefused';
import {toPosition} from './friendList';
import {separate} from './requests';
import {friendships, positions} from './tables';
import {isFriendshipOf, otherThan} from './ties';

type Row = typeof positions.$inferSelect;

const audiences = preparedOnce(db =>
  db
    .select({
      sessionId: sessions.id,
      sharingPaused: users.sharingPaused,
      friendIds: sql<string>`array_to_string(array(
        select ${otherThan(users.id)} from ${friendships} where ${isFriendshipOf(users.id)}), ' ')`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(sql`${sessions.id} = any(${sql.placeholder('ids')}::uuid[])`)
    .prepare('position_audiences'),
);

/** Read for every position, so that a removal or a sign-out on any server holds at once. */
const readAudiences = batched(async (db, ids: string[]) => {
  const rows = await audiences(db).execute({ids});
  return new Map(rows.map(row => [row.sessionId, row]));
});

/** Only an account that is being erased is locked against this, and it must not hold up the others. */
const upsert = preparedOnce(db =>
  db
    .insert(positions)
    .select(
      sql`
      select "userId", "resortId", lat, lng, "altitudeM", "accuracyM", at
      from json_to_recordset(${sql.placeholder('rows')}::text::json) as given(
        "userId" uuid, "resortId" text, lat float8, lng float8, "altitudeM" float8, "accuracyM" float8, at timestamptz)
      where exists (select from users where id = "userId" for key share skip locked)
      order by "userId"`,
    )
    .onConflictDoUpdate({
      target: positions.userId,
      set: {
        resortId: sql`excluded.resort_id`,
        lat: sql`excluded.lat`,
        lng: sql`excluded.lng`,
        altitudeM: sql`excluded.altitude_m`,
        accuracyM: sql`excluded.accuracy_m`,
        at: sql`excluded.at`,
      },
      setWhere: sql`${positions.at} <= excluded.at`,
    })
    .returning({userId: positions.userId})
    .prepare('positions_store'),
);

/** Gives the rows that were the newest of their users. */
const storeNewest = batched(async (db, rows: Row[]) => {
  rows.sort((one, other) => +one.at - +other.at);
  const newest = new Map(rows.map(row => [row.userId, row]));
  const stored = await upsert(db).execute({
    rows: JSON.stringify([...newest.values()]),
  });
  return new Set(stored.map(({userId}) => newest.get(userId)));
});

export async function sharePosition(
  context: Context,
  caller: Caller,
  update: PositionUpdate,
): Promise<void> {
  const {db, now, hub, library} = context;
  const {lat, lng, altitudeM, accuracyM, ageMs} = update;
  const at = before(now(), ageMs);
  for (const removedId of update.removedFriendIds)
    await separate(context, caller.userId, removedId);
  const {sessionId} = caller;
  const audience = (await readAudiences(db, sessionId)).get(sessionId);
  if (!audience) throw new RequestRefused('unauthorized');

  const {sharingPaused} = audience;
  const friendIds = audience.friendIds.split(' ').filter(Boolean);
  const resorts = library.list();
  const refusal =
    sharerRefusal({sharingPaused, hasFriends: friendIds.length > 0}) ??
    fixRefusal(update, resorts);
  if (refusal) throw new RequestRefused(refusal);
  const resort = resortAt(resorts, update, update.resortId);
  if (!resort || ageMs >= WHEREABOUTS_LIFE_MS) return;

  const row = {
    userId: caller.userId,
    resortId: resort.id,
    lat,
    lng,
    altitudeM,
    accuracyM,
    at,
  };
  if ((await storeNewest(db, row)).has(row)) {
    hub.toUsers(friendIds, 'friend:position', toPosition(row));
  }
}
