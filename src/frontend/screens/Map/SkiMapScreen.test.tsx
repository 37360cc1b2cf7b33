import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {PixelRatio, Platform, StyleSheet} from 'react-native';
import {
  device,
  moveTo,
  setAppState,
  system,
} from '../../../../testing/phone/device';
import {
  bubbles,
  dragMap,
  drawn,
  longPressMap,
  mapCamera,
  renders,
  tapMap,
} from '../../../../testing/phone/googleMap';
import {
  launchApp,
  openResort,
  press,
  serverForTests,
  type,
} from '../../../../testing/phone/launchApp';
import {settle} from '../../../../testing/phone/process';
import {hasRealData} from '../../../../testing/realData';
import {realDataFolder} from '../../../../testing/realPackages';
import {EVERYTHING} from '../../../../testing/scenes';
import {aboveFork, LANDMARKS} from '../../../importer/practice/landmarks';
import {vertexSpot} from '../../../shared/geo/measure';
import {buildScene} from '../../../shared/scene/buildScene';
import {projectionOf} from '../../../shared/scene/camera';
import {metresPerPoint, ZOOM} from '../../../shared/scene/zooms';
import {SYMBOL_IMAGES} from '../../images/symbolImages';
import {inks} from '../../lib/mapTheme';

const server = serverForTests(
  hasRealData ? {packagesFrom: realDataFolder(['les-3-vallees'])} : {},
);

const PARIS = {lat: 48.85, lng: 2.35};
const line = id =>
  drawn('Polyline', 'Polygon').find(({testID}) => testID === id);
const marker = id => drawn('Marker').find(({identifier}) => identifier === id);
const sheet = async name =>
  within(await screen.findByLabelText(name, {exact: true}));
const watchers = () =>
  system.listenerCount('reading') + system.listenerCount('heading');
const setStatus = (target, status) =>
  server.must('PATCH', '/admin/resorts/practice/status', {
    token: server.operatorToken,
    body: {changes: [{target, status}]},
  });

/** Text markers render once more when they have been copied into the map. Renders count from then. */
async function settled() {
  await settle();
  expect(drawn('Marker').filter(props => props.tracksViewChanges)).toEqual([]);
  renders.length = 0;
}

test('opens tilted on the skier, follows them, and redraws nothing else for a fix', async () => {
  await openResort({at: LANDMARKS.blueStart});
  await screen.findByText('1 Chamois, blue, above Saint-Flocon');
  await waitFor(() =>
    expect(mapCamera().center.latitude).toBe(LANDMARKS.blueStart.lat),
  );
  expect(screen.getByLabelText(/^Map of /).props).toMatchObject({
    provider: 'google',
    mapType: 'terrain',
  });
  expect(mapCamera().pitch).toBeGreaterThan(30);
  expect(line('w1').strokeColor).toBe(inks.blue);
  expect(drawn('Circle')[0].radius).toBe(5);

  const step = aboveFork(490);
  await settled();
  moveTo({...step, headingDeg: 200, speedMps: 6});
  await waitFor(() => expect(mapCamera().center.latitude).toBe(step.lat));
  await settle();
  expect(new Set(renders)).toEqual(new Set(['skier', 'heading', 'accuracy']));
  await press('Turn the map with me');
  await waitFor(() => expect(mapCamera().heading).toBe(200));
  moveTo({...step, speedMps: 0});
  system.emit('heading', {trueHeading: -1, magHeading: 90});
  await waitFor(() => expect(marker('heading').rotation).toBe(90));

  await dragMap({...step, zoom: ZOOM.sector});
  await screen.findByRole('button', {name: 'Show my position'});
  await settled();
  moveTo(aboveFork(480));
  await waitFor(() =>
    expect(marker('skier').coordinate.latitude).toBe(aboveFork(480).lat),
  );
  expect(new Set(renders)).toEqual(new Set(['skier', 'heading', 'accuracy']));
  expect(mapCamera().center.latitude).toBe(step.lat);

  await press('Switch to 2D');
  await settle();
  await press('Compass: face the mountain');
  await screen.findByRole('button', {name: 'Switch to 3D'});
  await waitFor(() => expect(mapCamera().heading).not.toBe(0));
  await settle();
  const left = mapCamera();
  await launchApp();
  await screen.findByLabelText('Your position');
  expect(mapCamera()).toEqual(left);
});

