import {aboveFork, LANDMARKS} from '../src/importer/practice/landmarks';
import {expect, moveTo, onboard, openResort, press, test} from './support/app';
import {expectAccessible} from './support/axe';
import {holdSos, recordLinks} from './support/sos';
import {recordSpeech} from './support/speech';

const {blueStart, offRoute} = LANDMARKS;

// With a mouse, the app takes itself to be on a desk and offers to ski the route.
test.use({
  paintsMap: false,
  viewport: {width: 360, height: 640},
  hasTouch: false,
});

test('acceptance check 3: 60 m off the route, it is recomputed and a new instruction is spoken', async ({
  page,
}) => {
  const spoken = await recordSpeech(page);
  await openResort(page, {at: aboveFork(220)});
  await press(page, 'Ski room', 'tab');
  await press(page, 'Add my position');
  await page.getByRole('textbox', {name: 'Name'}).fill('Chalet');
  await press(page, 'Save');
  await moveTo(page, blueStart);
  await press(page, 'Go home');
  await expect(page.getByText(/^280\sm$/).first()).toBeVisible();
  await press(page, 'Start guidance');
  await expect
    .poll(() => spoken)
    .toEqual(['Guidance started. Follow 1 Chamois, blue.']);

  await moveTo(page, offRoute);
  await expect(page.getByText('You are off the route.')).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(() => spoken[1])
    .toMatch(/^Off route\. New route\. Walk \d+ metres to 1 Chamois/);
  await expect(page.getByText('You are off the route.')).toBeHidden();

  await test.step('the pretend position skis on', async () => {
    await press(page, 'Pretend to ski it');
    await expect
      .poll(() => spoken.at(-1))
      .toMatch(/ now\. Take 1 Chamois, blue\./);
    await press(page, 'Notifications', 'radio');
    await expect(
      page.getByRole('radio', {name: 'Notifications'}),
    ).toBeChecked();
    await press(page, 'Stop guidance');
    await expect(page.getByRole('button', {name: 'Nearby'})).toBeVisible();
  });
});

test('acceptance check 10: signed out and offline, holding SOS opens the dialler with 112, and the SMS has the coordinates', async ({
  page,
  context,
}) => {
  const opened = await recordLinks(page);
  await onboard(page, {at: blueStart});
  await context.setOffline(true);

  await test.step('a tap or a key explains the hold, and calls nobody', async () => {
    await page.getByRole('button', {name: 'SOS'}).press('Enter');
    await expect(page.getByText('Hold SOS for 2 seconds')).toBeVisible();
    await expectAccessible(page);
    await page.keyboard.press('Escape');
    await press(page, 'SOS');
    await press(page, 'Cancel');
    expect(opened).toEqual([]);
  });

  await test.step('a finger that slides off the disc calls nobody', async () => {
    await page.getByRole('button', {name: 'SOS'}).hover();
    await page.mouse.down();
    await expect(page.getByText('Keep holding')).toBeVisible();
    await page.mouse.move(150, 400, {steps: 4});
    await expect(page.getByText('Keep holding')).toBeHidden();
    await page.mouse.up();
    expect(opened).toEqual([]);
  });

  await holdSos(page);
  await expect.poll(() => opened).toEqual(['tel:112']);
  const [lat, lng] = [blueStart.lat.toFixed(5), blueStart.lng.toFixed(5)];
  await expect(page.getByText(`${lat}, ${lng}`)).toBeInViewport();
  await expect(page.getByText('Hold SOS for 2 seconds')).toBeHidden();
  await expectAccessible(page);
  await press(page, 'Text 112');
  await expect
    .poll(() => decodeURIComponent(opened[1]))
    .toContain(`sms:112?body=SOS ${lat},${lng} ±5m`);
});
