import {
  BASE_FILES,
  collection,
  feature,
  filesOf,
  flat,
  node,
  square,
} from '../../../testing/importer/sources';
import {buildPackage} from '../buildPackage';
import {readResortFacts} from '../operator/resortJson';

function packageWith(...features) {
  const files = filesOf({
    ...BASE_FILES,
    'more.geojson': collection(...features),
  });
  return buildPackage(readResortFacts('testalp', files), files).pkg;
}
const landmarksOf = (...features) => packageWith(...features).landmarks;

it('reads named villages, peaks and passes in the area, and nothing else', () => {
  expect(
    landmarksOf(
      node(1, {natural: 'saddle', name: 'Joch', ele: '1702,5'}, [0, 900]),
      node(2, {natural: 'peak', name: 'Horn', ele: '1900 m'}, [0, 1100]),
      node(3, {place: 'hamlet', name: 'Dorf'}, [0, 0]),
      node(4, {natural: 'peak'}),
      node(5, {place: 'locality', name: 'Wiese'}),
      node(6, {place: 'town', name: 'Stadt'}, [20_000, 0]),
    ),
  ).toMatchObject([
    {id: 'n3', kind: 'village', name: 'Dorf', isHeightEstimated: true},
    {id: 'n2', kind: 'peak', altitudeM: 1900, isHeightEstimated: false},
    {id: 'n1', kind: 'pass', altitudeM: 1703, isHeightEstimated: false},
  ]);
});

it('takes the height of the ground for one given in feet', () => {
  const [peak] = landmarksOf(
    node(1, {natural: 'peak', name: 'Horn', ele: '5740'}, [0, 1000]),
  );
  expect(peak.isHeightEstimated).toBe(true);
  expect(peak.altitudeM).toBeCloseTo(1750, -2);
});

it.each([
  ['Urtijëi - St. Ulrich - Ortisei', 'Ortisei'],
  ['Jouf de Sela - Passo Sella - Sellajoch', 'Passo Sella'],
  ['Canazei - Cianacei', 'Canazei'],
  ['Le Breuil / Testalp', 'Testalp'],
  ['Brides-les-Bains', 'Brides-les-Bains'],
])('calls %s %s, and keeps the other languages', (name, shown) => {
  const [village] = landmarksOf(node(1, {place: 'village', name}));
  expect(village.name).toBe(shown);
  expect([shown, ...village.otherNames].sort()).toEqual(
    name.split(/ [-/] /).sort(),
  );
});

it('keeps one of a village that is mapped as a point and as an outline', () => {
  expect(
    landmarksOf(
      feature(
        'way/1',
        {place: 'village', name: 'Sankt Anna', 'name:it': 'Santanna'},
        'Polygon',
        [flat(square(0, 0, 300))],
      ),
      node(2, {place: 'village', name: 'St. Anna'}),
    ),
  ).toMatchObject([
    {
      id: 'n2',
      name: 'St. Anna',
      otherNames: expect.arrayContaining(['Santanna']),
    },
  ]);
});

it('ranks the village at the lifts above a larger one away from them', () => {
  expect(
    landmarksOf(
      node(
        1,
        {place: 'village', name: 'Tal', population: '2000'},
        [1700, -1500],
      ),
      node(2, {place: 'village', name: 'Berg', population: '300'}, [0, 0]),
    ),
  ).toMatchObject([
    {name: 'Berg', rank: 0},
    {name: 'Tal', rank: 1},
  ]);
});

it('credits a gazetteer that a landmark comes from', () => {
  const {credits} = packageWith(
    node(1, {place: 'village', name: 'Dorf', source: 'GeoNames postal codes'}),
  );
  expect(credits).toEqual(['© OpenStreetMap contributors', 'GeoNames']);
});
