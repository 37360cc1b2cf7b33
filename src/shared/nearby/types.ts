import type {Spot} from '../geo/types';
import type {Poi} from '../resort/model';
import type {Difficulty, PoiCategory} from '../resort/vocabulary';
import type {Conditions, SkierSpot, RouteRefusal} from '../routing/types';

/** By straight-line distance, or by time with places out of reach last. */
export type NearbyOrder = 'nearest' | 'quickest';

export interface NearbyRequest extends Conditions {
  from: SkierSpot;
  /** Where the skier must get back to. By default, `from`. */
  home?: Spot;
  category?: PoiCategory;
}

/** The figures of the route that `planRoute` gives to the same place. */
export interface NearbyTrip {
  seconds: number;
  etaMin: number;
  liftCount: number;
  /** Null when no piste is skied. */
  hardest: Difficulty | null;
  /** False when no route leads home from there at this level, before the lifts close. */
  hasWayBack: boolean;
  /** Skiers report a slope or lift on the way as closed. */
  isReportedClosed: boolean;
}

export type NearbyRow = {
  poi: Poi;
  /** In a straight line. */
  distanceM: number;
  /** Clockwise from north. */
  bearingDeg: number;
  /** Positive when the place is above the skier. */
  riseM: number;
} & ({trip: NearbyTrip; refusal: null} | {trip: null; refusal: RouteRefusal});
