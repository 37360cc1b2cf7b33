// Joins ends and searches into trips from one origin, and finds out why a trip is impossible.

import {difficultyRank} from '../../resort/levels';
import type {SlopeOrLift} from '../../resort/model';
import {DIFFICULTIES} from '../../resort/vocabulary';
import {liftOf, ownerOf, slopeOf} from '../network/network';
import type {Remedy, RouteRefusal} from '../types';
import {obstacleOn} from './obstacle';
import type {Origin} from '../ends/origin';
import {etaMinutes} from '../network/pace';
import {type Place, whyOutOfReach} from '../ends/place';
import {type Arrival, Reach} from './Reach';
import type {Rules} from '../search/rules';
import {
  AVOIDED,
  CLOSED,
  COLOURS,
  colourTrait,
  DRAG,
  hardestIn,
  HAS_HOURS,
  RIDES_DOWN,
} from '../network/traits';

/** In the order in which they are lifted to explain a refusal: the lightest remedy first. */
const BARS = [
  HAS_HOURS,
  DRAG,
  AVOIDED,
  ...DIFFICULTIES.map(colourTrait),
  CLOSED,
];

/** What lifts each of the bars that may stand behind another. */
const REMEDIES: [bar: number, remedy: Remedy][] = [
  [HAS_HOURS, {isPlanningOnly: true}],
  [DRAG, {avoidDragLifts: false}],
  [AVOIDED, {avoidedIds: []}],
];

/** An arrival, and the search that found it. */
export interface Trip {
  reach: Reach;
  arrival: Arrival;
}

/** A way that opens once a bar is lifted, and the edge that was barred. */
interface BarredRoute {
  obstacle: number;
  eased: Reach;
  ms: number;
}

/** Trips from one origin. The builder and the nearby list both ask here, so they always agree. */
export class Trips {
  readonly reach: Reach;
  private readonly only: Place | undefined;
  private readonly reachByBarred = new Map<number, Reach>();
  /** Those of the rules' bars that some edge has. */
  private readonly bars: number;

  /** With `only`, the searches stop at that place and answer for no other. */
  constructor(rules: Rules, origin: Origin, only?: Place) {
    this.only = only;
    this.bars = rules.barred & rules.traitsInUse;
    this.reach = new Reach(rules, origin, only);
  }

  /** Null where there is no way. */
  to(place: Place): Trip | null {
    return this.tripWithin(this.reach, place);
  }

  /** Skiing where one could ride down takes longer, and may be what misses a lift. */
  private tripWithin(usual: Reach, place: Place): Trip | null {
    let reach = usual;
    let arrival = reach.arrivalAt(place);
    if (
      !arrival &&
      reach.rules.barred & RIDES_DOWN &&
      reach.rules.barred & this.bars & HAS_HOURS
    ) {
      reach = this.without(RIDES_DOWN, usual);
      arrival = reach.arrivalAt(place);
    }
    return arrival && {reach, arrival};
  }

  /** Why there is no trip to a place. */
  refusalFor(place: Place): RouteRefusal {
    const {rules, origin} = this.reach;
    const {network} = rules;
    if (origin.place.accesses.length === 0) {
      return whyOutOfReach(network, origin.place, 'start');
    }
    if (place.accesses.length === 0) {
      return whyOutOfReach(network, place, 'destination');
    }

    let stricter = this.reach;
    for (let i = 0; i < BARS.length; i++) {
      const bar = BARS[i]!;
      if (!(this.bars & bar)) continue;
      const way = this.wayWithout(bar, stricter, place);
      if (way) return this.refusalOf(bar, way, place);
      stricter = this.without(bar, stricter);
    }
    return {reason: 'not_connected'};
  }

  private refusalOf(bar: number, way: BarredRoute, place: Place): RouteRefusal {
    const {network, hours, maxDifficulty} = this.reach.rules;
    const {obstacle} = way;
    if (bar === CLOSED) {
      return {reason: 'closed', target: ownerOf(network, obstacle)};
    }
    const {remedy, etaMin} = this.remedyOf(bar, way, place);
    if (bar & COLOURS) {
      const needed = (remedy.maxDifficulty = hardestIn(bar)!);
      return {
        reason: 'too_hard',
        slope: slopeOf(network, obstacle),
        next: DIFFICULTIES[difficultyRank(maxDifficulty) + 1]!,
        needed,
        remedy,
        etaMin,
        closure: this.closureBefore(place),
      };
    }
    if (bar === AVOIDED) {
      return {
        reason: 'avoided',
        target: ownerOf(network, obstacle),
        remedy,
        etaMin,
      };
    }
    const lift = liftOf(network, obstacle);
    return bar === DRAG
      ? {reason: 'drag_lift', lift, remedy, etaMin}
      : {reason: 'lift_hours', lift, hours: hours[obstacle]!, remedy, etaMin};
  }

  /** Puts back each bar that was lifted on the way to `last`, unless the route needs it lifted too. */
  private remedyOf(
    last: number,
    {eased, ms}: BarredRoute,
    place: Place,
  ): {remedy: Remedy; etaMin: number} {
    const remedy: Remedy = {};
    let {barred} = eased.rules;
    for (let i = REMEDIES.length - 1; i >= 0; i--) {
      const bar = REMEDIES[i]![0];
      if (!(this.bars & ~barred & bar)) continue;
      const trip =
        bar !== last && this.tripWithin(this.barring(barred | bar), place);
      if (trip) {
        barred |= bar;
        ms = trip.arrival.ms;
      } else Object.assign(remedy, REMEDIES[i]![1]);
    }
    return {remedy, etaMin: etaMinutes(ms)};
  }

  private closureBefore(place: Place): SlopeOrLift | null {
    const way =
      this.bars & CLOSED && this.wayWithout(CLOSED, this.reach, place);
    return way ? ownerOf(this.reach.rules.network, way.obstacle) : null;
  }

  private wayWithout(
    bar: number,
    stricter: Reach,
    place: Place,
  ): BarredRoute | null {
    const eased = this.without(bar, stricter);
    const trip = this.tripWithin(eased, place);
    if (!trip) return null;
    const {reach, arrival} = trip;
    const obstacle = obstacleOn(arrival, place, stricter, reach, bar);
    return obstacle < 0 ? null : {obstacle, eased, ms: arrival.ms};
  }

  private without(bar: number, {rules}: Reach): Reach {
    return this.barring(rules.barred & ~bar);
  }

  private barring(barred: number): Reach {
    let reach = this.reachByBarred.get(barred);
    if (!reach) {
      const {rules, origin} = this.reach;
      reach = new Reach({...rules, barred}, origin, this.only);
      this.reachByBarred.set(barred, reach);
    }
    return reach;
  }
}
