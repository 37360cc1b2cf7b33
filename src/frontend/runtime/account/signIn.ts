import * as v from 'valibot';
import {createStore, type StoreApi} from 'zustand';
import type {
  Credentials,
  FirstSignIn,
  PasswordChange,
  PasswordProof,
  Recovery,
  Registration,
  SignIn,
} from '../../../shared/contracts/accounts';
import {failureCode, type FailureCode} from '../../services/api/ApiFailure';
import type {Core} from '../core/createCore';
import type {Erasure} from './erasure';
import {isFinal} from './outbox';
import type {Session} from './session';

/** How the server refuses the retry of something that it has already done. */
const ALREADY_DONE: FailureCode[] = [
  'username_taken',
  'wrong_recovery_code',
  'wrong_credentials',
];

export interface SignInActions {
  /** Kept in the keychain until the user has noted it, since the app may be ended while they do. */
  recovery: StoreApi<{code: string | null}>;
  /** The account whose new password the server may have set, with a recovery code that nobody saw. */
  unanswered: StoreApi<{usernameHash: string | null}>;
  register(body: Registration): Promise<void>;
  signIn(body: Credentials): Promise<void>;
  recover(body: Recovery): Promise<void>;
  changePassword(body: PasswordChange): Promise<void>;
  replaceRecoveryCode(body: PasswordProof): Promise<void>;
  /** Immediate, with or without a connection. */
  signOut(): void;
}

export function createSignInActions(
  {stores, services: {api, secrets, cryptography}}: Core,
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

  const unanswered = stores.open<{usernameHash: string | null}>({
    key: 'unansweredSignIn',
    version: 1,
    schema: v.object({usernameHash: v.nullable(v.string())}),
    initial: {usernameHash: null},
  });
  const hashOf = (username: string): Promise<string> =>
    cryptography.sha256(new TextEncoder().encode(username));

  function enter(
    ask: () => Promise<SignIn & {recoveryCode?: string}>,
  ): Promise<void> {
    return session.replace(async () => {
      // An owed deletion goes first, or it would take away an account that was just entered.
      await erasure.settle();
      const answer = await ask();
      session.begin(answer);
      if (answer.recoveryCode) recovery.setState({code: answer.recoveryCode});
      stores.erase(['unansweredSignIn']);
    });
  }

  /** After a lost reply the password is set already. Setting it once more gives a code that can be shown. */
  function setPassword(
    {username, password}: Credentials,
    ask: () => Promise<FirstSignIn>,
  ): Promise<void> {
    return enter(async () => {
      const usernameHash = await hashOf(username);
      const before = unanswered.getState();
      unanswered.setState({usernameHash});
      try {
        return await ask();
      } catch (refusal) {
        const code = failureCode(refusal);
        if (code !== 'offline' && (isFinal(code) || code === 'rate_limited'))
          unanswered.setState(before);
        if (
          before.usernameHash !== usernameHash ||
          !ALREADY_DONE.includes(code)
        )
          throw refusal;
        const body = {username, password, newPassword: password};
        return session
          .call('changePassword', {body})
          .catch((error: unknown) => {
            throw failureCode(error) === 'wrong_credentials' ? refusal : error;
          });
      }
    });
  }

  return {
    recovery,
    unanswered,
    register: body => setPassword(body, () => session.call('register', {body})),
    recover: body => setPassword(body, () => session.call('recover', {body})),
    changePassword: body =>
      setPassword({username: body.username, password: body.newPassword}, () =>
        session.call('changePassword', {body}),
      ),
    signIn: ({username, password}) =>
      enter(async () => {
        const isCodeOwed =
          unanswered.getState().usernameHash === (await hashOf(username));
        const answer = await session.call('login', {
          body: {username, password},
        });
        if (!isCodeOwed) return answer;
        return {
          ...answer,
          ...(await api.call(
            'replaceRecoveryCode',
            {body: {password}},
            answer.token,
          )),
        };
      }),
    async replaceRecoveryCode(body) {
      // If the reply is lost, a code that is still waiting to be noted may have stopped working.
      const {recoveryCode} = await session
        .call('replaceRecoveryCode', {body})
        .catch((error: unknown) => {
          if (failureCode(error) === 'offline') forgetCode();
          throw error;
        });
      recovery.setState({code: recoveryCode});
    },
    signOut: () => session.end('left'),
  };
}
