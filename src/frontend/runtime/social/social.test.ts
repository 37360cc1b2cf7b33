import {
  phoneDump,
  until,
  untilConnected,
} from '../../../../testing/phone/accounts';
import {
  device,
  moveTo,
  readingAt,
  setAppState,
  system,
} from '../../../../testing/phone/device';
import {
  openResort,
  serverForTests,
  startRuntime,
  startSecondPhone,
} from '../../../../testing/phone/launchApp';
import {deliverInBackground} from '../../../../testing/phone/backgroundLocation';
import {
  memorySockets,
  refusedSockets,
} from '../../../../testing/phone/memorySockets';
import {setStatus} from '../../../../testing/phone/planning';
import {pocket} from '../../../../testing/phone/pocket';
import {quitApp, settle, skipAhead} from '../../../../testing/phone/process';
import {recordingNotifier} from '../../../../testing/phone/recordingNotifier';
import {
  loseSignal,
  openSignedIn,
  regainSignal,
  restorePhoneClock,
  shiftPhoneClock,
} from '../../../../testing/phone/social';
import {CHAMOIS, CRETES, registerSkiers} from '../../../../testing/social';
import {LightPhone} from '../../../../bench/morning/LightPhone';
import {LANDMARKS} from '../../../importer/practice/landmarks';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../shared/time/durations';
import {planRoute} from '../../../shared/routing/planRoute';
import {ApiFailure} from '../../services/api/ApiFailure';
import {createServices} from '../../services/createServices';
import {toFix} from '../../services/location/toFix';

const server = serverForTests();
const {village, hamlet, plateau, belvedere, blueStart} = LANDMARKS;
afterEach(restorePhoneClock);

const friendsOn = app => app.social.friends.store.getState().friends;
const reportsOn = app => app.social.reports.store.getState().reports;
const untilWatching = isWatching =>
  until(() => expect(system.listenerCount('reading')).toBe(Number(isWatching)));
const untilSeen = (friend, {lat}) =>
  until(async () =>
    expect((await friend.friends())[0].position?.lat).toBe(lat),
  );
const nextTurn = () => new Promise(resolve => setImmediate(resolve));

