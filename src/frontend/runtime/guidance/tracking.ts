import {defineMessages} from 'react-intl';
import {createStore, type StoreApi} from 'zustand';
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
  {services: {backgroundLocation}, background, language}: Core,
  saved: SavedGuidance,
): Tracking {
  const store = createStore(() => ({hasFailed: false, offersAlways: false}));
  const turn = background.switchFor(() => {
    const {formatMessage} = language.store.getState().intl;
    return {title: formatMessage(m.title), body: formatMessage(m.body)};
  });
  let isRunning = false;

  async function update(): Promise<void> {
    const canAsk =
      isRunning && (await backgroundLocation.canAskAlways().catch(() => false));
    const task = isRunning ? background.store.getState().task : 'off';
    store.setState({
      hasFailed: task === 'failed',
      offersAlways:
        canAsk && task === 'on' && !saved.getState().wasAlwaysOffered,
    });
  }
  background.store.subscribe(() => void update());

  return {
    store,
    run(isWanted) {
      isRunning = isWanted;
      return turn(isWanted).then(update);
    },
    answerAlways(isWanted) {
      saved.setState({wasAlwaysOffered: true});
      store.setState({offersAlways: false});
      if (isWanted) backgroundLocation.askAlways().catch(() => undefined);
    },
  };
}
