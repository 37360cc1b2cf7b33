import {randomUUID} from 'node:crypto';
import {mkdir, rm} from 'node:fs/promises';
import {backUp, query} from '../../../testing/server/databases';
import {
  A_POINT,
  AN_ITINERARY,
  ICY_CHAMOIS,
  IN_VILLAGE,
  onBothDatabases,
  PRACTICE,
} from '../../../testing/server/harness';
import {markedAccount} from '../../../testing/server/markedAccount';
import {DAY_MS} from '../../shared/time/durations';

onBothDatabases('account deletion', server => {
  const tables = async () => (await server.dump()).tables;
  const ledger = async () => Object.keys((await server.dump()).ledger);
  const erase = ({erasureKey}) =>
    server.attempt('erase', null, {body: {erasureKey}});

  /** Makes the database fail on one kind of statement, as long as `work` runs. */
  async function whileFailing(statement, work) {
    await query(
      server.db,
      `create function fail() returns trigger language plpgsql
       as $$ begin raise exception 'forced on %', coalesce(new, old); end $$`,
    );
    await query(
      server.db,
      `create trigger fail before ${statement} for each row execute function fail()`,
    );
    return work().finally(() => query(server.db, 'drop function fail cascade'));
  }

  it('leaves no marker in any table or log, and changes nobody else’s data', async () => {
    const {marked, friend, report, friendsReport, markersIn} =
      await markedAccount(server);
    const socket = await server.listen(marked);
    const {token} = marked;

    // Each way of failing that could quote the user's data.
    const failed = await whileFailing('insert on reports', async () => {
      const body = {
        ...ICY_CHAMOIS,
        targetId: 'w2',
        comment: 'MARKER\n    at MARKER',
      };
      return [
        await server.attempt('postReport', marked, {params: PRACTICE, body}),
        (await socket.send('report:new', {...body, resortId: 'practice'}))
          .error,
      ];
    });
    await server.call('POST', '/feedback?name=MARKER', {
      token,
      body: '{"MARKER',
    });
    await server.call('GET', `/MARKER/${marked.user.id}`, {token});
    await server.call('DELETE', '/friends/MARKER%zz', {token});
    expect(failed).toMatchObject([{code: 'internal'}, {code: 'internal'}]);
    expect(markersIn(failed)).toEqual([]);

    const before = await tables();
    const isHers = row => markersIn(row).length > 0;
    const unmarked = Object.keys(before).filter(
      name => !before[name].some(isHers),
    );
    expect(unmarked).toEqual([
      'guesses',
      'ledger_identity',
      'official_statuses',
    ]);
    expect(before.votes).toContainEqual(
      expect.objectContaining({report_id: report.id, user_id: friend.user.id}),
    );

    await server.ask('deleteMe', marked);

    const after = await server.dump();
    expect(markersIn(after)).toEqual([]);
    expect(after.logs.filter(line => line.includes('P0001'))).toHaveLength(2);
    expect(after.logs.join()).not.toContain('127.0.0.1');
    for (const [name, rows] of Object.entries(before)) {
      // The change log keeps a blank line where a report was named, and notes that a friend's lost her votes.
      const left = after.tables[name].filter(row => row.item_id !== null);
      if (name === 'feed_changes')
        expect(left.pop().item_id).toBe(friendsReport.id);
      expect(left, name).toEqual(rows.filter(row => !isHers(row)));
    }
  });

  it('gives a receipt with the counts that it announced', async () => {
    const {marked} = await markedAccount(server);
    const counts = await server.ask('countMyData', marked);
    expect(counts).toEqual({
      account: 1,
      sessions: 1,
      erasureKeys: 1,
      position: 1,
      friendships: 3,
      blocks: 1,
      reports: 1,
      votes: 2,
      departurePoints: 1,
      itineraries: 1,
      removals: 1,
      sosEvents: 1,
      feedback: 1,
      safeguards: 1,
    });
    expect(await server.ask('deleteMe', marked)).toEqual({
      status: 'erased',
      at: server.clock.now().toISOString(),
      erased: counts,
      backupDays: 30,
    });
  });

  it('acceptance check 11: signs out every device, and friends drop the person', async () => {
    const {marked, friend, asker, report, markersIn} =
      await markedAccount(server);
    const {username, password} = marked;
    const tablet = await server.ask('login', null, {
      body: {username, password},
    });
    const [onPhone, onTablet, atFriend, atAsker] = await Promise.all(
      [marked, tablet, friend, asker].map(server.listen),
    );

    await server.ask('deleteMe', marked);

    for (const device of [onPhone, onTablet]) {
      expect(await device.hears('session:ended')).toEqual({reason: 'deleted'});
      await device.closes();
    }
    for (const other of [atFriend, atAsker]) {
      expect(await other.hears('friend:gone')).toEqual({
        userId: marked.user.id,
      });
    }
    expect(await atFriend.hears('report:gone')).toMatchObject({
      resortId: 'practice',
      ids: [report.id],
    });
    expect(await server.attempt('getMe', tablet)).toMatchObject({
      code: 'unauthorized',
    });
    await expect(server.listen(tablet)).rejects.toMatchObject({
      code: 'unauthorized',
    });

    const seenByFriend = [
      await server.ask('listFriends', friend),
      await server.ask('listSosAlerts', friend),
      await server.ask('listReports', friend, {params: PRACTICE}),
      await server.ask('getMyData', friend),
    ];
    expect(markersIn(seenByFriend)).toEqual([]);
    expect(seenByFriend[0].friends).toHaveLength(1);
    expect(seenByFriend[2]).toMatchObject([{confirmations: 0, flags: 0}]);
    expect((await server.register('Another', {username})).user.id).not.toBe(
      marked.user.id,
    );
  });

  it('reads only the reports that it changes, however many a resort has', async () => {
    const {marked, friend, friendsReport} = await markedAccount(server);
    const load = vi.spyOn(server.context.feeds.reports.topic, 'load');
    await server.ask('deleteMe', marked);
    expect(
      await server.ask('listReports', friend, {params: PRACTICE}),
    ).toMatchObject([{id: friendsReport.id, confirmations: 0}]);
    expect(load.mock.calls.map(([, , ids]) => ids)).toEqual([
      [friendsReport.id],
    ]);
  });

  describe('when things go wrong', () => {
    it('completes by erasure key after signing out, or long after the sign-in expired', async () => {
      const [signedOut, expired] = await server.skiers(2);
      await server.ask('logout', signedOut);
      expect(await erase(signedOut)).toMatchObject({status: 'erased'});

      server.clock.advance(400 * DAY_MS);
      await server.upkeep();
      expect(await server.attempt('deleteMe', expired)).toMatchObject({
        code: 'unauthorized',
      });
      expect(await erase(expired)).toMatchObject({status: 'erased'});
      expect((await tables()).users).toEqual([]);
    });

    it('tells a phone that was offline that its account was erased, not merely missing', async () => {
      const [leaver, stayer] = await server.skiers(2);
      await erase(leaver);
      const answers = await Promise.all(
        [leaver.erasureKey, stayer.erasureKey, 'unknown'].map(erasureKey =>
          server.ask('wasErased', null, {body: {erasureKey}}),
        ),
      );
      expect(answers.map(({isErased}) => isErased)).toEqual([
        true,
        false,
        false,
      ]);
    });

    it('tells nothing, and erases nothing, for someone who knows only the id', async () => {
      const [leaver, stayer] = await server.skiers(2);
      await erase(leaver);
      for (const {user} of [leaver, stayer]) {
        const body = {userId: user.id, erasureKey: user.id};
        expect(await server.ask('wasErased', null, {body})).toEqual({
          isErased: false,
          isReplaced: false,
        });
        expect(await erase(body)).toMatchObject({status: 'gone'});
      }
      expect((await tables()).users).toHaveLength(1);
    });

    it('trades a deletion key for one that can only ask, and that an id cannot forge', async () => {
      const [leaver, other] = await server.skiers(2);
      const watch = key => server.ask('watchErasure', null, {body: {key}});
      const {watchKey} = await watch(leaver.erasureKey);
      await erase({erasureKey: watchKey});
      expect(await watch(watchKey)).toEqual({isErased: false, watchKey});
      expect((await tables()).users).toHaveLength(2);

      await erase(leaver);
      expect((await watch(watchKey)).isErased).toBe(true);
      const forged = (await watch(other.erasureKey)).watchKey.replace(
        other.user.id,
        leaver.user.id,
      );
      for (const key of [leaver.user.id, forged, '~'])
        expect((await watch(key)).isErased).toBe(false);
    });

    it('lets the erasure key do nothing else', async () => {
      const {erasureKey, token} = await server.skier();
      expect(await server.attempt('getMe', {token: erasureKey})).toMatchObject({
        code: 'unauthorized',
      });
      expect(await erase({erasureKey: token})).toMatchObject({status: 'gone'});
      expect((await tables()).users).toHaveLength(1);
    });

    it('answers "gone" to a retry after a lost reply, and to simultaneous ones', async () => {
      const skier = await server.skier();
      const receipts = await Promise.all([skier, skier, skier].map(erase));
      expect(receipts.map(({status}) => status).sort()).toEqual([
        'erased',
        'gone',
        'gone',
      ]);
      expect(await erase(skier)).toMatchObject({
        status: 'gone',
        erased: {account: 0},
      });
    });

    it('keeps everything after a failure midway, and then finishes by itself', async () => {
      const {marked, markersIn} = await markedAccount(server);
      const before = await tables();
      expect(
        await whileFailing('delete on sos_events', () => erase(marked)),
      ).toMatchObject({code: 'internal'});
      expect(await tables()).toEqual(before);

      await server.upkeep();
      expect(markersIn(await tables())).toEqual([]);
    });

    it('erases nothing, and says so, while the ledger cannot be written', async () => {
      const skier = await server.skier();
      const {ledgerFolder} = server.context.settings;
      await rm(ledgerFolder, {recursive: true});
      expect(await erase(skier)).toMatchObject({code: 'internal'});
      await mkdir(ledgerFolder);
      expect((await tables()).users).toHaveLength(1);

      expect(await erase(skier)).toMatchObject({status: 'erased'});
    });

    it('leaves nothing of writes that race the deletion', async () => {
      for (let headStart = 0; headStart <= 10; headStart += 2) {
        const [leaver, friend] = await server.friends('Leaver', 'Friend');
        const stranger = await server.skier();
        const [theirs, own] = [
          await server.post(friend),
          await server.post(leaver),
        ];
        const newId = () => ({id: randomUUID()});
        const calls = [
          ['sharePosition', leaver, {body: IN_VILLAGE}],
          [
            'postReport',
            leaver,
            {params: PRACTICE, body: {...ICY_CHAMOIS, targetId: 'w2'}},
          ],
          ['confirmReport', leaver, {params: {id: theirs.id}}],
          ['flagReport', friend, {params: {id: own.id}}],
          ['saveDeparturePoint', leaver, {params: newId(), body: A_POINT}],
          ['saveItinerary', leaver, {params: newId(), body: AN_ITINERARY}],
          ['postSos', leaver, {body: {channel: 'call'}}],
          [
            'postFeedback',
            leaver,
            {body: {text: 'One last word', appVersion: '1'}},
          ],
          [
            'requestFriend',
            stranger,
            {body: {inviteCode: leaver.user.inviteCode}},
          ],
          ['block', friend, {params: {userId: leaver.user.id}}],
        ];
        calls.splice(headStart, 0, ['deleteMe', leaver]);
        const answers = await Promise.all(
          calls.map(call => server.attempt(...call)),
        );

        expect(answers[headStart].status).toBe('erased');
        expect(answers.map(({code}) => code)).not.toContain('internal');
        const left = await tables();
        expect(JSON.stringify(left)).not.toContain(leaver.user.id);
        expect([...left.feedback, ...left.sos_events]).toEqual([]);
      }
    });

    it('erases friends who all leave at once', async () => {
      const group = await server.friends('A1', 'B2', 'C3', 'D4');
      for (const author of group) {
        const {id} = await server.post(author);
        for (const voter of group.filter(each => each !== author)) {
          await server.ask('confirmReport', voter, {params: {id}});
        }
      }
      await Promise.all(group.map(each => server.ask('deleteMe', each)));
      const rows = Object.values(await tables()).flat();
      expect(rows.filter(row => row.item_id !== null)).toEqual([]);
    });

    it('brings nobody back with a restored backup', async () => {
      const {marked, friend, markersIn} = await markedAccount(server);
      const restore = await backUp(server.db);
      await server.ask('deleteMe', marked);
      server.clock.advance(29 * DAY_MS);
      await server.upkeep();

      await restore();
      expect(markersIn(await tables())).toContain(marked.user.id);
      await server.restart();

      expect(await server.attempt('getMe', marked)).toMatchObject({
        code: 'unauthorized',
      });
      expect(markersIn(await server.dump())).toEqual([]);
      expect((await server.ask('getMe', friend)).id).toBe(friend.user.id);
    });

    it('forgets the hash once no backup can hold the account', async () => {
      await erase(await server.skier());
      server.clock.advance(30 * DAY_MS);
      await server.upkeep();
      expect(await ledger()).toHaveLength(1);
      server.clock.advance(2 * DAY_MS);
      await server.upkeep();
      expect(await ledger()).toEqual([]);
    });
  });
});
