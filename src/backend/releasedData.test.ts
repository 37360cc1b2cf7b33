import {cpSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {sql} from 'drizzle-orm';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import {
  released,
  RELEASED_AT,
  RELEASED_REPORTS,
  RELEASED_STATUSES,
  releasedPath,
  subjectOf,
} from '../../testing/golden/release';
import {runCli} from '../../testing/runCli';
import {
  dumpTables,
  hasPostgres,
  memoryStorage,
  postgresStorage,
  query,
} from '../../testing/server/databases';
import {withHelpers} from '../../testing/server/harness';
import {startTestServer, testClock} from '../../testing/server/testServer';
import {decodePackage} from '../shared/package/codec';
import {planRoute} from '../shared/routing/planRoute';
import {statusesNow} from '../shared/rules/officialStatus';
import {MIGRATIONS_FOLDER} from './installedFiles';

const TABLES = released('database');
const {ana, ben, gus} = released('people');
const RESORT = {params: {id: 'val-dor'}};
const MIGRATIONS = readMigrationFiles({migrationsFolder: MIGRATIONS_FOLDER});
const RELEASED_MIGRATIONS = MIGRATIONS.slice(0, 2);

/** Replaces the database with that of 1.0.0, and migrates it. */
async function upgrade(db) {
  const migrate = migrations => db.dialect.migrate(migrations, db.session, {});
  await query(db, 'drop schema public, drizzle cascade');
  await query(db, 'create schema public');
  await migrate(RELEASED_MIGRATIONS);
  for (const name of new Set(['users', 'reports', ...Object.keys(TABLES)])) {
    const [table, rows] = [sql.raw(name), JSON.stringify(TABLES[name])];
    await db.execute(
      sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${rows}::text::json)`,
    );
  }
  const before = await dumpTables(db);
  await migrate(MIGRATIONS);
  return {before, after: await dumpTables(db)};
}

it('leaves the released migrations as they were', () => {
  expect(RELEASED_MIGRATIONS.map(({hash}) => hash.slice(0, 16))).toEqual([
    'f52e6fb813348de2',
    'eaffa040f369c6af',
  ]);
});

describe.each([
  ['PGlite', memoryStorage],
  ...(hasPostgres ? [['PostgreSQL', postgresStorage]] : []),
])('the server data of 1.0.0 on %s', (_, openStorage) => {
  let storage, dataFolder, server, tables;
  beforeAll(async () => {
    storage = await openStorage();
    tables = await upgrade(storage.db);
    dataFolder = mkdtempSync(join(tmpdir(), 'ski-guide-released-'));
    const copy = (from, to) =>
      cpSync(releasedPath(from), join(dataFolder, to), {recursive: true});
    copy('packages', 'packages');
    copy('ledger', 'erasures');
    const clock = testClock({frozenAt: RELEASED_AT});
    server = withHelpers(await startTestServer({storage, dataFolder, clock}));
  });
  afterAll(async () => {
    await server.close();
    await storage.close();
    rmSync(dataFolder, {recursive: true});
  });

  async function expectOnTheRightPistes() {
    const {packageVersion} = server.context.library.find('val-dor');
    const file = join(dataFolder, `packages/val-dor-${packageVersion}.skp`);
    const pkg = decodePackage(new Uint8Array(readFileSync(file)));
    const reports = await server.ask('listReports', ana, RESORT);
    expect(
      reports.map(each => [each.condition, subjectOf(pkg, each.targetId)]),
    ).toEqual(RELEASED_REPORTS);

    const {entries} = await server.ask('getStatus', null, RESORT);
    const statusById = statusesNow(entries, Date.parse(RELEASED_AT));
    expect(statusById).toEqual(RELEASED_STATUSES);
    expect(subjectOf(pkg, 'w21')).toBe('Renard w21+w22');

    const [saved] = (await server.ask('listItineraries', ana)).items;
    const {route} = planRoute(pkg, {
      from: saved.startLatLng,
      to: saved.endLatLng,
      level: 'advanced',
      maxDifficulty: saved.maxDifficulty,
      statusById,
      departAt: Date.parse(RELEASED_AT),
    });
    expect(route.distanceM).toBeCloseTo(saved.distanceM, -1);
    expect(route.hardest).toBe('blue');
  }

  it('keeps every value of every row', () => {
    for (const [name, rows] of Object.entries(TABLES)) {
      // A table that held nothing may have been dropped.
      if (rows.length === 0 && !tables.after[name]) continue;
      expect(tables.after[name], name).toHaveLength(rows.length);
      expect(tables.after[name], name).toEqual(
        expect.arrayContaining(
          tables.before[name].map(row => expect.objectContaining(row)),
        ),
      );
    }
  });

  it('has reports, closures and saved routes on the right pistes, also after a new import', async () => {
    await expectOnTheRightPistes();
    const command = ['import', releasedPath('sources'), '--data', dataFolder];
    expect((await runCli(...command, '--resort', 'val-dor')).exitCode).toBe(0);
    await expectOnTheRightPistes();
  });

  it('shows friends, requests, blocks and alerts', async () => {
    const names = people => people.map(({displayName}) => displayName);
    const {friends, requests} = await server.ask('listFriends', ana);
    expect(names(friends)).toEqual(['Ben', 'Cléo']);
    expect(friends[0].position).toMatchObject({altitudeM: 1610});
    expect(names(requests)).toEqual(['Eve', 'Dan']);
    expect(names(await server.ask('listBlocks', ana))).toEqual(['Finn']);
    expect(names(await server.ask('listSosAlerts', ana))).toEqual(['Ben']);
  });

  it('takes the writes that a phone of 1.0.0 had queued', async () => {
    const {entries} = released('phone').stores.outbox.state;
    for (const {name, input, refusal} of entries) {
      const {code = null} = await server.attempt(name, ana, input);
      expect(code, name).toBe(refusal);
    }
  });

  it('honours its passwords, recovery codes, deletion keys and ledger', async () => {
    const wasErased = async ({erasureKey}) =>
      (await server.ask('wasErased', null, {body: {erasureKey}})).isErased;
    const {password, recoveryCode} = ana;
    await server.ask('login', null, {body: {username: 'cléo', password}});
    const recovered = await server.ask('recover', null, {
      body: {username: 'ana', recoveryCode, password},
    });
    const stale = {body: {erasureKey: ana.erasureKey}};
    expect((await server.attempt('erase', null, stale)).code).toBe(
      'erasure_key_replaced',
    );
    expect(recovered.user.id).toBe(ana.id);
    expect([await wasErased(gus), await wasErased(ben)]).toEqual([true, false]);
    const body = {erasureKey: ben.erasureKey};
    expect((await server.ask('erase', null, {body})).status).toBe('erased');
    expect(await wasErased(ben)).toBe(true);
  });
});
