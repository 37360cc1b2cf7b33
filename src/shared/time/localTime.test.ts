import fc from 'fast-check';
import {localClock, localMinutes, momentOnLocalDay} from './localTime';

const PARIS = 'Europe/Paris';
const at = Date.parse;

test('reads the resort’s clocks in winter, in summer and at midnight', () => {
  expect(localClock(PARIS, at('2027-01-06T15:30:00Z'))).toBe('16:30');
  expect(localClock(PARIS, at('2027-04-06T15:30:00Z'))).toBe('17:30');
  expect(localMinutes(PARIS, at('2027-01-06T23:00:30Z'))).toBe(0.5);
});

test('finds a time of day across the change to summer time', () => {
  const night = at('2027-03-27T23:30:00Z');
  expect(momentOnLocalDay(PARIS, night, '00:00')).toBe(at('2027-03-27T23:00Z'));
  expect(momentOnLocalDay(PARIS, night, '16:30')).toBe(at('2027-03-28T14:30Z'));
  expect(momentOnLocalDay(PARIS, night, '24:00')).toBe(at('2027-03-28T22:00Z'));
});

test('agrees with Intl at any moment in any zone', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(PARIS, 'America/Denver', 'Asia/Kathmandu'),
      fc.integer({min: at('2026-01-01'), max: at('2030-01-01')}),
      (timeZone, moment) => {
        expect(localClock(timeZone, moment)).toBe(
          new Date(moment).toLocaleTimeString('en-GB', {timeZone}).slice(0, 5),
        );
        const noon = momentOnLocalDay(timeZone, moment, '12:00');
        expect(localClock(timeZone, noon)).toBe('12:00');
      },
    ),
  );
});
