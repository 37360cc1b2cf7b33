import EventEmitter from 'eventemitter3';
import * as v from 'valibot';
import type {StoreApi} from 'zustand';
import type {SignIn, User} from '../../../shared/contracts/accounts';
import type {Answer, CallInput} from '../../../shared/contracts/endpoint';
import {
  ENDPOINTS,
  type EndpointName,
  type Endpoints,
} from '../../../shared/contracts/endpoints';
import {ApiFailure, failureCode} from '../../services/api/ApiFailure';
import type {Unsubscribe} from '../../services/types';
import type {Core} from '../core/createCore';
import {StoredUser} from '../core/storedRecords';
import {clearPerson, wasClearingInterrupted} from './clearPerson';
import {noteDeparture} from './departureList';

const SessionSchema = v.object({
  user: v.nullable(StoredUser),
  /** Whose sign-in the server stopped accepting. What they saved waits for their return. */
  lapsed: v.nullable(v.pick(StoredUser, ['id', 'username'])),
  renewedAt: v.nullable(v.number()),
});
export type SessionState = v.InferOutput<typeof SessionSchema>;

const NOBODY: SessionState = {user: null, lapsed: null, renewedAt: null};

/**
 * `lapsed`: the same person is expected back. `left`: they signed out, or
 * someone else signed in. `erased`: the phone is being wiped, even a guest's.
 */
export type SignOutReason = 'lapsed' | 'left' | 'erased';

export type Call = <Name extends EndpointName>(
  name: Name,
  input: CallInput<Endpoints[Name]>,
) => Promise<Answer<Endpoints[Name]>>;

export interface Session {
  store: StoreApi<SessionState>;
  token(): string | null;
  call: Call;
  begin(signIn: SignIn): void;
  end(reason: SignOutReason): void;
  /** Takes the server's word that this token is no longer valid. */
  refuse(token: string | null): void;
  /** For work that ends this sign-in and begins another, so that the refusal in between is no lapse. */
  replace(work: () => Promise<void>): Promise<void>;
  /** Exchanges the token for a new one, unless another tab just has. */
  renew(): Promise<void>;
  onSignIn(listener: (user: User) => void): Unsubscribe;
  onSignOut(listener: (reason: SignOutReason) => void): Unsubscribe;
}

const signInLost = (): ApiFailure =>
  new ApiFailure({code: 'unauthorized', message: 'Not signed in.'});

export function createSession(core: Core): Session {
  const {services, stores} = core;
  const {api, secrets} = services;
  const store = stores.open<SessionState>({
    key: 'session',
    version: 1,
    schema: SessionSchema,
    initial: NOBODY,
  });
  const events = new EventEmitter<{in: [User]; out: [SignOutReason]}>();
  let token = store.getState().user ? secrets.get('token') : null;
  let erasureKey = token && secrets.get('erasureKey');
  /** Rises whenever the person changes, which makes the calls under way void. */
  let signInCount = 0;
  let replacements = 0;

  function end(reason: SignOutReason): void {
    if (reason === 'left') leave(() => endSignIn(reason));
    else endSignIn(reason);
  }

  function leave(endUse: () => void): void {
    const {user, lapsed} = store.getState();
    const person = user ?? lapsed;
    clearPerson(core, () => {
      if (person) noteDeparture(secrets, person.id, token);
      endUse();
    });
  }

  function endSignIn(reason: SignOutReason): void {
    const {user} = store.getState();
    signInCount += 1;
    token = null;
    const lapsed =
      reason === 'lapsed' && user
        ? {id: user.id, username: user.username}
        : null;
    store.setState({...NOBODY, lapsed});
    // Someone whose sign-in has lapsed can still delete their account.
    void Promise.allSettled([
      secrets.remove('token'),
      !lapsed && secrets.remove('erasureKey'),
    ]);
    // Each on its own, so that one feature's fault leaves no other running.
    void Promise.all(
      events.listeners('out').map(async listener => listener(reason)),
    );
  }

  /** Takes up a token that another tab of the browser has stored. The erasure key tells that it is the same person's. */
  function adoptStoredToken(): boolean {
    const stored = token && secrets.get('token');
    if (!stored || stored === token || secrets.get('erasureKey') !== erasureKey)
      return false;
    keep(stored);
    return true;
  }

  function refuse(refused: string | null): void {
    if (replacements > 0 || refused === null || refused !== token) return;
    if (!adoptStoredToken()) end('lapsed');
  }

  function keep(renewed: string): void {
    secrets.set('token', renewed);
    token = renewed;
    store.setState({renewedAt: Date.now()});
  }

  const call: Call = async (name, input) => {
    const {auth} = ENDPOINTS[name];
    const [signInCountAtCall, used] = [
      signInCount,
      auth === 'none' ? null : token,
    ];
    if (auth === 'user' && used === null) throw signInLost();
    try {
      const answer = await api.call(name, input, used);
      if (signInCount === signInCountAtCall) return answer;
    } catch (error) {
      if (signInCount !== signInCountAtCall) throw signInLost();
      if (failureCode(error) !== 'unauthorized') throw error;
      refuse(used);
      // The token was renewed, by this tab or another, while this call was on its way.
      if (used !== null && token !== null && used !== token)
        return call(name, input);
    }
    throw signInLost();
  };

  // The iOS keychain outlives an uninstall, so it may hold what an earlier install left.
  const {user, lapsed} = store.getState();
  if (wasClearingInterrupted(core)) end('left');
  else if (user && token === null) end('lapsed');
  else if (
    !user &&
    !lapsed &&
    (secrets.get('token') ?? secrets.get('erasureKey'))
  )
    endSignIn('left');

  return {
    store,
    token: () => token,
    call,
    end,
    refuse,
    replace(work) {
      replacements += 1;
      return work().finally(() => (replacements -= 1));
    },
    renew: () =>
      secrets.exclusively(async () => {
        if (!adoptStoredToken()) keep((await call('refresh', {})).token);
      }),
    begin(signIn) {
      const before = store.getState().user ?? store.getState().lapsed;
      // Not through `end`, whose removals from the keychain could land after the new keys.
      if (before && before.id !== signIn.user.id)
        leave(() => {
          token = null;
          store.setState(NOBODY);
          events.emit('out', 'left');
        });
      signInCount += 1;
      erasureKey = signIn.erasureKey;
      secrets.set('erasureKey', erasureKey);
      keep(signIn.token);
      store.setState({user: signIn.user, lapsed: null});
      events.emit('in', signIn.user);
    },
    onSignIn(listener) {
      events.on('in', listener);
      return () => void events.off('in', listener);
    },
    onSignOut(listener) {
      events.on('out', listener);
      return () => void events.off('out', listener);
    },
  };
}
