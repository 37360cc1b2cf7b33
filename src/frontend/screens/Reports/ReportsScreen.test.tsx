import {screen} from '@testing-library/react-native';
import {until} from '../../../../testing/phone/accounts';
import {
  launchApp,
  openResort,
  press,
  serverForTests,
  type,
} from '../../../../testing/phone/launchApp';
import {openTab} from '../../../../testing/phone/planning';
import {settle} from '../../../../testing/phone/process';
import {
  loseSignal,
  openSignedIn,
  regainSignal,
} from '../../../../testing/phone/social';
import {CHAMOIS, CRETES, registerSkiers} from '../../../../testing/social';
import {LANDMARKS} from '../../../importer/practice/landmarks';
import {HOUR_MS, MINUTE_MS} from '../../../shared/time/durations';
import {joinPistes} from '../../../shared/resort/joinPistes';

const server = serverForTests();
const TOO_SOON = /once every 30 minutes/;

const listed = () =>
  screen
    .queryAllByRole('button', {name: /^Show .* on the map$/})
    .map(({props}) =>
      props.accessibilityLabel.slice('Show '.length, -' on the map'.length),
    );
const untilListed = names => until(() => expect(listed()).toEqual(names));

async function openFeed(skier, options = {}) {
  await skier.send('PATCH', '/me', {rulesAccepted: true});
  const app = await openSignedIn(
    {...skier, user: {...skier.user, rulesAccepted: true}},
    options,
  );
  await openTab('Reports');
  return app;
}

async function choose(search, name) {
  await type('Name or number', search);
  await press(name);
}

async function post(search, name, condition, comment = '') {
  await press('New report');
  await choose(search, name);
  await press(condition, 'radio');
  await type('Comment (optional)', comment);
  await press('Post report');
}

const formHasClosed = () =>
  until(() => expect(screen.queryByText('Post report')).toBeNull());

test('acceptance check 7: one confirmation makes 8 hours, and the third flag hides a report', async () => {
  const [ana, ben, ...others] = await registerSkiers(
    server,
    'Ana',
    'Ben',
    'Cleo',
    'Dan',
  );
  await openFeed(ana);
  const {id} = await ben.report(CRETES, 'queue_long', 'Twenty minutes');
  await press('Still true: Crêtes: Long queue');
  await screen.findByText('Ben · just now · 1 confirmation');
  const [{createdAt, expiresAt}] = await ben.feed();
  expect(Date.parse(expiresAt) - Date.parse(createdAt)).toBe(8 * HOUR_MS);

  for (const other of others) await other.send('POST', `/reports/${id}/flag`);
  await press('Flag: Crêtes: Long queue');
  // The others’ flags came as events, which do not say how Ana voted.
  expect(screen.getByText('Confirmed', {hidden: true})).toBeOnTheScreen();
  await press('Flag this report');
  await screen.findByText('No reports right now');
  expect(await ben.feed()).toEqual([]);
});

test('acceptance check 8: a second report on a lift within 30 minutes is refused in the form', async () => {
  const [ana] = await registerSkiers(server, 'Ana');
  await openSignedIn(ana);
  await openTab('Reports');
  await press('New report');
  await press('Accept the rules');
  await choose('cretes', /Crêtes/);
  await press('Post report');
  await screen.findByText('Choose one of these.');
  await press('Long queue', 'radio');
  await press('Post report');
  await formHasClosed();

  await post('cretes', /Crêtes/, 'Closed', 'Wind');
  await screen.findByText(TOO_SOON);
  expect(screen.getByDisplayValue('Wind')).toBeOnTheScreen();
  await server.advanceClock(30 * MINUTE_MS);
  await press('Post report');
  await formHasClosed();
  expect((await ana.feed()).map(({condition}) => condition)).toEqual([
    'closed',
    'queue_long',
  ]);
});

test('the form lists the nearest first, and keeps only a condition that fits the target', async () => {
  const [ana] = await registerSkiers(server, 'Ana');
  await openFeed(ana, {at: LANDMARKS.blueStart});
  await press('New report');
  await until(() =>
    expect(screen.getAllByText(/ · \d+ m away$/)[0]).toHaveTextContent(
      'Blue piste · 0 m away',
    ),
  );
  await press(/Chamois/);
  await press('Icy', 'radio');
  await type('Comment (optional)', 'Careful');
  await press('Change');
  await choose('cretes', /Crêtes/);
  await press('Post report');
  await screen.findByText('Choose one of these.');
  await press('Crowded', 'radio');
  await press('Post report');
  await formHasClosed();
  expect(await ana.feed()).toMatchObject([
    {...CRETES, condition: 'crowded', comment: 'Careful'},
  ]);
});

test('a piste in two pieces is one in the filter, on the map and in the closed warning', async () => {
  const [ana, ben, cleo] = await registerSkiers(server, 'Ana', 'Ben', 'Cleo');
  await ben.report(CHAMOIS, 'icy');
  await ben.report(CRETES, 'crowded');
  await cleo.report({targetType: 'slope', targetId: 'w2'}, 'closed');
  const app = await openFeed(ana);
  const {pkg} = app.resorts.store.getState();
  const slopes = pkg.slopes.map(slope =>
    slope.id === 'w2' ? {...slope, name: 'Chamois', ref: null} : slope,
  );
  app.resorts.store.setState({pkg: {...pkg, slopes: joinPistes(slopes)}});

  await untilListed(['1 Chamois', 'Crêtes', '1 Chamois']);
  await press('Lifts', 'radio');
  await untilListed(['Crêtes']);
  await press('Filter by one piste or lift');
  await choose('chamois', /Chamois.*2 reports/);
  await untilListed(['1 Chamois', '1 Chamois']);
  await press('All', 'radio');
  expect(app.planning.conditions().reportedClosedIds).toEqual(['w1', 'w2']);

  await openTab('Map');
  await press('1 Chamois: Closed');
  await press('See all 2 reports');
  await untilListed(['1 Chamois', '1 Chamois']);
});

