import type {User} from '../../shared/contracts/accounts';
import type {ApiError, ErrorCode} from '../../shared/contracts/errors';
import {exportDocument} from '../../shared/contracts/exportDocument';
import type {
  DataCounts,
  ErasureReceipt,
  MyData,
} from '../../shared/contracts/privacy';
import {
  byCategory,
  SERVER_CATEGORIES,
  SERVER_INVENTORY,
} from '../../shared/privacy/serverInventory';
import {LABELS} from '../../shared/privacy/words';
import {defineMessages, type Message} from '../../shared/text/messages';
import {html, type Html} from './html';
import type {PageIntl} from './language';
import {backupNote, page} from './layout';

// prettier-ignore
const m = defineMessages({
  title: {id: 'deletionPage.title', defaultMessage: 'Delete your account'},
  intro: {id: 'deletionPage.intro', defaultMessage: 'Sign in to see what we hold. Nothing is deleted until you confirm on the next page.'},
  signIn: {id: 'deletionPage.signIn', defaultMessage: 'Sign in'},
  forgot: {id: 'deletionPage.forgot', defaultMessage: 'Forgot your password? Set a new one with your recovery code in the app, which also runs in this browser.'},
  openApp: {id: 'deletionPage.openApp', defaultMessage: 'Open the app'},
  question: {id: 'deletionPage.question', defaultMessage: 'Delete the account “{username}”?'},
  effect: {id: 'deletionPage.effect', defaultMessage: 'All of this is erased at once. Every phone is signed out, and {displayName} disappears from your friends’ lists and maps.'},
  download: {id: 'deletionPage.download', defaultMessage: 'Download my data first'},
  understood: {id: 'deletionPage.understood', defaultMessage: 'I understand that this cannot be undone.'},
  confirm: {id: 'deletionPage.confirm', defaultMessage: 'Delete my account'},
  done: {id: 'deletionPage.done', defaultMessage: 'Your account is deleted'},
  erased: {id: 'deletionPage.erased', defaultMessage: 'We erased this on {date} at {time} UTC:'},
  gone: {id: 'deletionPage.gone', defaultMessage: 'It had already been erased, and nothing is left.'},
  phones: {id: 'deletionPage.phones', defaultMessage: 'A phone that is offline now wipes its own copy if the app is opened online within {days, plural, one {# day} other {# days}}. Otherwise, uninstall the app.'},
  wrong: {id: 'deletionPage.wrong', defaultMessage: 'The user name or password is wrong.'},
  wait: {id: 'deletionPage.wait', defaultMessage: 'Too many attempts. Try again in {minutes, plural, one {# minute} other {# minutes}}.'},
  replaced: {id: 'deletionPage.replaced', defaultMessage: 'The password was changed meanwhile, so nothing was deleted. Sign in again.'},
  failed: {id: 'deletionPage.failed', defaultMessage: 'Something went wrong. Try again.'},
});

const PROBLEMS: Partial<Record<ErrorCode, Message>> = {
  wrong_credentials: m.wrong,
  rate_limited: m.wait,
  erasure_key_replaced: m.replaced,
};

function countsTable(
  {formatMessage, formatNumber}: PageIntl,
  counts: DataCounts,
): Html {
  const rows = SERVER_CATEGORIES.filter(category => counts[category] > 0).map(
    category =>
      html`<tr>
        <th scope="row">
          ${formatMessage(LABELS[SERVER_INVENTORY[category].label])}
        </th>
        <td class="count">${formatNumber(counts[category])}</td>
      </tr>`,
  );
  return html`<table>
    ${rows}
  </table>`;
}

export function signInPage(
  intl: PageIntl,
  username = '',
  refusal?: ApiError,
): Html {
  const {formatMessage} = intl;
  const minutes = Math.ceil((refusal?.retryAfterS ?? 1) / 60);
  const problem =
    refusal && formatMessage(PROBLEMS[refusal.code] ?? m.failed, {minutes});
  return page(
    intl,
    formatMessage(m.title),
    html`<p>${formatMessage(m.intro)}</p>
      ${problem && html`<p class="problem" role="alert">${problem}</p>`}
      <form method="post" action="/delete-account">
        <label>
          ${formatMessage(LABELS.userName)}
          <input
            class="field"
            name="username"
            value="${username}"
            autocomplete="username"
            autocapitalize="none"
            required />
        </label>
        <label>
          ${formatMessage(LABELS.password)}
          <input
            class="field"
            name="password"
            type="password"
            autocomplete="current-password"
            required />
        </label>
        <button class="button">${formatMessage(m.signIn)}</button>
      </form>
      <p class="muted">
        ${formatMessage(m.forgot)} <a href="/">${formatMessage(m.openApp)}</a>
      </p>`,
  );
}

/** The export travels inside the page, so the visitor needs no session. */
export function confirmationPage(
  intl: PageIntl,
  {username, displayName}: Pick<User, 'username' | 'displayName'>,
  myData: MyData,
  erasureKey: string,
): Html {
  const {formatMessage} = intl;
  const document = exportDocument(myData, null, Date.parse(myData.exportedAt));
  const file = Buffer.from(JSON.stringify(document, null, 2)).toString(
    'base64',
  );
  return page(
    intl,
    formatMessage(m.question, {username}),
    html`<p>${formatMessage(m.effect, {displayName})}</p>
      ${countsTable(
        intl,
        byCategory(category => myData.data[category].length),
      )}
      <a
        class="button outlined"
        download="ski-guide-my-data.json"
        href="data:application/json;base64,${file}">
        ${formatMessage(m.download)}
      </a>
      <form method="post" action="/delete-account/confirm">
        <input type="hidden" name="erasureKey" value="${erasureKey}" />
        <label class="tick">
          <input type="checkbox" required />
          ${formatMessage(m.understood)}
        </label>
        <button class="button danger">${formatMessage(m.confirm)}</button>
      </form>
      ${backupNote(intl, myData.backupDays)}`,
  );
}

export function receiptPage(
  intl: PageIntl,
  {status, at, erased, backupDays: days}: ErasureReceipt,
): Html {
  const {formatMessage} = intl;
  const date = intl.formatDate(at, {dateStyle: 'long', timeZone: 'UTC'});
  const outcome =
    status === 'erased'
      ? html`<p>${formatMessage(m.erased, {date, time: at.slice(11, 16)})}</p>
          ${countsTable(intl, erased)}`
      : html`<p>${formatMessage(m.gone)}</p>`;
  return page(
    intl,
    formatMessage(m.done),
    html`${outcome}
      <p>${formatMessage(m.phones, {days})}</p>
      ${backupNote(intl, days)}`,
  );
}
