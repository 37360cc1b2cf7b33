import {distanceM} from '../geo/measure';
import type {Fix} from '../geo/types';
import {MINUTE_MS} from '../time/durations';
import {isLastKnown} from './message';

const MOVED_M = 25;
/** Keeps a moving sender well inside the server's allowance. */
const MOVES_EVERY_MS = 2 * MINUTE_MS;

/** Whether friends should get this fix in place of the one that was sent at `sentAt`. */
export function isWorthSending(
  sent: {fix: Fix | null; sentAt: number},
  fix: Fix,
  now: number,
): boolean {
  if (!sent.fix) return true;
  if (fix.at <= sent.fix.at || isLastKnown(fix, now)) return false;
  if (isLastKnown(sent.fix, sent.sentAt)) return true;
  const accuracyM = fix.accuracyM ?? Infinity;
  const sentAccuracyM = sent.fix.accuracyM ?? Infinity;
  if (sentAccuracyM > MOVED_M && accuracyM < sentAccuracyM / 2) return true;
  return (
    now - sent.sentAt >= MOVES_EVERY_MS &&
    distanceM(sent.fix, fix) > Math.max(MOVED_M, accuracyM)
  );
}
