import {
  parse,
  TYPE,
  type MessageFormatElement,
} from '@formatjs/icu-messageformat-parser';

export type Catalogue = Record<string, string>;

/** Keeps, in the English order, the translations whose English has not changed since they were made. */
export function withoutStale(
  translations: Catalogue,
  translatedFrom: Catalogue,
  english: Catalogue,
): Catalogue {
  return Object.fromEntries(
    Object.keys(english).flatMap(id => {
      const text = translations[id];
      return text && translatedFrom[id] === english[id] ? [[id, text]] : [];
    }),
  );
}

function placeholdersIn(elements: MessageFormatElement[]): string[] {
  return elements.flatMap(element => {
    if (element.type === TYPE.literal || element.type === TYPE.pound) return [];
    const branches = 'options' in element ? Object.values(element.options) : [];
    return [
      element.value,
      ...branches.flatMap(({value}) => placeholdersIn(value)),
    ];
  });
}

const placeholders = (message: string): string =>
  [...new Set(placeholdersIn(parse(message)))].sort().join(', ');

export function translationProblems(
  translations: Catalogue,
  english: Catalogue,
): string[] {
  return Object.entries(english).flatMap(([id, source]) => {
    const text = translations[id];
    if (!text) return [`lacks ${id}`];
    try {
      return placeholders(text) === placeholders(source)
        ? []
        : [`must use these placeholders in ${id}: ${placeholders(source)}`];
    } catch {
      return [`has broken syntax in ${id}`];
    }
  });
}
