import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {version} from '../../package.json';
import {runCli} from '../../testing/runCli';
import {importPractice} from '../importer/importResorts';

const NEARBY = ['nearby', 'practice', '--from', '44.8004,6.2503', '--json'];

let scratch, data;

beforeAll(async () => {
  scratch = mkdtempSync(join(tmpdir(), 'cli-'));
  data = join(scratch, 'data');
  await importPractice(data);
});

afterAll(() => rmSync(scratch, {recursive: true}));
afterEach(() => vi.unstubAllEnvs());

it('prints its version', async () => {
  expect(await runCli('--version')).toMatchObject({
    exitCode: 0,
    stdout: `${version}\n`,
  });
});

it.each([
  'serve',
  'import',
  'download',
  'check',
  'export',
  'search',
  'route',
  'nearby',
  'admin',
])('has help for %s, which mentions --data', async command => {
  const {exitCode, stdout} = await runCli(command, '--help');
  expect(exitCode).toBe(0);
  expect(stdout).toContain(`Usage: ski-guide ${command}`);
  expect(stdout).toContain('--data');
});

it.each([
  [[], 'Usage: ski-guide'],
  [['rout'], 'Did you mean route?'],
  [['nearby', 'practice'], "'--from <where>' not specified"],
  [[...NEARBY, '--level', 'pro'], 'Choose from beginner'],
  [[...NEARBY, '--data', ''], 'The path is empty'],
])('exits 2 for the wrong use %j', async (args, message) => {
  expect(await runCli(...args)).toEqual({
    exitCode: 2,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});

describe('the data folder', () => {
  it('is named before the command, after it, or in the environment', async () => {
    const before = await runCli('--data', data, ...NEARBY);
    expect(JSON.parse(before.stdout)).not.toHaveLength(0);
    expect(await runCli(...NEARBY, '--data', data)).toEqual(before);
    vi.stubEnv('SKI_GUIDE_DATA', data);
    expect(await runCli(...NEARBY)).toEqual(before);
  });

  it('is found from where the user stood when npm ran the command', async () => {
    vi.stubEnv('npm_lifecycle_event', 'cli');
    vi.stubEnv('INIT_CWD', scratch);
    expect((await runCli(...NEARBY, '--data', 'data')).exitCode).toBe(0);
  });

  it('is named when it holds nothing', async () => {
    const {exitCode, stderr} = await runCli(...NEARBY, '--data', scratch);
    expect(exitCode).toBe(1);
    expect(stderr).toContain(`${scratch} holds no packages`);
  });

  it.each(['laax', '../packages/practice'])(
    'offers its resorts in place of %s',
    async id => {
      expect(
        await runCli('nearby', id, '--from', '45,6', '--data', data),
      ).toEqual({
        exitCode: 1,
        stdout: '',
        stderr: `error: "${id}" has not been imported. Choose from practice.\n`,
      });
    },
  );

  it.each(['practice-1.skp', 'practice.json'])(
    'has its damaged %s refused in one line',
    async name => {
      const damaged = join(scratch, name);
      await importPractice(damaged);
      writeFileSync(join(damaged, 'packages', name), '{}');
      const {exitCode, stderr} = await runCli(...NEARBY, '--data', damaged);
      expect(exitCode).toBe(1);
      expect(stderr).toMatch(
        /^error: The package of practice .* Import it again\.\n$/,
      );
    },
  );
});

it('finishes its work quietly when nobody reads its output', async () => {
  const [sources, unread] = [join(scratch, 'sources'), join(scratch, 'unread')];
  mkdirSync(sources);
  const child = spawn(process.execPath, [
    '--import',
    'tsx',
    'src/cli/main.ts',
    'import',
    sources,
    '--data',
    unread,
  ]);
  child.stdout.destroy();
  const [stderr, [exitCode]] = await Promise.all([
    text(child.stderr),
    once(child, 'close'),
  ]);
  expect({stderr, exitCode}).toEqual({stderr: '', exitCode: 0});
  expect(existsSync(join(unread, 'packages', 'practice.json'))).toBe(true);
});
