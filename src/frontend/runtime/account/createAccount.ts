// Who is signed in, and their link with the server: the session, the socket,
// writes that wait for a connection, and the account's deletion.
import {defineMessages} from 'react-intl';
import type {StoreApi} from 'zustand';
import type {DeviceContents} from '../../../shared/privacy/deviceData';
import type {Core} from '../core/createCore';
import {createDepartures, type Departures} from './departures';
import {createErasure, type Erasure} from './erasure';
import {notifyOfLapse} from './lapseNotice';
import {createMirror, type Mirror, type MirrorSource} from './mirror';
import {createOutbox, type Outbox} from './outbox';
import {openOutboxStore} from './outboxEntry';
import {phoneContents} from './phoneContents';
import {createProfile, type Profile} from './profile';
import {createRealtime, type Realtime} from './realtime';
import {createSession, type Session, type SessionState} from './session';
import {createSignInActions, type SignInActions} from './signIn';

const m = defineMessages({
  erasedLate: {
    id: 'erasure.erasedLate',
    defaultMessage: 'Your deleted account is now erased from our server too.',
  },
});

export interface Account
  extends
    Pick<Session, 'call' | 'onSignIn' | 'onSignOut' | 'begin'>,
    SignInActions {
  session: StoreApi<SessionState>;
  outbox: Outbox;
  realtime: Realtime;
  mirror<State extends object>(source: MirrorSource<State>): Mirror<State>;
  erasure: Erasure;
  departures: Departures;
  changeProfile: Profile['change'];
  refreshProfile: Profile['refresh'];
  /** Includes secrets and other people's data: `deviceData` gives what may be shown. */
  phoneContents(): DeviceContents;
}

export function createAccount(core: Core): Account {
  const {queryClient, notices, language, services} = core;
  const session = createSession(core);
  const queue = openOutboxStore(core.stores);
  // This finishes an interrupted wipe, so it comes before anything that could send or show data.
  const erasure = createErasure(core, session, queue, () =>
    notices.show(language.store.getState().intl.formatMessage(m.erasedLate)),
  );
  const outbox = createOutbox(core, session, queue);
  const departures = createDepartures(core, session, outbox);
  const realtime = createRealtime(core, session);
  const profile = createProfile(core, session, outbox, realtime);

  realtime.onConnect(() => {
    void outbox.flush();
    void erasure.settle();
    void departures.settle();
    erasure.checkLapse();
  });
  realtime.on('session:ended', ({reason}) => {
    if (reason === 'deleted') erasure.afterDeletionElsewhere();
    else session.refuse(session.token());
  });
  notifyOfLapse(core, session);
  session.onSignIn(() => void queryClient.invalidateQueries());
  session.onSignOut(() => {
    services.dataExport.discard();
    queryClient.getMutationCache().clear();
    queryClient.removeQueries({predicate: query => !query.getObserversCount()});
    void queryClient.resetQueries();
  });

  return {
    ...createSignInActions(core, session, erasure),
    session: session.store,
    call: session.call,
    begin: session.begin,
    onSignIn: session.onSignIn,
    onSignOut: session.onSignOut,
    outbox,
    realtime,
    mirror: source => createMirror(core, session, realtime, source),
    erasure,
    departures,
    changeProfile: profile.change,
    phoneContents: () => phoneContents(core, session, outbox, departures),
    refreshProfile: profile.refresh,
  };
}
