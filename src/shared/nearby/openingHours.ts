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
  const parsed = new WeakMap<Poi, OpeningHours | null>();

  return (poi, {country, timezone}, at) => {
    const {openingHours, lat, lng} = poi;
    if (!openingHours || FOLLOWS_THE_SUN.test(openingHours)) return null;
    try {
      if (!parsed.has(poi)) {
        parsed.set(poi, null);
        const address = {country_code: country.toLowerCase(), state: ''};
        parsed.set(poi, new Hours(openingHours, {lat, lon: lng, address}));
      }
      const hours = parsed.get(poi);
      return hours ? stateAt(hours, timezone, at) : null;
    } catch {
      // It throws on a tag that it cannot read and on holidays that it does not know.
      return null;
    }
  };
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
  return {
    isOpen: hours.getState(now),
    changesAt: change && change < limit ? momentOf(timezone, change) : null,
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
