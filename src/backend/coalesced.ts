/**
 * Lets any number of callers share runs of `work`, one run at a time. Each caller waits for
 * a run that began after the call, so it never gets a result that predates it.
 */
export function coalesced(work: () => Promise<void>): () => Promise<void> {
  let latest: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | null = null;
  return () => {
    next ??= latest.then(() => {
      next = null;
      return work();
    });
    latest = next.catch(() => undefined);
    return next;
  };
}
