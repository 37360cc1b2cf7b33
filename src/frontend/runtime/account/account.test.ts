import {randomUUID} from 'node:crypto';
import {
  phoneDump,
  until,
  untilConnected,
} from '../../../../testing/phone/accounts';
import {device, reportNetwork} from '../../../../testing/phone/device';
import {
  openResort,
  serverForTests,
  startRuntime,
} from '../../../../testing/phone/launchApp';
import {memorySockets} from '../../../../testing/phone/memorySockets';
import {quitApp, settle} from '../../../../testing/phone/process';
import {accountPartOf} from '../../../shared/contracts/privacy';
import {deviceData} from '../../../shared/privacy/deviceData';
import {DAY_MS, HOUR_MS} from '../../../shared/time/durations';
import {createApi} from '../../services/api/api';
import {ApiFailure} from '../../services/api/ApiFailure';

const server = serverForTests();

async function signedIn(services = {}) {
  const ana = await server.register('Ana');
  const runtime = await openResort({mounted: false, services});
  runtime.account.begin(ana);
  await untilConnected(runtime);
  return {ana, runtime, account: runtime.account};
}

/** The real API, with calls to some endpoints passing through the test first. */
function apiWith(hooks) {
  const api = createApi(server.url);
  const call = (name, ...rest) => {
    const pass = () => api.call(name, ...rest);
    return hooks[name] ? hooks[name](pass) : pass();
  };
  return {api: {...api, call}};
}

const stored = async ({token}) =>
  (await server.must('GET', '/me/data', {token})).data;
const waiting = ({outbox}) => outbox.store.getState().entries;
const userOf = ({session}) => session.getState().user;

const feedback = (text = 'The map is missing a lift.') => ({
  body: {text, appVersion: '1.0.0', clientId: randomUUID()},
});
const report = () => ({
  params: {id: 'practice'},
  body: {
    targetType: 'lift',
    targetId: 'w104',
    condition: 'queue_long',
    clientId: randomUUID(),
  },
});
const sos = () => ({body: {clientId: randomUUID(), channel: 'call'}});

describe('the session', () => {
  test('survives a restart, with the token in the keychain only', async () => {
    const {ana} = await signedIn();
    const {account} = await startRuntime();
    expect(await account.call('getMe', {})).toEqual(ana.user);
    expect(device.secrets.get('token')).toBe(ana.token);
    expect(JSON.stringify([...device.storage])).not.toContain(ana.token);
  });

  test('is renewed after a day, even if the first reply is lost', async () => {
    const {ana, account} = await signedIn();
    account.session.setState({renewedAt: Date.now() - 2 * DAY_MS});
    let wasLost = false;
    await startRuntime(
      apiWith({
        async refresh(pass) {
          await pass();
          wasLost = true;
          throw new ApiFailure();
        },
      }),
    );
    await until(() => expect(wasLost).toBe(true));
    const restarted = await startRuntime();
    await until(() => expect(device.secrets.get('token')).not.toBe(ana.token));
    expect(await restarted.account.call('getMe', {})).toEqual(ana.user);
  });

  test('is not lost to a wrong password or to a server that is down', async () => {
    const {ana, account} = await signedIn();
    await expect(
      account.signIn({username: ana.username, password: 'wrong'}),
    ).rejects.toMatchObject({code: 'wrong_credentials'});
    await server.stopAnswering();
    await expect(account.call('getMe', {})).rejects.toMatchObject({
      code: 'offline',
    });
    expect(userOf(account)).toEqual(ana.user);
  });

  test('ignores what an uninstalled app left in the keychain', async () => {
    await signedIn();
    await quitApp();
    device.storage.clear();
    const {account} = await startRuntime();
    expect(userOf(account)).toBeNull();
    await until(() =>
      expect([...device.secrets.keys()]).toEqual(['storageKey']),
    );
  });

  test('a pause made offline holds against the server’s older profile', async () => {
    const {ana, runtime, account} = await signedIn();
    await server.stopAnswering();
    account.changeProfile({sharingPaused: true});
    runtime.preferences.change({level: 'expert'});
    await quitApp();
    await server.resumeAnswering();

    const restarted = (await startRuntime()).account;
    const seen = new Set([userOf(restarted).sharingPaused]);
    restarted.session.subscribe(({user}) => seen.add(user.sharingPaused));
    await until(async () =>
      expect(await server.must('GET', '/me', ana)).toMatchObject({
        sharingPaused: true,
        level: 'expert',
      }),
    );
    await until(() => expect(waiting(restarted)).toEqual([]));
    expect([...seen]).toEqual([true]);
  });
});

