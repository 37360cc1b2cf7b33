import {plan, waysOf} from '../../../../testing/routeChecks';
import {sketchResort, spotAt} from '../../../../testing/sketchResort';

const points = {
  foot: [0, 0, 1000],
  top: [0, 2000, 1400],
  upper: [500, 2000, 1400],
  lower: [500, 0, 1000],
};
const sketch = {
  points,
  pistes: {Easy: {via: 'top upper lower foot'}},
  lifts: {Chair: {via: 'foot top'}},
};
const hill = sketchResort(sketch);
const [FOOT, TOP] = [spotAt(0, 0), spotAt(0, 2000)];

describe('starting and ending', () => {
  test('mid-edge, with no detour to a junction', () => {
    const {route} = plan(hill, spotAt(500, 1500), spotAt(500, 700));
    expect(route.legs).toMatchObject([
      {kind: 'slope', lengthM: expect.closeTo(800), dropM: expect.closeTo(160)},
    ]);
  });

  test('a point further up the same piste takes the lift', () => {
    const {route} = plan(hill, spotAt(500, 700), spotAt(500, 1500));
    expect(waysOf(route.legs)).toEqual(['Easy', 'Chair', 'Easy']);
  });

  test('height picks between a piste and the one under its bridge', () => {
    const pkg = sketchResort({
      points: {...points, a: [510, 1200, 1180], b: [510, 800, 1100]},
      pistes: {...sketch.pistes, Gorge: {via: 'a b lower'}},
    });
    const first = altitudeM =>
      waysOf(plan(pkg, spotAt(505, 1000, altitudeM), FOOT).route.steps)[0];
    expect([first(1195), first(1145)]).toEqual(['Easy', 'Gorge']);
  });

  test('a GPS height that is far out does not take a skier off the piste', () => {
    const fix = {...spotAt(510, 1000, 1290), accuracyM: 10};
    expect(waysOf(plan(hill, fix, FOOT).route.steps)).toEqual(['Easy']);
  });

  test('a place’s own coordinates bring its height', () => {
    const pkg = sketchResort({
      ...sketch,
      pois: {Eyrie: {at: [1000, 1000, 1900]}},
    });
    expect(plan(pkg, TOP, spotAt(1000, 1000)).refusal.reason).toBe('too_far');
  });

  test('a nursery carpet next door does not cut a hotel off', () => {
    const pkg = sketchResort({
      points: {...points, a: [-420, 0, 1000], b: [-420, 40, 1008]},
      pistes: {...sketch.pistes, Nursery: {via: 'b a'}},
      lifts: {...sketch.lifts, Carpet: {via: 'a b'}, Twin: {via: 'foot top'}},
    });
    const {route} = plan(pkg, spotAt(-400, 0), TOP);
    expect(route.legs).toMatchObject([
      {kind: 'walk', seconds: 400},
      {kind: 'lift'},
    ]);
  });
});

describe('a first or last walk', () => {
  test('is shown as one, off the network', () => {
    const {legs} = plan(hill, spotAt(-300, 0), spotAt(700, 1000)).route;
    const walk = {kind: 'walk', isOffNetwork: true};
    expect(legs).toMatchObject([
      {...walk, seconds: 300},
      {kind: 'lift'},
      {kind: 'slope'},
      {...walk, seconds: 200},
    ]);
  });

  test('within a village is at most 2 km, on the level, and allowed back', () => {
    const [hotel, church] = [spotAt(-1900, 0), spotAt(-300, 0)];
    for (const [a, b] of [
      [hotel, church],
      [church, hotel],
    ]) {
      expect(plan(hill, a, b).route).toMatchObject({
        legs: [{kind: 'walk'}],
        warnings: [],
      });
    }
    expect(plan(hill, hotel, TOP).route).toBeDefined();
    expect(plan(hill, spotAt(-2100, 0), TOP).refusal.reason).toBe('too_far');
    expect(plan(hill, spotAt(-1500, -500), TOP).refusal.reason).toBe('too_far');
  });

  test('joins a village’s two lifts, so that nobody tours the mountain to cross it', () => {
    const pkg = sketchResort({
      points: {...points, east: [1800, 0, 1000]},
      pistes: sketch.pistes,
      lifts: {...sketch.lifts, Other: {via: 'east top'}},
    });
    expect(waysOf(plan(pkg, TOP, spotAt(1800, 0)).route.legs)).toEqual([
      'Easy',
      'walk',
    ]);
  });

  test('of over 300 m, high on the mountain, is a warning', () => {
    expect(plan(hill, FOOT, spotAt(-290, 2000)).route.warnings).toEqual([]);
    expect(plan(hill, FOOT, spotAt(-700, 2000)).route.warnings).toEqual([
      {
        type: 'exposed_walk',
        lengthM: expect.closeTo(700),
        altitudeM: expect.closeTo(1400),
      },
    ]);
  });

  test('on the level beside a harder piste is allowed both ways, but not beside a closed one', () => {
    const pkg = sketchResort({
      points: {
        a: [0, 0, 1004],
        b: [140, 0, 1000],
        topA: [0, 2000, 1400],
        topB: [900, 2000, 1400],
      },
      pistes: {Road: {via: 'a b', difficulty: 'black'}},
      lifts: {A: {via: 'a topA'}, B: {via: 'b topB'}},
    });
    const [a, b] = [spotAt(0, 0), spotAt(140, 0)];
    expect(waysOf(plan(pkg, b, a).route.legs)).toEqual(['walk']);
    expect(plan(pkg, a, b).route.warnings).toMatchObject([
      {type: 'stand_in_walk', slope: {id: 'Road'}},
    ]);
    expect(
      plan(pkg, a, b, {statusById: {Road: 'closed'}}).route,
    ).toBeUndefined();
  });

  test('is otherwise at most 1 km', () => {
    expect(plan(hill, FOOT, spotAt(-990, 2000)).route).toBeDefined();
    expect(plan(hill, FOOT, spotAt(-1200, 2000)).refusal).toEqual({
      reason: 'too_far',
      end: 'destination',
      distanceM: expect.closeTo(1200),
      isTooSteep: false,
    });
  });

  test('changes height by at most 15 m and a tenth of its length', () => {
    const lift = sketchResort({points, lifts: sketch.lifts});
    expect(plan(lift, spotAt(-200, 0, 966), TOP).route).toBeDefined();
    expect(plan(lift, spotAt(-200, 0, 964), TOP).refusal).toMatchObject({
      reason: 'too_far',
      end: 'start',
      isTooSteep: true,
    });
  });

  test('does not cross a gorge, however level its ends', () => {
    const ground = (east, north) =>
      1000 + north / 5 - (Math.abs(east + 400) < 200 ? 150 : 0);
    const pkg = sketchResort({...sketch, ground});
    expect(plan(pkg, TOP, spotAt(-800, 0, 1000)).refusal.reason).toBe(
      'too_far',
    );
  });

  test('is the whole route within a village', () => {
    const {route} = plan(hill, spotAt(-200, -300), spotAt(600, -300));
    expect(route.legs).toMatchObject([{kind: 'walk', seconds: 800}]);
  });

  test('is no traverse between two pistes', () => {
    const pkg = sketchResort({
      points: {...points, a: [-400, 2000, 1400], b: [-400, 0, 1000]},
      pistes: {...sketch.pistes, Far: {via: 'top a b foot'}},
      lifts: sketch.lifts,
    });
    const {route} = plan(pkg, spotAt(500, 1000), spotAt(-400, 1000));
    expect(waysOf(route.legs)).toEqual(['Easy', 'Chair', 'Far']);
  });
});

