import {defineMessages, type IntlShape} from 'react-intl';
import type {RouteRefusal, RouteWarning} from '../../shared/routing/types';
import {formatClock, formatDistance} from './format';
import {liftHoursValues, slopeValues} from './refusalWords';
import {targetTitle} from './routeWords';
import {liftTitle} from './skiWords';

const warnings = defineMessages<RouteWarning['type']>({
  starts_too_hard: {
    id: 'warning.startsTooHard',
    defaultMessage:
      '{colour, select, blue {This starts on a blue piste} red {This starts on a red piste} other {This starts on a black piste}}{isNamed, select, true {: {name}} other {}}. You can leave it after {length}.',
  },
  starts_closed: {
    id: 'warning.startsClosed',
    defaultMessage:
      'This starts on a closed piste{isNamed, select, true {: {name}} other {}}. You can leave it after {length}.',
  },
  reported_closed: {
    id: 'warning.reportedClosed',
    defaultMessage: 'Skiers report that {name} is closed.',
  },
  outside_hours: {
    id: 'warning.outsideHours',
    defaultMessage:
      'For planning only. {hours, select, none {{name} does not run today} one {{name} runs from {opensAt} to {closesAt}} other {{name} runs {sessions}}}, and you would reach it at {time}.',
  },
  late_lift: {
    id: 'warning.lateLift',
    defaultMessage:
      'You reach {name} at {time}. Its hours are not known, and it may not be running.',
  },
  ski_route: {
    id: 'warning.skiRoute',
    defaultMessage:
      '{isNamed, select, true {{name}} other {Part of the way}} is a ski route, which may be neither groomed nor patrolled.',
  },
  estimated_grade: {
    id: 'warning.estimatedGrade',
    defaultMessage:
      '{isNamed, select, true {{name}} other {One piste}} has no grade on the map. Its steepness suggests {colour, select, green {green} blue {blue} red {red} other {black}}.',
  },
});

const m = defineMessages({
  noWayBack: {
    id: 'warning.noWayBack',
    defaultMessage:
      '{hasHome, select, true {No way back to {home}.} other {No way back to where you start.}} {why, select, blue {It needs a blue piste.} red {It needs a red piste.} black {It needs a black piste.} closed {The way is closed.} lift_hours {A lift will have stopped.} drag_lift {It needs a drag lift.} other {No piste or lift leads there.}}',
  },
});

export function warningText(
  intl: IntlShape,
  warning: RouteWarning,
  timezone: string,
): string {
  const message = warnings[warning.type];
  if ('target' in warning) {
    const name = targetTitle(intl, warning.target);
    return intl.formatMessage(message, {name});
  }
  if ('lift' in warning) {
    return intl.formatMessage(message, {
      ...liftHoursValues(warning.hours),
      name: liftTitle(intl, warning.lift),
      time: formatClock(intl, warning.reachedAt, timezone),
    });
  }
  return intl.formatMessage(message, {
    ...slopeValues(intl, warning.slope),
    colour: warning.slope.difficulty,
    length: 'lengthM' in warning ? formatDistance(intl, warning.lengthM) : '',
  });
}

export function noWayBackText(
  intl: IntlShape,
  {home, refusal}: {home: {name?: string} | null; refusal: RouteRefusal},
): string {
  return intl.formatMessage(m.noWayBack, {
    hasHome: String(home !== null),
    home: home?.name,
    why: refusal.reason === 'too_hard' ? refusal.needed : refusal.reason,
  });
}
