// Runs a trip: it feeds fixes to the pure rules in shared/guidance, and speaks
// or notifies what they decide, whether or not a screen is shown.
import {createStore, type StoreApi} from 'zustand';
import type {Fix} from '../../../shared/geo/types';
import {guide, loseSignal, withAdvice} from '../../../shared/guidance/guide';
import {reminder} from '../../../shared/guidance/instructions';
import {currentNews} from '../../../shared/guidance/news';
import {
  beginTrip,
  moveDestination,
  replan,
  resumeTrip,
  skipStop,
} from '../../../shared/guidance/trip';
import type {
  GuidanceEvent,
  GuidanceUpdate,
  Surroundings,
  TripState,
} from '../../../shared/guidance/types';
import type {Route} from '../../../shared/routing/types';
import {HOUR_MS, SECOND_MS} from '../../../shared/time/durations';
import {
  endingText,
  newsSentences,
  type Ending,
} from '../../wording/guidanceNews';
import type {Account} from '../account/createAccount';
import type {Planning} from '../planning/createPlanning';
import {createAnnouncer} from './announcer';
import {latestEnd, personAt, watchPerson, type PeopleNeeds} from './people';
import {createRehearsal, type Rehearsal} from './rehearsal';
import {
  goalOf,
  isSaveDue,
  liveTrip,
  openSavedGuidance,
  saveTrip,
  type TripPlan,
} from './savedTrip';
import {createTracking, type Tracking} from './tracking';

/** Forgotten guidance must not track someone for ever. */
const LONGEST_HOURS = 10;
/** The device first hands over its last known position, which may be from another run. */
const STALE_MS = 30 * SECOND_MS;
/** With no fix at all for this long, the signal is lost. */
const SILENCE_MS = 30 * SECOND_MS;

interface State {
  isRunning: boolean;
  /** These two outlast an arrival, until `stop`. The plan has only the stops still to be made. */
  plan: TripPlan | null;
  trip: TripState | null;
  /** Why guidance stopped by itself, in words, until `stop`. */
  ending: string | null;
  canNotify: boolean;
  isSpeechFailing: boolean;
}

export interface Guidance {
  store: StoreApi<State>;
  /** Replaces any guidance under way. */
  start(
    trip: Pick<TripPlan, 'to' | 'options'> & {
      via?: TripPlan['via'];
      route: Route;
    },
  ): void;
  stop(): void;
  /** Speaks the last instruction again, as it stands now. */
  repeat(): void;
  skipStop(): void;
  /** Takes a way round a lift or piste for the rest of this trip. */
  avoid(id: string): void;
  /** Keeps to a lift or piste that is reported closed, and shows that report no more on this trip. */
  keep(id: string): void;
  tracking: Omit<Tracking, 'run'>;
  rehearsal: Rehearsal;
}

