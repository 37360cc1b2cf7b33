import {outcomes, serverPerTest} from '../../../testing/server/harness';
import {DAY_MS, MINUTE_MS} from '../../shared/time/durations';
import {limitGuesses} from './guessing';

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
    ['अनिल', 'अनिल'],
    ['สมศักดิ์', 'สมศักดิ์'],
    ['İpek', 'ipek'],
  ])('takes the name %s', async (username, typedLater) => {
    const {user} = await register({username});
    expect((await login(typedLater, FORM.password)).user).toEqual(user);
  });

  it.each([
    ...['\u200b\u200b', '\u3164\u3164', '\u2800\u00ad', '\u0301\ufe0f'].map(
      displayName => [
        {displayName},
        'displayName: Remove the characters that cannot be shown.',
      ],
    ),
    ...['anna\u3164', 'anna\ufe0f', '\u0301anna'].map(username => [
      {username},
      'username: Use only letters, digits, dots, dashes and _.',
    ]),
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

describe('a new password', () => {
  const newPassword = 'spring slush';
  const erase = ({erasureKey}) =>
    server.attempt('erase', null, {body: {erasureKey}});
  const check = erasureKey =>
    server.ask('wasErased', null, {body: {erasureKey}});

  it.each([
    ['recover', ({recoveryCode}) => ({recoveryCode, password: newPassword})],
    ['changePassword', () => ({password: FORM.password, newPassword})],
  ])(
    'by %s leaves a lost phone nothing but the news of a deletion',
    async (name, secretsOf) => {
      const lost = await register();
      const body = {username: 'anna', ...secretsOf(lost)};
      const answers = await Promise.all(
        [1, 2].map(() => server.attempt(name, null, {body})),
      );
      const fresh = answers.filter(({code}) => !code);
      expect(fresh).toHaveLength(1);

      expect(await codeOf(lost)).toBe('unauthorized');
      const accountPart = lost.erasureKey.split('.')[0];
      for (const erasureKey of [lost.erasureKey, accountPart])
        expect((await erase({erasureKey})).code).toBe('erasure_key_replaced');
      expect(await check(lost.erasureKey)).toEqual({
        isErased: false,
        isReplaced: true,
      });
      expect((await login('anna', newPassword)).erasureKey).toBe(
        fresh[0].erasureKey,
      );

      expect((await erase(fresh[0])).status).toBe('erased');
      expect((await erase(lost)).status).toBe('gone');
      expect((await check(accountPart)).isErased).toBe(true);
    },
  );

  it('is not needed for a new recovery code, which ends only the old code', async () => {
    const anna = await register();
    const replace = password =>
      server.attempt('replaceRecoveryCode', anna, {body: {password}});
    const recover = ({recoveryCode}) =>
      server.attempt('recover', null, {
        body: {username: 'anna', recoveryCode, password: newPassword},
      });
    expect((await replace('wrong')).code).toBe('wrong_credentials');
    const replaced = await replace(FORM.password);

    expect(await codeOf(anna)).toBeUndefined();
    expect((await check(anna.erasureKey)).isReplaced).toBe(false);
    expect((await recover(anna)).code).toBe('wrong_recovery_code');
    expect((await recover(replaced)).user).toEqual(anna.user);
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

describe('limits on guessing', () => {
  const guess = (username, address, found, secret = 'password') =>
    limitGuesses(
      server.context,
      {secret, username, address},
      async () => found,
    ).catch(error => error.answer.code);

  async function wrongGuessesAllowed(count, targetOf) {
    let allowed = 0;
    for (let at = 0; at < count; at++) {
      if ((await guess(...targetOf(at), null)) === null) allowed++;
    }
    return allowed;
  }

  it('gives an address ten tries at a name, and the owner elsewhere is not locked out', async () => {
    expect(await wrongGuessesAllowed(15, () => ['anna', 'hotel'])).toBe(10);
    expect(await guess('anna', 'home', 'in')).toBe('in');
    expect(await guess('ben', 'hotel', 'in')).toBe('in');
  });

  it('caps tries at one name from many addresses, but leaves recovery open', async () => {
    expect(
      await wrongGuessesAllowed(105, at => ['anna', `address ${at}`]),
    ).toBe(100);
    expect(await guess('anna', 'home', 'in', 'recovery')).toBe('in');
  });

  it('slows an address that sprays names, while a resort behind it still signs in', async () => {
    await wrongGuessesAllowed(200, at => [`victim ${at}`, 'resort']);
    expect(await wrongGuessesAllowed(10, () => ['anna', 'resort'])).toBe(2);
    for (let skier = 0; skier < 15; skier++) {
      expect(await guess(`skier ${skier}`, 'resort', null)).toBeNull();
      expect(await guess(`skier ${skier}`, 'resort', 'in')).toBe('in');
    }
  });

  it('does not count correct sign-ins', async () => {
    for (let at = 0; at < 105; at++) {
      expect(await guess('anna', 'home', 'in')).toBe('in');
    }
  });

  it('forgets a count when its time is up, or with the account, and never holds a name or an address', async () => {
    const anna = await register();
    await wrongGuessesAllowed(10, () => ['anna', '192.0.2.1']);
    expect(await guess('anna', '192.0.2.1', 'in')).toBe('rate_limited');
    const stored = async () => (await server.dump()).tables.guesses;
    expect(JSON.stringify(await stored())).not.toMatch(/anna|192\.0/);
    server.clock.advance(15 * MINUTE_MS);
    expect(await guess('anna', '192.0.2.1', null)).toBeNull();

    await server.ask('deleteMe', anna);
    expect(await stored()).toMatchObject([{subject: ''}]);
    server.clock.advance(15 * MINUTE_MS);
    await server.upkeep();
    expect(await stored()).toEqual([]);
  });
});
