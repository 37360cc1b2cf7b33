import {FORKED, ground, skier} from '../../../testing/guidedSkier';
import {sketchResort, spotAt} from '../../../testing/sketchResort';
import {distanceM} from '../geo/measure';
import {reportedAhead} from './closures';
import {reminder} from './instructions';
import {lastMotion, meetingPoint} from './meetingPoint';
import {currentNews} from './news';
import {outlookOf} from './outlook';
import {moveDestination, replan, resumeTrip, skipStop} from './trip';

const [TOP, HUT, BASE] = [ground(0, 2000), ground(300, 800), ground(300, 0)];
const stepsOf = ({state}) =>
  state.progress.course.route.steps.map(
    step => (step.slope ?? step.lift)?.name,
  );
const moveTo = to => (state, surroundings) =>
  moveDestination(state, to, surroundings);

describe('a fork 25 m ahead is told at once, and once', () => {
  const above = ground(0, 1225);

  test('at the start, in place of the piste that is about to be left', () => {
    const me = skier(above, HUT);
    expect(me.opening.onward.way).toBeNull();
    expect(me.heard()).toEqual(['far enter Side']);
    me.follow(100);
    expect(me.heard()).toEqual(['far enter Side']);
  });

  test('after a restart, also to someone who stays on their piste', () => {
    const to = ground(0, 300);
    const me = skier(above, to, {
      state: resumeTrip({to, via: [], kind: 'place'}, []),
    });
    me.stay([0, 1225], 3);
    expect(me.heard()).toEqual(['far stay Main']);
  });

  test('on a new route', () => {
    const me = skier(ground(200, 930), HUT);
    me.stay([0, 1225], 12);
    expect(me.heard().slice(-2)).toEqual(['strayed', 'far enter Side']);
  });
});

test('a turn 50 m after another is told in full with it, and again at 20 m', () => {
  const pkg = sketchResort({
    points: {
      top: [0, 1000, 1200],
      first: [0, 600, 1120],
      foot: [0, 0, 1000],
      second: [30, 560, 1112],
      low: [300, 0, 1000],
      east: [500, 400, 1080],
    },
    pistes: {
      Main: {via: 'top first foot'},
      Side: {via: 'first second low'},
      Path: {via: 'second east'},
    },
  });
  const me = skier(ground(0, 1000), ground(500, 400), {pkg});
  me.follow(385);
  expect(currentNews(me.events, me.state)).toMatchObject([
    {stage: 'near', then: null, cue: {way: {leg: {slope: {name: 'Side'}}}}},
    {stage: 'far', distanceM: expect.closeTo(65, -1)},
  ]);
  me.follow(100);
  expect(me.heard()).toEqual([
    'far enter Side',
    'near enter Side',
    'far enter Path',
    'near enter Path',
  ]);
});

describe('beside a gondola that can be ridden down', () => {
  const pkg = sketchResort({
    points: {
      top: [0, 2000, 1400],
      high: [70, 1900, 1380],
      low: [70, 100, 1020],
      foot: [0, 0, 1000],
    },
    pistes: {Main: {via: 'top high low foot'}},
    lifts: {Gondola: {via: 'foot top', type: 'gondola', ridesDown: true}},
    ground: (_, north) => 1000 + north / 5,
  });

  test('a skier who cuts under it between stations is not on it', () => {
    const me = skier(ground(70, 1200), ground(0, 0), {pkg});
    me.go([70, 1200], [70, 1100], 6);
    me.go([70, 1100], [0, 1000], 6);
    me.go([0, 1000], [0, 850], 6);
    expect(me.heard()).toEqual(['strayed']);
    expect(me.state.progress.course.route.liftCount).toBe(0);
  });

  test('one who boards it at the top is', () => {
    const me = skier(ground(70, 1890), ground(0, 0), {pkg});
    me.stay([70, 1890], 2);
    me.go([70, 1890], [0, 2000], 2);
    me.go([0, 2000], [0, 1500], 6);
    expect(me.state.progress.course.route.steps[0].isUnderWay).toBe(true);
  });
});

