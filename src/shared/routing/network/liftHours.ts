import {clockMinutes} from '../../time/localTime';
import type {Lift} from '../../resort/model';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../time/durations';

// Times here are milliseconds since midnight on the resort's clocks.

/** From late afternoon until morning, a lift whose hours are unknown may well have stopped. */
export function isLate(clock: number): boolean {
  return clock > 16 * HOUR_MS || clock < 7 * HOUR_MS;
}

function hoursOf({opensAt, closesAt}: Lift): {opens: number; closes: number} {
  return {
    opens: opensAt ? clockMinutes(opensAt) * MINUTE_MS : 0,
    closes: closesAt ? clockMinutes(closesAt) * MINUTE_MS : DAY_MS,
  };
}

export function runsAt(lift: Lift, time: number): boolean {
  const {opens, closes} = hoursOf(lift);
  const clock = time % DAY_MS;
  return closes > opens
    ? clock >= opens && clock <= closes
    : clock >= opens || clock <= closes;
}

/** Time left until the day's last ride, negative once it has gone. A village lift may run past midnight. */
export function msUntilClosing(lift: Lift, time: number): number {
  const {opens, closes} = hoursOf(lift);
  return closes - time + (closes <= opens && time > closes ? DAY_MS : 0);
}
