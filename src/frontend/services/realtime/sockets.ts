// The Socket.IO connections to the server: one channel for official status and
// one for the signed-in user.
import {Manager} from 'socket.io-client';
import * as v from 'valibot';
import {ApiError, type ErrorCode} from '../../../shared/contracts/errors';
import {
  SERVER_EVENTS,
  STATUS_NAMESPACE,
  type ServerEvent,
} from '../../../shared/contracts/events';
import type {Sockets} from './types';

const TIMEOUT_MS = 10_000;
const EVENTS = Object.keys(SERVER_EVENTS) as ServerEvent[];

const HandshakeError = v.object({data: ApiError});
const Reply = v.variant('ok', [
  v.object({ok: v.literal(true), data: v.optional(v.unknown())}),
  v.object({ok: v.literal(false), error: ApiError}),
]);

export function createSockets(serverUrl: string): Sockets {
  return {
    open(token, listener, known) {
      // Socket.IO's own reconnection waits on timers, which Android pauses in the background.
      const manager = new Manager(serverUrl, {
        transports: ['websocket'],
        reconnection: false,
        timeout: TIMEOUT_MS,
      });
      const status = manager.socket(STATUS_NAMESPACE);
      const user =
        token === null ? null : manager.socket('/', {auth: {token, known}});
      const channels = user ? [status, user] : [status];

      function close(): void {
        manager.off('ping');
        for (const channel of channels) channel.off().disconnect();
      }
      function end(refusal?: ErrorCode): void {
        close();
        listener.onClose(refusal);
      }

      manager.on('ping', listener.onHeartbeat);
      for (const channel of channels) {
        for (const event of EVENTS)
          channel.on(event, payload => listener.onEvent(event, payload));
        channel.on('connect', () => {
          if (channels.every(({connected}) => connected)) listener.onOpen();
        });
        channel.on('disconnect', () => end());
        channel.on('connect_error', error => {
          const refusal = v.safeParse(HandshakeError, error);
          end(refusal.success ? refusal.output.data.code : undefined);
        });
      }

      return {
        close,
        async emit(event, payload) {
          const channel = user ?? status;
          if (!channel.connected) return null;
          if (user && event === 'resort:watch')
            status.emit<string>(event, payload);
          return channel
            .timeout(TIMEOUT_MS)
            .emitWithAck(event, payload)
            .then(reply => v.parse(Reply, reply))
            .catch(() => null);
        },
      };
    },
  };
}
