import {clockMinutes} from '../resort/localTime';
import {DAY_MS, MINUTE_MS} from '../rules/durations';
import type {Lift} from '../resort/model';

// Times here are milliseconds since midnight on the resort's clocks.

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
