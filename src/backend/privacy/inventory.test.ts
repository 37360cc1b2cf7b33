import {getTableColumns, getTableName} from 'drizzle-orm';
import {query} from '../../../testing/server/databases';
import {
  AN_ITINERARY,
  IN_VILLAGE,
  PRACTICE,
  serverPerTest,
} from '../../../testing/server/harness';
import {markedAccount} from '../../../testing/server/markedAccount';
import {ENDPOINTS} from '../../shared/contracts/endpoints';
import {
  SERVER_CATEGORIES,
  SERVER_INVENTORY,
} from '../../shared/privacy/serverInventory';
import {retentionDays, SECRET_PLACEHOLDER} from '../../shared/privacy/terms';
import {DAY_MS} from '../../shared/time/durations';
import {HOLDINGS} from './holdings';
import {countData} from './myData';

/** The only columns outside the inventory: they say nothing about any person. */
const IMPERSONAL_TABLES = {
  official_statuses: [
    'resort_id',
    'target_type',
    'target_id',
    'status',
    'updated_at',
    'lapses_at',
    'hours',
  ],
  ledger_identity: ['slot', 'id'],
  // Hashes that last an hour at most, and go with the account.
  guesses: ['subject', 'counter', 'tries', 'ends_at'],
  feed_changes: ['topic', 'resort_id', 'revision', 'item_id', 'at'],
};

const server = serverPerTest();

const snakeCase = name =>
  name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
const qualified = (table, fields) =>
  Object.keys(fields).map(
    field => `${getTableName(table)}.${snakeCase(field)}`,
  );

describe('the inventory', () => {
  it('declares exactly the columns that the migrated database has', async () => {
    const found = await query(
      server.db,
      `select table_name || '.' || column_name as name from information_schema.columns
       where table_schema not in ('pg_catalog', 'information_schema', 'drizzle')`,
    );
    const personal = SERVER_CATEGORIES.flatMap(category =>
      qualified(HOLDINGS[category].table, SERVER_INVENTORY[category].fields),
    );
    const impersonal = Object.entries(IMPERSONAL_TABLES).flatMap(
      ([table, columns]) => columns.map(column => `${table}.${column}`),
    );
    expect(found.map(({name}) => name).sort()).toEqual(
      [...personal, ...impersonal].sort(),
    );
  });

  it('names each field as its table does', () => {
    for (const category of SERVER_CATEGORIES) {
      expect(Object.keys(SERVER_INVENTORY[category].fields).sort()).toEqual(
        Object.keys(getTableColumns(HOLDINGS[category].table)).sort(),
      );
    }
  });

  it('hangs every personal table on its owners by an indexed, cascading key', async () => {
    const keys = await query(
      server.db,
      `select conrelid::regclass || '.' || attname as name from pg_constraint
       join pg_attribute on attrelid = conrelid and attnum = conkey[1]
       where confrelid = 'users'::regclass and confdeltype = 'c'
       and exists (select from pg_index where indrelid = conrelid and indkey[0] = attnum)`,
    );
    const owners = SERVER_CATEGORIES.filter(
      category => category !== 'account',
    ).flatMap(category =>
      HOLDINGS[category].owners.map(
        ({table, name}) => `${getTableName(table)}.${snakeCase(name)}`,
      ),
    );
    expect(keys.map(({name}) => name).sort()).toEqual(
      [...owners, 'blocks.blocked_id', 'safeguards.other_id'].sort(),
    );
  });

  it('keeps positions and guesses out of the write-ahead log, where they would make a history', async () => {
    const unlogged = `select relname from pg_class where relkind = 'r' and relpersistence = 'u' order by 1`;
    expect(await query(server.db, unlogged)).toEqual([
      {relname: 'guesses'},
      {relname: 'positions'},
    ]);
  });

  it('keeps each category as long as it says, and no longer', async () => {
    const {marked} = await markedAccount(server);
    const counts = async () => {
      await server.upkeep();
      return countData(server.db, marked.user.id);
    };
    let elapsedDays = 0;
    for (const days of [1, 7, 90, 365]) {
      server.clock.advance((days - elapsedDays) * DAY_MS - 1);
      const justBefore = await counts();
      server.clock.advance(1);
      const after = await counts();
      elapsedDays = days;
      expect(
        SERVER_CATEGORIES.filter(
          category =>
            category !== 'safeguards' && after[category] < justBefore[category],
        ),
      ).toEqual(
        SERVER_CATEGORIES.filter(
          category =>
            retentionDays(SERVER_INVENTORY[category].retention) === days,
        ),
      );
    }
    expect(await counts()).toMatchObject({
      account: 1,
      friendships: 1,
      departurePoints: 1,
      itineraries: 1,
      blocks: 1,
    });
  });
});

