/**
 * The one comparison of names, for the app, the importer, the server and the
 * commands. Case, accents and their spelled forms, spaces, punctuation,
 * articles, abbreviations, Roman numerals, and words for a lift's type or size
 * do not matter.
 */
import {foldText} from './fold';
import {
  BUILD_WORDS,
  NUMBERING_WORDS,
  ROMAN_NUMERALS,
  SEAT_WORDS,
  SMALL_WORDS,
  SPELLINGS,
  TYPE_CODES,
  TYPE_ENDING,
  TYPE_PHRASES,
  TYPE_WORDS,
  type TypeWord,
} from './nameVocabulary';

export interface NameWord {
  /** As written, folded. */
  written: string;
  /** What is compared. Empty for a word that does not matter. */
  meant: string;
}

export interface ParsedName {
  words: NameWord[];
  /** Equal for two spellings of one name. */
  key: string;
  /** Equal where two names differ only in case, accents, spaces and punctuation. */
  exactKey: string;
  /** What the name says the thing is, as "TSD" says a chairlift. */
  type: TypeWord | null;
}

const isNumber = (word = ''): boolean => /^\d/.test(word);

/** ü, ue and u are one letter, and likewise ä and ö. */
const withPlainVowels = (text: string): string =>
  text.replace(/([aou])e+/g, '$1');

/** Only two numbers need the space between them. */
const closedUp = (words: string[]): string =>
  withPlainVowels(words.join(' ').replace(/(\d) (?=\d)| /g, keepNumbersApart));

const keepNumbersApart = (found: string, digit?: string): string =>
  digit ? found : '';

function typeOf(word = ''): TypeWord | undefined {
  const code = /^\d{0,2}([a-z]+)\d{0,2}$/.exec(word)?.[1];
  return TYPE_WORDS.get(word) ?? (code ? TYPE_CODES.get(code) : undefined);
}

function isSize(words: string[], at: number): boolean {
  const [before, word = '', after] = [words[at - 1], words[at], words[at + 1]];
  if (SEAT_WORDS.test(word)) return isNumber(before);
  if (/^([2-8]|1[0-6])er$/.test(word) || BUILD_WORDS.test(word)) return true;
  if (!/^([2-8]|1[0-6])$/.test(word) || after === undefined) return false;
  // "8 EUB Nasserein" has a size, and "Salvenbahn 2 EUB" a section.
  const isFirst = !words.slice(0, at).some(each => /\D\D/.test(each));
  const code = TYPE_CODES.get(isFirst ? after : (before ?? ''));
  return SEAT_WORDS.test(after) || code === 'chair' || code === 'gondola';
}

function isFiller(words: string[], at: number): boolean {
  const [before, word = '', after] = [words[at - 1], words[at], words[at + 1]];
  if (NUMBERING_WORDS.test(word)) {
    return isNumber(after) || (word.length > 2 && isNumber(before));
  }
  // A last word is never an article, and the d of "60 d" is none.
  if (after === undefined) return false;
  const isElided = /^[ld]$/.test(word) && /^[aeiouyh]/.test(after);
  return SMALL_WORDS.has(word) || (isElided && !isNumber(before));
}

export function parseName(name: string): ParsedName {
  const folded = foldText(name);
  const written = folded
    .replace(TYPE_PHRASES, '$1$2$3$4$5$6$7$8$9$10$11$12')
    .split(' ')
    .filter(Boolean);
  let type: TypeWord | null = null;
  const note = (found: TypeWord): void => {
    if (type === null || type === 'lift') type = found;
  };
  const words = written.map((word, at): NameWord => {
    const [, stem, ending = ''] = TYPE_ENDING.exec(word) ?? [];
    const whole = typeOf(word);
    if (whole || stem) note(whole ?? TYPE_WORDS.get(ending) ?? 'lift');
    const numeral = at > 0 ? ROMAN_NUMERALS.indexOf(word) + 1 : 0;
    const meant =
      whole || isSize(written, at) || isFiller(written, at)
        ? ''
        : (stem ?? SPELLINGS.get(word) ?? String(numeral || word));
    return {written: withPlainVowels(word), meant: withPlainVowels(meant)};
  });

  const meant = words.map(word => word.meant).filter(Boolean);
  const exactKey = closedUp([folded]);
  // "Tapis 2" has nothing but its type to tell it from piste 2.
  const needsType =
    type !== null &&
    type !== 'piste' &&
    meant.every(word => isNumber(word) || word.length === 1);
  const key = closedUp(needsType ? [type ?? '', ...meant] : meant) || exactKey;
  return {words, key, exactKey, type};
}

/** Equal for two spellings of one name or number, and empty only where there is no letter or digit. */
export function nameKey(name: string): string {
  return parseName(name).key;
}
