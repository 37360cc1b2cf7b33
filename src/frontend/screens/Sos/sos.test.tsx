import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Share} from 'react-native';
import {untilConnected} from '../../../../testing/phone/accounts';
import {deliverInBackground} from '../../../../testing/phone/backgroundLocation';
import {
  device,
  moveTo,
  reportNetwork,
  setAppState,
  system,
} from '../../../../testing/phone/device';
import {
  launchApp,
  openResort,
  press,
  serverForTests,
  startRuntime,
  startSecondPhone,
} from '../../../../testing/phone/launchApp';
import {memorySockets} from '../../../../testing/phone/memorySockets';
import {openTab} from '../../../../testing/phone/planning';
import {pocket} from '../../../../testing/phone/pocket';
import {quitApp, settle, skipAhead} from '../../../../testing/phone/process';
import {regainSignal, shiftPhoneClock} from '../../../../testing/phone/social';
import {hasRealData} from '../../../../testing/realData';
import {realDataFolder} from '../../../../testing/realPackages';
import {LANDMARKS} from '../../../importer/practice/landmarks';

const server = serverForTests(
  hasRealData ? {packagesFrom: realDataFolder(['les-3-vallees'])} : {},
);
const {blueStart, hamlet, belvedere} = LANDMARKS;
const ISCHGL = {lat: 46.98, lng: 10.31, altitudeM: 2310};
const degrees = ({lat, lng}, between) =>
  lat.toFixed(5) + between + lng.toFixed(5);

afterEach(() => jest.restoreAllMocks());

const disc = () => screen.findByRole('button', {name: 'SOS'});
const events = async () => (await server.dump()).tables.sos_events;

async function raiseByScreenReader() {
  const nativeEvent = {actionName: 'longpress'};
  await fireEvent(await disc(), 'accessibilityAction', {nativeEvent});
  await screen.findByText('Emergency');
}

async function friends() {
  const [ana, ben] = [
    await server.register('Ana'),
    await server.register('Ben'),
  ];
  await server.befriend(ana, ben);
  return {ana, ben};
}

