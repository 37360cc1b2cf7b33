import {sketchResort, spotAt, winterDayAt} from '../../../testing/sketchResort';
import {planRoute} from '../routing/planRoute';
import {wayHomeAfter} from './wayHome';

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

const wayAfter = (from, clock, to, home = null) => {
  const request = {...leaving(from, clock), to};
  return wayHomeAfter(pkg, request, planRoute(pkg, request).route, home);
};
const byChair = {
  at: winterDayAt('16:20'),
  lift: {id: 'Chair'},
  closesAt: winterDayAt('16:30'),
  isAssumed: false,
};

test.each([
  ['10:00', FOOT, null, {to: 'start', state: 'open', leaveBy: byChair}],
  ['08:00', FOOT, null, {state: 'open', leaveBy: byChair}],
  ['16:10', FOOT, null, {state: 'open'}],
  ['16:11', FOOT, null, {state: 'late', leaveBy: byChair}],
  ['21:00', FOOT, null, {state: 'late', leaveBy: byChair}],
  ['10:00', VALLEY, null, {state: 'none', refusal: {reason: 'not_connected'}}],
  ['16:25', FOOT, VALLEY, {to: 'home', state: 'open', leaveBy: null}],
])(
  'the way back after leaving the top at %s (case %#)',
  (clock, to, home, way) => {
    expect(wayAfter(TOP, clock, to, home)).toMatchObject(way);
  },
);

test('a home that is out of reach already is no home to warn about', () => {
  expect(wayAfter(TOP, '10:00', FOOT, TOP).to).toBe('home');
  expect(wayAfter(TOP, '10:00', FOOT, spotAt(4000, 4000)).to).toBe('start');
});

test('the time to leave is that of the route home', () => {
  const bend = spotAt(750, 1000);
  const {route} = planRoute(pkg, {...leaving(bend, '12:00'), to: TOP});
  expect(wayAfter(TOP, '10:00', bend).leaveBy).toEqual(route.leaveBy);
});
