import {createStore, type StoreApi} from 'zustand';
import type {ClientPayload} from '../../../shared/contracts/events';
import type {FriendList} from '../../../shared/contracts/friends';
import type {Fix} from '../../../shared/geo/types';
import type {ResortInfo} from '../../../shared/resort/model';
import {POSITION_FRESH_MS} from '../../../shared/rules/friends';
import {
  fixRefusal,
  isUploadDue,
  resortAt,
  sharerRefusal,
  UPLOAD_INTERVAL_MS,
} from '../../../shared/rules/positionSharing';
import {failureCode, type FailureCode} from '../../services/api/ApiFailure';
import type {Unsubscribe} from '../../services/types';
import type {Account} from '../account/createAccount';
import type {Core} from '../core/createCore';
import {knownResorts} from '../resorts/knownResorts';
import {unsentRemovals} from './unsentRemovals';

export interface Sharing {
  /** What became of the latest upload. `none` until the first since sharing began. */
  store: StoreApi<{upload: 'none' | 'stored' | 'failed'}>;
  /** Too old to be of use, or from a pause, which must stay private. */
  isStale(fix: Fix): boolean;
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
  const store: Sharing['store'] = createStore(() => ({upload: 'none'}));
  let release: Unsubscribe | null = null;
  let lastUploadAt: number | null = null;
  let lastSent: Fix | null = null;
  let resumedAt = 0;
  let turnTimer: ReturnType<typeof setTimeout> | undefined;

  const areas = (): ResortInfo[] => knownResorts(resorts);

  /** A fix may be stamped by the phone's clock or with the satellites' time, which is the server's. */
  const ageOf = ({at}: Fix): number =>
    Math.min(Math.abs(Date.now() - at), Math.abs(clock.now() - at));

  function isStale(fix: Fix): boolean {
    const sinceResumeMs =
      Math.abs(Date.now() - resumedAt) + UPLOAD_INTERVAL_MS.foreground;
    return ageOf(fix) > Math.min(POSITION_FRESH_MS, sinceResumeMs);
  }

  /** The server refuses positions until it knows. */
  const isResumeUnsent = (): boolean =>
    outbox
      .entries('updateMe')
      .some(
        ({input, refusal}) => !refusal && input.body.sharingPaused === false,
      );

  function updateOf(
    fix: Fix,
    resortId: string,
  ): ClientPayload<'position:update'> {
    const {lat, lng, altitudeM, accuracyM, at} = fix;
    return {
      lat,
      lng,
      altitudeM,
      accuracyM,
      resortId,
      at,
      ageMs: ageOf(fix),
      // Until it knows of a removal, the server would show the position to that person too.
      removedFriendIds: unsentRemovals(outbox, 'removeFriend', 'block'),
    };
  }

  /** Gives the refusal, if any. Some networks refuse sockets. Off screen one may be dead, and only a paused timer would tell. */
  async function send(fix: Fix, resortId: string): Promise<FailureCode | null> {
    const reply =
      lifecycle.isForeground() &&
      (await realtime.emit('position:update', updateOf(fix, resortId)));
    if (reply) return reply.ok ? null : reply.error.code;
    // Sharing has stopped meanwhile, or a newer fix has gone.
    if (lastSent !== fix) return null;
    return account
      .call('sharePosition', {body: updateOf(fix, resortId)})
      .then(() => null, failureCode);
  }

  /** A position that does not arrive is not queued: the latest goes in the next turn. */
  async function upload(fix: Fix): Promise<void> {
    const resort = resortAt(areas(), fix, resorts.library.getState().currentId);
    if (!resort) return;
    lastUploadAt = Date.now();
    lastSent = fix;
    const refusal = await send(fix, resort.id);
    if (lastSent !== fix) return;
    store.setState({upload: refusal ? 'failed' : 'stored'});
    if (!refusal) return;
    // With no socket, nothing else tells of a pause on another phone.
    if (refusal === 'sharing_paused') void account.refreshProfile();
    lastSent = null;
    offerIfInUse();
  }

  function offerLatest(mode: keyof typeof UPLOAD_INTERVAL_MS): void {
    clearTimeout(turnTimer);
    const {fix} = position.store.getState();
    if (!release || !fix || fix === lastSent || isResumeUnsent()) return;
    if (fixRefusal(fix, areas()) || isStale(fix)) return;
    if (isUploadDue(lastUploadAt, Date.now(), mode)) return void upload(fix);
    // A device may fall silent once the skier stops, and friends must still learn where.
    const waitMs =
      (lastUploadAt ?? 0) + UPLOAD_INTERVAL_MS.foreground - Date.now();
    if (mode === 'foreground') turnTimer = setTimeout(offerIfInUse, waitMs);
  }

  /** Whatever stood in its way may have gone, so a failed upload need not wait for its turn. */
  function offerAgain(): void {
    if (store.getState().upload === 'failed') lastUploadAt = null;
    offerIfInUse();
  }

  function offerIfInUse(): void {
    if (lifecycle.isForeground()) offerLatest('foreground');
  }

  function afterFix(): void {
    if (lifecycle.isForeground()) offerLatest('foreground');
    // The watcher stops in the background, so a real fix there comes from guidance or an SOS.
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
    store.setState({upload: 'none'});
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
  realtime.onConnect(offerAgain);
  outbox.onOutcome('updateMe', offerAgain);
  matchToNeed();

  return {store, isStale, areas};
}
