import EventEmitter from 'eventemitter3';
import type {StoreApi} from 'zustand';
import type {Answer} from '../../../shared/contracts/endpoint';
import {ENDPOINTS, type Endpoints} from '../../../shared/contracts/endpoints';
import {ERRORS, type ErrorCode} from '../../../shared/contracts/errors';
import {SECOND_MS} from '../../../shared/time/durations';
import type {WriteName} from '../../../shared/contracts/queuedWrites';
import {ApiFailure} from '../../services/api/ApiFailure';
import type {Unsubscribe} from '../../services/types';
import type {Core} from '../core/createCore';
import {
  entriesOf,
  inputToSend,
  type OutboxEntry,
  type OutboxState,
  type WriteInput,
} from './outboxEntry';
import {createRetrier} from './retrier';
import type {Session} from './session';

export type WriteResult<Name extends WriteName> =
  | {refusal: null; answer: Answer<Endpoints[Name]>}
  | {refusal: ErrorCode; answer?: undefined};

export interface Outbox {
  store: StoreApi<OutboxState>;
  /** Stores a write and sends it when it can. Does nothing for a guest if it needs an account. */
  enqueue<Name extends WriteName>(
    name: Name,
    input: WriteInput<Name>,
    key?: string,
  ): void;
  /** The same for a form: waits a few seconds for the first try, and rejects if that is refused. */
  submit<Name extends WriteName>(
    name: Name,
    input: WriteInput<Name>,
    label?: string,
  ): Promise<'sent' | 'waiting'>;
  /** The present person's waiting and refused writes. */
  entries<Name extends WriteName>(name: Name): OutboxEntry<Name>[];
  /** Called when the server has taken or refused a write, also one from before a restart. */
  onOutcome<Name extends WriteName>(
    name: Name,
    listener: (outcome: WriteResult<Name>, entry: OutboxEntry<Name>) => void,
  ): Unsubscribe;
  /** Drops a write, whether waiting or refused. */
  dismiss(id: string): void;
  /** Tries everything that waits. Never rejects. */
  flush(): Promise<void>;
}

/** An SOS has a lane of its own, so that it never waits behind another post. */
type Lane = 'sos' | 'other';
const laneOf = (name: WriteName): Lane =>
  name === 'postSos' || name === 'markSafe' ? 'sos' : 'other';

/** A slow server must not hold a form. The write goes on trying. */
const FORM_PATIENCE_MS = 5 * SECOND_MS;

export const isFinal = (code: ErrorCode): boolean =>
  ERRORS[code][0] < 500 && code !== 'rate_limited' && code !== 'unauthorized';

function atMost(waitMs: number, work: Promise<void>): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, waitMs);
    void work.then(resolve).finally(() => clearTimeout(timer));
  });
}

