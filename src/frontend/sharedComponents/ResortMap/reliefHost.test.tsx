import {screen, waitFor} from '@testing-library/react-native';
import {device, moveTo, setAppState} from '../../../../testing/phone/device';
import {
  openResort,
  press,
  serverForTests,
} from '../../../../testing/phone/launchApp';
import {goHomeTo, openTab, setStatus} from '../../../../testing/phone/planning';
import {settle} from '../../../../testing/phone/process';
import {graphics, pages} from '../../../../testing/phone/webView';
import {aboveFork, LANDMARKS} from '../../../importer/practice/landmarks';
import {messageCodec} from './relief/bridge';

jest.mock('./MapSurface', () => require('./MapSurface.relief'));
jest.mock(
  '@expo/dom-webview',
  () => require('../../../../testing/phone/webView').webViewLibrary,
);
jest.mock('../../../../generated/reliefPage.html', () => 1, {virtual: true});
// As in the library, an asset asks the system for its file only once.
const mockAsset = {
  downloaded: false,
  hasFile: false,
  async downloadAsync() {
    this.hasFile ||= !this.downloaded;
    this.downloaded = true;
    return {localUri: 'file:///cache/page.html'};
  },
};
jest.mock('expo-asset', () => ({Asset: {fromModule: () => mockAsset}}));

const server = serverForTests();
beforeEach(() => {
  pages.length = 0;
  graphics.hasWebGl = true;
});

const sent = (page, type) =>
  page.messages.filter(message => message.type === type);
const shownBy = page =>
  Object.assign({}, ...sent(page, 'show').map(({changes}) => changes));

async function pageNumber(number) {
  await waitFor(() =>
    expect(pages[number - 1]?.messages.length).toBeGreaterThan(1),
  );
  await settle();
  return pages[number - 1];
}

test('the package crosses once, and a fix, a move and a closure are small messages', async () => {
  await openResort({at: LANDMARKS.blueStart});
  const page = await pageNumber(1);
  expect(page.uri).toMatch(/^file:/);
  const [stored] = device.files.values();
  expect(sent(page, 'open')[0].packageBase64).toBe(
    Buffer.from(stored).toString('base64'),
  );
  expect(sent(page, 'move').at(-1).camera).toMatchObject({
    lat: LANDMARKS.blueStart.lat,
    pitchDeg: 48,
  });

  const before = page.texts.length;
  await press('Turn the map with me');
  moveTo({...aboveFork(400), headingDeg: 200, speedMps: 6});
  await setStatus(server, 'w1', 'closed');
  await waitFor(() =>
    expect(shownBy(page).choices.statusById.w1).toBe('closed'),
  );
  expect(shownBy(page).skier).toMatchObject({
    fix: {lat: aboveFork(400).lat},
    headingDeg: 200,
  });
  expect(sent(page, 'move').at(-1).camera).toMatchObject({
    lat: aboveFork(400).lat,
    bearingDeg: 200,
  });
  expect(
    Math.max(...page.texts.slice(before).map(text => text.length)),
  ).toBeLessThan(600);
  expect(sent(page, 'open')).toHaveLength(1);
});

test('a tap, a long press, a pin and a drag in the page reach the app', async () => {
  const {resorts, planning} = await openResort({at: LANDMARKS.blueStart});
  planning.skiRoom.add('practice', '</script>"); alert("', LANDMARKS.hamlet);
  const page = await pageNumber(1);
  const {pkg} = resorts.store.getState();
  const feature = {
    kind: 'slope',
    slope: pkg.slopes.find(({id}) => id === 'w1'),
  };

  page.post(
    JSON.parse(
      messageCodec(pkg).encode({type: 'tap', at: aboveFork(300), feature}),
    ),
  );
  await screen.findByText('Blue piste');
  await waitFor(() =>
    expect(shownBy(page).overlay.strokes[0].ink).toBe('selection'),
  );
  page.post({type: 'longPress', at: LANDMARKS.offRoute});
  await screen.findByRole('button', {name: 'Route here'});
  const pin = shownBy(page).pins.find(({look}) => look === 'home');
  expect(pin.name).toContain('</script>"); alert("');
  page.post({type: 'pinPress', pin});
  await screen.findByRole('heading', {name: /alert/});

  await press('Close');
  await press('Show my position');
  await screen.findByRole('button', {name: 'Turn the map with me'});
  page.post({type: 'gesture'});
  await screen.findByRole('button', {name: 'Show my position'});
});

test('a hidden or locked map is sent nothing but the loss of a pin, and catches up when seen', async () => {
  const {planning} = await goHomeTo(LANDMARKS.hamlet, {
    at: LANDMARKS.blueStart,
  });
  await screen.findByRole('button', {name: 'Start guidance'});
  await settle();
  const builder = await pageNumber(pages.length);
  expect(shownBy(builder).overlay.strokes.map(({pen}) => pen)).toContain(
    'route',
  );
  await press('Back');
  await openTab('Map');
  const page = await pageNumber(1);
  await waitFor(() => expect(shownBy(page).pins).toHaveLength(1));
  expect(builder.isOpen).toBe(false);

  const hidings = [
    [() => setAppState('background'), () => setAppState('active'), 400],
    [() => openTab('Profile'), () => openTab('Map'), 300],
  ];
  for (const [hide, show, metres] of hidings) {
    await hide();
    await settle();
    expect(shownBy(page).isAwake).toBe(false);
    const count = page.messages.length;
    moveTo(aboveFork(metres));
    planning.skiRoom.add('practice', `Car ${metres}`, aboveFork(metres));
    await settle();
    expect(page.messages).toHaveLength(count);
    await show();
    await waitFor(() =>
      expect(shownBy(page).skier.fix.lat).toBe(aboveFork(metres).lat),
    );
  }

  await settle();
  const [{id}, ...kept] = shownBy(page).pins;
  await openTab('Profile');
  planning.skiRoom.remove(id.split(':')[1]);
  await waitFor(() => expect(shownBy(page).pins).toEqual(kept));
  expect(shownBy(page).isAwake).toBe(false);
});

test('a page that the system ends comes back where it was, unless it keeps ending', async () => {
  await openResort({at: LANDMARKS.blueStart});
  const first = await pageNumber(1);
  const camera = {
    lat: LANDMARKS.hamlet.lat,
    lng: LANDMARKS.hamlet.lng,
    zoom: 13,
    bearingDeg: 90,
    pitchDeg: 48,
  };
  first.post({type: 'gesture'});
  first.post({type: 'camera', camera, isAtRest: true});
  setAppState('background');
  await settle();
  first.end();
  await settle();
  expect(pages.map(({isOpen}) => isOpen)).toEqual([false]);

  setAppState('active');
  const second = await pageNumber(2);
  expect(sent(second, 'open')).toEqual([{...sent(first, 'open')[0], camera}]);
  expect(shownBy(second)).toMatchObject({
    choices: shownBy(first).choices,
    skier: {name: 'Your position'},
  });

  second.end();
  (await pageNumber(3)).end();
  await screen.findByText(/cannot draw the map/);
});

test('a page whose file the system has purged is copied again', async () => {
  await openResort();
  const page = await pageNumber(1);
  mockAsset.hasFile = false;
  page.end();
  await pageNumber(2);
  expect(mockAsset.hasFile).toBe(true);
});

test('without WebGL 2 the app says so, and still routes', async () => {
  graphics.hasWebGl = false;
  await openResort({at: LANDMARKS.blueStart});
  await screen.findByText(/needs WebGL 2/);
  await press('Nearby');
  await screen.findAllByRole('button', {name: /^Route to/});
  expect(pages[0].messages).toEqual([]);
});
