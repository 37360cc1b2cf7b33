import type {HoursById, Span, StatusById} from '../resort/model';
import type {Status} from '../resort/vocabulary';

interface Entry {
  targetId: string;
  status: Status;
  lapsesAt: string | null;
  hours?: Span[];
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

/** Hours stay until the operator changes them. */
export function hoursOf(entries: readonly Entry[]): HoursById {
  return Object.fromEntries(
    entries.flatMap(({targetId, hours}) => (hours ? [[targetId, hours]] : [])),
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
