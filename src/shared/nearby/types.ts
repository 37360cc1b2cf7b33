import type {Spot} from '../geo/types';
import type {Poi} from '../resort/model';
import type {Difficulty, PoiCategory} from '../resort/vocabulary';
import type {
  Conditions,
  LeaveBy,
  SkierSpot,
  RouteRefusal,
  RouteRequest,
} from '../routing/types';

/** By straight-line distance, by time, or by the minutes added to a route. Places out of reach come last in those two. */
export type NearbyOrder = 'nearest' | 'quickest' | 'on_the_way';

export interface NearbyRequest extends Conditions {
  from: SkierSpot;
  /** Where the skier must get back to. By default, `from`. */
  home?: Spot | null;
  category?: PoiCategory;
  /** The rest of a route that starts at `from`. Each row then says what it adds as a stop. */
  along?: Pick<RouteRequest, 'to' | 'via'>;
}

/** How the skier gets back from a place. `leaveBy` is when to leave that place. */
export type WayHome = {to: 'home' | 'start'} & (
  | {state: 'open'; leaveBy: LeaveBy | null}
  /** They would arrive after the time to leave, and so risk being stranded. */
  | {state: 'late'; leaveBy: LeaveBy}
  /** There is no way at their level, at any hour. */
  | {state: 'none'}
);

export interface Detour {
  addedMin: number;
  /** Where it goes among the stops. */
  stopIndex: number;
  /** When it is reached as that stop, after the stays before it. */
  arriveAt: number;
}

/** The figures of the route that `planRoute` gives to the same place. */
export interface NearbyTrip {
  seconds: number;
  etaMin: number;
  liftCount: number;
  /** Null when no piste is skied. */
  hardest: Difficulty | null;
  /** Epoch milliseconds. */
  arriveAt: number;
  leaveBy: LeaveBy | null;
  /** Null where the start cannot be regained from anywhere. */
  wayHome: WayHome | null;
  detour: Detour | null;
  /** So close that a time and a colour would mean nothing. */
  isHere: boolean;
  hasExposedWalk: boolean;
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
