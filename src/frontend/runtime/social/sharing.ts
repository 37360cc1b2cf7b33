import type {StoreApi} from 'zustand';
import type {FriendList} from '../../../shared/contracts/friends';
import type {Fix} from '../../../shared/geo/types';
import {CATALOGUE} from '../../../shared/resort/catalogue';
import type {ResortInfo} from '../../../shared/resort/model';
import {POSITION_FRESH_MS} from '../../../shared/rules/friends';
import {
  fixRefusal,
  isUploadDue,
  resortAt,
  sharerRefusal,
  UPLOAD_INTERVAL_MS,
} from '../../../shared/rules/positionSharing';
import type {Unsubscribe} from '../../services/types';
import type {Account} from '../account/createAccount';
import type {Core} from '../core/createCore';
import {unsentRemovals} from './unsentRemovals';

export interface Sharing {
  /** The ski areas that this phone knows of. No position outside them leaves it. */
  areas(): ResortInfo[];
}

/** Uploads the position for friends. Fixes drive it, since Android pauses timers in the background. */
export function createSharing(
  {
    account,
    clock,
    position,
    resorts,
    services: {lifecycle},
  }: Core & {account: Account},
  friends: StoreApi<FriendList>,
): Sharing {
  const {outbox, realtime, session} = account;
  let release: Unsubscribe | null = null;
  let lastUploadAt: number | null = null;
  let lastSent: Fix | null = null;
  let resumedAt = 0;
  let turnTimer: ReturnType<typeof setTimeout> | undefined;

  const areas = (): ResortInfo[] => [
    ...Object.values(resorts.library.getState().downloaded),
    ...CATALOGUE,
  ];

  /** A fix may be stamped by the phone's clock or with the satellites' time, which is the server's. */
  const ageOf = ({at}: Fix): number =>
    Math.min(Math.abs(Date.now() - at), Math.abs(clock.now() - at));

  /** Too old to be of use, or from a pause, which must stay private. */
  function isStale(fix: Fix): boolean {
    const sinceResumeMs =
      Math.abs(Date.now() - resumedAt) + UPLOAD_INTERVAL_MS.foreground;
    return ageOf(fix) > Math.min(POSITION_FRESH_MS, sinceResumeMs);
  }

  /** Until it knows of a removal, the server would show the position to that person too. */
  const isServerBehind = (): boolean =>
    unsentRemovals(outbox, 'removeFriend', 'block').length > 0 ||
    outbox
      .entries('updateMe')
      .some(
        ({input, refusal}) => !refusal && input.body.sharingPaused === false,
      );

  function upload(fix: Fix): void {
    const {lat, lng, altitudeM, accuracyM, at} = fix;
    const resort = resortAt(areas(), fix, resorts.library.getState().currentId);
    if (!resort) return;
    const body = {
      lat,
      lng,
      altitudeM,
      accuracyM,
      resortId: resort.id,
      at,
      ageMs: ageOf(fix),
    };
    lastUploadAt = Date.now();
    lastSent = fix;
    // A position that does not arrive is dropped: the next one is better.
    if (realtime.store.getState().isConnected)
      void realtime.emit('position:update', body);
    else account.call('sharePosition', {body}).catch(() => undefined);
  }

  function offerLatest(mode: keyof typeof UPLOAD_INTERVAL_MS): void {
    clearTimeout(turnTimer);
    const {fix} = position.store.getState();
    if (!release || !fix || fix === lastSent || isServerBehind()) return;
    if (fixRefusal(fix, areas()) || isStale(fix)) return;
    // Only a background task does without the socket.
    if (mode === 'foreground' && !realtime.store.getState().isConnected) return;
    if (isUploadDue(lastUploadAt, Date.now(), mode)) return upload(fix);
    // A device may fall silent once the skier stops, and friends must still learn where.
    const waitMs =
      (lastUploadAt ?? 0) + UPLOAD_INTERVAL_MS.foreground - Date.now();
    if (mode === 'foreground') turnTimer = setTimeout(offerIfInUse, waitMs);
  }

  function offerIfInUse(): void {
    if (lifecycle.isForeground()) offerLatest('foreground');
  }

  function afterFix(): void {
    if (lifecycle.isForeground()) offerLatest('foreground');
    // The watcher stops in the background, so a real fix there comes from guidance.
    else if (!position.store.getState().isPretend) offerLatest('background');
  }

  function matchToNeed(): void {
    const {user} = session.getState();
    const hasFriends = friends.getState().friends.length > 0;
    const isWanted = user !== null && !sharerRefusal({...user, hasFriends});
    if (isWanted === (release !== null)) return;
    release?.();
    release = isWanted ? position.hold() : null;
    lastUploadAt = null;
    lastSent = null;
    offerIfInUse();
  }

  session.subscribe(({user}, before) => {
    if (before.user?.sharingPaused && !user?.sharingPaused)
      resumedAt = Date.now();
    matchToNeed();
  });
  friends.subscribe(matchToNeed);
  // Background fixes come in batches, of which only the last is worth sending.
  position.onFix(() => void Promise.resolve().then(afterFix));
  realtime.onConnect(offerIfInUse);
  for (const write of ['updateMe', 'removeFriend', 'block'] as const)
    outbox.onOutcome(write, offerIfInUse);
  matchToNeed();

  return {areas};
}
