import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {hasRealData} from '../../../testing/realData';
import {
  copyRealPackages,
  practicePackage,
  realDataFolder,
} from '../../../testing/realPackages';
import {runCli} from '../../../testing/runCli';

const data = mkdtempSync(join(tmpdir(), 'ski-guide-check-'));
const reportPath = join(data, 'packages/practice.report.json');
const check = (...args: string[]) => runCli('check', ...args, '--data', data);

beforeEach(() => copyRealPackages(data, ['practice']));
afterAll(() => rmSync(data, {recursive: true}));

it('gives a line for each resort, and their sum', async () => {
  const {exitCode, stdout} = await check();
  const lifts = practicePackage().lifts.filter(lift => lift.type !== 'carpet');
  expect(exitCode).toBe(0);
  expect(stdout).toMatch(new RegExp(`^practice +${lifts.length} `, 'm'));
  expect(stdout).toMatch(new RegExp(`^All +${lifts.length} `, 'm'));
});

it('gives one resort’s linked lifts and places', async () => {
  const {stdout} = await check('practice');
  const toilets = practicePackage().pois.filter(
    poi => poi.category === 'toilet',
  );
  expect(stdout).toMatch(/^blue +\d+ +\d+%$/m);
  expect(stdout).toMatch(new RegExp(`^toilet +${toilets.length}$`, 'm'));
});

it.skipIf(!hasRealData)(
  'locates the missing walk through Morzine',
  async () => {
    const id = 'portes-du-soleil';
    const {stdout} = await runCli('check', id, '--data', realDataFolder([id]));
    expect(stdout).toMatch(
      /^there +46\.18\d{4},6\.70\d{4} +46\.18\d{4},6\.70\d{4} +4\d\d m .* and \d\d more$/m,
    );
  },
);

it('says what was left out and why, abridged except in JSON', async () => {
  const report = {
    leftOut: [1, 2, 3, 4, 5].map(n => ({
      what: 'run',
      id: `w${n}`,
      name: '',
      reason: 'nordic trail',
    })),
    notes: [
      {
        id: 'w9',
        name: 'Ronda',
        reason: 'follows a lift’s line',
        at: {lat: 44.8, lng: 6.2},
      },
    ],
    warnings: ['hours.csv line 3 was skipped.'],
  };
  writeFileSync(reportPath, JSON.stringify(report));
  const {stdout} = await check('practice');
  expect(stdout).toMatch(/^nordic trail +5 +w1, w2, w3 and 2 more$/m);
  expect(stdout).toMatch(/^follows a lift’s line +1 +Ronda \(w9\)$/m);
  expect(stdout).toContain('warning: hours.csv line 3 was skipped.');
  expect(
    JSON.parse((await check('practice', '--json')).stdout).leftOut,
  ).toHaveLength(6);
});

it('does not claim that nothing was left out when the report is missing', async () => {
  rmSync(reportPath);
  expect((await check('practice')).stdout).toContain('Left out: unknown');
});

it('fails for a resort that is not there, and when none is', async () => {
  expect(await check('laax')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('has not been imported'),
  });
  rmSync(join(data, 'packages'), {recursive: true});
  expect(await check()).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('no packages'),
  });
});
