import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {Share} from 'react-native';
import {moveTo} from '../../../../testing/phone/device';
import {
  launchApp,
  openResort,
  press,
  serverForTests,
  startSecondPhone,
  type,
} from '../../../../testing/phone/launchApp';
import {
  goHomeTo,
  openNearby,
  openTab,
  searchNearby,
  see,
  setClock,
  setStatus,
} from '../../../../testing/phone/planning';
import {settle} from '../../../../testing/phone/process';
import {recordingNotifier} from '../../../../testing/phone/recordingNotifier';
import {shiftPhoneClock} from '../../../../testing/phone/social';
import {LANDMARKS} from '../../../importer/practice/landmarks';
import * as nearby from '../../../shared/nearby/listNearby';
import * as routing from '../../../shared/routing/alternatives';
import {HOUR_MS} from '../../../shared/time/durations';

const server = serverForTests();
const {village, hamlet, belvedere, plateau, summit, blueStart} = LANDMARKS;
const LEAVE_BY = /^Leave by \d\d:\d\d for .*, closing at 16:00 \(assumed\)$/;

beforeEach(() => setClock('10:00'));
afterEach(() => jest.restoreAllMocks());

const savedOn = ({planning}) => planning.itineraries.store.getState().items;

async function saveAs(name) {
  await press(/^Save/);
  await type('Name', name);
  await fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await settle();
}

async function reopen(name) {
  const runtime = await launchApp();
  await openTab('Ski room');
  await press(/^Saved itineraries/);
  await press(name);
  return runtime;
}

describe('stops', () => {
  test('lunch and home again is planned, shared, saved to a second phone and guided', async () => {
    const ana = await server.register('Ana');
    const first = await openNearby(/^Restaurant/, {at: village});
    first.account.begin(ana);
    first.planning.skiRoom.add('practice', 'Chalet', village);
    await press('Route to La Table du Berger');
    await press('Add a stop');
    await press(/^Then back to Chalet/);
    await see('Via La Table du Berger (1 h there)');
    await press(/^La Table du Berger/);
    await press('30 min', 'radio');
    await press('Close');

    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await press('Share');
    expect(share.mock.calls[0][0].message).toMatch(
      /→ Chalet\n[^]*\n1\. [^]*\nStop: La Table du Berger \(30 min there\)\n/,
    );
    await saveAs('Lunch');
    expect(savedOn(await startSecondPhone(ana))).toMatchObject([
      {savedName: 'Lunch', stops: [{stayMin: 30, of: {kind: 'poi'}}]},
    ]);

    const {guidance} = await reopen(/^Lunch/);
    await screen.findByRole('button', {name: 'Saved'});
    await press('Start guidance');
    expect(guidance.store.getState().plan).toMatchObject({
      to: {name: 'Chalet'},
      via: [{name: 'La Table du Berger', stayMin: 30}],
    });
  });

  test('a place on the way says what it adds, and the route then takes that much longer', async () => {
    await goHomeTo(hamlet, {at: belvedere});
    const minutes = () =>
      parseInt(screen.getAllByText(/^\d+ min$/)[0].props.children);
    await see('2 Myrtilles');
    const before = minutes();
    await press('Add a stop');
    await press(/^Find a place on the way/);
    await press(/^Restaurant/, 'radio');
    const [added] = await screen.findAllByText(/^Adds \d+ min$/);
    const addedMin = parseInt(added.props.children.slice('Adds '.length));
    const rows = screen.getAllByTestId('nearby.row');
    const index = rows.findIndex(row => within(row).queryByText(/^Adds/));
    await fireEvent.press(
      screen.getAllByRole('button', {name: /as a stop$/})[index],
    );
    await see(/^Via /);
    expect(Math.abs(minutes() - before - addedMin)).toBeLessThanOrEqual(1);
  });

  test('places on the way to the skier’s own position are ranked on that way', async () => {
    await goHomeTo(belvedere, {at: hamlet});
    await press('Swap start and destination');
    const listing = jest.spyOn(nearby, 'listNearby');
    await press('Add a stop');
    await press(/^Find a place on the way/);
    await screen.findAllByTestId('nearby.row');
    expect(listing.mock.lastCall[1]).toMatchObject({
      from: {lat: belvedere.lat},
      along: {to: {lat: hamlet.lat}},
    });
  });

  test('a start chosen while looking for one becomes the route’s start', async () => {
    await goHomeTo(hamlet, {at: {lat: 48.85, lng: 2.35}});
    await press('Add a stop');
    await press(/^Find a place on the way/);
    await press('Choose a start');
    await type('Search villages, places and lifts', 'top aiguille');
    await press(/^Top of Aiguille/);
    await press('Add Toilettes du Hameau as a stop');
    await screen.findByRole('button', {name: 'Start: Top of Aiguille'});
  });

  test('a stop that cannot be reached is named, and can be dropped', async () => {
    await goHomeTo(village, {at: belvedere});
    await press('Add a stop');
    await type('Search villages, places and lifts', 'top vieux sapin');
    await press(/^Top of Vieux Sapin/);
    await see(/^This is about your stop at Top of Vieux Sapin\. The lift/);
    await press('Remove this stop');
    await screen.findByRole('button', {name: 'Start guidance'});
  });
});

