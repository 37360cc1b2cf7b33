import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Share} from 'react-native';
import {device, moveTo, reportNetwork} from '../../../../testing/phone/device';
import {
  launchApp,
  openResort,
  press,
  serverForTests,
  startRuntime,
} from '../../../../testing/phone/launchApp';
import {pocket} from '../../../../testing/phone/pocket';
import {quitApp, skipAhead} from '../../../../testing/phone/process';
import {LANDMARKS} from '../../../importer/practice/landmarks';

const server = serverForTests();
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
    await sosBy(ben);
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

    await server.must('DELETE', '/me', {token: ben.token});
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
    await sosBy(ben, {clientId, ...blueStart});
    await waitFor(() =>
      expect(kept(again)).toMatchObject([{lat: blueStart.lat}]),
    );
    expect(pocket.notified).toHaveLength(1);

    await quitApp();
    await server.must('DELETE', `/friends/${ana.user.id}`, {token: ben.token});
    const later = await startRuntime();
    await waitFor(() => expect(kept(later)).toEqual([]));
  });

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
