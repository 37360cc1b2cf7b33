import {randomUUID} from 'node:crypto';
import {
  afterMorning,
  ICY_CHAMOIS,
  MORNING,
  OPERATOR,
  PRACTICE,
  serverPerTest,
} from '../../../testing/server/harness';
import {decodePackage, encodePackage} from '../../shared/package/codec';
import {joinPistes} from '../../shared/resort/joinPistes';
import {HOUR_MS, MINUTE_MS} from '../../shared/time/durations';

const server = serverPerTest();

/** Closes at 16:15, which is 15:15 UTC. */
const TIMED_LIFT = {
  targetType: 'lift',
  targetId: 'w101',
  condition: 'queue_long',
};

const tryPost = (author, fields) =>
  server.attempt('postReport', author, {
    params: PRACTICE,
    body: {...ICY_CHAMOIS, ...fields},
  });
const act = (name, by, {id}) => server.attempt(name, by, {params: {id}});
const feedOf = reader => server.ask('listReports', reader, {params: PRACTICE});

describe('a report’s life', () => {
  it('acceptance check 7: grows to 8 hours with one confirmation, and 3 flags hide it', async () => {
    const [author, ...others] = await server.skiers(4);
    const atReader = await server.listen(others[0]);
    const report = await server.post(author, {comment: 'Sheet ice'});
    expect(report).toMatchObject({
      createdAt: MORNING,
      expiresAt: afterMorning(6 * HOUR_MS),
    });
    expect(await act('confirmReport', others[0], report)).toMatchObject({
      confirmations: 1,
      confirmedByMe: true,
      expiresAt: afterMorning(8 * HOUR_MS),
    });

    await act('flagReport', others[0], report);
    await act('flagReport', others[1], report);
    expect(await feedOf(others[2])).toMatchObject([
      {flags: 2, flaggedByMe: false},
    ]);
    const hidden = {state: 'hidden', flags: 3, comment: ''};
    expect(await act('flagReport', others[2], report)).toMatchObject(hidden);
    expect(await atReader.hears('report:changed', 5)).toMatchObject(hidden);
    expect(await feedOf(author)).toEqual([]);
  });

  it('ends 12 hours after writing at the latest', async () => {
    const [author, late, ...others] = await server.skiers(6);
    const report = await server.post(author);
    for (const other of others) await act('confirmReport', other, report);
    server.clock.advance(12 * HOUR_MS - 1);
    expect(await feedOf(late)).toMatchObject([
      {confirmations: 4, expiresAt: afterMorning(12 * HOUR_MS)},
    ]);
    server.clock.advance(1);
    expect(await feedOf(late)).toEqual([]);
    expect((await act('confirmReport', late, report)).code).toBe(
      'report_expired',
    );
    expect((await server.dump()).tables.votes).toHaveLength(4);
  });

  it('is capped by a lift’s closing only while that is ahead', async () => {
    const [author, other] = await server.skiers(2);
    const report = await server.post(author, TIMED_LIFT);
    expect(report.expiresAt).toBe('2027-01-12T15:00:00.000Z');
    expect((await act('confirmReport', other, report)).expiresAt).toBe(
      '2027-01-12T15:15:00.000Z',
    );
    server.clock.set('2027-01-12T16:00:00Z');
    expect((await server.post(author, TIMED_LIFT)).expiresAt).toBe(
      '2027-01-12T22:00:00.000Z',
    );
  });

  it('counts one vote of each kind per user, and none by its author', async () => {
    const [author, other] = await server.skiers(2);
    const report = await server.post(author);
    for (const name of ['confirmReport', 'flagReport']) {
      expect((await act(name, author, report)).code).toBe('own_report');
      expect(await act(name, other, report)).toEqual(
        await act(name, other, report),
      );
    }
    expect(await feedOf(other)).toMatchObject([
      {confirmations: 1, flags: 1, expiresAt: afterMorning(8 * HOUR_MS)},
    ]);
  });
});

