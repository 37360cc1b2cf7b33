import * as v from 'valibot';
import type {StoreApi} from 'zustand';
import {clockOffsetMs} from '../../../shared/rules/clocks';
import {SECOND_MS} from '../../../shared/time/durations';
import type {Api} from '../../services/api/api';
import type {DeviceStores} from './deviceStores';

/** Smaller differences are only the time that an answer took. */
const NOISE_MS = 2 * SECOND_MS;

export interface ServerClock {
  /** What to add to the phone's clock. */
  store: StoreApi<{offsetMs: number}>;
  now(): number;
}

/** Set by each answer, and remembered so that a phone with a wrong clock ages its copies rightly after an offline restart. */
export function createServerClock(stores: DeviceStores, api: Api): ServerClock {
  const store = stores.open({
    key: 'serverClock',
    version: 1,
    schema: v.object({offsetMs: v.number()}),
    initial: {offsetMs: 0},
  });
  api.onServerTime(serverTime => {
    const offsetMs = clockOffsetMs(serverTime, Date.now());
    if (Math.abs(offsetMs - store.getState().offsetMs) > NOISE_MS)
      store.setState({offsetMs});
  });
  return {store, now: () => Date.now() + store.getState().offsetMs};
}
