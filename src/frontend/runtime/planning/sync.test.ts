import {screen, waitFor} from '@testing-library/react-native';
import {until, untilConnected} from '../../../../testing/phone/accounts';
import {
  openResort,
  press,
  serverForTests,
  startRuntime,
  startSecondPhone,
} from '../../../../testing/phone/launchApp';
import {openTab} from '../../../../testing/phone/planning';
import {LANDMARKS} from '../../../importer/practice/landmarks';
import {planRoute} from '../../../shared/routing/planRoute';

const server = serverForTests();
const {village, hamlet, belvedere} = LANDMARKS;

const start = () => openResort({mounted: false});
const points = app => app.planning.skiRoom.store.getState().items;
const itineraries = app => app.planning.itineraries.store.getState().items;
const labels = list =>
  list.map(({name, isDefault}) => (isDefault ? `${name}*` : name));
const idOf = (app, wanted) => points(app).find(({name}) => name === wanted).id;
const add = (app, ...names) =>
  names.map(name => app.planning.skiRoom.add('practice', name, village));

const onServer = async ({token}, path = '/departure-points') =>
  (await server.must('GET', path, {token})).items;

/** What another phone of the same person would do. */
const putElsewhere = ({token}, name, id = crypto.randomUUID()) =>
  server.must('PUT', `/departure-points/${id}`, {
    token,
    body: {...hamlet, name, resortId: 'practice'},
  });

/** Leaving the phone revoked their token. */
const signInAgain = ({username, password}) =>
  server.must('POST', '/auth/login', {body: {username, password}});

function saveItinerary({planning, resorts}, name) {
  const ends = {from: belvedere, to: hamlet};
  const {route} = planRoute(resorts.store.getState().pkg, {
    ...planning.conditions(),
    ...ends,
  });
  return planning.itineraries.save({
    resortId: 'practice',
    name,
    ...ends,
    stops: [],
    conditions: planning.conditions(),
    isForLater: false,
    route,
  });
}

async function settle({planning, account}) {
  await planning.skiRoom.sync();
  await planning.itineraries.sync();
  await account.outbox.flush();
}

test('a resort holds ten points with exactly one default, across a restart', async () => {
  const app = await start();
  expect(add(app, ...'ABCDEFGHIJK')).toEqual([...Array(10).fill(true), false]);
  expect(app.planning.skiRoom.add('laax', 'Far', village)).toBe(true);
  app.planning.skiRoom.makeDefault(idOf(app, 'C'));
  app.planning.skiRoom.remove(idOf(app, 'C'));
  app.planning.skiRoom.rename(idOf(app, 'A'), 'Chalet');

  expect(labels(points(await startRuntime()))).toEqual([
    'Chalet*',
    ...'BDEFGHIJ',
    'Far*',
  ]);
});

test('signing in keeps what the guest saved, and the account keeps its default', async () => {
  const ana = await server.register('Ana');
  await putElsewhere(ana, 'Hotel');
  const app = await start();
  add(app, 'Car');
  saveItinerary(app, 'Long way down');

  app.account.begin(ana);
  await waitFor(async () => {
    expect(labels(await onServer(ana))).toEqual(['Hotel*', 'Car']);
    expect(await onServer(ana, '/itineraries')).toMatchObject([
      {savedName: 'Long way down', maxDifficulty: 'red', endLatLng: hamlet},
    ]);
  });
  expect(labels(points(app))).toEqual(['Hotel*', 'Car']);
});

test('changes made offline survive a restart, and win over the account’s older copy', async () => {
  const ana = await server.register('Ana');
  let app = await start();
  app.account.begin(ana);
  add(app, 'Hotel', 'Car', 'Bar');
  const itineraryId = saveItinerary(app, 'Long way down');
  await settle(app);

  await server.stopAnswering();
  app.planning.skiRoom.makeDefault(idOf(app, 'Car'));
  app.planning.skiRoom.rename(idOf(app, 'Hotel'), 'Chalet');
  app.planning.skiRoom.remove(idOf(app, 'Bar'));
  app.planning.itineraries.remove(itineraryId);
  app = await startRuntime();
  await settle(app);
  expect(labels(points(app))).toEqual(['Chalet', 'Car*']);

  await server.resumeAnswering();
  await settle(app);
  expect(labels(points(app))).toEqual(['Chalet', 'Car*']);
  expect(labels(await onServer(ana))).toEqual(['Chalet', 'Car*']);
  expect(itineraries(app)).toEqual([]);
  expect(await onServer(ana, '/itineraries')).toEqual([]);
});

test('a point deleted on another phone never comes back, even if it was renamed here', async () => {
  const ana = await server.register('Ana');
  const app = await start();
  app.account.begin(ana);
  add(app, 'Hotel', 'Car', 'Bar');
  await settle(app);

  await server.stopAnswering();
  for (const name of ['Hotel', 'Bar']) {
    await server.must('DELETE', `/departure-points/${idOf(app, name)}`, ana);
  }
  app.planning.skiRoom.rename(idOf(app, 'Hotel'), 'Chalet');
  await server.resumeAnswering();
  await settle(app);

  expect(labels(points(app))).toEqual(['Car*']);
  expect(labels(await onServer(ana))).toEqual(['Car*']);
  expect(app.account.outbox.entries('saveDeparturePoint')).toEqual([]);
});

