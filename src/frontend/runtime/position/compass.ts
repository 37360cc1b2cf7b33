import {createStore, type StoreApi} from 'zustand';
import {turnDeg} from '../../../shared/geo/lines';
import type {LocationService} from '../../services/location/types';
import type {Unsubscribe} from '../../services/types';

/** A hand's tremor must not redraw the map. */
const LEAST_TURN_DEG = 6;

export interface Compass {
  /** The way that the phone points, or null while that is not known. */
  store: StoreApi<{headingDeg: number | null}>;
  run(isWanted: boolean): Promise<void>;
}

export function createCompass(location: LocationService): Compass {
  const store = createStore<{headingDeg: number | null}>(() => ({
    headingDeg: null,
  }));
  let stop: Unsubscribe | null = null;

  function receive(headingDeg: number): void {
    const before = store.getState().headingDeg;
    if (
      before === null ||
      Math.abs(turnDeg(before, headingDeg)) >= LEAST_TURN_DEG
    ) {
      store.setState({headingDeg});
    }
  }

  return {
    store,
    async run(isWanted) {
      if (isWanted) {
        // Some phones have no compass.
        stop ??= await location.watchHeading(receive).catch(() => null);
      } else if (stop) {
        stop();
        stop = null;
        store.setState({headingDeg: null});
      }
    },
  };
}