describe('calling for help', () => {
  test('a fix with no altitude takes the piste’s, and none away from the pistes', async () => {
    const at = {...blueStart, altitudeM: null};
    const {sos} = await openResort({at});
    await waitFor(() => expect(sos.whereabouts().fix).not.toBeNull());
    expect(
      Math.abs(sos.whereabouts().fix.altitudeM - blueStart.altitudeM),
    ).toBeLessThan(3);
    moveTo({...LANDMARKS.offRoute, altitudeM: null, at: Date.now() + 1});
    expect(sos.whereabouts().fix.altitudeM).toBeNull();
  });

  test('acceptance check 10: signed out and offline, a hold opens the dialler with 112, and the SMS has the coordinates', async () => {
    await openResort({at: blueStart});
    await server.stopAnswering('hang');
    moveTo(blueStart);
    const timers = jest.spyOn(globalThis, 'setTimeout');
    await fireEvent(await disc(), 'pressIn');
    expect(timers).toHaveBeenCalledWith(expect.any(Function), 2000);
    timers.mockRestore();
    expect(
      screen.getByRole('progressbar', {name: /Keep holding/}),
    ).toBeTruthy();

    await screen.findByText('Emergency');
    expect(device.openedUrls).toEqual(['tel:112']);
    await screen.findByText(degrees(blueStart, ', '));
    await screen.findByText(/^Altitude [\d,]+\sm · Accurate to 5\sm$/);
    await screen.findByText('Practice area (invented)');
    await screen.findByText(/^1 Chamois, blue, .* below the top of /);
    await screen.findByText(/A text to 112 may not arrive/);

    await press('Text 112');
    await press('Text 114');
    expect(pocket.composed.map(({number}) => number)).toEqual(['112', '114']);
    const [start, time] = pocket.composed[0].text.split(' (invented) ');
    expect(start).toBe(
      `SOS ${degrees(blueStart, ',')} ±5m alt ${Math.round(blueStart.altitudeM)} Practice area`,
    );
    expect(time).toMatch(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ/);
    expect(pocket.composed[0].text).toMatch(
      /Z\n1 Chamois, blue, .* below the top of /,
    );
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await press('Share with contacts');
    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining(start),
    });

    await server.resumeAnswering();
    await startRuntime();
    await waitFor(async () =>
      expect(await events()).toMatchObject([
        {user_id: null, lat: blueStart.lat},
      ]),
    );
  });

  test('before onboarding and with no position, a short press only explains, and its second step calls', async () => {
    await launchApp();
    await fireEvent(await disc(), 'pressIn');
    await fireEvent(await disc(), 'pressOut');
    await press('SOS');
    await screen.findByText('Hold SOS for 2 seconds to call 112.');
    await skipAhead(2000);
    expect(device.openedUrls).toEqual([]);

    await press('Can’t hold? Call 112');
    expect(device.openedUrls).toEqual(['tel:112']);
    await screen.findByText(
      /^Your position is unknown, because location is off/,
    );
    pocket.hasSmsApp = false;
    await press('Text 112');
    await waitFor(() =>
      expect(device.openedUrls[1]).toMatch(
        /^sms:112\?body=SOS%20position%20unknown/,
      ),
    );

    moveTo({...ISCHGL, at: Date.now() - 12 * 60_000});
    await press('Allow location');
    await screen.findByText(/last known position, from 12 min ago/);
    await screen.findByText(
      /Ischgl–Samnaun .*\(last known position, 12 min old\)$/,
    );
    pocket.hasSmsApp = true;
    await press('Text 0800 133 133');
    expect(pocket.composed).toMatchObject([{number: '0800133133'}]);
    expect(screen.queryByText('Text 114')).toBeNull();
  });

  test('a pretend position is never used, and the resort is the one that the skier is in', async () => {
    device.variant = 'development';
    const {position, sos} = await openResort({at: ISCHGL, mounted: false});
    position.hold();
    await waitFor(() =>
      expect(position.store.getState().realFix).not.toBeNull(),
    );
    position.pretend(blueStart);
    expect(position.store.getState().fix.lat).toBe(blueStart.lat);
    sos.raise();
    expect(sos.text()).toMatch(/^SOS 46.98000,10.31000 ±5m alt 2310 Ischgl/);
    await waitFor(async () =>
      expect(await events()).toMatchObject([
        {lat: ISCHGL.lat, resort_id: 'ischgl'},
      ]),
    );
  });

  test('friends are alerted once there is a connection, though sharing is paused, and get the better position', async () => {
    const {ana, ben} = await friends();
    const {account} = await openResort({at: {...hamlet, accuracyM: 400}});
    account.begin(ana);
    account.changeProfile({sharingPaused: true});
    await server.stopAnswering('refuse');
    await raiseByScreenReader();
    await screen.findByText(/not been alerted yet.*sharing is paused/);

    await server.resumeAnswering();
    reportNetwork(false);
    reportNetwork(true);
    await screen.findByText(
      /on its way to 1 friend.*app is closed gets it late/,
    );
    moveTo(blueStart);
    await waitFor(async () =>
      expect(
        await server.must('GET', '/sos/alerts', {token: ben.token}),
      ).toMatchObject([{displayName: 'Ana', lat: blueStart.lat, accuracyM: 5}]),
    );
  });
});

