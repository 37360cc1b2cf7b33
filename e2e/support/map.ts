import {expect, type Page} from '@playwright/test';

const mapOf = (page: Page) => page.getByTestId('map').filter({visible: true});

/** Waits until the map in front has drawn its resort. */
export async function mapDrawn(page: Page) {
  await expect(mapOf(page)).toHaveAttribute('aria-busy', 'false', {
    timeout: 90_000,
  });
}

/** Where the blue dot is on the screen, once the camera has settled. */
export async function dotPoint(page: Page) {
  await mapDrawn(page);
  const box = await page
    .getByRole('img', {name: /^Your position/})
    .boundingBox();
  return {x: box.x + box.width / 2, y: box.y + box.height / 2};
}

/** Holds a point of the map until its sheet opens. */
export async function longPress(page: Page, {x, y}) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect(page.getByRole('button', {name: 'Route here'})).toBeVisible();
  await page.mouse.up();
}

/** How many of the map's pixels have this colour. It is the only way to know what WebGL drew. */
export async function pixelsOf(page: Page, colour: string) {
  const picture = await page.screenshot({
    clip: {x: 0, y: 130, width: 320, height: 480},
  });
  return countPixels(page, picture, colour);
}

/** The page is only there to decode the picture. */
export function countPixels(page: Page, picture: Buffer, colour: string) {
  return page.evaluate(
    async ([bytes, hex]) => {
      const image = await createImageBitmap(
        new Blob([
          Uint8Array.from(atob(bytes), letter => letter.charCodeAt(0)),
        ]),
      );
      const canvas = new OffscreenCanvas(image.width, image.height).getContext(
        '2d',
      );
      canvas.drawImage(image, 0, 0);
      const {data} = canvas.getImageData(0, 0, image.width, image.height);
      const wanted = [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16));
      let count = 0;
      for (let i = 0; i < data.length; i += 4) {
        if (wanted.every((value, part) => Math.abs(data[i + part] - value) < 6))
          count += 1;
      }
      return count;
    },
    [picture.toString('base64'), colour],
  );
}

/** Lets the browser present so many frames, in which anything that was due is drawn. */
export function nextFrames(page: Page, count: number) {
  return page.evaluate(async frames => {
    for (let i = 0; i < frames; i++) await new Promise(requestAnimationFrame);
  }, count);
}
