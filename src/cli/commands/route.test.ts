import {realDataFolder} from '../../../testing/realPackages';
import {runCli} from '../../../testing/runCli';
import {LANDMARKS} from '../../importer/practice/landmarks';

const at = name => `${LANDMARKS[name].lat},${LANDMARKS[name].lng}`;
const route = (from, to, ...more) =>
  runCli(
    'route',
    'practice',
    '--data',
    realDataFolder(['practice']),
    '--from',
    from,
    '--to',
    to,
    '--at',
    '10:00',
    ...more,
  );

test('prints the route’s figures and steps', async () => {
  const {exitCode, stdout} = await route(at('belvedere'), at('village'));
  expect(exitCode).toBe(0);
  expect(stdout).toMatch(/^\d+ min, [\d.]+ km, \d+ m of descent, 0 lifts/);
  expect(stdout).toMatch(/^Ski .+ \((blue|red)\)/m);
});

test('prints JSON whose legs add up', async () => {
  const {stdout} = await route(
    at('village'),
    at('fork'),
    '--level',
    'Beginner',
    '--json',
  );
  const {distanceM, etaMin, legs, junctions, ...rest} = JSON.parse(stdout);
  expect(rest).toEqual({descentM: expect.any(Number), leaveBy: '15:49'});
  expect(junctions).toEqual([
    {
      atM: expect.any(Number),
      turn: 'sharp_left',
      action: 'alight',
      name: '5 Forêt',
    },
    {atM: expect.any(Number), turn: 'left', action: 'enter', name: '1 Chamois'},
  ]);
  const total = key => legs.reduce((sum, leg) => sum + leg[key], 0);
  expect(total('lengthM')).toBeCloseTo(distanceM, 0);
  expect(Math.round(total('seconds') / 60)).toBe(etaMin);
  const piste = legs.findLast(({kind}) => kind === 'slope');
  expect(piste).toEqual({
    kind: 'slope',
    name: '1 Chamois',
    difficulty: 'blue',
    lengthM: expect.any(Number),
    dropM: expect.any(Number),
    seconds: expect.closeTo(piste.lengthM / 4, 0),
  });
});

test.each([
  [
    at('blackOnlyHut'),
    [],
    /No route at your level: 9 Vallon Perdu \(black\).*--max black/,
  ],
  [at('closedLiftTop'), [], /Vieux Sapin chairlift is closed/],
  [
    at('timedLiftTop'),
    ['--at', '17:00'],
    /runs only 09:00–16:15.*--planning-only/,
  ],
  [
    at('timedLiftTop'),
    ['--avoid-drag-lifts'],
    /No route without the .* drag lift/,
  ],
  ['48.85,2.35', [], /destination is outside this ski area.*around 44\.8/],
  ['6.25,44.81', [], /Latitude comes first: try 44\.81,6\.25/],
])('exits with 3 and the reason: %s %j', async (to, more, reason) => {
  const {exitCode, stdout, stderr} = await route(
    at('village'),
    to,
    '--json',
    ...more,
  );
  expect({exitCode, stdout}).toEqual({exitCode: 3, stdout: ''});
  expect(stderr).toMatch(reason);
});

test('planning only gives the route, with a warning apart from it', async () => {
  const {exitCode, stderr} = await route(
    at('village'),
    at('timedLiftTop'),
    '--at',
    '17:00',
    '--planning-only',
  );
  expect(exitCode).toBe(0);
  expect(stderr).toMatch(/warning: .* runs only 09:00/);
});

test('at night, a lift with unknown hours brings a warning with the time', async () => {
  const {stderr} = await route(at('village'), at('plateau'), '--at', '23:00');
  expect(stderr).toMatch(/gondola at 23:0\d.*may not be running/);
});

test('a time that is none is a usage error', async () => {
  const {exitCode, stderr} = await route(
    at('village'),
    at('fork'),
    '--at',
    '25:00',
  );
  expect(exitCode).toBe(2);
  expect(stderr).toContain('such as 09:30');
});

test('stops are listed, and the steps add up to the summary', async () => {
  const {stdout} = await route(
    at('village'),
    at('village'),
    '--via',
    at('fork'),
    '--via',
    at('plateau'),
  );
  expect(stdout).toMatch(
    /^Leave by \d\d:\d\d for the .+, closing at 16:00 \(assumed\)\.$/m,
  );
  expect(stdout).toMatch(/^Stop 1[^]*^Stop 2/m);
  const minutes = [...stdout.matchAll(/ (\d+) min$/gm)].map(([, n]) =>
    Number(n),
  );
  expect(minutes.reduce((a, b) => a + b)).toBe(parseInt(stdout));
});

test('a sixth stop, and a lift that does not exist, are usage errors', async () => {
  const six = Array(6)
    .fill(['--via', at('fork')])
    .flat();
  for (const more of [six, ['--avoid', 'Nowhere']]) {
    const {exitCode, stderr} = await route(at('village'), at('fork'), ...more);
    expect(exitCode).toBe(2);
    expect(stderr).toMatch(/at most 5 stops|No lift or piste .* "Nowhere"/);
  }
});

test('a piste is avoided or allowed by its name', async () => {
  const trip = [at('village'), at('fork'), '--level', 'beginner'] as const;
  expect((await route(...trip)).stdout).toContain('Forêt');
  expect((await route(...trip, '--avoid', 'foret')).stdout).not.toContain(
    'Forêt',
  );

  const hut = [at('village'), at('blackOnlyHut')] as const;
  expect((await route(...hut)).stderr).toMatch(
    /--allow for 9 Vallon Perdu \(black\) alone/,
  );
  const {exitCode, stderr} = await route(...hut, '--allow', 'Vallon Perdu');
  expect(exitCode).toBe(0);
  expect(stderr).toMatch(/on 9 Vallon Perdu \(black\), above your maximum/);
});

test('with a home up the mountain, a late descent warns of being stranded', async () => {
  const down = [
    at('belvedere'),
    at('village'),
    '--home',
    at('belvedere'),
  ] as const;
  expect((await route(...down)).stderr).toMatch(
    /To get home, leave there by 15:\d\d/,
  );
  expect((await route(...down, '--at', '15:50')).stderr).toMatch(
    /stranded there: too late to get home/,
  );
});
