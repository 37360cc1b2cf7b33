import {createStore, type StoreApi} from 'zustand';
import type {
  Credentials,
  FirstSignIn,
  Recovery,
  Registration,
  SignIn,
} from '../../../shared/contracts/accounts';
import type {Core} from '../core/createCore';
import type {Erasure} from './erasure';
import type {Session} from './session';

export interface SignInActions {
  /** Kept in the keychain until the user has noted it, since the app may be ended while they do. */
  recovery: StoreApi<{code: string | null}>;
  register(body: Registration): Promise<void>;
  signIn(body: Credentials): Promise<void>;
  recover(body: Recovery): Promise<void>;
  /** Immediate, with or without a connection. */
  signOut(): void;
}

export function createSignInActions(
  {services: {api, secrets}}: Core,
  session: Session,
  erasure: Erasure,
): SignInActions {
  const recovery = createStore(() => ({code: secrets.get('recoveryCode')}));
  recovery.subscribe(({code}) =>
    code === null
      ? void secrets.remove('recoveryCode')
      : secrets.set('recoveryCode', code),
  );
  const forgetCode = (): void => recovery.setState({code: null});
  session.onSignOut(forgetCode);
  if (session.token() === null) forgetCode();

  async function enter(
    ask: () => Promise<SignIn | FirstSignIn>,
  ): Promise<void> {
    // An owed deletion goes first, or it would take away an account that was just entered.
    await erasure.settle();
    const answer = await ask();
    session.begin(answer);
    if ('recoveryCode' in answer)
      recovery.setState({code: answer.recoveryCode});
  }

  return {
    recovery,
    register: body => enter(() => session.call('register', {body})),
    signIn: body => enter(() => session.call('login', {body})),
    recover: body => enter(() => session.call('recover', {body})),
    signOut() {
      const token = session.token();
      session.end('left');
      // Offline, the server's record of a token that nobody holds any more runs out by itself.
      if (token !== null) api.call('logout', {}, token).catch(() => undefined);
    },
  };
}
