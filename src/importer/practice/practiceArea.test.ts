import {bboxContains, distanceToBboxM} from '../../shared/geo/bbox';
import {distanceM} from '../../shared/geo/measure';
import {listNearby} from '../../shared/nearby/listNearby';
import {decodePackage, encodePackage} from '../../shared/package/codec';
import {terrainHeightAt} from '../../shared/package/terrain';
import {CATALOGUE} from '../../shared/resort/catalogue';
import {
  DIFFICULTIES,
  LIFT_TYPES,
  POI_CATEGORIES,
  STATUSES,
} from '../../shared/resort/vocabulary';
import {planRoute} from '../../shared/routing/planRoute';
import {buildPracticePackage} from '../buildPackage';
import {assessPackage} from '../quality/assessPackage';
import {aboveFork, LANDMARKS} from './landmarks';

const {pkg: built, report} = buildPracticePackage();
const pkg = decodePackage(encodePackage(built));

const NOON = Date.parse('2027-02-01T12:00+01:00');
const MIDNIGHT = Date.parse('2027-02-01T00:00+01:00');
const {village, hamlet, belvedere, summit, blueStart, fork, offRoute} =
  LANDMARKS;

const plan = (from, to, conditions = {}) =>
  planRoute(pkg, {from, to, level: 'beginner', departAt: NOON, ...conditions});

const namesAlong = ({route}) =>
  route.steps.flatMap(step => (step.slope ?? step.lift)?.name ?? []);

const valuesOf = (items, field) => new Set(items.map(item => item[field]));

describe('its content', () => {
  it('says that it is invented, and credits nobody’s map', () => {
    expect(pkg.resort).toMatchObject({id: 'practice', isPractice: true});
    for (const text of [pkg.resort.name, pkg.credits.join(), pkg.notice]) {
      expect(text).toMatch(/invented/i);
      expect(text).not.toContain('OpenStreetMap');
    }
  });

  it('lies clear of every real area, and holds its landmarks', () => {
    for (const {bbox} of CATALOGUE) {
      expect(distanceToBboxM(bbox, pkg.resort.centre)).toBeGreaterThan(10_000);
    }
    for (const landmark of Object.values(LANDMARKS)) {
      expect(bboxContains(pkg.resort.bbox, landmark)).toBe(true);
    }
  });

  it('passes through the importer with nothing left out', () => {
    expect(report).toEqual({leftOut: [], notes: [], warnings: []});
  });

  it('has no gap and no dead end', () => {
    expect(assessPackage(pkg, report)).toMatchObject({gaps: [], deadEnds: []});
  });

  it('has every colour, lift type, status and category', () => {
    expect(valuesOf(pkg.slopes, 'difficulty')).toEqual(new Set(DIFFICULTIES));
    expect(valuesOf(pkg.slopes, 'status')).toEqual(new Set(STATUSES));
    expect(valuesOf(pkg.lifts, 'type')).toEqual(new Set(LIFT_TYPES));
    expect(valuesOf(pkg.lifts, 'status')).toEqual(new Set(STATUSES));
    expect(valuesOf(pkg.pois, 'category')).toEqual(new Set(POI_CATEGORIES));
  });

  it.each([
    ['Jardin des Neiges', 'slopes', ({shape}) => shape === 'area'],
    ['Couloir des Choucas', 'slopes', ({kind}) => kind === 'off_piste'],
    ['Combe Folle', 'slopes', ({isEstimated}) => isEstimated],
    ['Belvédère', 'lifts', ({midStations}) => midStations.length > 0],
    ['Funiculaire du Hameau', 'lifts', ({isFunicular}) => isFunicular],
    ['Téléski du Lac', 'lifts', ({closesAt}) => closesAt],
    ['La Table du Berger', 'pois', ({isInsideVenue}) => isInsideVenue],
  ])('has %s as the only one of its kind', (name, kind, isOdd) => {
    expect(pkg[kind].filter(isOdd)).toMatchObject([{name}]);
  });

  it('lays its pistes on its mountain', () => {
    for (const [lng, lat, heightM] of pkg.slopes.flatMap(
      slope => slope.geometry,
    )) {
      expect(
        Math.abs(terrainHeightAt(pkg.terrain, {lat, lng}) - heightM),
      ).toBeLessThan(5);
    }
  });
});

