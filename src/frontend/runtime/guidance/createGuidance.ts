// Runs a trip: it feeds fixes to the pure rules in shared/guidance, and speaks
// or notifies what they decide, whether or not a screen is shown.
import {defineMessages, type MessageDescriptor} from 'react-intl';
import {createStore, type StoreApi} from 'zustand';
import type {Fix} from '../../../shared/geo/types';
import {awaitRoute} from '../../../shared/guidance/awaitRoute';
import {beginGuidance, guide} from '../../../shared/guidance/guide';
import {currentNews} from '../../../shared/guidance/news';
import type {
  GuidanceEvent,
  GuidanceState,
  GuidanceUpdate,
} from '../../../shared/guidance/types';
import type {Route} from '../../../shared/routing/types';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../shared/time/durations';
import {eventSentences} from '../../wording/guidanceWords';
import type {RouteEnd} from '../../lib/routeEnd';
import type {Account} from '../account/createAccount';
import type {Social} from '../social/createSocial';
import {onFriendGone} from '../social/onFriendGone';
import type {Core} from '../core/createCore';
import type {RouteOptions} from '../planning/conditions';
import type {Planning} from '../planning/createPlanning';
import {createAnnouncer} from './announcer';
import {createRehearsal, type Rehearsal} from './rehearsal';
import {openSavedGuidance} from './savedTrip';
import {createTracking, type Tracking} from './tracking';

const m = defineMessages({
  expired: {
    id: 'guidance.expired',
    defaultMessage: 'Guidance has been on for {hours} hours, and has stopped.',
  },
  leftResort: {
    id: 'guidance.leftResort',
    defaultMessage: 'Guidance has stopped, as its ski area is no longer open.',
  },
  friendGone: {
    id: 'guidance.friendGone',
    defaultMessage:
      'Guidance has stopped, as this person is no longer your friend.',
  },
});

/** Forgotten guidance must not track someone for ever. */
const LONGEST_HOURS = 10;
/** After a longer break, nobody expects guidance to speak up again. */
const RESUMES_WITHIN_MS = 30 * MINUTE_MS;
const HEARTBEAT_MS = 5 * MINUTE_MS;
/** The device first hands over its last known position, which may be from another run. */
const STALE_MS = 30 * SECOND_MS;

interface State {
  isRunning: boolean;
  /** These two outlast an arrival, until `stop`. */
  to: RouteEnd | null;
  progress: GuidanceState | null;
  canNotify: boolean;
  isSpeechFailing: boolean;
}

export interface Guidance {
  store: StoreApi<State>;
  /** Replaces any guidance under way. */
  start(trip: {route: Route; to: RouteEnd; options: RouteOptions}): void;
  stop(): void;
  tracking: Omit<Tracking, 'run'>;
  rehearsal: Rehearsal;
}

