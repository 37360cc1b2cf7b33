import {readFile} from 'node:fs/promises';
import {LANDMARKS} from '../src/importer/practice/landmarks';
import {deleteAccount, signIn} from './support/account';
import {expect, openResort, press, test} from './support/app';
import {expectAccessible} from './support/axe';

test.use({paintsMap: false});

const MARKER = /marker/i;

/** What the browser holds for the app, besides resort packages and the app's own files. */
const storedInBrowser = page =>
  page.evaluate(async () => {
    const requests = [];
    for (const name of await caches.keys()) {
      requests.push(...(await (await caches.open(name)).keys()));
    }
    return JSON.stringify({
      local: {...localStorage},
      session: {...sessionStorage},
      databases: await indexedDB.databases(),
      cookies: document.cookie,
      cached: requests
        .map(({url}) => url)
        .filter(url => /\/(me|friends)/.test(url)),
    });
  });

test('acceptance check 11: register, export, delete, and the friend’s list is empty', async ({
  page,
  server,
}) => {
  await openResort(page, {at: LANDMARKS.village});
  await press(page, 'Profile', 'tab');
  await press(page, 'Create account');
  await page.getByLabel('Display name').fill('Ana Marker');
  await page.getByLabel('User name').fill('ana.marker');
  await page.getByLabel('Password', {exact: true}).fill('fresh powder');
  await page.keyboard.press('Enter');
  await press(page, 'I have saved this code', 'checkbox');
  await press(page, 'Continue');

  const ana = await server.must('POST', '/auth/login', {
    body: {username: 'ana.marker', password: 'fresh powder'},
  });
  const ben = await server.register('Ben');
  await server.befriend(ana, ben);
  const friendsOfBen = async () =>
    (await server.must('GET', '/friends', ben)).friends;
  expect(await friendsOfBen()).toMatchObject([{displayName: 'Ana Marker'}]);

  await press(page, /^My data/);
  await press(page, /^Account/);
  await expect(page.getByText(ana.user.inviteCode).last()).toBeVisible();
  await expectAccessible(page);
  expect(await storedInBrowser(page)).toMatch(MARKER);

  await press(page, /^Delete account/);
  const downloading = page.waitForEvent('download');
  await press(page, 'Export my data first');
  const file = await readFile(await (await downloading).path(), 'utf8');
  expect(JSON.parse(file).server.account).toMatchObject([{id: ana.user.id}]);
  await expectAccessible(page);
  await press(page, /cannot be undone/, 'checkbox');
  await press(page, 'Delete everything');
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expectAccessible(page);

  expect(await friendsOfBen()).toEqual([]);
  await press(page, 'Done');
  await expect(page.getByRole('button', {name: 'Start'})).toBeVisible();
  const left =
    (await storedInBrowser(page)) + JSON.stringify(await server.dump());
  expect(left).not.toMatch(MARKER);
  expect(left).not.toContain(ana.user.id);
  const keys = await page.evaluate(() => Object.keys(localStorage));
  expect(keys.filter(key => key !== 'store:liftStatus')).toEqual([
    'store:resorts',
  ]);
});

test('a deletion asked for offline completes by itself after a reload', async ({
  page,
  server,
}) => {
  const ana = await server.register('Ana Marker');
  await openResort(page);
  await signIn(page, ana);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await server.stopAnswering();
  await deleteAccount(page);
  await expect(page.getByText(/may still hold your data/)).toBeVisible();
  expect(await storedInBrowser(page)).not.toMatch(MARKER);

  await page.reload();
  await expect(page.getByText('Deletion is not finished yet')).toBeVisible();
  expect((await server.call('GET', '/me', ana)).status).toBe(200);
  await server.resumeAnswering();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  expect(JSON.stringify(await server.dump())).not.toMatch(MARKER);
});
