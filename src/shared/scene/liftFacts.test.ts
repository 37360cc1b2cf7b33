import {hasRealData} from '../../../testing/realData';
import {realPackage} from '../../../testing/realPackages';
import {liftFacts} from './liftFacts';

const OVER_A_RIDGE = [
  [7, 46, 1594.6],
  [7, 46.01, 1950],
  [7, 46.02, 1862.4],
];

test('a lift over a ridge has its stations’ heights', () => {
  expect(liftFacts({geometry: OVER_A_RIDGE})).toMatchObject({
    footM: 1595,
    topM: 1862,
  });
});

test('a mapped ride beats the formula', () => {
  const rideOf = rideSeconds =>
    liftFacts({geometry: OVER_A_RIDGE, rideSeconds}).rideMs;
  expect(rideOf(180)).toBe(180_000);
  expect(rideOf(null)).toBeGreaterThan(400_000);
});

(hasRealData ? test : test.skip)('Cime Caron takes 3 min', () => {
  const {lifts} = realPackage('les-3-vallees');
  const lift = lifts.find(({name}) => name === 'Cime Caron');
  expect(Math.round(liftFacts(lift).rideMs / 60_000)).toBe(3);
});
