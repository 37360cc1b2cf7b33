import fc from 'fast-check';
import {FORKED, ground, skier} from '../../../testing/guidedSkier';
import {sketchResort} from '../../../testing/sketchResort';
import {currentNews} from './news';
import {outlookOf} from './outlook';
import {routePointAt} from './routePoint';
import {resumeTrip} from './trip';

const [TOP, HUT, BASE] = [ground(0, 2000), ground(300, 800), ground(300, 0)];

describe('instructions', () => {
  test('come 100 m and 20 m before a junction, and name the turn and the piste', () => {
    const me = skier(TOP, HUT);
    me.go([0, 2000], [0, 1200], 5);
    expect(me.heard()).toEqual(['far enter Side', 'near enter Side']);
    expect(me.events.map(({distanceM}) => Math.round(distanceM))).toEqual([
      100, 20,
    ]);
    expect(me.events[0].cue.turn).toBe('keep_left');
  });

  test('are not repeated to someone who dithers at the mark, but are on a fresh approach', () => {
    const me = skier(TOP, HUT);
    me.go([0, 2000], [0, 1290], 5);
    me.go([0, 1290], [0, 1330], 1);
    me.go([0, 1330], [0, 1290], 5);
    expect(me.heard()).toEqual(['far enter Side']);
    me.go([0, 1290], [0, 1500], 1);
    me.go([0, 1500], [0, 1290], 5);
    expect(me.heard()).toEqual(['far enter Side', 'far enter Side']);
  });

  test('each come once and in order, at any speed and with noisy fixes, up to the arrival', () => {
    const noise = fc.array(fc.integer({min: -8, max: 8}), {
      minLength: 7,
      maxLength: 23,
    });
    fc.assert(
      fc.property(fc.integer({min: 3, max: 25}), noise, (strideM, errors) => {
        const me = skier(ground(150, 50), HUT);
        const {course} = me.state.progress;
        for (let i = 0, alongM = 0; alongM < course.route.distanceM + 30; i++) {
          const {lat, lng, altitudeM, leg} = routePointAt(course, alongM);
          const error = n => errors[(i + n) % errors.length] / 100_000;
          me.fix({lat: lat + error(0), lng: lng + error(3), altitudeM});
          alongM += leg.kind === 'lift' ? 5 : strideM;
        }
        expect(me.heard()).toEqual([
          'far enter Chair',
          'near enter Chair',
          'far alight Crest',
          'near alight Crest',
          'far enter Main',
          'near enter Main',
          'far enter Side',
          'near enter Side',
          'far finish',
          'arrived',
        ]);
      }),
      {numRuns: 40},
    );
  });

  test('of a batch, only what is still ahead is said, with its present distance', () => {
    const me = skier(TOP, HUT);
    me.go([0, 2000], [0, 1260], 10);
    expect(currentNews(me.events, me.state)).toMatchObject([
      {stage: 'far', distanceM: expect.closeTo(60, 0)},
    ]);
    me.go([0, 1260], [0, 1200], 10);
    me.go([0, 1200], [60, 1120], 10);
    expect(currentNews(me.events, me.state)).toEqual([]);
  });

  test.each([
    ['the route starts there', BASE],
    ['a piste leads there', HUT],
  ])('a lift is still to board at its entry when %s', (_, from) => {
    const me = skier(from, ground(300, 2200));
    me.stay([300, 0], 3);
    me.stay([300, 15], 10);
    expect(outlookOf(me.state).toBoard.lift.name).toBe('Chair');
    me.go([300, 15], [300, 50], 5);
    expect(outlookOf(me.state).toBoard).toBeNull();
  });

  test('the outlook counts down, and drops the wait once the ride has begun', () => {
    const me = skier(BASE, ground(300, 2200));
    expect(outlookOf(me.state).remainingS).toBeCloseTo(180 + 2200 / 4, -1);
    me.go([300, 0], [300, 200], 5);
    expect(outlookOf(me.state)).toMatchObject({
      remainingM: expect.closeTo(2000, -1),
      remainingS: expect.closeTo(500, -1),
      cue: {action: 'finish', isOnLift: true},
    });
  });
});