export function createOutbox(
  core: Core,
  session: Session,
  store: StoreApi<OutboxState>,
): Outbox {
  const {api, cryptography} = core.services;
  const outcomes = new EventEmitter();
  const retriers = {
    sos: createRetrier(core, () => void flushLane('sos')),
    other: createRetrier(core, () => void flushLane('other')),
  };
  const running: Partial<Record<Lane, Promise<void>>> = {};
  const limitedUntil = new Map<WriteName, number>();

  const userId = (): string | null => session.store.getState().user?.id ?? null;
  const find = (id: string): OutboxEntry | undefined =>
    store.getState().entries.find(entry => entry.id === id);
  const change = (edit: (entries: OutboxEntry[]) => OutboxEntry[]): void =>
    store.setState(({entries}) => ({entries: edit(entries)}));
  const dismiss = (id: string): void =>
    find(id) && change(entries => entries.filter(entry => entry.id !== id));

  const sendable = (lane: Lane): OutboxEntry[] =>
    store
      .getState()
      .entries.filter(
        ({name, refusal, ownerId}) =>
          laneOf(name) === lane &&
          refusal === null &&
          (ownerId === null || ownerId === userId()),
      );

  function settle(entry: OutboxEntry, outcome: WriteResult<WriteName>): void {
    const {refusal} = outcome;
    // It was replaced, dismissed or wiped while on its way.
    if (!find(entry.id)) return;
    if (refusal === null) dismiss(entry.id);
    else
      change(entries =>
        entries.map(each => (each.id === entry.id ? {...each, refusal} : each)),
      );
    outcomes.emit(entry.name, outcome, entry);
  }

  async function send(entry: OutboxEntry): Promise<unknown> {
    const call = entry.ownerId === null ? api.call : session.call;
    return call(entry.name, inputToSend(entry, Date.now()));
  }

  async function drain(lane: Lane): Promise<void> {
    // Trouble with one endpoint holds back only its own writes, in their order.
    const held = new Set<WriteName>();
    const next = (): OutboxEntry | undefined =>
      sendable(lane).find(
        ({name}) =>
          !held.has(name) && (limitedUntil.get(name) ?? 0) <= Date.now(),
      );
    for (let entry = next(); entry; entry = next()) {
      const result = await send(entry).catch((error: unknown) =>
        error instanceof ApiFailure ? error : new ApiFailure(),
      );
      if (!(result instanceof ApiFailure)) {
        settle(entry, {
          refusal: null,
          answer: result,
        } as WriteResult<WriteName>);
      } else if (result.code === 'offline') {
        return;
      } else if (isFinal(result.code)) {
        settle(entry, {refusal: result.code});
      } else {
        held.add(entry.name);
        const waitMs = (result.retryAfterS ?? 0) * SECOND_MS;
        if (waitMs > 0) limitedUntil.set(entry.name, Date.now() + waitMs);
      }
    }
  }

  function flushLane(lane: Lane): Promise<void> {
    running[lane] ??= drain(lane).finally(() => {
      running[lane] = undefined;
      if (sendable(lane).length > 0) retriers[lane].later();
      else retriers[lane].rest();
    });
    return running[lane];
  }

  async function flush(): Promise<void> {
    await Promise.all([flushLane('sos'), flushLane('other')]);
  }

  function add(
    name: WriteName,
    input: WriteInput<WriteName>,
    key: string | null,
    label: string | null = null,
  ): string | null {
    const needsAccount = ENDPOINTS[name].auth === 'user';
    const lapsedId = session.store.getState().lapsed?.id ?? null;
    const ownerId = userId() ?? (needsAccount ? lapsedId : null);
    if (needsAccount && ownerId === null) return null;
    const id = cryptography.uuid();
    change(entries => [
      ...entries.filter(
        old => key === null || old.key !== key || old.ownerId !== ownerId,
      ),
      {
        id,
        name,
        input,
        label,
        key,
        ownerId,
        writtenAt: Date.now(),
        refusal: null,
      },
    ]);
    return id;
  }

  /** A run that is just ending may have missed what was added a moment ago. */
  async function tryNow(id: string, lane: Lane): Promise<void> {
    const wasRunning = running[lane] !== undefined;
    await flushLane(lane);
    if (wasRunning && find(id)?.refusal === null) await flushLane(lane);
  }

  session.onSignIn(() => void flush());
  // Features subscribe to outcomes while the runtime is built, before any answer can come.
  void flush();

  return {
    store,
    dismiss,
    flush,
    enqueue(name, input, key) {
      const id = add(name, input, key ?? null);
      if (id !== null) void tryNow(id, laneOf(name));
    },
    async submit(name, input, label) {
      const id = add(name, input, null, label);
      if (id !== null) await atMost(FORM_PATIENCE_MS, tryNow(id, laneOf(name)));
      const entry = id === null ? undefined : find(id);
      const code = id === null ? 'unauthorized' : entry?.refusal;
      if (!code) return entry ? 'waiting' : 'sent';
      if (entry) dismiss(entry.id);
      throw new ApiFailure({code, message: ERRORS[code][1]});
    },
    entries: name => entriesOf(store.getState().entries, name, userId()),
    onOutcome(name, listener) {
      outcomes.on(name, listener);
      return () => void outcomes.off(name, listener);
    },
  };
}