describe('a lost reply', () => {
  const form = {
    username: 'ana',
    password: 'fresh powder',
    displayName: 'Ana',
    level: 'beginner',
  };
  async function afterLostRegistration() {
    const {account} = await startRuntime();
    await server.stopAnswering('lose_replies');
    await expect(account.register(form)).rejects.toMatchObject({
      code: 'offline',
    });
    await server.resumeAnswering();
    return (await startRuntime()).account;
  }

  test.each(['register', 'signIn'])(
    'to a registration is made good by %s, with a code that works',
    async retry => {
      const account = await afterLostRegistration();
      await expect(
        account.register({...form, password: 'another one'}),
      ).rejects.toMatchObject({code: 'username_taken'});
      await account[retry](form);
      const recoveryCode = account.recovery.getState().code;
      await server.must('POST', '/auth/recover', {
        body: {...form, recoveryCode},
      });
    },
  );

  test('is not assumed for a name that is simply taken', async () => {
    await server.register('Ana', form);
    const {account} = await startRuntime();
    for (let attempt = 0; attempt < 2; attempt++)
      await expect(account.register(form)).rejects.toMatchObject({
        code: 'username_taken',
      });
  });
});

describe('signing out with no connection', () => {
  const leftWrites = account => deviceData(account.phoneContents()).leftWrites;
  async function leaveOffline(prepare = () => {}) {
    const {ana, runtime, account} = await signedIn();
    await prepare(ana, runtime);
    await server.stopAnswering();
    runtime.planning.skiRoom.add('practice', 'Chalet', {
      lat: 44.8123,
      lng: 6.25,
    });
    return {ana, runtime, account};
  }

  test('sends a removal and then revokes the token, unseen by the next person', async () => {
    const [ben, cleo] = [
      await server.register('Ben'),
      await server.register('Cléo'),
    ];
    const {ana, runtime, account} = await leaveOffline(ana =>
      server.befriend(ana, ben),
    );
    runtime.social.friends.remove(ben.user.id);
    account.changeProfile({level: 'expert'});
    account.signOut();
    account.begin(cleo);
    expect(leftWrites(account)).toHaveLength(3);
    await quitApp();

    await server.resumeAnswering();
    const next = await startRuntime();
    await until(() => expect(device.secrets.has('departures')).toBe(false));
    expect((await server.call('GET', '/me', ana)).status).toBe(401);
    expect((await server.must('GET', '/friends', ben)).friends).toEqual([]);
    expect((await server.dump()).tables.departure_points).toMatchObject([
      {user_id: ana.user.id},
    ]);
    expect(userOf(next.account)).toEqual(cleo.user);
    expect(phoneDump(next)).not.toMatch(new RegExp(`Chalet|${ana.user.id}`));
  });

  test.each([
    ['is deleted', ana => server.must('POST', '/erasures', {body: ana})],
    [
      'has waited 30 days',
      () => jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30 * DAY_MS),
    ],
  ])(
    'keeps what cannot be sent, but not the deletion key, until the account %s',
    async (_, end) => {
      const {ana, runtime, account} = await leaveOffline();
      account.signOut();
      await server.must('POST', '/auth/logout', ana);
      await server.resumeAnswering();
      await account.departures.settle();
      expect(leftWrites(account)).toMatchObject([{input: '(secret)'}]);
      // The first part is all of a key from release 1.0.0.
      expect(phoneDump(runtime)).not.toContain(accountPartOf(ana.erasureKey));

      await end(ana);
      await account.departures.settle();
      jest.restoreAllMocks();
      expect(phoneDump(runtime)).not.toMatch(
        new RegExp(`Chalet|${ana.user.id}`),
      );
    },
  );

  test.each([
    ['deletes their account', 'deleteAccount', 1],
    ['erases the phone', 'erasePhone', 0],
  ])(
    'still sends a removal after the next person %s',
    async (_, wipe, points) => {
      const [ben, cleo] = [
        await server.register('Ben'),
        await server.register('Cléo'),
      ];
      const {ana, runtime, account} = await leaveOffline(ana =>
        server.befriend(ana, ben),
      );
      runtime.social.friends.remove(ben.user.id);
      runtime.map.showOnly('first_aid');
      account.signOut();
      expect(runtime.map.focus.getState().category).toBeNull();
      if (wipe === 'deleteAccount') account.begin(cleo);
      account.outbox.enqueue('postFeedback', feedback('By the next person'));
      account.erasure[wipe]();
      expect(leftWrites(account)).toHaveLength(1 + points);
      expect(phoneDump(runtime)).not.toContain('By the next person');
      // The calls that have left must meet the dead line before it is mended.
      await settle();
      await quitApp();

      await server.resumeAnswering();
      const next = await startRuntime();
      await until(() => expect(device.secrets.has('departures')).toBe(false));
      expect((await server.call('GET', '/me', ana)).status).toBe(401);
      expect((await server.must('GET', '/friends', ben)).friends).toEqual([]);
      expect((await server.dump()).tables.departure_points).toHaveLength(
        points,
      );
      expect(waiting(next.account)).toEqual([]);
    },
  );

  test('hides what the person wrote as a guest, and still sends it with no name', async () => {
    const {account} = await openResort({mounted: false});
    await server.stopAnswering();
    account.outbox.enqueue('postFeedback', feedback('Written as a guest'));
    account.begin(await server.register('Ana'));
    account.signOut();
    expect(account.outbox.entries('postFeedback')).toEqual([]);
    await server.resumeAnswering();
    await account.departures.settle();
    expect((await server.dump()).tables.feedback).toMatchObject([
      {user_id: null},
    ]);
  });
});