export function createGuidance(
  needs: PeopleNeeds & {account: Account; planning: Planning},
): Guidance {
  const {services, position, resorts, language, account, planning} = needs;
  const ended = {isRunning: false, plan: null, trip: null, ending: null};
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
  const rehearsal = createRehearsal(
    position,
    () => store.getState().trip?.progress ?? null,
  );
  let unsaid: GuidanceEvent[] = [];
  let lastFixAt = 0;
  let telling = Promise.resolve();
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;

  function finish(): void {
    rehearsal.turn(false);
    clearTimeout(silenceTimer);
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

  function sentencesOf(events: GuidanceEvent[]): string[] {
    const {plan, trip} = store.getState();
    const {pkg} = resorts.store.getState();
    const {intl} = language.store.getState();
    if (!pkg || !plan || !trip) return [];
    return newsSentences(intl, currentNews(events, trip), {pkg, ...plan});
  }

  async function tell(): Promise<void> {
    const events = unsaid.splice(0);
    const sentences = sentencesOf(events);
    if (sentences.length === 0) return announcer.checkSpeech();
    await announcer.announce(sentences, events.some(isUrgent));
  }

  /** Makes one change to the trip, saves what a restart would need, and tells the skier. */
  function apply(
    change: (trip: TripState, surroundings: Surroundings) => GuidanceUpdate,
    newPlan?: TripPlan,
  ): void {
    const {trip, plan: oldPlan} = store.getState();
    const plan = newPlan ?? oldPlan;
    const {pkg} = resorts.store.getState();
    if (!trip || !plan || !pkg) return;
    const conditions = planning.conditions(plan.options);
    const {state, events} = change(trip, {pkg, conditions});
    const made = plan.via.length - state.goal.via.length;
    const rest = made > 0 ? {...plan, via: plan.via.slice(made)} : plan;
    store.setState({trip: state, plan: rest});
    unsaid.push(...events);
    // This waits for the rest of a batch of fixes, which may overtake what is to be said.
    telling = Promise.resolve().then(tell);

    if (state.status === 'arrived') {
      finish();
      stopTrackingAfter(telling);
    } else if (events.length > 0 || rest !== oldPlan || isSaveDue(saved)) {
      saveTrip(saved, rest, pkg.resort.id, state);
    }
  }

  /** iOS suspends the app soon after its fixes stop, so the last words go first. */
  function stopTrackingAfter(lastWords: Promise<void>): void {
    telling = lastWords.then(async () => {
      if (!store.getState().isRunning) await tracking.run(false);
    });
  }

  /** Android pauses this timer in the background, where only weak fixes are noticed. */
  function expectFix(): void {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(() => apply(loseSignal), SILENCE_MS);
  }

  function follow(fix: Fix): void {
    const {trip} = store.getState();
    const stored = saved.getState().trip;
    if (!trip || !stored) return;
    const now = Date.now();
    if (now - stored.startedAt > LONGEST_HOURS * HOUR_MS)
      return stopAloud('expired');
    // Old fixes that follow each other closely are fresh ones, on a phone whose clock is wrong.
    const isLeftOver = now - fix.at > STALE_MS && fix.at - lastFixAt > STALE_MS;
    lastFixAt = fix.at;
    if (isLeftOver && trip.track.trail.length === 0) return;
    expectFix();
    apply((state, surroundings) => guide(state, fix, surroundings));
  }

  function planAgain(newPlan?: TripPlan): void {
    apply(
      (state, surroundings) => replan(state, 'asked', surroundings),
      newPlan,
    );
  }

  function followPerson(): void {
    const {plan, trip} = store.getState();
    if (!plan || !personAt(plan.to)) return;
    if (trip?.status === 'arrived' && plan.to.kind === 'friend') return;
    const to = latestEnd(needs, plan.to);
    if (to.lat === plan.to.lat && to.lng === plan.to.lng) return;
    apply((state, surroundings) => moveDestination(state, to, surroundings), {
      ...plan,
      to,
    });
    // A correction has undone the arrival.
    if (!store.getState().isRunning && saved.getState().trip) void run();
  }

  function stopAloud(why: Ending): void {
    const {intl} = language.store.getState();
    const ending = endingText(intl, why, LONGEST_HOURS);
    finish();
    store.setState({...ended, ending});
    stopTrackingAfter(announcer.announce([ending], true));
  }

  function run(): Promise<void> {
    store.setState({isRunning: true, ending: null});
    expectFix();
    return tracking.run(true);
  }

  function resume(): void {
    // Guidance may have been started while the resort was opening.
    if (store.getState().isRunning) return;
    const stored = liveTrip(saved, resorts.store.getState().pkg?.resort.id);
    if (!stored) return stop();
    const {to, via, options, keptIds, told, warnedIds} = stored;
    const plan = {to, via, options, keptIds};
    store.setState({plan, trip: resumeTrip(goalOf(plan), told, warnedIds)});
    void run();
    followPerson();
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
    if (!before.pkg || pkg === before.pkg) return;
    const {isRunning} = store.getState();
    if (pkg?.resort.id === before.pkg.resort.id) {
      // The route's pistes may be gone from an updated map.
      if (isRunning) planAgain();
      return;
    }
    if (isRunning) {
      const {intl} = language.store.getState();
      needs.notices.show(
        endingText(intl, 'leftResort', LONGEST_HOURS),
        'warning',
      );
    }
    stop();
  });

  needs.social.reportedClosed.subscribe(() => {
    if (!store.getState().isRunning) return;
    apply((state, surroundings) =>
      withAdvice({state, events: []}, surroundings),
    );
  });
  watchPerson(needs, {
    destination: () => (store.getState().plan ?? saved.getState().trip)?.to,
    onNews: followPerson,
    onEnd: why => (store.getState().isRunning ? stopAloud(why) : stop()),
  });
  account.onSignOut(reason => {
    if (reason !== 'lapsed') stop();
  });

  return {
    store,
    stop,
    tracking,
    rehearsal,
    start({route, to, via = [], options}) {
      if (!resorts.store.getState().pkg) return;
      const plan = {
        to,
        via,
        options: {...options, maxDifficulty: route.maxDifficulty},
        keptIds: [],
      };
      const goal = goalOf(plan);
      unsaid = [];
      lastFixAt = 0;
      finish();
      store.setState({plan, trip: resumeTrip(goal, [])});
      // Android starts the task only while no permission dialog covers the app.
      void announcer
        .register(run())
        .then(canNotify => store.setState({canNotify}));
      apply((_, surroundings) => beginTrip(goal, route, surroundings));
      const {fix} = position.store.getState();
      if (fix) follow(fix);
      followPerson();
    },
    repeat() {
      const {trip} = store.getState();
      const sentences = trip ? sentencesOf(reminder(trip)) : [];
      if (sentences.length > 0) void announcer.speak(sentences);
    },
    skipStop: () => apply(skipStop),
    keep(id) {
      const {plan} = store.getState();
      if (!plan) return;
      const keptIds = [...plan.keptIds, id];
      apply(state => ({state, events: []}), {...plan, keptIds});
    },
    avoid(id) {
      const {plan} = store.getState();
      if (!plan) return;
      const {avoidedIds = [], exemptIds = []} = plan.options;
      const options = {
        ...plan.options,
        avoidedIds: [...avoidedIds, id],
        exemptIds: exemptIds.filter(other => other !== id),
      };
      planAgain({...plan, options});
    },
  };
}

/** What may cut short whatever is being said. */
function isUrgent(event: GuidanceEvent): boolean {
  if (event.type === 'instruction') return event.stage === 'near';
  return event.type !== 'reported';
}
