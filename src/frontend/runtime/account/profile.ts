import type {ProfileChange, User} from '../../../shared/contracts/accounts';
import {DAY_MS} from '../../../shared/time/durations';
import type {Core} from '../core/createCore';
import {createMirror, type Edit} from './mirror';
import type {Outbox} from './outbox';
import {entriesOf} from './outboxEntry';
import type {Realtime} from './realtime';
import type {Session, SessionState} from './session';

export interface Profile {
  /** Takes effect on the phone at once, and reaches the server through the outbox. */
  change(changes: ProfileChange): void;
  refresh(): Promise<void>;
}

export function createProfile(
  core: Core,
  session: Session,
  outbox: Outbox,
  realtime: Realtime,
): Profile {
  const {preferences} = core;
  let renewing: Promise<void> | null = null;

  /** A change made while the sign-in has lapsed waits for the next one. */
  function ownerId(): string | null {
    const {user, lapsed} = session.store.getState();
    return (user ?? lapsed)?.id ?? null;
  }

  const unsent = (): ProfileChange =>
    Object.assign(
      {},
      ...entriesOf(outbox.store.getState().entries, 'updateMe', ownerId())
        .filter(({refusal}) => refusal === null)
        .map(({input}) => input.body),
    ) as ProfileChange;

  const adopt =
    (fromServer: User): Edit<SessionState> =>
    () => ({user: {...fromServer, ...unsent()}});

  /** About once a day, and never twice at once: only the later token would work. */
  async function renewSignIn(): Promise<void> {
    const {renewedAt} = session.store.getState();
    if (Math.abs(Date.now() - (renewedAt ?? 0)) <= DAY_MS) return;
    await (renewing ??= session.renew().finally(() => (renewing = null)));
  }

  // The mirror fetches nothing while the profile is unchanged, which may be for weeks.
  realtime.onConnect(() => {
    if (session.token()) renewSignIn().catch(() => undefined);
  });
  // Before the mirror asks, so that its answer has the last word.
  session.onSignIn(user => edit(adopt(user)));
  const {edit, refresh} = createMirror(core, session, realtime, {
    store: session.store,
    subject: 'profile',
    fetch: () =>
      renewSignIn()
        .then(() => session.call('getMe', {}))
        .then(adopt),
  });

  function change(changes: ProfileChange): void {
    if (ownerId() === null) return;
    outbox.enqueue('updateMe', {body: {...unsent(), ...changes}}, 'profile');
    edit(({user}) => ({user: user && {...user, ...changes}}));
  }

  realtime.on('me:changed', ({subject}) => {
    if (subject === 'profile') void refresh();
  });
  outbox.onOutcome('updateMe', ({answer}) => {
    if (answer) edit(adopt(answer));
    else void refresh();
  });
  session.store.subscribe(({user}, before) => {
    if (user && user !== before.user) preferences.change({level: user.level});
  });
  preferences.store.subscribe(({level}, before) => {
    if (
      level !== before.level &&
      level !== session.store.getState().user?.level
    )
      change({level});
  });

  return {change, refresh};
}
