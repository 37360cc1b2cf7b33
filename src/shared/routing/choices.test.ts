import {plan, waysOf} from '../../../testing/routeChecks';
import {sketchResort, spotAt, winterDayAt} from '../../../testing/sketchResort';
import {
  allowanceFor,
  closuresInTheWay,
  costOfAvoiding,
  rideDownInstead,
} from './alternatives';

const points = {
  foot: [0, 0, 1000],
  top: [0, 2000, 1400],
  east: [750, 1000, 1200],
  far: [2400, 1000, 1200],
  west: [-400, 1000, 1200],
  peak: [0, 3000, 1600],
};
const [FOOT, TOP, EAST, WEST, PEAK] = [
  'foot',
  'top',
  'east',
  'west',
  'peak',
].map(name => spotAt(...points[name]));
const Easy = {via: 'top east foot'};
const Long = {via: 'top far foot'};
const Steep = {via: 'top west foot', difficulty: 'red'};
const Chair = {via: 'foot top'};
const hill = (pistes, lifts = {Chair}) => sketchResort({points, pistes, lifts});
const at = clock => ({departAt: winterDayAt(clock)});
const request = (from, to, more) => ({
  from,
  to,
  level: 'beginner',
  ...at('10:00'),
  ...more,
});
const sum = values => values.reduce((a, b) => a + b, 0);

describe('riding down', () => {
  const Gondola = {...Chair, type: 'gondola', ridesDown: true};
  const pkg = hill({Long}, {Gondola});

  test('is not taken to save a few minutes, but is offered', () => {
    const {route} = plan(pkg, TOP, FOOT);
    expect(route).toMatchObject({
      ridesDown: false,
      seconds: expect.closeTo(1300),
    });
    expect(rideDownInstead(pkg, request(TOP, FOOT), route)).toMatchObject({
      ridesDown: true,
      seconds: 680,
    });
  });

  test('is taken where nothing else suits, at its real time', () => {
    const only = hill({Steep}, {Gondola});
    const {route} = plan(only, TOP, FOOT);
    expect(route).toMatchObject({ridesDown: true, seconds: 680});
    expect(rideDownInstead(only, request(TOP, FOOT), route)).toBeNull();
  });

  test('is taken where skiing would miss the next lift', () => {
    const Last = {via: 'foot west', closesAt: '16:00'};
    const {route} = plan(hill({Long}, {Gondola, Last}), TOP, WEST, at('15:45'));
    expect(waysOf(route.legs)).toEqual(['Gondola', 'Last']);
  });
});

describe('leave by', () => {
  const Upper = {via: 'top peak'};
  const leaveBy = (lifts, more) =>
    plan(hill({Easy}, lifts), FOOT, PEAK, more).route.leaveBy;

  test('is decided by the last lift, at an assumed 16:00, with a margin', () => {
    // The first ride takes 680 s, which counts 1.3 times, and 10 minutes are spare.
    expect(leaveBy({Chair, Upper})).toMatchObject({
      at: winterDayAt('15:35'),
      lift: {id: 'Upper'},
      closesAt: winterDayAt('16:00'),
      lastChanceAt: winterDayAt('16:00') - 680_000,
      isAssumed: true,
    });
  });

  test('or by an earlier lift that closes sooner', () => {
    expect(
      leaveBy({Chair: {...Chair, closesAt: '15:00'}, Upper}),
    ).toMatchObject({
      at: winterDayAt('14:50'),
      lift: {id: 'Chair'},
      isAssumed: false,
    });
  });

  test('takes a sign’s time, unless the operator’s is earlier', () => {
    const closingById = {Upper: '16:45', Chair: '17:00'};
    expect(leaveBy({Chair, Upper}, {closingById})).toMatchObject({
      at: winterDayAt('16:20'),
      isAssumed: false,
    });
    const timed = {Chair, Upper: {...Upper, closesAt: '16:15'}};
    expect(leaveBy(timed, {closingById}).closesAt).toBe(winterDayAt('16:15'));
    const {refusal} = plan(hill({Easy}, {Chair, Upper}), FOOT, PEAK, {
      closingById,
      ...at('16:40'),
    });
    expect(refusal).toMatchObject({reason: 'lift_hours', lift: {id: 'Upper'}});
  });

  test('is null with no lift left to board', () => {
    const aboard = {...spotAt(0, 1000), headingDeg: 0, speedMps: 4};
    expect(plan(hill({Easy}), aboard, EAST).route.leaveBy).toBeNull();
  });

  test('once past, gives way to a slower route that makes its lifts, if asked', () => {
    const pkg = sketchResort({
      points: {
        ...points,
        top: [0, 600, 1120],
        peak: [0, 1200, 1240],
        far: [-2500, 600, 1120],
      },
      lifts: {Chair, Upper, Slow: {via: 'foot far peak', midStations: []}},
    });
    const ways = (clock, beatsClosing) =>
      waysOf(
        plan(pkg, FOOT, spotAt(0, 1200), {...at(clock), beatsClosing}).route
          .legs,
      );
    expect(ways('15:48', false)).toEqual(['Chair', 'Upper']);
    expect(ways('15:48', true)).toEqual(['Slow']);
    expect(ways('15:00', true)).toEqual(['Chair', 'Upper']);
    expect(ways('15:58', true)).toEqual(['Chair', 'Upper']);
  });
});