describe('uploads', () => {
  /** Ana in the village, with Ben as her friend and her first position sent. */
  async function sharing() {
    const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
    await server.befriend(ana, ben);
    const sockets = memorySockets();
    const sent = [];
    sockets.admit(ana.token);
    sockets.heard.on('position:update', update => sent.push(update));
    const app = await openSignedIn(ana, {
      at: village,
      mounted: false,
      services: {sockets},
    });
    await until(() => expect(sent).toHaveLength(1));
    await untilWatching(true);
    return {app, ana, ben, sockets, sent};
  }

  async function fixAfter(seconds, movement) {
    shiftPhoneClock(seconds * SECOND_MS);
    moveTo(movement);
    await nextTurn();
  }

  test('go every 15 s in use, also for a skier who stands still', async () => {
    const {sent} = await sharing();
    const counts = [];
    for (let step = 0; step < 4; step++) {
      await fixAfter(8, village);
      counts.push(sent.length);
    }
    expect(counts).toEqual([1, 2, 2, 3]);
    expect(sent[2]).toMatchObject({
      lat: village.lat,
      accuracyM: 5,
      resortId: 'practice',
    });
  });

  test('the last fix before the device falls silent goes in its turn', async () => {
    const {sent} = await sharing();
    await fixAfter(14, hamlet);
    await until(() =>
      expect(sent.map(({lat}) => lat)).toEqual([village.lat, hamlet.lat]),
    );
  });

  test('never go with weak GPS, outside every ski area, or from long ago', async () => {
    const {sent} = await sharing();
    await fixAfter(20, {...hamlet, accuracyM: 51});
    await fixAfter(20, {lat: 48.85, lng: 2.35});
    await fixAfter(3600, {...hamlet, at: Date.now() + SECOND_MS});
    expect(sent).toHaveLength(1);
    await fixAfter(1, {lat: 46.84, lng: 9.22, accuracyM: 50});
    expect(sent[1].resortId).toBe('laax');
  });

  test('in the background only guidance’s fixes go, the last of a batch, every 60 s', async () => {
    const {app, ben, sent} = await sharing();
    async function batchAfter(seconds, ...places) {
      shiftPhoneClock(seconds * SECOND_MS);
      for (const [index, place] of places.entries()) {
        const at = Date.now() - places.length + index;
        app.position.receive(
          toFix(readingAt({...place, at}, false), 'seaLevel'),
        );
      }
      await nextTurn();
    }
    setAppState('background');
    await untilWatching(false);
    await batchAfter(40, hamlet);
    await fixAfter(25, hamlet);
    await settle();
    expect((await ben.friends())[0].position).toBeNull();
    await batchAfter(1, hamlet, plateau);
    await settle();
    expect((await ben.friends())[0].position.lat).toBe(plateau.lat);
    // They are calls, since a socket may have died unnoticed.
    expect(sent).toHaveLength(1);
  });

  test('a pause stops them and the GPS at once, and nothing from it goes later', async () => {
    const {app, sent} = await sharing();
    app.account.changeProfile({sharingPaused: true});
    await fixAfter(20, hamlet);
    await untilWatching(false);
    shiftPhoneClock(MINUTE_MS);
    app.account.changeProfile({sharingPaused: false});
    await app.account.outbox.flush();
    await untilWatching(true);
    expect(sent).toHaveLength(1);
    await fixAfter(1, plateau);
    await until(() =>
      expect(sent.map(({lat}) => lat)).toEqual([village.lat, plateau.lat]),
    );
  });

  test('a stuck removal hides the position from that person alone, and none goes after the last friend', async () => {
    const [ana, ben, cleo] = await registerSkiers(server, 'Ana', 'Ben', 'Cleo');
    await server.befriend(ana, ben);
    await server.befriend(ana, cleo);
    const app = await openSignedIn(ana, {at: village, mounted: false});
    await untilSeen(ben, village);
    const {api} = app.services;
    const {call} = api;
    api.call = (name, ...rest) =>
      name === 'removeFriend'
        ? Promise.reject(new ApiFailure({code: 'internal', message: ''}))
        : call(name, ...rest);
    app.social.friends.remove(ben.id);
    await fixAfter(20, hamlet);
    await untilSeen(cleo, hamlet);
    expect(await ben.friends()).toEqual([]);

    app.social.block(cleo.id);
    await untilWatching(false);
  });

  test.each(['with', 'without'])(
    'under guidance they reach a friend from a locked phone, %s a socket',
    async which => {
      const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
      await server.befriend(ana, ben);
      const services = which === 'with' ? {} : {sockets: refusedSockets};
      const app = await openResort({at: belvedere, mounted: false, services});
      app.account.begin(ana);
      await untilSeen(ben, belvedere);
      const {route} = planRoute(app.resorts.store.getState().pkg, {
        ...app.planning.conditions(),
        from: belvedere,
        to: hamlet,
      });
      app.guidance.start({route, to: {kind: 'point', ...hamlet}, options: {}});
      await until(() => expect(pocket.tasks.size).toBe(1));
      setAppState('background');

      const seen = [];
      for (const place of [blueStart, plateau, blueStart, village]) {
        shiftPhoneClock(31 * SECOND_MS);
        await deliverInBackground(place);
        await settle();
        seen.push((await ben.friends())[0].position.lat);
      }
      expect(seen).toEqual(
        [belvedere, plateau, plateau, village].map(({lat}) => lat),
      );
    },
  );

  test('a pause or a resume on one phone holds on the other', async () => {
    const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
    await server.befriend(ana, ben);
    const app = await openSignedIn(ana, {at: village, mounted: false});
    const other = await startSecondPhone(ana);
    await untilWatching(true);
    other.account.changeProfile({sharingPaused: true});
    await untilWatching(false);
    expect(app.account.session.getState().user.sharingPaused).toBe(true);
    other.account.changeProfile({sharingPaused: false});
    await untilWatching(true);
    await fixAfter(20, hamlet);
    await untilSeen(ben, hamlet);
  });

  test.each([
    ['the phone’s', () => Date.now()],
    ['the satellites’', () => Date.now() + 3 * HOUR_MS],
  ])(
    'a phone three hours slow is seen as live, with fixes on %s time',
    async (_, stamp) => {
      const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
      shiftPhoneClock(-3 * HOUR_MS);
      await openSignedIn(ana, {at: {...village, at: stamp()}, mounted: false});
      await untilWatching(false);
      await server.befriend(ana, ben);
      await until(async () =>
        expect((await ben.friends())[0].position).not.toBeNull(),
      );
      restorePhoneClock();
      const [{position}] = await ben.friends();
      expect(Math.abs(Date.now() - Date.parse(position.at))).toBeLessThan(
        10 * MINUTE_MS,
      );
    },
  );
});

