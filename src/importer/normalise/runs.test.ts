import fc from 'fast-check';
import {
  PISTE,
  collection,
  digest,
  feature,
  prepare,
  prepareMap,
  raised,
  square,
  track,
  way,
} from '../../../testing/importer/sources';

const runOf = tags => prepareMap(way(1, {...PISTE, ...tags})).runs[0];
const route = (rel, reltags) => ({
  rel,
  reltags: {route: 'piste', 'piste:type': 'downhill', ...reltags},
});

describe('grades', () => {
  it.each([
    ['novice', 'green'],
    ['easy', 'blue'],
    ['intermediate', 'red'],
    ['advanced', 'black'],
    ['expert', 'black'],
    ['intermediate;easy', 'red'],
    ['rather steep', null],
    [undefined, null],
  ])('%s is %s', (difficulty, grade) => {
    expect(runOf({'piste:difficulty': difficulty})).toMatchObject({
      kind: 'piste',
      grade,
    });
  });

  it.each([
    {'piste:difficulty': 'freeride'},
    {'piste:difficulty': 'extreme'},
    {'piste:grooming': 'backcountry', name: 'Skiroute Nord'},
  ])('%j is off-piste', tags => {
    expect(runOf(tags)).toMatchObject({kind: 'off_piste', grade: 'black'});
  });

  it.each(['Skiroute - Zug', 'Ski route 4', 'Itinéraire du Lac', 'Adlerroute'])(
    'a blue that is named %s is a black ski route',
    name => {
      expect(runOf({name})).toMatchObject({
        name,
        kind: 'ski_route',
        grade: 'black',
      });
    },
  );

  it.each(['Route des Espagnols', 'Autoroute', 'La Route Bleue'])(
    '%s is only a road',
    name => {
      expect(runOf({name})).toMatchObject({kind: 'piste', grade: 'blue'});
    },
  );
});

describe('what is never routed', () => {
  it.each([
    [{'piste:type': 'nordic'}, 'nordic trail'],
    [{'piste:type': 'skitour'}, 'touring trail'],
    [{'piste:type': 'sled'}, 'sledge trail'],
    [{'piste:type': 'ice_skate'}, 'not for downhill skiing'],
    [{'piste:abandoned': 'yes'}, 'abandoned'],
    [{disused: 'yes'}, 'disused'],
    [{'piste:status': 'proposed'}, 'proposed'],
    [{construction: 'yes'}, 'under construction'],
    [{'piste:type': undefined, 'disused:piste:type': 'downhill'}, 'disused'],
    [{access: 'private'}, 'private'],
    [{access: 'private', highway: 'track'}, 'private'],
  ])('%j is left out as %s', (tags, reason) => {
    expect(prepareMap(way(1, {...PISTE, ...tags}))).toMatchObject({
      runs: [],
      reasons: [reason],
    });
  });

  it.each([
    ['a piste that is also a sledge run', {'piste:type': 'sled; downhill'}],
    ['a road that is closed to traffic', {highway: 'track', access: 'no'}],
    ['private ground that is open to skiers', {access: 'private', ski: 'yes'}],
    ['a piste that says it is not disused', {disused: 'no'}],
  ])('%s stays', (_, tags) => {
    expect(runOf(tags)).toMatchObject({id: 'w1', use: 'downhill'});
  });
});

describe('tags', () => {
  it('piste tags beat plain ones', () => {
    const tags = {
      name: 'A',
      'piste:name': 'B',
      ref: '1',
      'piste:ref': '2',
      oneway: 'yes',
      'piste:oneway': 'no',
    };
    expect(runOf(tags)).toMatchObject({
      name: 'B',
      ref: '2',
      isTaggedTwoWay: true,
    });
  });

  it("a road's number and direction are not its piste's", () => {
    const tags = {highway: 'tertiary', ref: 'D902', oneway: 'no'};
    expect(runOf(tags)).toMatchObject({ref: null, isTaggedTwoWay: false});
  });

  it.each([
    [{}, 'ground'],
    [{tunnel: 'building_passage'}, 'tunnel'],
    [{bridge: 'yes'}, 'bridge'],
    [{layer: '-1'}, 'tunnel'],
    [{bridge: 'no'}, 'ground'],
  ])('%j lies on the level %s', (tags, level) => {
    expect(runOf(tags).level).toBe(level);
  });

  it('a closed way is an area even without the tag', () => {
    expect(prepareMap(way(1, PISTE, square(50, 50, 80))).runs[0].shape).toBe(
      'area',
    );
  });

  it('control characters in a name become spaces', () => {
    expect(runOf({name: ' Combe\u001b\n de l’Ours '}).name).toBe(
      'Combe de l’Ours',
    );
  });
});

