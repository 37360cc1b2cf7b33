import {and, eq, gt, or} from 'drizzle-orm';
import type {Report} from '../../shared/contracts/reports';
import type {Context} from '../context';
import {inTransaction} from '../database/transaction';
import {recordChange} from '../feeds/changeLog';
import {RequestRefused} from '../RequestRefused';
import {findReport, selectReports, tally, withoutViewer} from './feed';
import {announceReports} from './liveFeed';
import {reports, votes} from './tables';

const MAX_LISTED = 1000;

export async function flaggedReports(context: Context): Promise<Report[]> {
  const needsLook = or(eq(reports.isHidden, true), gt(tally('flag'), 0));
  return (await selectReports(context, null, needsLook, MAX_LISTED)).map(
    withoutViewer,
  );
}

/** Restoring dismisses the flags but keeps them, so the same people cannot hide the report again. */
export async function setHidden(
  context: Context,
  id: string,
  isHidden: boolean,
): Promise<Report> {
  const resortId = await inTransaction(context.db, async tx => {
    const [row] = await tx
      .update(reports)
      .set({isHidden})
      .where(eq(reports.id, id))
      .returning();
    if (!row) throw new RequestRefused('not_found');
    if (!isHidden) {
      await tx
        .update(votes)
        .set({isDismissed: true})
        .where(and(eq(votes.reportId, id), eq(votes.kind, 'flag')));
    }
    await recordChange(tx, 'reports', row.resortId, [id]);
    return row.resortId;
  });
  await announceReports(context, [resortId]);
  return withoutViewer(await findReport(context, id, null));
}
