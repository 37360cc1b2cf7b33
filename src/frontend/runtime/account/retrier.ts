import {LONGEST_WAIT_MS, retryWaitMs} from '../../../shared/rules/reconnecting';
import type {Core} from '../core/createCore';

export interface Retrier {
  /** Asks for another try. See `retryWaitMs`. */
  later(spreadMs?: number): void;
  /** No try is owed any more, and the next wait is short again. */
  rest(): void;
}

/**
 * Retries with backoff, and at once when the network or the app comes back.
 * Android pauses timers in the background, so each fix also checks whether a try is due.
 */
export function createRetrier(
  {services: {lifecycle}, position}: Pick<Core, 'services' | 'position'>,
  retry: () => void,
): Retrier {
  let failures = 0;
  let dueAt: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function retryIfOwed(): void {
    if (dueAt === null) return;
    clearTimeout(timer);
    dueAt = null;
    retry();
  }

  lifecycle.onReconnect(retryIfOwed);
  lifecycle.onForegroundChange(isForeground => isForeground && retryIfOwed());
  position.onFix(() => {
    if (dueAt === null) return;
    const remainingMs = dueAt - Date.now();
    // More than the longest wait means that the clock was set back.
    if (remainingMs <= 0 || remainingMs > LONGEST_WAIT_MS) retryIfOwed();
  });

  return {
    later(spreadMs) {
      if (dueAt !== null) return;
      const waitMs = retryWaitMs(failures, Math.random(), spreadMs);
      failures += 1;
      dueAt = Date.now() + waitMs;
      timer = setTimeout(retryIfOwed, waitMs);
    },
    rest() {
      clearTimeout(timer);
      dueAt = null;
      failures = 0;
    },
  };
}
