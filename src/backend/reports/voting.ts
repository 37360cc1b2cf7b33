import {and, eq} from 'drizzle-orm';
import type {FeedReport} from '../../shared/contracts/reports';
import {confirmedExpiry, FLAGS_TO_HIDE} from '../../shared/rules/reports';
import type {Context} from '../context';
import {inTransaction} from '../database/transaction';
import type {Database} from '../database/types';
import {RequestRefused} from '../RequestRefused';
import {
  announceReport,
  findReport,
  withoutHiddenComment,
  type VoteKind,
} from './feed';
import {reports, votes} from './tables';

type ReportRow = typeof reports.$inferSelect;

async function effectOf(
  tx: Database,
  kind: VoteKind,
  {id, expiresAt, latestExpiry}: ReportRow,
): Promise<Partial<ReportRow>> {
  if (kind === 'confirm') {
    const life = {expiresAt: +expiresAt, latestExpiry: +latestExpiry};
    return {expiresAt: new Date(confirmedExpiry(life))};
  }
  const flags = await tx.$count(
    votes,
    and(
      eq(votes.reportId, id),
      eq(votes.kind, 'flag'),
      eq(votes.isDismissed, false),
    ),
  );
  return {isHidden: flags >= FLAGS_TO_HIDE};
}

/** A repeated vote, or one on a hidden report, changes nothing and gives the report as it stands. */
export async function vote(
  context: Context,
  userId: string,
  reportId: string,
  kind: VoteKind,
): Promise<FeedReport> {
  const {db, now} = context;
  const isThisReport = eq(reports.id, reportId);
  const hasCounted = await inTransaction(db, async tx => {
    const [row] = await tx
      .select()
      .from(reports)
      .where(isThisReport)
      .for('no key update');
    if (!row) throw new RequestRefused('not_found');
    if (row.authorId === userId) throw new RequestRefused('own_report');
    if (row.isHidden) return false;

    const added = await tx
      .insert(votes)
      .values({reportId, userId, kind})
      .onConflictDoNothing()
      .returning();
    if (added.length === 0) return false;
    if (row.expiresAt <= now()) throw new RequestRefused('report_expired');
    const effect = await effectOf(tx, kind, row);
    await tx.update(reports).set(effect).where(isThisReport);
    return true;
  });

  const report = await findReport(context, reportId, userId);
  if (hasCounted) announceReport(context, report);
  return withoutHiddenComment(report);
}
