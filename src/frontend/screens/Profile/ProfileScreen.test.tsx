import {fireEvent, screen} from '@testing-library/react-native';
import {shareAsync} from 'expo-sharing';
import {AccessibilityInfo} from 'react-native';
import {
  phoneDump,
  until,
  untilConnected,
} from '../../../../testing/phone/accounts';
import {device} from '../../../../testing/phone/device';
import {mapCamera} from '../../../../testing/phone/googleMap';
import {
  launchApp,
  openResort,
  press,
  serverForTests,
  startRuntime,
  type,
} from '../../../../testing/phone/launchApp';
import {openTab} from '../../../../testing/phone/planning';
import {pocket} from '../../../../testing/phone/pocket';
import {quitApp} from '../../../../testing/phone/process';
import {LANDMARKS} from '../../../importer/practice/landmarks';

const server = serverForTests();

async function openProfile(person = null, options = {}) {
  const runtime = await openResort(options);
  if (person) runtime.account.begin(person);
  await untilConnected(runtime);
  await openTab('Profile');
  return runtime;
}

async function exported(button = 'Export as a file') {
  shareAsync.mockClear();
  await press(button);
  await until(() => expect(shareAsync).toHaveBeenCalled());
  await until(() =>
    expect(screen.queryByRole('button', {busy: true})).toBeNull(),
  );
  const [uri] = shareAsync.mock.lastCall;
  return Buffer.from(device.files.get(uri)).toString();
}

test('register, see the recovery code once, sign out, and recover with it', async () => {
  await server.register('Other', {username: 'taken'});
  await openProfile(null, {level: 'advanced'});
  await press('Create account');
  await type('Display name', 'Anaïs');
  await type('User name', 'Taken');
  await type('Password', 'short');
  await press('Create account');
  await screen.findByText('Use 8 to 128 characters.');
  await type('Password', 'fresh powder');
  await press('Create account');
  await screen.findByText('That user name is taken.');
  await type('User name', ' Anais ');
  await press('Create account');

  const code = (await screen.findByText(/^(\w{4}-){4}\w{4}$/)).props.children;
  // The system may end the app while the code is being written down.
  const runtime = await launchApp();
  await screen.findByText(code);
  await press('I have saved this code', 'checkbox');
  await press('Continue');
  await fireEvent.press(await screen.findByLabelText('Profile'));
  await screen.findByText('anais');
  expect(phoneDump(runtime)).not.toContain(code);
  expect(runtime.account.recovery.getState().code).toBeNull();
  const token = device.secrets.get('token');
  expect((await server.must('GET', '/me', {token})).level).toBe('advanced');

  await press('Sign out');
  await screen.findByText('Sign out?');
  await fireEvent.press(
    screen.getAllByRole('button', {name: 'Sign out'}).at(-1),
  );
  await until(async () =>
    expect((await server.call('GET', '/me', {token})).status).toBe(401),
  );
  await until(() => expect(phoneDump(runtime)).not.toMatch(/anais/));

  await press('Sign in');
  await type('User name', 'anais');
  await press('Forgot your password?');
  await screen.findByText('Recover account');
  await type('Recovery code', code.toLowerCase());
  await type('New password', 'spring corn snow');
  await press('Set new password');
  await screen.findByText('Your recovery code');
  expect(screen.queryByText(code)).toBeNull();
});

test('a code that was skipped is not lost unwarned, and the password and the code can be replaced', async () => {
  const ana = await server.register('Ana');
  const {account} = await openProfile(ana);
  const signOuts = [];
  account.onSignOut(reason => signOuts.push(reason));
  const shownCode = async () =>
    (await screen.findByText(/^(\w{4}-){4}\w{4}$/)).props.children;

  await press('Change password');
  await type('Current password', ana.password);
  await type('New password', 'spring corn snow');
  await press('Change password');
  const first = await shownCode();
  await press('Back');
  await press('Sign out');
  await screen.findByText('Sign out?');
  await fireEvent.press(
    screen.getAllByRole('button', {name: 'Show the code'}).at(-1),
  );
  expect(await shownCode()).toBe(first);
  await press('Back');

  await press('New recovery code');
  await type('Password', 'spring corn snow');
  await press('Make a new code');
  const recoveryCode = await shownCode();
  expect(recoveryCode).not.toBe(first);
  expect(signOuts).toEqual([]);
  await server.must('POST', '/auth/recover', {body: {...ana, recoveryCode}});
});

