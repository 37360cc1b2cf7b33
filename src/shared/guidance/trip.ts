// Starts a trip, and changes one that is under way. Fixes move it on in `guide.ts`.

import {distanceM} from '../geo/measure';
import type {Spot} from '../geo/types';
import type {Route} from '../routing/types';
import {setOff} from './course';
import {withAdvice} from './guide';
import {onwardFrom} from './instructions';
import {reroute} from './reroute';
import {NO_TRACK} from './track';
import type {
  Goal,
  GuidanceUpdate,
  RouteReason,
  Surroundings,
  TripState,
} from './types';

/** A smaller correction of a casualty's position is GPS noise, and is followed quietly. */
const CORRECTION_M = 50;

export function beginTrip(
  goal: Goal,
  route: Route,
  surroundings: Surroundings,
): GuidanceUpdate {
  // The terrain is decoded on first use, which must not fall on a fix that needs a new route.
  void surroundings.pkg.terrain.heights;
  const progress = setOff(surroundings.pkg, route, 0, route.start, -Infinity);
  const trip = {goal, track: NO_TRACK, told: [], warnedIds: []};
  return withAdvice(
    {
      state: {
        ...trip,
        status: 'following',
        progress,
        deviation: {kind: 'none'},
      },
      events: [
        {
          type: 'route',
          why: 'start',
          onward: onwardFrom(progress),
          warnings: [],
        },
      ],
    },
    surroundings,
  );
}

/** After a restart. It plans from the first good fix, and repeats no instruction or warning. */
export function resumeTrip(
  goal: Goal,
  told: string[],
  warnedIds: string[] = [],
): TripState {
  return {
    status: 'planning',
    why: 'resumed',
    progress: null,
    goal,
    told,
    track: NO_TRACK,
    warnedIds,
  };
}

/** Plans again at once, or else from the next good fix. */
export function replan(
  state: TripState,
  why: RouteReason,
  surroundings: Surroundings,
): GuidanceUpdate {
  const {goal, track, told, warnedIds} = state;
  const planning: TripState = {
    status: 'planning',
    why,
    progress: null,
    goal,
    track,
    told,
    warnedIds,
  };
  if (track.trail.length === 0 || track.signal.kind === 'lost') {
    return {state: planning, events: []};
  }
  const from = state.status === 'following' ? state : planning;
  return withAdvice(reroute(from, why, surroundings), surroundings);
}

export function skipStop(
  state: TripState,
  surroundings: Surroundings,
): GuidanceUpdate {
  const goal = {...state.goal, via: state.goal.via.slice(1)};
  return replan({...state, goal, told: []}, 'asked', surroundings);
}

/** The person whom the trip leads to is somewhere else. A casualty's correction undoes even an arrival. */
export function moveDestination(
  state: TripState,
  to: Spot,
  surroundings: Surroundings,
): GuidanceUpdate {
  const byM = distanceM(state.goal.to, to);
  const moved = {...state, goal: {...state.goal, to}};
  if (state.goal.kind !== 'casualty' || byM <= CORRECTION_M) {
    return {state: state.status === 'arrived' ? state : moved, events: []};
  }
  // Fixes stop on arrival, so the last one no longer says where the skier is.
  const track = state.status === 'arrived' ? NO_TRACK : state.track;
  const update = replan({...moved, track}, 'corrected', surroundings);
  return {...update, events: [{type: 'corrected', byM}, ...update.events]};
}
