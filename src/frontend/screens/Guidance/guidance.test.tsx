import {screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {deliverInBackground} from '../../../../testing/phone/backgroundLocation';
import {device, moveTo, setAppState} from '../../../../testing/phone/device';
import {mapCamera, renders} from '../../../../testing/phone/googleMap';
import {
  launchApp,
  openResort,
  press,
  serverForTests,
  startRuntime,
} from '../../../../testing/phone/launchApp';
import {
  goHomeTo,
  openTab,
  setClock,
  setStatus,
} from '../../../../testing/phone/planning';
import {pocket} from '../../../../testing/phone/pocket';
import {skipAhead, settle} from '../../../../testing/phone/process';
import {recordingNotifier} from '../../../../testing/phone/recordingNotifier';
import {openSignedIn} from '../../../../testing/phone/social';
import {registerSkiers} from '../../../../testing/social';
import {aboveFork, LANDMARKS} from '../../../importer/practice/landmarks';
import {pointAt} from '../../../shared/geo/lines';
import {vertexSpot} from '../../../shared/geo/measure';
import {routePointAt} from '../../../shared/guidance/routePoint';
import {planRoute} from '../../../shared/routing/planRoute';
import {createNotifier} from '../../services/notifier/notifier';

const server = serverForTests();
const {blueStart, offRoute, hamlet, village, belvedere} = LANDMARKS;
const FAR = {
  title: 'In 100 metres, turn right.',
  body: 'Take 2 Myrtilles, blue.',
};

beforeEach(() => setClock('10:00'));
afterEach(() => jest.restoreAllMocks());

function passTime(ms: number) {
  const now = jest.mocked(Date.now).getMockImplementation();
  jest.mocked(Date.now).mockImplementation(() => now() + ms);
}

/** One fix a second through the background task, 10 m apart. */
async function skiInPocket(fromM: number, toM: number) {
  for (let metres = fromM; metres >= toM; metres -= 10) {
    passTime(1000);
    await deliverInBackground(aboveFork(metres));
  }
}

/** Guidance with no screen, and then the phone locked. */
async function guideInPocket({
  guidanceMode = 'notification',
  from = blueStart,
  to = {kind: 'point', ...hamlet},
  via = [],
  options = {},
  prepare = null,
} = {}) {
  const runtime = await openResort({at: from, mounted: false});
  const {guidance, planning, preferences, resorts} = runtime;
  await prepare?.(runtime);
  preferences.change({guidanceMode});
  const {pkg} = resorts.store.getState();
  const {route} = planRoute(pkg, {
    ...planning.conditions(options),
    from,
    to,
    via,
  });
  guidance.start({route, to, via, options});
  await waitFor(() => expect(pocket.notificationsAllowed).toBe(true));
  setAppState('background');
  await deliverInBackground();
  return runtime;
}

async function friendsAnaAndBen() {
  const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
  await server.befriend(ana, ben);
  return [ana, ben];
}

const lastNotified = () => Object.values(pocket.notified.at(-1)).join(' ');

const expectStopped = () =>
  waitFor(() => {
    expect(pocket.tasks.size).toBe(0);
    expect(device.storage.get('guidance') ?? '').not.toContain('resortId');
  });

describe('on screen', () => {
  test('the Map tab draws the route while guidance runs', async () => {
    const {guidance, planning, resorts} = await openResort({at: blueStart});
    const to = {kind: 'point', ...hamlet};
    const {route} = planRoute(resorts.store.getState().pkg, {
      ...planning.conditions(),
      from: blueStart,
      to,
    });
    guidance.start({route, to, options: {}});
    await screen.findByLabelText('End of the route');
    guidance.stop();
    await waitFor(() =>
      expect(screen.queryByLabelText('End of the route')).toBeNull(),
    );
  });

  test('acceptance check 3: 60 m off the route for 12 s recomputes it, and a new instruction is spoken', async () => {
    const {guidance} = await goHomeTo(hamlet, {at: blueStart});
    expect(pocket.tasks.size).toBe(0);
    await press('Start guidance');
    if (Platform.OS === 'android') {
      await screen.findByText('Guidance in your pocket');
      expect(pocket.always.timesAsked).toBe(0);
      await press('Continue');
      expect(pocket.always.timesAsked).toBe(1);
    } else {
      // A relaunch in the background runs no JavaScript there, so "Always" would gain nothing.
      await waitFor(() => expect(pocket.tasks.size).toBe(1));
      await settle();
      expect(screen.queryByText('Guidance in your pocket')).toBeNull();
    }

    await screen.findByText('Turn right');
    await screen.findByText(/^500\sm$/);
    await screen.findByText('2 Myrtilles');
    await waitFor(() =>
      expect(pocket.spoken).toEqual([
        'Guidance started. Follow 1 Chamois, blue.',
      ]),
    );
    expect(pocket.audio).toEqual({
      isActive: false,
      mode: {
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
      },
    });

    for (let second = 0; second <= 12; second++) {
      passTime(1000);
      moveTo(offRoute);
    }
    await waitFor(() => expect(pocket.spoken).toHaveLength(2));
    expect(pocket.spoken[1]).toBe(
      'Off route. New route. Walk 60 metres to 1 Chamois. There may be no path.',
    );
    expect(guidance.store.getState().trip.progress.course.route.start).toEqual({
      lat: offRoute.lat,
      lng: offRoute.lng,
    });

    await launchApp();
    await press(/^Back to guidance/);
    await press(/Switch to notifications/);
    expect(screen.queryByText('Guidance in your pocket')).toBeNull();
    await press('Stop guidance');
    await expectStopped();
    await screen.findByRole('button', {name: 'Nearby'});
    expect(
      screen.queryByRole('button', {name: /^Back to guidance/}),
    ).toBeNull();
  });

  test('at a lift’s entry the card says to take it, and names it when it closes', async () => {
    pocket.always.isGranted = true;
    const {closedLiftTop} = LANDMARKS;
    await setStatus(server, 'Vieux Sapin', 'open');
    const {resorts} = await goHomeTo(closedLiftTop, {at: hamlet});
    const {lifts} = resorts.store.getState().pkg;
    const [foot] = lifts.find(({name}) => name === 'Vieux Sapin').geometry;
    passTime(600_000);
    moveTo(vertexSpot(foot));
    await press('Start guidance');
    await screen.findByText('Take the lift');
    expect(screen.queryByText(/^Get off/)).toBeNull();

    await setStatus(server, 'Vieux Sapin', 'closed');
    await waitFor(() => {
      passTime(11_000);
      moveTo(blueStart);
      screen.getByText('Lift closed: Vieux Sapin. Still trying.');
    });
    await waitFor(() =>
      expect(pocket.spoken.at(-1)).toBe(
        'No route from here. Lift closed: Vieux Sapin. Guidance keeps trying.',
      ),
    );
  });

  test('a friend on a lift is joined where they get off, and the screen says when the friendship ends', async () => {
    pocket.always.isGranted = true;
    const [ana, ben] = await friendsAnaAndBen();
    const {resorts, guidance} = await openSignedIn(ana, {at: belvedere});
    const {geometry} = resorts.store
      .getState()
      .pkg.lifts.find(({name}) => name === 'Crêtes');
    await ben.moveTo(
      vertexSpot(pointAt(geometry, (geometry.length - 1) * 0.4)),
    );
    await openTab('Friends');
    await press(/^Join/);
    const onLift = 'Ben is on Crêtes. The route leads to where they get off.';
    await screen.findByText(onLift);
    await press('Start guidance');
    await waitFor(() => expect(pocket.spoken[0]).toContain(onLift));
    expect(guidance.store.getState().plan.to.lat).toBe(geometry.at(-1)[1]);

    await ben.moveTo(hamlet);
    await waitFor(() =>
      expect(guidance.store.getState().trip.goal.to.lat).toBe(hamlet.lat),
    );
    await ben.send('DELETE', `/friends/${ana.id}`);
    await screen.findByText(/no longer your friend/);
    expect(screen.queryByText(/Ben/)).toBeNull();
    await press('Done');
    await screen.findByRole('button', {name: 'Nearby'});
  });

  test('shows the arrival time, repeats the instruction, and warns of a report with a way round', async () => {
    pocket.always.isGranted = true;
    const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
    const {planning, guidance} = await openSignedIn(ana, {
      at: LANDMARKS.plateau,
    });
    planning.skiRoom.add('practice', 'Chalet', village);
    await openTab('Ski room');
    await press('Go home');
    await press('Start guidance');
    await screen.findByText(/^Arrive 10:0\d$/);
    await press('Repeat the instruction');
    await waitFor(() =>
      expect(pocket.spoken[1]).toMatch(
        /Follow 4 Mélèzes, red\. Keep going for 1\.\d kilometres\.$/,
      ),
    );

    await ben.report({targetType: 'slope', targetId: 'w4'}, 'closed');
    const warning = 'Skiers report that 4 Mélèzes, on your way, is closed.';
    await screen.findByText(warning);
    await waitFor(() =>
      expect(pocket.spoken.at(-1)).toContain(
        `${warning} The app offers a way round`,
      ),
    );
    await press(/^Go round/);
    await waitFor(() =>
      expect(pocket.spoken.at(-1)).toMatch(/^New route\..*5 Forêt/),
    );
    expect(screen.queryByText(warning)).toBeNull();
    expect(guidance.store.getState().plan.options.avoidedIds).toEqual(['w4']);
  });

  test('"Keep route" outlasts the screen and a restart, and "Go round" overrides "Use once"', async () => {
    pocket.always.isGranted = true;
    const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
    const from = LANDMARKS.plateau;
    const {planning, guidance, resorts} = await openSignedIn(ana, {at: from});
    const to = {kind: 'point', ...village};
    const {pkg} = resorts.store.getState();
    const {route} = planRoute(pkg, {...planning.conditions(), from, to});
    guidance.start({route, to, options: {exemptIds: ['w4']}});
    await press(/^Back to guidance/);
    await ben.report({targetType: 'slope', targetId: 'w4'}, 'closed');
    await press('Keep route');
    const warnings = () =>
      pocket.spoken.filter(text => /Skiers report/.test(text));
    await waitFor(() => expect(warnings()).toHaveLength(1));

    const again = await launchApp();
    await waitFor(() =>
      expect(again.planning.conditions().reportedClosedIds).toContain('w4'),
    );
    passTime(1000);
    moveTo(from);
    await press(/^Back to guidance/);
    await screen.findByText(/^Arrive/);
    expect(screen.queryByText(/^Skiers report/)).toBeNull();
    expect(warnings()).toHaveLength(1);

    again.guidance.avoid('w4');
    await waitFor(() =>
      expect(pocket.spoken.at(-1)).toMatch(/^New route\..*5 Forêt/),
    );
  });

  test('draws nothing while the phone is locked, and catches up when it is unlocked', async () => {
    pocket.always.isGranted = true;
    await goHomeTo(hamlet, {at: blueStart});
    await press('Start guidance');
    await screen.findByText(/^500\sm$/);
    await waitFor(() => expect(pocket.tasks.size).toBe(1));
    setAppState('background');
    await settle();

    const camera = mapCamera();
    renders.length = 0;
    await skiInPocket(490, 300);
    await settle();
    expect(renders).toEqual([]);
    expect(mapCamera()).toBe(camera);
    expect(screen.getByText(/^500\sm$/)).toBeOnTheScreen();

    setAppState('active');
    await screen.findByText(/^300\sm$/);
    await waitFor(() =>
      expect(mapCamera().center.latitude).toBe(aboveFork(300).lat),
    );
  });

  test('says when notifications are refused or the fix is weak, and shows the arrival', async () => {
    pocket.notificationAnswer = false;
    pocket.always.isGranted = true;
    await goHomeTo(aboveFork(300), {at: blueStart});
    await press('Start guidance');
    await press(/Switch to notifications/);
    await screen.findByText(/^Notifications are off/);

    passTime(1000);
    moveTo({...aboveFork(300), accuracyM: 80});
    await screen.findByText('Weak GPS');
    passTime(30_000);
    moveTo(aboveFork(310));
    await screen.findByText('You have arrived');
    await expectStopped();
    await press('Done');
    await screen.findByRole('button', {name: 'Nearby'});
  });
});

describe('in a pocket', () => {
  test('acceptance check 4: with the screen locked and "Always" refused, a notification comes 100 m before the junction', async () => {
    // Hours of guidance have used up Android's quota.
    pocket.jobsLeft = 0;
    await guideInPocket();
    expect(pocket.always.isGranted).toBe(false);
    expect([...pocket.tasks.values()]).toMatchObject([
      {pausesUpdatesAutomatically: false, distanceInterval: 0},
    ]);

    await skiInPocket(490, 110);
    expect(pocket.notified).toHaveLength(1);
    await skiInPocket(100, 100);
    expect(pocket.notified.slice(1)).toEqual([FAR]);
    await skiInPocket(90, 10);
    expect(pocket.notified.slice(1)).toEqual([
      FAR,
      {
        title: 'Turn right now.',
        body: `${FAR.body} Keep going for 1.2 kilometres.`,
      },
    ]);
    expect(pocket.tray.size).toBe(1);
    expect(pocket.spoken).toEqual([]);

    passTime(300_000);
    await deliverInBackground(hamlet);
    expect([...pocket.tray.values()]).toEqual([
      {title: 'You have arrived.', body: ''},
    ]);
    expect(pocket.tasks.size).toBe(0);
  });

  test('a lift is named, with where to get off', async () => {
    const {guidance} = await guideInPocket({
      from: village,
      to: {kind: 'point', ...belvedere},
    });
    const {course} = guidance.store.getState().trip.progress;
    passTime(600_000);
    await deliverInBackground(routePointAt(course, course.endM - 100));
    expect(pocket.notified.map(({body}) => body).join(' ')).toContain(
      'Take the gondola Belvédère. Stay on at the mid-station. Get off at the top.',
    );
    expect(pocket.notified.at(-1).title).toBe(
      'In 100 metres, get off the lift at your destination.',
    );
  });

  test('a batch gives one instruction, with the distance at its end and altitude above sea level', async () => {
    const {position} = await guideInPocket();
    passTime(10_000);
    const batch = [70, 110, 100, 90, 80].map(metres => ({
      ...aboveFork(metres),
      at: Date.now() - (metres - 70) * 100,
    }));
    await deliverInBackground(...batch);
    expect(pocket.notified.slice(1)).toEqual([
      {...FAR, title: 'In 70 metres, turn right.'},
    ]);
    expect(position.store.getState().fix.altitudeM).toBeCloseTo(
      batch[0].altitudeM,
    );
  });

  test('after the system restarts the app it goes on and repeats nothing, unless much later', async () => {
    await guideInPocket();
    passTime(60_000);
    await skiInPocket(120, 90);
    await startRuntime();
    await skiInPocket(80, 10);
    expect(pocket.notified.slice(1).map(({title}) => title)).toEqual([
      FAR.title,
      'Turn right now.',
    ]);

    passTime(31 * 60_000);
    await startRuntime();
    await expectStopped();
  });

  test.each(['failing', 'mute'])(
    'when speech is %s, instructions are notified',
    async engine => {
      pocket.speechEngine = engine;
      await guideInPocket({guidanceMode: 'audio'});
      await skiInPocket(160, 100);
      await waitFor(() => expect(pocket.notified.at(-1)).toEqual(FAR));
    },
  );

  test('a phone whose clock is an hour fast is still guided', async () => {
    await guideInPocket();
    await startRuntime();
    for (const metres of [130, 120, 110, 100]) {
      passTime(1000);
      await deliverInBackground({
        ...aboveFork(metres),
        at: Date.now() - 3_600_000,
      });
    }
    expect(pocket.notified.at(-1)).toEqual(FAR);
  });

  test.each([
    ['a stop', ({guidance}) => guidance.stop()],
    ['the resort’s removal', ({resorts}) => resorts.remove('practice')],
    ['a wipe', ({account}) => account.erasure.erasePhone()],
  ])('%s ends everything', async (_, end) => {
    const runtime = await guideInPocket();
    await end(runtime);
    await expectStopped();
    await waitFor(() => expect(pocket.tray.size).toBe(0));
    runtime.position.receive({
      ...aboveFork(100),
      accuracyM: 5,
      at: Date.now() + 1,
    });
    await deliverInBackground();
    expect(pocket.notified).toHaveLength(1);
  });

  test('a stop is announced, and a restart keeps the rest and every choice', async () => {
    const via = [
      {kind: 'point', name: 'Bench', ...aboveFork(400)},
      {kind: 'point', name: 'View', stayMin: 20, ...aboveFork(-200)},
    ];
    const options = {avoidedIds: ['w2'], rideDown: true, maxDifficulty: 'blue'};
    await guideInPocket({via, options, to: {kind: 'point', ...village}});
    await skiInPocket(490, 400);
    expect(lastNotified()).toBe(
      'You have reached your stop: Bench. Follow 1 Chamois, blue.',
    );

    const {guidance} = await startRuntime();
    await skiInPocket(390, 380);
    const {plan, trip} = guidance.store.getState();
    expect(plan).toMatchObject({via: via.slice(1), options});
    expect(trip.progress.course.route.stops).toHaveLength(1);
  });

  test('says when fixes stop coming, and when they are back', async () => {
    await guideInPocket();
    await skipAhead(30_000);
    expect(lastNotified()).toMatch(/^GPS is too weak/);
    await skiInPocket(490, 490);
    expect(lastNotified()).toBe('GPS is back. Follow 1 Chamois, blue.');
  });

  test('a casualty’s corrected position is announced and routed to, even after an arrival, until they are safe', async () => {
    const [ana, ben] = await friendsAnaAndBen();
    const clientId = '5b0c2a52-6f0e-4d3b-9d0a-0c6a4f1e7a11';
    const sosAt = spot =>
      ben.send('POST', '/sos', {
        ...spot,
        clientId,
        accuracyM: 8,
        resortId: 'practice',
        channel: 'call',
      });
    await sosAt(aboveFork(400));
    const {guidance} = await guideInPocket({
      guidanceMode: 'audio',
      to: {kind: 'sos', id: ben.id, name: 'Ben', ...aboveFork(400)},
      async prepare({account, sos}) {
        account.begin(ana);
        await waitFor(() =>
          expect(sos.friendAlerts.store.getState().alerts).toHaveLength(1),
        );
      },
    });
    await sosAt(aboveFork(200));
    await waitFor(() =>
      expect(pocket.spoken.at(-1)).toMatch(
        /^The position of Ben has been corrected by 200 metres\. New route\./,
      ),
    );
    await skiInPocket(490, 380);
    expect(guidance.store.getState().isRunning).toBe(true);
    await skiInPocket(370, 220);
    await waitFor(() => expect(pocket.spoken.at(-1)).toBe('You have arrived.'));

    setAppState('active');
    await sosAt(hamlet);
    await waitFor(() =>
      expect(pocket.spoken.at(-1)).toMatch(/^The position of Ben/),
    );
    await waitFor(() => expect(pocket.tasks.size).toBe(1));
    await skiInPocket(210, 200);
    expect(guidance.store.getState().trip.progress.course.route.end.lat).toBe(
      hamlet.lat,
    );

    await ben.send('POST', `/sos/${clientId}/safe`);
    await waitFor(() =>
      expect(pocket.spoken.at(-1)).toBe(
        'Guidance has stopped, as your friend says that they are safe.',
      ),
    );
    expect(guidance.store.getState().isRunning).toBe(false);
  });

  test('an update of the map plans the route again on it', async () => {
    const {guidance, resorts} = await guideInPocket({guidanceMode: 'audio'});
    await skiInPocket(490, 450);
    await resorts.update(resorts.library.getState().downloaded.practice);
    await waitFor(() => expect(pocket.spoken.at(-1)).toMatch(/^New route\./));
    const {legs} = guidance.store.getState().trip.progress.course.route;
    expect(resorts.store.getState().pkg.slopes).toContain(
      legs.find(({kind}) => kind === 'slope').slope,
    );
  });

  test('forgotten guidance ends by itself', async () => {
    await guideInPocket();
    passTime(11 * 3_600_000);
    await deliverInBackground(blueStart);
    expect(pocket.notified.at(-1).title).toMatch(/has stopped/);
    await expectStopped();
  });

  test('guidance to a friend ends when they delete their account', async () => {
    const [ana, ben] = [
      await server.register('Ana'),
      await server.register('Ben'),
    ];
    await server.befriend(ana, ben);
    await guideInPocket({
      to: {kind: 'friend', id: ben.user.id, name: 'Ben', ...hamlet},
      async prepare({account, social}) {
        account.begin(ana);
        await waitFor(() =>
          expect(social.friends.store.getState().friends).toHaveLength(1),
        );
      },
    });
    await server.must('DELETE', '/me', {token: ben.token});
    await expectStopped();
    expect(pocket.notified.at(-1).title).toMatch(/no longer your friend/);
  });
});

describe.each([
  [
    'on Notifee',
    answer => {
      pocket.notificationAnswer = answer;
      return {
        ...createNotifier(),
        notified: pocket.notified,
        tray: pocket.tray,
      };
    },
  ],
  ['that records', answer => recordingNotifier({answer})],
])('the Notifier %s', (_, create) => {
  const titles = ({tray}) => [...tray.values()].map(({title}) => title);

  test('shows nothing when refused', async () => {
    const notifier = create(false);
    expect(await notifier.registerDevice()).toBe(false);
    await notifier.notify('A', 'a');
    expect(notifier.notified).toEqual([]);
  });

  test('shows text as written, replaces by slot and dismisses in order', async () => {
    const notifier = create(true);
    expect(await notifier.isAllowed()).toBe(false);
    expect(await notifier.registerDevice()).toBe(true);
    expect(await notifier.isAllowed()).toBe(true);

    await notifier.notify('<b>Ana</b>', 'R&B &#65; <i>');
    expect(notifier.notified).toEqual([
      {title: '<b>Ana</b>', body: 'R&B &#65; <i>'},
    ]);
    await notifier.notify('B', '', 'slot');
    await notifier.notify('C', 'c', 'slot');
    expect(titles(notifier)).toEqual(['<b>Ana</b>', 'C']);
    await Promise.all([
      notifier.notify('D', 'd', 'slot'),
      notifier.dismiss('slot'),
    ]);
    expect(titles(notifier)).toEqual(['<b>Ana</b>']);
    await notifier.dismiss();
    expect(titles(notifier)).toEqual([]);
  });
});
