import {createHash} from 'node:crypto';
import {readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {
  MORNING,
  OPERATOR,
  PRACTICE,
  serverPerTest,
} from '../../../testing/server/harness';
import {eventually} from '../../../testing/server/listener';
import {CATALOGUE} from '../../shared/resort/catalogue';

const server = serverPerTest();

const listed = async id =>
  (await server.ask('listResorts')).find(each => each.id === id);
const setStatus = (...changes) =>
  server.attempt('setStatus', OPERATOR, {params: PRACTICE, body: {changes}});
const statuses = async () =>
  (await server.ask('getStatus', null, {params: PRACTICE})).entries.map(
    each => `${each.targetId} ${each.status}`,
  );

describe('resorts', () => {
  it('are the fixed list, with a package only where one is imported', async () => {
    const resorts = await server.ask('listResorts');
    expect(resorts.slice(0, 25)).toEqual(
      CATALOGUE.map(info => ({...info, packageVersion: 0, package: null})),
    );
    expect(
      (await server.attempt('getPackage', null, {params: {id: 'laax'}})).code,
    ).toBe('no_package');

    const {packageVersion, package: offered} = await listed('practice');
    const {body, headers} = await server.call(
      'GET',
      `/resorts/practice/package?v=${packageVersion}`,
    );
    expect(createHash('sha256').update(body).digest('hex')).toBe(
      offered.sha256,
    );
    expect(headers['cache-control']).toContain('immutable');
    expect(
      (await server.call('GET', '/resorts/practice/package')).headers[
        'cache-control'
      ],
    ).toBe('no-store');
  });

  it('follow imports without a restart, and outlast a damaged manifest', async () => {
    const inPackages = name => join(server.dataFolder, 'packages', name);
    const manifest = JSON.parse(
      await readFile(inPackages('practice.json'), 'utf8'),
    );
    const files = {
      'laax.json': '{"cut short',
      'new-area-3.skp': 'third',
      'new-area.json': JSON.stringify({
        ...manifest,
        resort: {...manifest.resort, id: 'new-area'},
        packageVersion: 3,
      }),
    };
    expect(await listed('new-area')).toBeUndefined();
    for (const [name, text] of Object.entries(files)) {
      await writeFile(inPackages(name), text);
      onTestFinished(() => rm(inPackages(name)));
    }

    await eventually(async () =>
      expect(await listed('new-area')).toMatchObject({packageVersion: 3}),
    );
    const version = v =>
      server.attempt('getPackage', null, {
        params: {id: 'new-area'},
        query: {v},
      });
    expect(String(await version(3))).toBe('third');
    expect([(await version(1)).code, (await version(4)).code]).toEqual([
      'package_outdated',
      'no_package',
    ]);
    expect(await listed('laax')).toMatchObject({package: null});
    expect(
      server.logs.filter(line => line.includes('manifest laax.json')),
    ).toHaveLength(1);
  });
});

describe('official status', () => {
  it('sends guests who watch the resort what changed, and nothing else', async () => {
    await setStatus({target: 'w105', status: 'open'});
    const [here, elsewhere] = [await server.listen(), await server.listen()];
    await here.send('resort:watch', {resortId: 'practice'});
    await elsewhere.send('resort:watch', {resortId: 'laax'});
    await server.post(await server.skier());
    await setStatus({target: 'CRETES', status: 'closed'});

    expect(await here.hears('status:changed')).toEqual({
      revision: expect.any(Number),
      after: expect.any(Number),
      resortId: 'practice',
      updatedAt: MORNING,
      entries: [
        {
          targetType: 'lift',
          targetId: 'w104',
          status: 'closed',
          updatedAt: MORNING,
          lapsesAt: null,
        },
      ],
    });
    await elsewhere.drain();
    expect([here.events.length, elsewhere.events.length]).toEqual([1, 0]);
  });

  it('lapses from open at the resort’s midnight, and stays closed', async () => {
    await setStatus(
      {target: 'w104', status: 'open'},
      {target: 'w105', status: 'open'},
    );
    await setStatus({target: 'w105', status: 'closed'});
    server.clock.set('2027-01-12T22:59:59Z');
    expect(await statuses()).toEqual(['w104 open', 'w105 closed']);
    server.clock.set('2027-01-12T23:00:00Z');
    expect(await statuses()).toEqual(['w104 unknown', 'w105 closed']);
  });

  it('changes for all of a list or for none', async () => {
    const answer = await setStatus(
      {target: 'w104', status: 'closed'},
      {target: 'Nowhere', status: 'open'},
    );
    expect(answer.code).toBe('unknown_target');
    expect(await statuses()).toEqual([]);
  });
});
