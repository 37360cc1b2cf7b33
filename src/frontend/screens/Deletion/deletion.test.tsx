import {randomUUID} from 'node:crypto';

import {screen, within} from '@testing-library/react-native';
import {shareAsync} from 'expo-sharing';
import {
  phoneDump,
  until,
  untilConnected,
} from '../../../../testing/phone/accounts';
import {device} from '../../../../testing/phone/device';
import {
  launchApp,
  openResort,
  press,
  serverForTests,
  startRuntime,
} from '../../../../testing/phone/launchApp';
import {memorySockets} from '../../../../testing/phone/memorySockets';
import {pocket} from '../../../../testing/phone/pocket';
import {quitApp} from '../../../../testing/phone/process';
import {openTab} from '../../../../testing/phone/planning';
import {LANDMARKS} from '../../../importer/practice/landmarks';
import {deviceData} from '../../../shared/privacy/deviceData';
import {planRoute} from '../../../shared/routing/planRoute';
import {DAY_MS} from '../../../shared/time/durations';
import {createApi} from '../../services/api/api';
import {createKeyValueStorage} from '../../services/keyValueStorage';
import {createSecrets} from '../../services/secrets';

const server = serverForTests();

const MARKER = /marker/i;
const post = (path, {token}, body) => server.must('POST', path, {token, body});
const sharePosition = ({token}, {lat, lng}) =>
  server.must('PUT', '/me/position', {
    token,
    body: {lat, lng, accuracyM: 5, resortId: 'practice'},
  });

/** Ana, whose every text holds a marker, and her friend Ben. */
async function twoFriends() {
  const ana = await server.register('Ana Marker', {username: 'ana.marker'});
  const ben = await server.register('Ben');
  await server.befriend(ana, ben);
  await sharePosition(ana, LANDMARKS.village);
  await post('/resorts/practice/reports', ana, {
    targetType: 'lift',
    targetId: 'w104',
    condition: 'closed',
    comment: 'Marker comment',
  });
  await post('/sos', ana, {
    ...LANDMARKS.village,
    resortId: 'practice',
    channel: 'call',
  });
  return {ana, ben};
}

async function phoneOf(person, options = {}) {
  const runtime = await openResort(options);
  runtime.account.begin(person);
  await untilConnected(runtime);
  const {planning, account} = runtime;
  planning.skiRoom.add(
    'practice',
    `${person.user.displayName}’s hut`,
    LANDMARKS.village,
  );
  await account.outbox.flush();
  return runtime;
}

async function startGuidance({resorts, planning, guidance}, end) {
  const to = {...LANDMARKS.village, ...end};
  const {route} = planRoute(resorts.store.getState().pkg, {
    ...planning.conditions(),
    from: LANDMARKS.blueStart,
    to,
  });
  guidance.start({route, to, options: {}});
  await until(() => expect(pocket.tasks.size).toBe(1));
}

async function openSheet(row = /^Delete account/) {
  await openTab('Profile');
  await press(row);
}

async function confirm(button = 'Delete everything') {
  await press(/cannot be undone/, 'checkbox');
  await press(button);
}

function expectNoTrace(dump, {user, token}) {
  expect(dump).not.toMatch(MARKER);
  expect(dump).not.toContain(user.id);
  expect(dump).not.toContain(token);
}

const expectErasedOnServer = person =>
  until(async () => expectNoTrace(JSON.stringify(await server.dump()), person));

const storedBesidesStatus = () =>
  [...device.storage.keys()].filter(
    key => !['liftStatus', 'serverClock'].includes(key),
  );

async function expectOnlyMaps(runtime, person, secrets = []) {
  await until(() =>
    expect([...device.secrets.keys()].sort()).toEqual([
      ...secrets,
      'storageKey',
    ]),
  );
  expect(storedBesidesStatus()).toEqual(['resorts']);
  expect([...device.files.keys()]).toEqual([expect.stringMatching(/\.skp$/)]);
  expectNoTrace(phoneDump(runtime), person);
}

const tally = async title =>
  within(await screen.findByLabelText(title))
    .getAllByRole('listitem')
    .map(line =>
      within(line)
        .getAllByText(/./)
        .map(text => text.props.children)
        .join(' '),
    );