test('a sign-in that ended while the app was closed opens on sign-in, and keeps a level chosen meanwhile', async () => {
  const ana = await server.register('Ana');
  await openProfile(ana);
  await quitApp();
  await server.must('POST', '/auth/logout', ana);
  device.appState = 'background';
  pocket.notificationsAllowed = true;
  await startRuntime();
  await until(() =>
    expect(JSON.stringify([...pocket.tray])).toContain('You were signed out'),
  );

  device.appState = 'active';
  const {preferences} = await launchApp();
  await screen.findByText(/an SOS does not alert them/);
  preferences.change({level: 'beginner'});
  await type('Password', ana.password);
  await press('Sign in');
  await until(async () =>
    expect((await server.dump()).tables.users).toMatchObject([
      {level: 'beginner'},
    ]),
  );
  expect(preferences.store.getState().level).toBe('beginner');
  expect(pocket.tray.size).toBe(0);
});

test('the map does not show the next person where the last one looked', async () => {
  const {account, map} = await openResort({mounted: false});
  account.begin(await server.register('Ana'));
  const camera = {...LANDMARKS.hamlet, zoom: 17, bearingDeg: 0, pitchDeg: 0};
  map.lastView.setState({
    view: {resortId: 'practice', camera, isFollowing: false, at: Date.now()},
  });
  const runtime = await launchApp();
  await until(() =>
    expect(mapCamera().center.latitude).toBeCloseTo(camera.lat, 4),
  );
  runtime.account.signOut();
  await until(() =>
    expect(mapCamera().center.latitude).not.toBeCloseTo(camera.lat, 4),
  );
  expect(runtime.map.lastView.getState().view?.camera.lat).not.toBe(camera.lat);
});

test('a 401 leads to sign-in, after which the queued post goes', async () => {
  const ana = await server.register('Ana');
  const {account} = await openProfile(ana);
  await server.stopAnswering();
  await press('Send feedback');
  await type('Your message', 'The red run is drawn wrong.');
  await press('Send');
  await screen.findByText(/will be sent when there is a connection/);
  await server.must('POST', '/auth/logout', ana);
  await server.resumeAnswering();

  expect(await screen.findByLabelText('User name')).toHaveDisplayValue(
    ana.username,
  );
  await type('Password', 'not the password');
  await press('Sign in');
  await screen.findByText('The user name or password is wrong.');
  await until(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'The user name or password is wrong.',
    ),
  );
  await type('Password', ana.password);
  await press('Sign in');
  await screen.findByRole('button', {name: 'Sign out'});
  await until(async () =>
    expect((await account.call('getMyData', {})).data.feedback).toMatchObject([
      {text: 'The red run is drawn wrong.', appVersion: '1.0.0'},
    ]),
  );
});

test('signing out warns of ski room points that the account has no place for', async () => {
  const ana = await server.register('Ana');
  for (const name of 'ABCDEFGHIJ') {
    await server.must('PUT', `/departure-points/${crypto.randomUUID()}`, {
      token: ana.token,
      body: {...LANDMARKS.village, name, resortId: 'practice'},
    });
  }
  const {planning, account} = await openProfile();
  planning.skiRoom.add('practice', 'Car', LANDMARKS.hamlet);
  account.begin(ana);
  await press('Sign out');
  await screen.findByText(
    '1 ski room point has no place in your account. It is lost unless you sign in on this phone within 30 days.',
  );
});

