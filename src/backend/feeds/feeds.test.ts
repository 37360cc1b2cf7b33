import {query} from '../../../testing/server/databases';
import {
  IN_VILLAGE,
  OPERATOR,
  PRACTICE,
  serverPerTest,
} from '../../../testing/server/harness';
import {MAX_LISTED_REPORTS} from '../../shared/rules/reports';
import {recordChange} from './changeLog';

const server = serverPerTest();

const changesFor = (user, last) =>
  server.ask('listReportChanges', user, {
    params: PRACTICE,
    query: last && {since: last.revision, view: last.view},
  });
const summary = ({isWhole, reports, goneIds}) => [
  isWhole ? 'whole' : 'changes',
  reports.map(({id}) => id).sort(),
  goneIds,
];

it('sends a returning phone only the reports that changed, also after a restart', async () => {
  const [anna, ben, cleo, dan] = await server.skiers(4);
  const [kept, confirmed, hidden] = await Promise.all(
    [ben, cleo, dan].map(author => server.post(author)),
  );
  const first = await changesFor(anna);
  expect(first.reports).toHaveLength(3);
  expect(summary(await changesFor(anna, first))).toEqual(['changes', [], []]);

  await server.ask('confirmReport', anna, {params: {id: confirmed.id}});
  await server.ask('hideReport', OPERATOR, {params: {id: hidden.id}});
  await server.restart();
  const second = await changesFor(anna, first);
  expect(summary(second)).toEqual(['changes', [confirmed.id], [hidden.id]]);
  expect(second.confirmedIds).toEqual([confirmed.id]);
  expect((await changesFor(ben, first)).confirmedIds).toEqual([]);

  await server.ask('updateMe', cleo, {body: {displayName: 'Cléo'}});
  await server.ask('deleteMe', ben);
  expect(await changesFor(anna, second)).toMatchObject({
    reports: [{authorName: 'Cléo'}],
    goneIds: [kept.id],
  });
});

it('sends the whole feed when the changes cannot be told', async () => {
  const [anna, ben, cleo] = await server.skiers(3);
  await server.post(ben);
  const before = await changesFor(anna);
  const {id} = await server.post(cleo);
  await server.ask('deleteMe', ben);
  await server.restart();
  const whole = ['whole', [id], []];
  const latest = await changesFor(anna, before);
  expect(summary(latest)).toEqual(whole);

  // As a phone would hold after the database was restored.
  const unknown = {...latest, revision: latest.revision + 1};
  expect(summary(await changesFor(anna, unknown))).toEqual(whole);
  await server.ask('block', anna, {params: {userId: cleo.user.id}});
  expect(summary(await changesFor(anna, latest))).toEqual(['whole', [], []]);
});

it('forgets old changes, but not where an up-to-date phone stands', async () => {
  const [anna, ben] = await server.skiers(2);
  await Promise.all([server.post(anna), server.post(ben)]);
  const last = await changesFor(anna);
  await query(
    server.db,
    `update feed_changes set at = at - interval '2 hours'`,
  );
  await server.upkeep();
  await server.restart();
  expect(await query(server.db, 'select item_id from feed_changes')).toEqual([
    {item_id: null},
  ]);
  expect(summary(await changesFor(anna, last))).toEqual(['changes', [], []]);
});

it('keeps a "closed" report behind any number of newer ones, and compresses the feed', async () => {
  const [anna, ben] = await server.skiers(2);
  const closed = await server.post(ben, {condition: 'closed'});
  const newer = await query(
    server.db,
    `insert into reports (id, author_id, resort_id, target_type, target_id, condition, comment, created_at, expires_at, latest_expiry)
     select gen_random_uuid(), author_id, resort_id, target_type, target_id, 'icy', '', created_at + n * interval '1 ms', expires_at, latest_expiry
     from reports, generate_series(1, ${MAX_LISTED_REPORTS + 1}) n returning id`,
  );
  await recordChange(
    server.db,
    'reports',
    'practice',
    newer.map(({id}) => id),
  );
  for (const feed of [
    await server.ask('listReports', anna, {params: PRACTICE}),
    (await changesFor(anna)).reports,
  ]) {
    expect(feed).toHaveLength(MAX_LISTED_REPORTS + 1);
    expect(feed.at(-1).id).toBe(closed.id);
  }
  const encodingFor = async accepted => {
    const {headers} = await fetch(`${server.url}/resorts/practice/reports`, {
      headers: {
        authorization: `Bearer ${anna.token}`,
        'accept-encoding': accepted,
      },
    });
    return headers.get('content-encoding');
  };
  expect([
    await encodingFor('br, gzip'),
    await encodingFor('identity'),
  ]).toEqual(['gzip', null]);
});

