import {distanceM} from '../geo/measure';
import {wayAhead} from '../routing/describe/ways';
import type {Course} from './course';
import {rideAt} from './locate';
import type {
  Cue,
  Following,
  GuidanceEvent,
  GuidanceUpdate,
  Instruction,
  Onward,
  Progress,
  Side,
  Stage,
  TripState,
  TurnCue,
} from './types';

const FAR_M = 100;
const NEAR_M = 20;
/** Nearer than this, the first instruction would run into the second, so there is only one. */
const ONLY_ONE_M = 40;
/** An instruction comes at the fix nearest its mark, but no more than this before it. */
const EARLIEST_M = {far: 10, near: 20};
/** Beyond a junction by this much, the skier has passed it. */
const PASSED_M = 10;
const SOON_AFTER_M = 60;
const REMEMBERED = 8;

const markOf = (stage: Stage, {key}: Cue): string => `${stage}:${key}`;

export function isTold(told: readonly string[], {key}: Cue): boolean {
  return told.some(mark => mark.endsWith(`:${key}`));
}

export function nextCue({cues}: Course, alongM: number): Cue {
  return cues.find(({atM}) => atM + PASSED_M > alongM) ?? cues.at(-1)!;
}

/** Where the route sets off, until the skier has done so. */
export function sideAt({course, alongM}: Progress): Side | null {
  return alongM - course.startM < PASSED_M ? course.side : null;
}

export function onwardFrom(progress: Progress): Onward {
  const {course, alongM} = progress;
  const cue = course.cues.find(({atM}) => atM >= alongM) ?? course.cues.at(-1)!;
  const clearM = Math.max(0, cue.atM - alongM);
  const ride = rideAt(course, alongM);
  const way = ride
    ? {leg: {...ride, isUnderWay: true}, towards: null}
    : wayAhead(course.route, alongM, course.endM);
  const isAtTurn =
    'turn' in cue && clearM <= ONLY_ONE_M && !opensWithWalk(progress, cue);
  return {side: sideAt(progress), way: isAtTurn ? null : way, clearM};
}

/** A route that opens with a short walk has just said how far, and to what. */
function opensWithWalk({course}: Progress, cue: Cue): boolean {
  const {route, cues, startM, endM} = course;
  return (
    cue === cues[0] &&
    cue.atM - startM <= FAR_M &&
    wayAhead(route, startM, endM).leg.kind === 'walk'
  );
}

/** The turn that comes too soon after a cue to wait for it. */
function closeTurnAfter({cues}: Course, cue: Cue): TurnCue | null {
  const after = cues[cues.indexOf(cue) + 1];
  if (!after || !('turn' in after)) return null;
  return after.atM - cue.atM <= SOON_AFTER_M ? after : null;
}

function instructionFor(
  {course, alongM}: Progress,
  cue: Cue,
  stage: Stage,
  {isFirst, isLast}: {isFirst: boolean; isLast: boolean},
): Instruction {
  const after = course.cues[course.cues.indexOf(cue) + 1];
  const clearM = after ? after.atM - cue.atM : 0;
  return {
    type: 'instruction',
    cue,
    stage,
    distanceM: Math.max(0, cue.atM - alongM),
    then: isFirst ? closeTurnAfter(course, cue) : null,
    clearM: isLast ? clearM : 0,
  };
}

/** Adds the instructions that are due, if any. */
export function instruct({
  state,
  events,
}: GuidanceUpdate<Following>): GuidanceUpdate<Following> {
  const {progress, told, track} = state;
  const cue = nextCue(progress.course, progress.alongM);
  const leftM = cue.atM - progress.alongM;
  const [previous, fix] = [track.trail.at(-2), track.trail.at(-1)];
  const strideM = previous && fix ? distanceM(previous, fix) : 0;
  const isWithin = (stage: Stage, markM: number) =>
    leftM <= markM + Math.min(strideM / 2, EARLIEST_M[stage]);

  const stage = isWithin('near', NEAR_M) ? 'near' : 'far';
  const isFirst = !isTold(told, cue);
  const isDue =
    stage === 'near'
      ? 'turn' in cue && !told.includes(markOf('near', cue))
      : isFirst &&
        isWithin('far', FAR_M) &&
        ('turn' in cue || leftM > ONLY_ONE_M) &&
        !opensWithWalk(progress, cue);
  if (!isDue) return {state, events};

  const isLast = leftM <= ONLY_ONE_M || stage === 'near';
  const instruction = instructionFor(progress, cue, stage, {isFirst, isLast});
  const marks = [markOf(isLast ? 'near' : 'far', cue)];
  const said = [instruction];
  // Unless a lift carries them, a skier may be past a close turn by the next fix.
  const close = isLast && closeTurnAfter(progress.course, cue);
  if (close && close.action !== 'alight' && !isTold(told, close)) {
    instruction.then = null;
    marks.push(markOf('far', close));
    said.push(
      instructionFor(progress, close, 'far', {isFirst: true, isLast: false}),
    );
  }
  return {
    state: {...state, told: [...told, ...marks].slice(-REMEMBERED)},
    events: [...events, ...said],
  };
}

/** What the skier was last told, as it stands from where they are now. */
export function reminder(state: TripState): GuidanceEvent[] {
  if (state.status === 'stuck')
    return [{type: 'no_route', refusal: state.refusal}];
  if (state.status !== 'following') return [];
  if (state.track.signal.kind === 'lost') return [{type: 'gps_lost'}];
  if (state.deviation.kind === 'off_route') return [{type: 'off_route'}];
  const {progress, told} = state;
  const cue = nextCue(progress.course, progress.alongM);
  if (!isTold(told, cue))
    return [{type: 'reminder', onward: onwardFrom(progress)}];
  const isNear = 'turn' in cue && cue.atM - progress.alongM <= NEAR_M;
  return [
    instructionFor(progress, cue, isNear ? 'near' : 'far', {
      isFirst: true,
      isLast: isNear,
    }),
  ];
}

/** Forgets what was said of junctions that are far ahead again, since those are a fresh approach. */
export function stillTold(
  told: readonly string[],
  {cues}: Course,
  alongM: number,
): string[] {
  const close = cues.filter(({atM}) => atM <= alongM + 2 * FAR_M);
  return told.filter(mark => close.some(cue => isTold([mark], cue)));
}
