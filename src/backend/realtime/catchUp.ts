import {and, eq, gt, sql} from 'drizzle-orm';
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
import {CUTOFF, preparedOnce, USER_ID} from '../database/prepared';
import {readAllFeeds} from '../feeds/Feeds';
import {joinBlockingRooms} from '../friends/announcements';
import {friendsOf, requestsOf} from '../friends/friendList';
import {faultOf} from '../log';
import {alertedLately, alertsFor} from '../sos/alerts';
import {framed} from './frames';
import {ROOM} from './rooms';

const CATCHING_UP_AT_ONCE = 8;

/** A short text that changes whenever a row does: `xmin` is the transaction that last wrote it. */
const digest = (rows: ReturnType<typeof sql>) =>
  sql<string>`(select coalesce(left(md5(string_agg(mark, ' ' order by mark)), 12), '') from (${rows}) as marks(mark))`;

const savedRows = (table: string, kind: string) => sql`
  select id::text || xmin::text from ${sql.raw(table)} where user_id = ${USER_ID}
  union all select id::text from removals where user_id = ${USER_ID} and kind = ${kind}`;

const ties = sql`
  select id, state, xmin::text as mark, case when user_a = ${USER_ID} then user_b else user_a end as other_id
  from friendships where (user_a = ${USER_ID} or user_b = ${USER_ID}) and state in ('pending', 'accepted')`;

/** All that a connection needs to know, in one query, since a whole resort may connect at once. */
const standingOf = preparedOnce(db =>
  db
    .select({
      blockedIds: sql<
        string[]
      >`array(select blocked_id::text from blocks where user_id = ${USER_ID})`,
      profile: digest(sql`select xmin::text from users where id = ${USER_ID}`),
      friends: digest(sql`
        select tie.id || tie.mark || (select xmin::text from users where id = other_id) from (${ties}) as tie`),
      sos: digest(sql`
        select event.id || event.xmin::text || (select xmin::text from users where id = event.user_id)
        from sos_events as event
        where event.user_id = any(array(select other_id from (${ties}) as tie where state = 'accepted') || ${USER_ID}::uuid)`),
      skiRoom: digest(savedRows('departure_points', 'point')),
      itineraries: digest(savedRows('itineraries', 'itinerary')),
    })
    .from(sessions)
    .where(
      and(
        eq(sessions.id, sql.placeholder('sessionId')),
        gt(sessions.renewedAt, CUTOFF),
      ),
    )
    .prepare('socket_standing'),
);

async function tellWhatWasMissed(context: Context, socket: Socket) {
  const {db, now} = context;
  const caller: Caller = socket.data.caller;
  const {userId} = caller;
  const send = <E extends ServerEvent>(event: E, payload: ServerPayload<E>) =>
    socket.emit(event as string, payload);

  const cutoff = sessionCutoff(now());
  const [standing] = await standingOf(db).execute({...caller, cutoff});
  if (!socket.connected) return;
  // The token may have been revoked between the handshake and joining the rooms.
  if (!standing) {
    send('session:ended', {reason: 'signed_out'});
    return void socket.disconnect();
  }
  const {blockedIds, ...versions} = standing;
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
  const friends = versions.friends ? await friendsOf(context, userId) : [];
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