test('a point deleted while the account’s list is on its way does not come back with it', async () => {
  const ana = await server.register('Ana');
  const app = await start();
  app.account.begin(ana);
  add(app, 'Hotel', 'Car');
  await settle(app);

  const {api} = app.services;
  const {call} = api;
  const seen = [];
  api.call = async (...parameters) => {
    const answer = await call(...parameters);
    if (parameters[0] === 'listDeparturePoints' && api.call !== call) {
      api.call = call;
      app.planning.skiRoom.remove(idOf(app, 'Car'));
      await app.account.outbox.flush();
      app.planning.skiRoom.store.subscribe(({items}) => seen.push(...items));
    }
    return answer;
  };
  await settle(app);

  expect(new Set(labels(seen))).toEqual(new Set(['Hotel*']));
});

test('one person’s points and itineraries never reach the next, and wait for their return', async () => {
  const [ana, ben] = [
    await server.register('Ana'),
    await server.register('Ben'),
  ];
  const app = await start();
  app.account.begin(ana);
  add(app, 'Hotel');
  await settle(app);
  await server.stopAnswering();
  add(app, 'Unsent');
  saveItinerary(app, 'Unsent too');
  await app.account.outbox.flush();

  app.account.begin(ben);
  await server.resumeAnswering();
  await settle(app);
  expect([points(app), itineraries(app)]).toEqual([[], []]);
  expect(await onServer(ben)).toEqual([]);
  expect(await onServer(ben, '/itineraries')).toEqual([]);

  app.account.begin(await signInAgain(ana));
  await settle(app);
  await until(() => expect(labels(points(app))).toEqual(['Hotel*', 'Unsent']));
  await settle(app);
  expect(itineraries(app)).toMatchObject([{savedName: 'Unsent too'}]);
});

test('a lapsed sign-in leaves the way home on the phone', async () => {
  const ana = await server.register('Ana');
  const app = await start();
  app.account.begin(ana);
  add(app, 'Hotel');
  await settle(app);

  await server.must('POST', '/auth/logout', ana);
  await settle(app);
  expect(app.account.session.getState().user).toBeNull();
  expect(labels(points(app))).toEqual(['Hotel*']);
});

test('a guest’s point that the account has no room for is kept, and goes up once there is', async () => {
  const [ana, ben] = [
    await server.register('Ana'),
    await server.register('Ben'),
  ];
  for (const name of 'ABCDEFGHIJ') await putElsewhere(ana, name);
  const app = await start();
  add(app, 'Car');
  app.account.begin(ana);
  await settle(app);
  app.account.begin(ben);
  await settle(app);
  expect(points(app)).toEqual([]);

  const returned = await signInAgain(ana);
  app.account.begin(returned);
  await settle(app);
  expect(labels(points(app))).toEqual(['A*', ...'BCDEFGHIJ', 'Car']);

  app.planning.skiRoom.remove(idOf(app, 'J'));
  await settle(app);
  expect(labels(await onServer(returned))).toEqual([
    'A*',
    ...'BCDEFGHI',
    'Car',
  ]);
});

test('a point that waits for a place cannot be the default until it has one', async () => {
  const ana = await server.register('Ana');
  for (const name of 'ABCDEFGHIJ') await putElsewhere(ana, name);
  const app = await openResort();
  add(app, 'Car', 'Bar');
  app.account.begin(ana);
  await screen.findByText(/^Your account has no room for some/);
  await openTab('Ski room');
  await screen.findByText('Waiting for a place');
  await press(/^Car/);
  await screen.findByRole('button', {name: 'Rename'});
  expect(screen.queryByText('Make default')).toBeNull();
  app.planning.skiRoom.makeDefault(idOf(app, 'Car'));
  expect(labels(points(app))).toEqual(['A*', ...'BCDEFGHIJ', 'Car', 'Bar']);

  app.planning.skiRoom.remove(idOf(app, 'J'));
  await press('Make default');
  await settle(app);
  await settle(app);
  expect(labels(await onServer(ana))).toEqual([...'ABCDEFGHI', 'Car*']);
  expect(labels(points(app))).toEqual([...'ABCDEFGHI', 'Car*', 'Bar']);
});

describe('one account on two phones', () => {
  const rename = (from, to) => app =>
    app.planning.skiRoom.rename(idOf(app, from), to);
  const choose = name => app =>
    app.planning.skiRoom.makeDefault(idOf(app, name));
  const remove = name => app => app.planning.skiRoom.remove(idOf(app, name));

  test.each([
    [
      'renaming the former default',
      choose('Car'),
      rename('Hotel', 'Old'),
      ['Old', 'Bar', 'Car*'],
    ],
    [
      'choosing a renamed point',
      rename('Car', 'Van'),
      choose('Car'),
      ['Hotel', 'Bar', 'Van*'],
    ],
    [
      'deleting the former default',
      choose('Car'),
      remove('Hotel'),
      ['Bar', 'Car*'],
    ],
    [
      'adding a point',
      choose('Car'),
      app => add(app, 'Hut'),
      ['Hotel', 'Bar', 'Car*', 'Hut'],
    ],
  ])(
    '%s on a phone that was offline keeps the other’s edit',
    async (_, onA, onB, expected) => {
      const ana = await server.register('Ana');
      for (const name of ['Hotel', 'Bar', 'Car']) await putElsewhere(ana, name);
      const a = await start();
      a.account.begin(ana);
      await untilConnected(a);
      await settle(a);
      const b = await startSecondPhone(ana);

      b.line.isUp = false;
      onA(a);
      await settle(a);
      onB(b);
      await b.account.outbox.flush();
      b.line.isUp = true;
      await settle(b);

      expect(labels(await onServer(ana))).toEqual(expected);
      // The first phone is told, and does not have to ask.
      await until(() =>
        expect([a, b].map(app => labels(points(app)))).toEqual([
          expected,
          expected,
        ]),
      );
    },
  );
});
