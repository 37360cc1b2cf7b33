// Reads a lift's `opening_hours` into a timetable that the router can follow
// with no parser on the phone. It knows seasons, weekdays and spans. Anything
// else leaves the hours unknown, since a wrong hour closes a lift.
import {
  EVERY_DAY,
  timesOf,
  type LiftTimes,
} from '../../shared/resort/liftHours';
import type {Period, Span} from '../../shared/resort/model';

const UNKNOWN: LiftTimes = {opensAt: null, closesAt: null, timetable: []};

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAYS = 'mo tu we th fr sa su'.split(' ');

const list = (item: string): string => `${item}(?:,${item})*`;
const DATE = `(?:${MONTHS.join('|')})(?: ?\\d\\d?(?!\\d|:\\d))?`;
const WEEKDAY = `(?:${WEEKDAYS.join('|')})`;
const TIME = String.raw`\d\d?:[0-5]\d`;
const RULE = new RegExp(
  `^(?:(${list(`${DATE}(?:-${DATE})?`)}):? ?)?` +
    `(?:(${list(`${WEEKDAY}(?:-${WEEKDAY})?`)}):? ?)?` +
    `(?:(${list(`${TIME}-${TIME}`)})|(off|closed))?$`,
);

export function timesOfTag(openingHours = ''): LiftTimes {
  const text = openingHours
    .toLowerCase()
    // A season's dates are mapped for one year and differ little in the next.
    .replace(/\b20\d\d ?/g, '')
    .replace(/ ?[-–] ?/g, '-')
    .replace(/ ?, ?/g, ',')
    .replace(/mo-su,ph|ph,mo-su/g, 'mo-su');
  const periods = text
    .split(/ ?; ?/)
    .filter(Boolean)
    .flatMap(rules =>
      rules
        .split(/(?<=:\d\d|off|closed),(?=[a-z])/)
        .map((rule, i) => periodsOf(rule, i > 0)),
    );
  if (periods.length === 0 || periods.includes(null)) return UNKNOWN;
  const timetable = periods.flatMap(each => each ?? []);
  // "Mo off" alone says nothing of the other days.
  const saysOnlyOff = timetable.every(({spans}) => spans?.length === 0);
  return timesOf(
    saysOnlyOff
      ? [{...EVERY_DAY, isAdded: false, spans: null}, ...timetable]
      : timetable,
  );
}

/** A period for each range of dates, or null for a rule that cannot be read. */
function periodsOf(rule: string, isAdded: boolean): Period[] | null {
  const match = RULE.exec(rule);
  if (!match) return null;
  const [, dates = 'jan-dec', days = 'mo-su', times, off] = match;
  const spans = times?.split(',').map(spanOf);
  if (spans?.includes(null)) return null;
  return dates.split(',').map(range => {
    const [from = '', until = from] = range.split('-');
    return {
      from: dateOf(from, '01'),
      until: dateOf(until, '31'),
      weekdays: days.split(',').reduce((all, each) => all | bitsOf(each), 0),
      isAdded: isAdded && !off,
      spans: off ? [] : (spans?.flatMap(span => span ?? []) ?? null),
    };
  });
}

function spanOf(text: string): Span | null {
  const [opensAt = '', closesAt = ''] = text
    .split('-')
    .map(time => time.padStart(5, '0'));
  // "09:00-4:30" is a slip, not a lift that runs all night.
  const isSound =
    closesAt > opensAt ? closesAt <= '24:00' : closesAt <= '02:00';
  return isSound ? {opensAt, closesAt} : null;
}

function dateOf(text: string, wholeMonthDay: string): string {
  const month = String(MONTHS.indexOf(text.slice(0, 3)) + 1);
  const day = text.slice(3).trim() || wholeMonthDay;
  return `${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function bitsOf(range: string): number {
  const [first = 0, last = first] = range
    .split('-')
    .map(day => WEEKDAYS.indexOf(day));
  const count = ((last - first + 7) % 7) + 1;
  const bits = ((1 << count) - 1) << first;
  return (bits | (bits >> 7)) & EVERY_DAY.weekdays;
}