describe('My data', () => {
  it('lists every field with its value, and secrets without theirs', async () => {
    const {marked, secrets} = await markedAccount(server);
    const {data, hostingCountry} = await server.ask('getMyData', marked);

    expect(hostingCountry).toBe('FR');
    for (const category of SERVER_CATEGORIES) {
      expect(Object.keys(data[category][0])).toEqual(
        Object.keys(SERVER_INVENTORY[category].fields),
      );
    }
    expect(data.account).toEqual([
      {
        ...marked.user,
        passwordHash: SECRET_PLACEHOLDER,
        recoveryCodeHash: SECRET_PLACEHOLDER,
      },
    ]);
    expect(data.position).toMatchObject([
      {lat: 44.8123457, altitudeM: 1777.25},
    ]);
    const text = JSON.stringify(data);
    expect(secrets.filter(secret => text.includes(secret))).toEqual([]);
    expect(text).not.toMatch(/argon2|[0-9a-f]{64}/);
  });

  it('names everyone in the records, and marks the user', async () => {
    const {marked, friend} = await markedAccount(server);
    const {data, people} = await server.ask('getMyData', marked);
    const ids = [
      ...data.friendships.flatMap(({userA, userB}) => [userA, userB]),
      ...data.blocks.map(({blockedId}) => blockedId),
    ];
    expect(new Set(people.map(({id}) => id))).toEqual(new Set(ids));
    expect(people.filter(({isYou}) => isYou)).toMatchObject([
      {id: marked.user.id},
    ]);
    expect(people).toContainEqual({
      id: friend.user.id,
      displayName: 'Skier',
      isYou: false,
    });
  });

  it('shows neither a friend’s position nor who has blocked the user', async () => {
    const {marked, blocker} = await markedAccount(server);
    const {data} = await server.ask('getMyData', marked);
    expect(data.position).toHaveLength(1);
    expect(JSON.stringify([data.position, data.sosEvents])).not.toContain(
      String(IN_VILLAGE.lat),
    );
    expect(JSON.stringify(data)).not.toContain(blocker.user.id);
  });
});

describe('other people', () => {
  it('get none of a user’s data from any route, and change none of it', async () => {
    const {marked, report, ids, markersIn} = await markedAccount(server);
    const {requests} = await server.ask('listFriends', marked);
    const {data: before} = await server.ask('getMyData', marked);
    const knownIds = [marked.user.id, ...ids, ...requests.map(({id}) => id)];
    // Every body borrows her ids, wherever an endpoint might read one.
    const body = id => ({
      ...IN_VILLAGE,
      ...AN_ITINERARY,
      ...{name: 'Mine', channel: 'call'},
      ...{text: 'A stranger writes', appVersion: '1', erasureKey: id},
      ...{targetType: 'slope', targetId: 'w2', condition: 'icy'},
      ...{id, clientId: id, userId: marked.user.id, authorId: marked.user.id},
    });

    for (const [name, endpoint] of Object.entries(ENDPOINTS)) {
      const stranger = await server.skier();
      for (const id of endpoint.params || endpoint.body
        ? knownIds
        : [marked.user.id]) {
        const answer = await server.attempt(name, stranger, {
          params: endpoint.path.startsWith('/resorts')
            ? PRACTICE
            : {id, userId: id},
          query: {userId: marked.user.id},
          body: endpoint.body && body(id),
        });
        // Her live report and the name on it are public; an id that the stranger sent is no news.
        const others = reports => reports.filter(({id}) => id !== report.id);
        const unpublished =
          name === 'listReportChanges'
            ? {...answer, reports: others(answer.reports)}
            : name === 'listReports'
              ? others(answer)
              : answer;
        const leaked = Buffer.isBuffer(answer) ? [] : markersIn(unpublished);
        expect(
          leaked.filter(marker => marker !== id),
          name,
        ).toEqual([]);
        expect(answer.code, name).not.toBe('internal');
      }
    }
    expect((await server.ask('getMyData', marked)).data).toEqual(before);
  });
});
