import {practicePackage, realDataFolder} from '../../../testing/realPackages';
import {runCli} from '../../../testing/runCli';
import {LANDMARKS} from '../../importer/practice/landmarks';

const {lat, lng} = LANDMARKS.blueStart;
const ask = (command, ...more) =>
  runCli(
    command,
    'practice',
    '--data',
    realDataFolder(['practice']),
    '--from',
    `${lat},${lng}`,
    '--at',
    '10:00',
    ...more,
  );
const json = async (...args) =>
  JSON.parse((await ask(...args, '--json')).stdout);
const ascending = values =>
  [...values].sort((a, b) => (a ?? Infinity) - (b ?? Infinity));

test('lists one category by distance, or by time', async () => {
  const nearest = await json('nearby', '--category', 'toilet');
  expect(new Set(nearest.map(row => row.category))).toEqual(
    new Set(['toilet']),
  );
  expect(Object.keys(nearest[0]).join()).toBe(
    'id,name,category,distanceM,etaMin,isLikely,isOpen,phone',
  );
  expect(new Set(nearest.map(row => row.isLikely))).toEqual(
    new Set([true, false]),
  );
  for (const {name, isLikely} of nearest)
    expect(name.startsWith('Likely')).toBe(isLikely);
  const distances = nearest.map(row => row.distanceM);
  expect(distances).toEqual(ascending(distances));

  const quickest = await json(
    'nearby',
    '--category',
    'toilet',
    '--order',
    'quickest',
  );
  expect(quickest.map(row => row.etaMin)).toEqual(
    ascending(nearest.map(row => row.etaMin)),
  );
});

test('each row’s time is that of `route` to its coordinates', async () => {
  const {pois} = practicePackage();
  for (const row of await json('nearby')) {
    const poi = pois.find(({id}) => id === row.id);
    const {stdout} = await ask(
      'route',
      '--to',
      `${poi.lat},${poi.lng}`,
      '--json',
    );
    expect(row.etaMin).toBe(stdout ? JSON.parse(stdout).etaMin : null);
  }
});

test('the table names unnamed places by a landmark, and says what is out of reach', async () => {
  const {stdout} = await ask('nearby');
  expect(stdout).toMatch(/^Toilets, top of Crêtes +toilet/m);
  expect(stdout).toMatch(/Vallon Perdu .* \d+ min, but needs a black$/m);
});

test('swapped coordinates give the remedy, and no list', async () => {
  const {exitCode, stdout, stderr} = await ask(
    'nearby',
    '--from',
    '6.25,44.81',
  );
  expect({exitCode, stdout}).toEqual({exitCode: 3, stdout: ''});
  expect(stderr).toContain('Latitude comes first: try 44.81,6.25');
});

test('at night it warns that the lifts may not be running', async () => {
  expect((await ask('nearby')).stderr).toBe('');
  expect((await ask('nearby', '--at', '23:00')).stderr).toContain(
    'It is 23:00',
  );
});