describe('leaving the route', () => {
  test('more than 40 m off reroutes after 10 s, and no sooner', () => {
    const me = skier(TOP, BASE);
    me.stay([-41, 1700], 10);
    expect(me.heard()).toEqual([]);
    me.stay([-41, 1700], 30);
    expect(me.heard()).toEqual(['strayed']);
    expect(me.events[0].at).toBe(11_000);
    expect(me.state.progress.course.route.start.lng).toBe(
      ground(-41, 1700).lng,
    );
  });

  test('39 m off, or several short excursions, do not', () => {
    const me = skier(TOP, BASE);
    me.stay([-39, 1700], 60);
    for (let i = 0; i < 5; i++) {
      me.stay([-45, 1700], 8);
      me.stay([-35, 1700], 1);
    }
    expect(me.heard()).toEqual([]);
  });

  test('someone about to be back on it is left alone', () => {
    const me = skier(TOP, BASE);
    me.go([0, 1900], [-62, 1820], 7);
    me.go([-62, 1820], [0, 1700], 7);
    expect(me.heard()).toEqual([]);
  });

  test('a skier beside the piste is told which side it is on, and not again every 10 s', () => {
    const me = skier(TOP, BASE);
    me.go([-60, 1900], [-60, 1500], 8);
    expect(me.events.filter(({type}) => type === 'route')).toMatchObject([
      {onward: {side: 'left'}},
    ]);
    expect(me.state.progress.plannedAt).toBeGreaterThan(me.events[0].at);
  });

  test('between two pistes, a route just told holds for whoever skis along it', () => {
    const pkg = sketchResort({
      points: {
        top: [0, 2000, 1400],
        westTop: [-120, 2000, 1400],
        low: [0, 200, 1040],
        westLow: [-120, 200, 1040],
        foot: [-60, 0, 1000],
      },
      pistes: {
        East: {via: 'top low foot'},
        West: {via: 'westTop westLow foot'},
      },
      ground: (_, north) => 1000 + north / 5,
    });
    const me = skier(TOP, ground(-60, 0), {pkg});
    me.go([-45, 1900], [-45, 1800], 8);
    me.go([-75, 1800], [-75, 1600], 8);
    expect(me.heard()).toEqual(['strayed']);
    me.go([-120, 1600], [-120, 1560], 8);
    expect(me.heard()).toEqual(['strayed', 'strayed']);
  });

  test('someone on the far side of a wide piste still gets its instructions', () => {
    const me = skier(TOP, HUT);
    me.go([0, 2000], [-30, 1340], 8);
    me.go([-50, 1335], [-50, 1280], 8);
    expect(me.state.deviation.kind).toBe('off_route');
    expect(me.heard()).toEqual(['far enter Side']);
  });

  test('a missed fork gives a route from the piste taken', () => {
    const me = skier(TOP, HUT);
    me.go([0, 2000], [0, 1000], 8);
    expect(me.heard().at(-1)).toBe('strayed');
    expect(me.state.progress.course.route.liftCount).toBe(1);
  });

  test('weak fixes cause neither a reroute nor an arrival', () => {
    const me = skier(TOP, HUT);
    me.stay([-300, 1700], 60, {accuracyM: 51});
    me.stay([300, 800], 60, {accuracyM: null});
    expect(me.heard()).toEqual(['gps_lost']);
  });

  test('nor does a tunnel, even with a wild fix at each mouth', () => {
    const me = skier(TOP, BASE);
    me.go([0, 2000], [0, 1900], 8);
    me.fix(ground(-70, 1880));
    me.fix(ground(70, 1500), {seconds: 60});
    me.go([0, 1490], [0, 1400], 8);
    expect(me.heard()).toEqual([]);
    expect(me.state.progress.alongM).toBeCloseTo(600, -1);
  });

  test('with no new route it says so once, keeps trying, and finds one', () => {
    const me = skier(TOP, HUT);
    me.stay([-900, 1000], 120);
    expect(me.heard()).toEqual(['no_route']);
    expect(me.state.triedAt).toBeGreaterThan(110_000);
    me.stay([0, 500], 11);
    expect(me.heard()).toEqual(['no_route', 'strayed']);
    expect(me.state.status).toBe('following');
  });

  test('or notices the return to the old one', () => {
    const me = skier(TOP, HUT);
    me.stay([-900, 1000], 20);
    me.stay([0, 1800], 4);
    expect(me.heard()).toEqual(['no_route', 'rejoined']);
  });

  test('a piste that closes ahead is avoided', () => {
    const me = skier(TOP, BASE);
    const names = () =>
      me.state.progress.course.route.steps.map(({slope}) => slope.name);
    expect(names()).toEqual(['Main', 'Side']);
    const {id} = FORKED.slopes.find(({name}) => name === 'Side');
    me.conditions.statusById = {[id]: 'closed'};
    me.go([0, 2000], [0, 1800], 8);
    expect(me.heard()).toEqual(['closure']);
    expect(names()).toEqual(['Main']);
  });

  test('a new route that starts on too hard a piste says so', () => {
    const me = skier(TOP, ground(0, 300), {maxDifficulty: 'blue'});
    me.stay([300, 600], 12);
    expect(me.events).toMatchObject([{warnings: [{type: 'starts_too_hard'}]}]);
  });
});