describe('stops', () => {
  const pkg = hill({Easy, Steep});

  test('make a round trip, cut at each stop, whose steps add up', () => {
    const {route} = plan(pkg, FOOT, FOOT, {via: [EAST, TOP]});
    expect(waysOf(route.steps)).toEqual([
      'Chair',
      'Easy',
      'Easy',
      'Chair',
      'Easy',
    ]);
    expect(route.stops).toMatchObject([
      {atM: expect.closeTo(3250), stepIndex: 2},
      {atM: expect.closeTo(6500), stepIndex: 4},
    ]);
    const total = key => sum(route.stepFigures.map(figures => figures[key]));
    expect([total('minutes'), total('lengthM'), total('descentM')]).toEqual([
      route.etaMin,
      9000,
      800,
    ]);
    expect(route.stepFigures.flatMap(({wayIds}) => wayIds)).toEqual(
      waysOf(route.steps),
    );
  });

  test('a stay moves the clock and the time to leave, but not the route’s time', () => {
    const [brief, lunch] = [0, 60].map(
      stayMin => plan(pkg, TOP, TOP, {via: [{...EAST, stayMin}]}).route,
    );
    expect(lunch.etaMin).toBe(brief.etaMin);
    expect(lunch.arriveAt - brief.arriveAt).toBe(3_600_000);
    expect(brief.leaveBy.lastChanceAt - lunch.leaveBy.lastChanceAt).toBe(
      3_600_000,
    );
    expect(brief.leaveBy.at - lunch.leaveBy.at).toBe(3_600_000);
  });

  test('a refusal names the stop, and its remedy serves the whole route', () => {
    const lifts = {Chair, Tow: {via: 'top peak', type: 'drag'}};
    const trip = [hill({Easy, Steep}, lifts), FOOT, PEAK];
    const more = {via: [WEST], avoidDragLifts: true};
    const {refusal} = plan(...trip, more);
    expect(refusal).toMatchObject({reason: 'too_hard', stopIndex: 0});
    expect(refusal.remedy).toEqual({
      maxDifficulty: 'red',
      avoidDragLifts: false,
    });
    expect(plan(...trip, {...more, ...refusal.remedy}).route.etaMin).toBe(
      refusal.etaMin,
    );
  });

  test('are at most five', () => {
    expect(() => plan(pkg, FOOT, TOP, {via: Array(6).fill(EAST)})).toThrow(
      /at most 5/,
    );
  });
});

