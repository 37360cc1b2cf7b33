import fc from 'fast-check';
import OpeningHours from 'opening_hours';
import {hoursOn, runsAt, sessionsText} from '../../shared/resort/liftHours';
import {DAY_MS, HOUR_MS} from '../../shared/time/durations';
import {timesOfTag} from './liftHours';

const hoursOf = (tag, date) =>
  hoursOn(timesOfTag(tag), Date.parse(date) / DAY_MS);

test.each([
  ['Mo-Su,PH 9:00 - 16:30', '09:00–16:30'],
  ['09:00-12:00, 13:00-16:30', '09:00–12:00, 13:00–16:30'],
  ['08:30-16:00, We,Fr 19:00-22:00', '08:30–16:00, 19:00–22:00'],
  ['07:00-24:00', '07:00–24:00'],
  ['Dec 6-Apr 21: 09:00-16:00; Jul-Aug 10:00-17:00', '09:00–16:00'],
  ['2019 Dec 07-2020 Apr 19 Mo-Su 09:00-16:00', '09:00–16:00'],
  ['Jun-Sep 09:00-17:00', ''],
  ['closed', ''],
  ['Dec-Apr', null],
  ['May-Nov off', null],
  ['09:00-16:00+', null],
  ['09:00-4:30', null],
  ['Dec-easter 09:00-16:00', null],
  ['09:00-16:00 "weather permitting"', null],
  ['', null],
])('on a Wednesday in January, “%s” gives %j', (tag, expected) => {
  const hours = hoursOf(tag, '2027-01-06');
  expect(hours && sessionsText(hours)).toBe(expected);
});

test('a timetable agrees with the reference parser of opening_hours', () => {
  const rule = fc
    .tuple(
      fc.constantFrom('', 'Dec-Apr', 'Jan 10-Feb 05', 'Feb,Jul-Aug'),
      fc.constantFrom('', 'Mo-Fr', 'Sa-Tu', 'We,Su'),
      fc.constantFrom('09:00-16:00', '08:00-12:00,14:00-20:00', '10:00-24:00'),
    )
    .map(parts => parts.join(' ').trim().replace('  ', ' '));
  const tags = fc
    .tuple(rule, rule, fc.constantFrom('', '; We off', '; Feb 01-Feb 20 off'))
    .map(([first, second, off]) => `${first}; ${second}${off}`);
  fc.assert(
    fc.property(
      tags,
      fc.nat(364),
      fc.integer({min: 6, max: 23}),
      (tag, day, hour) => {
        const date = new Date(Date.UTC(2027, 0, 1 + day)).toISOString();
        expect(runsAt(hoursOf(tag, date), (hour + 0.5) * HOUR_MS)).toBe(
          new OpeningHours(tag).getState(new Date(2027, 0, 1 + day, hour, 30)),
        );
      },
    ),
  );
});
