import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import type {ReportTarget} from '../../../shared/resort/reportTargets';
import {isPosted, useReports, useWaitingReports} from '../../hooks/useReports';
import {useServerNow} from '../../hooks/useServerNow';
import {PillButton} from '../PillButton';
import {Sheet} from '../Sheet';
import {ObjectionSheet} from './ObjectionSheet';
import {ReportItem} from './ReportItem';
import {reportWords, titleOf} from '../../wording/reportWords';
import {TargetMark} from './TargetMark';
import {WaitingItem} from './WaitingItem';

const m = defineMessages({
  all: {id: 'targetReports.all', defaultMessage: 'See all {count} reports'},
});

interface Props {
  target: ReportTarget;
  /** The report that the pin stands for. More would cover the map. */
  leadId: string;
  onClose: () => void;
}

/** What a report's pin opens. */
export function TargetReportsSheet({
  target,
  leadId,
  onClose,
}: Props): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const now = useServerNow();
  const reports = [...useWaitingReports(), ...useReports()].filter(
    report => report.target === target,
  );
  const lead = reports.find(({id}) => id === leadId);
  const [objectedId, setObjectedId] = useState<string | null>(null);
  const objected = reports.find(({id}) => id === objectedId);
  if (objected) return <ObjectionSheet report={objected} onClose={onClose} />;

  return (
    <Sheet
      passThrough
      title={titleOf(intl, target)}
      leading={<TargetMark target={target} />}
      onClose={onClose}>
      {lead && !isPosted(lead) && (
        <WaitingItem isInSheet report={lead} onObject={setObjectedId} />
      )}
      {lead && isPosted(lead) && (
        <ReportItem
          isInSheet
          report={lead}
          now={now}
          onObject={setObjectedId}
        />
      )}
      {reports.length > 1 ? (
        <PillButton
          compact
          variant="outlined"
          label={intl.formatMessage(m.all, {count: reports.length})}
          onPress={() => {
            onClose();
            navigation.navigate('Home', {
              screen: 'Reports',
              params: {targetId: target.id},
            });
          }}
        />
      ) : (
        <PillButton
          compact
          variant="outlined"
          label={intl.formatMessage(reportWords.newReport)}
          onPress={() => {
            onClose();
            navigation.navigate('NewReport', {
              targetType: target.feature.kind,
              targetId: target.id,
            });
          }}
        />
      )}
    </Sheet>
  );
}
