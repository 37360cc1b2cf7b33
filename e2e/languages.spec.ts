import de from '../messages/de.json';
import {LANDMARKS} from '../src/importer/practice/landmarks';
import {CHAMOIS, registerSkiers} from '../testing/social';
import {expect, moveTo, press, test} from './support/app';
import {expectAccessible} from './support/axe';
import {recordLinks} from './support/sos';

test.use({
  paintsMap: false,
  locale: 'de-AT',
  viewport: {width: 360, height: 640},
});

/** Words that are off the side of the page, broken over two lines or cut short. It runs in the page. */
function misfits() {
  const scrollsSideways = element =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      scrollsSideways(element.parentElement));
  const width = document.documentElement.clientWidth;
  const found = document.documentElement.scrollWidth > width ? ['page'] : [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode;
    const holder = text.parentElement;
    if (!holder.checkVisibility() || holder.closest('[aria-hidden=true]'))
      continue;
    if (holder.scrollWidth > holder.clientWidth + 1) found.push(text.data);
    for (const {0: word, index} of text.data.matchAll(/\p{L}+/gu)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const {left, right} = range.getBoundingClientRect();
      const isOutside = (left < 0 || right > width) && !scrollsSideways(holder);
      if (isOutside || range.getClientRects().length > 1) found.push(word);
    }
  }
  return found;
}

test('every screen fits a small phone and is accessible in German at 200% text', async ({
  page,
  context,
  server,
}) => {
  await recordLinks(page);
  const devTools = await context.newCDPSession(page);
  await devTools.send('Page.setFontSizes', {fontSizes: {standard: 32}});
  await context.grantPermissions(['geolocation']);
  await moveTo(page, LANDMARKS.blueStart);

  const tap = (id, role = 'button') => press(page, de[id], role);
  const tapRow = id => press(page, new RegExp(`^${de[id]}`));
  const back = () => tap('page.back');
  /** Checks the screen or sheet that shows these words. */
  const check = id =>
    test.step(id, async () => {
      await expect(
        page.getByText(de[id]).filter({visible: true}).first(),
      ).toBeVisible();
      // A sheet may still be sliding over other words.
      await expect(async () => {
        expect(await page.evaluate(misfits)).toEqual([]);
        await expectAccessible(page);
      }).toPass({timeout: 30_000});
    });

  await page.goto('/');
  await check('welcome.tagline');
  await expect(page.getByText(de['welcome.map'])).toHaveCSS(
    'font-size',
    '32px',
  );
  await tap('welcome.start');
  await tap('common.continue');
  await check('onboarding.levelTitle');
  await tap('common.continue');
  await tap('onboarding.allow');
  await check('resortPicker.title');
  await press(page, new RegExp(de['resortRow.here']));

  await check('map.nearby');
  await expect(
    page.getByLabel(`Karte von ${de['resort.practice']}`).first(),
  ).toBeAttached();
  await tap('map.search');
  await check('mapSearch.startText');
  await back();
  await tap('map.nearby');
  await check('nearby.quickestTag');
  await page
    .getByRole('button', {name: /^Route zu/})
    .first()
    .click();
  await check('builder.guide');
  await press(page, /^Ziel: /);
  await check('endChooser.places');
  await back();
  await tap('builder.guide');
  await check('guidance.stop');
  await tap('guidance.stopName');

  await tap('tabs.skiRoom', 'tab');
  await tap('skiRoom.addHere');
  await check('newPoint.title');
  await tap('common.save');
  await tapRow('skiRoom.itineraries');
  await check('itineraries.none');
  await back();

  await tap('tabs.profile', 'tab');
  await tap('signIn.signIn');
  await check('signIn.forgot');
  await tap('signIn.forgot');
  await check('recover.text');
  await back();
  await tap('signIn.register');
  await check('register.usernameHint');
  const account = {username: 'ana', password: 'frischer Pulver'};
  for (const [field, text] of Object.entries({displayName: 'Ana', ...account}))
    await page
      .getByRole('textbox', {name: de[`accountFields.${field}`], exact: true})
      .fill(text);
  await tap('signIn.register');
  await check('recoveryCode.once');
  await tap('recoveryCode.noted', 'checkbox');
  await tap('common.continue');

  const ana = await server.must('POST', '/auth/login', {body: account});
  const [ben, cleo] = await registerSkiers(server, 'Maximilian', 'Cleo');
  await server.befriend(ana, ben);
  await ben.moveTo(LANDMARKS.belvedere);
  await ben.report(CHAMOIS, 'icy');
  await cleo.ask(ana);

  await tap('tabs.friends', 'tab');
  await check('requests.asks');
  await tap('friends.add');
  await check('inviteCard.text');
  await back();

  await tap('tabs.reports', 'tab');
  await check('report.stillTrue');
  await tap('reports.new');
  await check('postingRules.seen');
  await tap('postingRules.accept');
  await check('targetChooser.title');
  await press(page, /^1 Chamois/);
  await check('reportForm.condition');
  await back();

  await tap('tabs.profile', 'tab');
  await check('signOut.action');
  for (const [row, words] of [
    ['profile.blocked', 'blocked.none'],
    ['feedback.title', 'feedback.asUser'],
    ['privacy.title', 'privacy.lead'],
    ['privacy.myData', 'privacy.onServer'],
  ]) {
    await tapRow(row);
    await check(words);
    await back();
  }
  await tapRow('language.title');
  await check('language.title');
  await tap('sheet.close');
  await press(page, de['deletion.row'].replace('{username}', account.username));
  await check('privacy.onServer');
  await tap('sheet.close');

  await tap('sosButton.name');
  await tap('sosButton.instead');
  await check('sos.position');
});
