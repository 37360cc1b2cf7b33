import {runQuery} from '../../../testing/download/overpassStandIn';
import {CATEGORIES} from '../../shared/resort/categories';
import {overpassQuery} from './query';

const INSIDE = {lat: 45.5, lon: 6.2};
const QUERY = overpassQuery([6.1, 45.4, 6.3, 45.6]);

const node = tags => ({type: 'node', id: 1, ...INSIDE, tags});
const way = tags => ({type: 'way', id: 2, geometry: [INSIDE], tags});
const relation = tags => ({
  type: 'relation',
  id: 3,
  members: [{type: 'way', ref: 2, role: '', geometry: [INSIDE]}],
  tags,
});
const brought = (...elements) => runQuery(QUERY, elements).elements;

it('brings every kind of place, as a point or an outline, also from a list of values', () => {
  const places = Object.values(CATEGORIES)
    .flatMap(({tags}) => Object.entries(tags))
    .flatMap(([key, values]) =>
      values.flatMap(value => [
        node({[key]: value}),
        way({[key]: `other; ${value}`}),
        relation({[key]: `${value};other`}),
      ]),
    );
  expect(new Set(brought(...places))).toEqual(new Set(places));
});

it.each([
  ['a piste', way({'piste:type': 'nordic;downhill'})],
  ['a piste area', relation({type: 'multipolygon', 'piste:type': 'downhill'})],
  ['a lift', way({aerialway: 'platter'})],
  ['a lift station', node({aerialway: 'station'})],
  ['a funicular', way({railway: 'funicular'})],
  ['a rack railway', way({railway: 'narrow_gauge', rack: 'abt'})],
  ['a railway halt', node({railway: 'halt'})],
  ['a forest', relation({type: 'multipolygon', landuse: 'forest'})],
  ['a glacier', way({natural: 'glacier'})],
  ['a building', way({building: 'chalet'})],
  ['a road', way({highway: 'primary'})],
  ['a village', node({place: 'village'})],
  ['a peak', node({natural: 'peak'})],
  ['a saddle', node({natural: 'saddle'})],
  ['a road pass', node({mountain_pass: 'yes'})],
])('brings %s', (_, element) => expect(brought(element)).toEqual([element]));

it('brings a way that only its route makes a piste', () => {
  const elements = [relation({route: 'piste'}), way({tunnel: 'yes'})];
  expect(brought(...elements)).toEqual(elements);
});

it('leaves footpaths, look-alike tags and other valleys on the server', () => {
  expect(
    brought(way({highway: 'path'}), node({amenity: 'parking_entrance'}), {
      ...node({amenity: 'toilets'}),
      lat: 6.2,
      lon: 45.5,
    }),
  ).toEqual([]);
});
