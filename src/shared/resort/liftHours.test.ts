import fc from 'fast-check';
import {HOUR_MS} from '../time/durations';
import {
  clockText,
  EVERY_DAY,
  hoursOn,
  latestRideMs,
  nextClosingMs,
  runsAt,
  sessionsOf,
  sessionsText,
} from './liftHours';

const spans = text =>
  text.split(',').map(span => {
    const [opensAt, closesAt] = span.split('-');
    return {opensAt, closesAt};
  });
const hours = text => sessionsOf(spans(text));
const dayOf = date => Date.parse(date) / (24 * HOUR_MS);

test.each([
  ['09:00-12:00,14:00-16:30', 8, false, 12, null],
  ['09:00-12:00,14:00-16:30', 12, true, 12, 12],
  ['09:00-12:00,14:00-16:30', 13, false, 16.5, 12],
  ['09:00-12:00,14:00-16:30', 17, false, null, 16.5],
  ['08:00-24:00', 23.9, true, 24, 23.9],
  ['08:00-01:00', 0.5, true, 1, 0.5],
  ['08:00-01:00', 3, false, 25, 1],
  ['08:00-01:00', 24.5, true, 25, 24.5],
])(
  '%s at %d h: runs %s, closes at %s, last ride %s',
  (text, at, ...expected) => {
    const inHours = ms => ms && ms / HOUR_MS;
    expect([
      runsAt(hours(text), at * HOUR_MS),
      inHours(nextClosingMs(hours(text), at * HOUR_MS)),
      inHours(latestRideMs(hours(text), at * HOUR_MS)),
    ]).toEqual(expected);
  },
);

test('a lift runs at its latest ride and at its next closing, and not in between', () => {
  const quarter = fc.integer({min: 0, max: 95}).map(n => (n * HOUR_MS) / 4);
  const span = fc.record({
    opensAt: quarter.map(clockText),
    closesAt: quarter.map(clockText),
  });
  fc.assert(
    fc.property(fc.array(span, {maxLength: 3}), quarter, (all, at) => {
      const day = sessionsOf(all);
      const [latest, closing] = [latestRideMs(day, at), nextClosingMs(day, at)];
      expect(latest === at).toBe(runsAt(day, at));
      for (const ms of [latest, closing]) {
        expect(ms === null || runsAt(day, ms) || ms === 24 * HOUR_MS).toBe(
          true,
        );
      }
    }),
  );
});

describe('a winter lift with night skiing on Thursdays', () => {
  const winter = {...EVERY_DAY, from: '12-06', until: '04-20', isAdded: false};
  const lift = {
    id: 'w1',
    timetable: [
      {...winter, spans: spans('09:00-16:30')},
      {...winter, weekdays: 1 << 3, isAdded: true, spans: spans('19:00-22:00')},
    ],
  };
  const on = (date, word) => {
    const day = hoursOn(lift, dayOf(date), word);
    return day && sessionsText(day);
  };

  test('follows its season and weekdays', () => {
    expect(['2027-01-06', '2027-01-07', '2027-04-21'].map(d => on(d))).toEqual([
      '09:00–16:30',
      '09:00–16:30, 19:00–22:00',
      '',
    ]);
  });

  test('gives way to the operator', () => {
    expect(on('2027-04-21', {statusById: {w1: 'open'}})).toBeNull();
    expect(on('2027-01-07', {hoursById: {w1: spans('10:00-15:00')}})).toBe(
      '10:00–15:00',
    );
  });
});
