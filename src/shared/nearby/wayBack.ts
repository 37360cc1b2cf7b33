import {canLeaveBy, outwardMs} from '../routing/ends/access';
import type {Place} from '../routing/ends/place';
import {approachesTo} from '../routing/trips/Reach';
import type {Rules} from '../routing/search/rules';
import {HORIZON_MS, search} from '../routing/search/search';
import {shortcutBetween} from '../routing/ends/shortcuts';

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
