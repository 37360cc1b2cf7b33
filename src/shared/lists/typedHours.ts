// Times of day and hours as people type them and spreadsheets save them.
import {clockText} from '../resort/liftHours';
import type {Span} from '../resort/model';
import {MINUTE_MS} from '../time/durations';

/** The message names the value and the fix. */
export class HoursError extends Error {}

const TIME =
  /^(\d{1,2})(?:[:.,h]?(\d\d)(?::\d\d(?:\.0+)?)?)?(?:h|uhr)?(?:([ap])\.?m\.?)?$/;
/** A spreadsheet writes a time whose format was lost as a share of the day, or after a date. */
const SHARE_OF_DAY = /^0[.,]\d+$/;
const DATE = /^\d{1,4}[-/.]\d\d?[-/.]\d{1,4}[ t]/;

/** Reads `8:30`, `08:30:00`, `8h30`, `8.30`, `0830` or `8:30 AM` as `08:30`. */
export function readTime(typed: string): string {
  const plain = typed.toLowerCase().replace(DATE, '').replace(/\s/g, '');
  if (SHARE_OF_DAY.test(plain)) {
    const minutes = Number(plain.replace(',', '.')) * 1440;
    // No lift keeps a time such as 07:12, so "0.30" is not taken for one.
    if (Math.abs(minutes - 5 * Math.round(minutes / 5)) < 0.1) {
      return clockText(Math.round(minutes) * MINUTE_MS);
    }
  }
  const [, hours, minutes = '00', half] = TIME.exec(plain) ?? [];
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : hours;
  const time = `${String(hour).padStart(2, '0')}:${minutes}`;
  if (
    !(Number(hours) <= (half ? 12 : 24)) ||
    Number(minutes) > 59 ||
    time > '24:00'
  ) {
    throw new HoursError(`"${typed}" is not a time of day; write it as 08:30`);
  }
  return time;
}

export function readSpan(opens: string, closes: string): Span {
  const [opensAt, closesAt] = [readTime(opens), readTime(closes)];
  // A village lift may run until "01:00", but "1:00" and "4:30" are afternoons.
  const isAtNight =
    closesAt < '01:00' || (closesAt <= '02:00' && /^0|a\.?m/i.test(closes));
  if (closesAt === opensAt || (closesAt < opensAt && !isAtNight)) {
    throw new HoursError(
      `it closes at ${closesAt}, no later than it opens; use the 24-hour clock`,
    );
  }
  return {opensAt, closesAt: closesAt === '00:00' ? '24:00' : closesAt};
}

const AND = /\s*(?:[;/&+\n]|,(?!\d\d\b(?![:.h]))|\b(?:and|et|und|e|y)\b)\s*/i;
const UNTIL = /\s*(?:[-–—]|\s(?:to|à|a|bis|alle)\s)\s*/i;

/** Reads `9:00-12:00, 13:30-16:30`. */
export function readSpans(typed: string): Span[] {
  return typed
    .trim()
    .split(AND)
    .filter(Boolean)
    .map(text => {
      const [opens, closes, ...more] = text.split(UNTIL);
      if (opens && closes && more.length === 0) return readSpan(opens, closes);
      throw new HoursError(
        `"${typed}" are not hours; write them as 09:00-12:00, 13:30-16:30`,
      );
    });
}
