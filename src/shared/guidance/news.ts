import {nextCue} from './instructions';
import type {GuidanceEvent, GuidanceState} from './types';

/** Of what a batch of fixes caused, what is still worth saying at its end. */
export function currentNews(
  events: readonly GuidanceEvent[],
  {course, alongM, hasArrived}: GuidanceState,
): GuidanceEvent[] {
  const change = events.filter(({type}) => type !== 'instruction').at(-1);
  const last = events.at(-1);
  const isAhead =
    last?.type === 'instruction' &&
    !hasArrived &&
    course !== null &&
    last.cue === nextCue(course, alongM);
  return [
    ...(change ? [change] : []),
    ...(isAhead
      ? [{...last, distanceM: Math.max(0, last.cue.atM - alongM)}]
      : []),
  ];
}
