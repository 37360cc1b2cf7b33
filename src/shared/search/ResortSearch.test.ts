import {sketchResort, spotAt} from '../../../testing/sketchResort';
import {createSearch} from './search';

const pkg = sketchResort({
  points: {
    a: [0, 900, 1300],
    b: [0, 500, 1200],
    c: [50, 400, 1150],
    d: [50, 0, 1000],
    farTop: [4000, 900, 1300],
    farFoot: [4000, 800, 1250],
  },
  pistes: {
    upper: {via: 'a b', name: 'Crêtes', ref: '12'},
    lower: {via: 'c d', name: 'Crêtes', ref: '12'},
    namesake: {via: 'farTop farFoot', name: 'Crêtes', ref: '12'},
    longer: {via: 'a d', name: 'Boulevard des Crêtes', ref: '120'},
    german: {via: 'b c', name: 'Steißbachtal', ref: '2a'},
    unnamed: {via: 'b d', name: ''},
  },
  lifts: {chair: {via: 'd a', name: 'Bouquetin', ref: 'M 66'}},
  pois: {toilet: {at: [0, 0, 1000], name: '', category: 'toilet'}},
});

const search = createSearch(pkg, feature =>
  feature.kind === 'poi' ? 'Toilettes' : 'Piste',
);

test.each([
  ['CRETES', ['upper', 'namesake', 'longer']],
  ['  crêtes boulevard ', ['longer']],
  ['12', ['upper', 'namesake', 'longer']],
  ['piste 120', ['longer']],
  ['steiss', ['german']],
  ['2 A', ['german', 'longer']],
  ['m66', ['chair']],
  ['toilet', ['toilet']],
  ['', []],
  ['.*', []],
  ['zzz', []],
])('“%s” finds %j', (query, ids) => {
  expect(search(query).map(feature => feature[feature.kind].id)).toEqual(ids);
});

test('equal matches come nearest first', () => {
  const found = search('cretes', spotAt(4000, 900));
  expect(found.map(({slope}) => slope.id)).toEqual([
    'namesake',
    'upper',
    'longer',
  ]);
});
