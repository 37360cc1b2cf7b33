import {distanceM} from '../geo/measure';
import type {Fix} from '../geo/types';
import {MINUTE_MS, SECOND_MS} from '../time/durations';
import {isLastKnown} from './message';

const MOVED_M = 25;
/** The wait between two moves doubles from the first to the second, which keeps a moving sender inside the server's allowance. */
const FIRST_WAIT_MS = 5 * SECOND_MS;
const LONGEST_WAIT_MS = 2 * MINUTE_MS;
/** Far enough to be another piste. */
const ELSEWHERE_M = 100;

/** Whether friends should get this fix in place of the one that was sent at `sentAt`. */
export function isWorthSending(
  sent: {fix: Fix | null; raisedAt: number; sentAt: number},
  fix: Fix,
  now: number,
): boolean {
  if (!sent.fix) return true;
  if (fix.at <= sent.fix.at || isLastKnown(fix, now)) return false;
  if (isLastKnown(sent.fix, sent.sentAt)) return true;
  const accuracyM = fix.accuracyM ?? Infinity;
  const sentAccuracyM = sent.fix.accuracyM ?? Infinity;
  if (sentAccuracyM > MOVED_M && accuracyM < sentAccuracyM / 2) return true;
  const waitMs = Math.min(
    LONGEST_WAIT_MS,
    Math.max(FIRST_WAIT_MS, sent.sentAt - sent.raisedAt),
  );
  return (
    now - sent.sentAt >= waitMs &&
    distanceM(sent.fix, fix) > Math.max(MOVED_M, accuracyM)
  );
}

type Alerted = Record<'lat' | 'lng', number | null>;

/** Whether a friend who set off for the position in `told` would miss the sender. */
export function isElsewhere(alert: Alerted, told: Alerted): boolean {
  const [now, then] = [alert, told].map(({lat, lng}) =>
    lat === null || lng === null ? null : {lat, lng},
  );
  return !!now && !!then && distanceM(now, then) > ELSEWHERE_M;
}
