import {createHash} from 'node:crypto';
import {
  readFileSync,
  readdirSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {
  BASE_FILES,
  PISTE,
  baseMap,
  collection,
  digest,
  feature,
  scratchFolder,
  tile,
  track,
  way,
  writeFiles,
} from '../../testing/importer/sources';
import {runCli} from '../../testing/runCli';
import {decodePackage} from '../shared/package/codec';
import {buildPracticePackage} from './buildPackage';
import {importResort} from './importResorts';
import {readImportReport} from './packageStore';

const emptyFeatures = count => `{"features":[${'{},'.repeat(count)}{}]}`;

function setUp(files = {}) {
  const [sources, data] = [scratchFolder(), scratchFolder()];
  const folder = join(sources, 'testalp');
  const stored = name => join(data, 'packages', name);
  const manifest = () =>
    JSON.parse(readFileSync(stored('testalp.json'), 'utf8'));
  const bytes = () =>
    readFileSync(stored(`testalp-${manifest().packageVersion}.skp`));
  writeFiles(folder, {...BASE_FILES, ...files});
  return {
    sources,
    data,
    folder,
    stored,
    manifest,
    bytes,
    run: (more = {}) => {
      writeFiles(folder, more);
      return importResort(sources, 'testalp', data);
    },
  };
}

const extraPiste = number => ({
  'extra.geojson': collection(way(number, PISTE)),
});

describe('versions', () => {
  it('the manifest describes the bytes', async () => {
    const {run, manifest, bytes} = setUp();
    await run();
    expect(manifest()).toMatchObject({
      packageVersion: 1,
      resort: decodePackage(bytes()).resort,
      sizeBytes: bytes().length,
      sha256: createHash('sha256').update(bytes()).digest('hex'),
    });
  });

  it('the same content keeps its version, though packed, renamed and reordered', async () => {
    const {run, folder} = setUp();
    await run();
    rmSync(join(folder, 'base.geojson'));
    const reordered = JSON.stringify(
      collection(...baseMap().features.reverse()),
    );
    expect(await run({'other.json.gz': gzipSync(reordered)})).toMatchObject({
      isChanged: false,
      manifest: {packageVersion: 1},
    });
  });

  it('new content raises the version, and only the one before is kept', async () => {
    const {run, stored} = setUp();
    for (const number of [1, 2, 3]) await run(extraPiste(number));
    expect(readdirSync(stored('')).sort()).toEqual([
      'testalp-2.skp',
      'testalp-3.skp',
      'testalp.json',
      'testalp.report.json',
    ]);
  });

  it('a damaged package is mended under the same version', async () => {
    const {run, stored, bytes} = setUp();
    await run();
    const whole = bytes();
    truncateSync(stored('testalp-1.skp'), 10);
    expect((await run()).manifest.packageVersion).toBe(1);
    expect(bytes()).toEqual(whole);
  });

  it('a damaged manifest does not let a version be used twice', async () => {
    const {run, stored} = setUp();
    await run();
    writeFileSync(stored('testalp.json'), '{');
    expect((await run(extraPiste(1))).manifest.packageVersion).toBe(2);
  });

  it('two imports at once give two versions', async () => {
    const {run} = setUp();
    const results = await Promise.all([run(extraPiste(1)), run(extraPiste(2))]);
    expect(
      results.map(result => result.manifest.packageVersion).sort(),
    ).toEqual([1, 2]);
  });
});

describe('credits', () => {
  it('OSM data carries its credit and the licence, and no date that it did not give', async () => {
    const {pkg} = await setUp().run();
    expect(pkg).toMatchObject({
      credits: ['© OpenStreetMap contributors'],
      notice: expect.stringContaining('Open Database License'),
      dataDate: null,
    });
  });

  it('each source that was used is credited, and the oldest date stands', async () => {
    const dated = date => ({
      osm3s: {timestamp_osm_base: `${date}T10:00:00Z`},
      elements: [],
    });
    const {pkg} = await setUp().run({
      'runs.geojson': collection(digest(['way/1'], {}, track(1))),
      'N45E006.hgt.gz': gzipSync(tile()),
      'a.json': dated('2026-05-02'),
      'b.json': dated('2026-03-19'),
    });
    expect(pkg.credits).toEqual([
      '© OpenStreetMap contributors',
      'OpenSkiMap.org',
      expect.stringMatching(/^Terrain: /),
    ]);
    expect(pkg.dataDate).toBe('2026-03-19');
  });

  it('the practice area claims nothing from OpenStreetMap, and leaves nothing out', () => {
    const {pkg, report} = buildPracticePackage();
    expect(pkg.credits.join() + pkg.notice).not.toMatch(/OpenStreetMap/);
    expect(report).toMatchObject({leftOut: [], warnings: []});
  });
});

describe('a bad file is named with its cause, and the last package stays', () => {
  const MAP = JSON.stringify(baseMap());
  const megabytes = count =>
    Buffer.concat(Array(count).fill(gzipSync(Buffer.alloc(1 << 20))));
  const inMetres = feature('way/1', PISTE, 'LineString', [
    [720000, 5700000],
    [720100, 5700000],
  ]);

  it.each([
    ['map.geojson', 'it is empty', ''],
    ['map.geojson.gz', 'it is empty', gzipSync('')],
    ['map.geojson', 'it is cut short, or is not JSON', MAP.slice(0, -20)],
    [
      'map.geojson',
      'it is cut short, or is not JSON',
      '<html>Gateway timeout</html>',
    ],
    ['map.geojson.gz', 'it is cut short', gzipSync(MAP).subarray(0, -20)],
    ['map.geojson.gz', 'it is damaged, or is not gzip', MAP],
    ['map.geojson', 'it is neither GeoJSON', {name: 'a package.json'}],
    ['map.geojson', 'none of its features can be read', collection(inMetres)],
    ['map.geojson.gz', 'it holds more than 200 MB', megabytes(4000)],
    ['N45E006.hgt.gz', 'it holds more than 25 MB', megabytes(26)],
    ['places.csv', 'it holds more than 5 MB', Buffer.alloc(6 << 20)],
    ['map.geojson', 'it is not UTF-8 text', Buffer.from('"Café"', 'latin1')],
    [
      'map.geojson',
      'it holds more than 3 million features',
      emptyFeatures(4e6),
    ],
    [
      'map.geojson',
      'it takes the resort past 500,000 features',
      emptyFeatures(6e5),
    ],
    ['hours.csv', 'no header row was found', 'Crête,9:00,16:00'],
  ])('%s: %s', async (name, cause, content) => {
    const {run, manifest, bytes} = setUp();
    await run();
    const before = [manifest(), bytes()];
    expect((await run({[name]: content})).error.message).toContain(
      `${name}: ${cause}`,
    );
    expect([manifest(), bytes()]).toEqual(before);
  });

  it.each([
    [undefined, 'the folder holds no map file'],
    [collection(way(1, PISTE)), 'the map files hold no lifts in use'],
  ])('sources with nothing to ski make no package (%#)', async (map, cause) => {
    expect((await setUp({'base.geojson': map}).run()).error.message).toContain(
      cause,
    );
  });
});

it('keeps what was left out, and what was not read, for `check`', async () => {
  const {run, data} = setUp();
  await run({
    'map.geojson': collection(way(1, {'piste:type': 'nordic', name: 'Loipe'})),
    'hours.xlsx': 'PK',
    '.DS_Store': 'x',
    'overpass.json.gz.1.part': 'x',
  });
  expect(readImportReport(data, 'testalp')).toMatchObject({
    leftOut: [{what: 'run', id: 'w1', name: 'Loipe', reason: 'nordic trail'}],
    warnings: [expect.stringMatching(/^hours.xlsx was not read/)],
  });
});

describe('the command', () => {
  it('goes on past bad resorts, builds the practice area, and fails at the end', async () => {
    const {sources, data} = setUp({
      'hours.csv': 'lift,opensAt,closesAt\nNowhere,9:00,16:00',
    });
    writeFiles(sources, {
      'laax/runs.geojson': baseMap(),
      'practice/runs.geojson': baseMap(),
    });
    const {exitCode, stdout, stderr} = await runCli(
      'import',
      sources,
      '--data',
      data,
    );
    expect(exitCode).toBe(1);
    expect(stdout).toMatch(
      /^practice +version 1 \(new\).*\ntestalp +version 1 \(new\): 1 slope, 1 lift, 0 places/,
    );
    expect(stderr).toMatch(
      /laax +failed: the pistes in the map files all lie outside the ski area/,
    );
    expect(stderr).toMatch(
      /practice +failed: this id belongs to the invented practice area/,
    );
    expect(stderr).toContain(
      'warning: hours.csv line 2 was skipped: no lift is called "Nowhere"',
    );
  });

  it('imports only the resort that is named', async () => {
    const {sources, data} = setUp();
    writeFiles(sources, {'laax/runs.geojson': ''});
    expect(
      await runCli('import', sources, '--resort', 'testalp', '--data', data),
    ).toMatchObject({exitCode: 0, stderr: ''});
  });

  it('says what is wrong with the folder or the id', async () => {
    const {sources, folder, data} = setUp();
    const complaint = async (...args) =>
      (await runCli('import', ...args, '--data', data)).stderr;
    expect(await complaint(join(sources, 'nowhere'))).toContain(
      'is not a folder',
    );
    expect(await complaint(folder)).toContain('holds files but no folders');
    expect(await complaint(sources, '--resort', 'laax')).toContain(
      'has no folder "laax". It holds testalp.',
    );
  });
});

it('warns of an info.json beside the map, and takes the date that an export states', async () => {
  const {report, pkg} = await setUp().run({
    'info.json': {exportedBy: 'someone'},
    'map.geojson': {
      ...collection(way(1, PISTE)),
      timestamp: '2026-11-30T08:00:00Z',
    },
  });
  expect(report.warnings).toEqual([
    expect.stringMatching(/^info.json was not read/),
  ]);
  expect(pkg.dataDate).toBe('2026-11-30');
});
