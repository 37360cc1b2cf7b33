import {inks} from '../src/frontend/lib/mapTheme';
import {aboveFork, LANDMARKS} from '../src/importer/practice/landmarks';
import {
  expect,
  moveTo,
  openResort,
  press,
  skipPainting,
  takeOverClock,
  test,
} from './support/app';
import {expectAccessible} from './support/axe';
import {
  dotPoint,
  longPress,
  mapDrawn,
  nextFrames,
  pixelsOf,
} from './support/map';

test('tap, search, filters and a live status change', async ({
  page,
  server,
}) => {
  await openResort(page, {at: LANDMARKS.blueStart, level: 'Beginner'});
  const {x, y} = await dotPoint(page);
  await expect(page.getByText(/^1 Chamois, blue, above /)).toBeVisible();
  expect(await pixelsOf(page, inks.blue)).toBeGreaterThan(300);
  await expectAccessible(page);

  await page.touchscreen.tap(x + 14, y);
  const sheet = page.getByRole('dialog');
  await expect(sheet).toHaveAccessibleName('1 Chamois');
  await expect(sheet).toContainText(/Blue piste.*Open.*3\.2\skm/);
  await expect(sheet.getByRole('img', {name: /^Height profile/})).toBeVisible();
  await expect.poll(() => pixelsOf(page, inks.selection)).toBeGreaterThan(300);
  await expect
    .poll(async () => {
      const credits = await page
        .getByText('Invented for practice')
        .boundingBox();
      return (await sheet.boundingBox()).y - credits.y - credits.height;
    })
    .toBeCloseTo(0, -1);
  await expectAccessible(page);

  await server.must('PATCH', '/admin/resorts/practice/status', {
    token: server.operatorToken,
    body: {changes: [{target: 'w1', status: 'closed'}]},
  });
  await expect(sheet).toContainText(/Closed.*Status updated just now/);
  await press(page, 'Close');
  await expect.poll(() => pixelsOf(page, inks.closed)).toBeGreaterThan(300);

  await press(page, 'Search');
  await page.getByLabel('Village, piste, lift or place').fill('MELEZES');
  await press(page, /^4 Mélèzes/);
  await expect(sheet).toContainText('Red piste');
  await press(page, 'Close');
  await expect.poll(() => pixelsOf(page, inks.red)).toBeGreaterThan(200);
  await press(page, 'Layers and legend');
  await press(page, 'Fade pistes above my level', 'switch');
  await expectAccessible(page);
  await press(page, 'Close');
  await expect.poll(() => pixelsOf(page, inks.red)).toBe(0);
  expect(await pixelsOf(page, inks.faded_red)).toBeGreaterThan(100);
});

test('each state of the position, and a pretend one', async ({
  page,
  context,
}) => {
  await page.addInitScript(skipPainting);
  await takeOverClock(page);
  await openResort(page);
  const dot = page.getByRole('img', {name: /^Your position/});
  await expect(page.getByText('Location not allowed')).toBeVisible();
  await mapDrawn(page);
  await expect(dot).toHaveCount(0);

  await context.grantPermissions(['geolocation']);
  await press(page, 'Allow location');
  await expect(page.getByText('Searching for GPS…')).toBeVisible();
  await moveTo(page, {...LANDMARKS.blueStart, accuracyM: 80});
  await expect(page.getByRole('button', {name: /^Weak GPS ±80/})).toBeVisible();
  await expect
    .poll(async () => (await page.getByTestId('accuracy').boundingBox()).width)
    .toBeGreaterThan(40);
  await moveTo(page, {...LANDMARKS.blueStart, accuracyM: 3000});
  await expect(page.getByText('Approximate position only')).toBeVisible();
  await moveTo(page, LANDMARKS.blueStart);
  await expect(page.getByText(/^1 Chamois, blue/)).toBeVisible();

  await moveTo(page, {lat: 48.85, lng: 2.35});
  await expect(page.getByText(/km from Practice area/)).toBeVisible();
  await page.evaluate(() => {
    navigator.geolocation.watchPosition = () => 0;
  });
  await page.clock.fastForward('02:00');
  await expect(dot).toHaveAccessibleName('Your position, last known');
  await press(page, /^Last known position, \d min ago/);
  await press(page, 'Try a pretend position');
  await expect(dot).toHaveAccessibleName('Your position, pretend');
  const pill = page.getByRole('button', {name: /^Pretend position/});
  const before = await pill.innerText();
  await longPress(page, {x: 120, y: 300});
  await press(page, 'Pretend I am here');
  await expect(pill).not.toHaveText(before, {useInnerText: true});
});

test('reloads without the server, and draws nothing while at rest or hidden', async ({
  page,
  server,
}) => {
  await page.addInitScript(() => {
    const {drawElements} = WebGL2RenderingContext.prototype;
    window.draws = 0;
    window.fixes = 0;
    navigator.geolocation.watchPosition(() => (window.fixes += 1));
    WebGL2RenderingContext.prototype.drawElements = function (...parameters) {
      window.draws += 1;
      drawElements.apply(this, parameters);
    };
  });
  let metres = 0;
  /** Tiles may still be arriving, so it tries until one fix passes with nothing drawn. */
  async function expectQuietFix() {
    await expect(async () => {
      const [before, fixes] = await page.evaluate(() => [
        window.draws,
        window.fixes,
      ]);
      await moveTo(page, aboveFork((metres = metres === 400 ? 300 : 400)));
      await page.waitForFunction(seen => window.fixes > seen, fixes);
      await nextFrames(page, 5);
      expect(await page.evaluate(() => window.draws)).toBe(before);
    }).toPass({timeout: 60_000});
  }

  await openResort(page, {at: LANDMARKS.blueStart});
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await server.stopAnswering('refuse');
  await page.reload();
  await mapDrawn(page);
  expect(await pixelsOf(page, inks.blue)).toBeGreaterThan(300);

  // A drag ends following, after which a fix moves the dot alone.
  await page.mouse.move(150, 300);
  await page.mouse.down();
  await page.mouse.move(150, 340, {steps: 2});
  await page.mouse.up();
  await expect(
    page.getByRole('button', {name: 'Show my position'}),
  ).toBeVisible();
  const start = await dotPoint(page);
  await expectQuietFix();
  expect(await dotPoint(page)).not.toEqual(start);

  await press(page, 'Show my position');
  await press(page, 'Nearby');
  await expectQuietFix();
});
