export const LANGUAGES = ['en', 'fr', 'de', 'it', 'es'] as const;
export type LanguageCode = (typeof LANGUAGES)[number];

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<LanguageCode, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  es: 'Español',
};
