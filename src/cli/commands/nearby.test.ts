import {realDataFolder} from '../../../testing/realPackages';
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
const ascending = values => [...values].sort((a, b) => a - b);

test('lists one category by distance, or by time', async () => {
  const nearest = await json('nearby', '--category', 'toilet');
  expect(new Set(nearest.map(row => row.category))).toEqual(
    new Set(['toilet']),
  );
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
  for (const row of await json('nearby')) {
    const {stdout} = await ask(
      'route',
      '--to',
      `${row.lat},${row.lng}`,
      '--json',
    );
    expect(row.etaMin).toBe(stdout ? JSON.parse(stdout).etaMin : null);
  }
});

test('the table names unnamed places by a landmark, and says what is out of reach', async () => {
  const {stdout} = await ask('nearby');
  expect(stdout).toMatch(/^\((top|foot|mid-station) of .+\) +toilet/m);
  expect(stdout).toMatch(/Vallon Perdu .* \d+ min, but needs a black$/m);
});
