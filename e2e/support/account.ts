import type {Page} from '@playwright/test';
import {expect, press} from './app';

/** From any tab, signs in as someone whom `server.register` made. Ends on Profile. */
export async function signIn(page: Page, {username, password}) {
  await press(page, 'Profile', 'tab');
  await press(page, 'Sign in');
  await page.getByLabel('User name').fill(username);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await press(page, 'Sign in');
  await expect(page.getByRole('button', {name: 'Sign out'})).toBeVisible();
}

/** From any tab, as far as the receipt. */
export async function deleteAccount(page: Page) {
  await press(page, 'Profile', 'tab');
  await press(page, /^Delete account/);
  await press(page, /cannot be undone/, 'checkbox');
  await press(page, 'Delete everything');
}
