import {and, eq, or, sql} from 'drizzle-orm';
import type {Context} from '../context';
import {announceReport, findReport} from './feed';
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
  const rows = await db
    .update(reports)
    .set({isWithdrawn: true, expiresAt: expiry, latestExpiry: expiry})
    .where(
      and(
        eq(reports.authorId, authorId),
        or(eq(reports.id, id), eq(reports.clientId, id)),
      ),
    )
    .returning({id: reports.id});
  for (const row of rows)
    announceReport(context, await findReport(context, row.id, authorId));
}
