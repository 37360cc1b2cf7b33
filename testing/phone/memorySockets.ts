import EventEmitter from 'eventemitter3';
import * as v from 'valibot';
import {CLIENT_EVENTS} from '../../src/shared/contracts/events';

/**
 * The stand-in for the socket: an EventEmitter with the same event names. Pass
 * it as `services: {sockets}`, and play the server with `admit`, `send`, `heartbeat` and `cut`.
 * What the app emits comes out of `heard`. It knows the contract but no rules.
 */
export function memorySockets() {
  const wire = new EventEmitter();
  const heard = new EventEmitter();
  const admitted = new Set();

  function open(token, listener) {
    let state = 'opening';
    function close() {
      state = 'closed';
      wire.off('event', deliver).off('cut', end);
      wire.off('heartbeat', listener.onHeartbeat);
    }
    function end(refusal) {
      close();
      listener.onClose(refusal);
    }
    function deliver(event, payload) {
      if (token === null && event !== 'status:changed') return;
      listener.onEvent(event, payload);
      if (event === 'session:ended' && state === 'open') end();
    }

    Promise.resolve().then(() => {
      if (state === 'closed') return;
      if (token !== null && !admitted.has(token)) return end('unauthorized');
      state = 'open';
      wire.on('event', deliver).on('cut', end);
      wire.on('heartbeat', listener.onHeartbeat);
      listener.onOpen();
      deliver('session:ready', {serverTime: new Date().toISOString()});
    });

    return {
      close,
      async emit(event, payload) {
        if (state !== 'open') return null;
        if (!v.is(CLIENT_EVENTS[event], payload)) {
          return {ok: false, error: {code: 'invalid_input', message: event}};
        }
        heard.emit(event, payload);
        return {ok: true};
      },
    };
  }

  return {
    open,
    heard,
    admit: token => void admitted.add(token),
    send: (event, payload) => void wire.emit('event', event, payload),
    heartbeat: () => void wire.emit('heartbeat'),
    cut: () => void wire.emit('cut'),
  };
}

/** A network that lets calls through and refuses every socket. */
export const refusedSockets = {
  open(_token, listener) {
    void Promise.resolve().then(() => listener.onClose());
    return {close() {}, emit: async () => null};
  },
};
