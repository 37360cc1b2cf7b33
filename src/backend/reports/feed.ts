import {and, desc, eq, gt, sql, type SQL} from 'drizzle-orm';
import type {FeedReport, Report} from '../../shared/contracts/reports';
import {LONGEST_LIFE_MS} from '../../shared/rules/reports';
import {users} from '../accounts/tables';
import {before, type Context} from '../context';
import {RequestRefused} from '../RequestRefused';
import {reports, votes} from './tables';

export type VoteKind = typeof votes.$inferSelect.kind;

const votesOf = (kind: VoteKind) =>
  sql`${votes} where ${votes.reportId} = ${reports.id} and ${votes.kind} = ${kind}`;

/** The votes that count: a moderator's restoring dismisses the flags so far. */
export function tally(kind: VoteKind): SQL<number> {
  return sql`(select count(*)::int from ${votesOf(kind)} and not ${votes.isDismissed})`;
}

const hasVoted = (kind: VoteKind, viewerId: string | null) =>
  sql<boolean>`exists (select from ${votesOf(kind)} and ${votes.userId} = ${viewerId})`;

/** Newest first, and with the comments of hidden reports: see `withoutHiddenComment`. */
export async function selectReports(
  {db, now}: Pick<Context, 'db' | 'now'>,
  viewerId: string | null,
  where: SQL | undefined,
  limit = -1,
): Promise<FeedReport[]> {
  const rows = await db
    .select({
      id: reports.id,
      authorId: reports.authorId,
      authorName: users.displayName,
      resortId: reports.resortId,
      targetType: reports.targetType,
      targetId: reports.targetId,
      condition: reports.condition,
      comment: reports.comment,
      confirmations: tally('confirm'),
      flags: tally('flag'),
      confirmedByMe: hasVoted('confirm', viewerId),
      flaggedByMe: hasVoted('flag', viewerId),
      isHidden: reports.isHidden,
      createdAt: reports.createdAt,
      expiresAt: reports.expiresAt,
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.authorId))
    .where(where)
    .orderBy(desc(reports.createdAt))
    .limit(limit);

  const moment = now();
  return rows.map(({isHidden, createdAt, expiresAt, ...report}) => ({
    ...report,
    state: isHidden ? 'hidden' : expiresAt > moment ? 'visible' : 'expired',
    createdAt: createdAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
  }));
}

export async function findReport(
  context: Pick<Context, 'db' | 'now'>,
  id: string,
  viewerId: string | null,
): Promise<FeedReport> {
  const [report] = await selectReports(context, viewerId, eq(reports.id, id));
  if (!report) throw new RequestRefused('not_found');
  return report;
}

export function withoutHiddenComment<T extends Report>(report: T): T {
  return report.state === 'hidden' ? {...report, comment: ''} : report;
}

export function withoutViewer(seen: FeedReport): Report {
  const report: Report & Partial<FeedReport> = {...seen};
  delete report.confirmedByMe;
  delete report.flaggedByMe;
  return report;
}

export function isUnexpired(now: Date): SQL | undefined {
  return and(
    // Implied by the next line, but this one can use an index.
    gt(reports.createdAt, before(now, LONGEST_LIFE_MS)),
    gt(reports.expiresAt, now),
  );
}
