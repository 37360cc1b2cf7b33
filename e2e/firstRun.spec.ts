import {inks} from '../src/frontend/lib/mapTheme';
import {LANDMARKS} from '../src/importer/practice/landmarks';
import {signIn} from './support/account';
import {expect, moveTo, press, skipPainting, test} from './support/app';
import {expectAccessible} from './support/axe';
import {mapDrawn, pixelsOf} from './support/map';

test('acceptance check 1: the nearest resort is first and opens on the map, and no other host is contacted', async ({
  page,
  context,
  server,
}) => {
  const hosts = new Set();
  const note = request => {
    const {protocol, host} = new URL(request.url());
    if (!['data:', 'blob:'].includes(protocol)) hosts.add(host);
  };
  context.on('request', note);
  page.on('websocket', note);
  // The server's policy would stop a request before it is seen, so its complaints count too.
  const blocked = [];
  page.on('console', message => {
    if (/Content Security Policy/.test(message.text()))
      blocked.push(message.text());
  });

  await context.grantPermissions(['geolocation']);
  await moveTo(page, LANDMARKS.blueStart);
  await page.goto('/');
  for (const button of ['Start', 'Continue', 'Continue', 'Use my location']) {
    await expect(page.getByRole('button', {name: button})).toBeVisible();
    await expectAccessible(page);
    await press(page, button);
  }

  await expect(page.getByText(/^(Practice area|Ischgl)/).first()).toHaveText(
    'Practice area (invented)',
  );
  await expectAccessible(page);
  await press(page, /You are here/);

  await mapDrawn(page);
  await expect(
    page.getByRole('img', {name: /^Your position/}),
  ).toBeInViewport();
  expect(await pixelsOf(page, inks.blue)).toBeGreaterThan(300);
  expect(await pixelsOf(page, inks.lift)).toBeGreaterThan(30);
  await page.evaluate(skipPainting);

  await press(page, 'Nearby');
  await page
    .getByRole('button', {name: /^Route to/})
    .first()
    .click();
  await mapDrawn(page);
  await press(page, 'Back');
  await press(page, 'Back');
  await signIn(page, await server.register('Ana'));
  for (const tab of ['Friends', 'Reports', 'Ski room'])
    await press(page, tab, 'tab');

  expect([...hosts]).toEqual([new URL(server.url).host]);
  expect(blocked).toEqual([]);
});
