import {rideMs} from '../routing/network/pace';
import type {Leg, LiftLeg} from '../routing/types';
import {SECOND_MS} from '../time/durations';
import {nextCue} from './instructions';
import {isAtEntry} from './locate';
import type {Cue, GuidanceState} from './types';

export interface Outlook {
  /** The step that the skier is on. */
  step: Leg;
  /** The lift at whose entry they stand, once the cue that led to it is behind. */
  toBoard: LiftLeg | null;
  cue: Cue;
  toCueM: number;
  remainingM: number;
  remainingS: number;
}

/** What lies ahead, for the screen. Null while there is no route. */
export function outlookOf({course, alongM}: GuidanceState): Outlook | null {
  if (!course) return null;
  const {steps, legs, distanceM} = course.route;
  const cue = nextCue(course, alongM);
  const shareLeft = ({startM, lengthM}: Leg): number =>
    Math.min(1, Math.max(0, (startM + lengthM - alongM) / (lengthM || 1)));
  const step = steps.filter(({startM}) => startM <= alongM).at(-1)!;
  const isBoarding =
    step.kind === 'lift' && isAtEntry(step, alongM) && cue.atM > alongM;
  return {
    step,
    toBoard: isBoarding ? step : null,
    cue,
    toCueM: Math.max(0, cue.atM - alongM),
    remainingM: Math.max(0, distanceM - alongM),
    remainingS: legs.reduce(
      (sum, leg) => sum + secondsLeft(leg, shareLeft(leg)),
      0,
    ),
  };
}

function secondsLeft(leg: Leg, share: number): number {
  // A lift's wait is over once the ride has begun.
  return leg.kind === 'lift' && share < 1
    ? rideMs(leg.lengthM * share) / SECOND_MS
    : leg.seconds * share;
}
