/** All that a piste or a lift answers to, in a search and in an operator's list alike. */
import type {Known} from '../text/NameIndex';
import {LIFT_CODE} from '../text/nameVocabulary';
import type {Lift, Slope} from './model';
import {liftKind, liftTitle, pisteTitle, signText, type Signed} from './titles';

function spellingsOf({name, ref}: Signed): string[] {
  return ref && name
    ? [name, ref, `${ref} ${name}`, `${name} ${ref}`]
    : [name || (ref ?? '')];
}

/** Any of a piste's slopes carries its names. */
export function knownOfPiste(slope: Slope): Known {
  return {
    names: signText(slope) ? [pisteTitle(slope), ...spellingsOf(slope)] : [],
    otherNames: slope.otherNames,
    type: 'piste',
  };
}

export function knownOfLift(lift: Lift): Known {
  const {name, ref, otherNames} = lift;
  // "TS 2300" is the chairlift called 2300, and "Chairlift 12" the one numbered 12.
  const typed = [name, ref ?? '']
    .filter(label => /^\d/.test(label))
    .map(label => liftTitle({...lift, name: '', ref: label}));
  // Mappers put a code before a name, or a second name after it: "C1 Hochalmbahn", "Fodom (Vauz - Pordoi)".
  const uncoded = name.replace(LIFT_CODE, '');
  const halves = /^(.+) \((.+)\)$/.exec(name)?.slice(1) ?? [];
  return {
    names: name || ref ? [liftTitle(lift), ...spellingsOf(lift), uncoded] : [],
    otherNames: [...otherNames, ...typed, ...halves],
    type: liftKind(lift),
  };
}
