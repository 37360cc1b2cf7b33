import type {Namespace, Socket} from 'socket.io';
import * as ws from 'ws';

const EVENT_PACKET = 2;
const TEXT_FRAME = {fin: true, opcode: 1, mask: false, readOnly: false};

/** Exported by `ws`, but missing from its types. */
const {Sender} = ws as unknown as {
  Sender: {frame(data: Buffer, options: typeof TEXT_FRAME): Buffer[]};
};

/** Encodes events once, as WebSocket frames in one buffer. Gives the function that sends them to a socket in one write. */
export function framed(
  {server, name: nsp}: Namespace,
  events: {event: string; payload: unknown}[],
): (socket: Socket) => void {
  const frames = events.flatMap(({event, payload}) => {
    const [packet] = server.encoder.encode({
      type: EVENT_PACKET,
      nsp,
      data: [event, payload],
    });
    // The 4 makes it an Engine.IO message.
    return Sender.frame(Buffer.from(`4${packet}`), TEXT_FRAME);
  });
  // Engine.IO queues this like any packet, and writes the buffer in place of its data.
  const options = {compress: false, wsPreEncodedFrame: [Buffer.concat(frames)]};
  return socket => {
    if (socket.conn.transport.name === 'websocket')
      socket.conn.write('', options);
    else for (const {event, payload} of events) socket.emit(event, payload);
  };
}
