import type {Fix, LatLng, Line, Spot, Vertex} from '../geo/types';
import type {DayHours} from '../resort/liftHours';
import type {
  HoursById,
  Lift,
  Slope,
  SlopeOrLift,
  StatusById,
} from '../resort/model';
import type {Difficulty, Level} from '../resort/vocabulary';

/** A map point, a POI or a whole `Fix`, whose motion shows whether the skier is on a lift. */
export type SkierSpot = Spot &
  Partial<Pick<Fix, 'accuracyM' | 'headingDeg' | 'speedMps'>>;

/** Who skis, and when. Routes and the nearby list take the same. */
export interface Conditions {
  level: Level;
  /** By default, the level's own. */
  maxDifficulty?: Difficulty;
  avoidDragLifts?: boolean;
  statusById?: StatusById;
  hoursById?: HoursById;
  /** Slopes and lifts that skiers report as closed. They are warned of, not avoided. */
  reportedClosedIds?: readonly string[];
  /** Epoch milliseconds. */
  departAt: number;
  /** Ignores lift hours. */
  isPlanningOnly?: boolean;
}

export interface RouteRequest extends Conditions {
  from: SkierSpot;
  to: Spot;
}

interface LegMeasures {
  /** Starts where the leg before it ends. */
  geometry: Line;
  /** Distance from the route's start. */
  startM: number;
  lengthM: number;
  /** Negative uphill. */
  dropM: number;
  seconds: number;
}

export interface SlopeLeg extends LegMeasures {
  kind: 'slope';
  slope: Slope;
}

export interface LiftLeg extends LegMeasures {
  kind: 'lift';
  lift: Lift;
  getOffAt: 'top' | 'bottom' | 'mid_station';
  /** How many mid-stations to stay on through. */
  stationsPassed: number;
  /** The skier is on it already, so there is no wait. */
  isUnderWay: boolean;
}

export interface WalkLeg extends LegMeasures {
  kind: 'walk';
  /** A first or last walk: a straight line, with no claim that a path exists. */
  isOffNetwork: boolean;
}

export type Leg = SlopeLeg | LiftLeg | WalkLeg;

export type Turn =
  | 'straight'
  | 'keep_left'
  | 'keep_right'
  | 'left'
  | 'right'
  | 'sharp_left'
  | 'sharp_right';

/** A point where the skier must choose or act. */
export interface Junction {
  at: Vertex;
  /** Distance from the route's start. */
  atM: number;
  turn: Turn;
  /** `stay` on the same piste at a fork, `enter` another way, or get off a lift (`alight`). `wayAhead` gives the way. */
  action: 'stay' | 'enter' | 'alight';
}

/** A slope or lift that the route uses, and where along the route. */
export interface RoutePiece {
  id: string;
  startM: number;
  endM: number;
}

export type RouteWarning =
  /** The skier stands on this piste, and the route leaves it at the first chance. */
  | {type: 'starts_too_hard' | 'starts_closed'; slope: Slope; lengthM: number}
  | {type: 'reported_closed'; target: SlopeOrLift}
  /** The first lift reached outside its hours (planning only), or late with its hours unknown. */
  | {
      type: 'outside_hours' | 'late_lift';
      lift: Lift;
      hours: DayHours;
      reachedAt: number;
    }
  | {type: 'ski_route' | 'estimated_grade'; slope: Slope};

export interface Route {
  start: LatLng;
  end: LatLng;
  maxDifficulty: Difficulty;
  edgeIds: string[];
  distanceM: number;
  /** Height lost on pistes. */
  descentM: number;
  seconds: number;
  etaMin: number;
  /** Epoch milliseconds. */
  arriveAt: number;
  liftCount: number;
  /** Null when no piste is skied. */
  hardest: Difficulty | null;
  /** Each piste, ride and walk with its exact measures, end to end. Never empty. */
  legs: Leg[];
  /** What a skier would say: the legs, with scraps of a few metres folded into their neighbours. */
  steps: Leg[];
  junctions: Junction[];
  pieces: RoutePiece[];
  warnings: RouteWarning[];
}

export type WhichEnd = 'start' | 'destination';

export type RouteRefusal =
  /** `next` is one colour up. `needed` is the easiest colour that gives a route, which takes `etaMin`. */
  | {
      reason: 'too_hard';
      slope: Slope;
      next: Difficulty;
      needed: Difficulty;
      etaMin: number;
      /** What is closed on the way that would suit the skier, if there is such a way. */
      closure: SlopeOrLift | null;
    }
  | {reason: 'closed'; target: SlopeOrLift}
  /** The remedy is `isPlanningOnly`. */
  | {reason: 'lift_hours'; lift: Lift; hours: DayHours; etaMin: number}
  /** The remedy is to allow drag lifts. */
  | {reason: 'drag_lift'; lift: Lift; etaMin: number}
  | {reason: 'not_connected'}
  | {reason: 'outside_area'; end: WhichEnd}
  /** No piste or station is within a walk: they are too far, or else too far above or below. */
  | {reason: 'too_far'; end: WhichEnd; distanceM: number; isTooSteep: boolean};

export type RouteResult =
  | {route: Route; refusal?: undefined}
  | {route?: undefined; refusal: RouteRefusal};
