import {createIntl} from 'react-intl';
import {sketchResort, spotAt} from '../../../testing/sketchResort';
import {formatAge, formatClock, formatDistance, formatMinutes} from './format';
import {gpsHeadline} from './gpsWords';
import {slopeTitle} from './skiWords';

const intl = createIntl({locale: 'en'});

test.each([
  [-0.2, '0\u00a0m'],
  [84.4, '84\u00a0m'],
  [347, '350\u00a0m'],
  [996, '1\u00a0km'],
  [1249, '1.2\u00a0km'],
  [1_234_567, '1,235\u00a0km'],
])('%d m reads %s', (metres, text) => {
  expect(formatDistance(intl, metres)).toBe(text);
});

test.each([
  [0.2, '1 min'],
  [59.6, '1 h'],
  [85, '1 h 25 min'],
])('%d minutes read %s', (minutes, text) => {
  expect(formatMinutes(intl, minutes)).toBe(text);
});

test.each([
  [-5000, 'just now'],
  [600_000, '10 min ago'],
  [7_200_000, '2 h ago'],
  [86_400_000, '1 day ago'],
])('an age of %d ms reads %s', (ageMs, text) => {
  expect(formatAge(intl, ageMs)).toBe(text);
});

test('the clock reads in the resort’s zone', () => {
  expect(
    formatClock(intl, Date.parse('2027-01-06T23:05Z'), 'Europe/Vienna'),
  ).toBe('00:05');
});

test.each([
  ['Kandahar', '52', '52 Kandahar'],
  ['Kandahar (52)', '52', 'Kandahar (52)'],
  ['52', '52', 'Piste 52'],
  ['', null, 'Unnamed piste'],
])('the piste %j numbered %j is called %s', (name, ref, title) => {
  expect(slopeTitle(intl, {name, ref})).toBe(title);
});

test.each([
  [59_000, 'Searching for GPS…'],
  [60_000, 'Last known position, 1 min ago'],
])('a position lost for %d ms reads %s', (now, text) => {
  const pkg = sketchResort({points: {}});
  expect(gpsHeadline(intl, pkg, 'old', {...spotAt(0, 0), at: 0}, now)).toBe(
    text,
  );
});
