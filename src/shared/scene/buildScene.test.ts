import {EVERYTHING, PHONE} from '../../../testing/scenes';
import {sketchResort, spotAt} from '../../../testing/sketchResort';
import {buildScene} from './buildScene';
import {projectionOf} from './camera';
import {featureAt} from './featureAt';
import {featureLine, overlayScene} from './overlayScene';
import {factsOf} from './profile';
import {runsOf} from './runs';
import {metresPerPoint} from './zooms';

const pkg = sketchResort({
  points: {
    top: [0, 2000, 1500],
    knee: [0, 1500, 1450],
    shin: [0, 1300, 1350],
    foot: [0, 0, 1000],
    spur: [-200, 1200, 1340],
    wallTop: [800, 2000, 1500],
    wallFoot: [800, 0, 1000],
    liftFoot: [400, 0, 1000],
    liftMiddle: [400, 900, 1200],
    liftTop: [400, 2000, 1500],
    a: [-1500, 0, 1000],
    b: [-900, 0, 1000],
    c: [-900, 600, 1100],
    d: [-1500, 600, 1100],
  },
  pistes: {
    lower: {via: 'knee shin foot', name: 'Combe', ref: '7'},
    variant: {via: 'knee spur', name: 'Combe', ref: '7'},
    upper: {via: 'top knee', name: 'Combe', ref: '7'},
    wall: {via: 'wallTop wallFoot', difficulty: 'black'},
    gully: {via: 'top d', kind: 'off_piste', difficulty: 'black'},
    flat: {via: 'foot b', isTwoWay: true},
    meadow: {via: 'a b c d a', shape: 'area', difficulty: 'green'},
  },
  lifts: {Eagle: {via: 'liftFoot liftMiddle liftTop', type: 'gondola'}},
  pois: {
    hotel: {at: [1500, 0, 1000], category: 'hotel'},
    cafe: {at: [20, 500, 1100]},
    toilet: {at: [1510, 0, 1000], category: 'toilet'},
  },
});

const sceneWith = (choices = {}) =>
  buildScene(pkg, {...EVERYTHING, ...choices});
const byKey = (items, key) => items.find(item => item.key === key);
const idOf = feature => feature && feature[feature.kind].id;

test('the pieces of a piste are joined along its longest way down', () => {
  const ids = runsOf(pkg).map(run => run.slopes.map(({id}) => id));
  expect(ids).toContainEqual(['upper', 'lower']);
  expect(ids).toContainEqual(['variant']);
  const facts = factsOf([
    featureLine(pkg, {kind: 'slope', slope: pkg.slopes[0]}),
  ]);
  expect(facts).toMatchObject({lowestM: 1000, highestM: 1500});
  expect(facts.lengthM).toBeCloseTo(2000, 0);
  expect(facts.meanGradient).toBeCloseTo(0.25);
  expect(facts.steepestGradient).toBeCloseTo(0.5);
});

test('level pieces in a ring make one run', () => {
  const ring = sketchResort({
    points: {a: [0, 0, 0], b: [100, 0, 0], c: [0, 100, 0]},
    pistes: Object.fromEntries(
      ['a b', 'b c', 'c a'].map(via => [via, {via, name: 'Loop'}]),
    ),
  });
  expect(runsOf(ring).map(run => run.slopes.length)).toEqual([3]);
});

test('each kind of line has its own pen, and each grade a shape', () => {
  const {strokes, marks, trails} = sceneWith();
  expect(
    Object.fromEntries(
      strokes.map(({key, pen, ink}) => [key, `${pen} ${ink}`]),
    ),
  ).toEqual({
    Eagle: 'cable lift',
    upper: 'piste blue',
    variant: 'piste blue',
    flat: 'piste blue',
    wall: 'piste black',
    gully: 'dashed off_piste',
    meadow: 'area green',
  });
  expect(byKey(marks, 'grade:wall:0').symbol).toBe('grade_black');
  expect(byKey(marks, 'grade:upper:0').number).toBe('7');
  expect(byKey(trails, 'upper')).toMatchObject({
    name: 'Combe',
    arrow: 'arrow_blue',
  });
  expect(byKey(trails, 'flat').arrow).toBeNull();
});

