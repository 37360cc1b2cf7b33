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
import {html, type Html} from './html';
import {backupNote, page} from './layout';

function countsTable(counts: DataCounts): Html {
  const rows = SERVER_CATEGORIES.filter(category => counts[category] > 0).map(
    category =>
      html`<tr>
        <th scope="row">
          ${LABELS[SERVER_INVENTORY[category].label].defaultMessage}
        </th>
        <td class="count">${counts[category]}</td>
      </tr>`,
  );
  return html`<table>
    ${rows}
  </table>`;
}

export function signInPage(username = '', problem?: string): Html {
  return page(
    'Delete your account',
    html`<p>
        Sign in to see what we hold. Nothing is deleted until you confirm on the
        next page.
      </p>
      ${problem && html`<p class="problem" role="alert">${problem}</p>`}
      <form method="post" action="/delete-account">
        <label>
          User name
          <input
            class="field"
            name="username"
            value="${username}"
            autocomplete="username"
            autocapitalize="none"
            required />
        </label>
        <label>
          Password
          <input
            class="field"
            name="password"
            type="password"
            autocomplete="current-password"
            required />
        </label>
        <button class="button">Sign in</button>
      </form>
      <p class="muted">
        Forgot your password? Set a new one with your recovery code in
        <a href="/">the app</a>, which also runs in this browser.
      </p>`,
  );
}

/** The export travels inside the page, so the visitor needs no session. */
export function confirmationPage(
  displayName: string,
  myData: MyData,
  erasureKey: string,
): Html {
  const file = Buffer.from(JSON.stringify(myData, null, 2)).toString('base64');
  return page(
    `Delete ${displayName}’s account?`,
    html`<p>
        All of this is erased at once. Every phone is signed out, and you
        disappear from your friends’ lists and maps.
      </p>
      ${countsTable(byCategory(category => myData.data[category].length))}
      <a
        class="button outlined"
        download="ski-guide-my-data.json"
        href="data:application/json;base64,${file}">
        Download my data first
      </a>
      <form method="post" action="/delete-account/confirm">
        <input type="hidden" name="erasureKey" value="${erasureKey}" />
        <label class="tick">
          <input type="checkbox" required />
          I understand that this cannot be undone.
        </label>
        <button class="button danger">Delete my account</button>
      </form>
      ${backupNote(myData.backupDays)}`,
  );
}

export function receiptPage(receipt: ErasureReceipt): Html {
  const when = `${receipt.at.slice(0, 10)} at ${receipt.at.slice(11, 16)} UTC`;
  return page(
    'Your account is deleted',
    html`${
        receipt.status === 'erased'
          ? html`<p>We erased this on ${when}:</p>
              ${countsTable(receipt.erased)}`
          : html`<p>It had already been erased, and nothing is left.</p>`
      }
      <p>
        A phone that is offline now wipes its own copy if the app is opened
        online within ${receipt.backupDays} days. Otherwise, uninstall the app.
      </p>
      ${backupNote(receipt.backupDays)}`,
  );
}
