// Sockets: admits a connection, tells it what it missed, and takes its events. Features send
// through `Hub`, which reaches the sockets of every server that shares the database.
import type {Server} from 'node:http';
import type {Socket} from 'socket.io';
import type * as v from 'valibot';
import {
  CLIENT_EVENTS,
  type Acknowledgement,
  type ClientEvent,
} from '../../shared/contracts/events';
import {
  authenticate,
  explainLostRace,
  liveSessionIds,
} from '../accounts/sessions';
import {coalesced} from '../coalesced';
import type {Caller, Context} from '../context';
import {applyBlocks, showPerson} from '../friends/announcements';
import {sharePosition} from '../friends/positions';
import {spend} from '../limits';
import {faultOf} from '../log';
import {RequestRefused} from '../RequestRefused';
import {postReport} from '../reports/posting';
import {vote} from '../reports/voting';
import {validate} from '../validate';
import {gatherWrites} from './admission';
import {catchEveryoneUp, catchUp} from './catchUp';
import {spreadMs} from './crowd';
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
    const statusRevision = context.feeds.status.revisionOf(id);
    return {spreadMs: spreadMs(context), statusRevision};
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

function welcome(context: Context, socket: Socket): void {
  const caller: Caller = socket.data.caller;
  const {userId, sessionId} = caller;
  socket.join([ROOM.user(userId), ROOM.session(sessionId), ROOM.notReady]);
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
}

export function followAnnouncements(context: Context): Promise<void> {
  const catchAllUp = coalesced(() => catchEveryoneUp(context));
  return context.hub.start(
    {
      feed: ({topic, resortId, erasure}) => {
        if (erasure) context.feeds[topic].expectErasure(resortId, erasure);
        return context.feeds[topic].read(resortId);
      },
      person: body => showPerson(context, body),
      blocks: body => applyBlocks(context, body),
    },
    () => void catchAllUp(),
  );
}

export function acceptSockets(context: Context, server: Server): void {
  const {io, statusChannel} = context.hub;
  const {hasRoom, wait, inTurn} = context.hub.admission;
  io.attach(server, {
    allowRequest: (_request, answer) => answer(null, hasRoom()),
  });
  io.engine.on('connection', gatherWrites);
  for (const channel of [io.sockets, statusChannel]) {
    channel.use(async ({conn}, next) => {
      // A lost line is what makes every client try again.
      if ((await wait(conn)) && conn.readyState === 'open') next();
      else conn.close();
    });
  }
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
  io.on('connection', socket => {
    welcome(context, socket);
    void inTurn(catchUp, context, socket);
  });
  statusChannel.on('connection', socket => watchResorts(context, socket));
}
