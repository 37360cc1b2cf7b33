/** Finds things by name: loosely for a search, strictly where one thing must be meant. */
import {distance} from 'fastest-levenshtein';
import {parseName, type NameWord, type ParsedName} from './names';
import type {TypeWord} from './nameVocabulary';

export interface Known {
  /** Its title, and the name and number that make it up. */
  names: readonly string[];
  /** These count after another thing's own. */
  otherNames?: readonly string[];
  /** Words that find it in a search without being its name, such as its kind. */
  description?: string;
  type?: TypeWord;
}

/** How well a search's words fit, from the best. */
export const FIT = {
  name: 0,
  otherName: 1,
  start: 2,
  wordStart: 3,
  inside: 4,
  misspelt: 5,
} as const;

export interface Hit<Item> {
  item: Item;
  fit: number;
  /** The words say that it is of another type, as "TSD Golf" does of a piste. */
  isOtherType: boolean;
}

interface Entry<Item> {
  item: Item;
  names: ParsedName[];
  otherNames: ParsedName[];
  all: ParsedName[];
  /** Every word that finds it, each after a space. */
  text: string;
  type: TypeWord | undefined;
}

/** Operators and mappers draw the line between these differently. */
const CABINS: (TypeWord | undefined)[] = ['gondola', 'cable'];

function allows(said: TypeWord | null, type: TypeWord | undefined): boolean {
  if (said === null || said === type) return true;
  if (said === 'lift') return type !== undefined && type !== 'piste';
  return CABINS.includes(said) && CABINS.includes(type);
}

/** A list may give the type in a column of its own. */
function withType(query: ParsedName, type?: TypeWord): ParsedName {
  const isVague = !type || type === 'lift';
  return {...query, type: isVague ? (query.type ?? type ?? null) : type};
}

function textOf({words, key, exactKey}: ParsedName): string {
  const each = words.map(({written, meant}) => `${written} ${meant}`);
  return ` ${each.join(' ')} ${key} ${exactKey}`;
}

/** "1" finds piste 12 while it is typed, but not piste 21, and one letter is likewise a word's first. */
function holds(text: string, word: string): boolean {
  return (
    word !== '' && text.includes(/^(\d|.$)/.test(word) ? ` ${word}` : word)
  );
}

function wordsTest(query: ParsedName): (text: string) => boolean {
  const needed = query.words.filter(({meant}) => meant);
  const words: NameWord[] = needed.length > 0 ? needed : query.words;
  return text =>
    words.every(
      ({written, meant}) =>
        holds(text, written) ||
        // "II" stands for 2 alone, not for 20.
        (/^\d/.test(meant) ? text.includes(` ${meant} `) : holds(text, meant)),
    ) || holds(text, query.exactKey);
}

/** Returns a test of whether a text holds every word of the query, for filtering a short list. */
export function nameMatcher(query: string): (text: string) => boolean {
  const parsed = parseName(query);
  if (parsed.words.length === 0) return () => true;
  const test = wordsTest(parsed);
  return text => test(textOf(parseName(text)));
}

function fitOf({names, all, text}: Entry<unknown>, query: ParsedName): number {
  const isSame = ({key, exactKey}: ParsedName): boolean =>
    key === query.key || exactKey === query.exactKey;
  if (names.some(isSame)) return FIT.name;
  if (all.some(isSame)) return FIT.otherName;
  const starts = ({key, exactKey}: ParsedName): boolean =>
    key.startsWith(query.key) || exactKey.startsWith(query.exactKey);
  if (all.some(starts)) return FIT.start;
  const isWordStart = query.words.every(
    ({written, meant}) =>
      text.includes(` ${written}`) || text.includes(` ${meant}`),
  );
  return isWordStart ? FIT.wordStart : FIT.inside;
}

const keyAndWords = ({key, words}: ParsedName): string[] => [
  key,
  ...words.map(({meant}) => meant),
];

const digitsOf = (key: string): string => key.replace(/\D/g, '');

/** How many letters a key of this length may have wrong. */
const slipsAllowed = ({length}: string): number =>
  length < 4 ? 0 : length < 7 ? 1 : 2;

/** A last word or height after a name. A short number is no addition, as it names another thing. */
const ADDED_WORD = /^(.*\p{L}{4})\s+(?:\p{L}{3,}|\d{4})$/u;
const MAX_WORDS_WITH_ADDED = 4;

/** Nobody is sure which letters are doubled in a foreign name. */
const undoubled = (key: string): string => key.replace(/(\D)\1/g, '$1');

export class NameIndex<Item> {
  private entries: Entry<Item>[];

  constructor(items: readonly Item[], know: (item: Item) => Known) {
    const descriptions = new Map<string, string>();
    const parsed = (names: readonly string[]): ParsedName[] =>
      [...new Set(names)].map(parseName).filter(({key}) => key);
    this.entries = items.map(item => {
      const {description = '', type, ...known} = know(item);
      const names = parsed(known.names);
      const otherNames = parsed(known.otherNames ?? []);
      const all = [...names, ...otherNames];
      if (!descriptions.has(description)) {
        descriptions.set(description, textOf(parseName(description)));
      }
      const text = `${all.map(textOf).join('')}${descriptions.get(description)} `;
      return {item, names, otherNames, all, text, type};
    });
  }

  /** An index of some of the items, which parses no name again. */
  only(isKept: (item: Item) => boolean): NameIndex<Item> {
    const part = new NameIndex<Item>([], () => ({names: []}));
    part.entries = this.entries.filter(({item}) => isKept(item));
    return part;
  }

