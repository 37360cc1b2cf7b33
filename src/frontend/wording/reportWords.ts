import {defineMessages, type IntlShape} from 'react-intl';
import type {ReportTarget} from '../../shared/resort/reportTargets';
import type {Condition} from '../../shared/rules/reports';
import {targetTitle} from './routeWords';

export const conditionNames = defineMessages<Condition>({
  powder: {id: 'condition.powder', defaultMessage: 'Powder'},
  groomed: {id: 'condition.groomed', defaultMessage: 'Groomed'},
  icy: {id: 'condition.icy', defaultMessage: 'Icy'},
  slushy: {id: 'condition.slushy', defaultMessage: 'Slushy'},
  crowded: {id: 'condition.crowded', defaultMessage: 'Crowded'},
  closed: {id: 'condition.closed', defaultMessage: 'Closed'},
  queue_long: {id: 'condition.queueLong', defaultMessage: 'Long queue'},
});

export const reportWords = defineMessages({
  newReport: {id: 'reports.new', defaultMessage: 'New report'},
  unknownTarget: {
    id: 'reports.unknownTarget',
    defaultMessage: 'Not on your map',
  },
  withdraw: {id: 'report.withdraw', defaultMessage: 'Take back'},
  withdrawOf: {id: 'report.withdrawOf', defaultMessage: 'Take back: {report}'},
  headline: {id: 'reports.headline', defaultMessage: '{target}: {condition}'},
});

/** A slope or lift on the open map, or else the title that it was reported under, if that is known. */
type Named = ReportTarget | string | null | undefined;

export function titleOf(intl: IntlShape, target: Named): string {
  if (typeof target === 'string') return target;
  return target
    ? targetTitle(intl, target.feature)
    : intl.formatMessage(reportWords.unknownTarget);
}

/** "Chamois: Icy". */
export function headline(
  intl: IntlShape,
  target: Named,
  condition: Condition,
): string {
  return intl.formatMessage(reportWords.headline, {
    target: titleOf(intl, target),
    condition: intl.formatMessage(conditionNames[condition]),
  });
}
