import {
  BASE_FILES,
  collection,
  feature,
  filesOf,
  flat,
  node,
  square,
  way,
} from '../../../testing/importer/sources';
import {bboxContains, paddedBbox} from '../../shared/geo/bbox';
import {latLngOf} from '../../shared/geo/measure';
import {decodePackage, encodePackage} from '../../shared/package/codec';
import {buildPackage} from '../buildPackage';
import {readResortFacts} from '../operator/resortJson';

function packageWith(...features) {
  const files = filesOf({
    ...BASE_FILES,
    'more.geojson': collection(...features),
  });
  return buildPackage(readResortFacts('testalp', files), files).pkg;
}
const drawnWay = (number, tags, points) => way(number, tags, points, flat);
const polygon = (id, tags, ...rings) =>
  feature(id, tags, 'Polygon', rings.map(flat));
const summary = ({cover}) =>
  cover.shapes.map(({kind, lines}) => [
    kind,
    ...lines.map(({length}) => length),
  ]);
const ACROSS = [
  [100, 0],
  [200, 1],
  [300, 0],
];

it('draws each outline once, with its clearings, and simplifies lines', () => {
  const pkg = packageWith(
    drawnWay(1, {highway: 'secondary'}, ACROSS),
    drawnWay(2, {building: 'chalet'}, square(50, 50, 12)),
    polygon('way/2', {building: 'chalet'}, square(50, 50, 12)),
    polygon(
      'relation/3',
      {landuse: 'forest'},
      square(100, 100, 500),
      square(200, 200, 100),
    ),
  );
  expect(summary(pkg)).toEqual([
    ['forest', 4, 4],
    ['building', 4],
    ['road', 2],
  ]);
  expect(decodePackage(encodePackage(pkg)).cover).toEqual(pkg.cover);
});

it('invents nothing, and leaves out what winter hides', () => {
  const pkg = packageWith(
    drawnWay(1, {natural: 'wood'}, square(100, 100, 500).slice(0, 4)),
    drawnWay(2, {highway: 'primary', tunnel: 'yes'}, ACROSS),
    drawnWay(3, {highway: 'unclassified', 'piste:type': 'downhill'}, ACROSS),
    drawnWay(4, {highway: 'path'}, ACROSS),
    drawnWay(5, {building: 'no'}, square(50, 50, 12)),
    node(6, {building: 'hut'}),
  );
  expect(summary(pkg)).toEqual([]);
});

it('cuts a forest and a river that go on beyond the terrain', () => {
  const {cover, terrain} = packageWith(
    polygon('way/1', {landuse: 'forest'}, square(-4000, -4000, 9000)),
    drawnWay(2, {waterway: 'river'}, [
      [-20_000, 0],
      [20_000, 0],
    ]),
  );
  const points = cover.shapes.flatMap(({lines}) => lines.flat());
  expect(points).toHaveLength(6);
  expect(
    points.every(at => bboxContains(paddedBbox(terrain.bbox, 1), latLngOf(at))),
  ).toBe(true);
});
