import {hasRealData} from '../../../testing/realData';
import {REAL_RESORT_IDS, realPackage} from '../../../testing/realPackages';
import {sketchResort, spotAt} from '../../../testing/sketchResort';
import {pistesOf} from '../resort/pistes';
import {pisteTitle, signText} from '../resort/titles';
import {factsOf} from '../scene/profile';
import {itemOf, lengthOf, ResortSearch} from './ResortSearch';

const pkg = sketchResort({
  points: {
    a: [0, 900, 1300],
    b: [0, 500, 1200],
    c: [50, 400, 1150],
    d: [50, 0, 1000],
    farTop: [4000, 900, 1300],
    farFoot: [4000, 700, 1250],
  },
  pistes: {
    upper: {via: 'a b', name: 'Crêtes', ref: '12'},
    lower: {via: 'c d', name: 'Crêtes', ref: '12'},
    namesake: {via: 'farTop farFoot', name: 'Crêtes', ref: '12'},
    longer: {via: 'a d', name: 'Boulevard des Crêtes', ref: '120'},
    german: {via: 'b c', name: 'Steißbachtal', ref: '2a'},
    unnamed: {via: 'b d', name: ''},
  },
  lifts: {
    chair: {via: 'd a', name: 'Bouquetin', ref: 'M 66', type: 'chair'},
    umlaut: {
      via: 'd b',
      name: 'Gämshöhe II',
      otherNames: ['Seggiovia del Sole'],
    },
    homonym: {via: 'd c', name: 'Saint-Bon', type: 'gondola'},
  },
  pois: {toilet: {at: [0, 0, 1000], name: '', category: 'toilet'}},
  landmarks: {
    village: {at: [0, 0, 1000], name: 'Saint-Bon'},
    hamlet: {at: [900, 0, 1000], name: 'Bouquet le Bas'},
    peak: {at: [0, 900, 1300], name: 'Dent Noire', kind: 'peak'},
  },
});

const search = new ResortSearch(pkg, ({kind}) =>
  kind === 'poi' ? 'Toilettes' : '',
);
const idsOf = found => found.map(each => itemOf(each).id);

test.each([
  ['CRETES', ['upper', 'namesake', 'longer']],
  ['  crêtes boulevard ', ['longer']],
  ['bd des cretes', ['longer']],
  ['12', ['upper', 'namesake', 'longer']],
  ['piste 120', ['longer']],
  ['steiss', ['german']],
  ['2 A', ['german']],
  ['m66', ['chair']],
  ['Gaemshoehe 2', ['umlaut']],
  ['sole', ['umlaut']],
  ['TSD Bouquetin', ['chair']],
  ['bouquetin', ['chair']],
  ['boucquetin', ['chair']],
  ['st bon', ['village', 'homonym']],
  ['télécabine st bon', ['homonym', 'village']],
  ['toilet', ['toilet']],
  ['', []],
  ['.*', []],
  ['zzz', []],
])('“%s” finds %j', (query, ids) => {
  expect(idsOf(search.find(query))).toEqual(ids);
});

test('equal matches come nearest first', () => {
  expect(idsOf(search.find('cretes', spotAt(4000, 900)))).toEqual([
    'namesake',
    'upper',
    'longer',
  ]);
});

test.each([
  ['Saint-Bon', ['village']],
  ['gondola St Bon', ['homonym']],
  ['Dent', ['peak']],
  ['Crêtes', ['upper', 'namesake']],
  ['boucquetin', []],
])('as a route’s end, “%s” means %j', (name, ids) => {
  expect(idsOf(search.meantBy(name))).toEqual(ids);
});

describe.skipIf(!hasRealData)('real ski areas', () => {
  test.each(REAL_RESORT_IDS)(
    'in %s, each piste is found once by its title, with its sheet’s length',
    id => {
      const real = realPackage(id);
      const inReal = new ResortSearch(real, () => '');
      for (const piste of pistesOf(real)) {
        if (!signText(piste.slope)) continue;
        const [found, ...more] = inReal
          .find(pisteTitle(piste.slope))
          .filter(each => each.slope?.pisteId === piste.id);
        expect(more).toEqual([]);
        const lines = piste.parts.map(({geometry}) => geometry);
        expect(lengthOf(real, found)).toBe(
          lines.length > 0 ? factsOf(lines).lengthM : null,
        );
      }
    },
  );
});