describe('arrival', () => {
  test('is within 25 m, and ends everything', () => {
    const me = skier(TOP, ground(0, 1500));
    me.stay([0, 1526], 5);
    expect(me.state.status).toBe('following');
    me.stay([0, 1524], 1);
    me.stay([-500, 1524], 30);
    expect(me.heard()).toEqual(['arrived']);
  });

  test('is seen between two fixes of a fast skier', () => {
    const me = skier(TOP, ground(0, 1500));
    me.fix(ground(0, 1530));
    me.fix(ground(0, 1470), {seconds: 4});
    expect(me.heard()).toEqual(['arrived']);
  });
});

describe('on a lift', () => {
  test('passing over the route and the destination does nothing, even if the lift stops there', () => {
    const me = skier(BASE, HUT);
    me.go([300, 0], [300, 800], 4);
    me.stay([300, 800], 120);
    me.go([300, 800], [300, 1500], 4);
    expect(me.heard()).toEqual([]);
    expect(me.state.progress.alongM).toBeCloseTo(1500, -1);
  });

  test('fixes that drift off the cable do not reroute', () => {
    const me = skier(BASE, HUT);
    me.go([300, 0], [300, 900], 4);
    me.go([300, 900], [380, 1200], 4);
    me.go([380, 1200], [300, 1600], 4);
    expect(me.heard()).toEqual([]);
  });

  test('skiing under the next lift is not riding it', () => {
    const me = skier(HUT, TOP);
    me.go([300, 800], [300, 200], 8);
    expect(me.state.progress.alongM).toBeCloseTo(600, -1);
    expect(me.heard()).toEqual([]);
  });

  test('the wrong lift does not arrive by passing over the destination, and is ridden to its end', () => {
    const me = skier(ground(300, 900), ground(300, 700));
    me.go([300, 640], [300, 660], 4);
    me.go([300, 660], [300, 700], 4);
    me.stay([300, 700], 60);
    me.go([300, 700], [300, 1100], 4);
    expect(me.state.status).toBe('following');
    expect(me.state.progress.course.route.steps[0]).toMatchObject({
      isUnderWay: true,
    });
  });
});

test('taken up after a restart, it plans silently and repeats nothing', () => {
  const before = skier(TOP, HUT);
  before.go([0, 2000], [0, 1290], 5);
  const me = skier(TOP, HUT, {
    state: resumeTrip(before.state.goal, before.state.told),
  });
  me.go([0, 1280], [0, 1200], 5);
  expect(me.heard()).toEqual(['near enter Side']);
});
