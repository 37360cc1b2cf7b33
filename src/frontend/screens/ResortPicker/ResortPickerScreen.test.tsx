import {once} from 'node:events';
import {createServer} from 'node:http';
import {render, screen, waitFor} from '@testing-library/react-native';
import {createIntl} from 'react-intl';
import {hasRealData} from '../../../../testing/realData';
import {REAL_RESORT_IDS, realManifest} from '../../../../testing/realPackages';
import {device, moveTo} from '../../../../testing/phone/device';
import {drawn} from '../../../../testing/phone/googleMap';
import {
  launchApp,
  openResort,
  press,
  serverForTests,
  type,
} from '../../../../testing/phone/launchApp';
import {settle} from '../../../../testing/phone/process';
import {LANDMARKS} from '../../../importer/practice/landmarks';
import {App} from '../../App';
import {inks} from '../../lib/mapTheme';
import {createApi} from '../../services/api/api';
import {arrangeResorts, villagesOf} from './arrangeResorts';

const server = serverForTests();
const PRACTICE = /^Practice area/;

async function onboard(
  lastButton = 'Use my location',
  services = {},
  whileLoading = null,
) {
  const runtime = await launchApp(services);
  await press('Start');
  await press('Continue');
  await press(/^Beginner/, 'radio');
  await press('Continue');
  expect(device.location.permission).toBe('unasked');
  await press(lastButton);
  await whileLoading?.();
  await screen.findByText('Practice area (invented)');
  return runtime;
}

const namesInOrder = () =>
  screen
    .getAllByText(/^(Practice area|Zermatt|Sölden|Les 3 Vallées|Ski Arlberg)/)
    .map(text => text.props.children);

test('acceptance check 1: the nearest resort is first, and opens with slopes, lifts and the blue dot', async () => {
  moveTo(LANDMARKS.village);
  await onboard();
  await screen.findByText(/You are here/);
  expect(namesInOrder()[0]).toBe('Practice area (invented)');
  await press(PRACTICE);
  await screen.findByLabelText(/^Your position/);
  await waitFor(() =>
    expect(drawn('Polyline').map(line => line.strokeColor)).toEqual(
      expect.arrayContaining([inks.green, inks.blue, inks.lift]),
    ),
  );
});

test('all 25 areas are listed, marked where the server has no map, and the nearest real one leads', async () => {
  moveTo({lat: 46.2, lng: 7.8});
  await onboard();
  await waitFor(() =>
    expect(screen.getAllByText(/No map yet/)).toHaveLength(25),
  );
  await screen.findByText('Nearest');
  expect(namesInOrder()[0]).toBe('Zermatt–Cervinia');
});

test('search ignores case and accents, and knows villages', async () => {
  await onboard('Not now');
  for (const [query, name] of [
    ['SOLDEN', 'Sölden'],
    ['soelden', 'Sölden'],
    ['st flocon', 'Practice area (invented)'],
  ]) {
    await type('Search areas and villages', query);
    expect(namesInOrder()).toEqual([name]);
  }
});

test('a later launch opens on the last resort with no network', async () => {
  await openResort({mounted: false});
  await server.stopAnswering();
  const {resorts} = await launchApp();
  await screen.findByLabelText('Map');
  expect(resorts.store.getState().pkg.resort.id).toBe('practice');
});

test('a stored package that was altered is refused, and a retry downloads it again', async () => {
  await openResort({mounted: false});
  const [bytes] = device.files.values();
  bytes[bytes.length >> 1] ^= 1;
  await launchApp();
  await screen.findByText(/damaged or was altered/);
  await press('Try again');
  await screen.findByLabelText('Map');
});

