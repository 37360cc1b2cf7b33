import {setTimeout as sleep} from 'node:timers/promises';

/** Under load, runs that begin this far apart serve many callers each, and nobody notices the wait. */
export const GATHERING_MS = 10;

/**
 * Lets any number of callers share runs of `work`, one run at a time. Each caller waits for a
 * run that began after the call, so it never gets a result that predates it. After a run that
 * was shared, callers gather for `gapMs`; a lone caller never waits.
 */
export function coalesced<Result>(
  work: () => Promise<Result>,
  gapMs = 0,
): () => Promise<Result> {
  let latest: Promise<unknown> = Promise.resolve();
  let next: Promise<Result> | null = null;
  let beganAt = -Infinity;
  let callers = 0;
  return () => {
    callers += 1;
    if (next) return next;
    next = latest.then(async () => {
      const waitMs = beganAt + gapMs - performance.now();
      if (waitMs > 0) await sleep(waitMs);
      next = null;
      beganAt = callers > 1 ? performance.now() : -Infinity;
      callers = 0;
      return work();
    });
    latest = next.catch(() => undefined);
    return next;
  };
}