test('a request is notified once, across restarts, and taken down when it goes', async () => {
  const [ana, ben, cleo] = await registerSkiers(server, 'Ana', 'Ben', 'Cleo');
  const notifier = recordingNotifier();
  await notifier.registerDevice();
  await openSignedIn(ana, {mounted: false, services: {notifier}});
  await ben.ask(ana);
  await until(() => expect(notifier.notified).toHaveLength(1));

  await server.stopAnswering('refuse');
  await cleo.ask(ana);
  await server.resumeAnswering();
  const app = await startRuntime({notifier});
  await untilConnected(app);
  await app.social.friends.refresh();
  expect(notifier.notified.map(({body}) => body.split(' ')[0])).toEqual([
    'Ben',
    'Cleo',
  ]);

  await ben.send('DELETE', '/me');
  await until(() => expect(notifier.tray.size).toBe(1));
  await app.account.signOut();
  expect(notifier.tray.size).toBe(0);
  expect(phoneDump(app)).not.toContain('Cleo');
});

test('someone deleted while the phone was offline leaves it on the next connection', async () => {
  const [ana, ben] = await registerSkiers(server, 'Ana', 'Benedikt');
  await server.befriend(ana, ben);
  await ben.moveTo(hamlet);
  await ben.report(CRETES, 'closed', 'Wind on the ridge');
  const app = await openSignedIn(ana, {mounted: false});
  const traces = () =>
    [ben.id, 'Benedikt', 'Wind on'].filter(trace =>
      phoneDump(app).includes(trace),
    );
  await loseSignal(server, app);
  await ben.send('DELETE', '/me');
  expect(traces()).toHaveLength(3);
  expect(app.social.reportedClosed.getState().ids).toEqual([CRETES.targetId]);

  await regainSignal(server);
  await until(() => expect(traces()).toEqual([]));
  expect(app.social.reportedClosed.getState().ids).toEqual([]);
});

test('an answer that was on its way does not bring back someone who has gone', async () => {
  const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
  await server.befriend(ana, ben);
  const sockets = memorySockets();
  sockets.admit(ana.token);
  const app = await openSignedIn(ana, {mounted: false, services: {sockets}});
  const refreshing = app.social.friends.refresh();
  sockets.send('friend:gone', {userId: ben.id});
  await refreshing;
  const at = new Date().toISOString();
  sockets.send('friend:position', {
    ...village,
    userId: ben.id,
    accuracyM: 5,
    resortId: 'practice',
    at,
  });
  expect(friendsOn(app)).toEqual([]);
  expect(phoneDump(app)).not.toContain(ben.id);
});

