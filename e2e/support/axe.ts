import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {expect} from './app';

/** Fails on any serious or critical finding. */
export async function expectAccessible(page: Page) {
  const {violations} = await new AxeBuilder({page})
    // The app has no frames, which the default mode opens a second page for.
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  const grave = violations.filter(({impact}) =>
    ['serious', 'critical'].includes(impact),
  );
  expect(grave.map(({id, nodes}) => [id, nodes[0].html])).toEqual([]);
}
