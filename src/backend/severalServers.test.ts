import {randomUUID} from 'node:crypto';
import {rm} from 'node:fs/promises';
import {apiClient} from '../../testing/server/apiClient.cjs';
import {
  hasPostgres,
  postgresDatabase,
  query,
} from '../../testing/server/databases';
import {
  ICY_CHAMOIS,
  IN_VILLAGE,
  OPERATOR,
  PRACTICE,
  withHelpers,
} from '../../testing/server/harness';
import {eventually} from '../../testing/server/listener';
import {markedAccount} from '../../testing/server/markedAccount';
import {serveProcess} from '../../testing/server/serveProcess';
import {
  practiceDataFolder,
  startTestServer,
} from '../../testing/server/testServer';
import {recordChange} from './feeds/changeLog';

describe.skipIf(!hasPostgres)('servers that share one PostgreSQL', () => {
  let database, dataFolder, storages, east, west;

  beforeEach(async () => {
    [database, dataFolder] = [
      await postgresDatabase(),
      await practiceDataFolder(),
    ];
    // Both migrate the empty database at the same moment.
    storages = await Promise.all([database.open(), database.open()]);
    [east, west] = await Promise.all(
      storages.map(storage =>
        startTestServer({storage, dataFolder}).then(withHelpers),
      ),
    );
  });
  afterEach(async () => {
    await Promise.all([east.close(), west.close()]);
    await Promise.all(storages.map(storage => storage.close()));
    await database.drop();
    await rm(dataFolder, {recursive: true});
  });

  it('let friends see each other, and carry reports, alerts and status', async () => {
    const [anna, ben] = await east.friends('Anna', 'Ben');
    const [atAnna, atBen, atGuest] = [
      await east.listen(anna),
      await west.listen(ben),
      await west.listen(),
    ];
    await atAnna.send('position:update', IN_VILLAGE);
    await atBen.send('position:update', IN_VILLAGE);
    await east.post(anna);
    await east.ask('postSos', anna, {body: {channel: 'call'}});
    await east.ask('setStatus', OPERATOR, {
      params: PRACTICE,
      body: {changes: [{target: 'w104', status: 'closed'}]},
    });

    expect((await atAnna.hears('friend:position')).userId).toBe(ben.user.id);
    expect((await atBen.hears('friend:position')).userId).toBe(anna.user.id);
    expect((await atBen.hears('report:changed')).authorName).toBe('Anna');
    expect((await atBen.hears('sos:alert')).displayName).toBe('Anna');
    expect((await atGuest.hears('status:changed')).entries).toHaveLength(1);
  });

  it('keep no lock for long in a transaction that was cut off', async () => {
    expect(
      await query(east.db, 'show idle_in_transaction_session_timeout'),
    ).toEqual([{idle_in_transaction_session_timeout: '20s'}]);
  });

  it('share one count of wrong passwords', async () => {
    const body = {username: 'anna', password: 'a guess'};
    const answers = await Promise.all(
      Array.from({length: 12}, (_, at) =>
        [east, west][at % 2].attempt('login', null, {body}),
      ),
    );
    expect(answers.filter(({code}) => code === 'rate_limited')).toHaveLength(2);
  });

  it('close a deleted user’s sockets everywhere', async () => {
    const {marked, friend, report, markersIn} = await markedAccount(east);
    // More reports than one NOTIFY could name.
    await query(
      east.db,
      `insert into reports select gen_random_uuid(), null, author_id, resort_id, target_type, target_id,
       condition, comment, is_hidden, created_at, expires_at, latest_expiry
       from reports, generate_series(1, 299) where id = '${report.id}'`,
    );
    const ids = (await query(east.db, 'select id from reports')).map(
      ({id}) => id,
    );
    await recordChange(east.db, 'reports', 'practice', ids);
    await west.upkeep();
    const [onPhone, atFriend] = [
      await west.listen(marked),
      await west.listen(friend),
    ];
    await east.ask('deleteMe', marked);

    expect(await onPhone.hears('session:ended')).toEqual({reason: 'deleted'});
    await onPhone.closes();
    expect(await atFriend.hears('friend:gone')).toEqual({
      userId: marked.user.id,
    });
    await eventually(() =>
      expect(
        atFriend.heard('report:gone').flatMap(({ids}) => ids),
      ).toHaveLength(300),
    );
    const dump = await east.dump();
    expect(markersIn([dump, west.logs])).toEqual([]);
  });

  it('lose no acknowledged write when one is killed, and finish the deletion that it was in', async () => {
    const doomed = await serveProcess(dataFolder, {DATABASE_URL: database.url});
    onTestFinished(() => doomed.stop('SIGKILL'));
    const {call} = apiClient(doomed.url);
    const {marked, markersIn} = await markedAccount(east);
    const writers = await east.skiers(40);

    // A held row stops the deletion in the middle of its cascade.
    const holder = await storages[0].pool.connect();
    await holder.query('begin; select from feedback for update');
    const erasure = {body: {erasureKey: marked.erasureKey}};
    const deletion = call('POST', '/erasures', erasure).catch(() => 'no reply');
    await eventually(async () =>
      expect(
        await query(
          east.db,
          `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        ),
      ).toHaveLength(1),
    );

    const acknowledged = [];
    await Promise.allSettled(
      writers.map(async ({token}) => {
        const body = {...ICY_CHAMOIS, clientId: randomUUID()};
        acknowledged.push(
          (await call('POST', '/resorts/practice/reports', {token, body})).body
            .id,
        );
        if (acknowledged.length === 10) await doomed.stop('SIGKILL');
      }),
    );
    await holder.query('rollback');
    holder.release();

    expect(await deletion).toBe('no reply');
    const feed = await west.ask('listReports', writers[0], {params: PRACTICE});
    expect(acknowledged.length).toBeGreaterThanOrEqual(10);
    expect(feed.map(({id}) => id)).toEqual(
      expect.arrayContaining(acknowledged),
    );
    expect(Object.values(await west.ask('countMyData', marked))).not.toContain(
      0,
    );
    await west.upkeep();
    expect(markersIn(await west.dump())).toEqual([]);
  });
});
