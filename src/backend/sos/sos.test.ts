import {randomUUID} from 'node:crypto';
import {
  afterMorning,
  IN_VILLAGE,
  MORNING,
  OPERATOR,
  serverPerTest,
} from '../../../testing/server/harness';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../shared/time/durations';

const server = serverPerTest();

const sos = (sender, fields) =>
  server.attempt('postSos', sender, {body: {channel: 'call', ...fields}});
const alertsOf = user => server.ask('listSosAlerts', user);

describe('an SOS', () => {
  it('reaches friends now or on their next connection, even while paused and far away', async () => {
    const [anna, online, offline] = await server.friends(
      'Anna',
      'Online',
      'Offline',
    );
    await server.ask('updateMe', anna, {body: {sharingPaused: true}});
    const [atOnline, atStranger] = await Promise.all(
      [online, await server.skier()].map(server.listen),
    );
    const place = {lat: 47.5, lng: 9, accuracyM: 400};
    expect(
      await sos(anna, {...place, ageMs: MINUTE_MS, fixAgeMs: MINUTE_MS}),
    ).toMatchObject({friendsAlerted: 2});

    const alert = await atOnline.hears('sos:alert');
    expect(alert).toMatchObject({
      ...place,
      displayName: 'Anna',
      at: afterMorning(-MINUTE_MS),
      fixAt: afterMorning(-2 * MINUTE_MS),
    });
    server.clock.advance(HOUR_MS);
    expect(await (await server.listen(offline)).hears('sos:alert')).toEqual(
      alert,
    );
    await atStranger.drain();
    expect(atStranger.heard('sos:alert')).toEqual([]);
  });

  it('is ended only by its sender, with those before it, and then moves no more', async () => {
    const [anna, ben] = await server.friends('Anna', 'Ben');
    const ids = [randomUUID(), randomUUID(), randomUUID()];
    for (const clientId of ids) {
      await sos(anna, {clientId, lat: 47.5, lng: 9});
      server.clock.advance(MINUTE_MS);
    }
    const standing = async () =>
      (await server.ask('listMySos', anna)).map(({id}) => id);
    await server.ask('markSafe', ben, {params: {id: ids[2]}});
    await server.ask('markSafe', anna, {params: {id: randomUUID()}});
    expect(await standing()).toEqual([...ids].reverse());

    await server.ask('markSafe', anna, {params: {id: ids[1]}});
    server.clock.advance(MINUTE_MS);
    await server.ask('markSafe', anna, {params: {id: ids[1]}});
    await sos(anna, {clientId: ids[1], lat: 46, lng: 9});
    expect(await standing()).toEqual([ids[2]]);
    const ended = {lat: 47.5, safeAt: afterMorning(3 * MINUTE_MS)};
    expect(await alertsOf(ben)).toMatchObject([{safeAt: null}, ended, ended]);
  });

  it('goes out without a position, and then moves only to newer ones', async () => {
    const [anna, ben] = await server.friends('Anna', 'Ben');
    const clientId = randomUUID();
    await sos(anna, {clientId});
    expect(await alertsOf(ben)).toMatchObject([
      {id: clientId, lat: null, fixAt: null},
    ]);
    server.clock.advance(MINUTE_MS);
    await sos(anna, {clientId, ...IN_VILLAGE});
    await sos(anna, {clientId, lat: 1, lng: 1, fixAgeMs: HOUR_MS});
    await sos(anna, {clientId});
    expect(await alertsOf(ben)).toMatchObject([{...IN_VILLAGE, at: MORNING}]);
    expect((await sos(anna, {lat: 45})).code).toBe('invalid_input');
  });

  it('is not shown to later or former friends, or after 24 hours', async () => {
    const [anna, ben, former] = await server.friends('Anna', 'Ben', 'Former');
    await sos(anna, IN_VILLAGE);
    server.clock.advance(1);
    const later = await server.skier();
    await server.befriend(anna, later);
    await server.ask('removeFriend', anna, {params: {userId: former.user.id}});
    expect([await alertsOf(later), await alertsOf(former)]).toEqual([[], []]);
    expect(await alertsOf(ben)).toHaveLength(1);
    server.clock.advance(DAY_MS);
    expect(await sos(anna, {ageMs: DAY_MS})).toMatchObject({friendsAlerted: 0});
    expect(await alertsOf(ben)).toEqual([]);
  });
});

describe('a guest', () => {
  it('sends an SOS and feedback once each, stored with no identifier', async () => {
    const clientId = randomUUID();
    const feedback = {clientId, text: 'More huts, please', appVersion: '1.0.0'};
    for (let attempt = 0; attempt < 2; attempt++) {
      await sos(null, {...IN_VILLAGE, clientId});
      await server.ask('postFeedback', null, {body: feedback});
    }
    const {tables} = await server.dump();
    expect([...tables.sos_events, ...tables.feedback]).toMatchObject([
      {user_id: null},
      {user_id: null},
    ]);
    expect(await server.ask('listFeedback', OPERATOR)).toMatchObject([
      {text: feedback.text},
    ]);
    expect(
      await server.ask('listFeedback', OPERATOR, {query: {before: MORNING}}),
    ).toEqual([]);
  });

  it('is not what someone with a lapsed token becomes, so their friends are not skipped', async () => {
    expect((await sos({token: 'lapsed'})).code).toBe('unauthorized');
  });
});
