import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {FeedReport} from '../../shared/contracts/reports';
import {
  reportTargetsOf,
  type ReportTarget,
} from '../../shared/resort/reportTargets';
import type {Condition, TargetType} from '../../shared/rules/reports';
import {useRuntime} from '../contexts/RuntimeContext';
import {isPostOf} from '../runtime/social/reports';
import {useOutbox, useUser} from './useAccount';
import {useResort} from './useResort';

export interface ShownReport extends FeedReport {
  /** Missing when the report was made on another version of the map. */
  target: ReportTarget | undefined;
}

export interface WaitingReport {
  /** Its `clientId`. */
  id: string;
  resortId: string;
  targetType: TargetType;
  /** Missing while another resort is open, and `targetTitle` then names it. */
  target: ReportTarget | undefined;
  targetTitle: string | null;
  condition: Condition;
  comment: string;
}

export const isPosted = (
  report: ShownReport | WaitingReport,
): report is ShownReport => 'authorId' in report;

/** The open resort's live reports, newest first, with the user's votes that still wait counted as made. Only the user's own can be `hidden`. */
export function useReports(
  state: 'visible' | 'hidden' = 'visible',
): ShownReport[] {
  const pkg = useResort();
  const reports = useStore(
    useRuntime().social.reports.store,
    copy => copy.reports,
  );
  const confirmations = useOutbox('confirmReport');
  const flags = useOutbox('flagReport');
  return useMemo(() => {
    const waits = (votes: typeof confirmations | typeof flags, id: string) =>
      votes.some(({input, refusal}) => !refusal && input.params.id === id);
    return reports
      .filter(report => report.state === state)
      .map(report => ({
        ...report,
        target: reportTargetsOf(pkg).byPieceId.get(report.targetId),
        confirmedByMe: report.confirmedByMe || waits(confirmations, report.id),
        flaggedByMe: report.flaggedByMe || waits(flags, report.id),
      }))
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  }, [pkg, reports, confirmations, flags, state]);
}

/** The user's posts that wait in the outbox, from every resort, newest first. */
export function useWaitingReports(): WaitingReport[] {
  const pkg = useResort();
  const {clock} = useRuntime();
  const myId = useUser()?.id;
  const posted = useReports();
  const posts = useOutbox('postReport');
  return useMemo(() => {
    const mine = posted.filter(({authorId}) => authorId === myId);
    return posts
      .filter(
        post =>
          !post.refusal && !mine.some(report => isPostOf(post, report, clock)),
      )
      .map(({id, label, input: {params, body}}) => ({
        id: body.clientId ?? id,
        resortId: params.id,
        targetType: body.targetType,
        target:
          params.id === pkg.resort.id
            ? reportTargetsOf(pkg).byPieceId.get(body.targetId)
            : undefined,
        targetTitle: label,
        condition: body.condition,
        comment: body.comment ?? '',
      }))
      .reverse();
  }, [pkg, clock, myId, posted, posts]);
}
