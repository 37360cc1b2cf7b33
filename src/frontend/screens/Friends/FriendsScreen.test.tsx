import {screen} from '@testing-library/react-native';
import {phoneDump, until} from '../../../../testing/phone/accounts';
import {moveTo, setAppState} from '../../../../testing/phone/device';
import {dragMap, drawn} from '../../../../testing/phone/googleMap';
import {
  launchApp,
  openResort,
  press,
  serverForTests,
  type,
} from '../../../../testing/phone/launchApp';
import {refusedSockets} from '../../../../testing/phone/memorySockets';
import {openTab} from '../../../../testing/phone/planning';
import {pocket} from '../../../../testing/phone/pocket';
import {settle} from '../../../../testing/phone/process';
import {
  loseSignal,
  openSignedIn,
  regainSignal,
  restorePhoneClock,
  shiftPhoneClock,
} from '../../../../testing/phone/social';
import {registerSkiers} from '../../../../testing/social';
import {LANDMARKS} from '../../../importer/practice/landmarks';
import {MINUTE_MS} from '../../../shared/time/durations';
import {SYMBOL_IMAGES} from '../../images/symbolImages';

const server = serverForTests();
const {belvedere, hamlet} = LANDMARKS;
afterEach(restorePhoneClock);

const pinOf = ({id}) =>
  drawn('Marker').find(({identifier}) => identifier === `friend:${id}`);

/** Ana's phone at the top of the gondola, with her friend Ben in the hamlet. */
async function withBen() {
  const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
  await server.befriend(ana, ben);
  await ben.moveTo(hamlet);
  return {ana, ben, app: await openSignedIn(ana, {at: belvedere})};
}

test('acceptance check 5: once an invite code is accepted, each sees the other', async () => {
  const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
  await openSignedIn(ana, {at: belvedere});
  await openTab('Friends');
  await press('Add a friend');
  for (const [code, problem] of [
    ['abc', 'An invite code has 8 letters and digits.'],
    [ana.user.inviteCode, 'That is your own invite code.'],
  ]) {
    await type('Your friend’s invite code', code);
    await press('Send request');
    await screen.findByText(problem);
  }
  await type(
    'Your friend’s invite code',
    ` ${ben.user.inviteCode.toLowerCase()}`,
  );
  await press('Send request');
  await screen.findByText('Waiting for an answer');
  expect(pocket.notificationsAllowed).toBe(true);

  const {requests} = await ben.send('GET', '/friends');
  await ben.send('POST', `/friends/requests/${requests[0].id}/accept`);
  await ben.moveTo(hamlet);
  await screen.findByText('Sharing · just now');
  expect(screen.queryByText('Waiting for an answer')).toBeNull();
  await openTab('Map');
  await until(() => expect(pinOf(ben).coordinate.latitude).toBe(hamlet.lat));
  await until(async () =>
    expect((await ben.friends())[0].position?.lat).toBe(belvedere.lat),
  );
});

test('requests are accepted, declined or blocked, and a friend is removed', async () => {
  const [ana, ...askers] = await registerSkiers(
    server,
    'Ana',
    'Ben',
    'Cleo',
    'Dan',
  );
  await openSignedIn(ana);
  for (const asker of askers) await asker.ask(ana);
  await openTab('Friends');
  await press('Accept Ben');
  await screen.findByText('Not sharing: location is off.');
  await press('Decline Cleo');
  await press('Block Dan');
  await press('Block');
  await until(async () =>
    expect(await ana.send('GET', '/friends')).toMatchObject({
      friends: [{displayName: 'Ben'}],
      requests: [],
    }),
  );
  await until(() => expect(screen.queryByText('Requests')).toBeNull());

  await press(/Ben.*Not seen/);
  await press('Remove friend');
  await screen.findByText('Remove Ben?');
  await press('Remove friend');
  await screen.findByText('No friends yet');
  await until(async () => expect(await ana.friends()).toEqual([]));
});

test('acceptance check 6: a paused friend turns grey after 10 minutes, and Join gives the age', async () => {
  const {ben} = await withBen();
  await ben.send('PATCH', '/me', {sharingPaused: true});
  await screen.findByRole('button', {name: 'Ben: Paused · last seen just now'});
  expect(pinOf(ben).image).toEqual(SYMBOL_IMAGES.pin_friend);

  await server.advanceClock(10.5 * MINUTE_MS);
  setAppState('active');
  await screen.findByRole('button', {
    name: 'Ben: Paused · last seen 10 min ago',
  });
  expect(pinOf(ben).image).toEqual(SYMBOL_IMAGES.pin_friend_stale);
  expect(SYMBOL_IMAGES.pin_friend_stale).not.toEqual(SYMBOL_IMAGES.pin_friend);

  await openTab('Friends');
  await screen.findByText('Paused · last seen 10 min ago');
  await press('Join Ben');
  await screen.findByText(/^Ben was there 10 min ago/);
  await screen.findByRole('button', {name: 'Start guidance'});
});

