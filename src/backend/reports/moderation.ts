import {and, eq, gt, or} from 'drizzle-orm';
import type {Report} from '../../shared/contracts/reports';
import type {Context} from '../context';
import {inTransaction} from '../database/transaction';
import {
  announceReport,
  findReport,
  selectReports,
  tally,
  withoutViewer,
} from './feed';
import {reports, votes} from './tables';

export async function flaggedReports(context: Context): Promise<Report[]> {
  const needsLook = or(eq(reports.isHidden, true), gt(tally('flag'), 0));
  return (await selectReports(context, null, needsLook)).map(withoutViewer);
}

/** Restoring dismisses the flags but keeps them, so the same people cannot hide the report again. */
export async function setHidden(
  context: Context,
  id: string,
  isHidden: boolean,
): Promise<Report> {
  await inTransaction(context.db, async tx => {
    await tx.update(reports).set({isHidden}).where(eq(reports.id, id));
    if (isHidden) return;
    await tx
      .update(votes)
      .set({isDismissed: true})
      .where(and(eq(votes.reportId, id), eq(votes.kind, 'flag')));
  });
  const report = await findReport(context, id, null);
  announceReport(context, report);
  return withoutViewer(report);
}
