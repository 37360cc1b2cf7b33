import {randomUUID} from 'node:crypto';
import {
  A_POINT,
  afterMorning,
  ICY_CHAMOIS,
  onBothDatabases,
  outcomes,
  PRACTICE,
} from '../../testing/server/harness';
import {HOUR_MS} from '../shared/time/durations';
import {friendships} from './friends/tables';

const times = (count, make) => Promise.all(Array.from({length: count}, make));

onBothDatabases('simultaneous requests', server => {
  const post = (author, fields) =>
    server.attempt('postReport', author, {
      params: PRACTICE,
      body: {...ICY_CHAMOIS, ...fields},
    });
  const invite = (from, to) =>
    server.attempt('requestFriend', from, {
      body: {inviteCode: to.user.inviteCode},
    });

  it('post one report on a target', async () => {
    const author = await server.skier();
    expect(outcomes(await times(12, () => post(author)))).toEqual({
      ok: 1,
      report_too_soon: 11,
    });
  });

  it('post a retried report once', async () => {
    const [author, clientId] = [await server.skier(), randomUUID()];
    const answers = await times(12, () => post(author, {clientId}));
    expect(outcomes(answers)).toEqual({ok: 12});
    expect(new Set(answers.map(({id}) => id)).size).toBe(1);
  });

  it('lose no confirmation and count none twice', async () => {
    const [author, ...voters] = await server.skiers(3);
    const {id} = await post(author);
    await times(12, (_, at) =>
      server.ask('confirmReport', voters[at % 2], {params: {id}}),
    );
    expect(
      await server.ask('listReports', author, {params: PRACTICE}),
    ).toMatchObject([
      {confirmations: 2, expiresAt: afterMorning(10 * HOUR_MS)},
    ]);
  });

  it('hide a report at the third flag', async () => {
    const [author, ...voters] = await server.skiers(4);
    for (const targetId of ['w1', 'w2', 'w3', 'w4']) {
      const {id} = await post(author, {targetId});
      await times(3, (_, at) =>
        server.ask('flagReport', voters[at], {params: {id}}),
      );
    }
    expect(await server.ask('listReports', author, {params: PRACTICE})).toEqual(
      [],
    );
  });

  it('never give anyone a 51st friend', async () => {
    const [popular, outsider, ...others] = await server.skiers(60);
    const [settled, askers, asked] = [
      others.slice(0, 48),
      others.slice(48, 53),
      others.slice(53),
    ];
    const now = server.clock.now();
    await server.db.insert(friendships).values(
      settled.map(({user}) => ({
        id: randomUUID(),
        userA: user.id,
        userB: popular.user.id,
        state: 'accepted',
        createdAt: now,
        acceptedAt: now,
      })),
    );
    const waiting = [];
    for (const each of askers)
      waiting.push([popular, await invite(each, popular)]);
    for (const each of asked) waiting.push([each, await invite(popular, each)]);

    const answers = await Promise.all(
      waiting.map(([by, {id}]) =>
        server.attempt('acceptFriend', by, {params: {id}}),
      ),
    );
    const {ok, friend_limit, their_friend_limit} = outcomes(answers);
    expect([ok, friend_limit + their_friend_limit]).toEqual([2, 8]);
    expect((await server.ask('listFriends', popular)).friends).toHaveLength(50);
    expect((await invite(popular, outsider)).code).toBe('friend_limit');
    expect((await invite(outsider, popular)).code).toBe('their_friend_limit');
  });

  it('make one friendship of requests that cross', async () => {
    const [anna, ben] = await server.skiers(2);
    const answers = await Promise.all([invite(anna, ben), invite(ben, anna)]);
    expect(answers.map(({state}) => state).sort()).toEqual([
      'accepted',
      'pending',
    ]);
    expect((await server.dump()).tables.friendships).toMatchObject([
      {state: 'accepted'},
    ]);
  });

  it('leave no friendship with someone who is being blocked', async () => {
    for (let round = 0; round < 8; round++) {
      const [anna, ben] = await server.skiers(2);
      const {id} = await invite(anna, ben);
      await Promise.all([
        server.attempt('acceptFriend', ben, {params: {id}}),
        server.ask('block', anna, {params: {userId: ben.user.id}}),
      ]);
      expect((await server.ask('listFriends', ben)).friends).toEqual([]);
    }
  });

  it('keep ten points and one default', async () => {
    const skier = await server.skier();
    const body = {...A_POINT, isDefault: true};
    const answers = await times(14, () =>
      server.attempt('saveDeparturePoint', skier, {
        params: {id: randomUUID()},
        body,
      }),
    );
    expect(outcomes(answers)).toEqual({ok: 10, ski_room_full: 4});
    const {items} = await server.ask('listDeparturePoints', skier);
    expect(items.filter(({isDefault}) => isDefault)).toHaveLength(1);
  });
});
