import {resolve} from 'node:path';
import {test as base, expect, type Page} from '@playwright/test';
import {MORNING_OFFSET_MS, shiftClock} from '../../testing/morningClock.cjs';
import {startStandIn} from '../../testing/server/standIn.cjs';

export const WEB_ROOT = resolve(process.env.SKI_GUIDE_TEST_WEB ?? 'dist/web');

/** It runs in the page. */
export function skipPainting() {
  const gl = WebGL2RenderingContext.prototype;
  const painting =
    /^(clear$|draw[AE]|generateMipmap|texSubImage|compileShader|(link|use)Program|uniform)/;
  for (const name of Object.keys(gl).filter(key => painting.test(key)))
    gl[name] = () => {};
  // MapLibre asks these of a program that it has linked.
  gl.getProgramParameter = () => true;
  gl.getUniformLocation = () => null;
  gl.getAttribLocation = gl.getUniformBlockIndex = () => 0;
}

/** Puts a page or a context on the stand-in's clock. The `context` fixture is on it already. */
export const startInMorning = target =>
  target.addInitScript(shiftClock, MORNING_OFFSET_MS);

/** For a test that moves a page's clock. */
export const takeOverClock = (page: Page) =>
  page.clock.install({time: Date.now() + MORNING_OFFSET_MS});

/** Each worker has the real server on an in-memory database, emptied before each test. */
export const test = base.extend({
  /** A data folder with packages to offer besides the practice area. */
  packagesFrom: [
    process.env.SKI_GUIDE_TEST_PACKAGES,
    {scope: 'worker', option: true},
  ],
  server: [
    async ({packagesFrom}, use) => {
      const server = await startStandIn({webRoot: WEB_ROOT, packagesFrom});
      await use(server);
      await server.close();
    },
    {scope: 'worker'},
  ],
  baseURL: async ({server}, use) => {
    await server.reset();
    await use(server.url);
  },
  /** Without a graphics card, painting is most of a test's cost. An unpainted map still loads, moves and places its markers. */
  paintsMap: [true, {option: true}],
  context: async ({context, paintsMap}, use) => {
    await startInMorning(context);
    if (!paintsMap) await context.addInitScript(skipPainting);
    await use(context);
  },
  page: async ({page}, use) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    await use(page);
    expect(errors).toEqual([]);
  },
});

export {expect};

export async function moveTo(page: Page, {lat, lng, accuracyM = 5}) {
  await page
    .context()
    .setGeolocation({latitude: lat, longitude: lng, accuracy: accuracyM});
}

export async function press(
  page: Page,
  name: string | RegExp,
  role = 'button',
) {
  await page.getByRole(role, {name, exact: true}).click();
}

/** Goes through onboarding to the resort picker. Without `at`, location is left off. */
export async function onboard(
  page: Page,
  {at = null, level = 'Intermediate'} = {},
) {
  if (at) {
    await page.context().grantPermissions(['geolocation']);
    await moveTo(page, at);
  }
  await page.goto('/');
  await press(page, 'Start');
  await press(page, 'Continue');
  await press(page, new RegExp(`^${level}`), 'radio');
  await press(page, 'Continue');
  await press(page, at ? 'Use my location' : 'Not now');
}

/** Goes through onboarding to a resort's map. */
export async function openResort(
  page: Page,
  {resort = /invented/, ...options} = {},
) {
  await onboard(page, options);
  await press(page, resort);
  await expect(page.getByRole('tab', {name: 'Map'})).toBeVisible();
}
