import type OpeningHours from 'opening_hours';
import {momentOfWallTime, zoneOffsetMs} from '../time/localTime';
import type {Poi, ResortInfo} from '../resort/model';
import {DAY_MS, MINUTE_MS} from '../time/durations';

export interface OpenState {
  isOpen: boolean;
  /** When that changes, if it does within a week. Epoch milliseconds. */
  changesAt: number | null;
}

/** Null where the hours are not tagged, cannot be read, or leave it open to doubt. */
export type ReadOpenState = (
  poi: Poi,
  resort: ResortInfo,
  at: number,
) => OpenState | null;

const LOOK_AHEAD_MS = 7 * DAY_MS;

/** The library would work these out in the phone's time zone, or else assume 06:00 and 18:00. */
const FOLLOWS_THE_SUN = /sunrise|sunset|dawn|dusk/i;

/** The library holds every country's holidays, so it is loaded only when a place needs it. */
export async function loadOpeningHours(): Promise<ReadOpenState> {
  const {default: Hours} = await import('opening_hours');
  const parsed = new WeakMap<Poi, Readings | null>();

  return (poi, {country, timezone}, at) => {
    const {openingHours: tag, lat, lng} = poi;
    if (!tag || FOLLOWS_THE_SUN.test(tag) || hasLapsed(tag, at)) return null;
    try {
      if (!parsed.has(poi)) {
        parsed.set(poi, null);
        const address = {country_code: country.toLowerCase(), state: ''};
        const read = (text: string) =>
          new Hours(text, {lat, lon: lng, address});
        const [least, most] = [shortestReading(tag), longestReading(tag)];
        const shortest = read(least);
        parsed.set(poi, {
          shortest,
          longest: most === least ? shortest : read(most),
        });
      }
      const readings = parsed.get(poi);
      const state = readings ? agreedState(readings, timezone, at) : null;
      // "Dec-Apr" says when it is shut, but not when it is open.
      return state?.isOpen && !GIVES_TIMES.test(tag) ? null : state;
    } catch {
      // It throws on a tag that it cannot read and on holidays that it does not know.
      return null;
    }
  };
}

/** A tag may leave room for doubt. What holds on its shortest and its longest reading is certain. */
interface Readings {
  shortest: OpeningHours;
  longest: OpeningHours;
}

const GIVES_TIMES = /\d[:.h]\d\d|24\/7/;
/** "11:00-18:00+" and "17:00+": until the last guests leave. */
const OPEN_END = /(\d\d?:\d\d)(?: ?- ?(\d\d?:\d\d))?\+/g;
const LATEST_OPEN_END = '05:00';

function shortestReading(tag: string): string {
  return tag.replace(OPEN_END, (whole, from: string, until?: string) =>
    until ? `${from}-${until}` : whole,
  );
}

function longestReading(tag: string): string {
  // "Mo off" says nothing of the other days.
  const saysOnlyOff = tag
    .split(';')
    .every(rule => /(^|\s)(off|closed)\b|^\s*$/i.test(rule));
  const ended = tag.replace(OPEN_END, `$1-${LATEST_OPEN_END}`);
  return saysOnlyOff ? `24/7; ${ended}` : ended;
}

/** The dates of a past season say nothing of this one. */
function hasLapsed(tag: string, at: number): boolean {
  const years = (tag.match(/\b20\d\d\b/g) ?? []).map(Number);
  return years.length > 0 && Math.max(...years) < new Date(at).getUTCFullYear();
}

function agreedState(
  {shortest, longest}: Readings,
  timezone: string,
  at: number,
): OpenState | null {
  const one = stateAt(shortest, timezone, at);
  const other = longest === shortest ? one : stateAt(longest, timezone, at);
  if (!one || one.isOpen !== other?.isOpen) return null;
  return one.changesAt === other.changesAt ? one : {...one, changesAt: null};
}

function stateAt(
  hours: OpeningHours,
  timezone: string,
  at: number,
): OpenState | null {
  const now = onPhoneClock(timezone, at);
  if (hours.getUnknown(now)) return null;
  const limit = onPhoneClock(timezone, at + LOOK_AHEAD_MS);
  const change = hours.getNextChange(now, limit);
  const isCertain = change && change < limit && !hours.getUnknown(change);
  return {
    isOpen: hours.getState(now),
    changesAt: isCertain ? momentOf(timezone, change) : null,
  };
}

/** The library reads local fields only, so it gets a date whose fields are the resort's. */
function onPhoneClock(timezone: string, at: number): Date {
  const wall = new Date(at + zoneOffsetMs(timezone, at));
  return new Date(
    wall.getUTCFullYear(),
    wall.getUTCMonth(),
    wall.getUTCDate(),
    wall.getUTCHours(),
    wall.getUTCMinutes(),
  );
}

function momentOf(timezone: string, date: Date): number {
  return momentOfWallTime(
    timezone,
    date.getTime() - date.getTimezoneOffset() * MINUTE_MS,
  );
}
