import {execFile} from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {
  backUp,
  hasPostgres,
  postgresDatabase,
  query,
} from '../../../testing/server/databases';
import {
  IN_VILLAGE,
  serverPerTest,
  withHelpers,
} from '../../../testing/server/harness';
import {
  practiceDataFolder,
  startTestServer,
} from '../../../testing/server/testServer';
import {DAY_MS} from '../../shared/time/durations';

const NEW_PASSWORD = 'a newer password';
const shell = (script, options) =>
  promisify(execFile)('sh', ['-ec', script], options);
const idOf = ({user}) => ({params: {userId: user.id}});

async function peopleBeforeBackup(server) {
  const anna = await server.register('Anna');
  const [removed, blocked, asked, kept, pauser, leaver] =
    await server.skiers(6);
  for (const friend of [removed, blocked, kept, leaver])
    await server.befriend(anna, friend);
  await server.befriend(pauser, kept);
  await server.ask('requestFriend', anna, {
    body: {inviteCode: asked.user.inviteCode},
  });
  return {anna, removed, blocked, asked, kept, pauser, leaver};
}

/** Gives what Anna got with her new password. */
async function takeAway(
  server,
  {anna, removed, blocked, asked, pauser, leaver},
) {
  await server.ask('removeFriend', anna, idOf(removed));
  await server.ask('removeFriend', anna, idOf(asked));
  await server.ask('block', anna, idOf(blocked));
  await server.ask('block', anna, idOf(leaver));
  await server.ask('updateMe', pauser, {body: {sharingPaused: true}});
  await server.ask('deleteMe', leaver);
  const {username, password} = anna;
  return server.ask('changePassword', null, {
    body: {username, password, newPassword: NEW_PASSWORD},
  });
}

async function expectNothingGivenBack(
  server,
  {anna, blocked, kept, pauser, leaver},
  latest,
) {
  const {username, recoveryCode} = anna;
  const codeOf = async (...call) => (await server.attempt(...call)).code;
  expect([
    await codeOf('getMe', anna),
    await codeOf('login', null, {body: anna}),
    await codeOf('recover', null, {
      body: {username, recoveryCode, password: NEW_PASSWORD},
    }),
    await codeOf('erase', null, {body: {erasureKey: anna.erasureKey}}),
  ]).toEqual([
    'unauthorized',
    'wrong_credentials',
    'wrong_recovery_code',
    'erasure_key_replaced',
  ]);

  const again = await server.ask('login', null, {
    body: {username, password: NEW_PASSWORD},
  });
  expect(await server.ask('listFriends', again)).toMatchObject({
    friends: [{userId: kept.user.id}],
    requests: [],
  });
  expect(await server.ask('listBlocks', again)).toMatchObject([
    {userId: blocked.user.id},
  ]);
  const dump = await server.dump();
  expect(dump.tables.users.filter(user => user.sharing_paused)).toMatchObject([
    {id: pauser.user.id},
  ]);
  expect(JSON.stringify(dump)).not.toContain(leaver.user.id);

  const body = {erasureKey: latest.erasureKey};
  expect((await server.ask('erase', null, {body})).status).toBe('erased');
  expect(JSON.stringify(await server.dump())).not.toContain(anna.user.id);
}

describe.skipIf(!hasPostgres)('the steps in docs/server.md', () => {
  const blocks = readFileSync('docs/server.md', 'utf8')
    .split('```sh\n')
    .map(text => text.split('```')[0]);
  const stepsWith = command => blocks.find(block => block.startsWith(command));

  it('restore PostgreSQL and give nobody back what was taken from them', async () => {
    const dataFolder = await practiceDataFolder();
    onTestFinished(() => rmSync(dataFolder, {recursive: true}));
    async function inProduction(database, work) {
      const storage = await database.open();
      const environment = {
        NODE_ENV: 'production',
        DATABASE_URL: database.url,
        SKI_GUIDE_ERASURE_LEDGER: join(dataFolder, 'volume'),
      };
      const server = withHelpers(
        await startTestServer({storage, dataFolder, environment}),
      );
      return work(server).finally(() => server.close().then(storage.close));
    }
    const follow = (command, {url}) =>
      shell(stepsWith(command), {
        cwd: dataFolder,
        env: {PATH: process.env.PATH, DATABASE_URL: url},
      });
    const [lost, empty] = [await postgresDatabase(), await postgresDatabase()];
    onTestFinished(() => Promise.all([lost.drop(), empty.drop()]));

    const [people, latest] = await inProduction(lost, async server => {
      const people = await peopleBeforeBackup(server);
      await server.ask('sharePosition', people.anna, {body: IN_VILLAGE});
      await follow('pg_dump', lost);
      return [people, await takeAway(server, people)];
    });
    await follow('pg_restore', empty);
    await inProduction(empty, async server => {
      expect((await server.dump()).tables.positions).toEqual([]);
      await expectNothingGivenBack(server, people, latest);
    });
  });
});

