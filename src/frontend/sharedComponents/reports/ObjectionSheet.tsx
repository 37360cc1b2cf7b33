import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useUser} from '../../hooks/useAccount';
import {
  isPosted,
  type ShownReport,
  type WaitingReport,
} from '../../hooks/useReports';
import {headline, reportWords} from '../../wording/reportWords';
import {ConfirmSheet} from '../ConfirmSheet';
import {FlagSheet} from './FlagSheet';

const m = defineMessages({
  text: {
    id: 'report.withdrawText',
    defaultMessage:
      'Other skiers will not see this report, and routes will not warn of it.',
  },
});

interface Props {
  report: ShownReport | WaitingReport;
  onClose: () => void;
}

/** What can be done about a wrong report: another's is flagged, and one's own is taken back. */
export function ObjectionSheet({report, onClose}: Props): ReactElement {
  const intl = useIntl();
  const {reports} = useRuntime().social;
  const myId = useUser()?.id;
  if (isPosted(report) && report.authorId !== myId)
    return <FlagSheet report={report} onClose={onClose} />;

  const target =
    report.target ?? (isPosted(report) ? null : report.targetTitle);
  return (
    <ConfirmSheet
      title={headline(intl, target, report.condition)}
      text={intl.formatMessage(m.text)}
      confirmLabel={intl.formatMessage(reportWords.withdraw)}
      onConfirm={() => {
        onClose();
        reports.withdraw(report.id);
      }}
      onClose={onClose}
    />
  );
}