  /** All that a search's words find, in the items' order. Slips of spelling count only where nothing else does. */
  search(typed: string): Hit<Item>[] {
    const query = parseName(typed);
    if (!query.key) return [];
    const test = wordsTest(query);
    const hit = ({item, type}: Entry<Item>, fit: number): Hit<Item> => ({
      item,
      fit,
      isOtherType: !allows(query.type, type),
    });
    const hits = this.entries
      .filter(
        ({text, type}) =>
          test(text) || holds(text, query.key) || query.key === type,
      )
      .map(entry => hit(entry, fitOf(entry, query)));
    if (hits.length > 0) return hits;
    const alike = this.byLikeness(query, slipsAllowed(query.key), keyAndWords);
    if (alike.length > 0) return alike.map(entry => hit(entry, FIT.misspelt));
    // Skiers add what the map leaves out: "Courchevel 1850", "Méribel centre".
    const [, start] = ADDED_WORD.exec(typed.trim()) ?? [];
    return start && !query.type && query.words.length <= MAX_WORDS_WITH_ADDED
      ? this.search(start).map(found => ({...found, fit: FIT.misspelt}))
      : [];
  }

  /** The same, the best fit first. */
  bestFirst(typed: string): Item[] {
    return this.search(typed)
      .sort((a, b) => +a.isOtherType - +b.isOtherType || a.fit - b.fit)
      .map(({item}) => item);
  }

  /** The things that are called so. An exact spelling wins; more than one is left for the caller to refuse. */
  called(typed: string, type?: TypeWord): Item[] {
    const query = withType(parseName(typed), type);
    const isExact = ({exactKey}: ParsedName) => exactKey === query.exactKey;
    const isSame = ({key}: ParsedName) => key === query.key;
    const ofType = this.entries.filter(({type}) => allows(query.type, type));
    const tiers = [
      this.entries.filter(
        entry => allows(type ?? null, entry.type) && entry.names.some(isExact),
      ),
      ofType.filter(({names}) => names.some(isSame)),
      ofType.filter(({otherNames}) => otherNames.some(isSame)),
    ];
    const found = tiers.find(({length}) => length > 0) ?? [];
    const typical = found.filter(({type}) => type === query.type);
    return (typical.length > 0 ? typical : found).map(({item}) => item);
  }

  /** The things whose own name is this one, however each is spelled. */
  namesakes(typed: string, type?: TypeWord): Item[] {
    const query = withType(parseName(typed), type);
    return this.entries
      .filter(
        entry =>
          allows(query.type, entry.type) &&
          entry.names.some(({key}) => key === query.key),
      )
      .map(({item}) => item);
  }

  /**
   * The things whose long name differs by a letter, or that are of the very
   * type given and have one word more: "TK Parei" for "TKE Grande Parei".
   */
  nearlyCalled(typed: string, type?: TypeWord): Item[] {
    const query = withType(parseName(typed), type);
    const wordsOf = ({words}: ParsedName): string[] =>
      words.map(({meant}) => meant).filter(Boolean);
    const wanted = wordsOf(query);
    // Beside a chairlift called Chaux, "TK Chaux" need not be Chaux Longe.
    const isInUse = this.entries.some(({names}) =>
      names.some(({key}) => key === query.key),
    );
    const isLonger = (name: ParsedName): boolean =>
      (!isInUse || wordsOf(name).includes('express')) &&
      wordsOf(name).length === wanted.length + 1 &&
      digitsOf(name.key) === digitsOf(query.key) &&
      wanted.every(word => wordsOf(name).includes(word));
    const isSlip = ({key}: ParsedName): boolean =>
      query.key.length >= 6 &&
      digitsOf(key) === digitsOf(query.key) &&
      // A last letter may tell Loze A from Loze B.
      key.at(-1) === query.key.at(-1) &&
      distance(key, query.key) <= (query.key.length >= 12 ? 2 : 1);
    return this.entries
      .filter(
        entry =>
          (allows(query.type, entry.type) && entry.all.some(isSlip)) ||
          (query.type === entry.type &&
            wanted.length > 0 &&
            entry.all.some(isLonger)),
      )
      .map(({item}) => item);
  }

  /** The things whose names come closest, to suggest where none is called so. */
  nearest(typed: string): Item[] {
    const query = parseName(typed);
    if (!query.key) return [];
    const alike = this.byLikeness(
      query,
      Math.floor(query.key.length / 3),
      ({key}) => [key],
    );
    const overlapping = this.entries.filter(({all}) =>
      all.some(
        ({key}) =>
          Math.min(key.length, query.key.length) > 3 &&
          (key.includes(query.key) || query.key.includes(key)),
      ),
    );
    return [...new Set([...overlapping, ...alike])]
      .map(entry => ({
        item: entry.item,
        slips: Math.min(...entry.all.map(({key}) => distance(key, query.key))),
      }))
      .sort((a, b) => a.slips - b.slips)
      .map(({item}) => item);
  }

  /** A wrong digit is another thing, not a slip. */
  private byLikeness(
    {key}: ParsedName,
    most: number,
    formsOf: (name: ParsedName) => string[],
  ): Entry<Item>[] {
    const single = undoubled(key);
    const isLike = (other: string): boolean =>
      Math.abs(other.length - key.length) <= most + 1 &&
      digitsOf(other) === digitsOf(key) &&
      (distance(other, key) <= most || undoubled(other) === single);
    return this.entries.filter(({all}) =>
      all.some(name => formsOf(name).some(isLike)),
    );
  }
}
