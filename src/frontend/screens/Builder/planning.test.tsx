import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {device, moveTo} from '../../../../testing/phone/device';
import {
  launchApp,
  openResort,
  press,
  serverForTests,
  type,
} from '../../../../testing/phone/launchApp';
import {
  goHomeTo,
  openNearby,
  openTab,
  setClock,
} from '../../../../testing/phone/planning';
import {toVertex} from '../../../importer/practice/ground';
import {aboveFork, LANDMARKS} from '../../../importer/practice/landmarks';
import {AT} from '../../../importer/practice/layout';
import {distanceM, vertexSpot} from '../../../shared/geo/measure';

const server = serverForTests();
const {village, hamlet, belvedere, blueStart, blackOnlyHut} = LANDMARKS;
const CREST = vertexSpot(toVertex(AT.crest));
const MINUTES = /^\d+ min$/;

beforeEach(() => setClock('10:00'));
afterEach(() => jest.restoreAllMocks());

const see = text => screen.findByText(text);
const isChecked = (name, role = 'radio') =>
  screen.findByRole(role, {name, checked: true});
const rows = () => screen.getAllByTestId('nearby.row');
const nameOf = row =>
  within(row)
    .getByRole('button', {name: /^Route to/})
    .props.accessibilityLabel.replace('Route to ', '');
const names = () => rows().map(nameOf);
const rowOf = name => rows().find(row => nameOf(row) === name);
const textOf = (row, text) =>
  String(within(row).getByText(text).props.children);

const setStatus = (target, status) =>
  server.must('PATCH', '/admin/resorts/practice/status', {
    token: server.operatorToken,
    body: {changes: [{target, status}]},
  });

