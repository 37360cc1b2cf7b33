import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import fc from 'fast-check';
import {
  A_POINT,
  AN_ITINERARY,
  ICY_CHAMOIS,
  IN_VILLAGE,
  MORNING,
  OPERATOR,
  outcomes,
  serverPerTest,
} from '../../../testing/server/harness';
import {CLIENT_EVENTS} from '../../shared/contracts/events';
import {ALL_ENDPOINTS} from './mountEndpoints';

const server = serverPerTest();

const SOME_ID = '0b0f5c1e-7f3a-4c55-9d51-3f7f1d1c2a10';
const paramsFor = ({path}) => ({
  id: path.includes('/resorts/') ? 'practice' : SOME_ID,
  userId: SOME_ID,
});

describe('every endpoint', () => {
  it('refuses callers who are not what its contract asks for', async () => {
    const skier = await server.skier();
    const refused = {
      none: [],
      optional: [{token: 'made-up'}],
      user: [null, {token: 'made-up'}, OPERATOR],
      operator: [null, {token: 'made-up'}, skier],
    };
    for (const [name, endpoint] of Object.entries(ALL_ENDPOINTS)) {
      for (const caller of refused[endpoint.auth]) {
        const {code} = await server.attempt(name, caller, {
          params: paramsFor(endpoint),
        });
        expect(code, name).toBe('unauthorized');
      }
    }
  });

  it('takes any value in any field without a fault', async () => {
    const [skier] = await server.friends('Anna', 'Ben');
    const socket = await server.listen(skier);
    const valid = {
      ...{
        ...IN_VILLAGE,
        ...A_POINT,
        ...AN_ITINERARY,
        ...ICY_CHAMOIS,
        id: SOME_ID,
      },
      ...{
        channel: 'sms',
        text: 'Ten letters',
        appVersion: '1',
        comment: '',
        ageMs: 0,
        fixAgeMs: 0,
      },
      ...{
        displayName: 'Anna',
        inviteCode: 'ABCDEFGH',
        erasureKey: 'key',
        clientId: SOME_ID,
      },
    };
    const withBody = Object.keys(ALL_ENDPOINTS).filter(
      name =>
        ALL_ENDPOINTS[name].body &&
        !ALL_ENDPOINTS[name].path.startsWith('/auth'),
    );
    const fieldsOf = name =>
      Object.keys((CLIENT_EVENTS[name] ?? ALL_ENDPOINTS[name].body).entries);
    const targets = [...withBody, ...Object.keys(CLIENT_EVENTS)].flatMap(name =>
      fieldsOf(name).map(field => [name, field]),
    );
    const awkward = fc.oneof(
      fc.constantFrom(
        'ten\u0000letters',
        'ten letters\ud83d',
        1e13,
        1e308,
        -0,
        5e-324,
        2 ** 31,
        0.5,
      ),
      fc.jsonValue({maxDepth: 1}),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...targets),
        awkward,
        async ([name, field], value) => {
          const body = {...valid, [field]: value};
          const endpoint = ALL_ENDPOINTS[name];
          if (!endpoint) await socket.send(name, body);
          else
            await server.attempt(
              name,
              endpoint.auth === 'operator' ? OPERATOR : skier,
              {params: paramsFor(endpoint), body},
            );
          expect(server.logs.filter(line => line.includes('fault'))).toEqual(
            [],
          );
        },
      ),
      {numRuns: 400},
    );
  });

  it('is described in /openapi.json', async () => {
    const {paths} = await server.must('GET', '/openapi.json');
    const operations = Object.values(paths).flatMap(Object.values);
    expect(operations.map(each => each.operationId).sort()).toEqual(
      Object.keys(ALL_ENDPOINTS).sort(),
    );
    const {parameters, requestBody} = paths['/resorts/{id}/reports'].post;
    expect(parameters).toMatchObject([
      {name: 'id', in: 'path', required: true},
    ]);
    expect(requestBody.content['application/json'].schema).toMatchObject({
      required: ['targetType', 'targetId', 'condition'],
    });
    expect(JSON.stringify(requestBody)).toContain('"maxLength":200');
  });
});

