import {defineMessages, type IntlShape} from 'react-intl';
import type {WayHome} from '../../shared/nearby/types';
import {isMissed} from '../../shared/routing/search/lastLifts';
import type {LeaveBy, RouteRefusal} from '../../shared/routing/types';
import {MINUTE_MS} from '../../shared/time/durations';
import {formatClock} from './format';
import {liftTitle} from './skiWords';

const m = defineMessages({
  closing: {
    id: 'lastLift.closing',
    defaultMessage:
      '{lift}, closing at {closesAt}{isAssumed, select, true { (assumed)} other {}}',
  },
  leaveBy: {
    id: 'lastLift.leaveBy',
    defaultMessage:
      '{when, select, over {Probably too late} now {Leave now} other {Leave by {time}}} for {closing}',
  },
  none: {
    id: 'wayBack.none',
    defaultMessage:
      '{to, select, home {No way back to {home}} other {No way back from there}}',
  },
  why: {
    id: 'wayBack.why',
    defaultMessage:
      '{text}. {why, select, blue {It needs a blue piste.} red {It needs a red piste.} black {It needs a black piste.} closed {The way is closed.} lift_hours {A lift will have stopped.} drag_lift {It needs a drag lift.} avoided {It needs what you are avoiding.} other {No piste or lift leads there.}}',
  },
  late: {
    id: 'wayBack.late',
    defaultMessage:
      '{to, select, home {You may not get back to {home}} other {You may not get back}}{isBrief, select, true {} other {: you need {closing}}}',
  },
  open: {
    id: 'wayBack.open',
    defaultMessage:
      '{to, select, home {To get back to {home}} other {To get back}}, leave there by {time}{isBrief, select, true {} other { for {closing}}}',
  },
});

/** A time to leave that is nearer than this is a warning. */
const SOON_MS = 45 * MINUTE_MS;
/** One further off than this is no part of choosing where to go. */
const WORTH_SAYING_MS = 120 * MINUTE_MS;

export type WayBack = WayHome & {
  homeName: string | undefined;
  /** Why there is none. */
  refusal?: RouteRefusal | null;
};

export interface TimeNote {
  text: string;
  isWarning: boolean;
}

function valuesOf(intl: IntlShape, leaveBy: LeaveBy, timezone: string) {
  return {
    time: formatClock(intl, leaveBy.at, timezone),
    closing: intl.formatMessage(m.closing, {
      lift: liftTitle(intl, leaveBy.lift),
      closesAt: formatClock(intl, leaveBy.closesAt, timezone),
      isAssumed: String(leaveBy.isAssumed),
    }),
  };
}

/** `now` once the margin is being spent, and `over` once even the estimate misses the lift. */
export function urgencyOf(
  leaveBy: LeaveBy,
  now: number,
): 'later' | 'now' | 'over' {
  if (now > leaveBy.lastChanceAt) return 'over';
  return isMissed(leaveBy, now) ? 'now' : 'later';
}

/** "Leave by 15:20 for Plateau Rosa, closing at 16:00 (assumed)". For a later plan, `now` is its departure. */
export function leaveByNote(
  intl: IntlShape,
  leaveBy: LeaveBy,
  timezone: string,
  now: number,
  isForLater = false,
): TimeNote {
  const when = urgencyOf(leaveBy, now);
  return {
    text: intl.formatMessage(m.leaveBy, {
      ...valuesOf(intl, leaveBy, timezone),
      when: when === 'now' && isForLater ? 'later' : when,
    }),
    isWarning: leaveBy.at - now <= SOON_MS,
  };
}

/** What to know about getting back from a place, or null while there is time enough. */
export function wayBackNote(
  intl: IntlShape,
  way: WayBack,
  timezone: string,
  arriveAt: number,
  isBrief = false,
): TimeNote | null {
  const {to, homeName: home, refusal} = way;
  if (way.state === 'none') {
    const text = intl.formatMessage(m.none, {to, home});
    const why =
      refusal?.reason === 'too_hard' ? refusal.needed : refusal?.reason;
    return {
      text: why ? intl.formatMessage(m.why, {text, why}) : text,
      isWarning: true,
    };
  }
  const spareMs = (way.leaveBy?.at ?? Infinity) - arriveAt;
  if (!way.leaveBy || spareMs > WORTH_SAYING_MS) return null;
  return {
    text: intl.formatMessage(m[way.state], {
      ...valuesOf(intl, way.leaveBy, timezone),
      to,
      home,
      isBrief: String(isBrief),
    }),
    isWarning: spareMs <= SOON_MS,
  };
}
