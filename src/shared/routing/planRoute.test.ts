import {plan, waysOf} from '../../../testing/routeChecks';
import {sketchResort, spotAt, winterDayAt} from '../../../testing/sketchResort';

const points = {
  foot: [0, 0, 1000],
  mid: [0, 1000, 1200],
  top: [0, 2000, 1400],
  east: [750, 1000, 1200],
  west: [-400, 1000, 1200],
};
const [FOOT, MID, TOP, EAST] = ['foot', 'mid', 'top', 'east'].map(name =>
  spotAt(...points[name]),
);
const hill = (pistes, lift = {}) =>
  sketchResort({points, pistes, lifts: {Chair: {via: 'foot top', ...lift}}});
const Easy = {via: 'top east foot'};
const Steep = {via: 'top west foot', difficulty: 'red'};

describe('time', () => {
  test.each([
    ['beginner', 4],
    ['intermediate', 6],
    ['advanced', 8],
    ['expert', 10],
  ])('a skier at %s level goes at %i m/s', (level, speed) => {
    const {route} = plan(hill({Easy}), TOP, FOOT, {level});
    expect(route.seconds).toBeCloseTo(2500 / speed, 1);
  });

  test('a lift runs at 4 m/s after a wait of three minutes', () => {
    const {route} = plan(hill({Easy}), FOOT, EAST);
    expect(route).toMatchObject({
      edgeIds: ['lift foot top', 'slope top east'],
      distanceM: expect.closeTo(3250),
      descentM: 200,
      seconds: 180 + 2000 / 4 + 1250 / 4,
      etaMin: 17,
      arriveAt: winterDayAt('10:00') + 992_500,
      liftCount: 1,
      hardest: 'blue',
    });
  });

  test('a link is walked at 1 m/s and shown as a walk', () => {
    const pkg = sketchResort({
      points: {...points, door: [200, 0, 1000]},
      pistes: {Easy: {via: 'top east door'}},
      lifts: {Chair: {via: 'foot top'}},
      links: [{via: 'door foot'}],
    });
    const {legs} = plan(pkg, EAST, TOP).route;
    expect(waysOf(legs)).toEqual(['Easy', 'walk', 'Chair']);
    expect(legs[1]).toMatchObject({seconds: 200, isOffNetwork: false});
  });

  test('staying on at a mid-station costs no second wait', () => {
    const pkg = hill({}, {via: 'foot mid top'});
    expect(plan(pkg, FOOT, TOP).route.legs).toMatchObject([
      {seconds: 680, getOffAt: 'top', stationsPassed: 1},
    ]);
    expect(plan(pkg, FOOT, MID).route.legs).toMatchObject([
      {seconds: 430, getOffAt: 'mid_station', stationsPassed: 0},
    ]);
  });

  test('a route to where you stand has one leg of no length', () => {
    const {route} = plan(hill({Easy}), EAST, EAST);
    expect(route).toMatchObject({
      seconds: 0,
      legs: [{lengthM: 0}],
      junctions: [],
    });
  });
});

describe('the maximum', () => {
  test.each([
    ['beginner', 'Easy'],
    ['intermediate', 'Steep'],
    ['advanced', 'Wall'],
    ['expert', 'Wall'],
  ])('by default sends a skier at %s level down %s', (level, piste) => {
    const Wall = {via: 'top mid foot', difficulty: 'black'};
    const {route} = plan(hill({Easy, Steep, Wall}), TOP, FOOT, {level});
    expect(waysOf(route.legs)).toEqual([piste]);
  });

  test('sends a first-timer down in the gondola', () => {
    const pkg = hill({Easy}, {type: 'gondola', ridesDown: true});
    const {route} = plan(pkg, TOP, FOOT, {maxDifficulty: 'green'});
    expect(route).toMatchObject({hardest: null, legs: [{getOffAt: 'bottom'}]});
  });

  test('offers the next colour, and names the one that would do', () => {
    const pkg = hill({Wall: {...Easy, difficulty: 'black'}});
    expect(plan(pkg, TOP, EAST).refusal).toMatchObject({
      reason: 'too_hard',
      slope: {id: 'Wall'},
      next: 'red',
      needed: 'black',
      etaMin: 5,
    });
  });

  test('names the piste that blocks, not a short cut before it', () => {
    const pkg = sketchResort({
      points: {...points, valley: [0, -1000, 800]},
      pistes: {Easy, Steep, Home: {via: 'foot valley', difficulty: 'red'}},
    });
    const {refusal} = plan(pkg, TOP, spotAt(0, -1000));
    expect(refusal.slope.id).toBe('Home');
  });

  test('holds on a link that covers a harder piste’s ground', () => {
    const pkg = sketchResort({
      points: {...points, door: [200, 0, 1000]},
      pistes: {Steep, Easy: {via: 'top east door'}},
      lifts: {Chair: {via: 'foot top'}},
      links: [{via: 'door foot', on: 'Steep'}],
    });
    expect(plan(pkg, EAST, TOP).refusal.slope.id).toBe('Steep');
  });
});