describe('the nearby list', () => {
  test('acceptance check 12: toilets are sorted by distance, and Route opens the builder on that one, offline', async () => {
    const {resorts} = await openResort({at: blueStart});
    await server.stopAnswering();
    await press('Nearby');
    await press('Toilets 6', 'radio');

    const expected = resorts.store
      .getState()
      .pkg.pois.filter(({category}) => category === 'toilet')
      .sort((a, b) => distanceM(blueStart, a) - distanceM(blueStart, b))
      .map(({name}) =>
        expect.stringContaining(name || 'Toilets, top of Crêtes'),
      );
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
    await setStatus('Funiculaire du Hameau', 'closed');
    const {planning} = await openNearby(/^Toilets/, {at: blueStart});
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
    const scrollTo = y =>
      fireEvent.scroll(list, {
        nativeEvent: {
          contentOffset: {x: 0, y},
          contentSize: {width: 360, height: 900},
          layoutMeasurement: {width: 360, height: 450},
        },
      });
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
    await arriveAt(village);
    await fireEvent(list, 'touchEnd');
    expect(names()[0]).toBe('Toilettes du Hameau');
    await waitFor(() => expect(names()[0]).toBe('Toilettes du Village'));
  });

  test('with no position a start is chosen, and search ignores accents', async () => {
    await openNearby(/^Hotel/);
    await see('Your position is not known');
    await press('Choose a start');
    await type('Search places and lifts', 'foot funiculaire');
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

  test('an empty first aid list points to SOS', async () => {
    const {resorts} = await openNearby(/^First aid/, {at: village});
    resorts.store.setState(({pkg}) => ({pkg: {...pkg, pois: []}}));
    await see('No first aid recorded');
    await see(/hold the red SOS button/);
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
});

describe('the builder', () => {
  test('acceptance check 2: a beginner is told "No route at your level", and may raise it for this route only', async () => {
    const {preferences} = await openNearby(/^Restaurant/, {
      at: village,
      level: 'beginner',
    });
    await press('Route to Refuge du Vallon Perdu');
    await see('No route at your level');
    await see(/^A black piste is in the way: 9 Vallon Perdu/);
    await press('Allow red for this route');
    await press('Allow black for this route');
    await screen.findByRole('button', {name: 'Start guidance'});
    await see('9 Vallon Perdu');
    expect(preferences.store.getState().level).toBe('beginner');

    await press(/^Destination/);
    await press(/^Bar de la Luge/);
    await isChecked('Up to blue pistes');
  });

  test('greens only are said to be scarce', async () => {
    await goHomeTo(hamlet, {at: belvedere, level: 'beginner'});
    await press('Green pistes', 'radio');
    await see('No route at your level');
    await see(/almost no green pistes/);
    await press('Allow blue for this route');
    await see('2 Myrtilles');
  });

  test('when a closure leaves only a harder way, both are named', async () => {
    await setStatus('Panorama', 'closed');
    await goHomeTo(LANDMARKS.plateau, {at: CREST, level: 'beginner'});
    await see(/Bouquetin.* The easier way is closed at 6 Panorama\.$/);
  });

  test('a closed lift is named, and the route appears once it opens', async () => {
    await goHomeTo(LANDMARKS.closedLiftTop, {at: hamlet});
    await see(/^The lift Vieux Sapin is closed/);
    await screen.findByRole('button', {name: 'Go somewhere else'});
    await setStatus('Vieux Sapin', 'open');
    await see('Chairlift to the top');
  });

  test('after a lift’s hours, the route is for planning only and cannot be started', async () => {
    setClock('16:10');
    await goHomeTo(LANDMARKS.timedLiftTop, {at: village});
    await see(/^Téléski du Lac runs from 09:00 to 16:15/);
    await press('Show for planning only');
    await see(/^For planning only/);
    await see(/^You reach .* at 16:\d\d\. Its hours are not known/);
    expect(screen.queryByRole('button', {name: 'Start guidance'})).toBeNull();
  });

  test('avoiding drag lifts is remembered, and allowing one once does not undo it', async () => {
    const {preferences} = await goHomeTo(LANDMARKS.timedLiftTop, {
      at: belvedere,
    });
    await press('Avoid drag lifts', 'switch');
    await see('No route without a drag lift');
    await press('Allow drag lifts once');
    await see('Drag lift to the top');
    expect(preferences.store.getState().avoidDragLifts).toBe(true);
  });

  test('outside the area and away from its pistes are different refusals', async () => {
    await goHomeTo(village, {at: {lat: 48.85, lng: 2.35}});
    await see('You are outside this ski area');
    await screen.findByRole('button', {name: 'Choose a start'});

    moveTo({lat: village.lat - 0.005, lng: blackOnlyHut.lng});
    await see('You are away from the pistes');
    await press('Swap start and destination');
    await screen.findByRole('button', {name: 'Move the destination'});
  });

  test('a route that starts on too hard a piste says so', async () => {
    await goHomeTo(village, {at: blackOnlyHut, level: 'beginner'});
    await see(/^This starts on a black piste: 9 Vallon Perdu/);
  });

  test('a friend is followed, with the age of their position, until they are gone', async () => {
    const [ana, ben] = [
      await server.register('Ana'),
      await server.register('Ben'),
    ];
    await server.befriend(ana, ben);
    const seeBenAt = (spot, ageMs) =>
      server.must('PUT', '/me/position', {
        token: ben.token,
        body: {...spot, accuracyM: 5, resortId: 'practice', ageMs},
      });
    await seeBenAt(village, 6 * 60_000);
    const {account} = await openResort({at: belvedere});
    account.begin(ana);
    await press('Plan a route');
    await press(/^Ben/);
    await see('Ben was there 6 min ago, and may have moved on.');
    expect(screen.queryByRole('button', {name: 'Save'})).toBeNull();

    await seeBenAt(hamlet, 0);
    await see('Ben was there just now.');
    await see('2 Myrtilles');

    await server.must('DELETE', '/me', {token: ben.token});
    await see('Your friend’s position is no longer known.');
    expect(screen.queryByText(/Ben/)).toBeNull();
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
    await waitFor(() =>
      expect(rowOf('Toilettes du Hameau')).toHaveTextContent(
        /Closure reported/,
      ),
    );
    await press('Route to Toilettes du Hameau');
    await see('Skiers report that 2 Myrtilles is closed.');
    await see('2 Myrtilles');
  });

  test('Start guidance hands the route over', async () => {
    const {guidance} = await goHomeTo(hamlet, {at: aboveFork(300)});
    await press('Start guidance');
    expect(guidance.store.getState()).toMatchObject({
      isRunning: true,
      to: {name: 'Chalet'},
    });
  });

  test('a saved itinerary outlives a restart, is planned again, renamed and deleted', async () => {
    await goHomeTo(village, {at: LANDMARKS.plateau});
    await see('4 Mélèzes');
    await press('Save');
    await type('Name', 'Last run');
    await press('Close');
    await press('Cancel');
    await fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    await screen.findByRole('button', {name: 'Saved'});

    await setStatus('Mélèzes', 'closed');
    await launchApp();
    await openTab('Ski room');
    await press(/^Saved itineraries/);
    await press(/^Last run/);
    await see(/^Planned again/);
    expect(screen.queryByText('4 Mélèzes')).toBeNull();

    await press('Back');
    await press('Rename or delete Last run');
    await press('Rename');
    await type('Name', 'Home run');
    await press('Save');
    await press('Rename or delete Home run');
    await press('Delete');
    await press('Delete');
    await see('Nothing saved here yet');
  });
});

describe('the ski room', () => {
  test('acceptance check 9: with a default point and no network, Go home shows a route', async () => {
    await openResort({at: hamlet});
    await openTab('Ski room');
    await press('Add my position');
    await press('Save');
    await see('Default: Go home leads here');

    await server.stopAnswering();
    moveTo(belvedere);
    await launchApp();
    await openTab('Ski room');
    await press('Go home');
    await screen.findByRole('button', {name: 'Destination: Home'});
    await see('1 Chamois');
    await see('2 Myrtilles');
  });

  test('a map point is added under a valid name, made the default and deleted', async () => {
    const {planning} = await openResort();
    const defaultName = () =>
      planning.skiRoom.store.getState().items.find(point => point.isDefault)
        .name;
    planning.skiRoom.add('practice', 'Chalet', village);
    await openTab('Ski room');
    await press('Add a map point');
    await press('Save this point');
    await type('Name', '   ');
    await press('Save');
    await see('Use 1 to 30 ordinary characters.');
    await type('Name', 'Car');
    await press('Save');

    await press(/^Car/);
    await press('Make default');
    expect(defaultName()).toBe('Car');
    await press(/^Car/);
    await press('Delete');
    await press('Delete');
    expect(defaultName()).toBe('Chalet');
  });

  test('an eleventh point is refused before it is named', async () => {
    const {planning} = await openResort({at: village});
    for (const name of 'ABCDEFGHIJ')
      planning.skiRoom.add('practice', name, village);
    await openTab('Ski room');
    await press('Add my position');
    await see('The ski room is full');
  });
});
