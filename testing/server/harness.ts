import {randomUUID} from 'node:crypto';
import {rm} from 'node:fs/promises';
import {join} from 'node:path';
import * as v from 'valibot';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
} from 'vitest';
import {userIdOf} from '../../src/backend/accounts/erasureKeys';
import {openSession} from '../../src/backend/accounts/sessions';
import {users} from '../../src/backend/accounts/tables';
import {ALL_ENDPOINTS} from '../../src/backend/http/mountEndpoints';
import {newReadableCode, newToken} from '../../src/backend/secrets';
import {LANDMARKS} from '../../src/importer/practice/landmarks';
import {fillPath} from '../../src/shared/contracts/endpoint';
import {ApiError, ERRORS} from '../../src/shared/contracts/errors';
import {
  emptyTables,
  hasPostgres,
  postgresStorage,
  sharedMemoryStorage,
} from './databases';
import {listener} from './listener';
import {
  OPERATOR_TOKEN,
  practiceDataFolder,
  startTestServer,
  testClock,
} from './testServer';

/** Ten in the morning in the practice area. */
export const MORNING = '2027-01-12T09:00:00.000Z';
export const OPERATOR = {token: OPERATOR_TOKEN};
export const PRACTICE = {id: 'practice'};
export const IN_VILLAGE = {
  ...LANDMARKS.village,
  accuracyM: 8,
  resortId: 'practice',
};
export const ICY_CHAMOIS = {
  targetType: 'slope',
  targetId: 'w1',
  condition: 'icy',
};

export const A_POINT = {
  ...LANDMARKS.village,
  name: 'Chalet',
  resortId: 'practice',
};
export const AN_ITINERARY = {
  resortId: 'practice',
  startLatLng: LANDMARKS.belvedere,
  endLatLng: LANDMARKS.village,
  maxDifficulty: 'blue',
  edgeIds: ['e1', 'e2'],
  distanceM: 3200.5,
  etaMin: 14,
  savedName: 'Last run',
};

export const afterMorning = ms =>
  new Date(Date.parse(MORNING) + ms).toISOString();

/** Adds calls by endpoint name. Each checks the answer against its contract, with no field to spare. */
export function withHelpers(server) {
  const listeners = [];

  /** Gives the answer, or the refusal with its `code`. */
  async function attempt(name, caller, {params, query, body} = {}) {
    const {method, path, status, answer} = ALL_ENDPOINTS[name];
    const search = query ? `?${new URLSearchParams(query)}` : '';
    const got = await server.call(method, fillPath(path, params) + search, {
      token: caller?.token,
      body,
    });
    if (got.status !== status) {
      expect(v.parse(ApiError, got.body)).toEqual(got.body);
      expect(got.status).toBe(ERRORS[got.body.code][0]);
      return got.body;
    }
    if (answer) expect(v.parse(answer, got.body)).toEqual(got.body);
    return status === 204 ? {} : got.body;
  }

  async function ask(name, caller, input) {
    const answer = await attempt(name, caller, input);
    expect(answer.code, `${name}: ${answer.message}`).toBeUndefined();
    return answer;
  }

  /** A signed-in user with no password, which spares the test the hashing. */
  async function skier(displayName = 'Skier') {
    const {db, clock} = server;
    const erasureKey = newToken();
    const [user] = await db
      .insert(users)
      .values({
        id: userIdOf(erasureKey),
        username: `skier-${randomUUID().slice(0, 13)}`,
        displayName,
        level: 'intermediate',
        inviteCode: newReadableCode(8),
        passwordHash: 'no password',
        recoveryCodeHash: 'no recovery code',
        createdAt: clock.now(),
      })
      .returning();
    return {
      token: await openSession(db, user.id, clock.now()),
      erasureKey,
      user,
    };
  }

  return {
    ...server,
    attempt,
    ask,
    skier,
    skiers: count => Promise.all(Array.from({length: count}, () => skier())),
    async friends(...names) {
      const [first, ...others] = await Promise.all(names.map(skier));
      for (const other of others) await server.befriend(first, other);
      return [first, ...others];
    },
    post: (author, fields) =>
      ask('postReport', author, {
        params: PRACTICE,
        body: {...ICY_CHAMOIS, ...fields},
      }),
    /** A connected socket; without a user, on the guests' channel. */
    listen(user, {transport} = {}) {
      const made = listener(server.url, user, transport);
      listeners.push(made);
      return made.connected;
    },
    async close() {
      for (const {socket} of listeners) socket.close();
      await server.close();
    },
  };
}

/** Gives each test of a suite a new server on an empty database, with its clock stopped at `MORNING`. */
export function serverPerTest(openStorage = sharedMemoryStorage) {
  const server = {};
  let storage, dataFolder;
  const start = async (options = {}) => {
    const clock = server.clock;
    const started = await startTestServer({
      storage,
      dataFolder,
      clock,
      ...options,
    });
    Object.assign(server, withHelpers(started));
  };
  server.restart = options => server.close().then(() => start(options));

  beforeAll(async () => {
    [storage, dataFolder] = [await openStorage(), await practiceDataFolder()];
    server.storage = storage;
  });
  beforeEach(async () => {
    await emptyTables(storage.db);
    await rm(join(dataFolder, 'erasures'), {recursive: true, force: true});
    server.clock = testClock({frozenAt: MORNING});
    await start();
  });
  afterEach(() => server.close());
  afterAll(async () => {
    await storage.close();
    await rm(dataFolder, {recursive: true});
  });
  return server;
}

/** Runs a suite on PGlite, and on PostgreSQL where TEST_DATABASE_URL names one. */
export function onBothDatabases(title, suite) {
  describe(`${title} on PGlite`, () => suite(serverPerTest()));
  describe.skipIf(!hasPostgres)(`${title} on PostgreSQL`, () =>
    suite(serverPerTest(postgresStorage)),
  );
}

/** How many of several answers were each refusal, or `ok`. */
export function outcomes(answers) {
  const tally = {};
  for (const {code = 'ok'} of answers) tally[code] = (tally[code] ?? 0) + 1;
  return tally;
}
