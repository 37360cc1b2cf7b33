import {sketchResort, spotAt, winterDayAt} from '../../../testing/sketchResort';
import {listNearby, orderRows, quickestRow} from './listNearby';
import {tiePlaces} from './tiedPlaces';

const toilet = at => ({at, category: 'toilet'});
const pkg = sketchResort({
  points: {
    foot: [0, 0, 1000],
    top: [0, 2000, 1400],
    upper: [500, 2000, 1400],
    lower: [500, 0, 1000],
    valley: [0, -2000, 600],
    gully: [-1500, 1000, 1200],
  },
  pistes: {
    Easy: {via: 'top upper lower foot'},
    Home: {via: 'foot valley'},
    Steep: {via: 'top gully foot', difficulty: 'red'},
  },
  lifts: {Chair: {via: 'foot top', opensAt: '09:00', closesAt: '16:30'}},
  pois: {
    Below: toilet([500, 200, 1040]),
    Above: toilet([500, 1300, 1260]),
    Valley: {at: [0, -2000, 600]},
    Gully: {at: [-1500, 1000, 1200]},
    Remote: {at: [3000, 1000, 1200]},
  },
});

const list = (more = {}) =>
  listNearby(pkg, {
    from: spotAt(500, 1000),
    level: 'beginner',
    departAt: winterDayAt('10:00'),
    ...more,
  });
const row = (id, more) => list(more).find(({poi}) => poi.id === id);
const idsOf = rows => rows.map(({poi}) => poi.id);

test('the nearest toilet is a lift away, and the quickest is not the nearest', () => {
  const rows = list({category: 'toilet'});
  expect(idsOf(rows)).toEqual(['Above', 'Below']);
  expect(quickestRow(rows).poi.id).toBe('Below');
  expect(rows[0]).toMatchObject({
    distanceM: expect.closeTo(300),
    bearingDeg: 0,
    riseM: expect.closeTo(60),
    trip: {etaMin: 23, liftCount: 1, hardest: 'blue', hasWayBack: true},
  });
});

test('by time, places out of reach come last, nearest first', () => {
  expect(idsOf(orderRows(list(), 'quickest'))).toEqual([
    'Below',
    'Valley',
    'Above',
    'Gully',
    'Remote',
  ]);
  expect(quickestRow([row('Remote')])).toBeNull();
});

test('a place out of reach says why', () => {
  expect(row('Gully').refusal).toMatchObject({
    reason: 'too_hard',
    needed: 'red',
    etaMin: 25,
  });
  expect(row('Remote').refusal).toMatchObject({
    reason: 'too_far',
    distanceM: expect.closeTo(2500),
  });
  expect(row('Above', {statusById: {Chair: 'closed'}}).refusal.reason).toBe(
    'closed',
  );
});

test('a reported closure marks the rows whose way it is on', () => {
  const rows = list({category: 'toilet', reportedClosedIds: ['Chair']});
  expect(rows.map(({trip}) => trip.isReportedClosed)).toEqual([true, false]);
});

test('from a lift, heights count from the seat and trips from the exit', () => {
  const from = {...spotAt(0, 1000), headingDeg: 0, speedMps: 4};
  expect(row('Above', {from})).toMatchObject({
    riseM: expect.closeTo(60),
    trip: {seconds: 250 + 300, hasWayBack: true},
  });
});

describe('the way back', () => {
  const hasWayBack = (id, more) => row(id, more).trip.hasWayBack;

  test('is missing from a valley with no lift, unless that is home', () => {
    expect(hasWayBack('Valley')).toBe(false);
    expect(hasWayBack('Valley', {home: spotAt(0, -2000)})).toBe(true);
  });

  test('keeps to the skier’s level', () => {
    const home = spotAt(-1500, 1000);
    expect(hasWayBack('Below', {home})).toBe(false);
    expect(hasWayBack('Below', {home, level: 'intermediate'})).toBe(true);
  });

  test('needs the lift to be running when it is reached', () => {
    // Down to the toilet and on to the lift takes 6 minutes and 15 seconds.
    const at = clock => ({departAt: winterDayAt(clock)});
    expect(hasWayBack('Below', at('16:23'))).toBe(true);
    expect(hasWayBack('Below', at('16:24'))).toBe(false);
    expect(hasWayBack('Below', {...at('20:00'), isPlanningOnly: true})).toBe(
      true,
    );
  });

  test('leads to the foot of a red that a beginner stands on, not back onto it', () => {
    const from = spotAt(-750, 500);
    expect(hasWayBack('Below', {from})).toBe(true);
    expect(hasWayBack('Valley', {from})).toBe(false);
  });

  test('can wait for a lift to open', () => {
    expect(hasWayBack('Below', {departAt: winterDayAt('08:00')})).toBe(true);
  });
});

test('places tied ahead of time give the same list', () => {
  const prepared = structuredClone(pkg);
  expect([...tiePlaces(prepared)]).toHaveLength(1);
  const request = {
    from: spotAt(500, 1000),
    level: 'beginner',
    departAt: winterDayAt('10:00'),
  };
  expect(listNearby(prepared, request)).toEqual(
    listNearby(structuredClone(pkg), request),
  );
});
