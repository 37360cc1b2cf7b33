import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {CONDITION_FACTS, type Condition} from '../../../shared/rules/reports';
import {useReports} from '../../hooks/useReports';
import {conditionNames} from '../../wording/reportWords';
import {Remark} from '../Remark';

const m = defineMessages({
  reported: {
    id: 'mapSheet.reported',
    defaultMessage: 'Skiers report: {conditions}',
  },
});

/** What live reports say of some lifts or pistes, each condition once, the newest first. */
export function useReportedOn(wayIds: readonly string[]): Condition[] {
  const conditions = useReports()
    .filter(({target}) => target?.pieceIds.some(id => wayIds.includes(id)))
    .map(({condition}) => condition);
  return [...new Set(conditions)];
}

export function ReportedOn({
  wayIds,
}: {
  wayIds: readonly string[];
}): ReactElement | null {
  const {formatMessage} = useIntl();
  const conditions = useReportedOn(wayIds);
  const names = conditions.map(each => formatMessage(conditionNames[each]));
  return conditions[0] ? (
    <Remark
      tone="warning"
      icon={CONDITION_FACTS[conditions[0]].icon}
      text={formatMessage(m.reported, {conditions: names.join(', ')})}
    />
  ) : null;
}
