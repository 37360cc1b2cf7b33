import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {launchOptions} from './scripts/launch/chromium.mjs';

export default defineConfig({
  testDir: 'e2e',
  projects: [
    {name: 'app', testIgnore: 'relief/**'},
    {name: 'relief', testDir: 'e2e/relief'},
  ],
  outputDir: process.env.SKI_GUIDE_TEST_OUTPUT ?? 'test-results',
  // Without a graphics card the map is drawn by the processor, which takes two cores a browser.
  workers: Math.max(1, Math.floor(availableParallelism() / 2)),
  timeout: 180_000,
  expect: {timeout: 30_000},
  forbidOnly: true,
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
});
