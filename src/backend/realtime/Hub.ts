import type {Pool} from 'pg';
import {Server, type Namespace} from 'socket.io';
import {
  STATUS_NAMESPACE,
  type ServerEvent,
  type ServerPayload,
} from '../../shared/contracts/events';
import type {Report} from '../../shared/contracts/reports';
import type {ResortStatus} from '../../shared/contracts/resorts';
import type {Log} from '../log';
import {PostgresRelay} from './PostgresRelay';
import {ROOM} from './rooms';

type EndReason = ServerPayload<'session:ended'>['reason'];

const END_ROOM = 'end-room';
const MAX_EVENT_BYTES = 8192;

/** The adapter writes a message over 8 kB to a table. This many ids stay well under that. */
const IDS_PER_MESSAGE = 100;

function inBatches<T>(items: T[]): T[][] {
  return Array.from(
    {length: Math.ceil(items.length / IDS_PER_MESSAGE)},
    (_, at) => items.slice(at * IDS_PER_MESSAGE, (at + 1) * IDS_PER_MESSAGE),
  );
}

const watching = (resortId: string) => [
  ROOM.resort(resortId),
  ROOM.everyResort,
];

/** Sends events to sockets, on this server and on every other that shares its database. */
export class Hub {
  readonly io: Server;
  readonly statusChannel: Namespace;
  private readonly relay: PostgresRelay | null;

  constructor(pool: Pool | null, log: Log) {
    this.relay =
      pool && new PostgresRelay(pool, log, () => this.dropConnections());
    this.io = new Server({
      serveClient: false,
      maxHttpBufferSize: MAX_EVENT_BYTES,
      connectTimeout: 20_000,
      adapter: this.relay?.adapter,
    });
    this.statusChannel = this.io.of(STATUS_NAMESPACE);
    this.io.on(END_ROOM, (room: string, reason: EndReason) =>
      this.endHere(room, reason),
    );
  }

  /** No ids means nobody, where Socket.IO would take no rooms to mean everybody. */
  toUsers<E extends ServerEvent>(
    userIds: string[],
    event: E,
    payload: ServerPayload<E>,
  ): void {
    for (const batch of inBatches(userIds)) {
      this.io.to(batch.map(ROOM.user)).emit<string>(event, payload);
    }
  }

  reportChanged(report: Report): void {
    this.io
      .to(watching(report.resortId))
      .except(ROOM.blocking(report.authorId))
      .emit('report:changed', report);
  }

  reportsGone(resortId: string, reportIds: string[]): void {
    for (const ids of inBatches(reportIds)) {
      this.io.to(watching(resortId)).emit('report:gone', {resortId, ids});
    }
  }

  statusChanged(status: ResortStatus): void {
    this.statusChannel
      .to(watching(status.resortId))
      .emit('status:changed', status);
  }

  setBlocked(userId: string, authorId: string, isBlocked: boolean): void {
    const sockets = this.io.in(ROOM.user(userId));
    if (isBlocked) sockets.socketsJoin(ROOM.blocking(authorId));
    else sockets.socketsLeave(ROOM.blocking(authorId));
  }

  endSession(sessionId: string, reason: EndReason): void {
    this.endEverywhere(ROOM.session(sessionId), reason);
  }

  endUser(userId: string, reason: EndReason): void {
    this.endEverywhere(ROOM.user(userId), reason);
  }

  /** Clients take this for a lost line: they reconnect by themselves, and catch up. */
  private dropConnections(): void {
    for (const {sockets} of [this.io.sockets, this.statusChannel]) {
      for (const socket of sockets.values()) socket.conn.close();
    }
  }

  /** Stops listening to the other servers. */
  async close(): Promise<void> {
    await this.io.sockets.adapter.close();
    await this.statusChannel.adapter.close();
    await this.relay?.close();
  }

  /** One message does both steps: two could overtake each other between servers. */
  private endEverywhere(room: string, reason: EndReason): void {
    this.endHere(room, reason);
    if (this.relay) this.io.serverSideEmit(END_ROOM, room, reason);
  }

  private endHere(room: string, reason: EndReason): void {
    const {adapter, sockets} = this.io.sockets;
    for (const id of [...(adapter.rooms.get(room) ?? [])]) {
      sockets.get(id)?.emit('session:ended', {reason});
      // The connection itself stays, for the guests' status channel.
      sockets.get(id)?.disconnect();
    }
  }
}
