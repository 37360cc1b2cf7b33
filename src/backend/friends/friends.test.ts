import {
  afterMorning,
  IN_VILLAGE,
  MORNING,
  outcomes,
  serverPerTest,
} from '../../../testing/server/harness';
import {DAY_MS, MINUTE_MS} from '../../shared/time/durations';
import {friendPresence} from '../../shared/rules/friends';

const server = serverPerTest();

const invite = (from, to, inviteCode = to.user.inviteCode) =>
  server.attempt('requestFriend', from, {body: {inviteCode}});
const answer = (name, by, {id}) => server.attempt(name, by, {params: {id}});
const about = ({user}) => ({params: {userId: user.id}});
const listOf = user => server.ask('listFriends', user);
const share = (user, fields) =>
  server.attempt('sharePosition', user, {body: {...IN_VILLAGE, ...fields}});
const pause = (user, sharingPaused) =>
  server.ask('updateMe', user, {body: {sharingPaused}});
const NOBODY = {friends: [], requests: []};

describe('a request', () => {
  it('acceptance check 5: once accepted, lets each see the other', async () => {
    const [anna, ben] = [await server.skier('Anna'), await server.skier('Ben')];
    const [atAnna, atBen] = await Promise.all([anna, ben].map(server.listen));
    const typed = ben.user.inviteCode.toLowerCase().replace(/^.{4}/, '$& ');
    const request = await invite(anna, ben, typed);

    const incoming = await atBen.hears('friend:request');
    expect(incoming).toMatchObject({
      id: request.id,
      direction: 'incoming',
      displayName: 'Anna',
      expiresAt: afterMorning(7 * DAY_MS),
    });
    expect((await listOf(ben)).requests).toEqual([incoming]);
    expect((await listOf(anna)).requests).toMatchObject([
      {direction: 'outgoing', displayName: 'Ben'},
    ]);

    expect(await answer('acceptFriend', ben, request)).toMatchObject({
      displayName: 'Anna',
    });
    expect(await atAnna.hears('friend:changed')).toMatchObject({
      displayName: 'Ben',
    });
    atAnna.socket.emit('position:update', {...IN_VILLAGE, at: MORNING});
    atBen.socket.emit('position:update', {
      ...IN_VILLAGE,
      at: Date.parse(MORNING),
    });
    expect(await atBen.hears('friend:position')).toEqual({
      ...IN_VILLAGE,
      userId: anna.user.id,
      at: MORNING,
    });
    expect((await atAnna.hears('friend:position')).userId).toBe(ben.user.id);
  });

  it('is harmless to repeat, and two that cross make friends', async () => {
    const [anna, ben] = await server.skiers(2);
    const request = await invite(anna, ben);
    expect(await invite(anna, ben)).toEqual(request);
    expect(await invite(ben, anna)).toEqual({
      id: request.id,
      state: 'accepted',
    });
    expect((await answer('acceptFriend', ben, request)).userId).toBe(
      anna.user.id,
    );
    expect((await invite(anna, ben)).code).toBe('already_friends');
    expect((await invite(anna, anna)).code).toBe('own_invite_code');
  });

  it('can be answered only by the one who was asked, and only once', async () => {
    const [anna, ben] = await server.skiers(2);
    const request = await invite(anna, ben);
    const atAnna = await server.listen(anna);
    expect((await answer('acceptFriend', anna, request)).code).toBe(
      'not_found',
    );
    await answer('declineFriend', ben, request);
    expect(await atAnna.hears('friend:gone')).toEqual({userId: ben.user.id});
    expect((await answer('acceptFriend', ben, request)).code).toBe('not_found');
    expect([await listOf(anna), await listOf(ben)]).toEqual([NOBODY, NOBODY]);
  });

  it('waits for the next connection, and expires after 7 days', async () => {
    const [anna, ben] = await server.skiers(2);
    const request = await invite(anna, ben);
    server.clock.advance(7 * DAY_MS - 1);
    expect((await (await server.listen(ben)).hears('friend:request')).id).toBe(
      request.id,
    );
    server.clock.advance(1);
    expect(await listOf(ben)).toEqual(NOBODY);
    expect((await answer('acceptFriend', ben, request)).code).toBe(
      'request_expired',
    );
    expect(await invite(ben, anna)).toMatchObject({state: 'pending'});
  });

  it('allows twenty wrong codes an hour', async () => {
    const [anna, ben] = await server.skiers(2);
    const guesses = Array.from({length: 22}, (_, at) =>
      invite(anna, ben, `000000${10 + at}`),
    );
    expect(outcomes(await Promise.all(guesses))).toEqual({
      unknown_invite_code: 20,
      rate_limited: 2,
    });
    expect(await invite(ben, anna)).toMatchObject({state: 'pending'});
  });

  it('cannot come from someone who is blocked, who is not told why', async () => {
    const [anna, ben] = await server.friends('Anna', 'Ben');
    await server.ask('block', anna, about(ben));
    expect(await listOf(ben)).toEqual(NOBODY);
    expect(await server.ask('listBlocks', anna)).toEqual([
      {userId: ben.user.id, displayName: 'Ben'},
    ]);
    expect((await invite(ben, anna)).code).toBe('unknown_invite_code');
    expect((await invite(anna, ben)).code).toBe('person_blocked');
    await server.ask('unblock', anna, about(ben));
    expect(await invite(ben, anna)).toMatchObject({state: 'pending'});
  });
});

