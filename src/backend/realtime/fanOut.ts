import {setTimeout as sleep} from 'node:timers/promises';
import type {Namespace, Socket} from 'socket.io';
import * as ws from 'ws';
import type {ServerEvent, ServerPayload} from '../../shared/contracts/events';
import {ROOM} from './rooms';

export type Broadcast = {
  [E in ServerEvent]: {event: E; payload: ServerPayload<E>; except?: string[]};
}[ServerEvent];

/** A crowd's news is sent for this long at a time, and gets a sixth of the server's time at most. */
const SLICE_MS = 2;
const REST_MS = 10;

const EVENT_PACKET = 2;
const TEXT_FRAME = {fin: true, opcode: 1, mask: false, readOnly: false};

/** Exported by `ws`, but missing from its types. */
const {Sender} = ws as unknown as {
  Sender: {frame(data: Buffer, options: typeof TEXT_FRAME): Buffer[]};
};

/** All the events as WebSocket frames in one buffer, which Engine.IO writes as it is. */
function encodeOnce({server, name: nsp}: Namespace, broadcasts: Broadcast[]) {
  const frames = broadcasts.flatMap(({event, payload}) => {
    const packet = {type: EVENT_PACKET, nsp, data: [event, payload]};
    // The 4 makes it an Engine.IO message.
    return Sender.frame(
      Buffer.from(`4${server.encoder.encode(packet)[0]}`),
      TEXT_FRAME,
    );
  });
  return {compress: false, wsPreEncodedFrame: [Buffer.concat(frames)]};
}

/** Sends events to all who watch a resort, a slice at a time, so that positions and SOS pass in between. */
export async function fanOut(
  channel: Namespace,
  resortId: string,
  broadcasts: Broadcast[],
): Promise<void> {
  const watchers = [ROOM.resort(resortId), ROOM.everyResort].flatMap(room => [
    ...(channel.adapter.rooms.get(room) ?? []),
  ]);
  if (watchers.length === 0) return;
  const encoded = encodeOnce(channel, broadcasts);
  const excepted = new Set(broadcasts.flatMap(({except = []}) => except));

  function sendTo(socket: Socket): void {
    const {conn, rooms} = socket;
    const getsAll = ![...rooms].some(room => excepted.has(room));
    if (getsAll && conn.transport.name === 'websocket')
      return void conn.write('', encoded);
    for (const {event, payload, except} of broadcasts) {
      if (!except?.some(room => rooms.has(room))) socket.emit(event, payload);
    }
  }

  let restAt = performance.now() + SLICE_MS;
  for (const id of watchers) {
    if (performance.now() > restAt) {
      await sleep(REST_MS);
      restAt = performance.now() + SLICE_MS;
    }
    const socket = channel.sockets.get(id);
    if (socket) sendTo(socket);
  }
}
