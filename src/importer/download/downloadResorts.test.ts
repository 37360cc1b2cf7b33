import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {gunzipSync, gzipSync} from 'node:zlib';
import {
  cutOff,
  reply,
  startMapServer,
} from '../../../testing/download/mapServer';
import {bboxContains} from '../../shared/geo/bbox';
import {CATALOGUE} from '../../shared/resort/catalogue';
import {DAY_MS} from '../../shared/time/durations';
import {downloadResorts} from './downloadResorts';

const FLAT_TILE = Buffer.alloc(1201 * 1201 * 2, 7);
const PACKED_TILE = gzipSync(FLAT_TILE);

const LAAX = {lat: 46.85, lon: 9.2};

function answerWith({
  pistes = 8,
  lifts = 4,
  places = 4,
  date = '2026-03-19',
  at = LAAX,
} = {}) {
  const geometry = [at, {...at, lat: at.lat + 0.001}];
  const ways = (count, firstId, tags) =>
    Array.from({length: count}, (_, index) => ({
      type: 'way',
      id: firstId + index,
      tags,
      geometry,
    }));
  return {
    osm3s: {timestamp_osm_base: `${date}T21:07:45Z`},
    elements: [
      ...ways(pistes, 100, {'piste:type': 'downhill'}),
      ...ways(lifts, 200, {aerialway: 'chair_lift'}),
      ...ways(places, 300, {amenity: 'parking'}),
    ],
  };
}

/** A good answer inside whichever box is asked for. */
function answerTo(query) {
  const [south, west, north, east] = /\(([-\d.,]+)\)/
    .exec(query)[1]
    .split(',')
    .map(Number);
  const at = {lat: (south + north) / 2, lon: (west + east) / 2};
  return answerWith(
    bboxContains([west, south, east, north], {lat: LAAX.lat, lng: LAAX.lon})
      ? {}
      : {at},
  );
}

const GOOD = JSON.stringify(answerWith());
const answering = answer => reply(200, JSON.stringify(answer));

let server, sourcesDir, waitsS;

beforeEach(async () => {
  server = await startMapServer({
    answer: answerTo,
    tile: () => PACKED_TILE,
  });
  sourcesDir = mkdtempSync(join(tmpdir(), 'download-'));
  waitsS = [];
});

afterEach(async () => {
  await server.close();
  rmSync(sourcesDir, {recursive: true});
});

/** Laax lies in one tile, N46E009. */
function download(request = {}, watch = {}) {
  const {osmUrl, terrainTemplate} = server;
  return downloadResorts(
    {
      sourcesDir,
      osmUrl,
      terrainTemplate,
      resortId: 'laax',
      maxAgeMs: DAY_MS,
      ...request,
    },
    {
      onResort() {},
      onPart() {},
      onOutcome() {},
      onBytes() {},
      onRetry() {},
      wait: async ms => void waitsS.push(ms / 1000),
      ...watch,
    },
  );
}

const inLaax = (name = '') => join(sourcesDir, 'laax', name);
const stored = name => gunzipSync(readFileSync(inLaax(name)));
const storedMap = () => stored('overpass.json.gz').toString();