test('a lift has its icon near the foot and a mark at every station', () => {
  const marks = sceneWith({statusById: {Eagle: 'open'}}).marks.filter(
    ({feature}) => feature?.kind === 'lift',
  );
  expect(marks.map(({symbol, lat}) => [symbol, lat])).toEqual([
    ['lift_gondola_open', expect.closeTo(spotAt(0, 220).lat, 5)],
    ['station', spotAt(0, 2000).lat],
    ['station', spotAt(0, 0).lat],
    ['station', spotAt(0, 900).lat],
  ]);
  expect(marks[1].caption).toBe('Eagle\n1500 m');
});

test('only the closed part of a piste is struck out', () => {
  const {strokes, marks} = sceneWith({
    statusById: {lower: 'closed', Eagle: 'closed'},
  });
  expect(
    ['upper', 'lower', 'Eagle'].map(key => byKey(strokes, key).ink),
  ).toEqual(['blue', 'closed', 'closed']);
  const crossed = marks
    .filter(({symbol}) => symbol === 'cross')
    .map(({feature}) => idOf(feature));
  expect(new Set(crossed)).toEqual(new Set(['lower', 'Eagle']));
});

test('filters fade harder slopes and hide what is not wanted', () => {
  const places = scene =>
    scene.marks
      .filter(({kind}) => kind === 'poi')
      .map(({feature}) => idOf(feature));
  const scene = sceneWith({
    fadeAbove: 'blue',
    showsOffPiste: false,
    categories: ['hotel'],
  });
  expect(byKey(scene.strokes, 'wall').ink).toBe('faded_black');
  expect(byKey(scene.strokes, 'upper').ink).toBe('blue');
  expect(byKey(scene.strokes, 'gully')).toBeUndefined();
  expect(places(scene)).toEqual(['hotel']);
  expect(places(sceneWith())).toEqual(['toilet', 'cafe', 'hotel']);
  const only = sceneWith({categories: [], onlyCategory: 'hotel'});
  expect(only.marks[0]).toMatchObject({key: 'poi:hotel', minZoom: 0});
});

test('a closed piste keeps its number, and a faded black looks nothing like it', () => {
  const {strokes, marks} = sceneWith({
    statusById: {lower: 'closed'},
    fadeAbove: 'blue',
  });
  expect(
    marks.find(({kind, number}) => kind === 'cross' && number),
  ).toMatchObject({number: '7', ink: 'closed'});
  expect([byKey(strokes, 'lower').pen, byKey(strokes, 'wall').pen]).toEqual([
    'barred',
    'faint',
  ]);
});

test('a faded piste with only a number is named by it', () => {
  const numbered = sketchResort({
    points: {a: [0, 900, 1200], b: [0, 0, 1000]},
    pistes: {steep: {via: 'a b', name: '', ref: '14', difficulty: 'black'}},
  });
  const nameWith = fadeAbove =>
    buildScene(numbered, {...EVERYTHING, fadeAbove}).trails[0].name;
  expect([nameWith('black'), nameWith('blue')]).toEqual(['', '14']);
});

test('a code stands on a sign only where the piste has no name', () => {
  const coded = sketchResort({
    points: {
      a: [0, 900, 1200],
      b: [0, 0, 1000],
      c: [900, 900, 1200],
      d: [900, 0, 1000],
    },
    pistes: {
      named: {via: 'a b', name: 'Aigle', ref: 'S 08'},
      bare: {via: 'c d', name: '', ref: 'S 09'},
    },
  });
  const {marks, trails} = buildScene(coded, EVERYTHING);
  expect(marks.map(({number}) => number).sort()).toEqual(['S 09', undefined]);
  expect(byKey(trails, 'named').name).toBe('Aigle');
});

