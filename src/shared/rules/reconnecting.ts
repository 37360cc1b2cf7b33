import {SECOND_MS} from '../time/durations';

const FIRST_WAIT_MS = SECOND_MS;
export const LONGEST_WAIT_MS = 30 * SECOND_MS;
export const LONGEST_SPREAD_MS = 25 * SECOND_MS;

/**
 * The wait before the next try, about twice as long after each failure. `chance` is from 0 to 1.
 * A server with a crowd asks for a `spreadMs`, so that its phones do not all return at once.
 */
export function retryWaitMs(
  failures: number,
  chance: number,
  spreadMs = 0,
): number {
  const longest = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures);
  const span = Math.max(longest / 2, Math.min(spreadMs, LONGEST_SPREAD_MS));
  return Math.min(longest / 2, LONGEST_WAIT_MS - span) + span * chance;
}
