import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {device, moveTo, setAppState} from '../../../../testing/phone/device';
import {dragMap, drawn, mapCamera} from '../../../../testing/phone/googleMap';
import {
  openResort,
  press,
  serverForTests,
  type,
} from '../../../../testing/phone/launchApp';
import {
  openNearby,
  searchNearby,
  see,
  setClock,
  setStatus,
} from '../../../../testing/phone/planning';
import {LANDMARKS} from '../../../importer/practice/landmarks';
import {distanceM} from '../../../shared/geo/measure';
import {placesOf} from '../../../shared/nearby/likelyPlaces';
import {placeTitle} from '../../../shared/nearby/placeTitle';

const server = serverForTests();
const {village, hamlet, belvedere, blueStart} = LANDMARKS;
const FIRST_ROWS = 8;
const MINUTES = /^\d+ min$/;

beforeEach(() => setClock('10:00'));
afterEach(() => jest.restoreAllMocks());

const rows = () => screen.getAllByTestId('nearby.row');
const nameOf = row =>
  within(row)
    .getByRole('button', {name: /^Route to/})
    .props.accessibilityLabel.replace('Route to ', '');
const names = () => rows().map(nameOf);
const rowOf = name => rows().find(row => nameOf(row) === name);
const textOf = (row, text) =>
  String(within(row).getByText(text).props.children);
const scrollTo = y =>
  fireEvent.scroll(screen.getByTestId('nearby.list'), {
    nativeEvent: {
      contentOffset: {x: 0, y},
      contentSize: {width: 360, height: 900},
      layoutMeasurement: {width: 360, height: 450},
    },
  });

test('acceptance check 12: toilets are sorted by distance, and Route opens the builder on that one, offline', async () => {
  const {resorts} = await openResort({at: blueStart});
  await server.stopAnswering();
  await press('Nearby');
  await press('Toilets 6', 'radio');

  const {pkg} = resorts.store.getState();
  const expected = [...placesOf(pkg, 'toilet')]
    .sort((a, b) => distanceM(blueStart, a) - distanceM(blueStart, b))
    .slice(0, FIRST_ROWS)
    .map(poi => placeTitle(pkg, poi));
  await waitFor(() => expect(names()).toEqual(expected));

  const time = textOf(rowOf('Toilettes du Plateau'), MINUTES);
  await press('Route to Toilettes du Plateau');
  await screen.findByRole('button', {
    name: 'Destination: Toilettes du Plateau',
  });
  expect(screen.getByRole('button', {name: /Arrive/})).toHaveTextContent(
    new RegExp(`^${time}Arrive 10:\\d\\d`),
  );
});

test('showing the list on the map brings the nearest places into view', async () => {
  const {resorts} = await openResort({at: blueStart});
  await dragMap({...blueStart, zoom: 17});
  await press('Nearby');
  await press(/^Toilets/, 'radio');
  await press('Show these on the map');

  const nearest = resorts.store
    .getState()
    .pkg.pois.filter(({category}) => category === 'toilet')
    .sort((a, b) => distanceM(blueStart, a) - distanceM(blueStart, b))
    .slice(0, 3);
  await waitFor(() =>
    expect(drawn('Marker').map(({coordinate}) => coordinate.latitude)).toEqual(
      expect.arrayContaining(nearest.map(({lat}) => lat)),
    ),
  );
  expect(mapCamera().zoom).toBeLessThan(17);
});

test('the quickest place is called out above the nearest, and leads the other order', async () => {
  await openNearby(/^Toilets/, {at: blueStart});
  const callout = await screen.findByTestId('nearby.quickest');
  const quickest = nameOf(callout);
  expect(names()[0]).toBe('Toilets in La Table du Berger');
  expect(quickest).not.toBe(names()[0]);

  await press('Quickest', 'radio');
  const times = rows().map(row => parseInt(textOf(row, MINUTES)));
  expect(times).toEqual([...times].sort((a, b) => a - b));
  expect(names()[0]).toBe(quickest);
  expect(rows()[0]).toHaveTextContent(/^Quickest/);
});

test('the call-out passes over a place that is closed on arrival', async () => {
  await openNearby(/^Restaurant/, {at: LANDMARKS.plateau});
  const callout = await screen.findByTestId('nearby.quickest');
  expect(rows()[0]).toHaveTextContent(/^Le Grand Plateau.*Closed until 11:00/);
  expect(callout).toHaveTextContent(/^Quickest that is not closed/);
  expect(nameOf(callout)).not.toBe('Le Grand Plateau');
});

test('rows say what stands in the way, and whether a place is open', async () => {
  await openNearby(/^Restaurant/, {at: village, level: 'beginner'});
  await see('Open until 16:30');
  expect(rowOf('Le Grand Plateau')).toHaveTextContent(/Closed until 11:00/);
  expect(rowOf('Bar de la Luge')).not.toHaveTextContent(/Open|Closed/);
  expect(rowOf('Refuge du Vallon Perdu')).toHaveTextContent(
    /\d+ min, but needs a black/,
  );
});

test('a place with no way back warns in its row and in the builder, of home if there is one', async () => {
  await setStatus(server, 'Funiculaire du Hameau', 'closed');
  const {planning} = await openNearby(/^Toilets/, {at: blueStart});
  await searchNearby('Toilettes du Hameau');
  await see('No way back from there');
  planning.skiRoom.add('practice', 'Chalet', village);
  await see('No way back to Chalet');
  expect(rowOf('Toilettes du Hameau')).toHaveTextContent(/No way back/);

  await press('Route to Toilettes du Hameau');
  await see('No way back to Chalet. The way is closed.');
});