test('blocking hides an author at once, offline too, until it is lifted', async () => {
  const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
  await ben.report(CHAMOIS, 'icy');
  const app = await openFeed(ana);
  await loseSignal(server, app);
  await press('Flag: 1 Chamois: Icy');
  await press('Block Ben');
  await press('Block');
  await untilListed([]);
  await regainSignal(server);
  await until(async () => expect(await ana.feed()).toEqual([]));

  await openTab('Friends');
  await press('Blocked people');
  await press('Unblock Ben');
  await screen.findByText('Nobody is blocked');
  await press('Back');
  await openTab('Reports');
  await untilListed(['1 Chamois']);
});

test('posts wait across a restart and go once, and a late refusal is shown', async () => {
  const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
  await ben.report(CHAMOIS, 'icy');
  const app = await openFeed(ana);
  await loseSignal(server, app, 'lose_replies');
  await post('soleil', /Soleil/, 'Crowded');
  await formHasClosed();
  await server.stopAnswering('refuse');
  await post('cretes', /Crêtes/, 'Closed', 'Wind');
  await formHasClosed();
  await post('cretes', /Crêtes/, 'Crowded');
  await screen.findByText(TOO_SOON);

  await launchApp();
  await openTab('Reports');
  await screen.findByText(/^Offline – last updated .*\d\d:\d\d$/);
  await untilListed(['Crêtes', 'Soleil', '1 Chamois']);
  expect(screen.getAllByText('Waiting for a connection')).toHaveLength(2);

  // Her other phone gets there first.
  await ana.report(CRETES, 'queue_long');
  await regainSignal(server);
  await screen.findByText(
    /“Crêtes: Closed” was not posted.*30 minutes\. You wrote: Wind$/,
  );
  await untilListed(['Crêtes', 'Soleil', '1 Chamois']);
  expect(await ben.feed()).toHaveLength(3);
  await press('Dismiss');
  await until(() =>
    expect(screen.queryByText(/Offline|Waiting|Wind/)).toBeNull(),
  );
});

test('a mistaken report is taken back, and can be put right at once', async () => {
  const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
  await ana.report(CRETES, 'closed');
  const app = await openFeed(ana);
  await press('Take back: Crêtes: Closed');
  await press('Take back');
  await untilListed([]);
  expect(app.planning.conditions().reportedClosedIds).toEqual([]);
  await post('cretes', /Crêtes/, 'Crowded');
  await formHasClosed();
  expect(await ben.feed()).toMatchObject([{condition: 'crowded'}]);
});

test('a waiting report has a pin, keeps its name in another area, and is taken back though the server had it', async () => {
  const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
  const app = await openFeed(ana);
  await loseSignal(server, app, 'lose_replies');
  await post('cretes', /Crêtes/, 'Closed');
  await formHasClosed();
  await server.stopAnswering('refuse');
  expect(await ben.feed()).toHaveLength(1);
  await openTab('Map');
  await press('Crêtes: Closed');
  await screen.findByText('Waiting for a connection');

  const {pkg} = app.resorts.store.getState();
  app.resorts.library.setState({currentId: 'laax'});
  app.resorts.store.setState({
    pkg: {...pkg, resort: {...pkg.resort, id: 'laax', name: 'Laax'}},
  });
  await settle();
  await openTab('Reports');
  await screen.findByText('Practice area (invented)');
  await press('Take back: Crêtes: Closed');
  await press('Take back');
  await until(() => expect(screen.queryByText(/^Waiting/)).toBeNull());
  await regainSignal(server);
  await until(async () => expect(await ben.feed()).toEqual([]));
});

test('an author is told that flags hid their report, also after a restart', async () => {
  const [ana, ...others] = await registerSkiers(
    server,
    'Ana',
    'Ben',
    'Cleo',
    'Dan',
  );
  const {id} = await ana.report(CRETES, 'closed');
  const app = await openFeed(ana);
  for (const other of others) await other.send('POST', `/reports/${id}/flag`);
  await screen.findByText(/^One of your reports was hidden/);
  expect(app.planning.conditions().reportedClosedIds).toEqual([]);

  const again = await launchApp();
  await again.social.reports.refresh();
  await openTab('Reports');
  await screen.findByText(/^Your report “Crêtes: Closed” was hidden/);
  expect(listed()).toEqual([]);
  await press('Take back: Crêtes: Closed');
  await settle();
  await again.social.reports.refresh();
  expect(screen.queryByText(/was hidden/)).toBeNull();
});

test('a guest is asked to sign in on both tabs', async () => {
  await openResort();
  for (const [tab, title] of [
    ['Friends', 'Ski with your friends'],
    ['Reports', 'Know before you go down'],
  ]) {
    await openTab(tab);
    await screen.findByText(title);
    expect(
      screen.getByRole('button', {name: 'Create account'}),
    ).toBeOnTheScreen();
  }
});
