import {LANDMARKS} from '../src/importer/practice/landmarks';
import {expect, moveTo, openResort, press, test} from './support/app';
import {expectAccessible} from './support/axe';

const button = (page, name) => page.getByRole('button', {name});

function metresIn(text: string) {
  const [, amount, unit] =
    /([\d.]+)\s(k?m) (?:north|south|east|west|[NS][EW])/.exec(text);
  return Number(amount) * (unit === 'km' ? 1000 : 1);
}

test.use({paintsMap: false, viewport: {width: 360, height: 640}});

test('acceptance checks 12 and 2: from the list to a route, with the network off', async ({
  page,
  context,
}) => {
  await openResort(page, {at: LANDMARKS.blueStart, level: 'Beginner'});
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  const rows = page.getByTestId('nearby.row');

  await test.step('toilets are sorted by distance, and Route opens the builder', async () => {
    await press(page, 'Nearby');
    await press(page, 'Toilets 6', 'radio');
    await expect(rows.filter({hasText: 'Likely toilets'})).toHaveCount(7);
    await expect(rows.filter({hasNotText: 'Likely toilets'})).toHaveCount(6);
    await expect(rows.first()).toContainText(
      /Open until|Closed until|Closes before/,
    );
    const distances = (await rows.allInnerTexts()).map(metresIn);
    expect(distances).toEqual([...distances].sort((a, b) => a - b));
    await expectAccessible(page);

    await rows
      .getByRole('button', {name: 'Route to Toilettes du Plateau'})
      .click();
    await expect(
      button(page, 'Destination: Toilettes du Plateau'),
    ).toBeVisible();
    await press(page, /Arrive \d\d:\d\d/);
    await expect(
      page.getByRole('img', {name: /^Height profile/}),
    ).toBeInViewport();
    await expect(page.getByText('Gondola to the mid-station')).toBeAttached();
    await expectAccessible(page);
  });

  await test.step('a beginner gets no route down a black until the level is raised', async () => {
    await press(page, 'Back');
    await press(page, /^Restaurants/, 'radio');
    await press(page, 'Route to Refuge du Vallon Perdu');
    await expect(page.getByText('No route at your level')).toBeInViewport();
    await press(page, 'Allow red for this route');
    await press(page, 'Allow black for this route');
    await expect(button(page, 'Start guidance')).toBeVisible();
  });
});

test('acceptance check 9: Go home gives a route after a restart with the network off', async ({
  page,
  context,
}) => {
  await openResort(page, {at: LANDMARKS.hamlet});
  await press(page, 'Ski room', 'tab');
  await press(page, 'Add my position');
  await page.getByRole('textbox', {name: 'Name'}).fill('Chalet');
  await press(page, 'Save');
  await expect(page.getByText('Default: Go home leads here')).toBeVisible();
  await expectAccessible(page);

  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await moveTo(page, LANDMARKS.belvedere);
  await page.reload();
  await press(page, 'Ski room', 'tab');
  await press(page, 'Go home');
  await expect(button(page, 'Destination: Chalet')).toBeVisible();
  await expect(button(page, /min.*Arrive.*No lift.*Red/)).toBeInViewport();
  await expect(page.getByText('2 Myrtilles')).toBeAttached();
});
