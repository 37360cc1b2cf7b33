import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {runCli} from '../../../testing/runCli';
import {PRACTICE, serverPerTest} from '../../../testing/server/harness';
import {OPERATOR_TOKEN} from '../../../testing/server/testServer';

const server = serverPerTest();

beforeEach(() => void vi.stubEnv('SKI_GUIDE_OPERATOR_TOKEN', OPERATOR_TOKEN));
afterEach(() => void vi.unstubAllEnvs());

const admin = (...args) =>
  runCli('admin', '--server', server.url, '--data', server.dataFolder, ...args);
const statuses = async () =>
  (await server.ask('getStatus', null, {params: PRACTICE})).entries.map(
    each => `${each.targetId} ${each.status}`,
  );

async function load(content) {
  const path = join(server.dataFolder, 'status.csv');
  await writeFile(path, content);
  return admin('load-status', 'practice', path);
}

describe('status', () => {
  it('is set by name and then listed', async () => {
    expect(
      (await admin('set-status', 'practice', 'cretes', 'CLOSED')).exitCode,
    ).toBe(0);
    expect((await admin('status', 'practice')).stdout).toMatch(
      /lift +w104 +Crêtes +closed/,
    );
  });

  it.each([
    ['name,status\nCrêtes,closed\nChamois,open\n'],
    [
      '\uFEFFBulletin du matin\r\n\r\nÉtat;Nom;Type\r\nFermé;CRETES;chair\r\n;;\r\nOuverte;Chamois;Piste\r\n',
    ],
    ['Lift\tSlope\tStatus\nCrêtes\t\tgeschlossen\n\t1\toffen\n'],
    ['id,name,status\nw104,An old name,closed\n,Chamois,open'],
  ])('is loaded from %j', async content => {
    expect((await load(content)).stderr).toBe('');
    expect(await statuses()).toEqual(['w1 open', 'w104 closed']);
  });

  it('is loaded from a file that Excel saved as Windows-1252', async () => {
    await load(Buffer.from('Remontée;État\r\nCrêtes;Fermé', 'latin1'));
    expect(await statuses()).toEqual(['w104 closed']);
  });

  it.each([
    [
      'Chamois,maybe',
      'line 3: the status must be open, closed or unknown, not "maybe"',
      ['w1 unknown'],
    ],
    [
      'Chamoix,open',
      'line 3: no lift or slope is called "Chamoix". The nearest: "1 Chamois"',
      [],
    ],
    [
      'Crêtes,open',
      'line 3: "Crêtes" is open here but closed on an earlier line',
      [],
    ],
  ])(
    'takes a known closure though the next row is %s',
    async (row, message, others) => {
      expect(await load(`name,status\nCrêtes,closed\n${row}`)).toMatchObject({
        exitCode: 1,
        stderr: expect.stringContaining(message),
      });
      expect(await statuses()).toEqual([...others, 'w104 closed']);
    },
  );

  it('ends an opening, but not a closure, at a word that it does not know', async () => {
    await load('lift,status\nCrêtes,open\nTéléski du Lac,closed');
    const {exitCode} = await load(
      'lift,status\nCrêtes,Föhn\nTéléski du Lac,Föhn',
    );
    expect(exitCode).toBe(1);
    const {stdout} = await admin('status', 'practice');
    expect(stdout).toMatch(/w104 +Crêtes +unknown/);
    expect(stdout).toMatch(/Téléski du Lac +closed/);
  });

  it.each([
    ['name,status\n', 'has no rows'],
    ['name,open\nCrêtes,yes', 'lacks status'],
  ])('stays as it was after a faulty file (%#)', async (content, message) => {
    expect(await load(content)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(message),
    });
    expect(await statuses()).toEqual([]);
  });
});

describe('hours', () => {
  const lake = async () =>
    JSON.parse((await admin('status', 'practice', '--json')).stdout).find(
      ({name}) => name === 'Téléski du Lac',
    );

  it('and status are each changed without the other, and the package’s can come back', async () => {
    await load(
      'lift,opensAt,closesAt,status\nTK LAC,9:00,12:00,opened\nTK LAC,14:00,24:00,opened',
    );
    expect(await lake()).toMatchObject({
      status: 'open',
      hours: '09:00–12:00, 14:00–24:00',
    });
    await admin('set-status', 'practice', 'TK du Lac', 'closed');
    expect(await lake()).toMatchObject({
      status: 'closed',
      hours: '09:00–12:00, 14:00–24:00',
    });
    expect(
      (await admin('set-hours', 'practice', 'Lac', '10h-15h')).stdout,
    ).toMatch(/closed +10:00–15:00/);
    await admin('set-hours', 'practice', 'Lac', 'default');
    expect(await lake()).toMatchObject({
      status: 'closed',
      hours: '09:00–16:15',
    });
  });

  it('end a report on the lift at its last closing', async () => {
    await admin('set-hours', 'practice', 'Crêtes', '9:00-11:00, 12:00-14:00');
    const [author] = await server.skiers(1);
    const report = await server.post(author, {
      targetType: 'lift',
      targetId: 'w104',
      condition: 'queue_long',
    });
    expect(report.expiresAt).toBe('2027-01-12T13:00:00.000Z');
  });

  it.each([
    ['Crêtes', '9-4', 2, '24-hour clock'],
    ['Chamois', '9-16', 1, 'no lift is called "Chamois"'],
    ['w1', '9-16', 1, '"w1" is no lift'],
  ])('of %s are not set to %s', async (lift, hours, exitCode, message) => {
    expect(await admin('set-hours', 'practice', lift, hours)).toMatchObject({
      exitCode,
      stderr: expect.stringContaining(message),
    });
  });
});

it('lists a flagged report, hides it and restores it', async () => {
  const [author, reader] = await server.skiers(2);
  const {id} = await server.post(author, {comment: 'Rude\nwords'});
  await server.ask('flagReport', reader, {params: {id}});
  const feed = () => server.ask('listReports', reader, {params: PRACTICE});

  expect((await admin('flagged')).stdout).toMatch(
    new RegExp(`${id} +visible +1 .* Rude words`),
  );
  await admin('hide', id);
  expect(await feed()).toEqual([]);
  expect(
    JSON.parse((await admin('restore', id, '--json')).stdout),
  ).toMatchObject([{id, state: 'visible', flags: 0}]);
  expect(await feed()).toHaveLength(1);
});

it('reads feedback', async () => {
  await server.ask('postFeedback', null, {
    body: {text: 'More huts,\nplease', appVersion: '1.2.3'},
  });
  expect((await admin('feedback')).stdout).toBe(
    '2027-01-12T09:00:00.000Z  version 1.2.3\n  More huts,\n  please\n',
  );
  expect((await admin('feedback', '--before', '2027-01-12')).stdout).toBe(
    'There are none.\n',
  );
  expect((await admin('feedback', '--before', '2027-01-13')).stdout).toContain(
    'More huts',
  );
});

it('says what is missing when it cannot act', async () => {
  expect(
    (await runCli('admin', 'flagged', '--data', server.dataFolder)).stderr,
  ).toContain('No server is running');
  vi.stubEnv('SKI_GUIDE_OPERATOR_TOKEN', 'not-the-right-token');
  expect((await admin('flagged')).stderr).toContain(
    'operator token is missing or wrong',
  );
});
