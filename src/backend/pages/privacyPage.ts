import type {About} from '../../shared/contracts/privacy';
import {SERVER_INVENTORY} from '../../shared/privacy/serverInventory';
import type {PersonalCategory} from '../../shared/privacy/terms';
import {LABELS, PURPOSES, RETENTIONS} from '../../shared/privacy/words';
import {html, type Html} from './html';
import {backupNote, page} from './layout';

function hosting(country: string | null): string {
  if (!country) return 'This server has not declared where it is hosted.';
  const name = new Intl.DisplayNames('en', {type: 'region'}).of(country);
  return `Your data is hosted in ${name}, under European law.`;
}

function section({label, retention, fields}: PersonalCategory): Html {
  const rows = Object.values(fields).map(
    field =>
      html`<tr>
        <th scope="row">
          ${LABELS[field.label].defaultMessage}${field.kind === 'secret' && ' (only a hash of it)'}
        </th>
        <td>${PURPOSES[field.purpose].defaultMessage}</td>
      </tr>`,
  );
  return html`<h2>${LABELS[label].defaultMessage}</h2>
    <p class="muted">Kept: ${RETENTIONS[retention].defaultMessage}</p>
    <table class="fields">
      ${rows}
    </table>`;
}

export function privacyPage({hostingCountry, backupDays}: About): Html {
  return page(
    'What we store about you',
    html`<p>
        ${hosting(hostingCountry)} We ask for no e-mail address or phone number,
        keep no history of your positions, and use no advertising or analytics.
        Our logs hold no names, positions or network addresses. On phones, the
        map’s background comes from Google, which sees the area that you view.
      </p>
      <p>
        The map, routes and ski room work without an account. A guest’s SOS call
        or feedback is stored with nothing that says who sent it.
      </p>
      <p>
        With an account, we store the fields below and no others. Profile › My
        data in the app shows their values and exports them. You can
        <a href="/delete-account">delete your account</a> here or in the app.
      </p>
      ${backupNote(backupDays)} ${Object.values(SERVER_INVENTORY).map(section)}`,
  );
}
