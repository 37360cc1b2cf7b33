// When a skier must set off to make a lift. Estimates are kind and closings are often unknown, so this errs early.

import {
  type DayHours,
  nextClosingMs,
  type Session,
} from '../../resort/liftHours';
import type {Lift} from '../../resort/model';
import {DAY_MS, MINUTE_MS} from '../../time/durations';
import {ASSUMED_CLOSING_MS} from '../network/liftHours';
import {liftOf} from '../network/network';
import {HAS_HOURS, RIDES_DOWN} from '../network/traits';
import type {LeaveBy} from '../types';
import type {Rules} from './rules';

/** For the queue, and a lift that shuts its gate early. */
const MARGIN_MS = 10 * MINUTE_MS;

function isClosingKnown({opensAt, closesAt}: Lift, hours: DayHours): boolean {
  const hasOnlyOpening =
    opensAt !== null && closesAt === null && hours?.at(-1)?.closesMs === DAY_MS;
  return hours !== null && !hasOnlyOpening;
}

function sessionsOf(lift: Lift, hours: DayHours): readonly Session[] {
  return isClosingKnown(lift, hours)
    ? hours!
    : [{opensMs: hours?.[0]?.opensMs ?? 0, closesMs: ASSUMED_CLOSING_MS}];
}

/** For a ride that is reached `elapsedMs` after setting off. Null if its lift does not run that day. */
export function leaveByFor(
  rules: Rules,
  edge: number,
  elapsedMs: number,
): LeaveBy | null {
  const {clockMs, departAt, slowness} = rules;
  const lift = liftOf(rules.network, edge);
  const hours = rules.hours[edge]!;
  const sessions = sessionsOf(lift, hours);
  const closesMs =
    nextClosingMs(sessions, clockMs + elapsedMs) ?? sessions.at(-1)?.closesMs;
  if (closesMs === undefined) return null;
  const closesAt = departAt - clockMs + closesMs;
  return {
    at: wholeMinute(closesAt - MARGIN_MS - slowness * elapsedMs),
    lift,
    closesAt,
    lastChanceAt: closesAt - elapsedMs,
    isAssumed: !isClosingKnown(lift, hours),
  };
}

/** The same, from a search back under `withMargins`, which found the latest times to set off and to board. */
export function leaveByFromLatest(
  rules: Rules,
  edge: number,
  leaveMs: number,
  boardMs: number,
): LeaveBy {
  const {departAt, slowness} = rules;
  const lift = liftOf(rules.network, edge);
  const closesAt = wholeMinute(departAt + MARGIN_MS + slowness * boardMs);
  return {
    at: wholeMinute(departAt + slowness * leaveMs),
    lift,
    closesAt,
    lastChanceAt: closesAt - (boardMs - leaveMs),
    isAssumed: !isClosingKnown(lift, rules.hours[edge]!),
  };
}

/** Downwards, but for the error of a time in whole milliseconds. */
export function wholeMinute(at: number): number {
  return Math.floor((at + 2) / MINUTE_MS) * MINUTE_MS;
}

export function isMissed({at}: LeaveBy, now: number): boolean {
  return now >= at + MINUTE_MS;
}

export function earlier(a: LeaveBy | null, b: LeaveBy | null): LeaveBy | null {
  return b && (!a || b.at < a.at) ? b : a;
}

/**
 * Rules under which a lift counts only if it is made with time to spare. Each
 * closing is brought forward to the last estimated time that leaves that margin.
 */
export function withMargins(rules: Rules): Rules {
  const {network, clockMs, slowness} = rules;
  const traits = rules.traits.slice();
  const hours = rules.hours.slice();
  for (const lift of network.pkg.lifts) {
    const rides = network.edgesByRef.get(lift.id);
    if (!rides) continue;
    const sessions = sessionsOf(lift, hours[rides[0]!]!).map(
      ({opensMs, closesMs}) => ({
        opensMs,
        closesMs:
          clockMs + Math.round((closesMs - MARGIN_MS - clockMs) / slowness),
      }),
    );
    for (let i = 0; i < rides.length; i++) {
      hours[rides[i]!] = sessions;
      traits[rides[i]!]! |= HAS_HOURS;
    }
  }
  return {
    ...rules,
    traits,
    hours,
    traitsInUse: rules.traitsInUse | HAS_HOURS,
    barred: rules.barred | HAS_HOURS,
  };
}

/** Whoever must get home will gladly ride down. */
export function ridingDown(rules: Rules): Rules {
  return {...rules, barred: rules.barred & ~RIDES_DOWN};
}
