import {hasRealData} from '../../../testing/realData';
import {realDataFolder, realPackage} from '../../../testing/realPackages';
import {runCli} from '../../../testing/runCli';
import {distanceM} from '../../shared/geo/measure';
import {arrivalAt} from '../../shared/routing/ends/arrival';

const cli = (command, id, ...rest) =>
  runCli(command, id, ...rest, '--data', realDataFolder([id]));
const json = async (...args) =>
  JSON.parse((await cli(...args, '--json')).stdout);

test('lists what matches, best first, as a table or as JSON', async () => {
  const {stdout} = await cli('search', 'practice', 'st', 'flocon');
  expect(stdout).toMatch(/^Name .+\nSaint-Flocon +village +44\.\d+,6\.\d+/);
  const [piste] = await json('search', 'practice', 'chamois');
  expect(piste).toEqual({
    id: expect.any(String),
    kind: 'piste',
    name: '1 Chamois',
    lat: expect.closeTo(44.8, 1),
    lng: expect.closeTo(6.25, 1),
    lengthM: expect.closeTo(3200, -2),
  });
  expect(await json('search', 'practice', 'zzz')).toEqual([]);
});

test('route and nearby take names, and refuse one that is unclear', async () => {
  const route = to =>
    cli(
      'route',
      'practice',
      '--from',
      'Saint-Flocon',
      '--to',
      to,
      '--at',
      '10:00',
    );
  expect((await route('Café des Cimes')).exitCode).toBe(0);
  expect((await route('Cimes')).stderr).toMatch(/taken as Café des Cimes/);
  expect(await route('Parking')).toMatchObject({
    exitCode: 2,
    stderr: expect.stringMatching(
      /could be any of[^]+Parking du Hameau +parking/,
    ),
  });
  expect(await route('Chamoix')).toMatchObject({
    exitCode: 2,
    stderr: expect.stringMatching(/Nothing .+ "Chamoix"[^]+1 Chamois/),
  });
  const rows = await json('nearby', 'practice', '--from', 'Pont-Givré');
  expect(rows[0].name).toMatch(/Hameau|Pont/);
  expect(rows.map(({name}) => name)).toContain('Toilets, top of Crêtes');
});

describe.skipIf(!hasRealData)('real ski areas', () => {
  test.each([
    ['les-3-vallees', 'Courchevel', 'village', 'Courchevel', null],
    ['les-3-vallees', 'plan fontaine', 'piste', 'Plan Fontaine', 3700],
    ['ischgl', '40', 'piste', 'Piste 40', 4400],
  ])('in %s, “%s” is the %s %s', async (id, text, kind, name, lengthM) => {
    const [first] = await json('search', id, text);
    expect(first).toMatchObject({
      kind,
      name,
      lengthM: lengthM && expect.closeTo(lengthM, -2),
    });
  });

  test.each([
    ['Cervinia', 'Zermatt', -1],
    ['Zermatt', 'Cervinia', 0],
  ])('%s to %s has no walk across Zermatt', async (from, to, end) => {
    const ends = ['--from', from, '--to', to, '--at', '10:00'];
    const {legs} = await json('route', 'zermatt-cervinia', ...ends);
    const {kind, lengthM} = legs.at(end);
    expect(kind === 'walk' ? lengthM : 0).toBeLessThan(300);
  });

  test('a route runs from Méribel and skis into Val Thorens', async () => {
    const ends = ['--from', 'Méribel', '--to', 'Val Thorens', '--at', '10:00'];
    const {legs} = await json('route', 'les-3-vallees', ...ends);
    expect(legs.filter(({kind}) => kind === 'lift').length).toBeGreaterThan(1);
    const pkg = realPackage('les-3-vallees');
    const village = pkg.landmarks.find(({name}) => name === 'Val Thorens');
    const end = arrivalAt(pkg, village);
    expect(distanceM(end, village)).toBeLessThan(300);
    expect(legs.findLast(({kind}) => kind !== 'walk').kind).toBe('slope');
  });
});
