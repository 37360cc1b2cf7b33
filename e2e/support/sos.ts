import type {Page} from '@playwright/test';

/** Records the links that the app opens, so that no test dials or texts anyone. Call it before the page loads. */
export async function recordLinks(page: Page) {
  const opened: string[] = [];
  await page.exposeFunction('recordLink', url => void opened.push(url));
  await page.addInitScript(() => {
    window.open = url => void window.recordLink(String(url));
  });
  return opened;
}

/** Holds the disc until the emergency screen opens. */
export async function holdSos(page: Page) {
  await page.getByRole('button', {name: 'SOS', exact: true}).hover();
  await page.mouse.down();
  await page.getByRole('heading', {name: 'Emergency'}).waitFor();
  await page.mouse.up();
}
