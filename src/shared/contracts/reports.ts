import * as v from 'valibot';
import {CONDITIONS, REPORT_STATES, TARGET_TYPES} from '../rules/reports';
import {ReportComment} from './inputs';
import {AgeMs, Instant, Key, Revision, Since, Uuid} from './primitives';

const subject = {
  targetType: v.picklist(TARGET_TYPES, 'required'),
  targetId: Key,
  condition: v.picklist(CONDITIONS, 'required'),
};

export const NewReport = v.object({
  ...subject,
  comment: v.nullish(ReportComment, ''),
  /** Makes a retry harmless: the same id gives the same report. */
  clientId: v.optional(Uuid),
  ageMs: AgeMs,
});
export type NewReport = v.InferOutput<typeof NewReport>;

export const Report = v.object({
  id: Uuid,
  authorId: Uuid,
  authorName: v.string(),
  resortId: v.string(),
  ...subject,
  /** Empty once the report is hidden. */
  comment: v.string(),
  confirmations: v.number(),
  flags: v.number(),
  state: v.picklist(REPORT_STATES),
  createdAt: Instant,
  expiresAt: Instant,
});
export type Report = v.InferOutput<typeof Report>;

/** A report as one user sees it. */
export const FeedReport = v.object({
  ...Report.entries,
  confirmedByMe: v.boolean(),
  flaggedByMe: v.boolean(),
});
export type FeedReport = v.InferOutput<typeof FeedReport>;

/** The answer to a post or a vote. It is at least as new as `revision`. */
export const WrittenReport = v.object({
  ...FeedReport.entries,
  revision: Revision,
});
export type WrittenReport = v.InferOutput<typeof WrittenReport>;

/** Both come from the caller's last answer. Without them the answer is whole. */
export const ReportChangesQuery = v.object({
  since: Since,
  view: v.optional(Key),
});
export type ReportChangesQuery = v.InferOutput<typeof ReportChangesQuery>;

export const ReportChanges = v.object({
  revision: Revision,
  /** Changes with the people whom the caller has blocked. */
  view: Key,
  /** Whether `reports` replaces all that the caller holds. */
  isWhole: v.boolean(),
  reports: v.array(Report),
  goneIds: v.array(Uuid),
  /** All of the caller's votes on live reports. */
  confirmedIds: v.array(Uuid),
  flaggedIds: v.array(Uuid),
});
export type ReportChanges = v.InferOutput<typeof ReportChanges>;