describe('relations', () => {
  const red = route(5, {
    name: 'Combe',
    ref: '7',
    'piste:difficulty': 'intermediate',
  });

  it('a road inherits use, name, number and grade from its relation', () => {
    const road = {highway: 'track', name: 'Chemin', '@relations': [red]};
    expect(prepareMap(way(1, road)).runs).toMatchObject([
      {name: 'Combe', ref: '7', grade: 'red', relationIds: ['r5']},
    ]);
  });

  it("a way's own name and grade beat its relation's", () => {
    expect(runOf({name: 'Bas', '@relations': [red]})).toMatchObject({
      name: 'Bas',
      grade: 'blue',
    });
  });

  it("a nordic trail's grade is not that of the piste that shares its way", () => {
    expect(runOf({'piste:type': 'nordic', '@relations': [red]}).grade).toBe(
      'red',
    );
  });

  it('of two relations, the harder grade counts', () => {
    const both = [route(6, {'piste:difficulty': 'novice'}), red];
    expect(prepareMap(way(1, {'@relations': both})).runs[0].grade).toBe('red');
  });

  it('an abandoned relation closes its ways', () => {
    expect(
      runOf({'@relations': [route(5, {abandoned: 'yes'})]}),
    ).toBeUndefined();
  });

  it("a circuit's lifts are no pistes, and it lends neither name nor grade", () => {
    const member = {
      '@relations': [route(5, {name: 'Ronda', 'piste:difficulty': 'novice'})],
    };
    const {runs, lifts} = prepareMap(
      way(1, {aerialway: 'gondola', ...member}),
      way(2, {aerialway: 'chair_lift', ...member}),
      way(3, {'piste:type': 'downhill', ...member}),
    );
    expect(lifts).toHaveLength(2);
    expect(runs).toMatchObject([
      {id: 'w3', name: '', grade: null, isInCircuit: true},
    ]);
  });

  it('a relation drawn on top of its ways adds only what they lack', () => {
    const line = [...track(1), [90, -100]];
    const {runs} = prepareMap(
      feature('relation/5', red.reltags, 'MultiLineString', [raised(line)]),
      way(1, {'piste:type': 'downhill'}),
    );
    expect(runs.map(run => [run.name, run.grade, run.geometry])).toEqual([
      ['Combe', 'red', raised(line.slice(1))],
      ['Combe', 'red', raised(track(1))],
    ]);
  });
});

describe("OpenSkiMap's runs", () => {
  const run = (number, name, relation?, properties = {}) =>
    digest(
      [`way/${number}`, ...(relation ? [`relation/${relation}`] : [])],
      {name, ...properties},
      track(number),
    );
  const namesOf = (...runs) => prepareMap(...runs).runs.map(({name}) => name);

  it('do not say whether they are tunnels', () => {
    expect(prepareMap(run(1, 'A')).runs[0].level).toBe('unknown');
  });

  it('keep the first of their translations', () => {
    expect(namesOf(run(1, 'Mur Suisse, Schweizer Wand'))).toEqual([
      'Mur Suisse',
    ]);
  });

  it("keep their own name before their relation's", () => {
    expect(namesOf(run(1, 'Laax 4, Foppa', 5), run(2, 'Laax 4', 5))).toEqual([
      'Foppa',
      'Laax 4',
    ]);
  });

  it("never take a circuit's name, however long the list", () => {
    const circuit = [1, 2, 3]
      .map(n => `Ronda ${n} ${'x'.repeat(100)}`)
      .join(', ');
    const cables = [1, 2].map(n =>
      digest([`way/1${n}`], {liftType: 'gondola'}, track(n)),
    );
    expect(
      namesOf(
        ...cables,
        run(1, circuit, 5),
        run(2, circuit, 5),
        run(3, `${circuit}, Boè`, 5),
      ),
    ).toEqual(['', '', 'Boè']);
  });

  it('know a circuit without lifts by its many pistes', () => {
    const names = [...'ABCDEFGHIJ'];
    const runs = names.map((name, i) => run(10 + i, `Tour, ${name}`, 5));
    expect(namesOf(...runs, run(20, 'Tour', 5))).toEqual([...names, '']);
  });

  it('do not take the name of a sledge run on the same ground', () => {
    const shared = {uses: ['sled', 'downhill']};
    expect(namesOf(run(1, 'Schlittelweg, Laax 53', 5, shared))).toEqual([
      'Laax 53',
    ]);
  });

  it('are a ski route if any of their names says so', () => {
    expect(prepareMap(run(1, 'Joch, Skiroute Kar')).runs).toMatchObject([
      {name: 'Skiroute Kar', grade: 'black'},
    ]);
  });

  it('are left out unless operating', () => {
    expect(prepareMap(run(1, 'A', null, {status: 'planned'})).reasons).toEqual([
      'planned',
    ]);
  });

  it('keep their ids in any order, though cut from one way', () => {
    const pieces = [1, 2, 3].map(n =>
      digest(['way/7'], {name: `Piece ${n}`}, [
        [0, 100 * n],
        [30 * n, 100 * n],
      ]),
    );
    const idsOf = features =>
      prepare({'runs.geojson': collection(...features)}).runs.map(
        ({id, name}) => [id, name],
      );
    const expected = idsOf(pieces);
    expect(expected[0]).toEqual(['w7', 'Piece 3']);
    expect(new Set(expected.map(([id]) => id)).size).toBe(3);
    fc.assert(
      fc.property(fc.shuffledSubarray(pieces, {minLength: 3}), shuffled => {
        expect(idsOf(shuffled)).toEqual(expected);
      }),
      {numRuns: 5},
    );
  });
});
