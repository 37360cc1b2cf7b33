import {sketchResort, spotAt, winterDayAt} from '../../../testing/sketchResort';
import {planRoute} from '../routing/planRoute';
import {openOnArrival, staleAt} from './arrivalHours';
import {listNearby, orderRows, quickestRow} from './listNearby';
import {listNotes} from './listNotes';
import {placeTitle} from './placeTitle';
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
const isMapped = ({poi}) => !poi.likely;
const idsOf = rows => rows.map(({poi}) => poi.id);

test('the nearest toilet is a lift away, and the quickest is not the nearest', () => {
  const rows = list({category: 'toilet'}).filter(isMapped);
  expect(idsOf(rows)).toEqual(['Above', 'Below']);
  expect(quickestRow(rows).poi.id).toBe('Below');
  expect(rows[0]).toMatchObject({
    distanceM: expect.closeTo(300),
    bearingDeg: 0,
    riseM: expect.closeTo(60),
    trip: {etaMin: 23, liftCount: 1, hardest: 'blue', wayHome: {state: 'open'}},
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
  const rows = list({category: 'toilet', reportedClosedIds: ['Chair']}).filter(
    isMapped,
  );
  expect(rows.map(({trip}) => trip.isReportedClosed)).toEqual([true, false]);
});

test('from a lift, heights count from the seat and trips from the exit', () => {
  const from = {...spotAt(0, 1000), headingDeg: 0, speedMps: 4};
  expect(row('Above', {from})).toMatchObject({
    riseM: expect.closeTo(60),
    trip: {seconds: 250 + 300, wayHome: {state: 'open'}},
  });
});

describe('the way back', () => {
  const hasWayBack = (id, more) => row(id, more).trip.wayHome.state === 'open';

  test('is missing from a valley with no lift, unless that is home', () => {
    expect(hasWayBack('Valley')).toBe(false);
    expect(hasWayBack('Valley', {home: spotAt(0, -2000)})).toBe(true);
  });

  test('keeps to the skier’s level', () => {
    const home = spotAt(-1500, 1000);
    expect(row('Below', {home}).trip.wayHome.to).toBe('start');
    expect(
      row('Below', {home, level: 'intermediate'}).trip.wayHome,
    ).toMatchObject({to: 'home', state: 'open'});
  });

  test('needs the lift to be running when it is reached', () => {
    // Down to the toilet and on to the lift takes 6 minutes and 15 seconds, and there is a margin.
    const at = clock => ({departAt: winterDayAt(clock)});
    expect(hasWayBack('Below', at('16:13'))).toBe(true);
    expect(hasWayBack('Below', at('16:14'))).toBe(false);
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

describe('likely places', () => {
  const area = sketchResort({
    points: {
      foot: [0, 0, 1000],
      top: [0, 2000, 1400],
      next: [30, 2000, 1400],
      peak: [30, 3000, 1600],
      tow: [900, 0, 1000],
      towTop: [900, 500, 1100],
    },
    pistes: {Easy: {via: 'peak top foot'}},
    lifts: {
      Gondola: {via: 'foot top', type: 'gondola'},
      Chair: {via: 'next peak'},
      Tow: {via: 'tow towTop', type: 'drag'},
    },
    pois: {Salette: toilet([10, 0, 1000]), Hut: {at: [0, 1000, 1200]}},
  });
  const titles = more =>
    listNearby(area, {
      from: spotAt(0, 0),
      level: 'beginner',
      departAt: winterDayAt('10:00'),
      ...more,
    }).map(({poi}) => placeTitle(area, poi));

  test('toilets are likely in restaurants and cabins’ stations, unless one is mapped there', () => {
    expect(titles({category: 'toilet'})).toEqual([
      'Toilets, Salette',
      'Likely toilets in Hut',
      'Likely toilets, top of Gondola',
    ]);
  });

  test('help is at those stations and the feet of other lifts, while any of them runs', () => {
    const all = [
      'Lift staff, foot of Gondola',
      'Lift staff, foot of Tow',
      'Lift staff, top of Gondola',
    ];
    expect(titles({category: 'first_aid'})).toEqual(all);
    expect(
      titles({category: 'first_aid', statusById: {Gondola: 'closed'}}),
    ).toEqual(all.slice(1));
  });

  test('are not in the list of everything', () => {
    expect(titles({})).toEqual(['Toilets, Salette', 'Hut']);
  });
});

test('notes say what is thin, far, or cannot be regained', () => {
  const notes = (category, more) =>
    listNotes(pkg, list({category, ...more}), category);
  expect(notes('toilet')).toEqual({
    mappedCount: 2,
    isThin: false,
    isQuickestFar: false,
    isStartOneWay: false,
  });
  expect(notes('first_aid')).toMatchObject({mappedCount: 0, isThin: true});
  expect(listNotes(pkg, [row('Above')], 'toilet').isQuickestFar).toBe(true);
  expect(notes('toilet', {statusById: {Chair: 'closed'}}).isStartOneWay).toBe(
    true,
  );
});

test('a place a few steps away is here', () => {
  expect(row('Below', {from: spotAt(500, 222)}).trip.isHere).toBe(true);
  expect(row('Below', {from: spotAt(500, 178)}).trip.isHere).toBe(true);
  expect(row('Below').trip.isHere).toBe(false);
});

test('along a route, places rank by the minutes that they add as a stop', () => {
  const request = {
    from: spotAt(500, 1000),
    to: spotAt(0, 0),
    level: 'beginner',
    departAt: winterDayAt('10:00'),
  };
  const rows = orderRows(list({along: {to: request.to}}), 'on_the_way');
  expect(idsOf(rows).slice(0, 2)).toEqual(['Below', 'Above']);
  const minutesVia = via => planRoute(pkg, {...request, via}).route.etaMin;
  expect(rows[0].trip.detour).toEqual({
    addedMin: 0,
    stopIndex: 0,
    arriveAt: rows[0].trip.arriveAt,
  });
  expect(rows[1].trip.detour.addedMin).toBe(
    minutesVia([rows[1].poi]) - minutesVia([]),
  );
  expect(rows.find(({poi}) => poi.id === 'Valley').trip.detour).toBeNull();
});

test('hours count on arrival, and the list knows when it goes stale', () => {
  const closesAt = winterDayAt('10:15');
  const readHours = (_, __, at) => ({
    isOpen: at < closesAt,
    changesAt: at < closesAt ? closesAt : null,
  });
  const now = winterDayAt('10:00');
  const [above, below] = [row('Above'), row('Below')];
  const state = ({poi, trip}) =>
    openOnArrival(readHours, pkg, poi, now, trip.arriveAt);
  expect(state(above)).toMatchObject({isOpen: false, closesOnTheWay: true});
  expect(state(below)).toMatchObject({isOpen: true, closesOnTheWay: false});
  expect(staleAt(readHours, pkg, [above, below], now)).toBe(
    closesAt - below.trip.seconds * 1000,
  );
  const detour = {arriveAt: below.trip.arriveAt + 1000};
  const asStop = {...below, trip: {...below.trip, detour}};
  expect(staleAt(readHours, pkg, [asStop], now)).toBe(
    closesAt - below.trip.seconds * 1000 - 1000,
  );
  expect(staleAt(() => null, pkg, [below], now)).toBeLessThan(
    winterDayAt('16:15'),
  );
});
