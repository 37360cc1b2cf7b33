import pRetry from 'p-retry';
import type {Pool} from 'pg';
import {Server, type Namespace, type Socket} from 'socket.io';
import {
  STATUS_NAMESPACE,
  type ServerEvent,
  type ServerPayload,
} from '../../shared/contracts/events';
import type {ErasureHint} from '../feeds/Feed';
import type {TopicName} from '../feeds/tables';
import {faultOf, type Log} from '../log';
import {createAdmission} from './admission';
import {framed} from './frames';
import {PostgresRelay} from './PostgresRelay';
import {ROOM} from './rooms';

type EndReason = ServerPayload<'session:ended'>['reason'];

/**
 * What one server tells all. Besides events it names only what changed, and each server reads
 * the present state itself: announcements may overtake each other, but cannot bring back the past.
 */
interface Announcements {
  event: {userIds: string[]; event: ServerEvent; payload: unknown};
  end: {room: string; reason: EndReason};
  feed: {topic: TopicName; resortId: string; erasure?: ErasureHint};
  /** How someone appears to these people, or without `toIds` to all their friends. */
  person: {userId: string; toIds?: string[]; hasParted?: boolean};
  blocks: {userId: string};
}
type Kind = keyof Announcements;
type Message = {[K in Kind]: [K, Announcements[K]]}[Kind];
type Handlers = {[K in Kind]: (body: Announcements[K]) => unknown};

const MAX_EVENT_BYTES = 8192;

/** Sends events to sockets, on this server and on every other that shares its database. */
export class Hub {
  readonly io = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    connectTimeout: 30_000,
  });
  readonly statusChannel: Namespace = this.io.of(STATUS_NAMESPACE);
  readonly admission = createAdmission();
  /** See `measureCrowd`. */
  usualCrowd = 0;
  private readonly relay: PostgresRelay<Message> | null;
  private onMissed = (): void => {};
  private readonly handlers: Partial<Handlers> = {
    event: ({userIds, event, payload}) =>
      this.emitHere(userIds, event, payload),
    end: ({room, reason}) => this.endHere(room, reason),
  };

  constructor(
    pool: Pool | null,
    private readonly log: Log,
    heartbeatMs: number,
  ) {
    this.relay =
      pool &&
      new PostgresRelay({
        pool,
        log,
        heartbeatMs,
        onMessage: message => void this.handle(message),
        onMissed: () => this.onMissed(),
      });
  }

  /** False while events from the other servers cannot arrive. */
  get isListening(): boolean {
    return this.relay?.isListening ?? true;
  }

  /** `onMissed` must bring every socket up to date, since an announcement was lost. */
  async start(
    handlers: Omit<Handlers, 'event' | 'end'>,
    onMissed: () => void,
  ): Promise<void> {
    Object.assign(this.handlers, handlers);
    this.onMissed = onMissed;
    await this.relay?.start();
  }

  async close(): Promise<void> {
    this.onMissed = () => {};
    await this.relay?.close();
  }

  /** Call it after the commit. It resolves once this server has acted, and never rejects. */
  announce(...message: Message): Promise<void> {
    this.relay?.send(message);
    return this.handle(message);
  }

  /** For at most 100 users, and for events that need no order or carry their own. */
  toUsers<E extends ServerEvent>(
    userIds: string[],
    event: E,
    payload: ServerPayload<E>,
  ): void {
    void this.announce('event', {userIds, event, payload});
  }

  /** The same, ahead of all else. Rejects if the other servers could not be told. */
  async toUsersNow<E extends ServerEvent>(
    userIds: string[],
    event: E,
    payload: ServerPayload<E>,
  ): Promise<void> {
    this.emitHere(userIds, event, payload);
    await this.relay?.sendNow(['event', {userIds, event, payload}]);
  }

  endSession(sessionId: string, reason: EndReason): void {
    void this.announce('end', {room: ROOM.session(sessionId), reason});
  }

  endUser(userId: string, reason: EndReason): void {
    void this.announce('end', {room: ROOM.user(userId), reason});
  }

  hasSocketOf(userId: string): boolean {
    return this.io.sockets.adapter.rooms.has(ROOM.user(userId));
  }

  /** To this server's sockets only. */
  emitHere(userIds: string[], event: ServerEvent, payload: unknown): void {
    const sockets = userIds.flatMap(id => this.socketsIn(ROOM.user(id)));
    if (sockets.length > 0)
      sockets.forEach(framed(this.io.sockets, [{event, payload}]));
  }

  socketsIn(room: string): Socket[] {
    const {adapter, sockets} = this.io.sockets;
    return [...(adapter.rooms.get(room) ?? [])].flatMap(
      id => sockets.get(id) ?? [],
    );
  }

  private async handle([kind, body]: Message): Promise<void> {
    const act = async () => this.handlers[kind]?.(body as never);
    try {
      await act().catch(() => pRetry(act, {retries: 1, minTimeout: 200}));
    } catch (error) {
      this.log({source: `announcement ${kind}`, fault: faultOf(error)});
      this.onMissed();
    }
  }

  private endHere(room: string, reason: EndReason): void {
    for (const socket of this.socketsIn(room)) {
      socket.emit('session:ended', {reason});
      // The connection itself stays, for the guests' status channel.
      socket.disconnect();
    }
  }
}
