import {and, eq} from 'drizzle-orm';
import type {WrittenReport} from '../../shared/contracts/reports';
import {confirmedExpiry, FLAGS_TO_HIDE} from '../../shared/rules/reports';
import type {Context} from '../context';
import {inTransaction} from '../database/transaction';
import type {Database} from '../database/types';
import {recordChange} from '../feeds/changeLog';
import {RequestRefused} from '../RequestRefused';
import type {VoteKind} from './feed';
import {announceAndFind} from './liveFeed';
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
): Promise<WrittenReport> {
  const {db, now} = context;
  const isThisReport = eq(reports.id, reportId);
  const report = await inTransaction(db, async tx => {
    const [row] = await tx
      .select()
      .from(reports)
      .where(isThisReport)
      .for('no key update');
    if (!row) throw new RequestRefused('not_found');
    if (row.authorId === userId) throw new RequestRefused('own_report');
    if (row.isHidden) return row;

    const added = await tx
      .insert(votes)
      .values({reportId, userId, kind})
      .onConflictDoNothing()
      .returning();
    if (added.length === 0) return row;
    if (row.expiresAt <= now()) throw new RequestRefused('report_expired');
    const effect = await effectOf(tx, kind, row);
    await tx.update(reports).set(effect).where(isThisReport);
    await recordChange(tx, 'reports', row.resortId, [reportId]);
    return row;
  });

  return announceAndFind(context, report, userId);
}
