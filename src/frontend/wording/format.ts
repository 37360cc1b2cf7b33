import {defineMessages, type IntlShape} from 'react-intl';
import {MINUTE_MS} from '../../shared/time/durations';

const m = defineMessages({
  metres: {id: 'format.metres', defaultMessage: '{metres, number}\u00a0m'},
  kilometres: {id: 'format.kilometres', defaultMessage: '{km, number}\u00a0km'},
  minutes: {id: 'format.minutes', defaultMessage: '{minutes} min'},
  hours: {
    id: 'format.hours',
    defaultMessage: '{hours} h{minutes, plural, =0 {} other { # min}}',
  },
  justNow: {id: 'format.justNow', defaultMessage: 'just now'},
  minutesAgo: {id: 'format.minutesAgo', defaultMessage: '{minutes} min ago'},
  hoursAgo: {id: 'format.hoursAgo', defaultMessage: '{hours} h ago'},
  daysAgo: {
    id: 'format.daysAgo',
    defaultMessage: '{days, plural, one {# day ago} other {# days ago}}',
  },
});

/** Whole metres, for heights and drops. */
export function formatMetres(intl: IntlShape, metres: number): string {
  return intl.formatMessage(m.metres, {metres: Math.round(metres) || 0});
}

/** Rounded as far as GPS and a glance justify. */
export function formatDistance(intl: IntlShape, metres: number): string {
  if (metres < 100) return formatMetres(intl, metres);
  if (metres < 995) return formatMetres(intl, Math.round(metres / 10) * 10);
  const km =
    metres < 100_000
      ? Math.round(metres / 100) / 10
      : Math.round(metres / 1000);
  return intl.formatMessage(m.kilometres, {km});
}

export function formatMinutes(intl: IntlShape, exact: number): string {
  const minutes = Math.max(1, Math.round(exact));
  return minutes < 60
    ? intl.formatMessage(m.minutes, {minutes})
    : intl.formatMessage(m.hours, {
        hours: Math.floor(minutes / 60),
        minutes: minutes % 60,
      });
}

export function formatAge(intl: IntlShape, ageMs: number): string {
  const minutes = Math.floor(ageMs / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return intl.formatMessage(m.justNow);
  if (hours < 1) return intl.formatMessage(m.minutesAgo, {minutes});
  if (hours < 24) return intl.formatMessage(m.hoursAgo, {hours});
  return intl.formatMessage(m.daysAgo, {days: Math.floor(hours / 24)});
}

/** On the 24-hour clock, as lifts post their hours. Without a zone, the phone's own. */
export function formatClock(
  intl: IntlShape,
  at: number,
  timeZone?: string,
): string {
  return intl.formatTime(at, {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone,
  });
}
