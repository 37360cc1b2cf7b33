import {LANDMARKS} from '../src/importer/practice/landmarks';
import {HOUR_MS, MINUTE_MS} from '../src/shared/time/durations';
import {registerSkiers} from '../testing/social';
import {deleteAccount, signIn} from './support/account';
import {
  expect,
  openResort,
  press,
  skipPainting,
  startInMorning,
  takeOverClock,
  test as base,
} from './support/app';

/** `page` is Ana's browser, and `second` Ben's. */
const test = base.extend({
  second: async ({browser, baseURL}, use) => {
    const page = await browser.newPage({baseURL});
    await startInMorning(page);
    await page.addInitScript(skipPainting);
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    await use(page);
    await page.close();
    expect(errors).toEqual([]);
  },
});

test.use({paintsMap: false, viewport: {width: 360, height: 640}});

async function arrive(page, skier, at) {
  await takeOverClock(page);
  await openResort(page, {at});
  await signIn(page, skier);
}

async function letPass(ms, server, ...pages) {
  await server.advanceClock(ms);
  for (const page of pages) await page.clock.fastForward(ms);
}

const button = (page, name) => page.getByRole('button', {name});

test('acceptance checks 5, 6 and 11: friends see each other, a pause turns grey, a deleted friend goes', async ({
  page,
  second,
  server,
}) => {
  const [ana, ben] = await registerSkiers(server, 'Ana', 'Ben');
  await Promise.all([
    arrive(page, ana, LANDMARKS.belvedere),
    arrive(second, ben, LANDMARKS.blueStart),
  ]);

  await test.step('acceptance check 5', async () => {
    await press(page, 'Friends', 'tab');
    await press(page, 'Add a friend');
    await page
      .getByLabel('Your friend’s invite code')
      .fill(ben.user.inviteCode.toLowerCase());
    await press(page, 'Send request');
    await press(second, 'Friends', 'tab');
    await press(second, 'Accept Ana');
    for (const [browser, name] of [
      [page, 'Ben'],
      [second, 'Ana'],
    ]) {
      await press(browser, 'Map', 'tab');
      await expect(button(browser, `${name}: Sharing`)).toBeAttached();
    }
  });

  await test.step('acceptance check 6', async () => {
    const picture = button(second, /^Ana: /).locator('img');
    const live = await picture.getAttribute('src');
    await press(page, 'Friends', 'tab');
    await press(page, 'Pause my sharing', 'switch');
    await expect(button(second, /^Ana: Paused/)).toBeAttached();
    await expect(picture).toHaveAttribute('src', live);

    await letPass(10.5 * MINUTE_MS, server, page, second);
    await expect(
      button(second, /^Ana: Paused · last seen 1\d min ago/),
    ).toBeAttached();
    await expect(picture).not.toHaveAttribute('src', live);
    await expect(button(page, /Ben.*Sharing/)).toBeVisible();
  });

  await test.step('acceptance check 11', async () => {
    await press(second, 'Friends', 'tab');
    await expect(button(second, 'Join Ana')).toBeVisible();
    await deleteAccount(page);
    await expect(second.getByText('No friends yet')).toBeVisible();
    await press(second, 'Map', 'tab');
    await expect(second.getByLabel(/^Your position/)).toBeVisible();
    await expect(second.getByLabel(/^Ana: /)).toHaveCount(0);
    const stored = await second.evaluate(() => JSON.stringify(localStorage));
    expect(stored).toContain(ben.id);
    expect(stored).not.toContain(ana.id);
  });
});

test('acceptance checks 7 and 8: a report is extended, hidden by flags, and not repeated', async ({
  page,
  second,
  server,
}) => {
  const [ana, ben, ...others] = await registerSkiers(
    server,
    'Ana',
    'Ben',
    'Cleo',
    'Dan',
  );
  await Promise.all([arrive(page, ana, null), arrive(second, ben, null)]);
  for (const browser of [page, second]) await press(browser, 'Reports', 'tab');

  async function reportCretes(condition) {
    await page.getByLabel('Name or number').fill('cretes');
    await press(page, /^\W*Crêtes/);
    await press(page, condition, 'radio');
    await press(page, 'Post report');
  }
  await press(page, 'New report');
  await press(page, 'Accept the rules');
  await reportCretes('Long queue');

  await test.step('acceptance check 8', async () => {
    await press(page, 'New report');
    await reportCretes('Closed');
    await expect(page.getByRole('alert')).toHaveText(/once every 30 minutes/);
    await press(page, 'Back');
  });

  await test.step('acceptance check 7', async () => {
    await press(second, 'Still true: Crêtes: Long queue');
    await expect(page.getByText(/1 confirmation/)).toBeVisible();
    const [{id, createdAt, expiresAt}] = await ana.feed();
    expect(Date.parse(expiresAt) - Date.parse(createdAt)).toBe(8 * HOUR_MS);

    await letPass(7 * HOUR_MS, server, page, second);
    for (const other of others) await other.send('POST', `/reports/${id}/flag`);
    await expect(page.getByText(/^You · 7 h/)).toBeVisible();
    await press(second, 'Flag: Crêtes: Long queue');
    await press(second, 'Flag this report');
    for (const browser of [page, second])
      await expect(browser.getByText('No reports right now')).toBeVisible();
  });
});