describe('a whole run', () => {
  it('fills all 25 folders, one request at a time, and fetches each tile once', async () => {
    const result = await download({resortId: undefined});

    expect(result.complete).toEqual(CATALOGUE.map(({id}) => id));
    expect(server.seen.mostAtOnce).toBe(1);
    expect(server.seen.tiles).toEqual([...new Set(server.seen.tiles)]);
    expect(readdirSync(join(sourcesDir, 'formigal')).sort()).toEqual([
      'N42W001.hgt.gz',
      'overpass.json.gz',
    ]);
    expect(readdirSync(join(sourcesDir, 'soelden')).sort()).toEqual([
      'N46E010.hgt.gz',
      'N46E011.hgt.gz',
      'overpass.json.gz',
    ]);
  });

  it('stops asking a server that fails three areas in a row, and resumes later', async () => {
    await download({resortId: CATALOGUE[0].id});
    server.faults.osm.push(...Array(3).fill(reply(403)));
    const first = await download({resortId: undefined});
    expect(
      [first.complete, first.failed, first.untried].map(ids => ids.length),
    ).toEqual([1, 3, 21]);

    server.seen.queries.length = 0;
    const second = await download({resortId: undefined});
    expect(second.complete).toHaveLength(25);
    expect(server.seen.queries).toHaveLength(24);
  });

  it('stops at once when waiting does not lift a rate limit', async () => {
    server.faults.osm.push(...Array(4).fill(reply(429)));
    expect((await download({resortId: undefined})).untried).toHaveLength(24);
  });

  it('names a server that is not there without waiting for it', async () => {
    await server.close();
    const {failed} = await download();
    expect(failed[0].cause).toMatch(/127\.0\.0\.1:\d+ cannot be reached/);
    expect(waitsS).toEqual([]);
    expect(readdirSync(sourcesDir)).toEqual([]);
  });

  it('keeps a key in the address out of its messages', async () => {
    const {failed} = await download({osmUrl: `${server.osmUrl}/secret-key`});
    expect(failed[0].cause).toContain('HTTP 404');
    expect(failed[0].cause).not.toContain('secret-key');
  });
});

describe('an area outside the fixed list', () => {
  function describeArea(extras) {
    mkdirSync(join(sourcesDir, 'obergurgl'));
    writeFileSync(
      join(sourcesDir, 'obergurgl', 'resort.json'),
      JSON.stringify({
        name: 'Obergurgl',
        country: 'AT',
        timezone: 'Europe/Vienna',
        ...extras,
      }),
    );
  }

  it('is fetched within the box of its resort.json', async () => {
    describeArea({bbox: [11.01, 46.84, 11.1, 46.92]});
    expect((await download({resortId: 'obergurgl'})).complete).toEqual([
      'obergurgl',
    ]);
    expect(server.seen.queries[0]).toContain('(46.84,11.01,46.92,11.1)');
  });

  it('needs that box', async () => {
    describeArea({});
    const {failed} = await download({resortId: 'obergurgl'});
    expect(failed[0].cause).toContain('resort.json needs "bbox"');
  });

  it.each(['lax', '../laax'])(
    'makes no folder for the unknown id %s',
    async resortId => {
      const nested = join(sourcesDir, 'sources');
      expect(
        (await download({sourcesDir: nested, resortId})).failed,
      ).toHaveLength(1);
      expect(readdirSync(sourcesDir)).toEqual([]);
    },
  );
});

