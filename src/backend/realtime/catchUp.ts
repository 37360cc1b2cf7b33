import {sql} from 'drizzle-orm';
import pLimit from 'p-limit';
import type {Socket} from 'socket.io';
import * as v from 'valibot';
import {
  AlreadyKnown,
  positionsSum,
  type ServerEvent,
  type ServerPayload,
} from '../../shared/contracts/events';
import {sessionCutoff} from '../accounts/sessions';
import {sessions} from '../accounts/tables';
import type {Caller, Context} from '../context';
import {batched} from '../database/batched';
import {preparedOnce} from '../database/prepared';
import {readAllFeeds} from '../feeds/Feeds';
import {joinBlockingRooms} from '../friends/announcements';
import {requestsOf, shownPosition} from '../friends/friendList';
import type {positions} from '../friends/tables';
import {faultOf} from '../log';
import {alertedLately, alertsFor} from '../sos/alerts';
import {framed} from './frames';
import {ROOM} from './rooms';

const CATCHING_UP_AT_ONCE = 50;

const USER_ID = sql.raw('sessions.user_id');

/** A friend's stored position as JSON, with what decides whether it is shown. */
type Sighting = Omit<typeof positions.$inferSelect, 'at'> & {
  at: string;
  sharingPaused: boolean;
  acceptedAt: string;
};

/** A short text that changes whenever a row does: `xmin` is the transaction that last wrote it. */
const digest = (rows: ReturnType<typeof sql>) =>
  sql<string>`(select coalesce(left(md5(string_agg(mark, ' ' order by mark)), 12), '') from (${rows}) as marks(mark))`;

const savedRows = (table: string, kind: string) => sql`
  select id::text || xmin::text from ${sql.raw(table)} where user_id = ${USER_ID}
  union all select id::text from removals where user_id = ${USER_ID} and kind = ${kind}`;

const ties = sql`
  select id, state, accepted_at, xmin::text as mark, case when user_a = ${USER_ID} then user_b else user_a end as other_id
  from friendships where (user_a = ${USER_ID} or user_b = ${USER_ID}) and state in ('pending', 'accepted')`;

/** All that a connection needs to know, in one query, since a whole resort may connect at once. */
const standings = preparedOnce(db =>
  db
    .select({
      sessionId: sessions.id,
      renewedAt: sessions.renewedAt,
      sightings: sql<Sighting[] | null>`(
        select json_agg(seen) from (
          select positions.user_id as "userId", resort_id as "resortId", lat, lng, altitude_m as "altitudeM", accuracy_m as "accuracyM", at,
            (select sharing_paused from users where id = other_id) as "sharingPaused", accepted_at as "acceptedAt"
          from (${ties}) as tie join positions on positions.user_id = other_id where state = 'accepted') as seen)`,
      blockedIds: sql<
        string[]
      >`array(select blocked_id::text from blocks where user_id = ${USER_ID})`,
      versions: {
        profile: digest(
          sql`select xmin::text from users where id = ${USER_ID}`,
        ),
        friends: digest(sql`
        select tie.id || tie.mark || (select xmin::text from users where id = other_id) from (${ties}) as tie`),
        sos: digest(sql`
        select event.id || event.xmin::text || (select xmin::text from users where id = event.user_id)
        from sos_events as event
        where event.user_id = any(array(select other_id from (${ties}) as tie where state = 'accepted') || ${USER_ID}::uuid)`),
        skiRoom: digest(savedRows('departure_points', 'point')),
        itineraries: digest(savedRows('itineraries', 'itinerary')),
      },
    })
    .from(sessions)
    .where(sql`${sessions.id} = any(${sql.placeholder('ids')}::uuid[])`)
    .prepare('socket_standing'),
);

const readStandings = batched(async (db, ids: string[]) => {
  const rows = await standings(db).execute({ids});
  return new Map(rows.map(({sessionId, ...standing}) => [sessionId, standing]));
});

function toShown(
  {at, acceptedAt, sharingPaused, ...place}: Sighting,
  now: Date,
) {
  const position = {...place, at: new Date(at)};
  return {
    position: shownPosition(
      {position, sharingPaused, acceptedAt: new Date(acceptedAt)},
      now,
    ),
  };
}

async function tellWhatWasMissed(context: Context, socket: Socket) {
  const {db, now} = context;
  const {userId, sessionId}: Caller = socket.data.caller;
  const send = <E extends ServerEvent>(event: E, payload: ServerPayload<E>) =>
    socket.emit(event as string, payload);

  const standing = (await readStandings(db, sessionId)).get(sessionId);
  if (!socket.connected) return;
  // The token may have been revoked between the handshake and joining the rooms.
  if (!standing || standing.renewedAt <= sessionCutoff(now())) {
    send('session:ended', {reason: 'signed_out'});
    return void socket.disconnect();
  }
  const {sightings, blockedIds, versions} = standing;
  joinBlockingRooms(socket, blockedIds);
  void socket.leave(ROOM.notReady);
  send('session:ready', {serverTime: now().toISOString(), versions});

  const alerts = versions.sos ? await alertsFor(context, userId) : [];
  for (const alert of alerts.reverse()) send('sos:alert', alert);

  const known = v.safeParse(AlreadyKnown, socket.handshake.auth.known);
  if (!known.success) {
    for (const request of await requestsOf(context, userId)) {
      if (request.direction === 'incoming') send('friend:request', request);
    }
  }
  const friends = (sightings ?? []).map(each => toShown(each, now()));
  if (known.success && known.output.positionsSum === positionsSum(friends))
    return;
  const replay = friends.flatMap(({position: payload}) =>
    payload ? {event: 'friend:position', payload} : [],
  );
  if (socket.connected && replay.length > 0) framed(socket.nsp, replay)(socket);
}

/** Tells a socket what it missed. It is in its rooms already, so nothing falls in between. */
export async function catchUp(context: Context, socket: Socket): Promise<void> {
  if (!socket.connected) return;
  await tellWhatWasMissed(context, socket).catch(error => {
    context.log({
      source: 'socket connection',
      code: 'internal',
      fault: faultOf(error),
    });
    // Dropping the transport makes the client reconnect and catch up again.
    socket.conn.close();
  });
}

/** For when this server has missed announcements. Its sockets stay open, which spares it a rush. */
export async function catchEveryoneUp(context: Context): Promise<void> {
  const {hub, log} = context;
  const sockets = [...hub.io.sockets.sockets.values()];
  log({source: 'relay', code: 'catching_up', count: sockets.length});
  const report = (error: unknown) =>
    log({source: 'relay', fault: faultOf(error)});
  await readAllFeeds(context).catch(report);
  // A crowd takes a while, so whoever may have missed an SOS goes first.
  const alerted = new Set((await alertedLately(context).catch(report)) ?? []);
  const urgency = ({data}: Socket) => Number(alerted.has(data.caller.userId));
  sockets.sort((one, other) => urgency(other) - urgency(one));
  const limit = pLimit(CATCHING_UP_AT_ONCE);
  await Promise.all(sockets.map(each => limit(catchUp, context, each)));
}