describe('arrival', () => {
  test('ignores one fix that jumps to the destination, but believes fixes that stay there', () => {
    const me = skier(TOP, ground(0, 300));
    me.go([0, 2000], [0, 1900], 5);
    me.stay([0, 300], 1);
    me.go([0, 1900], [0, 1800], 5);
    expect(me.heard()).toEqual([]);
    me.stay([0, 300], 4);
    expect(me.heard()).toEqual(['arrived']);
  });

  test.each([
    ['20 m beside', 20],
    ['right under', 0],
  ])(
    'is not on a piste that passes %s the destination and 30 m lower',
    (_, east) => {
      const pkg = sketchResort({
        points: {
          foot: [0, 0, 1000],
          top: [0, 1500, 1300],
          road: [400, 800, 1150],
          under: [200 + east, 300, 1060],
          balcony: [200, 300, 1090],
        },
        pistes: {
          Road: {via: 'top road under foot'},
          Balcony: {via: 'top balcony'},
        },
        lifts: {Chair: {via: 'foot top'}},
      });
      const me = skier(spotAt(400, 800), spotAt(200, 300, 1090), {pkg});
      expect(stepsOf(me)).toEqual(['Road', 'Chair', 'Balcony']);
      me.follow();
      expect(me.state.status).toBe('arrived');
      expect(outlookOf(me.state).remainingM).toBeLessThan(30);
    },
  );

  test('comes at the end of a last walk under a lift', () => {
    const pkg = sketchResort({
      points: {
        top: [0, 1000, 1200],
        end: [0, 0, 1000],
        foot: [40, 0, 1000],
        far: [900, 0, 1100],
      },
      pistes: {Main: {via: 'top end'}},
      lifts: {Chair: {via: 'foot far'}},
      ground: (_, north) => 1000 + Math.max(0, north) / 5,
    });
    const me = skier(ground(0, 500), ground(160, 0), {pkg});
    me.follow(Infinity, 3);
    me.stay([160, 0], 8);
    expect(me.heard()).not.toContain('strayed');
    expect(me.heard().at(-1)).toBe('arrived');
  });
});

describe('silence', () => {
  test('from weak GPS is explained, and so is its end, with the way on', () => {
    const me = skier(TOP, HUT);
    me.go([0, 2000], [0, 1900], 5);
    me.stay([0, 1900], 10, {accuracyM: 90});
    me.stay([0, 1900], 1);
    expect(me.heard()).toEqual([]);
    me.stay([0, 1900], 60, {accuracyM: 90});
    me.stay([0, 1900], 5);
    expect(me.heard()).toEqual(['gps_lost', 'gps_back', 'reminder']);
    expect(me.events.at(-1).onward.clearM).toBeCloseTo(700, -1);
  });

  test('on a long piste is foretold by the last instruction before it', () => {
    const me = skier(TOP, ground(0, 300));
    me.follow(800);
    expect(me.opening.onward.clearM).toBeCloseTo(800, -1);
    expect(me.events.map(({clearM}) => Math.round(clearM))).toEqual([0, 900]);
  });

  test('a repeat gives the last instruction with the present distance, or the way on', () => {
    const me = skier(TOP, HUT);
    me.go([0, 2000], [0, 1260], 5);
    expect(reminder(me.state)).toMatchObject([
      {distanceM: expect.closeTo(60, 0)},
    ]);
    me.follow(160);
    expect(reminder(me.state)).toMatchObject([
      {onward: {way: {leg: {slope: {name: 'Side'}}}}},
    ]);
  });
});

test('after a new route, the card shows the side that was said until the skier turns to it', () => {
  const me = skier(TOP, BASE);
  me.go([-60, 1900], [-60, 1810], 8);
  expect(me.events).toMatchObject([{onward: {side: 'left'}}]);
  expect(outlookOf(me.state).side).toBe('left');
  me.follow(20, 2);
  expect(outlookOf(me.state).side).toBeNull();
});

describe('a "closed" report on the way', () => {
  test('is told once with the cost of a way round, which every later route keeps', () => {
    const me = skier(TOP, BASE);
    me.go([0, 2000], [0, 1900], 5);
    me.conditions.reportedClosedIds = ['Side', 'Island'];
    me.go([0, 1900], [0, 1800], 5);
    expect(me.events).toMatchObject([
      {type: 'reported', target: {slope: {id: 'Side'}}, addedMin: 0},
    ]);

    me.conditions.avoidedIds = ['Side'];
    me.apply((state, surroundings) => replan(state, 'asked', surroundings));
    expect(stepsOf(me)).toEqual(['Main']);
    expect(reportedAhead(FORKED, me.state.progress, ['Side'])).toEqual([]);
  });

  test('is told for each of two in one batch of fixes', () => {
    const me = skier(HUT, TOP, {reportedClosedIds: ['Chair', 'Crest']});
    me.stay([300, 800], 2);
    expect(currentNews(me.events, me.state)).toMatchObject([
      {target: {lift: {id: 'Chair'}}},
      {target: {slope: {id: 'Crest'}}},
    ]);
  });

  test('says when there is no way round, and nothing of the lift that carries the skier', () => {
    const me = skier(HUT, TOP, {reportedClosedIds: ['Chair']});
    me.stay([300, 800], 1);
    expect(me.events).toMatchObject([{type: 'reported', addedMin: null}]);
    me.follow(1000);
    expect(reportedAhead(FORKED, me.state.progress, ['Chair'])).toEqual([]);
  });
});