test('it follows the skier, but not under a finger or while scrolled', async () => {
  const {planning} = await openNearby(/^Toilets/, {at: village});
  const list = await screen.findByTestId('nearby.list');
  const arriveAt = async spot => {
    moveTo(spot);
    await waitFor(() =>
      expect(planning.startingPoint.store.getState().here.lat).toBe(spot.lat),
    );
  };

  await arriveAt(belvedere);
  await waitFor(() => expect(names()[0]).toBe('Toilettes du Belvédère'));

  await scrollTo(200);
  await arriveAt(hamlet);
  await screen.findByRole('button', {name: 'Update list'});
  expect(names()[0]).toBe('Toilettes du Belvédère');
  await press('Update list');
  expect(names()[0]).toBe('Toilettes du Hameau');

  await scrollTo(0);
  await fireEvent(list, 'touchStart');
  await arriveAt(belvedere);
  await fireEvent(list, 'touchEnd');
  expect(names()[0]).toBe('Toilettes du Hameau');
  await waitFor(() => expect(names()[0]).toBe('Toilettes du Belvédère'));
});

test('with no position a start is chosen, and search ignores accents', async () => {
  await openNearby(/^Hotel/);
  await see('Your position is not known');
  await press('Choose a start');
  await type('Search villages, places and lifts', 'foot funiculaire');
  await press(/^Foot of Funiculaire du Hameau/);
  await see('From: Foot of Funiculaire du Hameau');
  expect(names()[0]).toBe('Auberge du Hameau');

  await press('Search by name');
  await type('Search by name', 'HOTEL des');
  expect(names()).toEqual(['Hôtel des Trois Flocons']);
  await press('Route to Hôtel des Trois Flocons');
  await screen.findByRole('button', {
    name: 'Start: Foot of Funiculaire du Hameau',
  });
});

test('a start chosen from afar gives way to the position on arrival', async () => {
  await openNearby(/^Toilets/, {at: {lat: 48.85, lng: 2.35}});
  await see('You are outside this ski area');
  await press('Choose a start');
  await type('Search villages, places and lifts', 'top aiguille');
  await press(/^Top of Aiguille/);
  await see('From: Top of Aiguille');
  await press(/^From:/);
  await press('Choose on the map');
  await waitFor(() =>
    expect(
      distanceM(
        {lat: mapCamera().center.latitude, lng: mapCamera().center.longitude},
        LANDMARKS.summit,
      ),
    ).toBeLessThan(50),
  );
  await press('Start here');

  moveTo({...hamlet, lat: hamlet.lat - 0.001});
  await waitFor(() => expect(names()[0]).toBe('Toilettes du Hameau'));
  expect(screen.queryByText(/^From:/)).toBeNull();
});

test('with no first aid mapped, the list points to SOS and to lift staff, who never pass for it', async () => {
  const {resorts} = await openNearby(/^First aid/, {at: village});
  resorts.store.setState(({pkg}) => ({pkg: {...pkg, pois: []}}));
  await see('In an emergency, hold SOS. Lift staff can call the ski patrol.');
  await waitFor(() => expect(names()[0]).toMatch(/^Lift staff, foot of /));
  await fireEvent.press(
    screen.getAllByRole('button', {name: /^Lift staff/})[0],
  );
  await see(/^This is no first aid post/);
});

test('a place’s sheet calls it and opens its website', async () => {
  await openNearby(/^Restaurant/, {at: belvedere});
  await press(/^La Table du Berger/);
  await press('Call +33 4 65 71 00 10');
  await press('Website');
  expect(device.openedUrls).toEqual([
    'tel:+33465710010',
    'https://example.org/table-du-berger',
  ]);
});

test('a closure that skiers report is warned of in the list and the builder, and not avoided', async () => {
  const {account, resorts} = await openNearby(/^Toilets/, {at: blueStart});
  const {id} = resorts.store
    .getState()
    .pkg.slopes.find(({name}) => name === 'Myrtilles');
  await server.must('POST', '/resorts/practice/reports', {
    token: (await server.register('Ben')).token,
    body: {
      targetType: 'slope',
      targetId: id,
      condition: 'closed',
      comment: '',
    },
  });
  account.begin(await server.register('Ana'));
  await searchNearby('Toilettes du Hameau');
  await waitFor(() =>
    expect(rowOf('Toilettes du Hameau')).toHaveTextContent(/Closure reported/),
  );
  await press('Route to Toilettes du Hameau');
  await see('Skiers report that 2 Myrtilles is closed.');
  expect(screen.getByRole('button', {name: /^2 Myrtilles/})).toHaveTextContent(
    /Skiers report: Closed/,
  );
});

test('a place that closes before the skier arrives says so in its row, sheet and route', async () => {
  setClock('15:25');
  await openNearby(/^Restaurant/, {at: village});
  await press(/^Le Grand Plateau.*Closes before you arrive/);
  await screen.findByRole('button', {name: 'Show on map'});
  expect(
    within(screen.getByLabelText('Le Grand Plateau')).getByText(
      'Closes before you arrive',
    ),
  ).toBeVisible();
  await press('Route');
  await screen.findByRole('button', {name: /Arrive.*Closes before you arrive/});
});

test('a scrolled list offers an update once a closing time has passed', async () => {
  setClock('15:00');
  await openNearby(/^Restaurant/, {at: LANDMARKS.plateau});
  await see('Open until 15:30');
  await scrollTo(200);
  expect(screen.queryByRole('button', {name: 'Update list'})).toBeNull();
  setClock('15:31');
  await act(() => setAppState('active'));
  await press('Update list');
  expect(screen.queryByText('Open until 15:30')).toBeNull();
});