test('snow covers Google’s summer colours under the pistes, and every grade stands out on it', async () => {
  await openResort({at: LANDMARKS.blueStart});
  await screen.findByLabelText('Your position');
  const snow = line('snow');
  const others = drawn('Polyline', 'Polygon').filter(props => props !== snow);
  expect(Math.min(...others.map(({zIndex}) => zIndex))).toBeGreaterThan(
    snow.zIndex,
  );

  const veil = snow.fillColor.match(/[\d.]+/g).map(Number);
  const rgb = hex => hex.match(/\w\w/g).map(part => parseInt(part, 16));
  const luminance = colour =>
    [0.2126, 0.7152, 0.0722].reduce(
      (sum, share, i) =>
        sum + share * ((colour[i] / 255 + 0.055) / 1.055) ** 2.4,
      0.05,
    );
  // Meadow, forest in shadow, and rock.
  for (const summer of ['#C8E6B4', '#8FB98A', '#D8CFBE']) {
    const ground = rgb(summer).map(
      (part, i) => part + (veil[i] - part) * veil[3],
    );
    expect(Math.max(...ground) - Math.min(...ground)).toBeLessThan(16);
    for (const grade of ['green', 'blue', 'red', 'black'])
      expect(luminance(ground) / luminance(rgb(inks[grade]))).toBeGreaterThan(
        3,
      );
  }
});

test('a tap on a marker leaves the map where it is, and TalkBack stays out from under a modal sheet', async () => {
  // Away from any piste, since the app itself brings a tapped one above its sheet.
  await openResort({at: LANDMARKS.offRoute});
  await dragMap({...aboveFork(400), zoom: ZOOM.most});
  const {center} = mapCamera();
  const dot = await screen.findByRole('button', {name: 'Your position'});
  await fireEvent.press(dot);
  await settle();
  expect(mapCamera().center).toEqual(center);
  expect(bubbles).toEqual([]);

  // Testing Library also honours iOS's modal views, which Android does not.
  const isHiddenOnAndroid = view =>
    view !== null &&
    (view.props.importantForAccessibility === 'no-hide-descendants' ||
      isHiddenOnAndroid(view.parent));
  await tapMap(aboveFork(400));
  await sheet('1 Chamois');
  expect(isHiddenOnAndroid(dot)).toBe(false);
  await press('Close');
  await press('Layers and legend');
  expect(isHiddenOnAndroid(dot)).toBe(true);
  await press('Close');
  expect(isHiddenOnAndroid(dot)).toBe(false);
});

test('a hidden map neither draws nor keeps the GPS on', async () => {
  const {map, position} = await openResort({at: LANDMARKS.blueStart});
  await screen.findByLabelText('Your position');
  await waitFor(() => expect(watchers()).toBe(2));
  setAppState('background');
  await waitFor(() => expect(watchers()).toBe(0));
  setAppState('active');
  await waitFor(() => expect(watchers()).toBe(2));
  await dragMap({...LANDMARKS.fork, zoom: ZOOM.sector});
  await settled();
  const [covered, left] = [screen.getByLabelText(/^Map of /), mapCamera()];

  await press('Search');
  await waitFor(() => expect(watchers()).toBe(0));
  renders.length = 0;
  position.receive({
    ...position.store.getState().fix,
    ...aboveFork(100),
    at: Date.now(),
  });
  await setStatus('w1', 'closed');
  await waitFor(() =>
    expect(map.statuses.getState().statusById.w1).toBe('closed'),
  );
  await settle();
  expect(renders).toEqual([]);

  await press('Back');
  await waitFor(() => expect(line('w1').strokeColor).toBe(inks.closed));
  expect(marker('skier').coordinate.latitude).toBe(aboveFork(100).lat);
  // Android's map does not come back whole, so a new one takes its place.
  expect(screen.getByLabelText(/^Map of /) === covered).toBe(
    Platform.OS === 'ios',
  );
  await settle();
  expect(mapCamera()).toEqual(left);
});

