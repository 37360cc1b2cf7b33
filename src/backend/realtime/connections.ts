// Sockets: admits a connection, tells it what it missed, and takes its events. Features send
// through `Hub`, which reaches the sockets of every server that shares the database.
import type {Socket} from 'socket.io';
import type * as v from 'valibot';
import {
  CLIENT_EVENTS,
  type Acknowledgement,
  type ClientEvent,
  type ServerEvent,
  type ServerPayload,
} from '../../shared/contracts/events';
import {
  authenticate,
  explainLostRace,
  liveSessionIds,
} from '../accounts/sessions';
import type {Caller, Context} from '../context';
import {blockedBy} from '../friends/blocks';
import {friendsOf, requestsOf} from '../friends/friendList';
import {sharePosition} from '../friends/positions';
import {spend} from '../limits';
import {faultOf} from '../log';
import {RequestRefused} from '../RequestRefused';
import {postReport} from '../reports/posting';
import {vote} from '../reports/voting';
import {alertsFor} from '../sos/alerts';
import {validate} from '../validate';
import {ROOM} from './rooms';

const MAX_SOCKETS_PER_USER = 20;

function refusalFor(
  {log}: Context,
  source: string,
  error: unknown,
): RequestRefused {
  if (error instanceof RequestRefused) return error;
  log({source: `socket ${source}`, code: 'internal', fault: faultOf(error)});
  return new RequestRefused('internal');
}

/** Every event is limited and validated here, and acknowledged if the client asks. */
function listen<E extends ClientEvent>(
  context: Context,
  socket: Socket,
  event: E,
  handle: (payload: v.InferOutput<(typeof CLIENT_EVENTS)[E]>) => unknown,
): void {
  const {limits} = context;
  const caller: Caller | null = socket.data.caller ?? null;

  async function outcome(payload: unknown): Promise<Acknowledgement> {
    try {
      await spend(limits.callsByUser, caller?.userId ?? socket.id);
      const data = await handle(validate(CLIENT_EVENTS[event], payload));
      return {ok: true, data};
    } catch (error) {
      const cause = await explainLostRace(context, caller, error).catch(
        () => error,
      );
      return {ok: false, error: refusalFor(context, event, cause).answer};
    }
  }

  socket.on(event as string, async (...args: unknown[]) => {
    const reply = await outcome(args[0]);
    const acknowledge = args.at(-1);
    if (typeof acknowledge === 'function') acknowledge(reply);
  });
}

function watchResorts(context: Context, socket: Socket): void {
  let room = ROOM.everyResort;
  socket.join(room);
  listen(context, socket, 'resort:watch', ({resortId}) => {
    const {id} = context.library.find(resortId);
    socket.leave(room);
    room = ROOM.resort(id);
    socket.join(room);
  });
}

/** Closes sockets whose sign-in has expired, or was revoked while this server was cut off from the others. */
export async function closeRevokedSockets(
  context: Context,
  sockets: Socket[] = [...context.hub.io.sockets.sockets.values()],
): Promise<void> {
  const sessionOf = (socket: Socket) =>
    (socket.data.caller as Caller).sessionId;
  if (sockets.length === 0) return;
  const live = await liveSessionIds(context, sockets.map(sessionOf));
  for (const socket of sockets.filter(each => !live.has(sessionOf(each)))) {
    socket.emit('session:ended', {reason: 'signed_out'});
    socket.disconnect();
  }
}

/** Tells a new socket what it missed. It is in its rooms already, so nothing falls in between. */
async function catchUp(context: Context, socket: Socket, userId: string) {
  const send = <E extends ServerEvent>(event: E, payload: ServerPayload<E>) =>
    socket.emit(event as string, payload);

  // The token may have been revoked between the handshake and joining the rooms.
  await closeRevokedSockets(context, [socket]);
  const blocked = await blockedBy(context, userId);
  if (!socket.connected) return;
  socket.join(blocked.map(person => ROOM.blocking(person.userId)));

  send('session:ready', {serverTime: context.now().toISOString()});
  for (const request of await requestsOf(context, userId)) {
    if (request.direction === 'incoming') send('friend:request', request);
  }
  for (const {position} of await friendsOf(context, userId)) {
    if (position) send('friend:position', position);
  }
  for (const alert of (await alertsFor(context, userId)).reverse()) {
    send('sos:alert', alert);
  }
}

function welcome(context: Context, socket: Socket): void {
  const caller: Caller = socket.data.caller;
  const {userId, sessionId} = caller;
  socket.join([ROOM.user(userId), ROOM.session(sessionId)]);
  watchResorts(context, socket);

  async function ifSignedIn<T>(write: () => Promise<T>): Promise<T> {
    await closeRevokedSockets(context, [socket]);
    if (!socket.connected) throw new RequestRefused('unauthorized');
    return write();
  }
  listen(context, socket, 'position:update', update =>
    sharePosition(context, caller, update),
  );
  listen(context, socket, 'report:new', ({resortId, ...post}) =>
    ifSignedIn(() => postReport(context, userId, resortId, post)),
  );
  listen(context, socket, 'report:confirm', ({id}) =>
    ifSignedIn(() => vote(context, userId, id, 'confirm')),
  );

  catchUp(context, socket, userId).catch(error => {
    refusalFor(context, 'connection', error);
    // Dropping the transport makes the client reconnect and catch up again.
    socket.conn.close();
  });
}

export function acceptSockets(context: Context): void {
  const {io, statusChannel} = context.hub;
  io.use(async (socket, next) => {
    try {
      const caller = await authenticate(context, socket.handshake.auth.token);
      const open = io.sockets.adapter.rooms.get(ROOM.user(caller.userId));
      if ((open?.size ?? 0) >= MAX_SOCKETS_PER_USER) {
        throw new RequestRefused('rate_limited');
      }
      socket.data.caller = caller;
      next();
    } catch (error) {
      const {answer} = refusalFor(context, 'handshake', error);
      next(Object.assign(new Error(answer.code), {data: answer}));
    }
  });
  io.on('connection', socket => welcome(context, socket));
  statusChannel.on('connection', socket => watchResorts(context, socket));
}
