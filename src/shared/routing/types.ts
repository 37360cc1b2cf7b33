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
  Partial<Pick<Fix, 'accuracyM' | 'headingDeg' | 'speedMps'>> & {
    /** Where they were last seen to be on no lift, and how long ago. */
    wasOnSnow?: (LatLng & {agoS: number}) | null;
  };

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
  /** The plain quickest route. By default, riding a lift down counts extra in the search. */
  rideDown?: boolean;
  /** Lifts, and slopes that each stand for their whole piste. */
  avoidedIds?: readonly string[];
  /** Slopes whose whole piste may be skied, though it is above the maximum. */
  allowedIds?: readonly string[];
  /** By lift: the closing time on its sign, as `HH:MM`. An earlier one from the operator wins. */
  closingById?: Readonly<Record<string, string>>;
}

export interface Stop extends Spot {
  /** It moves the clock for the lifts that follow, and is no part of the route's time. */
  stayMin?: number;
}

export interface RouteRequest extends Conditions {
  from: SkierSpot;
  to: Spot;
  via?: readonly Stop[];
  /** If the usual route would miss a last lift and another makes them all, gives that one. */
  beatsClosing?: boolean;
}

/** The latest start that makes every lift, and the lift that decides it. In epoch milliseconds. */
export interface LeaveBy {
  /** A whole minute, which may have passed. */
  at: number;
  lift: Lift;
  closesAt: number;
  /** With no margin at all. After this, even the bare estimate misses the lift. */
  lastChanceAt: number;
  /** The lift's closing time is unknown. */
  isAssumed: boolean;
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
  /** The piste, too hard or closed, whose few metres it takes the skier past. */
  standsInFor: Slope | null;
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
  | {type: 'starts_closed'; slope: Slope; lengthM: number}
  /** `then` are the other pistes above the maximum on that way off, and `lengthM` covers them too. */
  | {type: 'starts_too_hard'; slope: Slope; then: Slope[]; lengthM: number}
  /** The time to leave by has passed, though the bare estimate still makes every lift. */
  | {type: 'tight_lift'; lift: Lift; leaveBy: LeaveBy}
  /** A long walk off the pistes, high on the mountain. */
  | {type: 'exposed_walk'; lengthM: number; altitudeM: number}
  /** A few metres of a barred piste are passed on foot, or a piste is skied because it was allowed. */
  | {type: 'stand_in_walk' | 'allowed_piste'; slope: Slope; lengthM: number}
  | {type: 'reported_closed'; target: SlopeOrLift}
  /** The first lift reached outside its hours (planning only), or late with its hours unknown. */
  | {
      type: 'outside_hours' | 'late_lift';
      lift: Lift;
      hours: DayHours;
      reachedAt: number;
    }
  | {type: 'ski_route' | 'estimated_grade'; slope: Slope};

/** Whole numbers, which add up over the steps to the route's own. */
export interface StepFigures {
  /** Zero for a step of a few seconds. */
  minutes: number;
  lengthM: number;
  descentM: number;
  /** Its lift, or every piste that is folded into it. */
  wayIds: string[];
}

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
  /** Null when there is no lift to board. */
  leaveBy: LeaveBy | null;
  liftCount: number;
  ridesDown: boolean;
  /** Null when no piste is skied. */
  hardest: Difficulty | null;
  /** Each piste, ride and walk with its exact measures, end to end. Never empty. */
  legs: Leg[];
  /** What a skier would say: the legs, with scraps of a few metres folded into their neighbours. */
  steps: Leg[];
  /** Goes with `steps`, item for item. */
  stepFigures: StepFigures[];
  /** Legs and steps are cut at each. `stepIndex` is the first step after it. */
  stops: {atM: number; stepIndex: number; arriveAt: number}[];
  junctions: Junction[];
  pieces: RoutePiece[];
  warnings: RouteWarning[];
}

export type WhichEnd = 'start' | 'destination';

/** Changes to a request that give a route. Each of them is needed. */
export type Remedy = Pick<
  Conditions,
  | 'maxDifficulty'
  | 'avoidDragLifts'
  | 'isPlanningOnly'
  | 'avoidedIds'
  | 'allowedIds'
>;

/** With the remedy, the route takes `etaMin`. */
interface Remedied {
  remedy: Remedy;
  etaMin: number;
}

/** `stopIndex` is the stop that cannot be reached, if it is not the destination. */
export type RouteRefusal = {stopIndex?: number} &
  /** `next` is one colour up. `needed` is the easiest colour that gives a route. */
  (
    | (Remedied & {
        reason: 'too_hard';
        slope: Slope;
        next: Difficulty;
        needed: Difficulty;
        /** What is closed on the way that would suit the skier, if there is such a way. */
        closure: SlopeOrLift | null;
      })
    | {reason: 'closed'; target: SlopeOrLift}
    | (Remedied & {reason: 'lift_hours'; lift: Lift; hours: DayHours})
    | (Remedied & {reason: 'drag_lift'; lift: Lift})
    | (Remedied & {reason: 'avoided'; target: SlopeOrLift})
    | {reason: 'not_connected'}
    | {reason: 'outside_area'; end: WhichEnd}
    /** No piste or station is within a walk: they are too far, or else too far above or below. */
    | {reason: 'too_far'; end: WhichEnd; distanceM: number; isTooSteep: boolean}
  );

export type RouteResult =
  | {route: Route; refusal?: undefined}
  | {route?: undefined; refusal: RouteRefusal};