describe('status', () => {
  const level = 'expert';

  test('a closed piste is avoided, and an unknown one is not', () => {
    const pkg = hill({Easy, Steep});
    const way = status =>
      waysOf(
        plan(pkg, TOP, FOOT, {level, statusById: {Steep: status}}).route.legs,
      );
    expect([way('closed'), way('unknown')]).toEqual([['Easy'], ['Steep']]);
  });

  test('with the easy way closed, the harder one is offered and the closure named', () => {
    const statusById = {Easy: 'closed'};
    expect(
      plan(hill({Easy, Steep}), TOP, FOOT, {statusById}).refusal,
    ).toMatchObject({
      reason: 'too_hard',
      slope: {id: 'Steep'},
      closure: {slope: {id: 'Easy'}},
    });
  });

  test('today’s status overrides the package’s', () => {
    const pkg = hill({Easy}, {status: 'closed'});
    expect(plan(pkg, FOOT, TOP).refusal).toMatchObject({
      reason: 'closed',
      target: {lift: {id: 'Chair'}},
    });
    expect(
      plan(pkg, FOOT, TOP, {statusById: {Chair: 'open'}}).route,
    ).toBeDefined();
  });

  test('a reported closure is warned of once, and not avoided', () => {
    const reportedClosedIds = ['Steep', 'Easy', 'gone'];
    const {route} = plan(hill({Easy, Steep}), TOP, FOOT, {
      level,
      reportedClosedIds,
    });
    expect(route.warnings).toMatchObject([
      {type: 'reported_closed', target: {slope: {id: 'Steep'}}},
    ]);
  });

  test('a snowboarder avoids a drag lift, but not a carpet', () => {
    const avoidDragLifts = true;
    const up = type => plan(hill({}, {type}), FOOT, TOP, {avoidDragLifts});
    expect(up('drag').refusal).toMatchObject({
      reason: 'drag_lift',
      lift: {id: 'Chair'},
      etaMin: 11,
    });
    expect(up('carpet').route).toBeDefined();
  });

  test('a ski route and an estimated colour are pointed out', () => {
    const pkg = hill({
      Upper: {via: 'top east', kind: 'ski_route', difficulty: 'black'},
      Lower: {via: 'east foot', isEstimated: true},
    });
    expect(plan(pkg, TOP, FOOT, {level}).route.warnings).toMatchObject([
      {type: 'ski_route', slope: {id: 'Upper'}},
      {type: 'estimated_grade', slope: {id: 'Lower'}},
    ]);
  });
});

describe('lift hours', () => {
  const timed = hill({Easy}, {opensAt: '09:00', closesAt: '16:30'});
  // The lift is a little over five minutes below EAST.
  const leaving = (pkg, clock, more = {}) =>
    plan(pkg, EAST, TOP, {departAt: winterDayAt(clock), ...more});

  test.each([
    ['08:54', 'lift_hours'],
    ['08:55', undefined],
    ['16:24', undefined],
    ['16:25', 'lift_hours'],
  ])(
    'count when the lift is reached: leaving at %s gives %s',
    (clock, reason) => {
      expect(leaving(timed, clock).refusal?.reason).toBe(reason);
    },
  );

  test('name the lift, and yield to planning only', () => {
    expect(leaving(timed, '20:00').refusal.lift.id).toBe('Chair');
    expect(
      leaving(timed, '20:00', {isPlanningOnly: true}).route.warnings,
    ).toMatchObject([{type: 'outside_hours', lift: {id: 'Chair'}}]);
  });

  test('may run past midnight', () => {
    const village = hill({Easy}, {opensAt: '07:00', closesAt: '01:00'});
    expect(leaving(village, '23:58').route.warnings).toEqual([]);
    expect(leaving(village, '03:00').refusal.reason).toBe('lift_hours');
  });

  test('are never invented, but a lift reached after 16:00 is warned of', () => {
    expect(leaving(hill({Easy}), '15:42').route.warnings).toEqual([]);
    expect(leaving(hill({Easy}), '15:54').route.warnings).toMatchObject([
      {type: 'tight_lift'},
    ]);
    expect(leaving(hill({Easy}), '15:55').route.warnings).toMatchObject([
      {type: 'late_lift', reachedAt: winterDayAt('16:00') + 12_500},
    ]);
  });
});

describe('other refusals', () => {
  test('uphill with no lift is not connected', () => {
    const pkg = sketchResort({points, pistes: {Easy}});
    expect(plan(pkg, FOOT, TOP).refusal).toEqual({reason: 'not_connected'});
  });

  test('a city is outside the area, even for a stroll', () => {
    const [paris, nextDoor] = [0, 0.001].map(step => ({
      lat: 48.85 + step,
      lng: 2.35,
    }));
    const pkg = hill({Easy});
    expect(plan(pkg, paris, nextDoor).refusal).toEqual({
      reason: 'outside_area',
      end: 'start',
    });
    expect(plan(pkg, TOP, paris).refusal).toEqual({
      reason: 'outside_area',
      end: 'destination',
    });
  });

  test('an area with no network refuses rather than fails', () => {
    expect(plan(sketchResort({points}), TOP, FOOT).refusal.reason).toBe(
      'outside_area',
    );
  });
});
