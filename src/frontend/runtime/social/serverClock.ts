import * as v from 'valibot';
import type {StoreApi} from 'zustand';
import {SECOND_MS} from '../../../shared/time/durations';
import type {Core} from '../core/createCore';

/** Smaller differences are only the time that an answer took. */
const NOISE_MS = 2 * SECOND_MS;

export interface ServerClock {
  /** What to add to the phone's clock. */
  store: StoreApi<{offsetMs: number}>;
  now(): number;
  /** Call it when the server has just answered. */
  adjust(): void;
}

/** Remembered, so that a phone with a wrong clock ages its copies rightly after an offline restart. */
export function createServerClock({stores, services}: Core): ServerClock {
  const store = stores.open({
    key: 'serverClock',
    version: 1,
    schema: v.object({offsetMs: v.number()}),
    initial: {offsetMs: 0},
  });
  return {
    store,
    now: () => Date.now() + store.getState().offsetMs,
    adjust() {
      const offsetMs = services.api.serverNow() - Date.now();
      if (Math.abs(offsetMs - store.getState().offsetMs) > NOISE_MS)
        store.setState({offsetMs});
    },
  };
}
