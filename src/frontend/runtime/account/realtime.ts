import EventEmitter from 'eventemitter3';
import * as v from 'valibot';
import {createStore, type StoreApi} from 'zustand';
import {
  SERVER_EVENTS,
  Watching,
  type AlreadyKnown,
  type ServerEvent,
  type ServerPayload,
} from '../../../shared/contracts/events';
import {MINUTE_MS} from '../../../shared/time/durations';
import {parseKnown} from '../../services/api/parseKnown';
import type {Link} from '../../services/realtime/types';
import type {Unsubscribe} from '../../services/types';
import type {Core} from '../core/createCore';
import {createRetrier} from './retrier';
import type {Session} from './session';

/** The server gives up on a link that is silent for 45 s. */
const LONGEST_SILENCE_MS = MINUTE_MS;

export interface Realtime {
  /** A lost link may only mean a change of network. `isUnreachable` says that a new one has failed too. */
  store: StoreApi<{isConnected: boolean; isUnreachable: boolean}>;
  /** When the latest link last gave a sign of life, by the phone's clock. */
  heardAt(): number;
  /** Listeners outlive reconnections and changes of user. */
  on<Event extends ServerEvent>(
    event: Event,
    listener: (payload: ServerPayload<Event>) => void,
  ): Unsubscribe;
  /** Called on each connection, a guest's too: the moment to fetch what was missed. */
  onConnect(listener: () => void): Unsubscribe;
  /** Called once the link carries the open resort's news, with the server's answer if it gave one. */
  onWatch(listener: (answer: Watching | null) => void): Unsubscribe;
  /** Names what tells each new connection how much it need not replay. */
  setKnown(read: () => AlreadyKnown): void;
  /** Dropped while disconnected, and then resolves to null. */
  emit: Link['emit'];
}

/** Keeps one link open, as the signed-in user or as a guest, watching the open resort. */
export function createRealtime(core: Core, session: Session): Realtime {
  const store = createStore(() => ({isConnected: false, isUnreachable: false}));
  const events = new EventEmitter();
  const retrier = createRetrier(core, connect);
  const resortId = (): string | undefined =>
    core.resorts.store.getState().pkg?.resort.id;
  let link: Link | null = null;
  let heardAt = 0;
  let spreadMs = 0;
  let readKnown: (() => AlreadyKnown) | undefined;

  function watchResort(): void {
    const id = resortId();
    if (id === undefined) return;
    const asked = link;
    void asked?.emit('resort:watch', {resortId: id}).then(reply => {
      if (asked !== link || id !== resortId()) return;
      const data = reply?.ok && v.is(Watching, reply.data) ? reply.data : null;
      spreadMs = data?.spreadMs ?? spreadMs;
      events.emit('watch', data);
    });
  }

  function disconnect(isUnreachable: boolean): void {
    link?.close();
    link = null;
    store.setState({isConnected: false, isUnreachable});
  }

  function connect(): void {
    disconnect(false);
    const token = session.token();
    if (token === null && resortId() === undefined) return;
    link = core.services.sockets.open(
      token,
      {
        onOpen() {
          retrier.rest();
          heardAt = Date.now();
          watchResort();
          store.setState({isConnected: true});
          events.emit('connect');
        },
        onHeartbeat() {
          // One that waited while the phone slept says nothing of the present.
          if (Date.now() - heardAt > LONGEST_SILENCE_MS) startAfresh();
          else heardAt = Date.now();
        },
        onEvent(event, payload) {
          const checked = parseKnown(SERVER_EVENTS[event], payload);
          if (checked.success) events.emit(event, checked.output);
        },
        onClose(refusal) {
          disconnect(!store.getState().isConnected);
          retrier.later(spreadMs);
          if (refusal === 'unauthorized') session.refuse(token);
        },
      },
      readKnown?.(),
    );
  }

  function startAfresh(): void {
    retrier.rest();
    connect();
  }

  function listen(
    event: ServerEvent | 'connect' | 'watch',
    listener: (payload: never) => void,
  ): Unsubscribe {
    const relay = (payload: unknown): void => listener(payload as never);
    events.on(event, relay);
    return () => void events.off(event, relay);
  }

  session.onSignIn(startAfresh);
  session.onSignOut(startAfresh);
  // After a change of network the old link may be dead without knowing it.
  core.services.lifecycle.onReconnect(() => {
    if (store.getState().isConnected) startAfresh();
  });
  core.resorts.store.subscribe(({pkg}, before) => {
    if (pkg?.resort.id === before.pkg?.resort.id) return;
    if (link) watchResort();
    else startAfresh();
  });
  connect();

  return {
    store,
    heardAt: () => heardAt,
    setKnown: read => void (readKnown = read),
    on: listen,
    onWatch: listener => listen('watch', listener),
    onConnect: listener => listen('connect', listener),
    emit: async (event, payload) => link?.emit(event, payload) ?? null,
  };
}