describe('avoiding and allowing', () => {
  test('an avoided piste is gone round, at a cost that is shown', () => {
    const pkg = hill({Easy, Long});
    expect(
      waysOf(plan(pkg, TOP, FOOT, {avoidedIds: ['Easy']}).route.legs),
    ).toEqual(['Long']);
    expect(costOfAvoiding(pkg, request(TOP, FOOT), 'Easy')).toEqual({
      addedMin: 12,
    });
  });

  test('someone on it skis off it', () => {
    const {route} = plan(hill({Easy, Long}), spotAt(375, 500), FOOT, {
      avoidedIds: ['Easy'],
    });
    expect(route).toMatchObject({legs: [{slope: {id: 'Easy'}}], warnings: []});
  });

  test('with no way round, the remedy gives up only what it must', () => {
    const {refusal} = plan(hill({Easy, Long}), FOOT, TOP, {
      avoidedIds: ['Easy', 'Chair'],
    });
    expect(refusal).toMatchObject({
      reason: 'avoided',
      target: {lift: {id: 'Chair'}},
    });
    expect(refusal.remedy).toEqual({avoidedIds: ['Easy']});
  });

  test('only the piste that blocks need be allowed, and the route says so', () => {
    const pkg = hill({Long, Steep, Wall: {via: 'peak top', difficulty: 'red'}});
    const {slopes, remedy, etaMin} = allowanceFor(pkg, request(FOOT, WEST));
    expect(slopes.map(({id}) => id)).toEqual(['Steep']);
    expect(plan(pkg, FOOT, WEST, remedy).route).toMatchObject({
      etaMin,
      maxDifficulty: 'blue',
      hardest: 'red',
      warnings: [{type: 'allowed_piste', slope: {id: 'Steep'}}],
    });
  });

  test('a link past a few metres of a harder piste is named', () => {
    const pkg = sketchResort({
      points: {...points, below: [750, 990, 1197]},
      pistes: {
        Up: {via: 'top east'},
        Stub: {via: 'east below', difficulty: 'black'},
        Low: {via: 'below foot'},
      },
      links: [{via: 'east below'}],
    });
    const {steps, warnings} = plan(pkg, TOP, FOOT).route;
    expect(steps[1].standsInFor.id).toBe('Stub');
    expect(warnings).toMatchObject([
      {type: 'stand_in_walk', lengthM: expect.closeTo(10)},
    ]);
    expect(plan(pkg, TOP, FOOT, {level: 'expert'}).route.warnings).toEqual([]);
  });
});

test.each([
  ['20:00', {avoidDragLifts: false, isPlanningOnly: true}],
  ['10:00', {avoidDragLifts: false}],
])('at %s, a remedy changes all that it must and no more', (clock, remedy) => {
  const pkg = hill(
    {Easy},
    {Tow: {...Chair, type: 'drag', opensAt: '09:00', closesAt: '16:00'}},
  );
  const more = {avoidDragLifts: true, ...at(clock)};
  const {refusal} = plan(pkg, FOOT, TOP, more);
  expect(refusal.remedy).toEqual(remedy);
  expect(plan(pkg, FOOT, TOP, {...more, ...remedy}).route.etaMin).toBe(
    refusal.etaMin,
  );
});

test('what has closed on the usual route is named', () => {
  const pkg = hill(
    {Easy},
    {Chair: {...Chair, closesAt: '15:00'}, Slow: {via: 'foot far top'}},
  );
  const named = more =>
    closuresInTheWay(pkg, request(FOOT, TOP, more)).map(({lift}) => lift.id);
  expect(named({})).toEqual([]);
  expect(named({statusById: {Chair: 'closed'}})).toEqual(['Chair']);
  expect(named(at('15:30'))).toEqual(['Chair']);
});

test('a start on a black also names the red that follows it', () => {
  const pkg = hill({Wall: {via: 'peak top', difficulty: 'black'}, Steep}, {});
  expect(plan(pkg, spotAt(0, 2500), FOOT).route.warnings).toMatchObject([
    {type: 'starts_too_hard', slope: {id: 'Wall'}, then: [{id: 'Steep'}]},
  ]);
});

test('a platform a few metres short of the cable’s end is the top', () => {
  const pkg = sketchResort({
    points: {...points, wheel: [0, 2040, 1415]},
    pistes: {Easy},
    lifts: {Cable: {via: 'foot top wheel'}},
  });
  expect(plan(pkg, FOOT, EAST).route.legs[0]).toMatchObject({
    getOffAt: 'top',
    stationsPassed: 0,
  });
});