test('a request that is declined while its sender has no signal does not stay', async () => {
  const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
  const app = await openSignedIn(ana, {mounted: false});
  const requests = () => app.social.friends.store.getState().requests;
  async function reconnectAfter(meanwhile) {
    await loseSignal(server, app);
    await meanwhile();
    await regainSignal(server);
    await until(() =>
      expect(app.social.friends.link.getState().isOffline).toBe(false),
    );
    await settle();
  }
  await reconnectAfter(() => {});
  await app.social.friends.invite(ben.user.inviteCode);
  const [{id}] = requests();
  await reconnectAfter(() =>
    ben.send('POST', `/friends/requests/${id}/decline`),
  );
  await until(() => expect(requests()).toEqual([]));
});

test('a new friend’s position is kept though it overtakes the news of the friendship', async () => {
  const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
  const sockets = memorySockets();
  sockets.admit(ana.token);
  const app = await openSignedIn(ana, {mounted: false, services: {sockets}});
  await server.befriend(ana, ben);
  const [unseen] = await ana.friends();
  await ben.moveTo(hamlet);
  const [seen] = await ana.friends();

  sockets.send('friend:position', seen.position);
  await until(() => expect(friendsOn(app)).toEqual([seen]));
  sockets.send('friend:changed', unseen);
  expect(friendsOn(app)).toEqual([seen]);
});

test('a change of the phone’s clock while the app is open is noticed', async () => {
  const [ana] = await registerSkiers(server, 'Ana');
  const intervals = jest.spyOn(globalThis, 'setInterval');
  const {clock} = await openSignedIn(ana, {mounted: false});
  shiftPhoneClock(-HOUR_MS);
  for (const [tick] of intervals.mock.calls) tick();
  await until(() =>
    expect(clock.store.getState().offsetMs / HOUR_MS).toBeCloseTo(1, 1),
  );
  await quitApp();
  intervals.mockRestore();
});

test('a friend who pauses right after the friendship begins stays where they were seen', async () => {
  const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
  const app = await openSignedIn(ana, {mounted: false});
  await server.befriend(ana, ben);
  await ben.moveTo(hamlet, MINUTE_MS);
  await until(() => expect(friendsOn(app)[0]?.position).toBeTruthy());
  await ben.send('PATCH', '/me', {sharingPaused: true});
  await app.social.friends.refresh();
  await until(() =>
    expect(friendsOn(app)).toMatchObject([
      {sharingPaused: true, position: {lat: hamlet.lat}},
    ]),
  );
});

test('offline, copies age by the server’s clock though the phone’s is a day fast', async () => {
  const [ana, ben, cleo] = await registerSkiers(server, 'Ana', 'Ben', 'Cleo');
  await server.befriend(ana, ben);
  await Promise.all([
    ben.moveTo(hamlet),
    ben.report(CHAMOIS, 'closed'),
    cleo.ask(ana),
  ]);
  shiftPhoneClock(DAY_MS);
  await openSignedIn(ana, {mounted: false});
  await server.stopAnswering('refuse');

  async function keptAfter(ms) {
    shiftPhoneClock(ms);
    const app = await startRuntime();
    return [
      app.planning.conditions().reportedClosedIds.length,
      reportsOn(app).length,
      friendsOn(app).filter(({position}) => position).length,
      app.social.friends.store.getState().requests.length,
    ];
  }
  expect(await keptAfter(5 * HOUR_MS)).toEqual([1, 1, 1, 1]);
  expect(await keptAfter(2 * HOUR_MS)).toEqual([0, 0, 1, 1]);
  expect(await keptAfter(18 * HOUR_MS)).toEqual([0, 0, 0, 1]);
  expect(await keptAfter(6 * DAY_MS)).toEqual([0, 0, 0, 0]);
});

