import type {StatusById} from '../resort/model';
import type {Status} from '../resort/vocabulary';

interface Entry {
  targetId: string;
  status: Status;
  lapsesAt: string | null;
}

/** An operator's `open` lapses at the resort's midnight, also in a phone's cached copy. */
export function statusNow(entry: Entry, now: number): Status {
  const hasLapsed =
    entry.lapsesAt !== null && Date.parse(entry.lapsesAt) <= now;
  return hasLapsed ? 'unknown' : entry.status;
}

export function statusesNow(
  entries: readonly Entry[],
  now: number,
): StatusById {
  return Object.fromEntries(
    entries.map(entry => [entry.targetId, statusNow(entry, now)]),
  );
}

interface Board {
  updatedAt: string | null;
  entries: {targetId: string; updatedAt: string}[];
}

/** Joins two views of a resort's status. Each slope or lift takes its later entry, so their order does not matter. */
export function mergeStatus<T extends Board>(known: T | undefined, news: T): T {
  const entries = [...(known?.entries ?? []), ...news.entries].sort(
    (a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt),
  );
  const latest = new Map(entries.map(entry => [entry.targetId, entry]));
  return {
    ...news,
    updatedAt: entries[entries.length - 1]?.updatedAt ?? null,
    entries: [...latest.values()],
  };
}
