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
    const {rules, origin} = this;
    const shortcut =
      origin.rides.length > 0
        ? null
        : shortcutBetween(rules, origin.place, place);
    let least = shortcut ? totalMs(shortcut) : UNREACHED;
    let best: Access | null = null;
    for (let i = 0; i < place.accesses.length; i++) {
      const access = place.accesses[i]!;
      const reached = this.tree.ms[access.tail]!;
      if (reached >= least) continue;
      const ms = reached + inwardMs(rules, access);
      if (ms < least && canArriveBy(rules, access)) {
        least = ms;
        best = access;
      }
    }
    if (best) {
      const ms = least - this.tree.extraMs[best.tail]!;
      return {ms, access: best, shortcut: null};
    }
    return shortcut && {ms: least, access: null, shortcut};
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