test('a cut download stores nothing, and a retry succeeds', async () => {
  const real = createApi(server.url);
  const downloadPackage = jest
    .fn(real.downloadPackage)
    .mockImplementationOnce(async (...request) =>
      (await real.downloadPackage(...request)).slice(0, 500),
    );
  await onboard('Not now', {api: {...real, downloadPackage}});
  await press(PRACTICE);
  await screen.findByText(/damaged or was altered/);
  expect(screen.queryByText(/needs to be downloaded/)).toBeNull();
  expect(device.files.size).toBe(0);
  await press('Try again');
  await screen.findByLabelText('Map');
});

test('an update that fails its check leaves the old package in use', async () => {
  const {resorts} = await openResort({mounted: false});
  const old = resorts.library.getState().downloaded.practice;
  await resorts.update({
    ...old,
    package: {...old.package, sha256: '0'.repeat(64)},
  });
  expect(resorts.store.getState().problems.practice).toBe('damaged');
  const restarted = await launchApp();
  expect(restarted.resorts.store.getState().pkg.resort.id).toBe('practice');
});

test('a spinner shows until the list of areas has come', async () => {
  const real = createApi(server.url);
  let answer;
  const isHeld = new Promise(resolve => (answer = resolve));
  const call = async (name, ...rest) => {
    if (name === 'listResorts') await isHeld;
    return real.call(name, ...rest);
  };
  await onboard('Not now', {api: {...real, call}}, async () => {
    await screen.findByLabelText('Looking for maps');
    answer();
  });
  await waitFor(() =>
    expect(screen.queryByLabelText('Looking for maps')).toBeNull(),
  );
});

describe('a slow download', () => {
  /** Each download waits, once it has its bytes, until the test lets it end. */
  function slowLine() {
    const real = createApi(server.url);
    const line = {isSlow: false, finish: null};
    line.api = {
      ...real,
      async downloadPackage(...request) {
        const bytes = await real.downloadPackage(...request);
        if (line.isSlow) await new Promise(resolve => (line.finish = resolve));
        return bytes;
      },
    };
    return line;
  }
  async function letEnd(line) {
    await waitFor(() => expect(line.finish).not.toBeNull());
    line.finish();
    await settle();
  }

  test('is stored but not opened once the skier has left the picker', async () => {
    const line = slowLine();
    const {resorts} = await openResort({services: {api: line.api}});
    const open = resorts.store.getState().pkg;
    const {practice} = resorts.library.getState().downloaded;
    // The practice area stands in for a second one.
    const elsewhere = {
      ...open,
      resort: {...open.resort, id: 'laax', isPractice: false, name: 'Laax'},
    };
    resorts.store.setState({pkg: elsewhere});
    resorts.library.setState({currentId: 'laax', downloaded: {}});
    line.isSlow = true;
    await press('Laax, change ski area');
    await press(PRACTICE);
    await press('Back');
    await letEnd(line);
    expect(resorts.store.getState().pkg).toBe(elsewhere);
    expect(resorts.library.getState().downloaded).toMatchObject({practice});
  });

  test('can be cancelled, and then leaves nothing', async () => {
    const line = slowLine();
    line.isSlow = true;
    const {resorts} = await onboard('Not now', {api: line.api});
    await press(PRACTICE);
    await waitFor(() => expect(line.finish).not.toBeNull());
    await press(/^Cancel the download/);
    await letEnd(line);
    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(resorts.store.getState()).toMatchObject({pkg: null, problems: {}});
    expect(device.files.size).toBe(0);
  });

  test('does not bring back an area that was removed meanwhile', async () => {
    const line = slowLine();
    const {resorts} = await openResort({
      services: {api: line.api},
      mounted: false,
    });
    line.isSlow = true;
    const updated = resorts.update(
      resorts.library.getState().downloaded.practice,
    );
    await waitFor(() => expect(line.finish).not.toBeNull());
    await resorts.remove('practice');
    await letEnd(line);
    expect(await updated).toBe(false);
    expect(resorts.library.getState().downloaded).toEqual({});
    expect(device.files.size).toBe(0);
  });

  test('can be cancelled while a retry still waits for the list of areas', async () => {
    const real = createApi(server.url);
    const list = {held: null, answer: null};
    const api = {
      ...real,
      async call(name, ...rest) {
        if (name === 'listResorts') await list.held;
        return real.call(name, ...rest);
      },
      downloadPackage: jest
        .fn(real.downloadPackage)
        .mockResolvedValueOnce(new Uint8Array(1)),
    };
    const {resorts} = await onboard('Not now', {api});
    await press(PRACTICE);
    await screen.findByText(/damaged or was altered/);
    list.held = new Promise(resolve => (list.answer = resolve));
    await press('Try again');
    await press(/^Cancel the download/);
    list.answer();
    await waitFor(() => expect(api.downloadPackage).toHaveBeenCalledTimes(2));
    await settle();
    expect(resorts.store.getState().pkg).toBeNull();
    expect(device.files.size).toBe(0);
  });
});