test('acceptance check 11: deleting the account signs the user out and takes them off the friend’s list', async () => {
  const {ana, ben} = await twoFriends();
  const runtime = await phoneOf(ana, {at: LANDMARKS.blueStart});
  await startGuidance(runtime, {kind: 'home', name: 'Marker hut'});
  pocket.notificationsAllowed = true;
  await post('/sos', ben, {channel: 'call'});
  await until(() => expect(pocket.tray.size).toBeGreaterThan(0));
  const oldKey = device.secrets.get('storageKey');
  await openSheet();
  expect(await tally('On our server')).toEqual([
    'Latest position 1',
    'Friends and requests 1',
    'Reports 1',
    'Ski room points 1',
    'SOS calls 1',
  ]);
  expect(
    screen.getByRole('button', {name: 'Delete everything'}),
  ).toBeDisabled();
  await press('Export my data first');
  await until(() => expect(shareAsync).toHaveBeenCalled());

  await confirm();
  await screen.findByText('Your account is deleted');
  expect(await tally('What was erased')).toContain('Reports 1');
  expect((await server.call('GET', '/me', ana)).status).toBe(401);
  expect((await server.must('GET', '/friends', ben)).friends).toEqual([]);
  await expectErasedOnServer(ana);
  await expectOnlyMaps(runtime, ana);
  expect(phoneDump(runtime)).not.toContain(ben.user.id);
  await until(() =>
    expect([pocket.tray.size, pocket.tasks.size]).toEqual([0, 0]),
  );
  expect(runtime.guidance.store.getState()).toMatchObject({
    isRunning: false,
    plan: null,
  });
  expect(device.storageConfig.encryptionKey).not.toBe(oldKey);
  expect(device.storageConfig.encryptionKey).toBe(
    device.secrets.get('storageKey'),
  );

  await press('Done');
  await screen.findByRole('button', {name: 'Start'});
  expect((await startRuntime()).resorts.store.getState().pkg).not.toBeNull();
});

test('offline, the phone is wiped at once and the server follows after a restart, though the sign-in has expired', async () => {
  const {ana} = await twoFriends();
  const runtime = await phoneOf(ana);
  await server.stopAnswering();
  runtime.account.changeProfile({displayName: 'Unsent marker'});
  await openSheet();
  await screen.findByText(/^Our server cannot be reached/);
  await confirm();
  await screen.findByText(/may still hold your data/);
  await expectOnlyMaps(runtime, ana, ['owedErasures']);
  expect((await server.call('GET', '/me', ana)).status).toBe(200);

  await server.advanceClock(91 * DAY_MS);
  const restarted = await launchApp();
  await screen.findByText('Deletion is not finished yet');
  await server.resumeAnswering();
  await screen.findByText('Your account is deleted');
  await expectErasedOnServer(ana);
  await expectOnlyMaps(restarted, ana);
});

test('a lost reply and the retry are harmless', async () => {
  const {ana, ben} = await twoFriends();
  const runtime = await phoneOf(ana);
  await openSheet();
  await server.stopAnswering('lose_replies');
  await confirm();
  await screen.findByText('Deletion is not finished yet');
  await expectErasedOnServer(ana);
  await server.resumeAnswering();
  await screen.findByText(/nothing of your account is left/);
  await expectOnlyMaps(runtime, ana);
  expect((await server.call('GET', '/me', ben)).status).toBe(200);
});

test('someone whose sign-in has lapsed can still delete the account', async () => {
  const {ana} = await twoFriends();
  const runtime = await phoneOf(ana);
  await post('/auth/logout', ana);
  await screen.findByLabelText('User name');
  await press('Back');
  await openSheet('Delete account “ana.marker”');
  await screen.findByText('Delete the account “ana.marker”?');
  await confirm();
  await screen.findByText('Your account is deleted');
  await expectErasedOnServer(ana);
  await expectOnlyMaps(runtime, ana);
});

test('a phone whose sign-in has lapsed can be cleared alone', async () => {
  const {ana} = await twoFriends();
  const runtime = await phoneOf(ana);
  await post('/auth/logout', ana);
  await screen.findByLabelText('User name');
  await press('Back');
  await openSheet(/^Erase everything on this phone.*“ana.marker” stays/);
  await confirm('Erase everything');
  await screen.findByText('Your data is erased');
  await expectOnlyMaps(runtime, ana);
  expect(JSON.stringify(await server.dump())).toMatch(MARKER);
});

