// A resort's clocks: moments as local times, and back. Nothing here reads the present time.

import {DAY_MS, MINUTE_MS} from './durations';

/** Every zone changes its offset on a quarter of an hour. */
const SLOT_MS = 15 * MINUTE_MS;
const MAX_CACHED_SLOTS = 1000;

interface Zone {
  clock: Intl.DateTimeFormat;
  offsetBySlot: Map<number, number>;
}

const zones = new Map<string, Zone>();

function zoneNamed(timeZone: string): Zone {
  let zone = zones.get(timeZone);
  if (!zone) {
    const clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    zones.set(timeZone, (zone = {clock, offsetBySlot: new Map()}));
  }
  return zone;
}

/** How far the zone's clocks are ahead of UTC at a moment, in milliseconds. */
export function zoneOffsetMs(timezone: string, at: number): number {
  const {clock, offsetBySlot} = zoneNamed(timezone);
  const slot = Math.floor(at / SLOT_MS) * SLOT_MS;
  let offset = offsetBySlot.get(slot);
  if (offset === undefined) {
    // Read from the text, as Hermes on iOS gets the parts wrong. Midnight may read "24".
    const [month = 0, day, year = 0, hour = 0, minute] = (
      clock.format(slot).match(/\d+/g) ?? []
    ).map(Number);
    offset = Date.UTC(year, month - 1, day, hour % 24, minute) - slot;
    if (offsetBySlot.size >= MAX_CACHED_SLOTS) offsetBySlot.clear();
    offsetBySlot.set(slot, offset);
  }
  return offset;
}

/** Minutes since midnight on the resort's clocks, with their fraction. */
export function localMinutes(timezone: string, at: number): number {
  return ((at + zoneOffsetMs(timezone, at)) % DAY_MS) / MINUTE_MS;
}

/** The date on the resort's calendar, as days since 1970. */
export function localDay(timezone: string, at: number): number {
  return Math.floor((at + zoneOffsetMs(timezone, at)) / DAY_MS);
}

/** The resort's clocks as `HH:MM`. */
export function localClock(timezone: string, at: number): string {
  return new Date(at + zoneOffsetMs(timezone, at)).toISOString().slice(11, 16);
}

/** Minutes since midnight of an `HH:MM` time. */
export function clockMinutes(clock: string): number {
  return Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5));
}

/** The moment when the resort's clocks show `HH:MM` on the day of `at`. `24:00` is the coming midnight. */
export function momentOnLocalDay(
  timezone: string,
  at: number,
  clock: string,
): number {
  return momentOfWallTime(
    timezone,
    localDay(timezone, at) * DAY_MS + clockMinutes(clock) * MINUTE_MS,
  );
}

/** The moment when the resort's clocks show what UTC's show at `wall`. */
export function momentOfWallTime(timezone: string, wall: number): number {
  // The second reading matters on the two days when the clocks change.
  return wall - zoneOffsetMs(timezone, wall - zoneOffsetMs(timezone, wall));
}