describe('a walk never stands in for a piste', () => {
  const gentle = Side =>
    sketchResort({
      ...sketch,
      points: {...points, end: [-600, 2000, 1340]},
      pistes: {...sketch.pistes, Side: {via: 'top end', ...Side}},
    });

  test.each([60, 95, 140, 400])('that is too hard, %i m down it', metres => {
    const {refusal} = plan(
      gentle({difficulty: 'black'}),
      FOOT,
      spotAt(-metres, 2000),
    );
    expect(refusal).toMatchObject({reason: 'too_hard', slope: {id: 'Side'}});
  });

  test('that is closed, to a hut beside it', () => {
    const {refusal} = plan(
      gentle({status: 'closed'}),
      TOP,
      spotAt(-200, 2040, 1380),
    );
    expect(refusal).toMatchObject({
      reason: 'closed',
      target: {slope: {id: 'Side'}},
    });
  });

  describe.each([
    ['too hard', {difficulty: 'black'}, 'too_hard'],
    ['closed', {status: 'closed'}, 'closed'],
  ])('that is %s', (_, bar, reason) => {
    const withWall = (via, more) =>
      sketchResort({
        ...sketch,
        points: {...points, ...more},
        pistes: {...sketch.pistes, Wall: {via, ...bar}},
      });

    test('by cutting its bend from the station', () => {
      const pkg = withWall('top a b c foot', {
        a: [0, 2150, 1399],
        b: [-95, 2150, 1398],
        c: [-95, 1900, 1392],
      });
      const {refusal} = plan(pkg, FOOT, spotAt(-95, 2000));
      expect(refusal.reason).toBe(reason);
    });

    test('by crossing to it from the next piste', () => {
      const pkg = withWall('top a b foot', {
        a: [400, 1500, 1300],
        b: [400, 500, 1100],
      });
      const {refusal} = plan(pkg, spotAt(500, 1000), spotAt(400, 1000));
      expect(refusal.reason).toBe(reason);
    });

    test('by climbing it to a hut', () => {
      const pkg = withWall('top a foot', {a: [-600, 0, 1090]});
      const {refusal} = plan(pkg, FOOT, spotAt(-140, -34, 1020));
      expect(refusal.reason).toBe(reason);
    });

    test('but may lead back up from its first metres, and says so', () => {
      const pkg = withWall('top a foot', {a: [-600, 2000, 1310]});
      const {route} = plan(pkg, spotAt(-90, 2000), FOOT);
      expect(waysOf(route.legs)).toEqual(['walk', 'Easy']);
      expect(route.warnings).toMatchObject([
        {type: `starts_${reason}`, slope: {id: 'Wall'}},
      ]);
    });
  });

  test('but may cross a level forecourt where a red ends', () => {
    const pkg = sketchResort({
      points,
      pistes: {Home: {...sketch.pistes.Easy, difficulty: 'red'}},
      lifts: {Gondola: {via: 'foot top', ridesDown: true}},
    });
    const {route} = plan(pkg, TOP, spotAt(60, -20, 1000));
    expect(waysOf(route.legs)).toEqual(['Gondola', 'walk']);
  });
});
