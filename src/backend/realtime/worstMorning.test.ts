import {rm} from 'node:fs/promises';
import {openDatabaseLine} from '../../../testing/server/databaseLine';
import {
  emptyTables,
  hasPostgres,
  postgresDatabase,
  query,
} from '../../../testing/server/databases';
import {
  ICY_CHAMOIS,
  OPERATOR,
  PRACTICE,
  withHelpers,
} from '../../../testing/server/harness';
import {eventually} from '../../../testing/server/listener';
import {
  practiceDataFolder,
  startTestServer,
} from '../../../testing/server/testServer';
import {trustingPhone} from '../../../testing/server/trustingPhone';
import {openPostgres} from '../database/postgres';
import {MIGRATIONS_FOLDER} from '../installedFiles';
import {alertedLately} from '../sos/alerts';

const TRIES = 4;
const times = (count, make) =>
  Promise.all(Array.from({length: count}, (_, at) => make(at)));

describe.skipIf(!hasPostgres)('two servers on PostgreSQL', () => {
  let database, dataFolder, line, storages, east, west;

  beforeAll(async () => {
    database = await postgresDatabase();
    dataFolder = await practiceDataFolder();
    line = await openDatabaseLine(database.url);
    storages = [
      await database.open(),
      await openPostgres(line.url, MIGRATIONS_FOLDER, () => {}),
    ];
    return async () => {
      await Promise.all(storages.map(storage => storage.close()));
      line.close();
      await database.drop();
      await rm(dataFolder, {recursive: true});
    };
  });

  /** Only West reaches the database through the faulty line. */
  async function start(heartbeatMs) {
    await emptyTables(storages[0].db);
    await rm(`${dataFolder}/erasures`, {recursive: true, force: true});
    const [direct, faulty] = storages;
    east = withHelpers(await startTestServer({storage: direct, dataFolder}));
    west = withHelpers(
      await startTestServer({storage: faulty, dataFolder, heartbeatMs}),
    );
    onTestFinished(() => Promise.all([east.close(), west.close()]));
  }

  const phonesOf = user =>
    Promise.all([east, west].map(server => trustingPhone(server, user)));

  /** A marker from each server follows all that was sent before it, so nothing stale can still come. */
  async function expectCurrent(phones) {
    for (const server of [east, west]) await server.post(await east.skier());
    for (const phone of phones)
      await phone.expectToMatch(text => query(east.db, text));
  }

  /** Holds back what East announces, and then lets it all go in reverse. */
  function delayEast() {
    const {hub} = east.context;
    const held = [];
    hub.announce = async (...message) => void held.push(message);
    return async () => {
      delete hub.announce;
      for (const message of held.reverse()) await hub.announce(...message);
    };
  }

  describe.each([
    ['at the same moment', (older, newer) => Promise.all([older(), newer()])],
    [
      'with the older news arriving last',
      async (older, newer) => {
        const release = delayEast();
        await older();
        await newer();
        await release();
      },
    ],
  ])('%s', (_, race) => {
    it.each([
      [
        'a third flag',
        async params => {
          for (const user of await east.skiers(3))
            await west.ask('flagReport', user, {params});
        },
      ],
      ['a hide', params => west.ask('hideReport', OPERATOR, {params})],
      ['the author’s deletion', (_, author) => west.ask('deleteMe', author)],
    ])('confirmations never undo %s', async (_, remove) => {
      await start();
      const phones = await phonesOf(await east.skier());
      const voters = await east.skiers(4);
      for (const author of await east.skiers(TRIES)) {
        const params = {id: (await east.post(author)).id};
        await race(
          () =>
            times(4, at => east.attempt('confirmReport', voters[at], {params})),
          () => remove(params, author),
        );
      }
      await expectCurrent(phones);
    });

    it('a rename never undoes a removal, nor an acceptance a block', async () => {
      await start();
      const anna = await east.skier('Anna');
      const phones = await phonesOf(anna);
      for (let round = 0; round < TRIES; round++) {
        const [ben, cleo] = await east.skiers(2);
        await east.befriend(anna, ben);
        await race(
          () => east.ask('updateMe', ben, {body: {displayName: 'Benedikt'}}),
          () => west.ask('removeFriend', anna, {params: {userId: ben.user.id}}),
        );
        const {id} = await east.ask('requestFriend', cleo, {
          body: {inviteCode: anna.user.inviteCode},
        });
        await race(
          () => east.attempt('acceptFriend', anna, {params: {id}}),
          () => west.ask('block', cleo, {params: {userId: anna.user.id}}),
        );
      }
      await east.befriend(anna, await east.skier());
      await expectCurrent(phones);
    });
  });

  it('notice a silent listener, say so, and bring phones the SOS that they missed', async () => {
    await start(250);
    const [anna, ben, cleo] = await east.friends('Anna', 'Ben', 'Cleo');
    const phone = await trustingPhone(west, anna);
    line.faults.isListenSwallowed = true;
    line.silenceListener();
    await east.ask('postSos', ben, {body: {channel: 'call'}});
    await east.ask('deleteMe', cleo);
    await east.post(ben);

    await eventually(async () =>
      expect((await west.attempt('health')).code).toBe('unavailable'),
    );
    expect(west.logs.join()).toContain('listener_silent');
    expect(phone.heard('sos:alert')).toEqual([]);
    line.faults.isListenSwallowed = false;
    await phone.expectToMatch(text => query(east.db, text));
    await west.ask('health');
    expect(await alertedLately(west.context)).toEqual([anna.user.id]);
  });

  it('catch phones up when a message between them is lost', async () => {
    await start();
    const [anna, ben] = await east.friends('Anna', 'Ben');
    const phone = await trustingPhone(west, anna);
    const failing = vi
      .spyOn(storages[0].pool, 'query')
      .mockRejectedValue(new Error());
    onTestFinished(() => failing.mockRestore());
    await east.ask('removeFriend', ben, {params: {userId: anna.user.id}});
    await eventually(() => expect(east.logs.join()).toContain('relay'));
    failing.mockRestore();
    await expectCurrent([phone]);
  });

  it('outlive a restart of the database, though connections die at BEGIN', async () => {
    await start(250);
    const [anna, ben] = await east.friends('Anna', 'Ben');
    const phone = await trustingPhone(west, anna);
    const post = user =>
      west.attempt('postReport', user, {params: PRACTICE, body: ICY_CHAMOIS});
    const writers = await east.skiers(40);
    line.faults.diesAtBegin = true;
    for (const {code} of await Promise.all(writers.map(post)))
      expect(code).toBe('internal');

    Object.assign(line.faults, {diesAtBegin: false, isDown: true});
    line.cutAll();
    expect((await west.attempt('health')).code).toBe('unavailable');
    await east.ask('postSos', ben, {body: {channel: 'call'}});
    await east.ask('updateMe', ben, {body: {displayName: 'Benedikt'}});
    line.faults.isDown = false;

    await eventually(() => west.ask('health'));
    for (const {code} of await Promise.all(writers.map(post)))
      expect(code).toBeUndefined();
    await expectCurrent([phone]);
  });

  it('take an SOS while every other connection to the database is busy', async () => {
    await start();
    const [anna, ben] = await east.friends('Anna', 'Ben');
    const phone = await trustingPhone(west, anna);
    let release;
    const promise = new Promise(resolve => (release = resolve));
    const busy = times(30, () => east.db.transaction(() => promise));
    await east.ask('postSos', ben, {body: {channel: 'call'}}).finally(release);
    await busy;
    await phone.hears('sos:alert');
  });
});
