import {defineMessages, type IntlShape} from 'react-intl';
import type {ResortPackage} from '../../../shared/resort/model';
import type {Route} from '../../../shared/routing/types';
import {DAY_MS} from '../../../shared/time/durations';
import {localDay} from '../../../shared/time/localTime';
import type {End} from '../../lib/routeEnd';
import {formatClock, formatMinutes} from '../../wording/format';
import {leaveByNote} from '../../wording/lastLiftWords';
import {endTitle} from '../../wording/placeWords';
import {routeFigures, stepDetail, stepTitle} from '../../wording/routeWords';
import {warningText} from '../../wording/warningWords';
import type {Planned} from './types';

const m = defineMessages({
  stop: {
    id: 'builder.stop',
    defaultMessage: '{name}{isStay, select, true { ({stay} there)} other {}}',
  },
  stopLine: {id: 'builder.stopLine', defaultMessage: 'Stop: {stop}'},
  leaving: {id: 'builder.leaving', defaultMessage: 'Leaving {day} at {time}'},
});

export function stopText(
  intl: IntlShape,
  plan: Planned,
  index: number,
): string {
  const stop = plan.draft.stops[index]!;
  return intl.formatMessage(m.stop, {
    name: plan.titleOf(stop),
    isStay: String(Boolean(stop.stayMin)),
    stay: formatMinutes(intl, stop.stayMin ?? 0),
  });
}

export function dayText(intl: IntlShape, at: number, timezone: string): string {
  return intl.formatDate(localDay(timezone, at) * DAY_MS, {
    weekday: 'long',
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
}

export function leavingText(
  intl: IntlShape,
  at: number,
  timezone: string,
): string {
  return intl.formatMessage(m.leaving, {
    day: dayText(intl, at, timezone),
    time: formatClock(intl, at, timezone),
  });
}

/** The route as a message. "My position" would mean nothing to its reader, so each end is named. */
export function planText(
  intl: IntlShape,
  pkg: ResortPackage,
  plan: Planned,
  route: Route,
): string {
  const {name, timezone} = pkg.resort;
  const {departAt} = plan.conditions;
  const titleAt = (end: End, spot: Route['start']): string =>
    endTitle(intl, pkg, end === 'here' ? {kind: 'point', ...spot} : end);
  const stopsBefore = (step: number): string[] =>
    route.stops.flatMap(({stepIndex}, index) =>
      stepIndex === step
        ? intl.formatMessage(m.stopLine, {stop: stopText(intl, plan, index)})
        : [],
    );
  return [
    `${name}: ${titleAt(plan.ends.from, route.start)} → ${titleAt(plan.ends.to, route.end)}`,
    [formatMinutes(intl, route.etaMin), ...routeFigures(intl, route)].join(
      ' · ',
    ),
    ...(plan.isForLater ? [leavingText(intl, departAt, timezone)] : []),
    ...(route.leaveBy
      ? [
          leaveByNote(intl, route.leaveBy, timezone, departAt, plan.isForLater)
            .text,
        ]
      : []),
    ...route.warnings.map(warning => warningText(intl, warning, timezone)),
    '',
    ...route.steps.flatMap((step, index) => [
      ...stopsBefore(index),
      `${index + 1}. ${stepTitle(intl, step)}: ${stepDetail(intl, step, route.stepFigures[index]!)}`,
    ]),
    ...stopsBefore(route.steps.length),
  ].join('\n');
}
