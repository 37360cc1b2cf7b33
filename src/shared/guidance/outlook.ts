import {rideMs} from '../routing/network/pace';
import type {Leg, LiftLeg} from '../routing/types';
import {SECOND_MS} from '../time/durations';
import {wayAhead, type WayAhead} from '../routing/describe/ways';
import {nextCue, sideAt} from './instructions';
import {isAtEntry, rideAt} from './locate';
import type {Cue, Following, Progress, Side} from './types';

export interface Outlook {
  /** What the skier follows now. */
  way: WayAhead;
  /** Where that sets off, until they have turned to it. */
  side: Side | null;
  /** The lift at whose entry they stand, once the cue that led to it is behind. */
  toBoard: LiftLeg | null;
  cue: Cue;
  toCueM: number;
  remainingM: number;
  remainingS: number;
  /** What the stops still ahead add to that. */
  staysS: number;
}

/** What lies ahead, for the screen. */
export function outlookOf({progress, goal}: Following): Outlook {
  const {course, alongM} = progress;
  const {route, endM} = course;
  const cue = nextCue(course, alongM);
  const ride = rideAt(course, alongM);
  const way = ride ? {leg: ride, towards: null} : wayAhead(route, alongM, endM);
  const lift = route.legs.find(
    (leg): leg is LiftLeg =>
      leg.kind === 'lift' &&
      way.leg.kind === 'lift' &&
      leg.geometry === way.leg.geometry,
  );
  const isBoarding =
    lift &&
    isAtEntry(lift, alongM) &&
    cue.atM > Math.max(alongM, lift.startM + 1);
  return {
    way,
    side: sideAt(progress),
    toBoard: isBoarding ? lift : null,
    cue,
    toCueM: Math.max(0, cue.atM - alongM),
    remainingM: Math.max(0, route.distanceM - alongM),
    remainingS: secondsLeft(progress),
    staysS: goal.via.reduce((sum, {stayMin = 0}) => sum + stayMin * 60, 0),
  };
}

export function secondsLeft({course, alongM}: Progress): number {
  const shareLeft = ({startM, lengthM}: Leg): number =>
    Math.min(1, Math.max(0, (startM + lengthM - alongM) / (lengthM || 1)));
  return course.route.legs.reduce((sum, leg) => {
    const share = shareLeft(leg);
    // A lift's wait is over once the ride has begun.
    const isRidden = leg.kind === 'lift' && share < 1;
    return (
      sum +
      (isRidden ? rideMs(leg.lengthM * share) / SECOND_MS : leg.seconds * share)
    );
  }, 0);
}
