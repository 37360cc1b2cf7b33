import {sosText} from './message';
import {textNumbersFor} from './numbers';
import {isWorthSending} from './updates';

const NOW = Date.parse('2027-02-03T10:15:42.678Z');
const fix = {
  lat: 45.297851,
  lng: 6.58,
  altitudeM: 2299.6,
  accuracyM: 7.5,
  at: NOW - 2000,
};

describe('the text', () => {
  test('has the exact format', () => {
    expect(sosText(fix, 'Les 3 Vallées', NOW)).toBe(
      'SOS 45.29785,6.58000 ±8m alt 2300 Les 3 Vallées 2027-02-03T10:15:42Z',
    );
  });

  test('marks what is not known, and invents nothing', () => {
    const vague = {...fix, lng: -3.4, altitudeM: null, accuracyM: null};
    expect(sosText(vague, null, NOW)).toBe(
      'SOS 45.29785,-3.40000 ±?m alt ? 2027-02-03T10:15:42Z',
    );
    expect(sosText(null, 'Laax', NOW)).toBe(
      'SOS position unknown Laax 2027-02-03T10:15:42Z',
    );
  });

  test.each([
    [45, '45 s'],
    [12 * 60, '12 min'],
    [26 * 3600, '26 h'],
  ])('states the age of a position from %i s ago', (seconds, age) => {
    expect(sosText({...fix, at: NOW - seconds * 1000}, 'Laax', NOW)).toBe(
      `SOS 45.29785,6.58000 ±8m alt 2300 Laax 2027-02-03T10:15:42Z (last known position, ${age} old)`,
    );
  });
});

test.each([
  [{country: 'FR', secondCountry: 'CH'}, ['114']],
  [{country: 'IT', secondCountry: 'FR'}, ['114']],
  [{country: 'AT', secondCountry: null}, ['0800 133 133']],
  [{country: 'ES', secondCountry: null}, []],
  [null, ['114', '0800 133 133']],
])('the text numbers in %j are %j', (resort, numbers) => {
  expect(textNumbersFor(resort).map(({number}) => number)).toEqual(numbers);
});

test.each([
  ['the first position', null, {}, 1, true],
  ['a fresh one after a last known one', {at: NOW - 600_000}, {}, 1, true],
  ['a much more accurate one', {accuracyM: 200}, {accuracyM: 20}, 1, true],
  ['a move, after a while', {}, {lat: 45.3}, 120, true],
  ['a move, at once', {}, {lat: 45.3}, 4, false],
  ['a move just after the call', {}, {lat: 45.3}, 5, true],
  ['the same place', {}, {}, 600, false],
  ['a far but vague one', {}, {lat: 45.3, accuracyM: 900}, 600, false],
])('whether friends get %s', (_, sent, next, seconds, isSent) => {
  const now = NOW + seconds * 1000;
  const before = {fix: sent && {...fix, ...sent}, raisedAt: NOW, sentAt: NOW};
  expect(isWorthSending(before, {...fix, ...next, at: now}, now)).toBe(isSent);
});

test('a sender who never stops moving stays well inside the server’s 60 an hour', () => {
  let sent = {fix: {...fix, at: NOW}, raisedAt: NOW, sentAt: NOW};
  let count = 1;
  for (let second = 1; second <= 3600; second++) {
    const at = NOW + second * 1000;
    const next = {...fix, lat: fix.lat + second / 10_000, at};
    if (!isWorthSending(sent, next, at)) continue;
    sent = {...sent, fix: next, sentAt: at};
    count += 1;
  }
  expect(count).toBeGreaterThan(30);
  expect(count).toBeLessThan(40);
});
