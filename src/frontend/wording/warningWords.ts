import {defineMessages, type IntlShape} from 'react-intl';
import type {Slope} from '../../shared/resort/model';
import type {RouteWarning} from '../../shared/routing/types';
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
  tight_lift: {
    id: 'warning.tightLift',
    defaultMessage:
      'You may miss {name}, which closes at {time}{isAssumed, select, true { (assumed)} other {}}.',
  },
  exposed_walk: {
    id: 'warning.exposedWalk',
    defaultMessage:
      '{length} on foot off the pistes, high on the mountain. There may be no path, and the ground may be dangerous.',
  },
  stand_in_walk: {
    id: 'warning.standInWalk',
    defaultMessage:
      'You walk {length} to get past {isNamed, select, true {{name}, } other {}}{colour, select, green {a green piste} blue {a blue piste} red {a red piste} other {a black piste}}.',
  },
  allowed_piste: {
    id: 'warning.allowedPiste',
    defaultMessage:
      'You ski {length} on {isNamed, select, true {{name}, } other {}}{colour, select, blue {a blue piste} red {a red piste} other {a black piste}} that you allowed.',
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
  thenTooHard: {
    id: 'warning.thenTooHard',
    defaultMessage:
      '{colour, select, blue {This starts on a blue piste} red {This starts on a red piste} other {This starts on a black piste}}{isNamed, select, true {: {name}} other {}}, and goes on above your level: {others}. That is {length} in all.',
  },
  pisteWithColour: {
    id: 'warning.pisteWithColour',
    defaultMessage:
      '{name} ({colour, select, blue {blue} red {red} other {black}})',
  },
});

export function pisteWithColour(intl: IntlShape, slope: Slope): string {
  return intl.formatMessage(m.pisteWithColour, {
    ...slopeValues(intl, slope),
    colour: slope.difficulty,
  });
}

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
  if (warning.type === 'exposed_walk') {
    return intl.formatMessage(message, {
      length: formatDistance(intl, warning.lengthM),
    });
  }
  if (warning.type === 'tight_lift') {
    return intl.formatMessage(message, {
      name: liftTitle(intl, warning.lift),
      time: formatClock(intl, warning.leaveBy.closesAt, timezone),
      isAssumed: String(warning.leaveBy.isAssumed),
    });
  }
  if ('lift' in warning) {
    return intl.formatMessage(message, {
      ...liftHoursValues(warning.hours),
      name: liftTitle(intl, warning.lift),
      time: formatClock(intl, warning.reachedAt, timezone),
    });
  }
  const others = ('then' in warning ? warning.then : []).map(slope =>
    pisteWithColour(intl, slope),
  );
  return intl.formatMessage(others.length > 0 ? m.thenTooHard : message, {
    ...slopeValues(intl, warning.slope),
    others: others.join(', '),
    colour: warning.slope.difficulty,
    length: 'lengthM' in warning ? formatDistance(intl, warning.lengthM) : '',
  });
}
