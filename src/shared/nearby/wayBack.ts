import {DAY_MS} from '../resort/localTime';
import type {Place} from '../routing/place';
import {approachesTo} from '../routing/Reach';
import {allows, type Rules} from '../routing/rules';
import {search} from '../routing/search';
import {shortcutBetween} from '../routing/shortcuts';
import {pisteReplacedBy} from '../routing/walks';

/** With no closing time on the way, any moment will do. */
const NO_DEADLINE_MS = 7 * DAY_MS;

/** Returns a test of whether a skier who reaches a place after so long can still get home. */
export function wayBackTo(
  rules: Rules,
  home: Place,
): (place: Place, arrivalMs: number) => boolean {
  const seeds = approachesTo(rules, home).map(({node, ms}) => ({
    node,
    ms: ms - NO_DEADLINE_MS,
  }));
  const {ms: negatedDeadlines} = search(rules, seeds, {isBackward: true});

  return (place, arrivalMs) =>
    place.accesses.some(({edge, share, head, outward}) => {
      const restMs = edge < 0 ? 0 : rules.costs[edge]! * (1 - share);
      return (
        arrivalMs + outward.ms + restMs <= -negatedDeadlines[head]! &&
        (edge < 0 || allows(rules, edge)) &&
        pisteReplacedBy(rules, outward) < 0
      );
    }) || shortcutBetween(rules, place, home) !== null;
}
