import type {About} from '../../shared/contracts/privacy';
import {SERVER_INVENTORY} from '../../shared/privacy/serverInventory';
import type {PersonalCategory, PersonalField} from '../../shared/privacy/terms';
import {LABELS, PURPOSES, RETENTIONS} from '../../shared/privacy/words';
import {defineMessages} from '../../shared/text/messages';
import {html, type Html} from './html';
import type {PageIntl} from './language';
import {backupNote, page} from './layout';

// prettier-ignore
const m = defineMessages({
  title: {id: 'privacyPage.title', defaultMessage: 'What we store about you'},
  undeclared: {id: 'privacyPage.undeclared', defaultMessage: 'This server has not declared where it is hosted.'},
  hosted: {id: 'privacyPage.hosted', defaultMessage: 'Your data is hosted in {country}, under European law.'},
  little: {id: 'privacyPage.little', defaultMessage: 'We ask for no e-mail address or phone number, keep no history of your positions, and use no advertising or analytics. Our logs hold no names, positions or network addresses. On phones, the map’s background comes from Google, which sees the area that you view.'},
  guests: {id: 'privacyPage.guests', defaultMessage: 'The map, routes and ski room work without an account. A guest’s SOS call or feedback is stored with nothing that says who sent it.'},
  guesses: {id: 'privacyPage.guesses', defaultMessage: 'To stop guessing, we count wrong passwords and codes for an hour at most, under a hash of the user name and a partial hash of the network address.'},
  fields: {id: 'privacyPage.fields', defaultMessage: 'With an account, we store the fields below and no others. Profile › My data in the app shows their values and exports them.'},
  delete: {id: 'privacyPage.delete', defaultMessage: 'Delete your account here, without the app'},
  kept: {id: 'privacyPage.kept', defaultMessage: 'Kept: {retention}'},
  hashed: {id: 'privacyPage.hashed', defaultMessage: '{label} (only a hash of it)'},
  encrypted: {id: 'privacyPage.encrypted', defaultMessage: '{label} (encrypted)'},
});

function hosting(
  {formatMessage, formatDisplayName}: PageIntl,
  code: string | null,
): string {
  if (!code) return formatMessage(m.undeclared);
  return formatMessage(m.hosted, {
    country: formatDisplayName(code, {type: 'region'}),
  });
}

function fieldName({formatMessage}: PageIntl, field: PersonalField): string {
  const label = formatMessage(LABELS[field.label]);
  if (field.kind !== 'secret') return label;
  return formatMessage(field.isEncrypted ? m.encrypted : m.hashed, {label});
}

function section(
  intl: PageIntl,
  {label, retention, fields}: PersonalCategory,
): Html {
  const {formatMessage} = intl;
  const rows = Object.values(fields).map(
    field =>
      html`<tr>
        <th scope="row">${fieldName(intl, field)}</th>
        <td>${formatMessage(PURPOSES[field.purpose])}</td>
      </tr>`,
  );
  const kept = formatMessage(m.kept, {
    retention: formatMessage(RETENTIONS[retention]),
  });
  return html`<h2>${formatMessage(LABELS[label])}</h2>
    <p class="muted">${kept}</p>
    <table class="fields">
      ${rows}
    </table>`;
}

export function privacyPage(
  intl: PageIntl,
  {hostingCountry, backupDays}: About,
): Html {
  const {formatMessage} = intl;
  return page(
    intl,
    formatMessage(m.title),
    html`<p>${hosting(intl, hostingCountry)} ${formatMessage(m.little)}</p>
      <p>${formatMessage(m.guests)} ${formatMessage(m.guesses)}</p>
      <p>${formatMessage(m.fields)}</p>
      <p><a href="/delete-account">${formatMessage(m.delete)}</a></p>
      ${backupNote(intl, backupDays)}
      ${Object.values(SERVER_INVENTORY).map(each => section(intl, each))}`,
  );
}