describe.each([
  ['at noon', NOON],
  ['at midnight', MIDNIGHT],
])('its routes %s', (_, departAt) => {
  it.each([
    ['beginner', 'red'],
    ['intermediate', 'black'],
  ])('keep the hut from the %s, and offer %s', (level, next) => {
    expect(
      plan(village, LANDMARKS.blackOnlyHut, {level, departAt}).refusal,
    ).toMatchObject({
      reason: 'too_hard',
      slope: {name: 'Vallon Perdu'},
      next,
      needed: 'black',
    });
  });

  it('reach the hut by its black', () => {
    expect(
      namesAlong(
        plan(village, LANDMARKS.blackOnlyHut, {level: 'advanced', departAt}),
      ),
    ).toEqual(['Belvédère', 'Crêtes', 'Vallon Perdu']);
  });

  it('take a beginner to the summit and home again', () => {
    expect(namesAlong(plan(village, summit, {departAt}))).toEqual([
      'Belvédère',
      'Aiguille',
    ]);
    expect(namesAlong(plan(summit, village, {departAt}))).toEqual([
      'Aiguille',
      'Chamois',
    ]);
    expect(namesAlong(plan(belvedere, village, {departAt}))).toEqual([
      'Chamois',
    ]);
  });

  it('take a beginner to each of six toilets and back', () => {
    const rows = listNearby(pkg, {
      from: village,
      level: 'beginner',
      category: 'toilet',
      departAt,
    });
    const mapped = rows.filter(({poi}) => !poi.likely);
    expect(mapped.map(({trip}) => trip?.wayHome.state)).toEqual(
      Array(6).fill('open'),
    );
  });

  it('name the closed chair', () => {
    expect(
      plan(village, LANDMARKS.closedLiftTop, {level: 'expert', departAt})
        .refusal,
    ).toMatchObject({
      reason: 'closed',
      target: {lift: {name: 'Vieux Sapin'}},
    });
  });
});

it('serves the lake only in its lift’s hours', () => {
  const {timedLiftTop} = LANDMARKS;
  expect(namesAlong(plan(village, timedLiftTop)).at(-1)).toBe('Téléski du Lac');
  expect(
    plan(village, timedLiftTop, {departAt: MIDNIGHT}).refusal,
  ).toMatchObject({
    reason: 'lift_hours',
    lift: {opensAt: '09:00', closesAt: '16:15'},
  });
});

describe('the fork on the long blue', () => {
  it.each([
    ['right for the hamlet', hamlet, ['Chamois', 'Myrtilles'], /right/],
    ['left for the village', village, ['Chamois'], /left/],
  ])('is the first junction, 500 m down: %s', (_, to, names, side) => {
    const result = plan(blueStart, to);
    const [first] = result.route.junctions;
    expect(namesAlong(result)).toEqual(names);
    expect(first.atM).toBeCloseTo(500, -1);
    expect(first.turn).toMatch(side);
  });

  it('has measured places above, below and beside it', () => {
    expect(plan(aboveFork(100), fork).route.distanceM).toBeCloseTo(100, 0);
    expect(plan(fork, aboveFork(-200)).route.distanceM).toBeCloseTo(200, 0);
    expect(aboveFork(100, 20).lng).toBeLessThan(aboveFork(100).lng);
  });

  it('has a place 60 m from any piste, from which a route goes on', () => {
    const distances = pkg.slopes
      .flatMap(slope => slope.geometry)
      .map(([lng, lat]) => distanceM(offRoute, {lat, lng}));
    expect(Math.min(...distances)).toBeCloseTo(60, -0.7);
    expect(namesAlong(plan(offRoute, hamlet))).toEqual([
      'Chamois',
      'Myrtilles',
    ]);
  });
});
