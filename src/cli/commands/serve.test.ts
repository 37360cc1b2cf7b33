import {mkdtemp, rm, stat, utimes} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {runCli} from '../../../testing/runCli';
import {apiClient} from '../../../testing/server/apiClient.cjs';
import {hasPostgres, postgresDatabase} from '../../../testing/server/databases';
import {serveProcess} from '../../../testing/server/serveProcess';

let dataFolder;
beforeEach(async () => {
  dataFolder = await mkdtemp(join(tmpdir(), 'ski-guide-serve-'));
  return () => rm(dataFolder, {recursive: true});
});
afterEach(() => void vi.unstubAllEnvs());

async function serve(environment) {
  const server = await serveProcess(dataFolder, environment);
  onTestFinished(() => server.stop('SIGKILL'));
  return {...server, ...apiClient(server.url)};
}

it('starts on an empty folder, keeps a second server out, and keeps its data', async () => {
  const first = await serve();
  expect(first.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  const {token, user} = await first.register();
  const resorts = await first.must('GET', '/resorts');
  expect(resorts.filter(each => each.package).map(each => each.id)).toEqual([
    'practice',
  ]);

  expect((await stat(join(dataFolder, 'operator-token'))).mode & 0o777).toBe(
    0o600,
  );
  expect(await runCli('admin', 'flagged', '--data', dataFolder)).toMatchObject({
    exitCode: 0,
  });
  // Suspended for so long that its lock has lapsed.
  first.signal('SIGSTOP');
  const {atime, mtime} = await stat(join(dataFolder, 'database.lock'));
  await utimes(join(dataFolder, 'database.lock'), 0, 0);
  await expect(serve()).rejects.toThrow('Another server is using');
  await utimes(join(dataFolder, 'database.lock'), atime, mtime);
  first.signal('SIGCONT');

  expect(await first.stop()).toBe(0);
  expect(await (await serve()).must('GET', '/me', {token})).toEqual(user);
}, 120_000);

it('refuses production without PostgreSQL', async () => {
  vi.stubEnv('NODE_ENV', 'production').stubEnv('DATABASE_URL', '');
  expect(await runCli('serve', '--data', dataFolder)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('DATABASE_URL must be set in production'),
  });
});

it.skipIf(!hasPostgres)(
  'runs in production, names a busy port, and is unready without its database',
  async () => {
    const database = await postgresDatabase();
    const server = await serve({
      NODE_ENV: 'production',
      DATABASE_URL: database.url,
      SKI_GUIDE_HOSTING_COUNTRY: 'AT',
      SKI_GUIDE_ERASURE_LEDGER: join(dataFolder, 'shared'),
    });
    const {body, headers} = await server.call('GET', '/about');
    expect(body).toEqual({hostingCountry: 'AT', backupDays: 30});
    expect(headers).toHaveProperty('strict-transport-security');

    vi.stubEnv('DATABASE_URL', database.url);
    const {port} = new URL(server.url);
    expect(
      (await runCli('serve', '--data', dataFolder, '--port', port)).stderr,
    ).toContain(`Port ${port} is in use`);

    await database.drop();
    expect(await server.call('GET', '/health')).toMatchObject({
      status: 503,
      body: {code: 'unavailable'},
    });
    expect(await server.stop()).toBe(0);
  },
);
