import type {Tags} from './mapData';

/** The place's own first, then those of whoever runs it. */
const PHONE_KEYS = [
  /^(contact:)?(tele)?phone$/,
  /^(contact:)?mobile$|^(contact:)?phone:|^(reservation|emergency):phone$/,
  /^operator:phone$/,
];
const WEBSITE_KEYS = [
  /^(contact:)?(website|url)$/,
  /^(contact:)?website:([a-z]{2}|official)$/,
  /^operator:website$/,
];

/** The first phone and website among the tags that can be read. */
export function contactOf(tags: Tags): {
  phone: string | null;
  website: string | null;
} {
  const keys = Object.keys(tags).sort((a, b) => a.length - b.length);
  const first = (patterns: RegExp[], read: typeof readPhone): string | null =>
    patterns
      .flatMap(pattern => keys.filter(key => pattern.test(key)))
      .map(key => read(tags[key]))
      .find(Boolean) ?? null;
  return {
    phone: first(PHONE_KEYS, readPhone),
    website: first(WEBSITE_KEYS, readWebsite),
  };
}

const digitsIn = (text: string): number => text.replace(/\D/g, '').length;

/** The first number of a list, if it holds nothing that a dialler would treat as a command. */
export function readPhone(tag = ''): string | null {
  // "4,31555E+11" is what a spreadsheet has left of a number.
  if (/\dE\+\d/i.test(tag)) return null;
  const listed = tag
    .replace(/^\s*(t[eé]l\w*\.?\s*:?|['=])?\s*"?|"$/gi, '')
    .split(/[;,\n|]|\s(?:or|ou|oder|o)\s|\s(?=\+)/i)[0]!
    .replace(/\s+/g, ' ')
    .replace(/[‐-–]/g, '-')
    // The nought in "+43 (0)5356" must not be dialled.
    .replace(/^((?:\+|00)\d+ ?)\(0\) ?/, '$1');
  // A slash parts two numbers, or else an area code from the rest.
  const isWhole = (text: string) =>
    digitsIn(text) >= (/^[+0(]/.test(text) ? 9 : 6);
  const first = listed
    .split('/')
    .reduce((number, part) => (isWhole(number) ? number : `${number}/${part}`))
    .replace(/[\s/-]+$/, '');
  const digits = digitsIn(first);
  return /^\(?\+?[\d ()./-]+$/.test(first) && digits >= 3 && digits <= 15
    ? first
    : null;
}

/** The first address of a list, if it is a web address. People often leave out the scheme. */
export function readWebsite(tag: string | undefined): string | null {
  const first =
    tag
      ?.trim()
      .split(/;|,?\s+(?=www\.|https?:)/)[0]
      ?.trim() ?? '';
  const address = /^[a-z]+:/i.test(first) ? first : `https://${first}`;
  if (!URL.canParse(address)) return null;
  const {protocol, hostname, username, password, href} = new URL(address);
  const isPlain = /\.[a-z][a-z\d-]+$/.test(hostname) && !username && !password;
  return /^https?:$/.test(protocol) && isPlain ? href : null;
}
