import {io} from 'socket.io-client';
import * as v from 'valibot';
import {expect, vi} from 'vitest';
import {
  SERVER_EVENTS,
  STATUS_NAMESPACE,
} from '../../src/shared/contracts/events';

export const eventually = check =>
  vi.waitFor(check, {timeout: 20_000, interval: 5});

/** A socket that records what it hears. `connected` rejects with the server's refusal. */
export function listener(url, user, transport = 'websocket') {
  const socket = io(user ? url : url + STATUS_NAMESPACE, {
    auth: {token: user?.token},
    transports: [transport],
    forceNew: true,
    reconnection: false,
  });
  const events = [];
  socket.onAny((event, payload) => events.push({event, payload}));

  /** What has arrived of one event, checked against its contract. */
  function heard(name) {
    const payloads = events
      .filter(({event}) => event === name)
      .map(({payload}) => payload);
    for (const payload of payloads) {
      expect(v.parse(SERVER_EVENTS[name], payload)).toEqual(payload);
    }
    return payloads;
  }

  /** Waits for the nth of an event, and gives it. */
  async function hears(name, nth = 1) {
    await eventually(() =>
      expect(heard(name).length, name).toBeGreaterThanOrEqual(nth),
    );
    return heard(name)[nth - 1];
  }

  const send = (event, payload) => socket.emitWithAck(event, payload);
  const self = {
    socket,
    events,
    heard,
    hears,
    send,
    /** A round trip, after which all that the server had sent has arrived. */
    drain: () => send('resort:watch', null),
    closes: () => eventually(() => expect(socket.connected).toBe(false)),
  };
  const connected = new Promise((resolve, reject) => {
    socket.once(user ? 'session:ready' : 'connect', () => resolve(self));
    socket.once('connect_error', error => reject(error.data ?? error));
  });
  return {socket, connected};
}
