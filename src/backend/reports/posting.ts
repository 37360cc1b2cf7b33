import {randomUUID} from 'node:crypto';
import {and, desc, eq, gt, inArray, lt, or} from 'drizzle-orm';
import type {NewReport, WrittenReport} from '../../shared/contracts/reports';
import {
  LONGEST_LIFE_MS,
  newReportLife,
  REPORT_INTERVAL_MS,
} from '../../shared/rules/reports';
import {lockUsers} from '../accounts/users';
import {before, type Context} from '../context';
import {inTransaction} from '../database/transaction';
import type {Database} from '../database/types';
import {recordChange} from '../feeds/changeLog';
import {spend} from '../limits';
import {RequestRefused} from '../RequestRefused';
import {lastRideAt} from '../resorts/status';
import {tally} from './feed';
import {announceAndFind} from './liveFeed';
import {reports} from './tables';

type NewRow = typeof reports.$inferInsert;

async function earlierAttempt(
  tx: Database,
  authorId: string,
  clientId?: string,
) {
  if (!clientId) return undefined;
  const [row] = await tx
    .select({id: reports.id})
    .from(reports)
    .where(and(eq(reports.authorId, authorId), eq(reports.clientId, clientId)));
  return row?.id;
}

/** Looks both ways in time, since a queued post may be older than one already here. */
async function refuseIfTooSoon(
  tx: Database,
  row: NewRow,
  pieceIds: string[],
  now: Date,
) {
  const [neighbour] = await tx
    .select({createdAt: reports.createdAt})
    .from(reports)
    .where(
      and(
        eq(reports.authorId, row.authorId),
        eq(reports.resortId, row.resortId),
        eq(reports.targetType, row.targetType),
        inArray(reports.targetId, pieceIds),
        // A mistake can be put right at once, but taking back is no way round flags.
        or(
          eq(reports.isWithdrawn, false),
          eq(reports.isHidden, true),
          gt(tally('flag'), 0),
        ),
        gt(reports.createdAt, before(row.createdAt, REPORT_INTERVAL_MS)),
        lt(reports.createdAt, before(row.createdAt, -REPORT_INTERVAL_MS)),
      ),
    )
    .orderBy(desc(reports.createdAt))
    .limit(1);
  if (!neighbour) return;
  const waitMs = +neighbour.createdAt + REPORT_INTERVAL_MS - +now;
  throw new RequestRefused('report_too_soon', {
    retryAfterS: Math.max(1, Math.ceil(waitMs / 1000)),
  });
}

export async function postReport(
  context: Context,
  authorId: string,
  resortId: string,
  {ageMs, ...post}: NewReport,
): Promise<WrittenReport> {
  const {db, now, library, limits} = context;
  const target = (await library.targetsOf(resortId)).byId.get(post.targetId);
  if (target?.type !== post.targetType)
    throw new RequestRefused('unknown_target');

  const createdAt = before(now(), Math.min(ageMs, LONGEST_LIFE_MS));
  const {expiresAt, latestExpiry} = newReportLife(
    +createdAt,
    await lastRideAt(context, resortId, target, +createdAt),
  );
  const row: NewRow = {
    ...post,
    id: randomUUID(),
    authorId,
    resortId,
    createdAt,
    expiresAt: new Date(expiresAt),
    latestExpiry: new Date(latestExpiry),
  };

  const id = await inTransaction(db, async tx => {
    await lockUsers(tx, authorId);
    const earlierId = await earlierAttempt(tx, authorId, post.clientId);
    if (earlierId) return earlierId;
    if (row.expiresAt <= now()) throw new RequestRefused('report_expired');
    await refuseIfTooSoon(tx, row, target.pieceIds, now());
    await spend(limits.reportsByUser, authorId);
    await tx.insert(reports).values(row);
    await recordChange(tx, 'reports', resortId, [row.id]);
    return row.id;
  });

  return announceAndFind(context, {id, resortId}, authorId);
}
