import {canLeaveBy, outwardMs} from '../routing/access';
import type {Place} from '../routing/place';
import {approachesTo} from '../routing/Reach';
import type {Rules} from '../routing/rules';
import {HORIZON_MS, search} from '../routing/search';
import {shortcutBetween} from '../routing/shortcuts';

/** Returns a test of whether a skier who reaches a place after so long can still get home. */
export function wayBackTo(
  rules: Rules,
  home: Place,
): (place: Place, arrivalMs: number) => boolean {
  const {ms} = search(rules, approachesTo(rules, home), {isBackward: true});

  return (place, arrivalMs) =>
    place.accesses.some(
      access =>
        arrivalMs + outwardMs(rules, access) + ms[access.head]! <= HORIZON_MS &&
        canLeaveBy(rules, access),
    ) || shortcutBetween(rules, place, home) !== null;
}
