import type {Fix, Spot} from '../geo/types';
import type {ResortPackage} from '../resort/model';
import type {
  Conditions,
  Junction,
  Leg,
  RouteRefusal,
  RouteWarning,
  Turn,
} from '../routing/types';
import type {Course} from './course';
import type {Motion} from './motion';

/** What guidance needs to know besides the fix. */
export interface Surroundings {
  pkg: ResortPackage;
  conditions: Conditions;
}

/** A step to follow. A walk is described by where it leads. */
export interface StepToFollow {
  step: Leg;
  /** Null when the step ends at the destination. */
  following: Leg | null;
}

interface CuePlace {
  /** The same on any route that does the same at the same place. */
  key: string;
  /** Distance from the route's start. */
  atM: number;
}

export interface TurnCue extends CuePlace, StepToFollow {
  action: Junction['action'];
  turn: Turn;
}

export interface FinishCue extends CuePlace {
  action: 'finish';
  isOnLift: boolean;
}

export type Cue = TurnCue | FinishCue;

export type Stage = 'far' | 'near';

export interface Instruction {
  type: 'instruction';
  cue: Cue;
  stage: Stage;
  distanceM: number;
  /** A turn so soon after this one that it needs warning of now. */
  then: TurnCue | null;
}

export type GuidanceEvent =
  | Instruction
  /** `warnings` are those that the skier has not had for an earlier route. */
  | {
      type: 'route';
      why: 'start' | 'strayed' | 'closure';
      way: StepToFollow;
      /** Where the route sets off, for someone who is moving some other way. */
      side: 'left' | 'right' | 'behind' | null;
      warnings: RouteWarning[];
    }
  | {type: 'no_route'; refusal: RouteRefusal}
  | {type: 'rejoined'}
  | {type: 'arrived'};

export interface GuidanceState {
  to: Spot;
  /** Null until there is a route, when guidance is taken up again after a restart. */
  course: Course | null;
  /** How far along the course the skier is. */
  alongM: number;
  /** The last fix that set `alongM`. */
  placedBy: Fix | null;
  /** The good fixes of the last seconds, oldest first. */
  trail: Fix[];
  /** How the skier last moved on a lift that is not the route's, while they are on it. */
  strayRide: Motion | null;
  /** How long they have been off the route, or null while on it. */
  offMs: number | null;
  /** Why there is no route from here, and when that was last tried. */
  stuck: {refusal: RouteRefusal; triedAt: number} | null;
  /** The latest instructions given, as `stage:key`. */
  told: string[];
  reroutedAt: number | null;
  hasArrived: boolean;
}

export interface GuidanceUpdate {
  state: GuidanceState;
  events: GuidanceEvent[];
}
