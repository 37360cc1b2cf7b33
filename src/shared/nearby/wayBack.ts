import type {Place} from '../routing/place';
import {approachesTo} from '../routing/Reach';
import {allows, type Rules} from '../routing/rules';
import {HORIZON_MS, search} from '../routing/search';
import {shortcutBetween} from '../routing/shortcuts';
import {pisteReplacedBy} from '../routing/walks';

/** Returns a test of whether a skier who reaches a place after so long can still get home. */
export function wayBackTo(
  rules: Rules,
  home: Place,
): (place: Place, arrivalMs: number) => boolean {
  const {ms} = search(rules, approachesTo(rules, home), {isBackward: true});

  return (place, arrivalMs) =>
    place.accesses.some(({edge, share, head, outward}) => {
      const restMs = edge < 0 ? 0 : rules.costs[edge]! * (1 - share);
      return (
        arrivalMs + outward.ms + restMs + ms[head]! <= HORIZON_MS &&
        (edge < 0 || allows(rules, edge)) &&
        pisteReplacedBy(rules, outward) < 0
      );
    }) || shortcutBetween(rules, place, home) !== null;
}
