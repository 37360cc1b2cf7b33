import {
  PISTE,
  lngLat,
  prepare,
  raised,
  slopeHeight,
  square,
  track,
} from '../../../testing/importer/sources';

const point = ([east, north]) => {
  const [lon, lat] = lngLat(east, north);
  return {lat, lon, ele: slopeHeight(north)};
};
const way = (id, tags, points = track(id)) => ({
  type: 'way',
  id,
  tags,
  geometry: points.map(point),
});
const member = (ref, points, role = '') => ({
  type: 'way',
  ref,
  role,
  geometry: points?.map(point),
});
const read = (...elements) => prepare({'overpass.json': {elements}});
const ROUTE = {type: 'route', route: 'piste', ...PISTE, name: 'Combe'};

it('reads a way from its list of nodes, which may come after it', () => {
  const nodes = track(1).map((at, i) => ({
    type: 'node',
    id: 20 + i,
    ...point(at),
  }));
  const {runs} = read(
    {type: 'way', id: 1, tags: PISTE, nodes: [20, 21]},
    ...nodes,
  );
  expect(runs).toMatchObject([{id: 'w1', geometry: raised(track(1))}]);
});

it('never joins the points on either side of a missing one', () => {
  const clipped = way(1, PISTE);
  clipped.geometry.splice(1, 0, null);
  expect(
    read(
      clipped,
      {type: 'way', id: 2, tags: PISTE, nodes: [98, 99]},
      way(3, PISTE),
    ),
  ).toMatchObject({
    runs: [{id: 'w3'}],
    reasons: [
      'some of its points are missing',
      'some of its points are missing',
    ],
  });
});

it.each([0, 1])(
  'a way that comes with its centre and with its line is one piste (order %i)',
  first => {
    const forms = [
      way(1, PISTE),
      {type: 'way', id: 1, tags: PISTE, center: point([10, 200])},
    ];
    expect(read(forms[first], forms[1 - first]).runs).toMatchObject([
      {geometry: raised(track(1))},
    ]);
  },
);

it('a centre is enough for a place, but not for a piste', () => {
  const centred = (id, tags) => ({
    type: 'way',
    id,
    tags,
    nodes: [8, 9],
    center: point([10, 200]),
  });
  expect(read(centred(1, {amenity: 'cafe'}), centred(2, PISTE))).toMatchObject({
    pois: [{id: 'w1', category: 'restaurant'}],
    runs: [],
    reasons: ['not drawn as a line'],
  });
});

it('a route lends its tags to members, whether they come beside it or only inside it', () => {
  const {runs} = read(
    {
      type: 'relation',
      id: 5,
      tags: ROUTE,
      members: [member(1), member(2, track(2))],
    },
    way(1, {highway: 'track'}),
  );
  expect(runs).toMatchObject([
    {id: 'w1', name: 'Combe', grade: 'blue', level: 'ground'},
    {id: 'w2', name: 'Combe', grade: 'blue', level: 'unknown'},
  ]);
});

it("a multipolygon's outline is pieced together, with its holes", () => {
  const ring = square(50, 50, 200);
  const members = [
    member(1, ring.slice(0, 3), 'outer'),
    member(3, square(90, 90, 20), 'inner'),
    member(2, ring.slice(2).reverse(), 'outer'),
  ];
  const {runs} = read({
    type: 'relation',
    id: 5,
    tags: {type: 'multipolygon', ...PISTE},
    members,
  });
  expect(runs).toMatchObject([
    {
      id: 'r5',
      shape: 'area',
      geometry: raised(ring),
      holes: [expect.objectContaining({length: 5})],
    },
  ]);
});

it('an element that makes no sense is counted, and the rest are read', () => {
  expect(read(null, {type: 'area', id: 'x'}, way(1, PISTE))).toMatchObject({
    runs: [{id: 'w1'}],
    reasons: ['not a node, way or relation', 'not a node, way or relation'],
  });
});

it('an answer with a remark is refused as partial', () => {
  const answer = {
    elements: [way(1, PISTE)],
    remark: 'runtime error: timed out',
  };
  expect(() => prepare({'overpass.json': answer})).toThrow(
    'overpass.json: it is a failed or partial Overpass answer ("runtime error: timed out")',
  );
});