describe('behind the dialler', () => {
  const alertsOf = ({token}) => server.must('GET', '/sos/alerts', {token});

  /** Ana has paused her sharing, and left the map ten minutes and one run ago. */
  async function withGpsOff() {
    const {ana, ben} = await friends();
    const app = await openResort({at: belvedere});
    app.account.begin(ana);
    app.account.changeProfile({sharingPaused: true});
    await openTab('Profile');
    await waitFor(() => expect(system.listenerCount('reading')).toBe(0));
    await settle();
    shiftPhoneClock(10 * 60_000);
    return {app, ana, ben};
  }

  test('the GPS starts at the first touch, and stops if nothing comes of it', async () => {
    await withGpsOff();
    const isRunning = () => [
      system.listenerCount('reading'),
      pocket.tasks.size,
    ];
    await fireEvent(await disc(), 'pressIn');
    await waitFor(() => expect(isRunning()).toEqual([1, 1]));
    await fireEvent(await disc(), 'pressOut');
    await waitFor(() => expect(isRunning()).toEqual([0, 0]));
  });

  test('the call does not wait for a fix, and better ones reach friends for an hour', async () => {
    const {ben} = await withGpsOff();
    await fireEvent(await disc(), 'pressIn');
    await settle();
    await skipAhead(2000);
    expect(device.openedUrls).toEqual(['tel:112']);
    setAppState('background');
    await settle();
    expect(await alertsOf(ben)).toMatchObject([{lat: belvedere.lat}]);

    for (const movement of [{...blueStart, accuracyM: 300}, hamlet]) {
      shiftPhoneClock(1000);
      await deliverInBackground(movement);
      await settle();
      expect(await alertsOf(ben)).toMatchObject([{lat: movement.lat}]);
    }
    const {friends} = await server.must('GET', '/friends', {token: ben.token});
    expect(friends[0].position?.lat).not.toBe(hamlet.lat);

    shiftPhoneClock(61 * 60_000);
    await deliverInBackground(hamlet);
    await waitFor(() => expect(pocket.tasks.size).toBe(0));
  });

  test('closing the screen stops the task, but not under guidance', async () => {
    const {sos, background} = await openResort({at: hamlet, mounted: false});
    const guidance = background.switchFor(() => ({title: '', body: ''}));
    await guidance(true);
    sos.raise();
    sos.close();
    await settle();
    expect(pocket.tasks.size).toBe(1);
    sos.raise();
    await guidance(false);
    expect(pocket.tasks.size).toBe(1);
    sos.close();
    await waitFor(() => expect(pocket.tasks.size).toBe(0));
  });

  test('“I am safe” waits for a connection, and ends the alert', async () => {
    const {ben} = await withGpsOff();
    await raiseByScreenReader();
    await screen.findByText(/on its way to 1 friend/);
    await server.stopAnswering('refuse');
    await press('I am safe');
    await screen.findByText(/The emergency services are not/);
    await press('Tell my friends');
    await waitFor(() => expect(pocket.tasks.size).toBe(0));

    await launchApp();
    await openTab('Friends');
    await screen.findByText(/will hear that you are safe/);
    await regainSignal(server);
    await screen.findByText(/being told that you are safe/);
    expect(await alertsOf(ben)).toMatchObject([{safeAt: expect.any(String)}]);
    await settle();
    expect(screen.queryByText('I am safe')).toBeNull();
  });

  test('it can be said later or from another phone, and the next call is a new alert', async () => {
    const {app, ana, ben} = await withGpsOff();
    const other = await startSecondPhone(ana);
    app.sos.raise();
    await openTab('Friends');
    await screen.findByText(/your SOS of \d\d:\d\d is not over/);
    await waitFor(() =>
      expect(other.sos.ownAlerts.getState().standing).toHaveLength(1),
    );
    other.sos.saySafe();
    await waitFor(() => expect(screen.queryByText(/is not over/)).toBeNull());

    app.sos.raise();
    await settle();
    expect(await alertsOf(ben)).toMatchObject([
      {safeAt: null},
      {safeAt: expect.any(String)},
    ]);
  });
});

test('someone whose sign-in has lapsed is told that friends were not alerted', async () => {
  const {ana} = await friends();
  const {account} = await openResort({at: hamlet});
  account.begin({...ana, token: 'x'.repeat(43)});
  await waitFor(() => expect(account.session.getState().lapsed).not.toBeNull());
  await raiseByScreenReader();
  await screen.findByText(/^Your friends could not be alerted/);
  expect(device.openedUrls).toEqual(['tel:112']);
});