test('on a network that refuses sockets, positions, alerts and closures still arrive', async () => {
  const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
  await server.befriend(ana, ben);
  const services = {sockets: refusedSockets};
  const app = await openResort({mounted: false, services});
  app.account.begin(ana);
  await until(() => expect(friendsOn(app)).toHaveLength(1));
  await settle();
  const body = {...hamlet, accuracyM: 5, resortId: 'practice'};
  const {token} = ben;
  await server.must('PUT', '/me/position', {token, body});
  await server.must('POST', '/sos', {token, body: {...body, channel: 'call'}});
  await setStatus(server, 'Glacier', 'closed');
  const wasOffline = [];
  app.social.friends.link.subscribe(({isOffline}) =>
    wasOffline.push(isOffline),
  );

  await skipAhead(30 * SECOND_MS);
  expect(friendsOn(app)[0].position).toBeNull();
  shiftPhoneClock(30 * SECOND_MS);
  await skipAhead(30 * SECOND_MS);
  expect(friendsOn(app)[0].position.lat).toBe(hamlet.lat);
  expect(app.sos.friendAlerts.store.getState().alerts).toHaveLength(1);
  expect(Object.values(app.map.statuses.getState().statusById)).toContain(
    'closed',
  );
  expect(wasOffline).toEqual([]);

  await server.stopAnswering();
  shiftPhoneClock(30 * SECOND_MS);
  await skipAhead(30 * SECOND_MS);
  expect(wasOffline).toEqual([true]);
});

describe('every mirror', () => {
  /** Lets a test change the server's answers on their way to the app. */
  function tamperWith(app, name, change) {
    const {api} = app.services;
    const {call} = api;
    api.call = async (...parameters) => {
      const answer = await call(...parameters);
      return parameters[0] === name ? change(answer) : answer;
    };
  }

  test.each([
    'getMe',
    'getStatusChanges',
    'listFriends',
    'listReportChanges',
    'listSosAlerts',
    'listDeparturePoints',
    'listItineraries',
  ])('asks again when %s fails on a live connection', async name => {
    const [ana] = await registerSkiers(server, 'Ana');
    const app = await openSignedIn(ana, {mounted: false});
    let tries = 0;
    tamperWith(app, name, () => {
      tries += 1;
      throw new ApiFailure();
    });
    setAppState('active');
    await until(() => expect(tries).toBeGreaterThan(0));
    const before = tries;
    await until(() => {
      shiftPhoneClock(5 * SECOND_MS);
      app.position.receive(toFix(readingAt(village, false), 'seaLevel'));
      expect(tries).toBeGreaterThan(before);
    });
  });

  test('is current until the last sign of life, but not through a sleep', async () => {
    const [ana] = await registerSkiers(server, 'Ana');
    const sockets = memorySockets();
    sockets.admit(ana.token);
    const app = await openSignedIn(ana, {mounted: false, services: {sockets}});
    const minutesOld = () =>
      [
        app.clock.now() - app.map.statuses.getState().checkedAt,
        Date.now() - app.social.friends.store.getState().updatedAt,
      ].map(ms => Math.round(Math.abs(ms) / MINUTE_MS));
    await until(() => expect(minutesOld()).toEqual([0, 0]));
    await server.stopAnswering('refuse');
    for (let beat = 0; beat < 15; beat++) {
      shiftPhoneClock(24 * SECOND_MS);
      sockets.heartbeat();
    }
    shiftPhoneClock(HOUR_MS);
    sockets.heartbeat();
    expect(minutesOld()).toEqual([60, 60]);
  });
});

