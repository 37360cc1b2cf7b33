import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {moveTo} from '../../../../testing/phone/device';
import {mapCamera} from '../../../../testing/phone/googleMap';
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
  see,
  setClock,
  setStatus,
} from '../../../../testing/phone/planning';
import {settle} from '../../../../testing/phone/process';
import {toVertex} from '../../../importer/practice/ground';
import {aboveFork, LANDMARKS} from '../../../importer/practice/landmarks';
import {AT} from '../../../importer/practice/layout';
import {bearingDeg, vertexSpot} from '../../../shared/geo/measure';

const server = serverForTests();
const {village, hamlet, belvedere, blackOnlyHut} = LANDMARKS;
const CREST = vertexSpot(toVertex(AT.crest));

beforeEach(() => setClock('10:00'));
afterEach(() => jest.restoreAllMocks());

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
    await screen.findByRole('radio', {
      name: 'Up to blue pistes',
      checked: true,
    });
  });

  test('greens only are said to be scarce', async () => {
    await goHomeTo(aboveFork(300), {at: belvedere, level: 'beginner'});
    await press('Green pistes', 'radio');
    await see('No route at your level');
    await see(/almost no green pistes/);
    await press('Allow blue for this route');
    await see('1 Chamois');
  });

  test('when a closure leaves only a harder way, both are named', async () => {
    await setStatus(server, 'Panorama', 'closed');
    await goHomeTo(LANDMARKS.plateau, {at: CREST, level: 'beginner'});
    await see(/Bouquetin.* The easier way is closed at 6 Panorama\.$/);
  });

  test('a closed lift is named, and the route appears once it opens', async () => {
    await goHomeTo(LANDMARKS.closedLiftTop, {at: hamlet});
    await see(/^The lift Vieux Sapin is closed/);
    await screen.findByRole('button', {name: 'Go somewhere else'});
    await setStatus(server, 'Vieux Sapin', 'open');
    await see(/^Chairlift to the top · /);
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
    await see(/^Drag lift to the top · /);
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

  test('someone at the destination is told so, until they leave it', async () => {
    await goHomeTo(aboveFork(300), {at: aboveFork(320)});
    await see('You are already there');
    expect(screen.queryByRole('button', {name: 'Start guidance'})).toBeNull();
    moveTo(aboveFork(350));
    await screen.findByRole('button', {name: 'Start guidance'});
  });

  test('the map holds still as the skier moves, but follows a jump', async () => {
    await goHomeTo(hamlet, {at: aboveFork(100)});
    await see('2 Myrtilles');
    await settle();
    const camera = mapCamera();
    moveTo(aboveFork(300));
    await settle();
    expect(mapCamera()).toBe(camera);
    moveTo(CREST);
    await waitFor(() => expect(mapCamera().zoom).toBeLessThan(camera.zoom));
  });

  test('Start guidance hands the route over', async () => {
    const {guidance} = await goHomeTo(hamlet, {at: aboveFork(300)});
    await press('Start guidance');
    expect(guidance.store.getState()).toMatchObject({
      isRunning: true,
      plan: {to: {name: 'Chalet'}},
    });
  });

  test('an itinerary saved on a lift starts at its exit', async () => {
    const {planning, resorts} = await goHomeTo(hamlet, {at: village});
    const {geometry} = resorts.store
      .getState()
      .pkg.lifts.find(({name}) => name === 'Aiguille');
    const [foot, top] = [vertexSpot(geometry[0]), vertexSpot(geometry.at(-1))];
    moveTo({
      lat: (foot.lat + top.lat) / 2,
      lng: (foot.lng + top.lng) / 2,
      headingDeg: bearingDeg(foot, top),
      speedMps: 6,
    });
    await see('Stay on Aiguille');
    await press('Save');
    await fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    await screen.findByRole('button', {name: 'Saved'});
    expect(planning.itineraries.store.getState().items[0].startLatLng).toEqual(
      top,
    );
    expect(screen.queryByText(/^Planned again/)).toBeNull();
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

    await setStatus(server, 'Mélèzes', 'closed');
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