test('a Wi-Fi login page is a fault of the connection, not a damaged map', async () => {
  const portal = createServer((_, reply) =>
    reply.setHeader('content-type', 'text/html').end('<h1>Sign in</h1>'),
  );
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  const {downloadPackage} = createApi(
    `http://127.0.0.1:${portal.address().port}`,
  );
  await onboard('Not now', {api: {...createApi(server.url), downloadPackage}});
  await press(PRACTICE);
  await screen.findByText(/may want you to sign in first/);
  expect(screen.queryByText(/damaged|downloaded again/)).toBeNull();
  portal.closeAllConnections();
  portal.close();
});

test('the map offers a newer package, and takes it', async () => {
  const runtime = await openResort({mounted: false});
  const {library} = runtime.resorts;
  const {practice} = library.getState().downloaded;
  const older = {...practice, package: {...practice.package, sha256: 'older'}};
  library.setState({downloaded: {practice: older}});
  await render(<App runtime={runtime} />);
  await press('Update the map');
  await screen.findByText('The map is up to date.');
  expect(library.getState().downloaded).toMatchObject({practice});
  expect(screen.queryByText('Update the map')).toBeNull();
});

test('the open resort has a badge, and removing it deletes its file and returns to the picker', async () => {
  await openResort();
  await press(/Practice area/);
  await screen.findByText('Downloaded');
  await press('Remove Practice area (invented)');
  await press('Remove');
  await waitFor(() => expect(device.files.size).toBe(0));
  await screen.findByText('Choose a ski area');
  expect(screen.queryByText('Downloaded')).toBeNull();
  expect(screen.queryByLabelText('Map')).toBeNull();
});

(hasRealData ? describe : describe.skip)('the 25 areas', () => {
  const intl = createIntl({locale: 'en', onError() {}});
  const resorts = () =>
    REAL_RESORT_IDS.map(realManifest).map(({resort, villages}) => ({
      ...resort,
      villages,
    }));

  test.each([
    ['Trois Vallées', 'les-3-vallees'],
    ['Three Valleys', 'les-3-vallees'],
    ['La Tania', 'les-3-vallees'],
    ['meribel', 'les-3-vallees'],
    ['Sellaronda', 'sella-ronda'],
    ['Corvara', 'sella-ronda'],
    ['Wolkenstein', 'sella-ronda'],
    ['Soell', 'skiwelt'],
    ['st anton', 'ski-arlberg'],
    ['Les Deux Alpes', 'les-2-alpes'],
  ])('“%s” finds %s', (query, id) => {
    const found = arrangeResorts(intl, resorts(), query, null);
    expect(found.flatMap(({data}) => data.map(each => each.id))).toEqual([id]);
  });

  test('a row shows the village that was sought, then the main ones', () => {
    const sellaRonda = resorts().find(({id}) => id === 'sella-ronda');
    expect(villagesOf(sellaRonda, 'corvara')).toMatch(/^Corvara, \w.+, .+, /);
  });
});