describe('a friend’s SOS', () => {
  const sosBy = ({token}, body = {}) =>
    server.must('POST', '/sos', {
      token,
      body: {
        ...hamlet,
        accuracyM: 8,
        resortId: 'practice',
        channel: 'call',
        ...body,
      },
    });
  const kept = ({sos}) => sos.friendAlerts.store.getState().alerts;
  const signedIn = async (person, options = {}) => {
    pocket.notificationsAllowed = true;
    const runtime = await openResort({at: belvedere, ...options});
    runtime.account.begin(person);
    await waitFor(() =>
      expect(runtime.social.friends.store.getState().friends).toHaveLength(1),
    );
    return runtime;
  };

  test('gives a notification, a card, a pin and a route, and goes with the friend', async () => {
    const {ana, ben} = await friends();
    await signedIn(ana);
    const {id} = await sosBy(ben);
    await press('Close this alert');
    await waitFor(() =>
      expect(pocket.notified).toEqual([
        {
          title: 'SOS from Ben',
          body: expect.stringMatching(
            new RegExp(
              `at \\d\\d:\\d\\d[^]*Practice area[^]*${degrees(hamlet, ', ')}`,
            ),
          ),
        },
      ]),
    );
    await press('SOS from Ben');
    await press('Route to Ben');
    await screen.findByRole('button', {name: 'Destination: Ben'});
    await screen.findByText('2 Myrtilles');

    await sosBy(ben, {clientId: id, ...belvedere});
    await screen.findByText('You are already there');

    await server.must('DELETE', '/me', {token: ben.token});
    await screen.findByText('Your friend’s position is no longer known.');
    await waitFor(() => expect(pocket.tray.size).toBe(0));
    expect(device.storage.get('sosAlerts')).not.toContain('Ben');
  });

  test('arrives on the next connection, is notified once, and is dropped if the friend left meanwhile', async () => {
    const {ana, ben} = await friends();
    await signedIn(ana, {mounted: false});
    await quitApp();
    const clientId = '7d1f8a52-3c4b-4e6f-9a01-23456789abcd';
    await sosBy(ben, {clientId, ageMs: 20 * 60_000});
    await startRuntime();
    await waitFor(() => expect(pocket.notified).toHaveLength(1));
    expect(pocket.notified[0].body).toMatch(/20 min ago/);

    const again = await startRuntime();
    const nearby = {...hamlet, lat: hamlet.lat + 0.0003};
    await sosBy(ben, {clientId, ...nearby});
    await waitFor(() => expect(kept(again)).toMatchObject([{lat: nearby.lat}]));
    await settle();
    expect(pocket.notified).toHaveLength(1);
    await sosBy(ben, {clientId, ...blueStart});
    await waitFor(() => expect(pocket.notified).toHaveLength(2));
    expect(pocket.notified[1].body).toContain('1 Chamois, blue');

    await quitApp();
    await server.must('DELETE', `/friends/${ana.user.id}`, {token: ben.token});
    const later = await startRuntime();
    await waitFor(() => expect(kept(later)).toEqual([]));
  });

  test('that arrives after its sender’s removal does not stay', async () => {
    const {ana, ben} = await friends();
    await sosBy(ben);
    const sockets = memorySockets();
    sockets.admit(ana.token);
    const app = await signedIn(ana, {mounted: false, services: {sockets}});
    await settle();
    const [alert] = kept(app);
    await server.must('DELETE', `/friends/${ana.user.id}`, {token: ben.token});
    sockets.send('friend:gone', {userId: ben.user.id});
    sockets.send('sos:alert', alert);
    expect(kept(app)).toHaveLength(1);
    await settle();
    expect(kept(app)).toEqual([]);
  });

  test('names the piste though it comes before the map has opened', async () => {
    const {ana, ben} = await friends();
    const {services} = await signedIn(ana, {mounted: false});
    await quitApp();
    await sosBy(ben, blueStart);
    const read = async name => {
      await waitFor(() =>
        expect(device.storage.get('sosAlerts')).toContain('Ben'),
      );
      return services.packageFiles.read(name);
    };
    await startRuntime({packageFiles: {...services.packageFiles, read}});
    await waitFor(() => expect(pocket.notified).toHaveLength(1));
    expect(pocket.notified[0].body).toContain('1 Chamois, blue');
  });

  test('stays under Friends once closed, is not new after signing in again, and ends when they are safe', async () => {
    const {ana, ben} = await friends();
    const cleo = await server.register('Cleo');
    await server.befriend(cleo, ben);
    const app = await signedIn(ana);
    const {id} = await sosBy(ben);
    await press('Close this alert');
    async function switchTo({username, password}) {
      await app.account.signOut();
      const body = {username, password};
      app.account.begin(await server.must('POST', '/auth/login', {body}));
      await untilConnected(app);
      await waitFor(() => expect(kept(app)).toHaveLength(1));
      await settle();
    }
    await switchTo(cleo);
    expect([kept(app)[0].isSeen, pocket.notified.length]).toEqual([false, 2]);
    await switchTo(ana);
    expect([kept(app)[0].isSeen, pocket.notified.length]).toEqual([true, 2]);

    await openTab('Friends');
    await press(/^SOS from Ben.*Called for help/);
    await screen.findByRole('button', {name: 'Route to Ben'});
    await server.must('POST', `/sos/${id}/safe`, {token: ben.token});
    await press('Close this alert');
    expect(pocket.notified.at(-1).title).toBe('Ben is safe');
    expect(screen.queryByText(/Route to Ben|SOS from Ben/)).toBeNull();
  });

  (hasRealData ? test : test.skip)(
    'in another ski area opens its map, and the route',
    async () => {
      const {ana, ben} = await friends();
      const {resorts} = await signedIn(ana);
      await sosBy(ben, {
        lat: 45.2981,
        lng: 6.5803,
        altitudeM: 2300,
        resortId: 'les-3-vallees',
      });
      await screen.findByText('This opens the map of Les 3 Vallées.');
      await settle();
      await server.stopAnswering('refuse');
      await press('Route to Ben');
      await screen.findByText(/could not be opened/);
      await server.resumeAnswering();
      await press('Route to Ben');
      await screen.findByRole('button', {name: 'Destination: Ben'});
      expect(resorts.store.getState().pkg.resort.id).toBe('les-3-vallees');
    },
  );

  (hasRealData ? test : test.skip)(
    'that is closed while its area downloads leaves the open map as it is',
    async () => {
      const {ana, ben} = await friends();
      const {resorts, services} = await signedIn(ana);
      await sosBy(ben, {lat: 45.2981, lng: 6.5803, resortId: 'les-3-vallees'});
      await screen.findByText('This opens the map of Les 3 Vallées.');
      let finish;
      jest
        .spyOn(services.packageFiles, 'write')
        .mockImplementation(() => new Promise(resolve => (finish = resolve)));
      await press('Route to Ben');
      await waitFor(() => expect(finish).toBeDefined());
      await press('Close this alert');
      await settle();
      finish();
      await settle();
      expect(resorts.library.getState().downloaded).toHaveProperty(
        'les-3-vallees',
      );
      expect(resorts.store.getState().pkg.resort.id).toBe('practice');
    },
  );

  test('is dropped after a day, with no connection', async () => {
    const {ana, ben} = await friends();
    const runtime = await signedIn(ana, {mounted: false});
    await sosBy(ben);
    await waitFor(() => expect(kept(runtime)).toHaveLength(1));
    await server.stopAnswering('refuse');
    const realNow = Date.now;
    jest
      .spyOn(Date, 'now')
      .mockImplementation(() => realNow() + 25 * 3_600_000);
    expect(kept(await startRuntime())).toEqual([]);
  });
});
