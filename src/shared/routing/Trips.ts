import {DIFFICULTIES} from '../resort/vocabulary';
import {difficultyRank} from '../resort/levels';
import {liftOf, ownerOf, slopeOf} from './network';
import type {Origin} from './origin';
import {etaMinutes} from './pace';
import {type Place, whyOutOfReach} from './place';
import {type Arrival, Reach} from './Reach';
import type {Rules} from './rules';
import {UNREACHED} from './search';
import {directWalk} from './shortcuts';
import {CLOSED, DRAG, hardestIn, HAS_HOURS} from './traits';
import type {Refusal} from './types';
import {pisteReplacedBy} from './walks';

/** The bars in the order in which they are lifted to explain a refusal: the lightest remedy first. */
const BARS = [HAS_HOURS, DRAG, 0b10, 0b100, 0b1000, CLOSED];

/** Trips from one origin. The builder and the nearby list both ask here, so they always agree. */
export class Trips {
  readonly reach: Reach;
  private readonly origin: Origin;
  private readonly only: Place | undefined;
  private readonly eased = new Map<number, Reach>();
  private bars: number[] | undefined;

  constructor(rules: Rules, origin: Origin, only?: Place) {
    this.origin = origin;
    this.only = only;
    this.reach = new Reach(rules, origin, only);
  }

  /** Why `reach` has no arrival at a place. */
  refusalFor(place: Place): Refusal {
    const {rules} = this.reach;
    const {network} = rules;
    if (this.origin.place.accesses.length === 0) {
      return whyOutOfReach(network, this.origin.place, 'start');
    }
    if (place.accesses.length === 0) {
      return whyOutOfReach(network, place, 'destination');
    }

    this.bars ??= BARS.filter(
      bar => rules.barred & bar && rules.traits.some(traits => traits & bar),
    );
    let stricter = this.reach;
    for (const bar of this.bars) {
      const reach = this.without(stricter, bar);
      const arrival = reach.arrivalAt(place);
      if (arrival) {
        const edge = this.obstacle(stricter, reach, arrival, place, bar);
        return refusalAt(rules, edge, bar, arrival.ms);
      }
      stricter = reach;
    }
    return {reason: 'not_connected'};
  }

  private without({rules}: Reach, bar: number): Reach {
    let reach = this.eased.get(bar);
    if (!reach) {
      const eased = {...rules, barred: rules.barred & ~bar};
      this.eased.set(bar, (reach = new Reach(eased, this.origin, this.only)));
    }
    return reach;
  }

  /**
   * The edge that cannot be avoided: the one by which the eased way last leaves
   * what the stricter rules reach. Barred edges before it are mere short cuts.
   */
  private obstacle(
    stricter: Reach,
    eased: Reach,
    {access, shortcut}: Arrival,
    place: Place,
    bar: number,
  ): number {
    const {network, traits} = eased.rules;
    let obstacle = -1;
    const consider = (edge: number) => {
      if (edge >= 0 && traits[edge]! & bar) obstacle = edge;
    };

    let beginning = shortcut;
    if (access) {
      consider(access.edge);
      let node = access.tail;
      for (; stricter.tree.ms[node] === UNREACHED;) {
        const via = eased.tree.via[node]!;
        if (via < 0) {
          beginning = eased.departures[~via]!.stretches;
          break;
        }
        consider(via);
        node = network.tail[via]!;
      }
    }
    if (obstacle < 0) beginning?.forEach(({edge}) => consider(edge));
    if (obstacle >= 0) return obstacle;

    const from = this.origin.place;
    const direct = directWalk(network, from, place);
    for (const walk of [
      ...(direct ? [direct] : []),
      ...place.accesses.map(({inward}) => inward),
      ...from.accesses.map(({outward}) => outward),
    ]) {
      if (pisteReplacedBy(stricter.rules, walk) < 0) continue;
      walk.pistes?.flat().forEach(consider);
      if (obstacle >= 0) break;
    }
    return obstacle;
  }
}

function refusalAt(
  {network, maxDifficulty}: Rules,
  edge: number,
  bar: number,
  ms: number,
): Refusal {
  if (edge < 0) return {reason: 'not_connected'};
  const etaMin = etaMinutes(ms);
  const needed = hardestIn(bar);
  if (needed) {
    const next = DIFFICULTIES[difficultyRank(maxDifficulty) + 1]!;
    const slope = slopeOf(network, edge);
    return {reason: 'too_hard', slope, next, needed, etaMin};
  }
  if (bar === CLOSED) return {reason: 'closed', target: ownerOf(network, edge)};
  const reason = bar === DRAG ? 'drag_lift' : 'lift_hours';
  return {reason, lift: liftOf(network, edge), etaMin};
}