test('a lost phone cannot delete the account after a recovery, and says so', async () => {
  const {ana} = await twoFriends();
  const runtime = await phoneOf(ana);
  await server.stopAnswering();
  const recovered = await post(
    '/auth/recover',
    {},
    {...ana, password: 'a newer password'},
  );
  await openSheet();
  await confirm();
  await screen.findByText('Deletion is not finished yet');
  await server.resumeAnswering();
  await screen.findByText('Your account was not deleted');
  await press('Done');
  await expectOnlyMaps(runtime, ana);
  expect((await server.call('GET', '/me', recovered)).status).toBe(200);
});

test('an owed deletion spares the next account, goes before its sign-in, and survives a reinstall', async () => {
  const {ana, ben} = await twoFriends();
  const {account} = await phoneOf(ana, {mounted: false});
  await server.stopAnswering();
  account.erasure.deleteAccount();
  await account.erasure.settle();
  await quitApp();
  device.storage.clear();

  const reinstalled = (await startRuntime()).account;
  await reinstalled.erasure.settle();
  await server.resumeAnswering();
  await expect(reinstalled.signIn(ana)).rejects.toMatchObject({
    code: 'wrong_credentials',
  });
  await reinstalled.signIn(ben);
  expect(await reinstalled.call('getMe', {})).toEqual(ben.user);
  await expectErasedOnServer(ana);
});

test('a crash midway leaves all or nothing', async () => {
  const outcomes = new Set();
  for (let step = 0, hasCrashed = true; hasCrashed; step++) {
    // Once these are used up the process is gone, and it reaches the server no more.
    let writesLeft = Infinity;
    const mortal = (service, ...names) => ({
      ...service,
      ...Object.fromEntries(
        names.map(name => [
          name,
          (...args) => (writesLeft-- > 0 ? service[name](...args) : undefined),
        ]),
      ),
    });
    const ana = await server.register('Ana Marker');
    const secrets = createSecrets();
    const storage = createKeyValueStorage(secrets);
    const sockets = memorySockets();
    sockets.admit(ana.token);
    const api = createApi(server.url);
    const services = {
      sockets,
      api: {
        ...api,
        call: (...args) =>
          writesLeft === Infinity ? api.call(...args) : new Promise(() => {}),
      },
      secrets: mortal(secrets, 'set', 'remove'),
      storage: mortal(storage, 'set', 'remove', 'changeKey'),
    };
    const {account} = await phoneOf(ana, {mounted: false, services});
    // Every write at first, then a stride: the later ones differ only in their store.
    writesLeft = step < 4 ? step : (step - 3) * 9;
    account.erasure.deleteAccount();
    hasCrashed = writesLeft < 0;

    const restarted = await startRuntime();
    if (restarted.account.session.getState().user) {
      outcomes.add(`nothing at ${step}`);
      expect(restarted.planning.skiRoom.store.getState().items).toHaveLength(1);
      await restarted.account.call('getMe', {});
      restarted.account.erasure.deleteAccount();
    } else {
      outcomes.add('all');
    }
    await expectErasedOnServer(ana);
    await expectOnlyMaps(restarted, ana);
    await quitApp();
  }
  expect([...outcomes]).toEqual(['nothing at 0', 'all']);
});

test('replies that arrive after the wipe write nothing', async () => {
  const {ana} = await twoFriends();
  const real = createApi(server.url);
  const held = [];
  let gate = null;
  async function call(name, ...rest) {
    const answer = await real.call(name, ...rest);
    if (gate && name !== 'erase') {
      held.push(name);
      await gate.promise;
    }
    return answer;
  }
  const runtime = await phoneOf(ana, {services: {api: {...real, call}}});
  const {account, planning} = runtime;
  gate = {};
  gate.promise = new Promise(resolve => (gate.open = resolve));

  // A new connection makes every feature fetch again.
  await server.stopAnswering();
  await server.resumeAnswering();
  account.changeProfile({displayName: 'Late marker'});
  account.outbox.enqueue('postSos', {
    body: {clientId: randomUUID(), channel: 'call'},
  });
  const syncing = planning.skiRoom.sync();
  await until(() =>
    expect(held).toEqual(
      expect.arrayContaining(['getMe', 'updateMe', 'postSos']),
    ),
  );
  account.erasure.deleteAccount();
  await screen.findByText('Your account is deleted');
  gate.open();
  await Promise.all([syncing, account.outbox.flush()]);
  await expectErasedOnServer(ana);
  await expectOnlyMaps(runtime, ana);
});