describe('the outbox', () => {
  test('sends once across a lost reply and a restart, dated when it was written', async () => {
    const {ana, account} = await signedIn();
    await server.stopAnswering();
    expect(await account.outbox.submit('postReport', report())).toBe('waiting');
    account.outbox.store.setState(({entries}) => ({
      entries: entries.map(e => ({...e, writtenAt: e.writtenAt - HOUR_MS})),
    }));
    await server.stopAnswering('lose_replies');
    await account.outbox.flush();
    expect(waiting(account)).toHaveLength(1);
    await quitApp();
    await server.resumeAnswering();

    const restarted = await startRuntime();
    await until(() => expect(waiting(restarted.account)).toEqual([]));
    const {reports} = await stored(ana);
    expect(reports).toHaveLength(1);
    const ageMs = Date.now() - Date.parse(reports[0].createdAt);
    expect(Math.round(ageMs / HOUR_MS)).toBe(1);
  });

  test('keeps posts through a 401, and never sends them as someone else', async () => {
    const {ana, account} = await signedIn();
    const reasons = [];
    account.onSignOut(reason => reasons.push(reason));
    await server.stopAnswering();
    account.outbox.enqueue('postReport', report());
    await server.must('POST', '/auth/logout', ana);
    await server.resumeAnswering();
    await until(() => expect(userOf(account)).toBeNull());

    const ben = await server.register('Ben');
    await account.signIn(ben);
    await account.outbox.flush();
    expect(reasons).toEqual(['lapsed', 'left']);
    expect((await stored(ben)).reports).toEqual([]);
    expect(account.outbox.entries('postReport')).toEqual([]);
    expect(JSON.stringify(deviceData(account.phoneContents()))).not.toContain(
      ana.user.id,
    );

    account.signOut();
    await account.signIn(ana);
    await until(() => expect(waiting(account)).toEqual([]));
    expect((await account.call('getMyData', {})).data.reports).toHaveLength(1);
  });

  test('a guest’s post stays anonymous after signing in', async () => {
    const {account} = await openResort({mounted: false});
    await server.stopAnswering();
    await account.outbox.submit('postFeedback', feedback('Written as a guest'));
    const ana = await server.register('Ana');
    account.begin(ana);
    await server.resumeAnswering();
    await until(() => expect(waiting(account)).toEqual([]));
    expect(JSON.stringify(await server.dump())).toContain('Written as a guest');
    expect((await stored(ana)).feedback).toEqual([]);
  });

  test('a form hears a refusal at once, and a later one is kept until dismissed', async () => {
    const {account} = await signedIn();
    expect(await account.outbox.submit('postReport', report())).toBe('sent');
    await expect(
      account.outbox.submit('postReport', report()),
    ).rejects.toMatchObject({code: 'report_too_soon'});
    expect(waiting(account)).toEqual([]);

    account.outbox.enqueue('postReport', report());
    expect(await account.outbox.submit('postFeedback', feedback())).toBe(
      'sent',
    );
    const {outbox} = (await startRuntime()).account;
    const [refused] = outbox.entries('postReport');
    expect(refused.refusal).toBe('report_too_soon');
    outbox.dismiss(refused.id);
    expect(outbox.entries('postReport')).toEqual([]);
  });

  test('a form is let go when the server hangs, and its post stays queued', async () => {
    const {outbox} = (
      await startRuntime(apiWith({postFeedback: () => new Promise(() => {})}))
    ).account;
    const timers = jest.spyOn(globalThis, 'setTimeout');
    const submitting = outbox.submit('postFeedback', feedback());
    const [[giveUp]] = timers.mock.calls;
    timers.mockRestore();
    giveUp();
    expect(await submitting).toBe('waiting');
    expect(outbox.entries('postFeedback')).toHaveLength(1);
  });

  test('an SOS passes a post that hangs', async () => {
    const {ana, account} = await signedIn(
      apiWith({postFeedback: () => new Promise(() => {})}),
    );
    account.outbox.enqueue('postFeedback', feedback());
    expect(await account.outbox.submit('postSos', sos())).toBe('sent');
    expect((await stored(ana)).sosEvents).toHaveLength(1);
  });

  test('a server fault holds back only its own kind of write, which is kept', async () => {
    const fault = new ApiFailure({code: 'internal', message: ''});
    const {account} = await signedIn(
      apiWith({postFeedback: () => Promise.reject(fault)}),
    );
    account.outbox.enqueue('postFeedback', feedback());
    expect(await account.outbox.submit('postReport', report())).toBe('sent');
    expect(waiting(account)).toMatchObject([
      {name: 'postFeedback', refusal: null},
    ]);
  });

  test('a write replaced while on its way is followed by its replacement', async () => {
    const {ana, account} = await signedIn();
    account.changeProfile({displayName: 'First'});
    account.changeProfile({displayName: 'Second'});
    expect(waiting(account)).toHaveLength(1);
    await until(() => expect(waiting(account)).toEqual([]));
    expect((await server.must('GET', '/me', ana)).displayName).toBe('Second');
    expect(userOf(account).displayName).toBe('Second');
  });

  test.each([
    [
      'a fix',
      ({position}) =>
        position.receive({lat: 45, lng: 6, accuracyM: 5, at: Date.now()}),
    ],
    ['a regained network', () => [false, true].forEach(reportNetwork)],
  ])('with timers paused, %s sends what waits', async (_, wake) => {
    let isDown = true;
    const runtime = await startRuntime(
      apiWith({
        postSos: pass => (isDown ? Promise.reject(new ApiFailure()) : pass()),
      }),
    );
    const {outbox} = runtime.account;
    const timers = jest.spyOn(globalThis, 'setTimeout').mockReturnValue(0);
    expect(await outbox.submit('postSos', sos())).toBe('waiting');
    timers.mockRestore();

    isDown = false;
    const sent = new Promise(resolve => outbox.onOutcome('postSos', resolve));
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5000);
    wake(runtime);
    clock.mockRestore();
    expect(await sent).toMatchObject({refusal: null});
  });
});

describe('the connection', () => {
  test('drops malformed events, and watches the resort again after a cut', async () => {
    const sockets = memorySockets();
    const watched = [];
    sockets.heard.on('resort:watch', ({resortId}) => watched.push(resortId));
    const runtime = await openResort({mounted: false, services: {sockets}});
    const ana = await server.register('Ana');
    sockets.admit(ana.token);
    runtime.account.begin(ana);
    await untilConnected(runtime);

    const {realtime} = runtime.account;
    const gone = [];
    realtime.on('friend:gone', payload => gone.push(payload));
    const userId = randomUUID();
    sockets.send('friend:gone', {userId: 42});
    sockets.send('friend:gone', {userId});
    expect(gone).toEqual([{userId}]);

    watched.length = 0;
    sockets.cut();
    expect(await realtime.emit('report:confirm', {id: userId})).toBeNull();
    await untilConnected(runtime);
    expect(watched).toEqual(['practice']);
  });
});
