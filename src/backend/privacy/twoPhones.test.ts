// A model test: two people share two phones, and anything may happen in any order.
import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {backUp} from '../../../testing/server/databases';
import {serverPerTest} from '../../../testing/server/harness';
import {simulatedPhone} from '../../../testing/simulatedPhone';
import {exportDocument} from '../../shared/contracts/exportDocument';
import {accountPartOf} from '../../shared/contracts/privacy';

const RUNS = Number(process.env.SKI_GUIDE_TEST_RUNS ?? 3);
const STEPS = 90;

const server = serverPerTest();
const reached = new Set();

/** Every account that either person has had, as the server last described it. */
let accounts;
let phones, restore, stranger, signedOutTokens;

function newAccount(person) {
  const number = accounts.length + 1;
  const username = `marker${number}-${person}`;
  const spot = {lat: 44.81 + number / 1e4 + 1.357e-6, lng: 6.25};
  spot.lat = Number(spot.lat.toFixed(9));
  const account = {
    person,
    username,
    spot,
    password: 'first password',
    markers: [username, `${spot.lat}`],
  };
  accounts.push(account);
  return account;
}

function onAnswer(name, {body}, answer) {
  const account = accounts.find(
    each =>
      each.username === answer?.user?.username ||
      (body?.erasureKey && accountPartOf(body.erasureKey) === each.accountPart),
  );
  if (!account) return;
  if (answer.token) account.markers.push(answer.token);
  if (answer.recoveryCode) {
    const {user, recoveryCode, erasureKey} = answer;
    const password = body.newPassword ?? body.password;
    const accountPart = accountPartOf(erasureKey);
    Object.assign(account, {
      id: user.id,
      password,
      recoveryCode,
      erasureKey,
      accountPart,
    });
    account.markers.push(user.id, accountPart);
  }
  if (name === 'erase' && answer.status === 'erased') {
    account.isErased = true;
    account.wasErasedByOldKey = body.erasureKey !== account.erasureKey;
  }
  if (answer.status === 'gone' || answer.isErased) account.wasCalledGone = true;
}

const holderOf = ({app}) => {
  const {user, lapsed} = app.account.session.getState();
  return accounts.find(({id}) => id && id === (user ?? lapsed)?.id);
};
const isSignedIn = ({app}) => app.account.session.getState().user !== null;
const livingAccountOf = person =>
  accounts.find(
    each => each.person === person && each.id && !each.isErased && !each.isLost,
  );
const markersIn = (value, {markers}) => {
  const text = JSON.stringify(value);
  return markers.filter(marker => text.includes(marker));
};

/** Sets a password by one of the three forms, and tries again if the reply is lost. */
async function setPassword(phone, account, name, body, isReplyLost) {
  const submit = () => phone.app.account[name](body);
  if (isReplyLost) {
    phone.losesReplyTo = name;
    await expect(submit()).rejects.toMatchObject({code: 'offline'});
    await phone.idle();
    await phone.start();
    reached.add('lost reply');
  }
  await submit();
  expect(holderOf(phone)).toBe(account);
  expect(phone.app.account.recovery.getState().code).toBe(account.recoveryCode);
}

const ACTIONS = {
  async enter(phone, person, isReplyLost) {
    const known = livingAccountOf(person);
    if (known) return phone.app.account.signIn(known);
    const account = newAccount(person);
    const {username, password} = account;
    const body = {username, password, displayName: username, level: 'expert'};
    await setPassword(phone, account, 'register', body, isReplyLost);
  },
  async recover(phone, person, isReplyLost) {
    const account = livingAccountOf(person);
    const {username, recoveryCode} = account;
    await setPassword(
      phone,
      account,
      'recover',
      {username, recoveryCode, password: randomUUID()},
      isReplyLost,
    );
  },
  async changePassword(phone, _, isReplyLost) {
    const account = holderOf(phone);
    const {username, password} = account;
    await setPassword(
      phone,
      account,
      'changePassword',
      {username, password, newPassword: randomUUID()},
      isReplyLost,
    );
  },
  write(phone, _, sharingPaused) {
    const {account, planning, map, social} = phone.app;
    const {username, spot} = holderOf(phone);
    planning.skiRoom.add('practice', username, spot);
    const camera = {...spot, zoom: 15, bearingDeg: 0, pitchDeg: 0};
    map.lastView.setState({
      view: {resortId: 'practice', camera, isFollowing: true, at: 0},
    });
    account.changeProfile({sharingPaused});
    social[sharingPaused ? 'block' : 'unblock'](stranger.user.id);
    if (!isSignedIn(phone)) return;
    account.outbox.enqueue('postSos', {
      body: {...spot, channel: 'call', clientId: randomUUID()},
    });
  },
  signOut(phone) {
    signedOutTokens.push([phone, phone.secrets.get('token')]);
    phone.app.account.signOut();
  },
  async lapse(phone) {
    await server.attempt('logout', {token: phone.secrets.get('token')});
  },
  deleteAccount(phone, _, isReplyLost) {
    phone.losesReplyTo = isReplyLost ? 'erase' : null;
    phone.app.account.erasure.deleteAccount();
  },
  leaveOffline(phone, ...choices) {
    for (const name of ['goOffline', 'write', 'signOut'])
      ACTIONS[name](phone, ...choices);
  },
  clearPhone: phone => phone.app.account.erasure.erasePhone(),
  goOffline: phone => void (phone.isOnline = false),
  goOnline: phone => void (phone.isOnline = true),
  restart: phone => phone.start(),
  backUp: async () => void (restore = await backUp(server.db)),
  async restore() {
    const protections = async () => {
      const {users, blocks, erasure_keys} = (await server.dump()).tables;
      return users.map(
        ({id, password_hash, recovery_code_hash, sharing_paused}) => ({
          ...{id, password_hash, recovery_code_hash, sharing_paused},
          blocks: blocks.filter(row => row.user_id === id),
          key: erasure_keys.find(row => row.user_id === id),
        }),
      );
    };
    const before = await protections();
    await restore();
    await server.restart();
    const after = await protections();
    expect(before).toEqual(expect.arrayContaining(after));
    for (const account of accounts)
      account.isLost = !after.some(({id}) => id === account.id);
    if (after.length > 1) reached.add('restore');
  },
};

