import {and, asc, eq, gte, max, sql} from 'drizzle-orm';
import {preparedOnce} from '../database/prepared';
import type {Database} from '../database/types';
import {feedChanges, type TopicName} from './tables';

export interface Change {
  revision: number;
  itemId: string | null;
}

/**
 * Call it last in the transaction that changes the items, and announce the feed after the commit.
 *
 * The lock lasts until the commit, so revisions appear in their order. They follow the
 * database's clock in microseconds, so that a restored database never repeats one.
 */
export async function recordChange(
  tx: Database,
  topic: TopicName,
  resortId: string,
  itemIds: (string | null)[],
): Promise<void> {
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtext(${topic}), hashtext(${resortId}))`,
  );
  await tx.execute(sql`
    insert into feed_changes (topic, resort_id, revision, item_id)
    select ${topic}, ${resortId}, last + place, item_id
    from unnest(${sql.param(itemIds)}::text[]) with ordinality as item(item_id, place),
      (select greatest(max(revision), (extract(epoch from clock_timestamp()) * 1e6)::bigint) as last
       from feed_changes where topic = ${topic} and resort_id = ${resortId}) as log`);
}

/** The same for items that are deleted for good, whose ids must leave the log too. Gives its revision. */
export async function recordErasure(
  tx: Database,
  topic: TopicName,
  resortId: string,
  itemIds: string[],
): Promise<number> {
  await recordChange(tx, topic, resortId, [null]);
  await tx.execute(sql`
    update feed_changes set item_id = null
    where topic = ${topic} and resort_id = ${resortId} and item_id = any(${sql.param(itemIds)}::text[])`);
  const [latest] = await tx
    .select({revision: max(feedChanges.revision)})
    .from(feedChanges)
    .where(
      and(eq(feedChanges.topic, topic), eq(feedChanges.resortId, resortId)),
    );
  return latest!.revision!;
}

const changesFromRevision = preparedOnce(db =>
  db
    .select({revision: feedChanges.revision, itemId: feedChanges.itemId})
    .from(feedChanges)
    .where(
      and(
        eq(feedChanges.topic, sql.placeholder('topic')),
        eq(feedChanges.resortId, sql.placeholder('resortId')),
        gte(feedChanges.revision, sql.placeholder('revision')),
      ),
    )
    .orderBy(asc(feedChanges.revision))
    .prepare('feed_changes_from'),
);

/** Oldest first, beginning with this revision itself if the log still has it. */
export function changesFrom(
  db: Database,
  where: {topic: TopicName; resortId: string; revision: number},
): Promise<Change[]> {
  return changesFromRevision(db).execute(where);
}

export function loggedFeeds(
  db: Database,
): Promise<{topic: TopicName; resortId: string}[]> {
  const {topic, resortId} = feedChanges;
  return db.selectDistinct({topic, resortId}).from(feedChanges);
}

/** The last of a feed's old changes stays, without its item: phones that are up to date still name it. */
export async function pruneChangeLog(db: Database): Promise<void> {
  const isOld = sql`at < now() - interval '1 hour'`;
  await db.execute(sql`
    delete from feed_changes change
    using (select topic, resort_id, max(revision) as kept from feed_changes where ${isOld} group by 1, 2) as feed
    where change.topic = feed.topic and change.resort_id = feed.resort_id and revision < kept`);
  await db.execute(
    sql`update feed_changes set item_id = null where ${isOld} and item_id is not null`,
  );
}