test('a tap opens a slope, a lift or a place, and a long press offers a route', async () => {
  await openResort({at: LANDMARKS.blueStart});
  await dragMap({...LANDMARKS.fork, zoom: ZOOM.piste});
  await tapMap(aboveFork(300, 30));
  const slope = await sheet('1 Chamois');
  for (const text of ['Blue piste', 'Open', /^3\.2\skm$/, 'Drop', 'Steepest'])
    expect(slope.getByText(text)).toBeOnTheScreen();
  expect(slope.getByLabelText(/^Height profile over 3\.2/)).toBeOnTheScreen();
  expect(line('selection:0').strokeColor).toBe(inks.selection);

  await dragMap({...LANDMARKS.blackOnlyHut, zoom: ZOOM.piste});
  await tapMap(LANDMARKS.blackOnlyHut);
  expect(
    (await sheet('Refuge du Vallon Perdu')).getByRole('button', {
      name: 'Route',
    }),
  ).toBeOnTheScreen();

  await press('Search');
  await type('Village, piste, lift or place', 'teleski du LAC');
  await press(/^Téléski du Lac/);
  const lift = await sheet('Téléski du Lac');
  for (const text of [
    'Drag lift',
    /^Rise, [\d,]+–[\d,]+\sm$/,
    'Ride',
    'Runs 09:00–16:15',
  ])
    expect(lift.getByText(text)).toBeOnTheScreen();
  await waitFor(() => expect(marker('lift:w101')).toBeDefined());
  await press('Close');
  marker('lift:w101').onPress();
  await sheet('Téléski du Lac');

  await press('Close');
  await press('Search');
  await type('Village, piste, lift or place', 'pont givre');
  await press(/^Pont-Givré/);
  expect((await sheet('Pont-Givré')).getByText(/^Village/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(mapCamera().center.longitude).toBeCloseTo(LANDMARKS.hamlet.lng, 2),
  );

  await longPressMap(aboveFork(350, -280));
  await screen.findByText(/^\d+\sm on foot$/);
  await longPressMap(LANDMARKS.hamlet);
  expect(screen.queryByText('Pretend I am here')).toBeNull();
  await press('Route here');
  await screen.findByRole('button', {name: 'Start guidance'});
  await waitFor(() =>
    expect(
      drawn('Polyline').filter(({strokeColor}) => strokeColor === inks.route),
    ).not.toEqual([]),
  );
});

test('layers fade and hide, and dashes are in each platform’s own unit', async () => {
  await openResort({level: 'beginner'});
  await dragMap({...LANDMARKS.belvedere, zoom: 13});
  const {strokeWidth, lineDashPattern, lineCap, coordinates} = line('w20');
  const unit =
    Platform.OS === 'ios'
      ? metresPerPoint(13, coordinates[0].latitude)
      : PixelRatio.get();
  expect(lineDashPattern[0] / unit).toBeCloseTo(2.5 * strokeWidth);
  expect(lineCap).toBe('butt');
  const places = () =>
    drawn('Marker').filter(({identifier}) => identifier.startsWith('poi:'))
      .length;
  const before = places();

  await press('Layers and legend');
  await press('Fade pistes above my level', 'switch');
  await press('Off-piste runs', 'switch');
  for (const name of ['Toilets', 'Restaurant', 'First aid', 'Viewpoint'])
    await press(name, 'checkbox');
  await press('Close');
  await waitFor(() => expect(line('w20')).toBeUndefined());
  expect([line('w1').strokeColor, line('w9').strokeColor]).toEqual([
    inks.blue,
    inks.faded_black,
  ]);
  expect(places()).toBeLessThan(before);
});

test('unticking the one category that Nearby showed brings the usual places back', async () => {
  const {map} = await openResort();
  const usual = map.layers.getState().categories;
  map.showOnly('toilet');
  await press('Layers and legend');
  await press('Toilets', 'checkbox');
  expect(map.focus.getState().category).toBeNull();
  expect(map.layers.getState().categories).toEqual(usual);
});

test('search says what is closed, and without a position a sheet promises no way there', async () => {
  await openResort();
  await setStatus('w1', 'closed');
  await press('Search');
  await type('Village, piste, lift or place', 'chamois');
  await press(/^1 Chamois.*Closed · Blue piste/);
  expect((await sheet('1 Chamois')).queryByText(/^Your way/)).toBeNull();
});

test('hours that the operator sets reach the lift’s sheet and the routes', async () => {
  const {planning, map} = await openResort();
  await setStatus('w101', 'open');
  await server.advanceClock(60_000);
  await setStatus('w1', 'closed');
  await waitFor(() =>
    expect(map.statuses.getState().statusById.w1).toBe('closed'),
  );
  const {updatedAt} = map.statuses.getState();
  const hours = [
    {opensAt: '09:00', closesAt: '12:00'},
    {opensAt: '13:30', closesAt: '16:00'},
  ];
  await server.must('POST', '/admin/resorts/practice/list', {
    token: server.operatorToken,
    body: {rows: [{target: 'TK du Lac', hours}]},
  });
  await press('Search');
  await type('Village, piste, lift or place', 'teleski du lac');
  await press(/^Téléski du Lac/);
  await screen.findByText('Runs 09:00–12:00, 13:30–16:00');
  expect(planning.conditions().hoursById).toEqual({w101: hours});
  expect(map.statuses.getState().updatedAt).toBe(updatedAt);
});

test('status changes live, is kept with its age while offline, and “open” lapses at midnight', async () => {
  const {map, account} = await openResort();
  await waitFor(() =>
    expect(account.realtime.store.getState().isConnected).toBe(true),
  );
  await dragMap({...LANDMARKS.village, zoom: ZOOM.piste});
  expect(marker('lift:w102').image).toBe(SYMBOL_IMAGES.lift_gondola_open);
  await setStatus('w102', 'closed');
  await setStatus('w107', 'open');
  await waitFor(() =>
    expect(map.statuses.getState().statusById.w107).toBe('open'),
  );
  await waitFor(() => expect(line('w102').strokeColor).toBe(inks.closed));
  expect(marker('lift:w102').image).toBe(SYMBOL_IMAGES.lift_gondola_closed);

  await server.stopAnswering('refuse');
  const now = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + 25 * 3600_000);
  const restarted = await launchApp();
  expect(restarted.map.statuses.getState().statusById).toEqual({
    w102: 'closed',
    w107: 'unknown',
  });
  await screen.findByText('Lift status from 1 day ago');
  await press('Layers and legend');
  await screen.findByText(
    /Status updated 1 day ago\sOffline – status last checked 1 day ago/,
  );
  jest.restoreAllMocks();
});

