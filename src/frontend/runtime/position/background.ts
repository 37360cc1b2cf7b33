// Keeps fixes coming while the app is off screen. The system gives the app one such task, which
// guidance and an SOS share: it runs while either wants it.
import {createStore, type StoreApi} from 'zustand';
import type {Services} from '../../services/createServices';
import type {Unsubscribe} from '../../services/types';
import type {PositionTracker} from './position';

/** What Android shows while the task runs. */
type Notice = () => {title: string; body: string};

interface Want {
  notice: Notice;
  release?: Unsubscribe;
}

export interface BackgroundFixes {
  /** When it has `failed`, fixes come only while the app is on screen. */
  store: StoreApi<{task: 'off' | 'on' | 'failed'}>;
  /** Gives one feature its switch, which never rejects. It can start the task only on screen. */
  switchFor(notice: Notice): (isWanted: boolean) => Promise<void>;
  /** The system may start the app for a fix alone, and a feature must first say whether it still wants any. */
  waitAtLaunch(isReady: Promise<unknown>): void;
  /** The system keeps the app awake until this work on a batch of fixes is done. */
  waitAfterFixes(work: () => Promise<unknown>): void;
}

export function createBackgroundFixes(
  {backgroundLocation, location, lifecycle}: Services,
  position: PositionTracker,
): BackgroundFixes {
  const store: BackgroundFixes['store'] = createStore(() => ({task: 'off'}));
  const wanted = new Set<Want>();
  const launches: Promise<unknown>[] = [];
  const works: (() => Promise<unknown>)[] = [];
  let started: Notice | null = null;
  let matching = Promise.resolve();

  async function match(): Promise<void> {
    const [first] = wanted;
    if (!first) {
      started = null;
      store.setState({task: 'off'});
      return backgroundLocation.stop();
    }
    // After a restart in the background the system runs the task already, and Android refuses to start it.
    if (first.notice === started || !lifecycle.isForeground()) return;
    const {permission} = await location.access();
    if (permission !== 'precise' && permission !== 'approximate') return;
    await backgroundLocation.start(first.notice());
    started = first.notice;
    store.setState({task: 'on'});
  }

  function settle(): Promise<void> {
    matching = matching
      .then(match)
      .catch(() => store.setState({task: wanted.size > 0 ? 'failed' : 'off'}));
    return matching;
  }

  backgroundLocation.handle(async fixes => {
    await Promise.all(launches);
    // The task may outlive its use if the app was ended before it could stop it.
    if (wanted.size === 0) return settle();
    fixes.forEach(position.receive);
    await Promise.allSettled(works.map(work => work()));
  });

  // Starting again mends a task whose service the system ended, or that had no permission before.
  function mend(): void {
    if (wanted.size === 0) return;
    matching = matching.then(() => void (started = null));
    void settle();
  }
  lifecycle.onForegroundChange(isShown => isShown && mend());
  position.store.subscribe(({permission, servicesOn}, before) => {
    if (permission !== before.permission || servicesOn !== before.servicesOn)
      mend();
  });

  return {
    store,
    switchFor(notice) {
      const want: Want = {notice};
      return isWanted => {
        const {release} = want;
        want.release = isWanted ? position.hold() : undefined;
        release?.();
        if (isWanted) wanted.add(want);
        else wanted.delete(want);
        return settle();
      };
    },
    waitAtLaunch: isReady => void launches.push(isReady),
    waitAfterFixes: work => void works.push(work),
  };
}
