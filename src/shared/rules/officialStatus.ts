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

/** Each slope or lift takes its entry from the news, if that has one. */
export function withEntries<T extends {targetId: string}>(
  known: T[],
  news: T[],
): T[] {
  const changed = new Set(news.map(({targetId}) => targetId));
  return [...known.filter(({targetId}) => !changed.has(targetId)), ...news];
}