test('each state of the position is told, with its remedy', async () => {
  const recheck = changes => {
    Object.assign(device.location, changes);
    setAppState('active');
  };
  await openResort();
  await screen.findByText('Location not allowed');
  expect(marker('skier')).toBeUndefined();
  expect(drawn('Polyline').length).toBeGreaterThan(20);
  expect(screen.queryByText('Try a pretend position')).toBeNull();
  await press('Open Settings');
  expect(device.settingsOpened).toBe(1);

  recheck({permission: 'denied', answer: 'approximate'});
  await press('Allow location');
  await screen.findByText('Approximate position only');
  recheck({permission: 'precise', servicesOn: false});
  await screen.findByText('Location is switched off');
  recheck({servicesOn: true});
  await screen.findByText('Searching for GPS…');

  setAppState('background');
  await waitFor(() => expect(watchers()).toBe(0));
  moveTo({...LANDMARKS.fork, at: Date.now() - 5 * 60_000});
  setAppState('active');
  await screen.findByText('Last known position, 5 min ago');
  expect(screen.getByLabelText('Your position, last known').props.image).toBe(
    SYMBOL_IMAGES.skier_old,
  );
  await waitFor(() => expect(watchers()).toBe(2));

  moveTo({...LANDMARKS.fork, accuracyM: 51});
  await screen.findByText('Weak GPS');
  moveTo({...LANDMARKS.blueStart, accuracyM: 50});
  await screen.findByText(/^1 Chamois, blue/);
  moveTo(PARIS);
  await screen.findByText(/km from Practice area/);
  moveTo({lat: 46.96, lng: 10.97});
  await screen.findByText('You are in Sölden.');
  await screen.findByRole('button', {name: 'Switch to Sölden'});
});

