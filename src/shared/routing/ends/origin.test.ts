import {plan, waysOf} from '../../../../testing/routeChecks';
import {
  sketchResort,
  spotAt,
  winterDayAt,
} from '../../../../testing/sketchResort';
import {whereAmI} from '../network/whereAmI';

const points = {
  foot: [0, 0, 1000],
  mid: [0, 1000, 1200],
  top: [0, 2000, 1400],
  upper: [500, 2000, 1400],
  bend: [500, 1400, 1280],
  fork: [500, 1000, 1200],
  lower: [500, 0, 1000],
  far: [1500, 500, 1100],
  round: [2500, 1400, 1200],
};
const [FOOT, MID, TOP] = [0, 1000, 2000].map(north => spotAt(0, north));
const moving = (spot, headingDeg, speedMps = 4) => ({
  ...spot,
  headingDeg,
  speedMps,
  accuracyM: 8,
});

describe('on a lift', () => {
  const pkg = sketchResort({
    points,
    pistes: {Under: {via: 'mid foot'}},
    lifts: {
      Gondola: {
        via: 'foot mid top',
        type: 'gondola',
        ridesDown: true,
        closesAt: '16:00',
      },
    },
  });
  const wayOf = position => {
    const where = whereAmI(pkg, position);
    return where && where[where.kind].id;
  };

  test('a skier rides on to the next exit, and does not jump onto the piste below', () => {
    const {legs} = plan(pkg, moving(spotAt(3, 600), 0), FOOT).route;
    expect(legs).toMatchObject([
      {isUnderWay: true, getOffAt: 'mid_station', seconds: 100},
      {kind: 'slope'},
    ]);
  });

  test('staying on past that exit costs no wait, even once the lift has closed', () => {
    const late = {
      departAt: winterDayAt('16:05'),
      statusById: {Gondola: 'closed'},
    };
    const {route} = plan(pkg, moving(spotAt(0, 600), 0), TOP, late);
    expect(route).toMatchObject({seconds: 350, warnings: []});
  });

  test('a ride down ends at the station below', () => {
    const {route} = plan(pkg, moving(spotAt(0, 1400), 180), MID);
    expect(route.legs).toMatchObject([{isUnderWay: true, seconds: 100}]);
  });

  test.each([
    ['going up its line', moving(spotAt(5, 600), 5), 'Gondola'],
    ['going down the piste under it', moving(spotAt(5, 600), 180), 'Under'],
    [
      'going down high above that piste',
      moving(spotAt(5, 600, 1190), 180),
      'Gondola',
    ],
    [
      'stopped high above that piste',
      moving(spotAt(5, 600, 1190), null, 0),
      'Gondola',
    ],
    ['standing on that piste', moving(spotAt(0, 600, 1125), 0, 0), 'Under'],
    ['walking up that piste', moving(spotAt(0, 600), 0, 0.8), 'Under'],
    ['on its line, far from any piste', spotAt(0, 1500), 'Gondola'],
    ['crossing under it off-piste', moving(spotAt(0, 1500), 90), null],
    ['on its top platform', spotAt(0, 1995), null],
    ['in the woods', spotAt(-200, 600), null],
  ])('someone %s', (_, position, id) => {
    expect(wayOf(position)).toBe(id);
  });
});

describe('on a barred piste', () => {
  const hill = (Wall, more = {}) =>
    sketchResort({
      points: {...points, a: [520, 1800, 1360], b: [520, 1600, 1320]},
      pistes: {
        Wall: {via: 'top upper bend fork lower foot', ...Wall},
        Easy: {via: 'fork far foot'},
        ...more,
      },
      lifts: {Chair: {via: 'foot top'}},
    });
  const black = {difficulty: 'black'};
  const ON_WALL = spotAt(500, 1700);

  test('the route says so, and leaves it at the first chance though staying is quicker', () => {
    const {route} = plan(hill(black), ON_WALL, FOOT);
    expect(waysOf(route.legs)).toEqual(['Wall', 'Easy']);
    expect(route.hardest).toBe('black');
    expect(route.warnings).toMatchObject([
      {
        type: 'starts_too_hard',
        slope: {id: 'Wall'},
        lengthM: expect.closeTo(700),
      },
    ]);
  });

  test('an easier piste is taken at the first fork, so a higher maximum is no slower', () => {
    const pkg = hill(black, {
      Middling: {via: 'bend round far', difficulty: 'red'},
    });
    const [blue, red] = ['blue', 'red'].map(
      maxDifficulty => plan(pkg, ON_WALL, FOOT, {maxDifficulty}).route,
    );
    expect(waysOf(blue.legs)).toEqual(['Wall', 'Middling', 'Easy']);
    expect(red.seconds).toBe(blue.seconds);
  });

  test('a red a few steps away is a beginner’s way off a black too', () => {
    const pkg = hill(black, {Beside: {via: 'a b far', difficulty: 'red'}});
    const {route} = plan(pkg, ON_WALL, FOOT);
    expect(waysOf(route.legs)).toEqual(['walk', 'Beside', 'Easy']);
    expect(route.warnings).toMatchObject([{type: 'starts_too_hard'}]);
  });

  test('an easy piste a few steps away is taken instead', () => {
    const {route} = plan(
      hill(black, {Beside: {via: 'a b far'}}),
      ON_WALL,
      FOOT,
    );
    expect(waysOf(route.legs)).toEqual(['walk', 'Beside', 'Easy']);
    expect(route.warnings).toEqual([]);
  });

  test('standing at its top is not standing on it', () => {
    expect(plan(hill(black), spotAt(10, 2000), FOOT).refusal.reason).toBe(
      'too_hard',
    );
  });

  test('nobody is led onto a colour harder than the one underfoot', () => {
    const pkg = hill(
      {via: 'top upper bend', difficulty: 'red'},
      {Drop: {via: 'bend fork', ...black}},
    );
    expect(plan(pkg, ON_WALL, FOOT).refusal).toMatchObject({
      needed: 'black',
      slope: {id: 'Drop'},
    });
  });

  test('a closed one is left by someone who is on it, and refused as a chosen start', () => {
    const pkg = hill({status: 'closed'});
    const {route} = plan(pkg, {...ON_WALL, accuracyM: 8}, FOOT);
    expect(route.warnings).toMatchObject([{type: 'starts_closed'}]);
    expect(plan(pkg, ON_WALL, FOOT).refusal.reason).toBe('closed');
  });
});
