// A resort's official status as a feed: what phones are sent from it.
import {eq} from 'drizzle-orm';
import type {
  ResortStatus,
  StatusChanges,
  StatusEntry,
} from '../../shared/contracts/resorts';
import {statusNow} from '../../shared/rules/officialStatus';
import type {Context} from '../context';
import type {Topic} from '../feeds/Feed';
import {fanOut} from '../realtime/fanOut';
import type {Hub} from '../realtime/Hub';
import {officialStatuses} from './tables';

export const statusIdOf = ({
  targetType,
  targetId,
}: Pick<StatusEntry, 'targetType' | 'targetId'>): string =>
  `${targetType} ${targetId}`;

function toEntry(row: typeof officialStatuses.$inferSelect): StatusEntry {
  return {
    targetType: row.targetType,
    targetId: row.targetId,
    status: row.status,
    updatedAt: row.updatedAt.toISOString(),
    lapsesAt: row.lapsesAt?.toISOString() ?? null,
    ...(row.hours && {hours: row.hours}),
  };
}

/** `entries` are in the order in which they were set. */
function toBoard(resortId: string, entries: StatusEntry[]): ResortStatus {
  return {resortId, updatedAt: entries.at(-1)?.updatedAt ?? null, entries};
}

export function statusTopic(hub: Hub): Topic<StatusEntry> {
  return {
    name: 'status',
    idOf: statusIdOf,
    async load(db, resortId) {
      const isOfResort = eq(officialStatuses.resortId, resortId);
      return (await db.select().from(officialStatuses).where(isOfResort)).map(
        toEntry,
      );
    },
    order: (one, other) =>
      one.updatedAt.localeCompare(other.updatedAt) ||
      one.targetId.localeCompare(other.targetId),
    send(resortId, news, after) {
      const board = toBoard(
        resortId,
        news.flatMap(({item}) => item ?? []),
      );
      const payload = {...board, revision: news.at(-1)?.revision, after};
      return fanOut(hub, hub.statusChannel, resortId, [
        {event: 'status:changed', payload},
      ]);
    },
  };
}

export async function statusOf(
  {feeds, now, library}: Context,
  resortId: string,
): Promise<ResortStatus> {
  const feed = await feeds.status.read(library.find(resortId).id);
  const moment = +now();
  return toBoard(
    resortId,
    feed.all().map(entry => ({...entry, status: statusNow(entry, moment)})),
  );
}

export async function statusChangesOf(
  {feeds, library}: Context,
  resortId: string,
  since: number | undefined,
): Promise<StatusChanges> {
  const feed = await feeds.status.read(library.find(resortId).id);
  const news = feed.changesSince(since);
  return {
    revision: feed.revision,
    ...toBoard(resortId, feed.all()),
    ...(news && {entries: news.flatMap(({item}) => item ?? [])}),
    isWhole: news === null,
  };
}
