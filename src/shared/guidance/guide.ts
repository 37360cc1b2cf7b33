// Guidance as a state machine: a trip's state and a fix give the next state, and what to tell
// the skier. docs/guidance.md has the states and the rules.
import {distanceM} from '../geo/measure';
import type {Fix} from '../geo/types';
import {hasReached} from './arrival';
import {isClosedAhead, warnOfReports} from './closures';
import {setOff} from './course';
import {deviationAfter, isAstray} from './deviation';
import {instruct, onwardFrom, reminder, stillTold} from './instructions';
import {
  locate,
  locateBeside,
  movesWithRoute,
  rideAt,
  type Sighting,
} from './locate';
import {isCertain, isClearOfCables, otherRideOf} from './otherRide';
import {reasonToReroute, reroute, RETRY_MS} from './reroute';
import {extendTrail, motionOf, weigh} from './track';
import type {
  Following,
  GuidanceEvent,
  GuidanceUpdate,
  Surroundings,
  TripState,
} from './types';

export function guide(
  before: TripState,
  fix: Fix,
  surroundings: Surroundings,
): GuidanceUpdate {
  if (before.status === 'arrived') return {state: before, events: []};
  const {signal, believed} = weigh(before.track, fix);
  if (signal.kind === 'lost') return loseSignal(before);

  let state: TripState = {...before, track: {...before.track, signal}};
  const events: GuidanceEvent[] = [];
  for (const each of believed) {
    if (state.status === 'arrived') break;
    const update = withAdvice(advance(state, each, surroundings), surroundings);
    state = update.state;
    events.push(...update.events);
  }
  if (before.track.signal.kind !== 'lost') return {state, events};
  const news = events.length > 0 ? events : reminder(state);
  return {state, events: [{type: 'gps_back'}, ...news]};
}

/** Fixes have been weak, or have not come, for too long. Indoors at a stop, that is to be expected. */
export function loseSignal(state: TripState): GuidanceUpdate {
  const isExpected =
    state.status === 'arrived' ||
    state.track.signal.kind === 'lost' ||
    (state.status === 'following' && state.deviation.kind === 'resting');
  if (isExpected) return {state, events: []};
  return {
    state: {...state, track: {...state.track, signal: {kind: 'lost'}}},
    events: [{type: 'gps_lost'}],
  };
}

/** Adds the warning and the instruction that are due to someone on the route, or close beside it. */
export function withAdvice(
  {state, events}: GuidanceUpdate,
  surroundings: Surroundings,
): GuidanceUpdate {
  if (state.status !== 'following' || isAstray(state)) return {state, events};
  return instruct(warnOfReports({state, events}, surroundings));
}

function advance(
  before: TripState,
  fix: Fix,
  surroundings: Surroundings,
): GuidanceUpdate {
  const {pkg, conditions} = surroundings;
  const sinceMs = Math.max(0, fix.at - (before.track.trail.at(-1) ?? fix).at);
  const {state, sighting, isOnRoute, isCarried} = place(
    before,
    fix,
    sinceMs,
    surroundings,
  );
  const {goal, track, progress} = state;
  if (
    !isCarried &&
    hasReached(pkg, track.trail, progress, goal.via[0] ?? goal.to)
  ) {
    return reach(state, sighting, surroundings);
  }

  switch (state.status) {
    case 'following': {
      const deviation = deviationAfter(state.deviation, {
        at: fix,
        isOnRoute,
        sinceMs,
      });
      const next = {...state, deviation};
      const why = reasonToReroute(
        next,
        state.deviation,
        sighting,
        surroundings,
      );
      return why ? reroute(next, why, surroundings) : {state: next, events: []};
    }
    case 'stuck': {
      const {told, warnedIds} = state;
      const isClosed =
        progress && isClosedAhead(progress, conditions.statusById);
      if (progress && isOnRoute && !isClosed) {
        const deviation = {kind: 'none'} as const;
        return {
          state: {
            status: 'following',
            goal,
            track,
            told,
            warnedIds,
            progress,
            deviation,
          },
          events: [{type: 'rejoined'}],
        };
      }
      if (Math.abs(fix.at - state.triedAt) < RETRY_MS)
        return {state, events: []};
      return reroute(state, state.why, surroundings);
    }
    case 'planning':
      return reroute(state, state.why, surroundings);
    case 'arrived':
      return {state, events: []};
  }
}

/** Puts the skier on the route or beside it, or on some other lift. */
function place(
  before: TripState,
  fix: Fix,
  sinceMs: number,
  {pkg}: Surroundings,
) {
  const trail = extendTrail(before.track.trail, fix);
  const motion = motionOf(trail);
  const {progress} = before;
  const sighting: Sighting = {
    fix,
    motion,
    lastAlongM: progress?.alongM ?? 0,
    movedM: progress ? distanceM(progress.placedAt, fix) : 0,
  };
  const found = progress && locate(progress.course, sighting);
  const isOnRoute = progress !== null && found !== null;
  const isAboard = isOnRoute && rideAt(progress.course, found) !== null;
  const isExplained =
    isOnRoute && movesWithRoute(progress.course, found, motion);
  const otherRide = isAboard
    ? null
    : otherRideOf(pkg, before, sighting, isExplained ? 0 : sinceMs);
  const isSkiing = isExplained && !isAboard && isClearOfCables(pkg, fix);
  const onSnow = isSkiing ? fix : before.track.onSnow;

  let state: TripState = {
    ...before,
    track: {...before.track, trail, otherRide, onSnow},
  };
  const alongM = found ?? (progress && locateBeside(progress.course, sighting));
  if (alongM !== null && state.progress && !isCertain(otherRide)) {
    const {course} = state.progress;
    const isGoingBack = alongM < state.progress.alongM;
    state = {
      ...state,
      told: isGoingBack ? stillTold(state.told, course, alongM) : state.told,
      progress: {...state.progress, alongM, placedAt: fix},
    };
  }
  return {
    state,
    sighting,
    isOnRoute,
    isCarried: isAboard || otherRide !== null,
  };
}

/** At a stop, the same route goes on with its next section. */
function reach(
  state: TripState,
  {fix, motion}: Sighting,
  surroundings: Surroundings,
): GuidanceUpdate {
  const {track, told, warnedIds, progress: old} = state;
  const [stop, ...via] = state.goal.via;
  const trip = {goal: {...state.goal, via}, track, warnedIds};
  if (!stop) {
    return {
      state: {...trip, told, status: 'arrived', progress: old},
      events: [{type: 'arrived'}],
    };
  }
  const reached = {type: 'stop', at: stop} as const;
  if (state.status !== 'following') {
    return {
      state: {
        ...trip,
        told: [],
        status: 'planning',
        why: 'asked',
        progress: null,
      },
      events: [reached],
    };
  }
  const {route, section} = state.progress.course;
  const progress = setOff(
    surroundings.pkg,
    route,
    section + 1,
    {...fix, ...motion},
    fix.at,
  );
  const deviation = {kind: 'resting', at: stop, since: fix.at} as const;
  const next: Following = {
    ...trip,
    told: [],
    status: 'following',
    progress,
    deviation,
  };
  return {
    state: next,
    events: [reached, {type: 'reminder', onward: onwardFrom(progress)}],
  };
}
