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
  headline: {id: 'reports.headline', defaultMessage: '{target}: {condition}'},
});

export function titleOf(
  intl: IntlShape,
  target: ReportTarget | undefined,
): string {
  return target
    ? targetTitle(intl, target.feature)
    : intl.formatMessage(reportWords.unknownTarget);
}

/** "Chamois: Icy". */
export function headline(
  intl: IntlShape,
  target: ReportTarget | undefined,
  condition: Condition,
): string {
  return intl.formatMessage(reportWords.headline, {
    target: titleOf(intl, target),
    condition: intl.formatMessage(conditionNames[condition]),
  });
}