describe('a saved itinerary', () => {
  test('is kept beside one saved under another name, and replaced only by its own', async () => {
    const runtime = await goHomeTo(village, {at: plateau});
    await saveAs('Red way');
    await press('Up to blue pistes', 'radio');
    await saveAs('Blue way');
    await press('Avoid drag lifts', 'switch');
    await saveAs('Blue way');
    expect(savedOn(runtime)).toMatchObject([
      {savedName: 'Red way', maxDifficulty: 'red'},
      {savedName: 'Blue way', choices: {avoidDragLifts: true}},
    ]);

    runtime.preferences.change({avoidDragLifts: false});
    await reopen(/^Blue way/);
    await press('Swap start and destination');
    screen.getByRole('radio', {name: 'Up to blue pistes', checked: true});
    screen.getByRole('switch', {name: 'Avoid drag lifts', checked: true});
  });

  test('to a restaurant’s toilets comes back as them, and a closure that lengthens a route is named', async () => {
    await openNearby(/^Toilets/, {at: hamlet});
    await press('Route to Toilets in La Table du Berger');
    await press('Save');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(/^Toilets in/);
    await fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    await reopen(/^Toilets in/);
    screen.getByRole('button', {
      name: 'Destination: Toilets in La Table du Berger',
    });

    await press('Back');
    await press('Plan a route');
    await type('Search villages, places and lifts', 'Toilettes du Plateau');
    await press(/^Toilettes du Plateau/);
    await press(/^Start:/);
    await type('Search villages, places and lifts', 'top aiguille');
    await press(/^Top of Aiguille/);
    await setStatus(server, 'Glacier', 'closed');
    await see('This goes round what is closed: 10 Glacier.');
  });

  test('made the evening before is planned for the morning, whatever is closed now', async () => {
    setClock('20:00');
    await setStatus(server, 'Téléski du Lac', 'closed');
    await goHomeTo(LANDMARKS.timedLiftTop, {at: village});
    await press('Departure');
    await press('15 minutes later');
    await press('Plan for then');
    await see(/^Leaving .* at 09:15$/);
    await see('Closed now, so check before you set off: Téléski du Lac.');
    expect(screen.queryByRole('button', {name: 'Start guidance'})).toBeNull();
    await saveAs('Morning');
    await reopen(/^Morning/);
    await see(/^Leaving .* at 09:15$/);

    shiftPhoneClock(11 * HOUR_MS);
    await reopen(/^Morning/);
    await see('Closed now, so check before you set off: Téléski du Lac.');

    await setStatus(server, 'Téléski du Lac', 'unknown');
    shiftPhoneClock(2 * HOUR_MS);
    await reopen(/^Morning/);
    await press('Leave now');
    await screen.findByRole('button', {name: 'Start guidance'});
  });
});

describe('choices', () => {
  test('a piste is avoided from its step, at a stated cost, until midnight', async () => {
    const {planning} = await goHomeTo(village, {at: plateau});
    await press(/^4 Mélèzes/);
    await see(/^Adds \d+ min to the way to Chalet$/);
    await press('Avoid today', 'switch');
    await press('Close');
    await see('Avoiding 4 Mélèzes');
    expect(screen.queryByRole('button', {name: /^4 Mélèzes/})).toBeNull();
    expect(planning.conditions().avoidedIds).toHaveLength(1);
    setClock('24:00');
    expect(planning.conditions().avoidedIds).toEqual([]);
  });

  test('a route that lies under guidance is not planned again', async () => {
    const {planning, resorts} = await goHomeTo(village, {at: plateau});
    await press('Start guidance');
    await settle();
    const planningAgain = jest.spyOn(routing, 'closuresInTheWay');
    const [lift] = resorts.store.getState().pkg.lifts;
    await act(() => planning.wayNotes.avoid(lift.id, true));
    await settle();
    expect(planningAgain).not.toHaveBeenCalled();
  });

  test('a refusal offers the one piste that blocks', async () => {
    await goHomeTo(LANDMARKS.blackOnlyHut, {at: village});
    await press(/^Allow only 9 Vallon Perdu \(black\): \d+ min$/);
    await see(/^You ski .* on 9 Vallon Perdu, a black piste that you allowed/);
    screen.getByRole('radio', {name: 'Up to red pistes', checked: true});
  });

  test('a remedy works at once, and says all that it allows', async () => {
    setClock('20:00');
    const {preferences} = await goHomeTo(LANDMARKS.timedLiftTop, {at: village});
    await act(() => preferences.change({avoidDragLifts: true}));
    await see(/That way also/);
    await press(/^(Allow drag lifts once|Show for planning only)$/);
    await see(/^For planning only/);
  });

  test('riding down is offered where it is quicker', async () => {
    await goHomeTo(belvedere, {at: summit});
    await see('10 Glacier');
    await see(/^Taking a lift down saves \d+ min$/);
    await press('Ride down', 'switch');
    await see(/^Cable car down to the bottom/);
  });
});

