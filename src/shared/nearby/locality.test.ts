import {sketchResort, spotAt} from '../../../testing/sketchResort';
import {liftTopAbove, villageNear} from './locality';
import {onwardFrom} from './onward';

// A ridge runs from west to east at 2,000 m north.
const pkg = sketchResort({
  ground: (_, north) => 1600 - Math.abs(north - 2000) * 0.3,
  points: {
    foot: [0, 0, 1000],
    top: [0, 2000, 1600],
    fork: [300, 1000, 1300],
    end: [40, 0, 1000],
    back: [0, 2800, 1360],
    crest: [1000, 2100, 1570],
  },
  pistes: {
    Combe: {via: 'top fork'},
    Village: {via: 'fork end', difficulty: 'red'},
    Revers: {via: 'top back'},
  },
  lifts: {Chaise: {via: 'foot top'}, Dos: {via: 'back crest'}},
  links: [{via: 'end foot'}],
  landmarks: {
    Front: {at: [100, 0, 1000]},
    Behind: {at: [0, 3000, 1300]},
    Pic: {at: [50, 2000, 1650], kind: 'peak'},
  },
});

test.each([
  [[300, 100], 'in', 'Front'],
  [[1200, 0], 'near', 'Front'],
  [[0, 600], 'above', 'Front'],
  [[0, 2400], 'above', 'Behind'],
])('%j is %s %s', (point, relation, name) => {
  expect(villageNear(pkg, spotAt(...point))).toMatchObject({
    relation,
    village: {name},
  });
});

test('a nearer village or lift behind the ridge is not named', () => {
  const spot = spotAt(1000, 1700);
  expect(villageNear(pkg, spot).village.name).toBe('Front');
  expect(liftTopAbove(pkg, spotAt(0, 1200))).toMatchObject({
    lift: {name: 'Chaise'},
    distanceM: expect.closeTo(800, -1),
  });
  expect(villageNear(pkg, spotAt(-4900, -2000))).toBeNull();
});

test('a piste leads to what starts at its foot, and a lift to what starts at its top', () => {
  const from = feature => {
    const {landmark, ways} = onwardFrom(pkg, feature);
    return [landmark?.name, ...ways.map(way => way[way.kind].name).sort()];
  };
  const piste = name => ({
    kind: 'slope',
    slope: pkg.slopes.find(slope => slope.name === name),
  });
  expect(from(piste('Village'))).toEqual(['Front', 'Chaise']);
  expect(from(piste('Combe'))).toEqual([undefined, 'Village']);
  expect(from({kind: 'lift', lift: pkg.lifts[0]})).toEqual([
    'Pic',
    'Combe',
    'Revers',
  ]);
});