test('acceptance check 11: a deleted account leaves the friend’s list, map and phone', async () => {
  const {app, ben} = await withBen();
  await until(() => expect(pinOf(ben)).toBeDefined());
  await openTab('Friends');
  await press(/^Ben.*Sharing/);
  await screen.findByRole('button', {name: 'Show on the map'});

  await ben.send('DELETE', '/me');
  await screen.findByText('No friends yet');
  expect(screen.queryByText(/Ben/)).toBeNull();
  await openTab('Map');
  await until(() => expect(pinOf(ben)).toBeUndefined());
  expect(phoneDump(app)).not.toContain(ben.id);
});

test('offline, the list and a pause outlive a restart, and the pause then reaches friends', async () => {
  const {app, ben} = await withBen();
  await loseSignal(server, app);
  await openTab('Friends');
  await press('Pause my sharing', 'switch');

  await launchApp();
  await openTab('Friends');
  await screen.findByText(/^Offline – last updated .*\d\d:\d\d$/);
  expect(screen.getByRole('button', {name: 'Join Ben'})).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: 'Pause my sharing'})).toBeChecked();

  await regainSignal(server);
  await until(() => expect(screen.queryByText(/^Offline/)).toBeNull());
  await until(async () =>
    expect((await ben.friends())[0].sharingPaused).toBe(true),
  );
});

test('where sockets are refused the position still goes, and the line says whether it arrived', async () => {
  const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
  await server.befriend(ana, ben);
  const app = await openResort({
    at: belvedere,
    services: {sockets: refusedSockets},
  });
  app.account.begin(ana);
  await openTab('Friends');
  await screen.findByText(/^Friends see where you are/);
  expect((await ben.friends())[0].position.lat).toBe(belvedere.lat);

  await server.stopAnswering('refuse');
  shiftPhoneClock(20_000);
  moveTo(hamlet);
  await screen.findByText('Not sharing: no connection.');

  // With no socket, only the refusal tells of a pause on another phone.
  await server.resumeAnswering();
  await ana.send('PATCH', '/me', {sharingPaused: true});
  shiftPhoneClock(20_000);
  moveTo(hamlet);
  await screen.findByText(/^Paused\. Friends see only/);
});

test('a friend is blocked from their sheet, even one who has since deleted their account', async () => {
  const {app, ben} = await withBen();
  await loseSignal(server, app);
  await ben.send('DELETE', '/me');
  await openTab('Friends');
  await press(/^Ben.*Sharing/);
  await press('Block Ben');
  await press('Block');
  await screen.findByText('No friends yet');
  expect(app.account.outbox.entries('block')).toHaveLength(1);
  await regainSignal(server);
  await until(() => expect(app.account.outbox.entries('block')).toEqual([]));
});

test('a withdrawn request is not called expired', async () => {
  const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
  await ben.ask(ana);
  const app = await openResort({services: {sockets: refusedSockets}});
  app.account.begin(ana);
  await openTab('Friends');
  await screen.findByRole('button', {name: 'Accept Ben'});
  await settle();
  await ben.send('DELETE', `/friends/${ana.id}`);
  await press('Accept Ben');
  await screen.findByText(/^That request was withdrawn/);
});

test('friends who stand together are one pin with a count, which opens to their names', async () => {
  const [ana, ...others] = await registerSkiers(
    server,
    'Ana',
    'Ben',
    'Cleo',
    'Dan',
  );
  for (const [i, friend] of others.entries()) {
    await server.befriend(ana, friend);
    await friend.moveTo({...hamlet, lat: hamlet.lat + (i === 2 ? 0.001 : 0)});
  }
  await openSignedIn(ana, {at: belvedere});
  await dragMap({...hamlet, zoom: 16});
  await screen.findByRole('button', {name: '2 friends here'});
  expect(pinOf(others[2])).toBeDefined();

  await dragMap({...hamlet, zoom: 13});
  await press('3 friends here');
  const friendPins = drawn('Marker').filter(({identifier}) =>
    identifier.startsWith('friend'),
  );
  expect(friendPins).toHaveLength(1);
  await press('Cleo');
  await screen.findByRole('heading', {name: 'Cleo'});
});
