import EventEmitter from 'eventemitter3';
import * as v from 'valibot';
import {createStore, type StoreApi} from 'zustand';
import {
  SERVER_EVENTS,
  type ServerEvent,
  type ServerPayload,
} from '../../../shared/contracts/events';
import type {Link} from '../../services/realtime/types';
import type {Unsubscribe} from '../../services/types';
import type {Core} from '../core/createCore';
import {createRetrier} from './retrier';
import type {Session} from './session';

export interface Realtime {
  store: StoreApi<{isConnected: boolean}>;
  /** Listeners outlive reconnections and changes of user. */
  on<Event extends ServerEvent>(
    event: Event,
    listener: (payload: ServerPayload<Event>) => void,
  ): Unsubscribe;
  /** Called on each connection, a guest's too: the moment to fetch what was missed. */
  onConnect(listener: () => void): Unsubscribe;
  /** Dropped while disconnected, and then resolves to null. */
  emit: Link['emit'];
}

/** Keeps one link open, as the signed-in user or as a guest, watching the open resort. */
export function createRealtime(core: Core, session: Session): Realtime {
  const store = createStore(() => ({isConnected: false}));
  const events = new EventEmitter();
  const retrier = createRetrier(core, connect);
  const resortId = (): string | undefined =>
    core.resorts.store.getState().pkg?.resort.id;
  let link: Link | null = null;

  function watchResort(): void {
    const id = resortId();
    if (id !== undefined) void link?.emit('resort:watch', {resortId: id});
  }

  function disconnect(): void {
    link?.close();
    link = null;
    store.setState({isConnected: false});
  }

  function connect(): void {
    disconnect();
    const token = session.token();
    if (token === null && resortId() === undefined) return;
    link = core.services.sockets.open(token, {
      onOpen() {
        retrier.rest();
        watchResort();
        store.setState({isConnected: true});
        events.emit('connect');
      },
      onEvent(event, payload) {
        const checked = v.safeParse(SERVER_EVENTS[event], payload);
        if (checked.success) events.emit(event, checked.output);
      },
      onClose(refusal) {
        disconnect();
        retrier.later();
        if (refusal === 'unauthorized') session.refuse(token);
      },
    });
  }

  function startAfresh(): void {
    retrier.rest();
    connect();
  }

  function listen(
    event: ServerEvent | 'connect',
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
    on: listen,
    onConnect: listener => listen('connect', listener),
    emit: async (event, payload) => link?.emit(event, payload) ?? null,
  };
}
