import {defineMessages} from '../../shared/text/messages';
import {html, Html} from './html';
import type {PageIntl} from './language';

// prettier-ignore
const m = defineMessages({
  privacy: {id: 'page.privacy', defaultMessage: 'Privacy'},
  backups: {id: 'page.backups', defaultMessage: 'Deletion erases your data from our database at once. The database’s own log files and backups age out within {days, plural, one {# day} other {# days}}. To keep a restored backup from bringing you back, we hold a one-way hash of your account number until those backups are gone.'},
});

/** The app's colours, under the app's names. A test keeps the two alike. */
export const PAGE_COLOURS = {
  ground: '#FFFFFF',
  panel: '#F1F2F6',
  divider: '#E4E5EB',
  fieldBorder: '#85879A',
  text: '#1C1D26',
  muted: '#595B66',
  onFill: '#FFFFFF',
  action: '#0066FF',
  actionText: '#0057DB',
  brand: '#050F77',
  danger: '#D0002F',
  dangerTint: '#FFF0F2',
};

const colour = PAGE_COLOURS;

const STYLE = new Html(`<style>
* { box-sizing: border-box; }
body { margin: 0; background: ${colour.ground}; color: ${colour.text}; font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
header { background: ${colour.brand}; }
nav, main { max-width: 40rem; margin: 0 auto; padding: 0 20px; }
nav { display: flex; flex-wrap: wrap; column-gap: 20px; align-items: center; }
nav a { padding: 16px 0; color: ${colour.onFill}; }
nav a:first-child { margin-right: auto; font-size: 1.25rem; font-weight: 600; text-decoration: none; }
main { padding-bottom: 48px; }
h1 { margin: 28px 0 12px; font-size: 1.75rem; line-height: 1.2; }
h2 { margin: 32px 0 4px; font-size: 1.25rem; }
a { color: ${colour.actionText}; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 8px 0; border-bottom: 1px solid ${colour.divider}; text-align: left; vertical-align: top; }
th { padding-right: 16px; font-weight: 500; }
label { display: block; margin-top: 16px; font-weight: 600; }
input { font: inherit; }
.fields th { width: 42%; }
.fields td, .muted { color: ${colour.muted}; }
.muted { margin: 4px 0; }
.count { text-align: right; white-space: nowrap; }
.field { display: block; width: 100%; min-height: 52px; margin-top: 4px; padding: 0 12px; border: 2px solid ${colour.fieldBorder}; border-radius: 5px; font-weight: 400; }
.tick { display: flex; gap: 12px; align-items: center; min-height: 48px; font-weight: 400; }
.tick input { flex: none; width: 24px; height: 24px; accent-color: ${colour.danger}; }
.button { display: block; width: 100%; margin: 20px 0; padding: 14px 30px; border: 2px solid transparent; border-radius: 30px; background: ${colour.action}; color: ${colour.onFill}; font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
.button:active { opacity: 0.8; }
.button.outlined { border-color: ${colour.fieldBorder}; background: none; color: ${colour.actionText}; }
.button.danger { background: ${colour.danger}; }
.note, .problem { padding: 12px 16px; border-radius: 10px; background: ${colour.panel}; }
.problem { background: ${colour.dangerTint}; color: ${colour.danger}; }
</style>`);

/** A whole page that needs no script, font or image. */
export function page(intl: PageIntl, title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="${intl.locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} – Ski Guide</title>
        <link rel="icon" href="data:," />
        ${STYLE}
      </head>
      <body>
        <header>
          <nav>
            <a href="/">Ski Guide</a>
            <a href="/privacy">${intl.formatMessage(m.privacy)}</a>
          </nav>
        </header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}

export function backupNote(intl: PageIntl, days: number): Html {
  return html`<p class="note">${intl.formatMessage(m.backups, {days})}</p>`;
}
