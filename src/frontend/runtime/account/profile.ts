import type {ProfileChange, User} from '../../../shared/contracts/accounts';
import {DAY_MS} from '../../../shared/time/durations';
import type {Core} from '../core/createCore';
import type {Outbox} from './outbox';
import type {Session} from './session';

export interface Profile {
  /** Takes effect on the phone at once, and reaches the server through the outbox. */
  change(changes: ProfileChange): void;
  /** Fetches the profile, and renews the sign-in about once a day. Never rejects. */
  refresh(): Promise<void>;
}

export function createProfile(
  {preferences}: Core,
  session: Session,
  outbox: Outbox,
): Profile {
  let edits = 0;
  let refreshing: Promise<void> | null = null;

  const unsent = (): ProfileChange =>
    Object.assign(
      {},
      ...outbox
        .entries('updateMe')
        .filter(({refusal}) => refusal === null)
        .map(({input}) => input.body),
    ) as ProfileChange;

  function adopt(fromServer: User): void {
    const user = {...fromServer, ...unsent()};
    session.store.setState({user});
    preferences.change({level: user.level});
  }

  function change(changes: ProfileChange): void {
    const {user} = session.store.getState();
    if (!user) return;
    edits += 1;
    outbox.enqueue('updateMe', {body: {...unsent(), ...changes}}, 'profile');
    session.store.setState({user: {...user, ...changes}});
  }

  async function fetchProfile(): Promise<void> {
    const {renewedAt} = session.store.getState();
    if (Math.abs(Date.now() - (renewedAt ?? 0)) > DAY_MS)
      session.renew((await session.call('refresh', {})).token);
    const editsBefore = edits;
    const user = await session.call('getMe', {});
    // An answer from before the latest change would undo it, and resume a paused sharing.
    if (edits === editsBefore) adopt(user);
  }

  function refresh(): Promise<void> {
    refreshing ??= fetchProfile()
      .catch(() => undefined)
      .finally(() => (refreshing = null));
    return refreshing;
  }

  session.onSignIn(adopt);
  outbox.onOutcome('updateMe', ({answer}) => {
    edits += 1;
    if (answer) adopt(answer);
    else void refresh();
  });
  preferences.store.subscribe(({level}) => {
    if (level !== session.store.getState().user?.level) change({level});
  });

  return {change, refresh};
}
