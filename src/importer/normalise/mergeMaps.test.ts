import {
  PISTE,
  collection,
  digest,
  feature,
  flat,
  prepare,
  prepareMap,
  raised,
  square,
  track,
  way,
} from '../../../testing/importer/sources';

const twoFiles = (first, second) =>
  prepare({
    'a.geojson': collection(...first),
    'b.geojson': collection(...second),
  });

it('a way in two files appears once, with the heights of one and the tags of both', () => {
  const {runs} = twoFiles(
    [way(1, PISTE)],
    [way(1, {...PISTE, name: 'Loze'}, track(1), flat)],
  );
  expect(runs).toMatchObject([{name: 'Loze', geometry: raised(track(1))}]);
});

it("osmium's line and area of one closed way appear once", () => {
  const ring = raised(square(50, 50, 80));
  const {runs} = prepareMap(
    feature('w7', PISTE, 'LineString', ring),
    feature('a14', PISTE, 'MultiPolygon', [[ring]]),
  );
  expect(runs).toMatchObject([{id: 'w7', shape: 'area'}]);
});

it('a way that was clipped into two pieces keeps both', () => {
  expect(
    prepareMap(way(1, PISTE, track(1)), way(1, PISTE, track(2))).runs,
  ).toHaveLength(2);
});

it('row numbers that start again in each file are not ids', () => {
  const numbered = entry => ({...entry, id: 0});
  const {runs, lifts} = twoFiles(
    [numbered(way(1, PISTE))],
    [numbered(way(2, {aerialway: 'platter'}))],
  );
  expect([runs, lifts]).toMatchObject([
    [{geometry: raised(track(1))}],
    [{geometry: raised(track(2))}],
  ]);
});

it('a copy without ids adds nothing', () => {
  const copy = {...way(1, {...PISTE, name: 'Copy'}), id: undefined};
  expect(twoFiles([way(1, PISTE)], [copy]).runs).toMatchObject([{id: 'w1'}]);
});

describe('a way in both OpenSkiMap and OSM', () => {
  const both = tags =>
    twoFiles(
      [digest(['way/1'], {name: 'Loze'}, track(1))],
      [way(1, {...PISTE, ...tags}, track(1), flat)],
    );

  it('appears once, and gains the tags that OpenSkiMap drops', () => {
    expect(both({tunnel: 'yes'}).runs).toMatchObject([
      {name: 'Loze', level: 'tunnel'},
    ]);
  });

  it('takes the harder grade', () => {
    expect(both({'piste:difficulty': 'advanced'}).runs[0].grade).toBe('black');
  });

  it('is left out if either says so', () => {
    expect(both({disused: 'yes'})).toMatchObject({
      runs: [],
      reasons: ['disused'],
    });
  });

  it('appears once though it was split since', () => {
    const line = [
      [10, 400],
      [10, 200],
      [10, 0],
    ];
    const {runs} = twoFiles(
      [digest(['way/1'], {}, line)],
      [way(1, PISTE, line.slice(0, 2)), way(2, PISTE, line.slice(1))],
    );
    expect(runs).toMatchObject([{id: 'w1', geometry: raised(line)}]);
  });

  it("gains a lift's hours", () => {
    const {lifts} = twoFiles(
      [digest(['way/1'], {liftType: 'gondola'}, track(1))],
      [way(1, {aerialway: 'gondola', opening_hours: '09:00-16:00'})],
    );
    expect(lifts).toMatchObject([{opensAt: '09:00', closesAt: '16:00'}]);
  });
});

it('a stray piste in another country does not stretch the resort', () => {
  const stray = feature('way/1', PISTE, 'LineString', [
    [11, 47, 900],
    [11, 47.01, 800],
  ]);
  expect(prepareMap(stray)).toMatchObject({
    resort: prepare({}).resort,
    reasons: ['outside the ski area'],
  });
});
