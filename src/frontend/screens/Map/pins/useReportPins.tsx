import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {
  pinSpot,
  type ReportTarget,
} from '../../../../shared/resort/reportTargets';
import {headline} from '../../../wording/reportWords';
import {TargetReportsSheet} from '../../../sharedComponents/reports/TargetReportsSheet';
import type {MapPin} from '../../../sharedComponents/ResortMap/types';
import {useReports, useWaitingReports} from '../../../hooks/useReports';

/** One pin for each reported slope or lift, also by a post that still waits. It shows a closure if one is reported, else the newest report. */
export function useReportPins(): MapPin[] {
  const intl = useIntl();
  const posted = useReports();
  const waiting = useWaitingReports();
  return useMemo(() => {
    const reports = [...waiting, ...posted];
    const closures = reports.filter(({condition}) => condition === 'closed');
    const leads = new Map<ReportTarget, (typeof reports)[number]>();
    for (const report of [...closures, ...reports]) {
      if (report.target && !leads.has(report.target))
        leads.set(report.target, report);
    }
    return [...leads].map(([target, {id, condition}]) => ({
      id: `report:${target.id}`,
      ...pinSpot(target),
      look: `report_${condition}`,
      name: headline(intl, target, condition),
      renderSheet: onClose => (
        <TargetReportsSheet target={target} leadId={id} onClose={onClose} />
      ),
    }));
  }, [intl, posted, waiting]);
}