describe('the report feed', () => {
  /** The real network services, noting all that goes out. */
  function recorded() {
    const {api, sockets} = createServices();
    const asked = [];
    const note = (...what) => void asked.push(JSON.stringify(what));
    const {call} = api;
    api.call = (name, input, token) => (
      note(name, input),
      call(name, input, token)
    );
    function open(token, listener, known) {
      note('connect', known);
      const link = sockets.open(token, listener, known);
      return {
        ...link,
        emit: (...event) => (note(...event), link.emit(...event)),
      };
    }
    return {
      services: {api, sockets: {open}},
      take: () => asked.splice(0).sort(),
    };
  }

  test('a reconnect asks only for changes, as the load benchmark’s phones do', async () => {
    const [ana, ben, cleo] = await registerSkiers(server, 'Ana', 'Ben', 'Cleo');
    await server.befriend(ana, ben);
    await ben.report(CRETES, 'closed');
    const [real, light] = [recorded(), recorded()];
    const app = await openSignedIn(ana, {
      mounted: false,
      services: real.services,
    });
    const heard = [];
    const phone = new LightPhone({
      ...light.services,
      onEvent: event => heard.push(event),
      token: ana.token,
      resortId: 'practice',
    });
    await phone.connect();

    async function reconnectAfter(meanwhile) {
      await settle();
      phone.close();
      await loseSignal(server, app);
      await meanwhile();
      await settle();
      [real, light].forEach(({take}) => take());
      await regainSignal(server);
      await Promise.all([untilConnected(app), phone.connect()]);
      await until(() =>
        expect(app.social.reports.link.getState().isOffline).toBe(false),
      );
      await settle();
    }
    async function askedAfter(meanwhile) {
      await reconnectAfter(meanwhile);
      const asked = real.take();
      expect(light.take()).toEqual(asked);
      return asked.map(line => JSON.parse(line)[0]);
    }
    const always = ['connect', 'listReportChanges', 'resort:watch'];
    // The sign-in's own fetches may overtake the first connection's, which leaves the app unsure of what it has.
    await reconnectAfter(() => {});
    await ben.moveTo(hamlet);
    await until(() => expect(friendsOn(app)[0].position).not.toBeNull());
    await until(() => expect(heard).toContain('friend:position'));
    expect(await askedAfter(() => cleo.report(CHAMOIS, 'icy'))).toEqual(always);
    expect(reportsOn(app)).toHaveLength(2);
    expect(app.social.friends.link.getState().isOffline).toBe(false);
    expect(await askedAfter(() => server.befriend(ana, cleo))).toEqual(
      [...always, 'listFriends'].sort(),
    );
    phone.close();
  });

  async function withFeed() {
    const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
    await ben.report(CRETES, 'closed');
    const sockets = memorySockets();
    sockets.admit(ana.token);
    const app = await openSignedIn(ana, {mounted: false, services: {sockets}});
    const {revision, reports} = await ana.send(
      'GET',
      '/resorts/practice/reports/changes',
    );
    return {app, ben, sockets, revision, report: reports[0]};
  }

  test('an event older than an answer changes nothing, and a gap is filled', async () => {
    const {app, ben, sockets, revision, report} = await withFeed();
    await ben.send('DELETE', `/reports/${report.id}`);
    await app.social.reports.refresh();
    sockets.send('report:changed', {...report, revision, after: 0});
    expect(reportsOn(app)).toEqual([]);

    await ben.report(CHAMOIS, 'icy');
    const later = revision * 2;
    sockets.send('report:gone', {
      resortId: 'practice',
      ids: [],
      after: later,
      revision: later + 1,
    });
    await until(() =>
      expect(reportsOn(app)).toMatchObject([{condition: 'icy'}]),
    );
  });

  test('a large one is stored once a minute and on leaving the app, not at each event', async () => {
    const {sockets, report} = await withFeed();
    const storedCount = () =>
      JSON.parse(device.storage.get('reports')).state.reports.length;
    const post = () =>
      sockets.send('report:changed', {...report, id: crypto.randomUUID()});
    for (let count = 1; count < 100; count++) post();
    expect(storedCount()).toBe(20);
    shiftPhoneClock(MINUTE_MS);
    post();
    post();
    expect(storedCount()).toBe(101);
    setAppState('background');
    expect(storedCount()).toBe(102);
  });
});
