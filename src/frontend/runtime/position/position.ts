// Where the skier is. The GPS runs only while something watches it, and all
// watchers share it.
import EventEmitter from 'eventemitter3';
import {createStore, type StoreApi} from 'zustand';
import type {Fix, Spot} from '../../../shared/geo/types';
import type {Services} from '../../services/createServices';
import type {LocationAccess} from '../../services/location/types';
import type {Unsubscribe} from '../../services/types';
import {createCompass, type Compass} from './compass';

const PRETEND_ACCURACY_M = 5;
const PRETEND_REPEAT_MS = 1000;
/** Android's quick settings switch location on and off without telling the app. */
const RECHECK_MS = 5000;

export interface PositionState extends LocationAccess {
  /** Where the app takes the skier to be: the pretend position if there is one, else `realFix`. */
  fix: Fix | null;
  /** The device's latest fix, which may be old. */
  realFix: Fix | null;
  isPretend: boolean;
  /** False until the system has first been asked about access. */
  isKnown: boolean;
}

type PretendSpot = Spot & Partial<Pick<Fix, 'headingDeg' | 'speedMps'>>;

export interface PositionTracker {
  store: StoreApi<PositionState>;
  /** The one watcher runs while anything holds it and the app is on screen. */
  hold(): Unsubscribe;
  compass: Compass['store'];
  /** The same, with the compass running too. */
  holdWithCompass(): Unsubscribe;
  /** Every new value of `fix`, in order, from the watcher, the background task or pretending. */
  onFix(listener: (fix: Fix) => void): Unsubscribe;
  /** Takes a real fix. One that is no newer than the latest is ignored. */
  receive(fix: Fix): void;
  requestPermission(): Promise<void>;
  /** Null returns to the real position. Does nothing in release builds for phones. */
  pretend(spot: PretendSpot | null): void;
}

export function createPosition({
  location,
  lifecycle,
  config,
}: Services): PositionTracker {
  const store = createStore<PositionState>(() => ({
    permission: 'unasked',
    servicesOn: true,
    fix: null,
    realFix: null,
    isPretend: false,
    isKnown: false,
  }));
  const events = new EventEmitter<{fix: [Fix]}>();
  const compass = createCompass(location);
  const holders = {fixes: 0, compass: 0};
  let recheckTimer: ReturnType<typeof setTimeout> | undefined;
  let stopWatching: Unsubscribe | null = null;
  let settling = Promise.resolve();
  let pretendTimer: ReturnType<typeof setInterval> | undefined;

  function publish(fix: Fix): void {
    store.setState({fix});
    events.emit('fix', fix);
  }

  function receive(fix: Fix): void {
    const {realFix, isPretend} = store.getState();
    // A latest fix from the future means that the clock was set back.
    if (realFix && fix.at <= realFix.at && realFix.at <= Date.now()) return;
    store.setState({realFix: fix});
    if (!isPretend) publish(fix);
  }

  async function matchWatcherToNeed(): Promise<void> {
    const access = {...(await location.access()), isKnown: true};
    const isAllowed = ['precise', 'approximate'].includes(access.permission);
    store.setState(({fix, isPretend}) =>
      isAllowed
        ? access
        : {...access, realFix: null, fix: isPretend ? fix : null},
    );
    const isNeeded = isAllowed && holders.fixes > 0 && lifecycle.isForeground();
    clearTimeout(recheckTimer);
    if (isNeeded) recheckWhenSilent();
    await compass.run(isNeeded && holders.compass > 0);
    if (!isNeeded || !access.servicesOn) {
      stopWatching?.();
      stopWatching = null;
    } else if (!stopWatching) {
      const lastKnown = await location.lastKnown().catch(() => null);
      if (lastKnown) receive(lastKnown);
      stopWatching = await location.watch(receive, () => void settle());
    }
  }

  function recheckWhenSilent(): void {
    const {realFix} = store.getState();
    recheckTimer = setTimeout(() => {
      if (store.getState().realFix === realFix) void settle();
      else recheckWhenSilent();
    }, RECHECK_MS);
  }

  function hold(...needs: (keyof typeof holders)[]): Unsubscribe {
    const count = (change: number): void => {
      for (const need of needs) holders[need] += change;
      void settle();
    };
    count(1);
    return () => count(-1);
  }

  function settle(): Promise<void> {
    // Watching fails while location services are off; the next change tries again.
    settling = settling.then(matchWatcherToNeed).catch(() => undefined);
    return settling;
  }

  lifecycle.onForegroundChange(() => void settle());

  return {
    store,
    receive,
    compass: compass.store,
    hold: () => hold('fixes'),
    holdWithCompass: () => hold('fixes', 'compass'),
    onFix(listener) {
      events.on('fix', listener);
      return () => void events.off('fix', listener);
    },
    async requestPermission() {
      await location.request();
      await settle();
    },
    pretend(spot) {
      if (!config.allowsPretendPosition) return;
      clearInterval(pretendTimer);
      store.setState(({realFix, fix}) => ({
        isPretend: spot !== null,
        fix: spot ? fix : realFix,
      }));
      if (!spot) return;
      const repeat = (): void =>
        publish({
          lat: spot.lat,
          lng: spot.lng,
          altitudeM: spot.altitudeM ?? null,
          accuracyM: PRETEND_ACCURACY_M,
          headingDeg: spot.headingDeg ?? null,
          speedMps: spot.speedMps ?? null,
          at: Date.now(),
        });
      pretendTimer = setInterval(repeat, PRETEND_REPEAT_MS);
      repeat();
    },
  };
}
