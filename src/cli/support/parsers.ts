import {InvalidArgumentError, Option} from 'commander';
import type {LatLng} from '../../shared/geo/types';
import {foldText} from '../../shared/text/fold';

const DECIMAL = String.raw`[+-]?\d+(?:\.\d+)?`;
const LAT_LNG = new RegExp(String.raw`^\s*(${DECIMAL})\s*,\s*(${DECIMAL})\s*$`);

/** A point, or a name that the package has yet to place. */
export type Where = LatLng | string;

/** Figures with a comma or a decimal point were meant as coordinates. A bare number is a piste's. */
export function parseWhere(typed: string): Where {
  const isName = /\p{L}{2}|^[^.,;]*\w[^.,;]*$/u.test(typed);
  return isName ? typed.trim() : parseLatLng(typed);
}

function parseLatLng(typed: string): LatLng {
  const match = LAT_LNG.exec(typed);
  if (!match) {
    throw new InvalidArgumentError(
      'Give a name, or LAT,LNG in degrees with decimal points, such as 45.2977,6.5803.',
    );
  }
  const [lat, lng] = [Number(match[1]), Number(match[2])];
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) {
    throw new InvalidArgumentError(
      'Latitude runs from -90 to 90, and longitude from -180 to 180.',
    );
  }
  return {lat, lng};
}

/** Accepts any letter case, and `first-aid` or `First aid` for `first_aid`. */
export function choiceParser<Choice extends string>(
  choices: readonly Choice[],
): (typed: string) => Choice {
  return typed => {
    const choice = choices.find(known => foldText(known) === foldText(typed));
    if (choice !== undefined) return choice;
    throw new InvalidArgumentError(`Choose from ${choices.join(', ')}.`);
  };
}

/** An option whose help lists its choices. */
export function choiceOption(
  flags: string,
  description: string,
  choices: readonly string[],
): Option {
  return new Option(flags, description)
    .choices(choices)
    .argParser(choiceParser(choices));
}

export function integerParser(
  least: number,
  most: number,
): (typed: string) => number {
  return typed => {
    const value = /^\d+$/.test(typed) ? Number(typed) : NaN;
    if (value >= least && value <= most) return value;
    throw new InvalidArgumentError(
      `Give a whole number from ${least} to ${most}.`,
    );
  };
}

/** An http or https address, as typed. */
export function parseAddress(typed: string): string {
  if (URL.canParse(typed) && /^https?:$/.test(new URL(typed).protocol)) {
    return typed;
  }
  throw new InvalidArgumentError(
    'Give an address that starts with https:// or http://.',
  );
}