describe('posting', () => {
  it('acceptance check 8: refuses a second report on a lift within 30 minutes', async () => {
    const [author, other] = await server.skiers(2);
    await server.post(author, TIMED_LIFT);
    server.clock.advance(29 * MINUTE_MS);
    expect(await tryPost(author, TIMED_LIFT)).toEqual({
      code: 'report_too_soon',
      message: expect.stringContaining('30 minutes'),
      retryAfterS: 60,
    });
    await server.post(author);
    await server.post(other, TIMED_LIFT);
    server.clock.advance(MINUTE_MS);
    const newest = await server.post(author, TIMED_LIFT);
    expect((await feedOf(other))[0].id).toBe(newest.id);
  });

  it('counts all the pieces of a piste as one', async () => {
    const {library} = server.context;
    const {packageVersion} = library.find('practice');
    const pkg = decodePackage(
      await library.readPackage('practice', packageVersion),
    );
    // Myrtilles forks off Chamois, and becomes a piece of it.
    const slopes = pkg.slopes.map(slope =>
      slope.id === 'w2' ? {...slope, name: 'Chamois', ref: '1'} : slope,
    );
    vi.spyOn(library, 'readPackage').mockResolvedValue(
      encodePackage({...pkg, slopes: joinPistes(slopes)}),
    );

    const author = await server.skier();
    await server.post(author, {targetId: 'w2'});
    expect((await tryPost(author, {targetId: 'w1'})).code).toBe(
      'report_too_soon',
    );
    await server.post(author, {targetId: 'w3'});
    server.clock.advance(30 * MINUTE_MS);
    await server.post(author, {targetId: 'w1'});
    expect((await tryPost(author, {targetId: 'w2'})).code).toBe(
      'report_too_soon',
    );
  });

  it('counts a queued post from when it was written', async () => {
    const author = await server.skier();
    await server.post(author);
    expect(await server.post(author, {ageMs: HOUR_MS})).toMatchObject({
      createdAt: afterMorning(-HOUR_MS),
      expiresAt: afterMorning(5 * HOUR_MS),
    });
    expect((await tryPost(author, {ageMs: 80 * MINUTE_MS})).code).toBe(
      'report_too_soon',
    );
    expect((await tryPost(author, {ageMs: 6 * HOUR_MS})).code).toBe(
      'report_expired',
    );
    expect((await tryPost(author, {ageMs: -1})).code).toBe('invalid_input');
  });

  it('posts once however late the retry, over HTTP or the socket', async () => {
    const author = await server.skier();
    const socket = await server.listen(author);
    const post = {...ICY_CHAMOIS, clientId: randomUUID()};
    const {data: first} = await socket.send('report:new', {
      ...post,
      resortId: 'practice',
    });
    server.clock.advance(7 * HOUR_MS);
    expect(await server.post(author, post)).toEqual({
      ...first,
      state: 'expired',
    });
    await socket.drain();
    expect(socket.heard('report:changed')).toHaveLength(1);
  });

  it('needs a slope or lift that exists, and leaves the official status alone', async () => {
    const author = await server.skier();
    expect((await tryPost(author, {targetType: 'lift'})).code).toBe(
      'unknown_target',
    );
    await server.post(author, {
      condition: 'closed',
      comment: "'); drop table reports; --",
    });
    expect(await feedOf(author)).toMatchObject([
      {comment: "'); drop table reports; --"},
    ]);
    expect(
      (await server.ask('getStatus', null, {params: PRACTICE})).entries,
    ).toEqual([]);
  });
});

describe('taking a report back', () => {
  it('is for its author alone, and no retry or confirmation brings it back', async () => {
    const [author, other] = await server.skiers(2);
    const clientId = randomUUID();
    const report = await server.post(author, {clientId});
    await act('withdrawReport', other, report);
    await act('withdrawReport', other, {id: clientId});
    expect(await feedOf(other)).toHaveLength(1);

    await act('withdrawReport', author, {id: clientId});
    await act('withdrawReport', author, report);
    expect(await tryPost(author, {clientId})).toMatchObject({
      id: report.id,
      state: 'expired',
    });
    await act('confirmReport', other, report);
    expect(await feedOf(other)).toEqual([]);
  });

  it('frees the target at once, unless the report was flagged', async () => {
    const [author, other] = await server.skiers(2);
    await act('withdrawReport', author, await server.post(author));
    const second = await server.post(author);
    await act('flagReport', other, second);
    await act('withdrawReport', author, second);
    await tryPost(author);
    expect(await feedOf(other)).toEqual([]);
  });
});

describe('who hears of a report', () => {
  it('leaves out other resorts, guests, and those who blocked its author', async () => {
    const [author, reader, away, early, late] = await server.skiers(5);
    const block = name => user =>
      server.ask(name, user, {params: {userId: author.user.id}});
    await block('block')(early);
    const [atReader, atAway, atEarly, atLate, atGuest] = await Promise.all(
      [reader, away, early, late, undefined].map(server.listen),
    );
    await block('block')(late);
    await atReader.send('resort:watch', {resortId: 'practice'});
    await atAway.send('resort:watch', {resortId: 'laax'});

    const report = await server.post(author);
    await atReader.hears('report:changed');
    for (const other of [atAway, atEarly, atLate, atGuest]) {
      await other.drain();
      expect(other.heard('report:changed')).toEqual([]);
    }
    expect(await feedOf(late)).toEqual([]);

    await block('unblock')(late);
    await atReader.send('report:confirm', {id: report.id});
    expect(await atLate.hears('report:changed')).toMatchObject({
      confirmations: 1,
    });
  });
});

describe('an operator', () => {
  it('reads a hidden report, and restores it beyond the reach of the same flags', async () => {
    const [author, fourth, ...flaggers] = await server.skiers(5);
    const report = await server.post(author, {comment: 'Honest'});
    await server.post(fourth);
    for (const flagger of flaggers) await act('flagReport', flagger, report);
    expect(await server.ask('listFlagged', OPERATOR)).toMatchObject([
      {state: 'hidden', comment: 'Honest'},
    ]);

    await act('restoreReport', OPERATOR, report);
    for (const flagger of flaggers) await act('flagReport', flagger, report);
    expect(await server.ask('listFlagged', OPERATOR)).toEqual([]);
    expect(await act('flagReport', fourth, report)).toMatchObject({
      state: 'visible',
      flags: 1,
    });

    await act('hideReport', OPERATOR, report);
    expect(await feedOf(author)).toMatchObject([{authorId: fourth.user.id}]);
  });
});
