import {createIntl, type IntlShape} from '@formatjs/intl';
import Negotiator from 'negotiator';
import de from '../../../messages/de.json';
import es from '../../../messages/es.json';
import fr from '../../../messages/fr.json';
import it from '../../../messages/it.json';

export type PageIntl = IntlShape<string>;

/** English comes first, as the choice for any other language, and stands in the source. */
const CATALOGUES: Record<string, Record<string, string>> = {
  'en-GB': {},
  fr,
  de,
  it,
  es,
};

const INTLS = new Map(
  Object.entries(CATALOGUES).map(([locale, messages]) => [
    locale.slice(0, 2),
    createIntl({locale, defaultLocale: 'en-GB', messages}),
  ]),
);

/** The language that the browser asks for. */
export function intlFor(headers: {'accept-language'?: string}): PageIntl {
  const language = new Negotiator({headers}).language([...INTLS.keys()]);
  return INTLS.get(language ?? 'en')!;
}
