import {createHash, randomUUID} from 'node:crypto';
import EventEmitter from 'eventemitter3';
import {vi} from 'vitest';
import {createRuntime} from '../src/frontend/runtime/createRuntime';
import {createApi} from '../src/frontend/services/api/api';
import {ApiFailure} from '../src/frontend/services/api/ApiFailure';

const NEVER = new Promise(() => {});

/** A service whose every call succeeds and does nothing, but for those given. */
const inert = (given = {}) =>
  new Proxy(given, {get: (_, name) => given[name] ?? (async () => {})});

/**
 * The app's runtime on Node, on a phone of its own, so that a test can hold several. It has no
 * screen and no GPS, and hears no event: it learns of changes when it connects. `onAnswer` sees
 * each answer of the server, even one that is then lost.
 */
export function simulatedPhone(server, onAnswer) {
  const [storage, secrets, files] = [new Map(), new Map(), new Map()];
  let process;
  const phone = {
    storage,
    secrets,
    app: null,
    isOnline: true,
    /** The endpoint whose next reply is lost. */
    losesReplyTo: null,

    async start() {
      phone.quit();
      process = {isAlive: true, calls: 0, network: new EventEmitter()};
      const timers = vi.spyOn(globalThis, 'setInterval');
      phone.app = createRuntime(servicesFor(process));
      process.timers = timers.mock.results.map(({value}) => value);
      timers.mockRestore();
      await phone.app.resorts.restored;
    },
    quit() {
      if (!process) return;
      process.isAlive = false;
      process.timers.forEach(clearInterval);
    },
    /** Tells the app that the network is back, and waits until it has no more to ask. */
    async reconnect() {
      await phone.idle();
      process.network.emit('back');
      await phone.idle();
    },
    async idle() {
      for (let turns = 0; turns < 3; turns = process.calls > 0 ? 0 : turns + 1)
        await new Promise(resolve => setTimeout(resolve, 1));
    },
  };

  function servicesFor(own) {
    async function call(name, input, token) {
      if (!own.isAlive) return NEVER;
      if (!phone.isOnline) throw new ApiFailure();
      own.calls += 1;
      try {
        const answer = await createApi(server.url).call(name, input, token);
        onAnswer(name, input, answer);
        if (phone.losesReplyTo !== name) return answer;
        phone.losesReplyTo = null;
        throw new ApiFailure();
      } finally {
        own.calls -= 1;
      }
    }
    function open(token, listener) {
      let isOpen = true;
      call(token ? 'getMe' : 'about', {}, token).then(
        () => {
          if (!isOpen) return;
          listener.onOpen();
          if (token)
            listener.onEvent('session:ready', {
              serverTime: new Date().toISOString(),
            });
        },
        ({code}) =>
          isOpen && listener.onClose(code === 'offline' ? undefined : code),
      );
      return {close: () => (isOpen = false), emit: async () => null};
    }
    const kept = (map, missing) => ({
      get: key => map.get(key) ?? missing,
      set: (key, value) => own.isAlive && map.set(key, value),
      remove: async key => own.isAlive && map.delete(key),
      keys: () => [...map.keys()],
    });
    const given = {
      config: {appVersion: '1', locales: () => ['en']},
      api: inert({
        call,
        downloadPackage: createApi(server.url).downloadPackage,
      }),
      sockets: {open},
      storage: inert(kept(storage, undefined)),
      secrets: kept(secrets, null),
      packageFiles: inert({
        read: async name => files.get(name),
        write: async (name, bytes) => files.set(name, bytes),
      }),
      cryptography: {
        uuid: randomUUID,
        sha256: async bytes => createHash('sha256').update(bytes).digest('hex'),
      },
      lifecycle: inert({
        isForeground: () => true,
        onReconnect: listener => own.network.on('back', listener),
      }),
      location: inert({access: async () => ({permission: 'blocked'})}),
    };
    return new Proxy(given, {get: (_, name) => (given[name] ??= inert())});
  }

  return phone;
}