test('the friend’s phone keeps nothing of a deleted person, whether it was connected or not', async () => {
  for (const isConnected of [true, false]) {
    const {ana, ben} = await twoFriends();
    pocket.notificationsAllowed = true;
    let runtime = await phoneOf(ben, {mounted: false, at: LANDMARKS.blueStart});
    await until(() => {
      const {friends, reports, sosAlerts} = runtime.stores.contents();
      expect(sosAlerts.alerts).toMatchObject([{displayName: 'Ana Marker'}]);
      expect(friends.friends).toMatchObject([
        {position: {userId: ana.user.id}},
      ]);
      expect(reports.reports).toMatchObject([{comment: 'Marker comment'}]);
    });
    await startGuidance(runtime, {
      kind: 'friend',
      id: ana.user.id,
      name: 'Ana Marker',
    });
    expect(runtime.stores.contents().guidance.trip.to.name).toMatch(MARKER);
    const shown = JSON.stringify(deviceData(runtime.account.phoneContents()));
    expectNoTrace(shown, ana);
    if (!isConnected) await quitApp();
    await server.must('DELETE', '/me', ana);
    if (!isConnected) runtime = await startRuntime();
    await until(() =>
      expectNoTrace(phoneDump(runtime) + JSON.stringify([...pocket.tray]), ana),
    );
    expect(runtime.planning.skiRoom.store.getState().items).toMatchObject([
      {name: 'Ben’s hut'},
    ]);
    runtime.account.signOut();
  }
});

describe('deleted on another device', () => {
  test('a connected phone wipes itself and says why', async () => {
    const {ana} = await twoFriends();
    const sockets = memorySockets();
    sockets.admit(ana.token);
    const runtime = await phoneOf(ana, {services: {sockets}});
    await openTab('Profile');
    await press(/^My data/);
    await screen.findByText('Sign-ins');
    sockets.send('session:ended', {reason: 'deleted'});
    await screen.findByText('Your account was deleted on another device');
    await press('Done');
    await expectOnlyMaps(runtime, ana);
  });

  test('a phone that was off wipes itself when it next connects, and says so even after a restart', async () => {
    const {ana} = await twoFriends();
    await phoneOf(ana, {mounted: false});
    await quitApp();
    await server.must('DELETE', '/me', ana);
    const {account} = await startRuntime();
    await until(() =>
      expect(account.erasure.store.getState().outcome).not.toBeNull(),
    );
    const runtime = await launchApp();
    await screen.findByText('Your account was deleted on another device');
    await press('Done');
    await expectOnlyMaps(runtime, ana);
  });
});

test('a guest can erase everything on the phone', async () => {
  const runtime = await openResort();
  runtime.planning.skiRoom.add('practice', 'Marker hut', LANDMARKS.village);
  runtime.language.choose('en');
  device.storage.set('forgotten.unreadable', 'marker');
  await openSheet('Erase everything on this phone');
  expect(await tally('On this phone')).toEqual(['Ski room points 1']);
  await confirm('Erase everything');
  await screen.findByText('Your data is erased');
  expect(storedBesidesStatus()).toEqual(['resorts']);
  expect(phoneDump(runtime)).not.toMatch(MARKER);
});

test('the sheet says which of a previous person’s changes go, and which stay', async () => {
  const {ana, ben} = await twoFriends();
  const runtime = await phoneOf(ana, {mounted: false});
  await server.stopAnswering();
  runtime.planning.skiRoom.add('practice', 'Marker hut', LANDMARKS.village);
  runtime.social.friends.remove(ben.user.id);
  runtime.account.signOut();
  await launchApp();
  await openSheet('Erase everything on this phone');
  expect(await tally('On this phone')).toEqual([
    'Unsent changes of someone who signed out 1',
  ]);
  expect(screen.getByText(/^1 change by someone who signed out/)).toBeTruthy();
});
