import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useStore} from 'zustand';
import {useRuntime} from '../../contexts/RuntimeContext';
import type {WaitingReport} from '../../hooks/useReports';
import {headline} from '../../wording/reportWords';
import {Remark} from '../Remark';
import {ReportBody} from './ReportBody';
import {WithdrawButton} from './WithdrawButton';

const m = defineMessages({
  waiting: {
    id: 'unsentReports.waiting',
    defaultMessage: 'Waiting for a connection',
  },
});

interface Props {
  report: WaitingReport;
  isInSheet?: boolean;
  onObject: (reportId: string) => void;
}

export function WaitingItem({
  report,
  isInSheet,
  onObject,
}: Props): ReactElement {
  const intl = useIntl();
  const {id, resortId, target, targetTitle, condition} = report;
  const {currentId, downloaded} = useStore(useRuntime().resorts.library);
  const elsewhere = resortId === currentId ? undefined : downloaded[resortId];
  return (
    <ReportBody {...report} isInSheet={isInSheet}>
      {elsewhere && (
        <Remark tone="muted" icon="map-marker" text={elsewhere.name} />
      )}
      <Remark
        tone="warning"
        icon="clock-outline"
        text={intl.formatMessage(m.waiting)}
      />
      <WithdrawButton
        report={headline(intl, target ?? targetTitle, condition)}
        onPress={() => onObject(id)}
      />
    </ReportBody>
  );
}
