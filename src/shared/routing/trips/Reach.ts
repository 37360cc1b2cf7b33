import {type Access, canArriveBy, inwardMs} from '../ends/access';
import {type Departure, departuresFrom, type Origin} from '../ends/origin';
import type {Place} from '../ends/place';
import type {Rules} from '../search/rules';
import {search, type Seed, type Tree, UNREACHED} from '../search/search';
import {shortcutBetween} from '../ends/shortcuts';
import {
  edgeStretch,
  partStretch,
  type Stretch,
  totalMs,
  walkStretch,
} from '../ends/stretch';

/** The best way to a place, and its real time: through the search's tree to an access, or by a shortcut. */
export type Arrival =
  | {ms: number; access: Access; shortcut: null}
  | {ms: number; access: null; shortcut: Stretch[]};

/** The nodes that lead to a place, with the time left from each. */
export function approachesTo(rules: Rules, place: Place): Seed[] {
  return place.accesses
    .filter(access => canArriveBy(rules, access))
    .map(access => ({node: access.tail, ms: inwardMs(rules, access)}));
}

/** Where a skier can get to from one origin under one set of rules. */
export class Reach {
  readonly rules: Rules;
  readonly departures: Departure[];
  readonly tree: Tree;
  readonly origin: Origin;

  /** With `only`, the search stops at that place and answers for no other. */
  constructor(rules: Rules, origin: Origin, only?: Place) {
    this.rules = rules;
    this.origin = origin;
    this.departures = departuresFrom(rules, origin);
    this.tree = search(rules, this.departures, {
      goals: only && approachesTo(rules, only),
    });
  }

  arrivalAt(place: Place): Arrival | null {
    const {rules, origin, tree} = this;
    const {accesses} = place;
    const {ms: reachedMs} = tree;
    let least = UNREACHED;
    let access: Access | null = null;
    for (let i = 0; i < accesses.length; i++) {
      const each = accesses[i]!;
      const reached = reachedMs[each.tail]!;
      if (reached + each.inward.ms >= least) continue;
      const ms = reached + inwardMs(rules, each);
      if (ms < least && canArriveBy(rules, each)) {
        least = ms;
        access = each;
      }
    }
    const shortcut =
      origin.rides.length > 0
        ? null
        : shortcutBetween(rules, origin.place, place, least);
    if (shortcut && totalMs(shortcut) <= least) {
      return {ms: totalMs(shortcut), access: null, shortcut};
    }
    return (
      access && {ms: least - tree.extraMs[access.tail]!, access, shortcut: null}
    );
  }

  stretchesOf({access, shortcut}: Arrival): Stretch[] {
    if (!access) return shortcut;
    const {rules, tree} = this;
    const {edge, position, inward} = access;
    const backwards = [walkStretch(inward)];
    if (edge >= 0) backwards.push(partStretch(rules, edge, 0, position));
    let via = tree.via[access.tail]!;
    for (; via >= 0; via = tree.via[rules.network.tail[via]!]!) {
      backwards.push(edgeStretch(rules, via));
    }
    return [...this.departures[~via]!.stretches, ...backwards.reverse()];
  }
}
