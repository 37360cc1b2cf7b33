import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

/** The shell draws no browser window around the page, so it is the quickest. */
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** The browser named by CHROMIUM_PATH or found on PATH. Without one, Playwright uses its own. */
export function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return (
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(
      path => existsSync(path),
    )
  );
}

/** With these flags WebGL works on a machine with no graphics card, and the rest of the page is spared its emulation. */
export function launchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--use-angle=swiftshader',
      '--enable-unsafe-swiftshader',
      '--disable-gpu-compositing',
    ],
  };
}