test('level, name and language can be changed', async () => {
  const ana = await server.register('Ana');
  const {language} = await openProfile(ana);
  await press(/^Level/);
  await press(/^Expert/, 'radio');
  await press('Close');
  await press('Change display name');
  await type('Name', 'Ana B.');
  await press('Save');
  await screen.findByText('Ana B.');
  await until(async () =>
    expect(await server.must('GET', '/me', ana)).toMatchObject({
      level: 'expert',
      displayName: 'Ana B.',
    }),
  );
  await press(/^Language/);
  const picker = (await screen.findAllByLabelText('Language')).at(-1);
  await fireEvent(picker, 'valueChange', 'en');
  expect(language.choice.getState().chosen).toBe('en');
});

test('typed feedback is not lost without a question, nor to a later refusal', async () => {
  const {account} = await openProfile();
  await press('Send feedback');
  await type('Your message', 'Too short');
  await press('Send');
  await screen.findByText('Use 10 to 2,000 ordinary characters.');
  await press('Back');
  await press('Leave');

  account.outbox.enqueue('postFeedback', {
    body: {text: 'Keep these words', appVersion: ''},
  });
  await screen.findByText(/was not sent.*Keep these words/);
  await press('Dismiss');
  expect(account.outbox.store.getState().entries).toEqual([]);
});

test('My data and the export hold real values, but no secret and no friend’s position', async () => {
  const ana = await server.register('Ana');
  const ben = await server.register('Ben');
  await server.befriend(ana, ben);
  const lat = Number(`${LANDMARKS.village.lat.toFixed(3)}1357`);
  const position = {
    lat,
    lng: LANDMARKS.village.lng,
    accuracyM: 5,
    resortId: 'practice',
  };
  await server.must('PUT', '/me/position', {token: ben.token, body: position});
  await server.must('POST', '/sos', {
    token: ben.token,
    body: {...position, channel: 'call'},
  });
  const runtime = await openProfile(ana);
  runtime.planning.skiRoom.add('practice', 'accepted', LANDMARKS.village);
  await runtime.account.outbox.flush();

  await press(/^My data/);
  await screen.findByText('Our server is in France, under European law.');
  await press(/^Account/);
  expect(screen.getByText(ana.user.inviteCode)).toBeVisible();
  expect(screen.getAllByText('Secret, not shown')).toHaveLength(2);
  for (const row of screen.getAllByRole('button', {expanded: false})) {
    await fireEvent.press(row);
  }
  expect(screen.getAllByText('accepted')).toHaveLength(2);
  expect(screen.getByText('Ben')).toBeVisible();
  expect(screen.getAllByText('Ana (you)').length).toBeGreaterThan(0);
  expect(
    screen.getAllByText('Practice area (invented)').length,
  ).toBeGreaterThan(1);
  expect(screen.queryByText(new RegExp(`${lat}`.slice(0, 8)))).toBeNull();

  const json = await exported();
  expect(JSON.parse(json)).toMatchObject({
    hostingCountry: 'FR',
    people: [
      {id: ana.user.id, isYou: true},
      {displayName: 'Ben', isYou: false},
    ],
    server: {account: [{username: ana.username, passwordHash: '(secret)'}]},
    phone: {skiRoom: [{name: 'accepted'}], keys: [{token: '(secret)'}]},
    legend: {server: {position: {kept: '24 hours'}}},
  });
  for (const hidden of [ana.token, ana.erasureKey, '$argon2', `${lat}`]) {
    expect(json).not.toContain(hidden);
  }

  await server.stopAnswering();
  await runtime.queryClient.invalidateQueries();
  await screen.findByText(/^This may be out of date/);
  await press('Export as a file');
  const partial = JSON.parse(await exported('Export this phone’s data only'));
  expect(partial).toMatchObject({server: null, phone: {skiRoom: [{}]}});

  runtime.account.signOut();
  expect([...device.files.keys()]).toEqual([expect.stringMatching(/\.skp$/)]);
});

test('the privacy page opens from onboarding with no connection, and a launch removes a stray export', async () => {
  await server.stopAnswering();
  device.files.set('file:///cache/ski-guide-my-data.json', new Uint8Array());
  await launchApp();
  expect(device.files.size).toBe(0);
  await press('Start');
  await press('What is stored, and why');
  await screen.findByText(/must be in the EU or EEA/);
  await press(/^Latest position/);
  expect(screen.getByText('To show your friends where you are')).toBeVisible();
});
