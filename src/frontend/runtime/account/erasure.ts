import * as v from 'valibot';
import {createStore, type StoreApi} from 'zustand';
import type {ErasureReceipt} from '../../../shared/contracts/privacy';
import {failureCode} from '../../services/api/ApiFailure';
import type {Secrets} from '../../services/types';
import type {Core} from '../core/createCore';
import type {OutboxState} from './outboxEntry';
import {createRetrier} from './retrier';
import type {Session} from './session';
import {interruptedWipe, wipePhone} from './wipe';

/** These come by themselves, perhaps with no screen, so they are kept until they have been read. */
const NEWS = ['elsewhere', 'refused'] as const;

/** In each of these the phone is already wiped. They differ in what is known of the server. */
export type ErasureProgress =
  | {kind: 'telling' | 'owed' | 'phoneOnly' | (typeof NEWS)[number]}
  | {kind: 'erased'; receipt: ErasureReceipt};

interface ErasureState {
  /** To be shown until it is dismissed. */
  outcome: ErasureProgress | null;
  /** True while the server has yet to hear of a deletion. */
  isOwed: boolean;
  /** The sign-in has lapsed, and a new password has ended this phone's right to delete the account. */
  isKeyReplaced: boolean;
}

export interface Erasure {
  store: StoreApi<ErasureState>;
  /** Wipes the phone at once, then tells the server, for as long as that takes. */
  deleteAccount(): void;
  erasePhone(): void;
  afterDeletionElsewhere(): void;
  /** A phone that was offline during a deletion learns only that its sign-in has lapsed, so it asks why. */
  checkLapse(): void;
  /** Tries now to tell the server what it is owed. Never rejects. */
  settle(): Promise<void>;
  dismiss(): void;
}

/** The keychain keeps them across restarts, and on iOS across a reinstall. */
export function owedErasureKeys(secrets: Secrets): string[] {
  return secrets.get('owedErasures')?.split(' ') ?? [];
}

export function createErasure(
  core: Core,
  session: Session,
  queue: StoreApi<OutboxState>,
  onLateReceipt: () => void,
): Erasure {
  const {api, secrets, dataExport} = core.services;
  let owed = owedErasureKeys(secrets);
  const unread = core.stores.open({
    key: 'receipt',
    version: 1,
    schema: v.object({kind: v.nullable(v.picklist(NEWS))}),
    initial: {kind: null},
  });
  const kind = unread.getState().kind ?? (owed.length > 0 ? 'telling' : null);
  const store = createStore<ErasureState>(() => ({
    outcome: kind && {kind},
    isOwed: owed.length > 0,
    isKeyReplaced: false,
  }));
  const retrier = createRetrier(core, () => void settle());
  let settling: Promise<void> | null = null;

  const isAwaited = (): boolean =>
    ['telling', 'owed'].includes(store.getState().outcome?.kind ?? '');

  function show(outcome: ErasureProgress | null): void {
    const kind = NEWS.find(each => each === outcome?.kind);
    if (kind) unread.setState({kind});
    else core.stores.erase(['receipt']);
    store.setState({outcome});
  }

  async function saveOwed(keys: string[]): Promise<void> {
    if (keys.length > 0) secrets.set('owedErasures', keys.join(' '));
    owed = keys;
    store.setState({isOwed: keys.length > 0});
    if (keys.length === 0) await secrets.remove('owedErasures');
  }

  async function tellServer(): Promise<void> {
    for (let erasureKey = owed[0]; erasureKey; erasureKey = owed[0]) {
      const receipt = await api
        .call('erase', {body: {erasureKey}})
        .catch((error: unknown) => {
          if (failureCode(error) !== 'erasure_key_replaced') throw error;
          show({kind: 'refused'});
        });
      await saveOwed(owed.slice(1));
      if (!receipt || owed.length > 0) continue;
      if (isAwaited()) store.setState({outcome: {kind: 'erased', receipt}});
      else onLateReceipt();
    }
  }

  function settle(): Promise<void> {
    settling ??= tellServer()
      .then(retrier.rest, () => {
        if (isAwaited()) store.setState({outcome: {kind: 'owed'}});
        retrier.later();
      })
      .finally(() => (settling = null));
    return settling;
  }

  function wipe(outcome: ErasureProgress): void {
    wipePhone(
      core,
      session,
      queue,
      outcome.kind === 'phoneOnly' ? 'phone' : 'account',
    );
    show(outcome);
  }

  const lapseRetrier = createRetrier(core, checkLapse);
  function checkLapse(): void {
    const erasureKey = secrets.get('erasureKey');
    if (!session.store.getState().lapsed || erasureKey === null) return;
    // Through the session, so that an answer counts for nothing once someone has signed in.
    session
      .call('wasErased', {body: {erasureKey}})
      .then(({isErased, isReplaced}) => {
        lapseRetrier.rest();
        store.setState({isKeyReplaced: isReplaced});
        if (isErased) wipe({kind: 'elsewhere'});
      }, lapseRetrier.later);
  }

  const {user, lapsed} = session.store.getState();
  const wasDeletionInterrupted =
    (user ?? lapsed) !== null && owed.includes(secrets.get('erasureKey') ?? '');
  const unfinished = wasDeletionInterrupted ? 'account' : interruptedWipe(core);
  if (unfinished) wipePhone(core, session, queue, unfinished);
  dataExport.discard();
  session.onSignOut(() => store.setState({isKeyReplaced: false}));
  session.onSignIn(() => store.setState({isKeyReplaced: false}));
  if (owed.length > 0) void settle();

  return {
    store,
    settle,
    checkLapse,
    deleteAccount() {
      const key = secrets.get('erasureKey');
      if (key === null) throw new Error('The deletion key is missing.');
      // Once the key is saved the deletion is decided: a crash after this completes it at the next launch.
      void saveOwed([...owed, key]);
      wipe({kind: 'telling'});
      void (settling ?? Promise.resolve()).then(settle);
    },
    erasePhone: () => wipe({kind: 'phoneOnly'}),
    afterDeletionElsewhere: () => wipe({kind: 'elsewhere'}),
    dismiss: () => show(null),
  };
}
