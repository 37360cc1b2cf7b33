import {spawnSync} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {expect, test} from '@playwright/test';
import {buildReliefPage} from '../../scripts/build/reliefPage';
import {inks} from '../../src/frontend/lib/mapTheme';
import {START_SCRIPT} from '../../src/frontend/sharedComponents/ResortMap/relief/bridge';
import {PageLink} from '../../src/frontend/sharedComponents/ResortMap/relief/PageLink';
import {vertexSpot} from '../../src/shared/geo/measure';
import {decodePackage} from '../../src/shared/package/codec';
import {terrainHeightAt} from '../../src/shared/package/terrain';
import {planRoute} from '../../src/shared/routing/planRoute';
import {projectionOf} from '../../src/shared/scene/camera';
import {overlayScene} from '../../src/shared/scene/overlayScene';
import {hasRealData} from '../../testing/realData';
import {realPackageBytes} from '../../testing/realPackages';
import {EVERYTHING} from '../../testing/scenes';
import {winterDayAt} from '../../testing/sketchResort';
import {countPixels} from '../support/map';
import {startChromium, startWebKit} from './engines';

/** What `npm run bundle:phones` made of a relief build. Without it, the page is built here. */
const EXPORT = process.env.SKI_GUIDE_TEST_EXPORT;
const hasWebKit =
  Boolean(EXPORT) || !spawnSync('WebKitWebDriver', ['--help']).error;

const SIZE = {width: 390, height: 700};
const HOSTILE = '<img src=x onerror=alert(1)>';

async function pageText() {
  if (!EXPORT) return buildReliefPage();
  const {fileMetadata} = JSON.parse(
    readFileSync(join(EXPORT, 'metadata.json'), 'utf8'),
  );
  const [ios, android] = ['ios', 'android'].map(
    platform =>
      fileMetadata[platform].assets.find(({ext}) => ext === 'html').path,
  );
  expect(ios).toBe(android);
  return readFileSync(join(EXPORT, ios), 'utf8');
}

for (const [name, start] of Object.entries({
  Chromium: startChromium,
  WebKitGTK: startWebKit,
})) {
  test(`in ${name}, from a file and offline, the relief page draws an area, moves the dot, reports a tap and shows a route`, async ({
    page: counter,
  }, testInfo) => {
    test.skip(
      name === 'WebKitGTK' && !hasWebKit,
      'It needs webkit2gtk-driver and xvfb.',
    );
    const file = testInfo.outputPath('page.html');
    writeFileSync(file, await pageText());
    const engine = await start(SIZE);
    try {
      await engine.open(pathToFileURL(file).href);
      await drive(engine, async (title, colour) => {
        const picture = await engine.screenshot();
        writeFileSync(testInfo.outputPath(`${title}.png`), picture);
        return countPixels(counter, picture, colour);
      });
    } finally {
      await engine.close();
    }
  });
}

