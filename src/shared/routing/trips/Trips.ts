// Joins ends and searches into trips from one origin, and finds out why a trip is impossible.

import {difficultyRank} from '../../resort/levels';
import type {SlopeOrLift} from '../../resort/model';
import {DIFFICULTIES} from '../../resort/vocabulary';
import {liftOf, ownerOf, slopeOf} from '../network/network';
import type {RouteRefusal} from '../types';
import {obstacleOn} from './obstacle';
import type {Origin} from '../ends/origin';
import {etaMinutes} from '../network/pace';
import {type Place, whyOutOfReach} from '../ends/place';
import {Reach} from './Reach';
import type {Rules} from '../search/rules';
import {
  CLOSED,
  colourTrait,
  DRAG,
  hardestIn,
  HAS_HOURS,
} from '../network/traits';

/** In the order in which they are lifted to explain a refusal: the lightest remedy first. */
const BARS = [HAS_HOURS, DRAG, ...DIFFICULTIES.map(colourTrait), CLOSED];

/** A way that opens once a bar is lifted, and the edge that was barred. */
interface BarredRoute {
  obstacle: number;
  ms: number;
}

/** Trips from one origin. The builder and the nearby list both ask here, so they always agree. */
export class Trips {
  readonly reach: Reach;
  private readonly only: Place | undefined;
  private readonly reachByBarred = new Map<number, Reach>();
  private bars: number[] | undefined;

  /** With `only`, the searches stop at that place and answer for no other. */
  constructor(rules: Rules, origin: Origin, only?: Place) {
    this.only = only;
    this.reach = new Reach(rules, origin, only);
  }

  /** Why `reach` has no arrival at a place. */
  refusalFor(place: Place): RouteRefusal {
    const {rules, origin} = this.reach;
    const {network} = rules;
    if (origin.place.accesses.length === 0) {
      return whyOutOfReach(network, origin.place, 'start');
    }
    if (place.accesses.length === 0) {
      return whyOutOfReach(network, place, 'destination');
    }

    this.bars ??= BARS.filter(
      bar => rules.barred & bar && rules.traits.some(traits => traits & bar),
    );
    let stricter = this.reach;
    for (const bar of this.bars) {
      const way = this.wayWithout(bar, stricter, place);
      if (way) return this.refusalOf(bar, way, place);
      stricter = this.without(bar, stricter);
    }
    return {reason: 'not_connected'};
  }

  private refusalOf(
    bar: number,
    {obstacle, ms}: BarredRoute,
    place: Place,
  ): RouteRefusal {
    const {network, hours, maxDifficulty} = this.reach.rules;
    const etaMin = etaMinutes(ms);
    const needed = hardestIn(bar);
    if (needed) {
      return {
        reason: 'too_hard',
        slope: slopeOf(network, obstacle),
        next: DIFFICULTIES[difficultyRank(maxDifficulty) + 1]!,
        needed,
        etaMin,
        closure: this.closureBefore(place),
      };
    }
    if (bar === CLOSED) {
      return {reason: 'closed', target: ownerOf(network, obstacle)};
    }
    const lift = liftOf(network, obstacle);
    return bar === DRAG
      ? {reason: 'drag_lift', lift, etaMin}
      : {reason: 'lift_hours', lift, hours: hours[obstacle]!, etaMin};
  }

  private closureBefore(place: Place): SlopeOrLift | null {
    const way =
      this.bars?.includes(CLOSED) && this.wayWithout(CLOSED, this.reach, place);
    return way ? ownerOf(this.reach.rules.network, way.obstacle) : null;
  }

  private wayWithout(
    bar: number,
    stricter: Reach,
    place: Place,
  ): BarredRoute | null {
    const eased = this.without(bar, stricter);
    const arrival = eased.arrivalAt(place);
    if (!arrival) return null;
    const obstacle = obstacleOn(arrival, place, stricter, eased);
    return obstacle < 0 ? null : {obstacle, ms: arrival.ms};
  }

  private without(bar: number, {rules, origin}: Reach): Reach {
    const barred = rules.barred & ~bar;
    let reach = this.reachByBarred.get(barred);
    if (!reach) {
      reach = new Reach({...rules, barred}, origin, this.only);
      this.reachByBarred.set(barred, reach);
    }
    return reach;
  }
}
