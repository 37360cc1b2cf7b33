import {outcomes, serverPerTest} from '../../../testing/server/harness';
import {DAY_MS} from '../../shared/time/durations';

const server = serverPerTest();

const FORM = {
  username: 'anna',
  password: 'fresh powder',
  displayName: 'Anna',
  level: 'beginner',
};
const register = fields =>
  server.attempt('register', null, {body: {...FORM, ...fields}});
const login = (username, password) =>
  server.attempt('login', null, {body: {username, password}});
const codeOf = async caller => (await server.attempt('getMe', caller)).code;

describe('registering', () => {
  it('signs the user in, and stores no secret in the clear', async () => {
    const {token, user, recoveryCode, erasureKey} = await register({
      displayName: ' Anna ',
    });
    expect(await server.ask('getMe', {token})).toEqual(user);
    expect(user).toMatchObject({
      displayName: 'Anna',
      level: 'beginner',
      sharingPaused: false,
    });
    expect(user.inviteCode).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);

    const stored = JSON.stringify(await server.dump());
    expect(stored).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
    for (const secret of [
      token,
      erasureKey,
      recoveryCode.replaceAll('-', ''),
      FORM.password,
    ]) {
      expect(stored).not.toContain(secret);
    }
  });

  it('treats a name as one however its case and accents are typed', async () => {
    const names = ['Hélène', 'HÉLÈNE ', 'hélène'.normalize('NFD')];
    const answers = await Promise.all(
      names.map(username => register({username})),
    );
    expect(outcomes(answers)).toEqual({ok: 1, username_taken: 2});
    expect((await login('héLène', FORM.password)).user.username).toBe('hélène');
  });

  it.each([
    [{displayName: 'A'}, 'displayName: Use 2 to 30 characters.'],
    [
      {displayName: 'An\u0000na'},
      'displayName: Remove the characters that cannot be shown.',
    ],
    [
      {username: 'anna@example.com'},
      'username: Use only letters, digits, dots, dashes and _.',
    ],
    [{password: 'short'}, 'password: Use 8 to 128 characters.'],
    [{password: 12345678}, 'password: Expected string.'],
    [{level: undefined}, 'level: Fill this in.'],
  ])('names the field at fault in %j', async (fields, message) => {
    expect(await register(fields)).toEqual({
      code: 'invalid_input',
      field: Object.keys(fields)[0],
      message,
    });
  });
});

describe('a sign-in', () => {
  it('answers alike to a wrong password and an unknown name', async () => {
    await register();
    const wrong = await login('anna', 'wrong');
    expect(wrong.code).toBe('wrong_credentials');
    expect(await login('nobody', 'wrong')).toEqual(wrong);
  });

  it('ends on one device at once, socket included, and goes on on another', async () => {
    const phone = await register();
    const tablet = await login('anna', FORM.password);
    const [onPhone, onTablet] = await Promise.all(
      [phone, tablet].map(server.listen),
    );
    await server.ask('logout', phone);

    expect(await onPhone.hears('session:ended')).toEqual({
      reason: 'signed_out',
    });
    await onPhone.closes();
    await onTablet.drain();
    expect([await codeOf(phone), await codeOf(tablet)]).toEqual([
      'unauthorized',
      undefined,
    ]);
  });

  it('survives a lost renewal, and drops the old token once the new is used', async () => {
    const old = await server.skier();
    const lost = await server.ask('refresh', old);
    const renewed = await server.ask('refresh', old);
    expect(await codeOf(renewed)).toBeUndefined();
    expect([await codeOf(old), await codeOf(lost)]).toEqual([
      'unauthorized',
      'unauthorized',
    ]);
  });

  it('expires 90 days after its last renewal, closing its socket', async () => {
    const [idle, active] = await server.skiers(2);
    const socket = await server.listen(idle);
    server.clock.advance(89 * DAY_MS);
    const renewed = await server.ask('refresh', active);
    server.clock.advance(DAY_MS);
    expect([await codeOf(idle), await codeOf(renewed)]).toEqual([
      'unauthorized',
      undefined,
    ]);
    await server.upkeep();
    await socket.closes();
  });
});

describe('recovery', () => {
  it('sets a new password once per code, and signs out every device', async () => {
    const old = await register();
    const socket = await server.listen(old);
    const recoveryCode = old.recoveryCode.toLowerCase().replaceAll('-', ' ');
    const body = {username: 'anna', recoveryCode, password: 'spring slush'};
    const recovered = await server.ask('recover', null, {body});

    await socket.closes();
    expect([await codeOf(old), await codeOf(recovered)]).toEqual([
      'unauthorized',
      undefined,
    ]);
    expect((await login('anna', FORM.password)).code).toBe('wrong_credentials');
    expect((await login('anna', 'spring slush')).user.id).toBe(old.user.id);
    expect((await server.attempt('recover', null, {body})).code).toBe(
      'wrong_recovery_code',
    );
    expect(recovered.recoveryCode).not.toBe(old.recoveryCode);
  });
});

describe('the profile', () => {
  it('changes only what may be changed', async () => {
    const skier = await server.skier();
    const before = await server.ask('updateMe', skier, {body: {}});
    const change = {displayName: 'Ben', level: 'expert', rulesAccepted: true};
    const body = {...change, inviteCode: 'AAAAAAAA', passwordHash: '', id: '1'};
    expect(await server.ask('updateMe', skier, {body})).toEqual({
      ...before,
      ...change,
    });
  });
});

describe('guessing over HTTP', () => {
  const loginFrom = async (address, password) => {
    const body = {username: 'anna', password};
    return server.call('POST', '/auth/login', {
      body,
      headers: {'x-forwarded-for': address},
    });
  };
  const guessTwelve = addressOf =>
    Promise.all(
      Array.from(
        {length: 12},
        async (_, at) => (await loginFrom(addressOf(at), 'guess')).body,
      ),
    );

  it('is cut off, whatever address a client claims', async () => {
    await register();
    expect(outcomes(await guessTwelve(at => `192.0.2.${at}`))).toEqual({
      wrong_credentials: 10,
      rate_limited: 2,
    });
    const {status, headers, body} = await loginFrom(
      '192.0.2.99',
      FORM.password,
    );
    expect([status, headers['retry-after']]).toEqual([
      429,
      String(body.retryAfterS),
    ]);
  });

  it('is counted by the real client behind a trusted proxy', async () => {
    await server.restart({
      environment: {SKI_GUIDE_TRUSTED_PROXIES: '127.0.0.1'},
    });
    await register();
    await guessTwelve(() => '192.0.2.1');
    expect((await loginFrom('192.0.2.1', FORM.password)).status).toBe(429);
    expect((await loginFrom('192.0.2.2', FORM.password)).status).toBe(200);
  });
});
