/** The one title of a piste or a lift, for the app, speech, the commands and `admin`. */
import {foldText} from '../text/fold';
import type {Lift} from './model';
import type {LiftType} from './vocabulary';

export interface Signed {
  name: string;
  ref: string | null;
}

export type LiftKind = LiftType | 'funicular';

/** What a title needs in the reader's language. */
export interface TitleWords {
  numberedPiste: (number: string) => string;
  unnamedPiste: () => string;
  liftKind: (kind: LiftKind) => string;
}

const LIFT_KINDS: Record<LiftKind, string> = {
  chair: 'Chairlift',
  gondola: 'Gondola',
  drag: 'Drag lift',
  cable: 'Cable car',
  carpet: 'Carpet',
  funicular: 'Funicular',
};

export const ENGLISH_TITLE_WORDS: TitleWords = {
  numberedPiste: number => `Piste ${number}`,
  unnamedPiste: () => 'Unnamed piste',
  liftKind: kind => LIFT_KINDS[kind],
};

/** "7", "60b", "99 bis", "4 / 5". */
const NUMBER = /^\d{1,3}(?: ?(?:[a-z]|bis|ter))?(?: \d{1,3}[a-z]?)*$/;

/** Signs show "60b" or "R2". "S 08" is a code from the operator's own plans. */
export function isSignNumber(ref: string): boolean {
  return /^[a-z]?\d/i.test(ref);
}

/** A piste's number and name as its signs give them, or empty where it has neither. */
export function signText({name, ref}: Signed): string {
  if (!name || !ref) return name || (ref ?? '');
  const isInName = ` ${foldText(name)} `.includes(` ${foldText(ref)} `);
  return isSignNumber(ref) && !isInName ? `${ref} ${name}` : name;
}

export function pisteTitle(
  piste: Signed,
  words: TitleWords = ENGLISH_TITLE_WORDS,
): string {
  const sign = signText(piste);
  if (!sign) return words.unnamedPiste();
  const isOnlyNumber = sign === piste.ref || NUMBER.test(foldText(sign));
  return isOnlyNumber ? words.numberedPiste(sign) : sign;
}

export function liftKind({
  type,
  isFunicular,
}: Pick<Lift, 'type' | 'isFunicular'>): LiftKind {
  return isFunicular ? 'funicular' : type;
}

/** Its name, else its type and number. */
export function liftTitle(
  lift: Pick<Lift, 'name' | 'ref' | 'type' | 'isFunicular'>,
  words: TitleWords = ENGLISH_TITLE_WORDS,
): string {
  if (lift.name) return lift.name;
  const kind = words.liftKind(liftKind(lift));
  return lift.ref ? `${kind} ${lift.ref}` : kind;
}
