import {and, eq, or, sql} from 'drizzle-orm';
import type {Context} from '../context';
import {inTransaction} from '../database/transaction';
import {recordChange} from '../feeds/changeLog';
import {announceReports} from './liveFeed';
import {reports} from './tables';

/**
 * Expires the author's own report now. The row stays, so that a retry of the post cannot bring it
 * back and a moderator still sees what was flagged. A post that never arrived needs nothing.
 */
export async function withdrawReport(
  context: Context,
  authorId: string,
  id: string,
): Promise<void> {
  const {db, now} = context;
  const expiry = sql`least(${reports.expiresAt}, ${now()})`;
  const resortIds = await inTransaction(db, async tx => {
    const rows = await tx
      .update(reports)
      .set({isWithdrawn: true, expiresAt: expiry, latestExpiry: expiry})
      .where(
        and(
          eq(reports.authorId, authorId),
          or(eq(reports.id, id), eq(reports.clientId, id)),
        ),
      )
      .returning();
    for (const row of rows)
      await recordChange(tx, 'reports', row.resortId, [row.id]);
    return rows.map(({resortId}) => resortId);
  });
  await announceReports(context, resortIds);
}
