import {createIntl, createIntlCache, type IntlShape} from 'react-intl';
import * as v from 'valibot';
import {createStore, type StoreApi} from 'zustand';
import de from '../../../../messages/de.json';
import es from '../../../../messages/es.json';
import fr from '../../../../messages/fr.json';
import it from '../../../../messages/it.json';
import {LANGUAGES, type LanguageCode} from '../../wording/languages';
import type {DeviceStores} from './deviceStores';

// English stands beside the components.
const CATALOGUES: Record<LanguageCode, Record<string, string>> = {
  en: {},
  fr,
  de,
  it,
  es,
};

/** Bare `en` would write dates the American way. */
const ENGLISH = 'en-GB';

export interface Language {
  /** Null follows the device. */
  choice: StoreApi<{chosen: LanguageCode | null}>;
  /** For words spoken or notified while no screen is mounted. */
  store: StoreApi<{intl: IntlShape}>;
  choose(language: LanguageCode | null): void;
}

function deviceLanguage(locales: string[]): LanguageCode {
  const bases = locales.map(locale => locale.toLowerCase().split('-')[0]);
  return bases.find(base => v.is(v.picklist(LANGUAGES), base)) ?? 'en';
}

export function createLanguage(
  stores: DeviceStores,
  deviceLocales: () => string[],
): Language {
  const choice = stores.open<{chosen: LanguageCode | null}>({
    key: 'language',
    version: 1,
    schema: v.object({chosen: v.nullable(v.picklist(LANGUAGES))}),
    initial: {chosen: null},
  });
  const cache = createIntlCache();
  const current = (): {intl: IntlShape} => {
    const code = choice.getState().chosen ?? deviceLanguage(deviceLocales());
    const locale = code === 'en' ? ENGLISH : code;
    const messages = CATALOGUES[code];
    return {
      intl: createIntl({locale, defaultLocale: ENGLISH, messages}, cache),
    };
  };
  const store = createStore(current);
  choice.subscribe(() => store.setState(current()));
  return {choice, store, choose: chosen => choice.setState({chosen})};
}
