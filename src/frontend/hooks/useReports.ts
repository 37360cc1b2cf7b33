import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {FeedReport} from '../../shared/contracts/reports';
import {
  reportTargetsOf,
  type ReportTarget,
} from '../../shared/resort/reportTargets';
import {useRuntime} from '../contexts/RuntimeContext';
import {useOutbox} from './useAccount';
import {useResort} from './useResort';

export interface ShownReport extends FeedReport {
  /** Missing when the report was made on another version of the map. */
  target: ReportTarget | undefined;
}

/** The open resort's live reports, newest first, with the user's votes that still wait counted as made. */
export function useReports(): ShownReport[] {
  const pkg = useResort();
  const reports = useStore(
    useRuntime().social.reports.store,
    state => state.reports,
  );
  const confirmations = useOutbox('confirmReport');
  const flags = useOutbox('flagReport');
  return useMemo(() => {
    const waits = (votes: typeof confirmations | typeof flags, id: string) =>
      votes.some(({input, refusal}) => !refusal && input.params.id === id);
    return reports
      .map(report => ({
        ...report,
        target: reportTargetsOf(pkg).byPieceId.get(report.targetId),
        confirmedByMe: report.confirmedByMe || waits(confirmations, report.id),
        flaggedByMe: report.flaggedByMe || waits(flags, report.id),
      }))
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  }, [pkg, reports, confirmations, flags]);
}
