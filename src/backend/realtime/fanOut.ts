import {setTimeout as sleep} from 'node:timers/promises';
import type {Namespace, Socket} from 'socket.io';
import type {ServerEvent, ServerPayload} from '../../shared/contracts/events';
import {ROOM} from './rooms';

export type Broadcast = {
  [E in ServerEvent]: {event: E; payload: ServerPayload<E>; except?: string[]};
}[ServerEvent];

const PACKETS_PER_SLICE = 1000;
const MAX_SOCKETS_PER_SLICE = 200;

/** A crowd's news gets a quarter of the server's time at most. */
const REST_PER_WORK = 3;

/** Sends events to all who watch a resort, a slice at a time, so that positions and SOS pass in between. */
export async function fanOut(
  channel: Namespace,
  resortId: string,
  broadcasts: Broadcast[],
): Promise<void> {
  const watchers = [ROOM.resort(resortId), ROOM.everyResort].flatMap(room => [
    ...(channel.adapter.rooms.get(room) ?? []),
  ]);
  const sliceSize = Math.min(
    MAX_SOCKETS_PER_SLICE,
    Math.ceil(PACKETS_PER_SLICE / broadcasts.length),
  );
  for (let at = 0; at < watchers.length; at += sliceSize) {
    const startedAt = performance.now();
    const slice = channel.to(watchers.slice(at, at + sliceSize));
    for (const {event, payload, except} of broadcasts) {
      (except ? slice.except(except) : slice).emit(event, payload);
    }
    if (watchers.length <= sliceSize) return;
    // Most of the writing happens once this turn has ended.
    await new Promise(setImmediate);
    await sleep(Math.min(100, (performance.now() - startedAt) * REST_PER_WORK));
  }
}

/** Makes the packets that leave together cost one system call instead of one each. */
export function gatherWrites(connection: Socket['conn']): void {
  const line = connection.request.socket;
  connection.on('flush', ({length}: unknown[]) => {
    if (length < 2) return;
    line.cork();
    process.nextTick(() => line.uncork());
  });
}