describe('a bad request', () => {
  it.each([
    ['POST', '/feedback', '{"text": ', 400, 'invalid_input'],
    ['POST', '/feedback', '', 400, 'invalid_input'],
    ['POST', '/feedback', '{"__proto__": {"text": 1}}', 400, 'invalid_input'],
    ['POST', '/feedback', `"${'x'.repeat(20_000)}"`, 413, 'too_large'],
    ['GET', '/resorts/%zz/status', undefined, 400, 'invalid_input'],
    ['GET', '/resorts/..%2F..%2Fetc/package', undefined, 404, 'unknown_resort'],
    [
      'GET',
      '/resorts/practice/package?v=../1',
      undefined,
      400,
      'invalid_input',
    ],
    [
      'GET',
      `/resorts/practice/package?v=${'9'.repeat(400)}`,
      undefined,
      400,
      'invalid_input',
    ],
    ['GET', '/nowhere', undefined, 404, 'not_found'],
  ])('gets a coded refusal (%#)', async (method, path, body, status, code) => {
    expect(await server.call(method, path, {body})).toMatchObject({
      status,
      body: {code},
    });
  });

  it('on a socket gets one too, and an oversized one ends the connection', async () => {
    const socket = await server.listen(await server.skier());
    expect(await socket.send('position:update', {lat: 91})).toMatchObject({
      ok: false,
      error: {code: 'invalid_input', field: 'lat'},
    });
    const flood = Array.from({length: 600}, () =>
      socket.send('resort:watch', {resortId: 'laax'}),
    );
    expect(
      outcomes((await Promise.all(flood)).map(({error}) => error ?? {})),
    ).toEqual({ok: 598, rate_limited: 2});
    socket.socket.emit('report:new', {comment: 'x'.repeat(10_000)});
    await socket.closes();
  });
});

describe('a reply', () => {
  it('carries the server’s time, is not cached, and allows the page no other host', async () => {
    const {token} = await server.skier();
    const {status, headers} = await server.call('POST', '/auth/logout', {
      token,
      body: '',
    });
    expect(status).toBe(204);
    expect(headers).toMatchObject({
      'x-server-time': MORNING,
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
    const policy = headers['content-security-policy'];
    const {host} = new URL(server.url);
    expect(policy.match(/\w+:\/\/[^ ;]+|\*|https?:/g)).toEqual([
      `ws://${host}`,
      `wss://${host}`,
    ]);
    expect(policy).not.toMatch(/upgrade-insecure|unsafe-eval/);
    expect(headers).not.toHaveProperty('strict-transport-security');
  });

  it('is logged by its route’s pattern alone', async () => {
    await server.call('GET', '/resorts/secret-place/status?who=anna');
    expect(server.logs.map(line => JSON.parse(line))).toEqual([
      {
        time: expect.any(String),
        ms: expect.any(Number),
        source: 'GET /resorts/:id/status',
        status: 404,
        code: 'unknown_resort',
      },
    ]);
  });
});

describe('the browser app', () => {
  it('is served compressed, cached by hash, and at any address that a browser opens', async () => {
    const webFolder = await mkdtemp(join(tmpdir(), 'ski-guide-web-'));
    onTestFinished(() => rm(webFolder, {recursive: true}));
    await writeFile(join(webFolder, 'index.html'), 'the page');
    await writeFile(join(webFolder, 'chunk-ABCD2345.js'), 'the code');
    await writeFile(
      join(webFolder, 'chunk-ABCD2345.js.gz'),
      gzipSync('the code'),
    );
    await server.restart({webFolder});
    const get = path =>
      server.call('GET', path, {
        headers: {accept: 'text/html', 'accept-encoding': 'br, gzip'},
      });

    expect((await get('/chunk-ABCD2345.js')).headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': expect.stringContaining('immutable'),
    });
    for (const path of ['/', '/some/screen']) {
      const {status, headers, body} = await get(path);
      expect([status, headers['cache-control'], String(body)]).toEqual([
        200,
        'no-cache',
        'the page',
      ]);
    }
    expect((await server.call('GET', '/missing.js')).body.code).toBe(
      'not_found',
    );
  });
});
