import {LANDMARKS} from '../src/importer/practice/landmarks';
import {signIn} from './support/account';
import {expect, openResort, press, test} from './support/app';
import {mapDrawn} from './support/map';

test.use({paintsMap: false});

const heading = (page, name) => page.getByRole('heading', {name, exact: true});
const button = (page, name) => page.getByRole('button', {name});

test('Back, Forward and reload behave as on any site, offline too, and no address holds a position or a secret', async ({
  page,
  server,
}) => {
  const addresses = [];
  page.on('framenavigated', frame =>
    addresses.push(frame.url().slice(server.url.length)),
  );
  await openResort(page, {at: LANDMARKS.blueStart});
  await page.evaluate(() => navigator.serviceWorker.ready);

  await press(page, 'Nearby');
  await page
    .getByRole('button', {name: /^Route to/})
    .first()
    .click();
  const destination = button(page, /^Destination: /);
  const name = await destination.getAttribute('aria-label');
  // A screen shows a moment before it is in the history, and a new page before it listens to Back.
  await expect(page).toHaveURL(/\/app\/route\?to=/);
  await page.goBack();
  await expect(page).toHaveURL('/app/nearby');
  await expect(destination).toBeHidden();
  await page.goForward();
  await expect(destination).toHaveAccessibleName(name);
  await page.reload();
  await expect(destination).toHaveAccessibleName(name);
  await mapDrawn(page);
  await page.goBack();
  await expect(page.getByTestId('nearby.row').first()).toBeVisible();
  await press(page, 'Back');
  await expect(page).toHaveURL('/');

  await press(page, 'Ski room', 'tab');
  await press(page, 'Add my position');
  await page.getByRole('textbox', {name: 'Name'}).fill('Chalet');
  await press(page, 'Save');
  await press(page, 'Go home');
  await expect(page).toHaveURL('/app/route');
  await page.goBack();
  await expect(heading(page, 'Ski room')).toBeVisible();

  await signIn(page, await server.register('Ana'));
  await expect(page).toHaveURL('/app/profile');
  await test.step('Forward does not return to a form that is done', async () => {
    await page.goForward();
    await expect(page).toHaveURL('/app/profile');
    await expect(button(page, 'Sign out')).toBeVisible();
  });
  await press(page, 'Friends', 'tab');
  await expect(page).toHaveURL('/app/friends');
  await page.goBack();
  await expect(button(page, 'Sign out')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Ski room')).toBeVisible();

  await server.stopAnswering();
  await page.reload();
  await expect(heading(page, 'Ski room')).toBeVisible();
  await page.goto('/app/recovery-code');
  await expect(button(page, 'Nearby')).toBeVisible();
  expect(
    addresses.filter(
      address => !/^\/(app\/[a-z-]+(\?to=[nwr]\d+)?)?$/.test(address),
    ),
  ).toEqual([]);
});

test('two tabs that both renew the sign-in stay signed in', async ({
  page,
  context,
  server,
}) => {
  await openResort(page);
  await signIn(page, await server.register('Ana'));
  const token = () => page.evaluate(() => localStorage['secret:token']);
  const first = await token();
  // Each new tab finds the renewal overdue, whatever another saves while it starts.
  await context.addInitScript(() => {
    const {getItem} = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      const saved = getItem.call(this, key);
      return saved && saved.replace(/"renewedAt":\d+/, '"renewedAt":0');
    };
  });
  const others = [await context.newPage(), await context.newPage()];
  await Promise.all(others.map(tab => tab.goto('/app/profile')));
  await expect.poll(token).not.toBe(first);

  for (const tab of [...others, page]) {
    await tab.bringToFront();
    const answer = tab.waitForResponse(
      response => response.url().includes('/me/data') && response.ok(),
    );
    await press(tab, /^My data/);
    await answer;
    await expect(tab).toHaveURL('/app/my-data');
  }
});
