import {defineMessages} from 'react-intl';
import {createStore, type StoreApi} from 'zustand';
import type {Unsubscribe} from '../../services/types';
import type {Core} from '../core/createCore';
import type {SavedGuidance} from './savedTrip';

const m = defineMessages({
  title: {id: 'tracking.title', defaultMessage: 'Guidance is on'},
  body: {
    id: 'tracking.body',
    defaultMessage: 'Ski Guide uses your location until you arrive or stop it.',
  },
});

interface TrackingState {
  /** Fixes could not be started, so they come only while the app is on screen. */
  hasFailed: boolean;
  offersAlways: boolean;
}

export interface Tracking {
  store: StoreApi<TrackingState>;
  /** Runs fixes in the background, or stops them. Never rejects. */
  run(isWanted: boolean): Promise<void>;
  /** The offer of "Always" is made once, as guidance does not depend on it. */
  answerAlways(isWanted: boolean): void;
}

export function createTracking(
  {services, position, language}: Core,
  saved: SavedGuidance,
): Tracking {
  const {backgroundLocation: background, location, lifecycle} = services;
  const idle = {hasFailed: false, offersAlways: false};
  const store = createStore<TrackingState>(() => idle);
  let release: Unsubscribe | null = null;
  let matching = Promise.resolve();

  async function match(): Promise<void> {
    if (!release) {
      store.setState(idle);
      return background.stop();
    }
    // After a restart in the background the system runs the task already, and Android refuses to start it.
    if (!lifecycle.isForeground()) return;
    const {permission} = await location.access();
    if (permission !== 'precise' && permission !== 'approximate') return;
    const {formatMessage} = language.store.getState().intl;
    await background.start({
      title: formatMessage(m.title),
      body: formatMessage(m.body),
    });
    const canAsk = await background.canAskAlways().catch(() => false);
    const offersAlways = canAsk && !saved.getState().wasAlwaysOffered;
    store.setState({hasFailed: false, offersAlways});
  }

  function settle(): Promise<void> {
    matching = matching
      .then(match)
      .catch(() => store.setState({hasFailed: release !== null}));
    return matching;
  }

  // Starting again mends a task whose service the system ended, or that had no permission before.
  lifecycle.onForegroundChange(isShown => isShown && release && void settle());
  position.store.subscribe(({permission, servicesOn}, before) => {
    const hasChanged =
      permission !== before.permission || servicesOn !== before.servicesOn;
    if (hasChanged && release) void settle();
  });

  return {
    store,
    run(isWanted) {
      const held = release;
      release = isWanted ? position.hold() : null;
      held?.();
      return settle();
    },
    answerAlways(isWanted) {
      saved.setState({wasAlwaysOffered: true});
      store.setState({offersAlways: false});
      if (isWanted) background.askAlways().catch(() => undefined);
    },
  };
}