async function drive({run, click}, pixelsOf) {
  const packageBytes = realPackageBytes(hasRealData ? 'ischgl' : 'practice');
  const pkg = decodePackage(packageBytes);
  const fall = ({geometry}) => geometry[0][2] - geometry.at(-1)[2];
  const slope = pkg.slopes
    .filter(
      ({difficulty, geometry}) => difficulty === 'red' && geometry.length > 20,
    )
    .reduce((a, b) => (fall(b) > fall(a) ? b : a));
  const along = share =>
    vertexSpot(slope.geometry[Math.floor((slope.geometry.length - 1) * share)]);
  const [top, middle, foot] = [0.2, 0.5, 1].map(along);
  const skierAt = ({lat, lng}) => ({
    fix: {lat, lng, accuracyM: 8},
    symbol: 'skier',
    headingDeg: null,
    name: 'Your position',
    tag: null,
  });

  const [scripts, heard] = [[START_SCRIPT], []];
  const camera = {
    lat: middle.lat,
    lng: middle.lng,
    // The practice area has few pistes, which from afar are too thin to count.
    zoom: hasRealData ? 12.5 : 14,
    bearingDeg: 160,
    pitchDeg: 48,
  };
  const link = new PageLink({
    pkg,
    packageBytes,
    camera,
    runScript: script => scripts.push(script),
    onMessage: message => heard.push(message),
  });
  /** Carries what is waiting both ways, as the web view does, then reads something. */
  const poll = read =>
    expect.poll(
      async () => {
        for (const text of await run('window.posted.splice(0)'))
          link.receive(text);
        for (const script of scripts.splice(0)) await run(script);
        return read();
      },
      {timeout: 90_000, intervals: [100, 250, 500]},
    );
  const centreOf = label =>
    run(`(box => box && {x: box.x + box.width / 2, y: box.y + box.height / 2})(
      document.querySelector('[aria-label="${label}"]')?.getBoundingClientRect())`);
  await run(`(() => {
    window.posted = [];
    window.faults = [];
    window.ReactNativeWebView = {postMessage: text => posted.push(text)};
    addEventListener('error', ({message}) => faults.push(message));
    addEventListener('securitypolicyviolation', ({blockedURI}) => faults.push(blockedURI));
  })()`);
  const [width, height] = await run('[innerWidth, innerHeight]');

  await test.step('draws the area in relief', async () => {
    link.show({
      name: 'Map',
      language: {locale: 'en-GB', messages: {}},
      choices: EVERYTHING,
      overlay: overlayScene(pkg, {legs: [], legsDone: 0, selection: null}),
      pins: [
        {
          ...foot,
          id: 'friend:1',
          look: 'friend',
          name: HOSTILE,
          label: HOSTILE,
        },
      ],
      viewport: {width, height, top: 0, bottom: 0},
      skier: skierAt(middle),
      isAwake: true,
    });
    await poll(() =>
      run(`document.querySelector('[data-testid=map]')?.ariaBusy`),
    ).toBe('false');
    await poll(() => pixelsOf('area', inks.red)).toBeGreaterThan(200);
    expect(await run(`document.querySelector('img[src=x]')`)).toBeNull();
    expect(await run('document.body.innerText')).toContain('<img');
  });

  await test.step('moves the dot, which stands higher on higher ground', async () => {
    const centre = await centreOf('Your position');
    link.show({skier: skierAt(top)});
    await poll(() => centreOf('Your position')).not.toEqual(centre);
    const flat = projectionOf(camera, {
      width,
      height,
      top: 0,
      bottom: 0,
    }).toScreen(top);
    expect(terrainHeightAt(pkg.terrain, top)).toBeGreaterThan(
      terrainHeightAt(pkg.terrain, middle) + 80,
    );
    expect((await centreOf('Your position')).y).toBeLessThan(flat.y - 4);
  });

  await test.step('reports a tap on a piste', async () => {
    link.show({skier: skierAt(middle)});
    link.moveTo({...camera, zoom: 14.5}, 0);
    await poll(
      () => heard.findLast(({isAtRest}) => isAtRest)?.camera.zoom,
    ).toBe(14.5);
    await click(await centreOf('Your position'));
    await poll(
      () => heard.find(({type}) => type === 'tap')?.feature?.slope?.pisteId,
    ).toBe(slope.pisteId);
  });

  await test.step('shows a route', async () => {
    expect(await pixelsOf('route', inks.route)).toBe(0);
    const {route} = planRoute(pkg, {
      from: top,
      to: foot,
      level: 'expert',
      departAt: winterDayAt('10:00'),
    });
    link.show({
      overlay: overlayScene(pkg, {
        legs: route.legs,
        legsDone: 0,
        selection: null,
      }),
    });
    // On a piste only the route's thin edges have its own colour.
    await poll(() => pixelsOf('route', inks.route)).toBeGreaterThan(40);
  });

  await test.step('may fetch nothing', async () => {
    expect(await run('window.faults')).toEqual([]);
    await run(`void fetch('data:,').catch(() => {})`);
    await poll(() => run('window.faults.length')).toBe(1);
  });
}
