import type {StoreApi} from 'zustand';
import type {Core} from '../core/createCore';
import {createOutbox, type Outbox} from './outbox';
import {createProfile, type Profile} from './profile';
import {createRealtime, type Realtime} from './realtime';
import {createSession, type Session, type SessionState} from './session';

export interface Account extends Pick<
  Session,
  'call' | 'onSignIn' | 'onSignOut' | 'begin'
> {
  session: StoreApi<SessionState>;
  outbox: Outbox;
  realtime: Realtime;
  changeProfile: Profile['change'];
}

export function createAccount(core: Core): Account {
  const session = createSession(core);
  const outbox = createOutbox(core, session);
  const profile = createProfile(core, session, outbox);
  const realtime = createRealtime(core, session);

  realtime.onConnect(() => void outbox.flush());
  realtime.on('session:ready', () => void profile.refresh());

  return {
    session: session.store,
    call: session.call,
    begin: session.begin,
    onSignIn: session.onSignIn,
    onSignOut: session.onSignOut,
    outbox,
    realtime,
    changeProfile: profile.change,
  };
}
