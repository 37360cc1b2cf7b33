import fc from 'fast-check';
import {
  PISTE,
  digest,
  feature,
  prepareMap,
  raised,
  square,
  track,
  way,
} from '../../../testing/importer/sources';
import {readGeoJson} from './geoJson';
import {readOverpass} from './overpass';

const line = raised(track(1));

it.each([
  [{id: 'way/4567890'}, {}],
  [{id: 'w4567890'}, {}],
  [{id: 4567890}, {}],
  [{}, {'@id': 'way/4567890'}],
  [{}, {'@type': 'way', '@id': 4567890}],
  [{id: 3}, {osm_id: '4567890'}],
])('finds the OSM id in %j or the properties %j', (outer, properties) => {
  const entry = {
    ...feature(undefined, {...PISTE, ...properties}, 'LineString', line),
    ...outer,
  };
  expect(prepareMap(entry).runs[0].id).toBe('w4567890');
});

it('reads tags that are nested under "tags"', () => {
  expect(prepareMap(way(1, {tags: PISTE})).runs[0].grade).toBe('blue');
});

it('keeps the holes of an area', () => {
  const rings = [square(50, 50, 200), square(90, 90, 20)].map(raised);
  const {runs} = prepareMap(
    feature('way/1', PISTE, 'Polygon', rings),
    feature('relation/2', PISTE, 'MultiPolygon', [rings]),
  );
  expect(runs.map(run => run.holes)).toEqual([[rings[1]], [rings[1]]]);
});

it('rounds coordinates, so that points which differ by float noise meet', () => {
  const noisy = line.map(([lng, lat, height]) => [
    lng + 1e-12,
    lat - 1e-12,
    height,
  ]);
  const {runs} = prepareMap(
    feature('way/1', PISTE, 'LineString', [noisy[0], ...line]),
  );
  expect(runs[0].geometry).toEqual(line);
});

it.each([
  ['LineString', [line[0]], 'a line without length'],
  ['LineString', [line[0], line[0]], 'a line without length'],
  [
    'LineString',
    [line[0], ['6.5', '45.5']],
    'coordinates that are not degrees',
  ],
  [
    'LineString',
    [line[0], [720000, 5700000]],
    'coordinates that are not degrees',
  ],
  ['LineString', [line[0], [0, 0]], 'a line longer than 100 km'],
  ['Polygon', [line], 'an outline that does not close'],
  ['MultiLineString', [], 'no geometry'],
  ['GeometryCollection', undefined, 'no point, line or outline'],
])('skips and counts a %s of %j', (type, coordinates, reason) => {
  expect(
    prepareMap(feature('way/1', PISTE, type, coordinates), way(2, PISTE)),
  ).toMatchObject({
    runs: [{id: 'w2'}],
    reasons: [reason],
  });
});

it('survives any value in any field of a feature or element', () => {
  const damaged = (sample, fields) =>
    fc
      .tuple(fc.constantFrom(...fields), fc.jsonValue({maxDepth: 3}))
      .map(([path, value]) => {
        const copy = structuredClone(sample);
        const keys = path.split('.');
        keys.slice(0, -1).reduce((inner, key) => inner[key], copy)[
          keys.at(-1)
        ] = value;
        return copy;
      });
  const lift = digest(
    ['way/1'],
    {liftType: 'gondola', stations: [{}]},
    track(1),
  );
  const common = [
    'id',
    'properties',
    'geometry',
    'geometry.type',
    'geometry.coordinates',
    'geometry.coordinates.0',
  ];
  const relation = {
    type: 'relation',
    id: 1,
    tags: {amenity: 'cafe'},
    members: [{type: 'way', ref: 2}],
  };
  fc.assert(
    fc.property(
      fc.oneof(
        damaged(way(1, {...PISTE}), [
          ...common,
          'properties.@relations',
          'properties.@id',
          'properties.@type',
          'properties.tags',
        ]),
        damaged(lift, [
          'properties.sources',
          'properties.sources.0',
          'properties.stations.0',
          'properties.status',
        ]),
      ),
      damaged(relation, [
        'type',
        'id',
        'center',
        'members',
        'members.0',
        'members.0.geometry',
      ]),
      (entry, element) => {
        for (const data of [
          readGeoJson([entry]),
          readOverpass({elements: [element]}),
        ]) {
          expect(data.features.length + data.unreadable.length).toBe(1);
        }
      },
    ),
    {numRuns: 500},
  );
});
