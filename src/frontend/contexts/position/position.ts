import EventEmitter from 'eventemitter3';
import {createStore, type StoreApi} from 'zustand';
import type {Fix, Spot} from '../../../shared/geo/types';
import type {Services} from '../../services/createServices';
import type {LocationAccess} from '../../services/location/types';
import type {Unsubscribe} from '../../services/types';

const PRETEND_ACCURACY_M = 5;
const PRETEND_REPEAT_MS = 1000;

export interface PositionState extends LocationAccess {
  /** Where the app takes the skier to be: the pretend position if there is one, else `realFix`. */
  fix: Fix | null;
  /** The device's latest fix, which may be old. */
  realFix: Fix | null;
  isPretend: boolean;
}

type PretendSpot = Spot & Partial<Pick<Fix, 'headingDeg' | 'speedMps'>>;

export interface Position {
  store: StoreApi<PositionState>;
  /** The one watcher runs while anything holds it and the app is on screen. */
  hold(): Unsubscribe;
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
}: Services): Position {
  const store = createStore<PositionState>(() => ({
    permission: 'unasked',
    servicesOn: true,
    fix: null,
    realFix: null,
    isPretend: false,
  }));
  const events = new EventEmitter<{fix: [Fix]}>();
  let holders = 0;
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
    const access = await location.access();
    const isAllowed = ['precise', 'approximate'].includes(access.permission);
    store.setState(({fix, isPretend}) =>
      isAllowed
        ? access
        : {...access, realFix: null, fix: isPretend ? fix : null},
    );
    if (!isAllowed || holders === 0 || !lifecycle.isForeground()) {
      stopWatching?.();
      stopWatching = null;
    } else if (!stopWatching) {
      const lastKnown = await location.lastKnown().catch(() => null);
      if (lastKnown) receive(lastKnown);
      stopWatching = await location.watch(receive, () => void settle());
    }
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
    hold() {
      holders += 1;
      void settle();
      return () => {
        holders -= 1;
        void settle();
      };
    },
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
