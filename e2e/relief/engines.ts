// The engines behind the phones' web views, each as {open, run, click, screenshot, close}.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {chromium, expect} from '@playwright/test';
import {launchOptions} from '../../scripts/launch/chromium.mjs';

/** As Android's web view is set up. */
export async function startChromium(viewport) {
  const options = launchOptions();
  const browser = await chromium.launch({
    ...options,
    args: [...options.args, '--allow-file-access-from-files'],
  });
  const page = await browser.newPage({viewport, offline: true});
  return {
    open: url => page.goto(url),
    run: script => page.evaluate(script),
    click: ({x, y}) => page.mouse.click(x, y),
    screenshot: () => page.screenshot(),
    close: () => browser.close(),
  };
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

/** WebKitGTK, the nearest thing to iOS's web view, through WebDriver. Its proxy leads nowhere, so it is offline. */
export async function startWebKit({width, height}) {
  const [port, closedPort] = [await freePort(), await freePort()];
  const driver = spawn(
    'xvfb-run',
    ['-a', 'WebKitWebDriver', `--port=${port}`],
    {detached: true, stdio: 'ignore'},
  );
  const stop = () => process.kill(-driver.pid);

  async function call(path, body?, method = body ? 'POST' : 'GET') {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      body: body && JSON.stringify(body),
    });
    const {value} = await response.json();
    if (!response.ok)
      throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  }

  try {
    await expect(() => call('/status')).toPass({timeout: 30_000});
    const nowhere = `127.0.0.1:${closedPort}`;
    const proxy = {proxyType: 'manual', httpProxy: nowhere, sslProxy: nowhere};
    const {sessionId} = await call('/session', {
      capabilities: {alwaysMatch: {proxy}},
    });
    const session = `/session/${sessionId}`;
    await call(`${session}/window/rect`, {width, height});
    return {
      open: url => call(`${session}/url`, {url}),
      run: script =>
        call(`${session}/execute/sync`, {script: `return ${script}`, args: []}),
      click: ({x, y}) =>
        call(`${session}/actions`, {
          actions: [
            {
              type: 'pointer',
              id: 'finger',
              actions: [
                {type: 'pointerMove', x: Math.round(x), y: Math.round(y)},
                {type: 'pointerDown', button: 0},
                {type: 'pointerUp', button: 0},
              ],
            },
          ],
        }),
      screenshot: async () =>
        Buffer.from(await call(`${session}/screenshot`), 'base64'),
      close: () => call(session, undefined, 'DELETE').finally(stop),
    };
  } catch (error) {
    stop();
    throw error;
  }
}