const canEnter = phone => phone.isOnline && !isSignedIn(phone);

/** A step that the app does not offer at that moment is skipped. */
const NEEDS = {
  enter: canEnter,
  recover: (phone, person) => canEnter(phone) && livingAccountOf(person),
  changePassword: phone => phone.isOnline && isSignedIn(phone),
  write: holderOf,
  deleteAccount: holderOf,
  signOut: isSignedIn,
  leaveOffline: isSignedIn,
  lapse: isSignedIn,
  clearPhone: phone => !isSignedIn(phone),
  goOffline: phone => phone.isOnline,
  goOnline: phone => !phone.isOnline,
};

const WEIGHTS = {
  enter: 7,
  write: 4,
  signOut: 2,
  goOnline: 5,
  leaveOffline: 2,
  recover: 2,
  backUp: 2,
  deleteAccount: 2,
};
const step = fc.tuple(
  fc.constantFrom(
    ...Object.keys(ACTIONS).flatMap(name =>
      Array(WEIGHTS[name] ?? 1).fill(name),
    ),
  ),
  fc.constantFrom(0, 1),
  fc.constantFrom('ana', 'ben'),
  fc.boolean(),
);

async function expectNoLeak() {
  const dump = await server.dump();
  for (const account of accounts) {
    const exists = dump.tables.users.some(({id}) => id === account.id);
    expect(exists && account.wasCalledGone, 'told "gone"').toBeFalsy();
    expect(account.wasErasedByOldKey).toBeFalsy();
    if (account.isErased || account.wasCalledGone)
      expect(markersIn(dump, account)).toEqual([]);
    for (const row of [
      ...dump.tables.departure_points,
      ...dump.tables.sos_events,
    ]) {
      if (markersIn(row, account).length > 0)
        expect(row.user_id).toBe(account.id);
    }
  }

  for (const phone of phones) {
    const {account, stores} = phone.app;
    const onServer = await account.call('getMyData', {}).catch(() => null);
    const exported = exportDocument(onServer, account.phoneContents(), 0);
    const shown = [
      exported,
      {...stores.contents(), outbox: account.phoneContents().outbox},
    ];
    for (const other of accounts.filter(each => each !== holderOf(phone)))
      expect(markersIn(shown, other), 'shown to another').toEqual([]);
    if (exported.phone.leftWrites.length > 0) reached.add('left writes');
    if (!phone.isOnline) continue;

    const stored = [[...phone.storage], [...phone.secrets], stores.contents()];
    for (const erased of accounts.filter(({isErased}) => isErased)) {
      expect(markersIn(stored, erased), 'left after a deletion').toEqual([]);
      reached.add('deletion');
    }
    for (const [, token] of signedOutTokens.filter(([on]) => on === phone))
      expect((await server.attempt('getMe', {token})).code).toBe(
        'unauthorized',
      );
  }
}

const runs = fc.sample(fc.array(step, {minLength: STEPS, maxLength: STEPS}), {
  seed: 18,
  numRuns: RUNS,
  unbiased: true,
});

it.each(runs.map((steps, run) => [run, steps]))(
  'run %i shows nobody another’s data, and leaves nothing of a deleted account',
  async (_, steps) => {
    [accounts, signedOutTokens, stranger] = [[], [], await server.skier()];
    restore = await backUp(server.db);
    phones = [0, 1].map(() => simulatedPhone(server, onAnswer));
    const [practice] = (await server.ask('listResorts')).filter(
      ({id}) => id === 'practice',
    );
    const done = [];
    onTestFailed(() => console.log(done.join('\n')));
    try {
      for (const phone of phones) {
        await phone.start();
        await phone.app.resorts.open(practice);
      }
      for (const [action, at, person, flag] of steps) {
        if (NEEDS[action] && !NEEDS[action](phones[at], person)) continue;
        done.push(`${action} on phone ${at}: ${person}, ${flag}`);
        await ACTIONS[action](phones[at], person, flag);
        // The phone that acted, so that its news is out, and then both.
        await phones[at].reconnect();
        phones[at].losesReplyTo = null;
        await Promise.all(phones.map(phone => phone.reconnect()));
        await expectNoLeak();
      }
    } finally {
      phones.forEach(phone => phone.quit());
    }
  },
  // Thousands of calls in turn, each of which waits for a core on a busy machine.
  180_000,
);

it('has met each kind of trouble', () => {
  expect([...reached].sort()).toEqual([
    'deletion',
    'left writes',
    'lost reply',
    'restore',
  ]);
});