describe('refreshing', () => {
  beforeEach(() => download());

  it('asks for nothing that is recent', async () => {
    await download();
    expect(server.seen).toMatchObject({
      queries: {length: 1},
      tiles: {length: 1},
    });
  });

  it('fetches old map data again, but not the terrain', async () => {
    const lastWeek = new Date(Date.now() - 7 * DAY_MS);
    utimesSync(inLaax('overpass.json.gz'), lastWeek, lastWeek);
    const newer = answerWith({pistes: 7, date: '2026-04-01'});
    server.faults.osm.push(answering(newer));
    await download();
    expect(JSON.parse(storedMap())).toEqual(newer);
    expect(server.seen.tiles).toHaveLength(1);
  });

  it('replaces files that were damaged on disk', async () => {
    for (const name of readdirSync(inLaax())) {
      writeFileSync(inLaax(name), readFileSync(inLaax(name)).subarray(0, 60));
    }
    await download();
    expect(storedMap()).toBe(GOOD);
    expect(stored('N46E009.hgt.gz').equals(FLAT_TILE)).toBe(true);
  });

  const timedOut = {
    ...answerWith({pistes: 9}),
    remark: 'runtime error: Query timed out',
  };
  const PASSING = [
    ['overload', reply(504), 'HTTP 504'],
    ['a remark', answering(timedOut), 'Query timed out'],
    ['a broken connection', cutOff(GOOD), 'broke off'],
    ['half of the JSON', reply(200, GOOD.slice(0, 300)), 'cut short'],
    ['an HTML page', reply(200, '<html>Too busy</html>'), 'not JSON'],
  ];
  const LASTING = [
    ['a refused agent', reply(406), 'HTTP 406'],
    [
      'a redirect',
      reply(301, '', {Location: '/v2'}),
      'address that it redirects to',
    ],
    [
      'another service',
      answering({status: 'ok'}),
      'not from an Overpass server',
    ],
    ['no elements', answering({elements: []}), 'may not cover this area'],
    ['half of the pistes', answering(answerWith({pistes: 4})), 'much smaller'],
    ['no places', answering(answerWith({places: 0})), 'much smaller'],
    [
      'another valley',
      answering(answerWith({at: {lat: 45, lon: 6}})),
      'may not cover',
    ],
    ['half of the lifts', answering(answerWith({lifts: 2})), 'much smaller'],
    ['a stale mirror', answering(answerWith({date: '2025-01-01'})), 'older'],
  ];

  it.each(PASSING)('waits out %s', async (_, fault) => {
    server.faults.osm.push(fault, fault);
    expect((await download({maxAgeMs: 0})).complete).toEqual(['laax']);
    expect(waitsS).toEqual([5, 20]);
  });

  it.each([
    ...PASSING.map(row => [...row, 4]),
    ...LASTING.map(row => [...row, 1]),
  ])('keeps the good data after %s', async (_, fault, cause, attempts) => {
    server.faults.osm.push(...Array(9).fill(fault));
    const {failed} = await download({maxAgeMs: 0});
    expect(failed[0].cause).toContain(cause);
    expect(9 - server.faults.osm.length).toBe(attempts);
    expect(storedMap()).toBe(GOOD);
    expect(readdirSync(inLaax())).toHaveLength(2);
  });

  it('waits 30 s after a 429, or longer if told to', async () => {
    server.faults.osm.push(reply(429), reply(429, '', {'Retry-After': '90'}));
    await download({maxAgeMs: 0});
    expect(waitsS).toEqual([30, 90]);
  });

  it.each([
    ['before answering', () => {}],
    ['half-way', response => response.writeHead(200).write('{"elements": [')],
  ])('gives up on a server that falls silent %s', async (_, fault) => {
    server.faults.osm.push(...Array(4).fill(fault));
    const {failed} = await download({maxAgeMs: 0}, {silenceMs: 50});
    expect(failed[0].cause).toContain('broke off');
  });
});

describe('terrain', () => {
  it.each([
    ['a missing tile', reply(404), 'HTTP 404'],
    ['a broken connection', cutOff(PACKED_TILE), 'broke off'],
    ['half of the gzip', reply(200, PACKED_TILE.subarray(0, 900)), 'cut short'],
    [
      'a whole gzip of something else',
      reply(200, gzipSync('<Error/>')),
      'not an SRTM tile',
    ],
    [
      'more than any tile holds',
      reply(200, Buffer.alloc(26 * 2 ** 20)),
      'limit of 25 MB',
    ],
  ])(
    'stores nothing after %s, and fetches only the tile next time',
    async (_, fault, cause) => {
      server.faults.tile.push(...Array(4).fill(fault));
      expect((await download()).failed[0].cause).toContain(cause);
      expect(readdirSync(inLaax())).toEqual(['overpass.json.gz']);

      server.faults.tile.length = 0;
      expect((await download()).complete).toEqual(['laax']);
      expect(server.seen.queries).toHaveLength(1);
    },
  );

  it('accepts a tile whose gzip is labelled as a transfer encoding', async () => {
    server.faults.tile.push(
      reply(200, PACKED_TILE, {'Content-Encoding': 'gzip'}),
    );
    await download();
    expect(stored('N46E009.hgt.gz').equals(FLAT_TILE)).toBe(true);
  });

  it('follows a piste that leaves the box for another tile', async () => {
    const answer = answerWith({at: {lat: 44.95, lon: 6.55}});
    answer.elements[0].geometry = [
      {lat: 44.97, lon: 6.55},
      {lat: 45.005, lon: 6.55},
    ];
    server.faults.osm.push(answering(answer));
    await download({resortId: 'serre-chevalier'});
    expect(server.seen.tiles).toEqual(['N44E006', 'N45E006']);
  });

  it('leaves the operator’s own tile alone', async () => {
    mkdirSync(inLaax());
    writeFileSync(inLaax('n46e009.hgt'), FLAT_TILE);
    await download();
    expect(server.seen.tiles).toEqual([]);
  });
});
