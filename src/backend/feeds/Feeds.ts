import type {Context} from '../context';
import type {Database} from '../database/types';
import {faultOf, type Log} from '../log';
import {loggedFeeds, pruneChangeLog} from './changeLog';
import {Feed, type ErasureHint, type Topic} from './Feed';

/** One topic's feed for each resort. */
export class Feeds<Item> {
  private readonly byResort = new Map<string, Feed<Item>>();

  constructor(
    private readonly db: Database,
    private readonly log: Log,
    private readonly topic: Topic<Item>,
  ) {}

  /** The resort's feed, as fresh as the database was at the call. */
  async read(resortId: string, isAtStart = false): Promise<Feed<Item>> {
    const {db, log, topic} = this;
    const feed =
      this.byResort.get(resortId) ??
      new Feed(db, topic, resortId, !isAtStart, error =>
        log({source: `${topic.name} feed`, fault: faultOf(error)}),
      );
    this.byResort.set(resortId, feed);
    await feed.refresh();
    return feed;
  }

  expectErasure(resortId: string, hint: ErasureHint): void {
    this.byResort.get(resortId)?.expectErasure(hint);
  }

  /** As far as this server has read. */
  revisionOf(resortId: string): number {
    return this.byResort.get(resortId)?.revision ?? 0;
  }

  forgetOld(): void {
    for (const feed of this.byResort.values()) feed.forgetOld();
  }
}

/** Reads every feed that has changed lately. After the start, this sends whatever was not announced. */
export async function readAllFeeds(
  {db, feeds}: Context,
  isAtStart = false,
): Promise<void> {
  for (const {topic, resortId} of await loggedFeeds(db))
    await feeds[topic].read(resortId, isAtStart);
}

export async function tidyFeeds(context: Context): Promise<void> {
  await readAllFeeds(context);
  for (const feeds of Object.values(context.feeds)) feeds.forgetOld();
  await pruneChangeLog(context.db);
}