test('a development build offers a pretend position, which can be moved and ended', async () => {
  device.variant = 'development';
  await openResort({at: PARIS});
  await press('Try a pretend position');
  await screen.findByLabelText('Your position, pretend');
  await longPressMap(LANDMARKS.hamlet);
  await press('Pretend I am here');
  await waitFor(() =>
    expect(marker('skier').coordinate.latitude).toBe(LANDMARKS.hamlet.lat),
  );
  await fireEvent.press(await screen.findByText('Pretend position'));
  await press('Stop pretending');
  await waitFor(() =>
    expect(marker('skier').coordinate.latitude).toBe(PARIS.lat),
  );
});

(hasRealData ? test : test.skip)(
  'Les 3 Vallées takes at most 500 lines and 120 markers, and shows the browser’s lines from sector zoom',
  async () => {
    const courchevel = {lat: 45.405, lng: 6.632};
    const {resorts, queryClient} = await openResort({at: courchevel});
    await screen.findByText('You are in Les 3 Vallées.');
    await waitFor(() =>
      expect(queryClient.getQueryData(['resorts'])).toBeDefined(),
    );
    await settle();
    await press('Switch to Les 3 Vallées');
    await screen.findByLabelText('Map of Les 3 Vallées');
    await screen.findByLabelText('Your position');
    await fireEvent(screen.getByLabelText(/^Map of /).parent, 'layout', {
      nativeEvent: {layout: {width: 390, height: 780}},
    });
    // The browser is given this whole scene.
    const scene = buildScene(resorts.store.getState().pkg, EVERYTHING);

    for (const zoom of [
      ZOOM.least,
      11,
      12.5,
      ZOOM.sector,
      ZOOM.piste,
      ZOOM.most,
    ]) {
      await dragMap({...courchevel, zoom, heading: 180});
      const lines = drawn('Polyline', 'Polygon', 'Circle');
      expect(lines.length).toBeLessThanOrEqual(500);
      expect(drawn('Marker').length).toBeLessThanOrEqual(120);
      if (zoom < ZOOM.sector) continue;

      const {toScreen} = projectionOf(
        {...courchevel, zoom, bearingDeg: 180, pitchDeg: 40},
        {width: 390, height: 780, top: 68, bottom: 0},
      );
      const inView = scene.strokes.filter(stroke =>
        stroke.line
          .map(vertex => toScreen(vertexSpot(vertex)))
          .some(({x, y}) => x > 0 && x < 390 && y > 0 && y < 780),
      );
      expect(lines.map(({testID}) => testID)).toEqual(
        expect.arrayContaining(inView.map(({key}) => key)),
      );
      if (zoom === ZOOM.most) continue;
      const kinds = drawn('Marker').map(
        ({identifier}) => identifier.split(':')[0],
      );
      expect(kinds).toEqual(
        expect.arrayContaining(['lift', 'station', 'grade', 'name', 'arrow']),
      );
    }
  },
);

test('the overview names villages and peaks and brings out the main lifts, and a village opens', async () => {
  await openResort();
  await dragMap({...LANDMARKS.plateau, zoom: 11.4});
  const [[village], [peak]] = await Promise.all(
    ['Saint-Flocon', /^(Tête Blanche|Pic Frimas|Mont Grésil)\s2,7\d\d\sm$/].map(
      text => screen.findAllByText(text, {includeHiddenElements: true}),
    ),
  );
  const sizeOf = ({props}) => StyleSheet.flatten(props.style).fontSize;
  expect(sizeOf(village)).toBeGreaterThan(sizeOf(peak));
  const [gondola, drag, carpet] = ['w102', 'w101', 'w108'].map(line);
  expect(gondola.strokeWidth).toBeGreaterThan(2 * drag.strokeWidth);
  expect(carpet).toBeUndefined();

  await fireEvent.press(village);
  await screen.findByRole('heading', {name: 'Saint-Flocon'});
});
