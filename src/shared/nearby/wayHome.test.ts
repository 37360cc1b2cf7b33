import {sketchResort, spotAt, winterDayAt} from '../../../testing/sketchResort';
import {planRoute} from '../routing/planRoute';
import {homeInReach, returnRefusal} from './returnTrip';

const pkg = sketchResort({
  points: {
    foot: [0, 0, 1000],
    top: [0, 2000, 1400],
    bend: [750, 1000, 1200],
    valley: [0, -2000, 600],
  },
  pistes: {Easy: {via: 'top bend foot'}, Home: {via: 'foot valley'}},
  lifts: {Chair: {via: 'foot top', opensAt: '09:00', closesAt: '16:30'}},
});
const [TOP, FOOT, VALLEY] = [2000, 0, -2000].map(north => spotAt(0, north));
const leaving = (from, clock) => ({
  from,
  level: 'beginner',
  departAt: winterDayAt(clock),
});

test.each([
  ['10:00', FOOT, null, undefined],
  ['08:00', FOOT, null, undefined],
  ['16:25', FOOT, null, 'lift_hours'],
  ['10:00', VALLEY, null, 'not_connected'],
  ['16:25', FOOT, VALLEY, undefined],
])(
  'the way back after leaving the top at %s (case %#)',
  (clock, to, home, reason) => {
    const request = {...leaving(TOP, clock), to};
    const {route} = planRoute(pkg, request);
    expect(returnRefusal(pkg, request, route, home)?.reason).toBe(reason);
  },
);

test('a home that is out of reach already is no home to warn about', () => {
  expect(homeInReach(pkg, leaving(FOOT, '10:00'), TOP)).toBe(TOP);
  expect(homeInReach(pkg, leaving(VALLEY, '10:00'), TOP)).toBeNull();
});
