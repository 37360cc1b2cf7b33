// Node accepts one connection per listener and turn of its loop, which on a busy server is a few
// hundred a second. When a whole resort reconnects, an SOS would wait in the system's queue
// behind all of them. More listeners on the same socket keep that queue empty.
import {spawn, type SendHandle} from 'node:child_process';
import {on, once} from 'node:events';
import type {Server as HttpServer} from 'node:http';
import {createServer, type Server} from 'node:net';

const COUNT = 15;
const PATIENCE_MS = 10_000;

/** Node's only way to duplicate a socket's handle is to pass it between processes. */
const SEND_BACK = `process.on('message', (count, handle) => {
  while (count--) process.send(0, handle);
})`;

/** Make it early, so that its process is ready by the time that the server listens. */
export class ExtraListeners {
  private readonly listeners: Server[] = [];
  private readonly copier = spawn(process.execPath, ['-e', SEND_BACK], {
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    env: {...process.env, NODE_OPTIONS: ''},
    // If it cannot start, `addTo` fails, and the server does without.
  }).on('error', () => {});

  async addTo(server: HttpServer, backlog: number): Promise<void> {
    const {copier, listeners} = this;
    const signal = AbortSignal.timeout(PATIENCE_MS);
    const copies = on(copier, 'message', {signal});
    try {
      // The bare handle: given the server itself, the other process would accept connections too.
      copier.send(COUNT, (server as unknown as {_handle: SendHandle})._handle);
      for await (const [, handle] of copies) {
        const listener = createServer(
          {allowHalfOpen: true, noDelay: true},
          socket => server.emit('connection', socket),
        );
        listener.on('error', error => server.emit('error', error));
        if (listeners.push(listener.listen(handle, backlog)) === COUNT) break;
      }
    } finally {
      copier.kill();
    }
  }

  /** Resolves once their connections have ended. */
  async close(): Promise<void> {
    this.copier.kill();
    await Promise.all(this.listeners.map(each => once(each.close(), 'close')));
  }
}
