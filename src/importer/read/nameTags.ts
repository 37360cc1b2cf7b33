import {parseName} from '../../shared/text/names';
import {valuesOf, type Tags} from './mapData';

/** A thing's title, and the other names by which it is found. */
export interface Names {
  name: string;
  otherNames: string[];
}

/** `name:it`, `alt_name` or `piste:name:de`, but not `name:etymology`. */
const NAME_KEY =
  /^(piste:)?((alt|loc|official|short|old|reg|nat|int)_)?name(:[a-z]{2,3}(-\w+)?)?$/;

/** A summit is named in a hundred languages, most of them in scripts that the app's users do not type. */
const LATIN = /^[^\u0370-\u1dff\u2e80-\uffff]*$/;
const MAX_OTHER_NAMES = 12;
const APP_LANGUAGE = /:(en|fr|de|it|es)$/;

/** Every name that the tags give: `name`, its translations, then the rest. */
export function namesInTags(tags: Tags): string[] {
  const rank = (key: string): number =>
    2 * Number(key.includes('_')) +
    Number(key.includes('name:') && !APP_LANGUAGE.test(key));
  const others = Object.keys(tags)
    .filter(key => key !== 'name' && NAME_KEY.test(key))
    .sort()
    .sort((a, b) => rank(a) - rank(b))
    .flatMap(key => valuesOf(tags[key]))
    .filter(name => name && LATIN.test(name));
  return tags.name ? [tags.name, ...others] : others;
}

/** The first is the title. Of the rest, each spelling is kept once. */
export function titleAndOthers(names: readonly string[]): Names {
  const seen = new Set<string>();
  const [name = '', ...otherNames] = names.filter(each => {
    const {exactKey} = parseName(each);
    return each && !seen.has(exactKey) && seen.add(exactKey);
  });
  return {name, otherNames: otherNames.slice(0, MAX_OTHER_NAMES)};
}

/**
 * Where two languages are spoken, `name` joins both: "Standseilbahn Raschötz -
 * Funicolare Rasciesa". The title is then the first. "Furi - Trockener Steg"
 * is one name, which shows in that no part of it is also given alone.
 */
export function inOneLanguage(names: readonly string[]): Names {
  const [first = '', ...rest] = names;
  const parts = first.split(/ [-–/] /);
  const isJoined = parts.length > 1 && parts.some(part => rest.includes(part));
  return titleAndOthers(isJoined ? [...parts, ...rest, first] : names);
}