describe('a position', () => {
  it('reaches no stranger, guest, pending, removed or deleted friend, and no revoked token', async () => {
    const [anna, friend, removed, deleted, revoked] = await server.friends(
      'Anna',
      'Friend',
      'Removed',
      'Deleted',
      'Revoked',
    );
    const [stranger, asker, asked] = await server.skiers(3);
    await invite(asker, anna);
    await invite(anna, asked);
    const outsiders = [stranger, asker, asked, removed];
    const [atFriend, ...others] = await Promise.all(
      [friend, ...outsiders, undefined, deleted, revoked].map(server.listen),
    );
    await server.ask('removeFriend', anna, about(removed));
    await server.ask('deleteMe', deleted);
    await server.ask('logout', revoked);

    await share(anna);
    await atFriend.hears('friend:position');
    const latecomers = await Promise.all(outsiders.map(server.listen));
    await Promise.all(
      others.splice(-2).map(async other => {
        await other.closes();
        expect(other.heard('friend:position')).toEqual([]);
      }),
    );
    for (const outsider of outsiders)
      expect((await listOf(outsider)).friends).toEqual([]);
    for (const other of [...others, ...latecomers]) {
      await other.drain();
      expect(other.heard('friend:position')).toEqual([]);
    }
  });

  it('is not stored without a friend, when weak, outside every resort or paused', async () => {
    const [anna] = await server.friends('Anna', 'Ben');
    expect((await share(await server.skier())).code).toBe('no_friends');
    expect((await share(anna, {accuracyM: 50.1})).code).toBe('weak_fix');
    expect((await share(anna, {accuracyM: null})).code).toBe('weak_fix');
    expect((await share(anna, {lat: 48.85, lng: 2.35})).code).toBe(
      'outside_resorts',
    );
    await pause(anna, true);
    expect((await share(anna)).code).toBe('sharing_paused');
    expect((await server.dump()).tables.positions).toEqual([]);
  });

  it('is dated and placed by the server, and only the newest is kept', async () => {
    const [anna, ben] = await server.friends('Anna', 'Ben');
    await share(anna, {
      altitudeM: 1,
      at: '2031-05-05T00:00:00Z',
      ageMs: 5000,
      resortId: 'laax',
    });
    await share(anna, {altitudeM: 2, ageMs: 60_000});
    const latest = {
      altitudeM: 1,
      at: afterMorning(-5000),
      resortId: 'practice',
    };
    expect(
      await (await server.listen(ben)).hears('friend:position'),
    ).toMatchObject(latest);
    expect((await server.dump()).tables.positions).toHaveLength(1);

    server.clock.advance(DAY_MS);
    expect((await listOf(ben)).friends).toMatchObject([{position: null}]);
  });

  it('acceptance check 6: shows a pause at once, and turns grey after 10 minutes', async () => {
    const [anna, ben] = await server.friends('Anna', 'Ben');
    const atBen = await server.listen(ben);
    await share(anna);
    await pause(anna, true);
    const presence = friend => friendPresence(friend, +server.clock.now());
    expect(presence(await atBen.hears('friend:changed'))).toMatchObject({
      status: 'paused',
      avatar: 'live',
    });
    server.clock.advance(10 * MINUTE_MS + 1);
    expect(presence((await listOf(ben)).friends[0])).toMatchObject({
      avatar: 'grey',
    });

    const newcomer = await server.skier();
    await server.befriend(newcomer, anna);
    expect((await listOf(newcomer)).friends).toMatchObject([{position: null}]);
  });
});
