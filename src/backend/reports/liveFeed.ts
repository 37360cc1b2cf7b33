// A resort's reports as a feed: how changes enter it, and what phones are sent from it.
import {and, eq, inArray, sql} from 'drizzle-orm';
import type {Report, WrittenReport} from '../../shared/contracts/reports';
import type {Context} from '../context';
import type {Database} from '../database/types';
import {recordChange, recordErasure} from '../feeds/changeLog';
import type {ErasureHint, News, Topic} from '../feeds/Feed';
import {fanOut, type Broadcast} from '../realtime/fanOut';
import {ROOM} from '../realtime/rooms';
import {
  findReport,
  isUnexpired,
  selectReports,
  withoutHiddenComment,
  withoutViewer,
} from './feed';
import {reports, votes} from './tables';

/** News that shares a revision is one step, which only its last event completes. */
function toBroadcasts(resortId: string, news: News<Report>[], first: number) {
  const broadcasts: Broadcast[] = [];
  let after = first;
  let goneIds: string[] = [];
  for (const [at, {id, item, revision}] of news.entries()) {
    const next = news[at + 1];
    const isStepOver = next?.revision !== revision;
    const step = {revision, after: isStepOver ? after : undefined};
    if (isStepOver) after = revision;
    if (item) {
      const except = [ROOM.blocking(item.authorId), ROOM.notReady];
      broadcasts.push({
        event: 'report:changed',
        payload: {...item, ...step},
        except,
      });
      continue;
    }
    goneIds.push(id);
    if (!isStepOver && !next?.item) continue;
    broadcasts.push({
      event: 'report:gone',
      payload: {resortId, ids: goneIds, ...step},
    });
    goneIds = [];
  }
  return broadcasts;
}

export function reportsTopic({
  hub,
  now,
}: Pick<Context, 'hub' | 'now'>): Topic<Report> {
  return {
    name: 'reports',
    idOf: ({id}) => id,
    ownerOf: ({authorId}) => authorId,
    async load(db, resortId, ids) {
      const wanted = ids
        ? sql`${reports.id} = any(${sql.param(ids)}::uuid[])`
        : and(eq(reports.resortId, resortId), isUnexpired(now()));
      const found = await selectReports({db, now}, null, wanted);
      return found.map(each => withoutHiddenComment(withoutViewer(each)));
    },
    hasExpired: ({expiresAt}) => Date.parse(expiresAt) <= +now(),
    order: (one, other) => other.createdAt.localeCompare(one.createdAt),
    send: (resortId, news, after) =>
      fanOut(
        hub,
        hub.io.sockets,
        resortId,
        toBroadcasts(resortId, news, after),
      ),
  };
}

export async function announceReports(
  {hub}: Context,
  resortIds: string[],
): Promise<void> {
  for (const resortId of resortIds)
    await hub.announce('feed', {topic: 'reports', resortId});
}

/** After a write's commit: tells everyone, and gives the report as the writer now sees it. */
export async function announceAndFind(
  context: Context,
  {id, resortId}: {id: string; resortId: string},
  viewerId: string,
): Promise<WrittenReport> {
  await announceReports(context, [resortId]);
  const revision = context.feeds.reports.revisionOf(resortId);
  const report = await findReport(context, id, viewerId);
  return {...withoutHiddenComment(report), revision};
}

/** The ids of some reports, by resort. */
function byResort(tx: Database, where: ReturnType<typeof and>) {
  return tx
    .select({
      resortId: reports.resortId,
      ids: sql<string[]>`array_agg(${reports.id}::text)`,
    })
    .from(reports)
    .where(where)
    .groupBy(reports.resortId)
    .orderBy(reports.resortId);
}

/** A report shows its author's name. Gives the resorts to announce. */
export async function recordRenaming(
  tx: Database,
  userId: string,
  now: Date,
): Promise<string[]> {
  const isShown = and(eq(reports.authorId, userId), isUnexpired(now));
  const found = await byResort(tx, isShown);
  for (const {resortId, ids} of found)
    await recordChange(tx, 'reports', resortId, ids);
  return found.map(({resortId}) => resortId);
}

/** Runs `erase`, which deletes a user with their reports and votes. Gives what to announce. */
export async function recordUserErasure(
  tx: Database,
  userId: string,
  now: Date,
  erase: () => Promise<unknown>,
): Promise<{resortId: string; erasure: ErasureHint}[]> {
  const ownVotes = tx
    .select({id: votes.reportId})
    .from(votes)
    .where(eq(votes.userId, userId));
  const written = await byResort(tx, eq(reports.authorId, userId));
  const voted = await byResort(
    tx,
    and(inArray(reports.id, ownVotes), isUnexpired(now)),
  );
  // First, since it may be slow, and the log's lock holds up a whole resort's reports.
  await erase();

  const changed = [];
  // In one order for everyone, as each resort's log has a lock.
  for (const resortId of new Set(
    [...written, ...voted].map(each => each.resortId).sort(),
  )) {
    const idsIn = (found: typeof voted): string[] =>
      found.find(each => each.resortId === resortId)?.ids ?? [];
    const revision = await recordErasure(
      tx,
      'reports',
      resortId,
      idsIn(written),
    );
    // Under the log's lock, so that a report whose author leaves at this moment is not named again.
    const [left] = await byResort(
      tx,
      sql`${reports.id} = any(${sql.param(idsIn(voted))}::uuid[])`,
    );
    if (left) await recordChange(tx, 'reports', resortId, left.ids);
    const erasure = {revision, ownerId: userId};
    changed.push({resortId, erasure});
  }
  return changed;
}