describe('the last lift home', () => {
  test('a route says when to leave by, and takes the time on the lift’s sign', async () => {
    await goHomeTo(plateau, {at: village});
    await press(LEAVE_BY);
    await press('Enter its closing time');
    await press('5 minutes later');
    await fireEvent.press(screen.getAllByRole('button', {name: 'Save'}).at(-1));
    await press('Close');
    await see(/^Leave by 16:\d\d for Belvédère, closing at 16:35$/);
  });

  test('a sign can bring known hours forward, but not lengthen them', async () => {
    await goHomeTo(LANDMARKS.timedLiftTop, {at: belvedere});
    await press(/^Téléski du Lac/);
    await press('Enter its closing time');
    screen.getByRole('button', {name: '5 minutes later', disabled: true});
    await press('5 minutes earlier');
    await fireEvent.press(screen.getAllByRole('button', {name: 'Save'}).at(-1));
    await see('You entered: closes at 16:10');
  });

  test('a plan for too late in the day never says to leave now', async () => {
    setClock('15:31');
    await goHomeTo(plateau, {at: village});
    await press('Departure');
    await press('Plan for then');
    await see(/^Leaving .* at 15:45$/);
    await see(LEAVE_BY);
  });

  test('a row and its route say that the skier may be stranded', async () => {
    setClock('15:55');
    const {planning} = await openNearby(/^Toilets/, {at: blueStart});
    await act(() => planning.skiRoom.add('practice', 'Chalet', village));
    const stranded =
      'You may not get back to Chalet: you need Funiculaire du Hameau, closing at 16:00 (assumed)';
    await searchNearby('Toilettes du Hameau');
    await press(/Toilettes du Hameau.*You may not get back to Chalet/);
    await within(
      await screen.findByLabelText('Toilettes du Hameau'),
    ).findByText(stranded);
    await press('Route');
    await see(stranded);
  });

  test('when it is late from everywhere, the list says so once', async () => {
    setClock('16:30');
    const {planning} = await openNearby(/^Hotel/, {at: hamlet});
    await act(() => planning.skiRoom.add('practice', 'Chalet', plateau));
    expect(
      await screen.findAllByText(/^You may not get back to Chalet/),
    ).toHaveLength(1);
    expect(screen.getAllByTestId('nearby.row').length).toBeGreaterThan(1);
    expect(screen.queryByText(/^Leave now/)).toBeNull();
    await screen.findAllByText(/^Probably too late for Funiculaire/);
  });

  test('shows from early afternoon, and is notified once, across a restart too', async () => {
    const notifier = recordingNotifier();
    await notifier.registerDevice();
    const services = {notifier};
    const {planning} = await openResort({at: hamlet, services});
    await act(() => planning.skiRoom.add('practice', 'Chalet', village));
    expect(screen.queryByText(/^Last lift home/)).toBeNull();

    setClock('13:05');
    await act(() => moveTo(hamlet));
    await see(/^Last lift home: leave by 15:\d\d \(hours assumed\)$/);
    await openTab('Ski room');
    await see(LEAVE_BY);
    expect(notifier.notified).toEqual([]);

    for (const clock of ['15:40', '15:42']) {
      setClock(clock);
      await act(() => moveTo(hamlet));
      await settle();
    }
    await launchApp(services);
    await act(() => moveTo(hamlet));
    await see(/^Last lift home: leave by 15:/);
    expect(notifier.notified).toMatchObject([
      {title: 'Last lift to Chalet', body: expect.stringMatching(LEAVE_BY)},
    ]);
  });

  test('is known though the only way home is one that the skier avoids', async () => {
    setClock('15:00');
    const {planning, preferences} = await openResort({
      at: belvedere,
    });
    preferences.change({avoidDragLifts: true});
    planning.skiRoom.add('practice', 'Hut', LANDMARKS.timedLiftTop);
    await waitFor(() =>
      expect(planning.lastLift.getState().deadline.leaveBy.lift.id).toBe(
        'w101',
      ),
    );
  });

  test('“leave now” gives way to “too late” once the lift cannot be reached', async () => {
    setClock('15:00');
    const {planning} = await openResort({at: blueStart});
    await act(() => planning.skiRoom.add('practice', 'Chalet', plateau));
    const {leaveBy} = planning.lastLift.getState().deadline;
    shiftPhoneClock(leaveBy.lastChanceAt - Date.now() - 60_000);
    await act(() => moveTo(blueStart));
    await see(/^Last lift home: leave now/);
    shiftPhoneClock(leaveBy.lastChanceAt - Date.now() + 30_000);
    await act(() => moveTo(blueStart));
    expect(Date.now()).toBeLessThan(leaveBy.closesAt);
    await press(/^Last lift home: probably too late/);
    await see(/^Probably too late for /);
  });
});
