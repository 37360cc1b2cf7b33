import {
  hoursOn,
  nextClosingMs,
  runsAt,
  type OfficialWord,
} from '../resort/liftHours';
import type {HoursById, ResortPackage, Span, StatusById} from '../resort/model';
import type {Status} from '../resort/vocabulary';
import {MINUTE_MS} from '../time/durations';
import {localDay, localMinutes} from '../time/localTime';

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

/**
 * A lift that the operator opened for the day is not shown as open before,
 * between or after its hours. `changesAt` is when that next needs asking.
 */
export function openOnlyInHours(
  {lifts, resort: {timezone}}: Pick<ResortPackage, 'lifts' | 'resort'>,
  word: Required<OfficialWord>,
  now: number,
): {statusById: StatusById; changesAt: number} {
  const statusById = {...word.statusById};
  const day = localDay(timezone, now);
  const clockMs = Math.round(localMinutes(timezone, now) * MINUTE_MS);
  let nextMs = Infinity;
  for (const lift of lifts.filter(({id}) => statusById[id] === 'open')) {
    const hours = hoursOn(lift, day, word);
    const isRunning = runsAt(hours, clockMs);
    if (!isRunning) statusById[lift.id] = 'unknown';
    const turnMs = isRunning
      ? (nextClosingMs(hours, clockMs) ?? Infinity) + 1
      : hours?.find(({opensMs}) => opensMs > clockMs)?.opensMs;
    nextMs = Math.min(nextMs, turnMs ?? Infinity);
  }
  return {statusById, changesAt: now + nextMs - clockMs};
}