describe('stops', () => {
  const via = [HUT, ground(0, 600)];
  const to = ground(0, 1500);

  test('are each announced, and the destination is passed until they are made', () => {
    const me = skier(TOP, to, {via});
    for (let section = 0; section < 3; section++) me.follow();
    const news = me
      .heard()
      .filter(each => !/^(far|near) (enter|stay|alight)/.test(each));
    expect(news).toEqual([
      ...['far stop', 'stop', 'reminder'],
      ...['far stop', 'stop', 'reminder'],
      ...['far finish', 'arrived'],
    ]);
  });

  test('five are made in order, though the route passes some early and two are one place', () => {
    const five = [
      ground(0, 1400),
      HUT,
      HUT,
      ground(0, 1800),
      ground(0, 600),
    ].map((spot, i) => ({...spot, name: `Stop ${i + 1}`}));
    const me = skier(TOP, to, {via: five});
    for (let i = 0; i < 6; i++) me.follow();
    const stops = me.events.filter(({type}) => type === 'stop');
    expect(stops).toHaveLength(5);
    expect(
      me.heard().filter(each => !/^(far|near|reminder)/.test(each)),
    ).toEqual([...five.map(() => 'stop'), 'arrived']);
    expect(stops.map(({at}) => at.name)).toEqual(five.map(({name}) => name));
  });

  test('that remain are kept by a new route, and one can be skipped', () => {
    const me = skier(TOP, to, {via});
    me.follow();
    me.go([300, 800], [500, 500], 8);
    expect(me.heard()).toContain('strayed');
    expect(me.state.goal.via).toEqual(via.slice(1));
    expect(me.state.progress.course.route.stops).toHaveLength(1);
    me.apply(skipStop);
    expect(me.state.progress.course.route.stops).toEqual([]);
  });

  test('lunch is left in peace, and a lift that closed meanwhile is named afterwards', () => {
    const me = skier(TOP, to, {via});
    me.follow();
    me.events.length = 0;
    me.go([300, 800], [370, 800], 1);
    me.stay([370, 800], 400, {accuracyM: 200});
    me.go([370, 800], [300, 800], 1);
    expect(me.heard()).toEqual([]);
    me.conditions.avoidedIds = ['Chair'];
    me.follow(300);
    expect(me.heard()).toEqual(['no_route']);
  });
});

describe('a friend', () => {
  test('who skis on ahead is followed without a word, and reached where they stop', () => {
    const me = skier(TOP, ground(0, 1700), {kind: 'friend'});
    for (let north = 1600; north >= 1300; north -= 100) {
      me.apply(moveTo(ground(0, north)));
      me.follow(90);
    }
    expect(me.heard()).toEqual([]);
    me.follow();
    expect(me.heard()).toEqual(['far finish', 'arrived']);
    expect(
      distanceM(me.state.track.trail.at(-1), ground(0, 1300)),
    ).toBeLessThan(26);
  });

  test('who takes the other branch changes an instruction aloud, at most once a minute', () => {
    const me = skier(TOP, HUT, {kind: 'friend'});
    me.go([0, 2000], [0, 1280], 5);
    me.apply(moveTo(ground(0, 300)));
    me.stay([0, 1280], 2);
    expect(me.heard()).toEqual(['far enter Side', 'outdated', 'far stay Main']);
    me.apply(moveTo(HUT));
    me.stay([0, 1280], 50);
    expect(me.heard()).toHaveLength(3);
    me.stay([0, 1280], 20);
    expect(me.heard().slice(3)).toEqual(['outdated', 'far enter Side']);
  });

  test('on a lift is met where they get off, unless they are skiing under it', () => {
    const seen = (north, at) => ({...ground(300, north), at});
    const riding = lastMotion(null, seen(400, 0), seen(460, 15_000));
    const stopped = lastMotion(riding, seen(460, 15_000), seen(462, 30_000));
    const skiing = lastMotion(null, seen(560, 0), seen(460, 15_000));
    const meet = (north, motion) =>
      meetingPoint(FORKED, ground(300, north), motion);
    const atTop = {lift: {name: 'Chair'}, spot: {lat: ground(300, 2200).lat}};
    expect(meet(460, riding)).toMatchObject(atTop);
    expect(meet(462, stopped)).toMatchObject(atTop);
    expect(meet(830, null)).toMatchObject(atTop);
    expect(meet(460, skiing).lift).toBeNull();
    expect(meet(460, null).lift).toBeNull();
  });
});

describe('a casualty’s corrected position', () => {
  const wrong = ground(0, 1700);

  test('is announced and routed to at once, and the old one is no arrival', () => {
    const me = skier(TOP, wrong, {kind: 'casualty'});
    me.go([0, 2000], [0, 1900], 5);
    me.apply(moveTo(ground(0, 1690)));
    me.apply(moveTo(HUT));
    expect(me.heard()).toEqual(['corrected', 'corrected']);
    expect(me.events).toMatchObject([
      {byM: expect.closeTo(940, -1)},
      {type: 'route'},
    ]);
    me.follow(400);
    expect(me.state.status).toBe('following');
  });

  test('undoes an arrival, and is routed to from where the helper has gone since', () => {
    const me = skier(TOP, wrong, {kind: 'casualty'});
    me.follow();
    me.apply(moveTo(HUT));
    me.fix(ground(150, 1000), {seconds: 300});
    expect(stepsOf(me)).toEqual(['Side']);
  });
});