it('sends only the statuses that changed', async () => {
  const set = (target, status) =>
    server.ask('setStatus', OPERATOR, {
      params: PRACTICE,
      body: {changes: [{target, status}]},
    });
  const since = query =>
    server.ask('getStatusChanges', null, {params: PRACTICE, query});
  await set('w104', 'closed');
  const {revision} = await since();
  await set('w102', 'open');
  expect(await since({since: revision})).toMatchObject({
    isWhole: false,
    entries: [{targetId: 'w102'}],
  });
  expect(await since({since: 7})).toMatchObject({
    isWhole: true,
    entries: [{}, {}],
  });
});

it('gives each of a user’s own things a version that changes only with it', async () => {
  const [anna, ben] = await server.friends('Anna', 'Ben');
  const versions = async () =>
    (await (await server.listen(anna)).hears('session:ready')).versions;
  async function changedBy(work) {
    const before = await versions();
    await work();
    const after = await versions();
    return Object.keys(after).filter(key => after[key] !== before[key]);
  }
  const point = {
    params: {id: crypto.randomUUID()},
    body: {...IN_VILLAGE, name: 'Car'},
  };
  const steps = [
    [[], 'sharePosition', ben, {body: IN_VILLAGE}],
    [['profile'], 'updateMe', anna, {body: {level: 'expert'}}],
    [['friends'], 'updateMe', ben, {body: {sharingPaused: true}}],
    [['sos'], 'postSos', ben, {body: {channel: 'call'}}],
    [['skiRoom'], 'saveDeparturePoint', anna, point],
    [['skiRoom'], 'deleteDeparturePoint', anna, {params: point.params}],
    [['friends', 'sos'], 'deleteMe', ben],
  ];
  for (const [expected, ...call] of steps)
    expect(await changedBy(() => server.ask(...call)), call[0]).toEqual(
      expected,
    );
});

it('lets no flood of one call use up an SOS, a sign-in or the operator', async () => {
  const [anna] = await server.friends('Anna', 'Ben');
  const {limits} = server.context;
  await limits.guestCallsByAddress.penalty('getStatus 127.0.0.1', 1e6);
  await limits.guestCallsByAddress.penalty('operator 127.0.0.1', 1e6);
  await limits.callsByUser.penalty(anna.user.id, 1e6);
  const refused = {code: 'rate_limited'};
  expect(
    await server.attempt('getStatus', null, {params: PRACTICE}),
  ).toMatchObject(refused);
  expect(await server.attempt('listFlagged', {token: 'wrong'})).toMatchObject(
    refused,
  );
  expect(await server.attempt('getMe', anna)).toMatchObject(refused);

  for (const caller of [null, anna])
    await server.ask('postSos', caller, {body: {channel: 'call'}});
  await server.ask('health');
  await server.ask('getPackage', null, {params: PRACTICE});
  await server.ask('listFlagged', OPERATOR);
  await server.register('Cleo');
});

it.each(['websocket', 'polling'])(
  'sends several events at once, each after the last, over %s',
  async transport => {
    const [anna, ben] = await server.friends('Anna', 'Ben');
    const atAnna = await server.listen(anna, {transport});
    await server.post(ben);
    await server.post(ben, {
      targetType: 'lift',
      targetId: 'w104',
      condition: 'closed',
    });
    await server.ask('updateMe', ben, {body: {displayName: 'Benedikt'}});
    await atAnna.hears('report:changed', 4);
    const heard = atAnna.heard('report:changed');
    expect(heard.map(({authorName}) => authorName)).toEqual([
      'Ben',
      'Ben',
      'Benedikt',
      'Benedikt',
    ]);
    expect(heard.slice(1).map(({after}) => after)).toEqual(
      heard.slice(0, -1).map(({revision}) => revision),
    );
    expect((await atAnna.hears('friend:changed')).displayName).toBe('Benedikt');
  },
);

it('sends what it has read though its commit fails', async () => {
  const guest = await server.listen();
  await guest.send('resort:watch', {resortId: 'practice'});
  const {db} = server;
  const transaction = db.transaction.bind(db);
  const spy = vi
    .spyOn(db, 'transaction')
    .mockImplementation(async (work, config) => {
      const result = await transaction(work, config);
      if (config?.accessMode === 'read only')
        throw new Error('The line was cut.');
      return result;
    });
  onTestFinished(() => spy.mockRestore());
  await server.attempt('setStatus', OPERATOR, {
    params: PRACTICE,
    body: {changes: [{target: 'w1', status: 'closed'}]},
  });
  expect(await guest.hears('status:changed')).toMatchObject({
    entries: [{targetId: 'w1', status: 'closed'}],
  });
});
