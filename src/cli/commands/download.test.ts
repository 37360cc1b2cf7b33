import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {startMapServer} from '../../../testing/download/mapServer';
import {
  elementsOfOsmium,
  runQuery,
} from '../../../testing/download/overpassStandIn';
import {hasRealData, REAL_DATA} from '../../../testing/realData';
import {runCli} from '../../../testing/runCli';
import {POI_CATEGORIES} from '../../shared/resort/vocabulary';
import {loadPackage} from '../support/packages';

let scratch, sources, data, server;

beforeEach(() => {
  scratch = mkdtempSync(join(tmpdir(), 'operator-'));
  [sources, data] = [join(scratch, 'sources'), join(scratch, 'data')];
});

afterEach(async () => {
  await server?.close();
  rmSync(scratch, {recursive: true});
});

const download = id =>
  runCli(
    'download',
    sources,
    '--osm',
    server.osmUrl,
    '--terrain',
    server.terrainTemplate,
    '--resort',
    id,
  );

async function succeed(...args) {
  const {exitCode, stdout, stderr} = await runCli(...args, '--data', data);
  expect(exitCode, stderr).toBe(0);
  return stdout;
}

describe('its arguments', () => {
  const OSM = ['--osm', 'http://127.0.0.1/api'];
  const TERRAIN = ['--terrain', 'http://127.0.0.1/{tile}.hgt.gz'];

  it.each([
    [TERRAIN, "'--osm <url>' not specified"],
    [OSM, "'--terrain <template>' not specified"],
    [[...OSM, '--terrain', 'http://127.0.0.1/N45E006.hgt.gz'], 'with {tile}'],
    [[...OSM, '--terrain', 'http://127.0.0.1/{lat}.hgt.gz'], 'with {tile}'],
    [[...OSM, '--terrain', 'http://127.0.0.1/{dir}/{tile}'], 'with {tile}'],
    [[...TERRAIN, '--osm', '127.0.0.1/api'], 'starts with https://'],
  ])('refuse %j, and no address is assumed', async (args, message) => {
    const {exitCode, stderr} = await runCli('download', sources, ...args);
    expect(exitCode).toBe(2);
    expect(stderr).toContain(message);
  });
});

describe.skipIf(!hasRealData)('from download to a route', () => {
  const SAMPLES = join(REAL_DATA, 'osm-samples');
  const sample = (id, name) => readFileSync(join(SAMPLES, id, name));
  const sampleJson = (id, name) =>
    JSON.parse(gunzipSync(sample(id, name)).toString());

  async function linkedShare(id) {
    const {linkedLifts, liftCount} = JSON.parse(
      await succeed('check', id, '--json'),
    );
    return linkedLifts.black / liftCount;
  }

  async function legKinds(id, from, to) {
    const args = ['--from', from, '--to', to, '--at', '10:00', '--json'];
    const {legs} = JSON.parse(await succeed('route', id, ...args));
    return legs.map(leg => leg.kind);
  }

  it('leads across Grandvalira, and loses nothing that the whole extract gives', async () => {
    const id = 'grandvalira';
    const elements = elementsOfOsmium(sampleJson(id, 'osm.geojson.gz'));
    server = await startMapServer({
      answer: query => runQuery(query, elements),
      tile: name => sample(id, `${name}.hgt.gz`),
    });
    mkdirSync(join(sources, id), {recursive: true});
    writeFileSync(
      join(sources, id, 'resort.json'),
      JSON.stringify({
        ...JSON.parse(sample(id, 'resort.json').toString()),
        bbox: [1.57, 42.5, 1.76, 42.6],
      }),
    );

    const {exitCode, stdout, stderr} = await download(id);
    expect(exitCode).toBe(0);
    expect(stderr).toMatch(
      /^\[1\/1] grandvalira\n {2}map data: \d+ pistes, \d+ lifts, \d+ places\n {2}N42E001: 1\.9 MB\n$/,
    );
    expect(stdout).toContain('1 of 1 ready');

    await succeed('import', sources);
    expect(await linkedShare(id)).toBeGreaterThanOrEqual(0.9);
    const [pasDeLaCasa, soldeu] = ['42.5410,1.7322', '42.5757,1.6668'];
    expect(await legKinds(id, pasDeLaCasa, soldeu)).toEqual(
      expect.arrayContaining(['lift', 'slope']),
    );

    const downloaded = loadPackage(data, id);
    rmSync(join(sources, id, 'overpass.json.gz'));
    writeFileSync(
      join(sources, id, 'osm.geojson.gz'),
      sample(id, 'osm.geojson.gz'),
    );
    await succeed('import', sources);
    const whole = loadPackage(data, id);
    for (const kind of ['slopes', 'lifts', 'pois', 'edges']) {
      expect(downloaded[kind]).toEqual(whole[kind]);
    }
    const categories = new Set(downloaded.pois.map(poi => poi.category));
    // The extract has no ticket office.
    expect(POI_CATEGORIES.filter(each => !categories.has(each))).toEqual([
      'lift_pass',
    ]);
  });

  it('leads across Serre Chevalier, whose sample has heights but no tile', async () => {
    const id = 'serre-chevalier';
    const answer = sampleJson(id, 'overpass.json.gz');
    server = await startMapServer({
      answer: () => answer,
      tile: () => undefined,
    });

    const {exitCode, stderr} = await download(id);
    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/map data: \d+ pistes, .* as of 2026-03-19/);
    expect(stderr).toMatch(/N44E006: failed: .* HTTP 404/);

    await succeed('import', sources);
    expect(loadPackage(data, id).dataDate).toBe('2026-03-19');
    expect(await linkedShare(id)).toBeGreaterThanOrEqual(0.9);
    const [chantemerle, monetier] = ['44.9325,6.5865', '44.9725,6.5085'];
    expect(await legKinds(id, chantemerle, monetier)).toEqual(
      expect.arrayContaining(['lift', 'slope']),
    );
  });
});
