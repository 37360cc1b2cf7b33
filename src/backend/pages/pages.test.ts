import {serverPerTest} from '../../../testing/server/harness';
import {colours} from '../../frontend/lib/theme';
import {SERVER_INVENTORY} from '../../shared/privacy/serverInventory';
import {LABELS} from '../../shared/privacy/words';
import {PAGE_COLOURS} from './layout';

const server = serverPerTest();

async function submit(path, fields) {
  const {status, body} = await server.call('POST', path, {
    body: String(new URLSearchParams(fields)),
    headers: {'content-type': 'application/x-www-form-urlencoded'},
  });
  return {status, page: String(body)};
}

it('deletes an account on the web after a sign-in and a confirmation', async () => {
  const anna = await server.register('<script>Anna');
  const {username, password} = anna;
  const {page} = await submit('/delete-account', {username, password});
  expect(page).toContain('&#60;script&#62;Anna');
  expect(page).not.toContain('<script');
  const exported = JSON.parse(atob(/base64,([^"]+)/.exec(page)[1]));
  expect(exported).toMatchObject({
    formatVersion: 1,
    server: {account: [anna.user]},
    phone: null,
    legend: {server: {account: {label: 'Account'}}},
  });
  await server.ask('getMe', anna);

  const erasureKey = /name="erasureKey" value="([^"]+)"/.exec(page)[1];
  const confirm = () => submit('/delete-account/confirm', {erasureKey});
  expect((await confirm()).page).toContain(
    'We erased this on 12 January 2027 at 09:00 UTC',
  );
  expect((await server.dump()).tables.users).toEqual([]);
  expect((await confirm()).page).toContain('already been erased');
});

it('keeps the typed name after a wrong password, and shares the API’s limit on guessing', async () => {
  const {username, password} = await server.register();
  for (let guess = 0; guess < 10; guess++) {
    expect(
      await submit('/delete-account', {username, password: 'wrong'}),
    ).toEqual({
      status: 401,
      page: expect.stringContaining(`value="${username}"`),
    });
  }
  expect(
    (await server.attempt('login', null, {body: {username, password}})).code,
  ).toBe('rate_limited');
  expect(
    (await submit('/delete-account', {username: '"><b>'})).page,
  ).not.toContain('<b>');
});

it('lists the whole inventory and the hosting country on the privacy page', async () => {
  const page = String(await server.must('GET', '/privacy'));
  expect(page).toContain('hosted in France');
  for (const {label, fields} of Object.values(SERVER_INVENTORY)) {
    expect(page).toContain(`<h2>${LABELS[label].defaultMessage}</h2>`);
    for (const field of Object.values(fields))
      expect(page).toContain(LABELS[field.label].defaultMessage);
  }
});

it('says which secrets are hashed and which are encrypted', async () => {
  const page = String(await server.must('GET', '/privacy'));
  expect(page).toContain('Password (only a hash of it)');
  expect(page).toContain('Copy locked by your password (encrypted)');
});

it.each([
  ['de-CH, en;q=0.8', 'de', 'Benutzername'],
  ['nl, fr;q=0.5, it;q=0.7', 'it', 'Nome utente'],
  ['ja', 'en-GB', 'User name'],
  [';;=,', 'en-GB', 'User name'],
])('answers a browser that asks for %s', async (languages, lang, words) => {
  for (const path of ['/privacy', '/delete-account']) {
    const headers = {'accept-language': languages};
    const page = String(await server.must('GET', path, {headers}));
    expect(page).toContain(`<html lang="${lang}">`);
    expect(page).toContain(words);
  }
});

it('forgives a slash at the end of an address', async () => {
  expect(await server.call('GET', '/delete-account/')).toMatchObject({
    status: 302,
    headers: {location: '/delete-account'},
  });
});

it('uses the app’s colours', () => {
  expect(colours).toMatchObject(PAGE_COLOURS);
});
