import {foldText} from '../../shared/text/fold';

/** Ends in a vowel, and has none of the letters that mark Ladin or German. */
const SPELLED_AS_ITALIAN = /^[a-il-vzàèéìòù'’ ]*[aeiouàèéìòù]$/i;

/** The languages of a name such as "Urtijëi - St. Ulrich - Ortisei". */
export function languagesOf(name: string): string[] {
  return name.split(/ [-–/] |; ?/).filter(Boolean);
}

/**
 * The one of a name's languages that visitors know. Mappers put the local one
 * first. With three that is Ladin, and signs and tickets use the Italian.
 */
export function bestKnown(
  names: readonly string[],
  resortName: string,
): string {
  const inResortName = names.find(name =>
    ` ${foldText(resortName)} `.includes(` ${foldText(name)} `),
  );
  const italian =
    names.length > 2
      ? names.findLast(name => SPELLED_AS_ITALIAN.test(name))
      : undefined;
  return inResortName ?? italian ?? names[0]!;
}
