import {setTimeout as sleep} from 'node:timers/promises';
import type {Namespace, Socket} from 'socket.io';
import type {ServerEvent, ServerPayload} from '../../shared/contracts/events';
import {framed} from './frames';
import type {Hub} from './Hub';
import {ROOM} from './rooms';

export type Broadcast = {
  [E in ServerEvent]: {event: E; payload: ServerPayload<E>; except?: string[]};
}[ServerEvent];

/** A crowd's news is sent for this long at a time, and gets a sixth of the server's time at most. */
const SLICE_MS = 2;
const REST_MS = 10;

/** While phones wait to get back in, they come first. */
const REST_DURING_RUSH_MS = 50;

/** Sends events to all who watch a resort, a slice at a time, so that positions and SOS pass in between. */
export async function fanOut(
  {admission}: Hub,
  channel: Namespace,
  resortId: string,
  broadcasts: Broadcast[],
): Promise<void> {
  const watchers = [ROOM.resort(resortId), ROOM.everyResort].flatMap(room => [
    ...(channel.adapter.rooms.get(room) ?? []),
  ]);
  if (watchers.length === 0) return;
  const sendAll = framed(channel, broadcasts);
  const excepted = new Set(broadcasts.flatMap(({except = []}) => except));

  function sendTo(socket: Socket): void {
    const {rooms} = socket;
    if (![...rooms].some(room => excepted.has(room))) return sendAll(socket);
    for (const {event, payload, except} of broadcasts) {
      if (!except?.some(room => rooms.has(room))) socket.emit(event, payload);
    }
  }

  let restAt = performance.now() + SLICE_MS;
  for (const id of watchers) {
    if (performance.now() > restAt) {
      await sleep(admission.isRush() ? REST_DURING_RUSH_MS : REST_MS);
      restAt = performance.now() + SLICE_MS;
    }
    const socket = channel.sockets.get(id);
    if (socket) sendTo(socket);
  }
}
