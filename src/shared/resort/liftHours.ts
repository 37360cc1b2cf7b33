/** The one answer to whether a lift runs at a moment, and when it next closes. */
import {DAY_MS, MINUTE_MS} from '../time/durations';
import {clockMinutes} from '../time/localTime';
import type {HoursById, Lift, Period, Span, StatusById} from './model';

/** In milliseconds since the resort's midnight. One that runs into the night closes after 24 h. */
export interface Session {
  opensMs: number;
  closesMs: number;
}

/** A lift's sessions on one day, in order. Empty if it does not run that day, and null if its hours are unknown. */
export type DayHours = readonly Session[] | null;

/** What the operator has said since the package was made. */
export interface OfficialWord {
  statusById?: StatusById;
  hoursById?: HoursById;
}

export type LiftTimes = Pick<Lift, 'opensAt' | 'closesAt' | 'timetable'>;

/** A Wednesday in high season, whose hours stand for the lift's usual ones. */
const USUAL_DAY = Date.UTC(2026, 1, 11) / DAY_MS;

export const EVERY_DAY = {from: '01-01', until: '12-31', weekdays: 0b1111111};

/** `day` is as `localDay` gives it. The operator's hours win, and so does an `open` over a season. */
export function hoursOn(
  lift: Lift,
  day: number,
  {statusById, hoursById}: OfficialWord = {},
): DayHours {
  const spans = hoursById?.[lift.id] ?? spansOn(lift, day);
  if (spans?.length === 0 && statusById?.[lift.id] === 'open') return null;
  return spans && sessionsOf(spans);
}

function spansOn(
  {timetable, opensAt, closesAt}: LiftTimes,
  day: number,
): readonly Span[] | null {
  if (timetable.length === 0) {
    return opensAt || closesAt
      ? [{opensAt: opensAt ?? '00:00', closesAt: closesAt ?? '24:00'}]
      : null;
  }
  const date = new Date(day * DAY_MS);
  let spans: readonly Span[] | null = [];
  for (const period of timetable.filter(each => covers(each, date))) {
    spans = period.isAdded
      ? spans && period.spans && [...spans, ...period.spans]
      : period.spans;
  }
  return spans;
}

function covers({from, until, weekdays}: Period, date: Date): boolean {
  const today = date.toISOString().slice(5, 10);
  const isInSeason =
    from <= until
      ? from <= today && today <= until
      : from <= today || today <= until;
  return isInSeason && (weekdays & (1 << ((date.getUTCDay() + 6) % 7))) > 0;
}

/** In order, with those that meet or overlap made one. */
export function sessionsOf(spans: readonly Span[]): Session[] {
  const sessions: Session[] = [];
  const all = spans.map(({opensAt, closesAt}) => {
    const opensMs = clockMinutes(opensAt) * MINUTE_MS;
    const closesMs = clockMinutes(closesAt) * MINUTE_MS;
    return {opensMs, closesMs: closesMs + (closesMs <= opensMs ? DAY_MS : 0)};
  });
  for (const session of all.sort((a, b) => a.opensMs - b.opensMs)) {
    const last = sessions.at(-1);
    if (!last || last.closesMs < session.opensMs) sessions.push(session);
    else last.closesMs = Math.max(last.closesMs, session.closesMs);
  }
  return sessions;
}

/** `HH:MM`. The day's end is `24:00`. */
export function clockText(ms: number): string {
  return ms === DAY_MS ? '24:00' : new Date(ms).toISOString().slice(11, 16);
}

/** "09:00–12:00, 13:30–16:30". */
export function sessionsText(sessions: readonly Session[]): string {
  return sessions
    .map(
      ({opensMs, closesMs}) => `${clockText(opensMs)}–${clockText(closesMs)}`,
    )
    .join(', ');
}

/** Unknown hours never bar a lift. Just past midnight, the day before is taken to be like this one. */
export function runsAt(hours: DayHours, clockMs: number): boolean {
  if (!hours) return true;
  const clock = clockMs % DAY_MS;
  for (const {opensMs, closesMs} of hours) {
    if (clock >= opensMs && clock <= closesMs) return true;
    if (closesMs > DAY_MS && clock + DAY_MS <= closesMs) return true;
  }
  return false;
}

/** The end of the session that is running, or else of the next. Null if there is none, or the hours are unknown. */
export function nextClosingMs(hours: DayHours, clockMs: number): number | null {
  const lastNightMs = (hours?.at(-1)?.closesMs ?? 0) - DAY_MS;
  if (lastNightMs > 0 && clockMs <= lastNightMs) return lastNightMs;
  return hours?.find(({closesMs}) => closesMs >= clockMs)?.closesMs ?? null;
}

/** The last moment, no later than `byMs`, at which the lift runs. Null if it has not run by then. */
export function latestRideMs(hours: DayHours, byMs: number): number | null {
  if (!hours) return byMs;
  const lastNightMs = (hours.at(-1)?.closesMs ?? 0) - DAY_MS;
  let latestMs = lastNightMs > 0 ? Math.min(byMs, lastNightMs) : null;
  for (const {opensMs, closesMs} of hours) {
    if (opensMs > byMs) break;
    latestMs = Math.max(latestMs ?? 0, Math.min(byMs, closesMs));
  }
  return latestMs;
}

/** A lift's fields for a timetable of at least one period. */
export function timesOf(timetable: Period[]): LiftTimes {
  const usual = [
    ...(spansOn({opensAt: null, closesAt: null, timetable}, USUAL_DAY) ?? []),
  ].sort((a, b) => a.opensAt.localeCompare(b.opensAt));
  const [{from, until, weekdays}] = timetable as [Period];
  const isPlain =
    timetable.length === 1 &&
    usual.length === 1 &&
    weekdays === EVERY_DAY.weekdays &&
    from === EVERY_DAY.from &&
    until === EVERY_DAY.until;
  return {
    opensAt: usual[0]?.opensAt ?? null,
    closesAt: usual.at(-1)?.closesAt ?? null,
    timetable: isPlain ? [] : timetable,
  };
}

/** The same for hours that hold on every day. */
export function timesOfSpans(spans: readonly Span[]): LiftTimes {
  return timesOf([{...EVERY_DAY, isAdded: false, spans}]);
}
