import type {Course} from './course';
import type {Cue, Instruction, GuidanceUpdate, Stage} from './types';

const FAR_M = 100;
const NEAR_M = 20;
/** Nearer than this, the first instruction would run into the second. */
const FAR_LEAST_M = 40;
/** An instruction comes at the fix nearest its mark, but no more than this before it. */
const EARLIEST_M = {far: 10, near: 20};
/** Beyond a junction by this much, the skier has passed it. */
const PASSED_M = 10;
const SOON_AFTER_M = 60;
const REMEMBERED = 8;

const markOf = (stage: Stage, {key}: Cue): string => `${stage}:${key}`;

export function nextCue({cues}: Course, alongM: number): Cue {
  return cues.find(({atM}) => atM + PASSED_M > alongM) ?? cues.at(-1)!;
}

function dueInstruction(
  course: Course,
  alongM: number,
  strideM: number,
  told: readonly string[],
): Instruction | null {
  const cue = nextCue(course, alongM);
  const distanceM = Math.max(0, cue.atM - alongM);
  const earlyM = (stage: Stage) => Math.min(strideM / 2, EARLIEST_M[stage]);
  const stage = distanceM <= NEAR_M + earlyM('near') ? 'near' : 'far';
  const isDue =
    stage === 'near'
      ? cue.action !== 'finish'
      : distanceM > FAR_LEAST_M && distanceM <= FAR_M + earlyM('far');
  const isTold = (which: Stage) => told.includes(markOf(which, cue));
  // A route that opens with a short walk has just said how far, and to what.
  const [first] = course.route.steps;
  const endsFirstWalk =
    first?.kind === 'walk' && cue === course.cues[0] && cue.atM <= FAR_M;
  if (!isDue || isTold(stage) || isTold('near')) return null;
  if (stage === 'far' && endsFirstWalk) return null;

  const after = course.cues[course.cues.indexOf(cue) + 1];
  const isSoon =
    after && after.action !== 'finish' && after.atM - cue.atM <= SOON_AFTER_M;
  return {
    type: 'instruction',
    cue,
    stage,
    distanceM,
    then: isSoon && stage === 'far' ? after : null,
  };
}

/** Adds the instruction that is due, if any. `strideM` is how far the skier goes from one fix to the next. */
export function instruct(
  {state, events}: GuidanceUpdate,
  strideM: number,
): GuidanceUpdate {
  const {course, alongM} = state;
  const due = course && dueInstruction(course, alongM, strideM, state.told);
  if (!due) return {state, events};
  const told = [...state.told, markOf(due.stage, due.cue)].slice(-REMEMBERED);
  return {state: {...state, told}, events: [...events, due]};
}

/** Forgets what was said of junctions that are far ahead again, since those are a fresh approach. */
export function stillTold(
  told: readonly string[],
  {cues}: Course,
  alongM: number,
): string[] {
  const close = cues.filter(({atM}) => atM <= alongM + 2 * FAR_M);
  return told.filter(mark => close.some(({key}) => mark.endsWith(`:${key}`)));
}