describe('a restored backup', () => {
  const server = serverPerTest();
  const copies = async () =>
    Object.values((await server.dump()).ledger).filter(Boolean);

  it('gives nothing back, though it still holds sign-ins and is 29 days old', async () => {
    const people = await peopleBeforeBackup(server);
    const restore = await backUp(server.db);
    const latest = await takeAway(server, people);
    await server.ask('logout', people.kept);
    server.clock.advance(29 * DAY_MS);
    await server.upkeep();
    await restore();
    await server.restart();
    expect((await server.attempt('getMe', people.kept)).code).toBe(
      'unauthorized',
    );
    expect(
      (await server.attempt('sharePosition', people.pauser, {body: IN_VILLAGE}))
        .code,
    ).toBe('sharing_paused');
    await expectNothingGivenBack(server, people, latest);
  });

  it('takes away nothing that was given back', async () => {
    const [anna, ben, cleo] = await server.friends('Anna', 'Ben', 'Cleo');
    await server.ask('removeFriend', anna, idOf(ben));
    await server.befriend(anna, ben);
    await server.ask('updateMe', anna, {body: {sharingPaused: true}});
    await server.ask('block', anna, idOf(cleo));
    const restore = await backUp(server.db);
    await server.ask('updateMe', anna, {body: {sharingPaused: false}});
    await server.ask('unblock', anna, idOf(cleo));
    await server.ask('unblock', anna, idOf(ben));
    await restore();
    await server.restart();
    expect((await server.ask('listFriends', anna)).friends).toMatchObject([
      {displayName: 'Ben'},
    ]);
    expect(await server.ask('listBlocks', anna)).toEqual([]);
    expect((await server.ask('getMe', anna)).sharingPaused).toBe(false);
  });

  it('that is too old does not use up what a later one needs, and a deletion still does', async () => {
    const restoreTooOld = await backUp(server.db);
    const anna = await server.skier();
    const restore = await backUp(server.db);
    await server.ask('updateMe', anna, {body: {sharingPaused: true}});
    for (const each of [restoreTooOld, restore])
      await each().then(() => server.restart());
    expect((await server.ask('getMe', anna)).sharingPaused).toBe(true);

    await restoreTooOld().then(() => server.restart());
    await server.ask('erase', null, {body: {erasureKey: anna.erasureKey}});
    expect(await copies()).toEqual([]);
  });

  it('is guarded against once the ledger can be written again, and for 31 days', async () => {
    const anna = await server.skier();
    const failure = vi
      .spyOn(server.context.ledger, 'writeCopy')
      .mockRejectedValue(new Error());
    expect(
      await server.ask('updateMe', anna, {body: {sharingPaused: true}}),
    ).toMatchObject({sharingPaused: true});
    failure.mockRestore();
    server.clock.advance(31 * DAY_MS);
    await server.upkeep();
    expect(await copies()).toHaveLength(1);
    server.clock.advance(1);
    await server.upkeep();
    expect([await copies(), (await server.dump()).tables.safeguards]).toEqual([
      [],
      [],
    ]);
  });

  describe('with the ledger on a volume', () => {
    let volume;
    const start = () =>
      startTestServer({
        storage: server.storage,
        dataFolder: server.dataFolder,
        environment: {SKI_GUIDE_ERASURE_LEDGER: volume},
      }).then(withHelpers);
    const startAndStop = async () => (await start()).close();
    const refusal = () =>
      startAndStop().then(
        () => null,
        error => error.message,
      );
    function unmount() {
      renameSync(volume, `${volume}.away`);
      mkdirSync(volume);
      return () => renameSync(`${volume}.away`, volume);
    }
    beforeEach(() => {
      const parent = mkdtempSync(join(tmpdir(), 'ski-guide-volume-'));
      volume = join(parent, 'erasures');
      return () => rmSync(parent, {recursive: true});
    });

    it('neither starts nor deletes while the volume is away', async () => {
      const running = await start();
      const [anna, ben] = await running.skiers(2);
      const restore = await backUp(server.db);
      await running.ask('deleteMe', anna);
      const mount = unmount();
      expect((await running.attempt('deleteMe', ben)).code).toBe('internal');
      await running.close();

      await restore();
      expect(await refusal()).toMatch(/not this database's erasure ledger/);
      // A backup of release 1.0.0 knows no id.
      await query(server.db, 'delete from ledger_identity');
      expect(await refusal()).toMatch(/not this database's erasure ledger/);
      mount();
      await startAndStop();
      expect((await server.dump()).tables.users).toMatchObject([
        {id: ben.user.id},
      ]);
    });

    it('takes a ledger of release 1.0.0, and says how to go on without a lost one', async () => {
      const [anna] = await server.skiers(2);
      await server.ask('deleteMe', anna);
      renameSync(server.context.settings.ledgerFolder, volume);
      mkdirSync(server.context.settings.ledgerFolder);
      expect(await refusal()).toBeNull();
      unmount();
      await shell((await refusal()).split('\n').at(-1));
      expect(await refusal()).toBeNull();
    });
  });
});
