import {sql} from 'drizzle-orm';
import type {
  FeedReport,
  Report,
  ReportChanges,
  ReportChangesQuery,
} from '../../shared/contracts/reports';
import {listedReports} from '../../shared/rules/reports';
import {users} from '../accounts/tables';
import type {Context} from '../context';
import {batched} from '../database/batched';
import {CUTOFF, preparedOnce} from '../database/prepared';
import {hashSecret} from '../secrets';

const votedIds = (kind: string) => sql<string[]>`array(
  select report_id::text from votes join reports on reports.id = report_id
  where user_id = users.id and kind = ${kind} and expires_at > ${CUTOFF})`;

const viewers = preparedOnce(db =>
  db
    .select({
      id: users.id,
      blockedIds: sql<
        string[]
      >`array(select blocked_id::text from blocks where user_id = users.id order by 1)`,
      confirmedIds: votedIds('confirm'),
      flaggedIds: votedIds('flag'),
    })
    .from(users)
    .where(sql`${users.id} = any(${sql.placeholder('ids')}::uuid[])`)
    .prepare('report_viewer'),
);

const readViewers = batched((db, asking: {userId: string; cutoff: Date}[]) =>
  viewers(db).execute({
    ids: asking.map(({userId}) => userId),
    cutoff: asking[0]!.cutoff,
  }),
);

/** The resort's feed, and all that makes it look different to one user. */
async function readAs(context: Context, resortId: string, userId: string) {
  const {db, now, library, feeds} = context;
  const cutoff = now();
  library.find(resortId);
  const [feed, found] = await Promise.all([
    feeds.reports.read(resortId),
    readViewers(db, {userId, cutoff}),
  ]);
  const {
    blockedIds = [],
    confirmedIds = [],
    flaggedIds = [],
  } = found.find(({id}) => id === userId) ?? {};
  const [blocked, moment] = [new Set(blockedIds), cutoff.toISOString()];
  const isShown = (report?: Report): report is Report =>
    report?.state === 'visible' &&
    report.expiresAt > moment &&
    !blocked.has(report.authorId);
  return {feed, isShown, blockedIds, confirmedIds, flaggedIds};
}

export async function feedOf(
  context: Context,
  resortId: string,
  viewerId: string,
): Promise<FeedReport[]> {
  const {feed, isShown, confirmedIds, flaggedIds} = await readAs(
    context,
    resortId,
    viewerId,
  );
  return listedReports(feed.all().filter(isShown)).map(report => ({
    ...report,
    confirmedByMe: confirmedIds.includes(report.id),
    flaggedByMe: flaggedIds.includes(report.id),
  }));
}

export async function reportChangesOf(
  context: Context,
  resortId: string,
  viewerId: string,
  query: ReportChangesQuery,
): Promise<ReportChanges> {
  const {
    feed,
    isShown: isPublic,
    blockedIds,
    ...votes
  } = await readAs(context, resortId, viewerId);
  // An author is told of their own hidden reports.
  const isShown = (report?: Report): report is Report =>
    (report?.authorId === viewerId &&
      report.state === 'hidden' &&
      Date.parse(report.expiresAt) > +context.now()) ||
    isPublic(report);
  // A block hides or shows reports that have not changed themselves.
  const view = hashSecret(blockedIds.join()).slice(0, 12);
  const news = query.view === view ? feed.changesSince(query.since) : null;
  return {
    revision: feed.revision,
    view,
    isWhole: news === null,
    reports: news
      ? news.map(({item}) => item).filter(isShown)
      : listedReports(feed.all().filter(isShown)),
    goneIds: news?.filter(({item}) => !isShown(item)).map(({id}) => id) ?? [],
    ...votes,
  };
}
