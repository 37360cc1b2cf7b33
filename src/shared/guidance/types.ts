import type {Fix, LatLng, Spot} from '../geo/types';
import type {ResortPackage, SlopeOrLift} from '../resort/model';
import type {WayAhead} from '../routing/describe/ways';
import type {
  Conditions,
  Junction,
  RouteRefusal,
  RouteRequest,
  RouteWarning,
  Stop,
  Turn,
} from '../routing/types';
import type {Course} from './course';
import type {Track} from './track';

/** What guidance needs to know besides the fix. */
export interface Surroundings {
  pkg: ResortPackage;
  conditions: Conditions;
}

type NamedStop = Stop & {name?: string};

/** Where a trip leads. */
export interface Goal extends Pick<RouteRequest, 'beatsClosing'> {
  to: Spot;
  /** The stops still to be made, in order. */
  via: readonly NamedStop[];
  /** A friend is followed quietly as they move. A casualty's every correction is news. */
  kind: 'place' | 'friend' | 'casualty';
}

/** Where the skier is on a route. */
export interface Progress {
  course: Course;
  alongM: number;
  /** Where they were when `alongM` was last set. */
  placedAt: LatLng;
  /** When a route was last planned, and when a change of route was last announced. */
  plannedAt: number;
  changedAt: number;
}

export type Deviation =
  | {kind: 'none'}
  | {kind: 'off_route'; forMs: number}
  /** Around a stop, the skier may wander as they like. */
  | {kind: 'resting'; at: LatLng; since: number};

/** Why a route is planned. */
export type RouteReason =
  | 'start'
  | 'resumed'
  | 'strayed'
  | 'closure'
  /** The skier has changed the trip. */
  | 'asked'
  /** A casualty's position was corrected. */
  | 'corrected'
  /** The destination has moved, or a long rest is over. The new route may well be the old one. */
  | 'outdated';

/** What a trip has in every state. */
export interface Trip {
  goal: Goal;
  track: Track;
  /** The latest instructions given, as `stage:key`. */
  told: string[];
  /** The pistes and lifts whose "closed" report the skier has been told of. */
  warnedIds: string[];
}

/** The next good fix gives a route. */
export interface Planning extends Trip {
  status: 'planning';
  why: RouteReason;
  progress: null;
}

export interface Following extends Trip {
  status: 'following';
  progress: Progress;
  deviation: Deviation;
}

/** There is no route from here. */
export interface Stuck extends Trip {
  status: 'stuck';
  why: RouteReason;
  /** The old route, where getting back onto it, or its reopening, would do. */
  progress: Progress | null;
  refusal: RouteRefusal;
  triedAt: Fix['at'];
}

interface Arrived extends Trip {
  status: 'arrived';
  progress: Progress | null;
}

export type TripState = Planning | Following | Stuck | Arrived;

interface CuePlace {
  /** The same on any route that does the same at the same place. */
  key: string;
  /** Distance from the route's start. */
  atM: number;
}

export interface TurnCue extends CuePlace {
  action: Junction['action'];
  turn: Turn;
  way: WayAhead;
}

export interface EndCue extends CuePlace {
  action: 'stop' | 'finish';
  isOnLift: boolean;
}

export type Cue = TurnCue | EndCue;

export type Stage = 'far' | 'near';

/** Where a route sets off, for someone who is moving some other way. */
export type Side = 'left' | 'right' | 'behind';

/** How to go on from where the skier is. */
export interface Onward {
  side: Side | null;
  /** Null when a junction is so close that only its instruction matters. */
  way: WayAhead | null;
  /** How far it is to the next cue. */
  clearM: number;
}

export interface Instruction {
  type: 'instruction';
  cue: Cue;
  stage: Stage;
  distanceM: number;
  /** A turn so soon after this one that it needs warning of now. */
  then: TurnCue | null;
  /** How far it is from this cue to the next, given only with its last instruction. */
  clearM: number;
}

export type GuidanceEvent =
  | Instruction
  /** `warnings` are those that the skier has not had for an earlier route. */
  | {type: 'route'; why: RouteReason; onward: Onward; warnings: RouteWarning[]}
  | {type: 'no_route'; refusal: RouteRefusal}
  | {type: 'off_route'}
  | {type: 'rejoined'}
  /** `addedMin` is what a way round costs, or null when there is none. */
  | {type: 'reported'; target: SlopeOrLift; addedMin: number | null}
  | {type: 'corrected'; byM: number}
  | {type: 'gps_lost'}
  | {type: 'gps_back'}
  | {type: 'reminder'; onward: Onward}
  | {type: 'stop'; at: NamedStop}
  | {type: 'arrived'};

export interface GuidanceUpdate<State extends TripState = TripState> {
  state: State;
  events: GuidanceEvent[];
}