describe('the overview of two valleys', () => {
  const valleys = sketchResort({
    points: {
      west: [-3000, 0, 1000],
      east: [3000, 0, 1000],
      col: [0, 0, 2000],
      knoll: [3000, 1500, 1400],
      lawn: [-3000, 150, 1010],
    },
    pistes: {
      toWest: {via: 'col west'},
      toEast: {via: 'col east'},
      scrap: {via: 'lawn west'},
      back: {via: 'knoll east'},
    },
    lifts: {
      West: {via: 'west col'},
      East: {via: 'east col', status: 'closed'},
      Side: {via: 'east knoll'},
      Nursery: {via: 'west lawn', type: 'carpet'},
    },
    landmarks: {
      Westdorf: {at: [-3100, 0, 1000]},
      Ostdorf: {at: [3100, 0, 1000]},
      Nebenan: {at: [3100, 600, 1000]},
      Horn: {at: [0, 1500, 2400], kind: 'peak', rank: 0},
      Kopf: {
        at: [0, -1500, 2300],
        kind: 'peak',
        rank: 1,
        isHeightEstimated: true,
      },
    },
  });
  const {strokes, marks} = buildScene(valleys, EVERYTHING);

  test('brings out the lifts between the villages, and leaves scraps for later', () => {
    expect(
      strokes
        .filter(({pen}) => pen === 'trunk')
        .map(({key}) => key)
        .sort(),
    ).toEqual(['East', 'West']);
    expect(
      strokes.filter(({minZoom}) => minZoom > 11.5).map(({key}) => key),
    ).toEqual(['Nursery', 'scrap']);
  });

  test('names villages first, then peaks with the heights that are known, and no top station', () => {
    expect(
      marks
        .filter(({caption}) => caption)
        .map(({kind, caption}) => [kind, caption]),
    ).toEqual([
      ['main_village', 'Westdorf'],
      ['main_village', 'Ostdorf'],
      ['summit', 'Horn\n2400 m'],
      ['summit', 'Kopf'],
      ['village', 'Nebenan'],
    ]);
  });
});

test('a route marks its start, tells rides, pistes and walks apart, and shows each piste’s colour ahead', () => {
  const legs = ['walk', 'lift', 'green', 'lift', 'blue', 'red', 'red'].map(
    (what, i) => ({
      ...(['walk', 'lift'].includes(what)
        ? {kind: what}
        : {kind: 'slope', slope: {difficulty: what}}),
      lengthM: 100,
      geometry: [
        [7, 46 + i, 0],
        [7, 47 + i, 0],
      ],
    }),
  );
  const {strokes, marks} = overlayScene(pkg, {
    legs,
    legsDone: 3,
    selection: null,
  });
  expect(strokes.map(({pen, ink, line}) => [pen, ink, line.length])).toEqual([
    ['walk', 'route_done', 2],
    ['ride', 'route_done', 2],
    ['route', 'route_done', 2],
    ['ride', 'route', 2],
    ['route', 'route', 4],
    ['route_piste', 'blue', 2],
    ['route_piste', 'red', 3],
  ]);
  expect(marks).toMatchObject([{symbol: 'route_start', lng: 7, lat: 46}]);
});

describe('a tap', () => {
  function tap(
    east,
    north,
    {zoom = 15, pitchDeg = 0, bearingDeg = 0, ...choices} = {},
  ) {
    const at = spotAt(east, north);
    const {toScreen} = projectionOf({...at, zoom, pitchDeg, bearingDeg}, PHONE);
    return idOf(featureAt(sceneWith(choices), {at, zoom, toScreen}));
  }
  const points = count => count * metresPerPoint(15, 46);

  test('reaches as far as a finger, on the screen', () => {
    expect(tap(800 + points(23), 1000)).toBe('wall');
    expect(tap(800 + points(25), 1000)).toBeNull();
    // Looking east at a tilt, the ground between is squeezed to half.
    expect(tap(800 + points(44), 1000, {pitchDeg: 60, bearingDeg: 90})).toBe(
      'wall',
    );
  });

  test('takes the nearest thing, and the piece that was touched', () => {
    expect(tap(590, 1000, {zoom: 11})).toBe('Eagle');
    expect(tap(610, 1000, {zoom: 11})).toBe('wall');
    expect(tap(0, 800)).toBe('lower');
    expect(tap(0, 1800)).toBe('upper');
    expect(tap(8, 500)).toBe('cafe');
    expect(tap(-1200, 300)).toBe('meadow');
  });

  test('opens nothing that is not drawn', () => {
    expect(tap(8, 500, {categories: []})).toBe('lower');
    expect(tap(1495, 0)).toBe('hotel');
    expect(tap(1495, 0, {zoom: 13})).toBe('toilet');
  });
});
