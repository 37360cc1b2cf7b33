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
import {preparedOnce, USER_ID} from '../database/prepared';
import {RequestRefused} from '../RequestRefused';
import {toPosition} from './friendList';
import {separate} from './requests';
import {friendships, positions} from './tables';
import {isFriendshipOf, otherThan} from './ties';

/** Read for every position, so that a removal or a sign-out on any server holds at once. */
const audienceOf = preparedOnce(db =>
  db
    .select({
      sharingPaused: users.sharingPaused,
      friendIds: sql<string[]>`array(
        select ${otherThan(USER_ID)}::text from ${friendships} where ${isFriendshipOf(USER_ID)})`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('position_audience'),
);

const storeIfNewest = preparedOnce(db =>
  db
    .insert(positions)
    .values({
      userId: USER_ID,
      resortId: sql.placeholder('resortId'),
      lat: sql.placeholder('lat'),
      lng: sql.placeholder('lng'),
      altitudeM: sql.placeholder('altitudeM'),
      accuracyM: sql.placeholder('accuracyM'),
      at: sql.placeholder('at'),
    })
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
    .prepare('position_store'),
);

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
  const [audience] = await audienceOf(db).execute({...caller});
  if (!audience) throw new RequestRefused('unauthorized');

  const {sharingPaused, friendIds} = audience;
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
  const stored = await storeIfNewest(db).execute(row);
  if (stored.length > 0) {
    hub.toUsers(friendIds, 'friend:position', toPosition(row));
  }
}