export function createGuidance(
  needs: Core & {account: Account; planning: Planning; social: Social},
): Guidance {
  const {services, position, resorts, language, account, planning} = needs;
  const ended = {isRunning: false, to: null, progress: null};
  const store = createStore<State>(() => ({
    ...ended,
    canNotify: true,
    isSpeechFailing: false,
  }));
  const saved = openSavedGuidance(needs.stores);
  const tracking = createTracking(needs, saved);
  const announcer = createAnnouncer(needs, isSpeechFailing =>
    store.setState({isSpeechFailing}),
  );
  const rehearsal = createRehearsal(position, () => store.getState().progress);
  let unsaid: GuidanceEvent[] = [];
  let lastFixAt = 0;
  let telling = Promise.resolve();

  function finish(): void {
    rehearsal.turn(false);
    if (saved.getState().trip) saved.setState({trip: null});
    store.setState({isRunning: false});
  }

  function stop(): void {
    unsaid = [];
    finish();
    store.setState(ended);
    announcer.silence();
    void tracking.run(false);
  }

  async function tell(): Promise<void> {
    const {progress} = store.getState();
    const resort = resorts.store.getState().pkg?.resort;
    const news = progress ? currentNews(unsaid.splice(0), progress) : [];
    if (!resort || news.length === 0) return announcer.checkSpeech();
    const {intl} = language.store.getState();
    await announcer.announce(
      news.flatMap(event => eventSentences(intl, event, resort)),
      news.some(
        event => event.type !== 'instruction' || event.stage === 'near',
      ),
    );
  }

  function take({state, events}: GuidanceUpdate): void {
    store.setState({progress: state});
    unsaid.push(...events);
    // This waits for the rest of a batch of fixes, which may overtake what is to be said.
    telling = Promise.resolve().then(tell);
    if (!state.hasArrived) return;
    finish();
    stopTrackingAfter(telling);
  }

  /** iOS suspends the app soon after its fixes stop, so the last words go first. */
  function stopTrackingAfter(lastWords: Promise<void>): void {
    telling = lastWords.then(async () => {
      if (!store.getState().isRunning) await tracking.run(false);
    });
  }

  function follow(fix: Fix): void {
    const {progress} = store.getState();
    const {trip} = saved.getState();
    const {pkg} = resorts.store.getState();
    if (!trip || !progress || !pkg) return;
    const now = Date.now();
    if (now - trip.startedAt > LONGEST_HOURS * HOUR_MS)
      return stopAloud(m.expired);
    // Old fixes that follow each other closely are fresh ones, on a phone whose clock is wrong.
    const isLeftOver = now - fix.at > STALE_MS && fix.at - lastFixAt > STALE_MS;
    lastFixAt = fix.at;
    if (isLeftOver && progress.trail.length === 0) return;

    const conditions = planning.conditions(trip.options);
    const outcome = guide(progress, fix, {pkg, conditions});
    const {told} = outcome.state;
    if (outcome.events.length > 0 || now - trip.aliveAt > HEARTBEAT_MS) {
      saved.setState({trip: {...trip, told, aliveAt: now}});
    }
    take(outcome);
  }

  function stopAloud(why: MessageDescriptor): void {
    finish();
    store.setState(ended);
    const {formatMessage} = language.store.getState().intl;
    const words = formatMessage(why, {hours: LONGEST_HOURS});
    stopTrackingAfter(announcer.announce([words], true));
  }

  function resume(): void {
    // Guidance may have been started while the resort was opening.
    if (store.getState().isRunning) return;
    const {trip} = saved.getState();
    const isLive =
      trip !== null &&
      trip.resortId === resorts.store.getState().pkg?.resort.id &&
      Date.now() - trip.aliveAt < RESUMES_WITHIN_MS;
    if (!isLive) return stop();
    const progress = awaitRoute(trip.to, trip.told);
    store.setState({isRunning: true, to: trip.to, progress});
    void tracking.run(true);
    recheckNotifications();
  }

  function recheckNotifications(): void {
    void services.notifier
      .isAllowed()
      .then(canNotify => store.setState({canNotify}));
  }

  needs.background.waitAtLaunch(resorts.restored.then(resume));
  needs.background.waitAfterFixes(() => telling);
  position.onFix(follow);
  services.lifecycle.onForegroundChange(
    isShown => isShown && store.getState().isRunning && recheckNotifications(),
  );
  resorts.store.subscribe(({pkg}, before) => {
    if (!before.pkg || pkg?.resort.id === before.pkg.resort.id) return;
    if (store.getState().isRunning) {
      const {intl} = language.store.getState();
      needs.notices.show(intl.formatMessage(m.leftResort), 'warning');
    }
    stop();
  });

  // A route to a friend holds their name and position, which go when they do.
  const friendId = (): string | undefined => {
    const to = store.getState().to ?? saved.getState().trip?.to;
    return to?.kind === 'friend' || to?.kind === 'sos' ? to.id : undefined;
  };
  onFriendGone(needs.social, userId => {
    if (userId !== friendId()) return;
    if (store.getState().isRunning) stopAloud(m.friendGone);
    else stop();
  });
  account.onSignOut(reason => {
    if (reason !== 'lapsed') stop();
  });

  return {
    store,
    stop,
    tracking,
    rehearsal,
    start({route, to: end, options}) {
      const {pkg} = resorts.store.getState();
      if (!pkg) return;
      const {kind, id, name, lat, lng, altitudeM} = end;
      const to = {kind, id, name, lat, lng, altitudeM};
      const now = Date.now();
      unsaid = [];
      lastFixAt = 0;
      rehearsal.turn(false);
      saved.setState({
        trip: {
          resortId: pkg.resort.id,
          to,
          options: {...options, maxDifficulty: route.maxDifficulty},
          startedAt: now,
          aliveAt: now,
          told: [],
        },
      });
      store.setState({isRunning: true, to});
      // Android starts the task only while no permission dialog covers the app.
      const isTracked = tracking.run(true);
      void announcer
        .register(isTracked)
        .then(canNotify => store.setState({canNotify}));
      take(beginGuidance(pkg, route, to));
      const {fix} = position.store.getState();
      if (fix) follow(fix);
    },
  };
}
