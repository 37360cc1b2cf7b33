// A feed is this server's copy of one resort's reports or official status. It follows the
// database's change log, so every server tells its sockets the same things in the same
// order, and a phone that names its last revision is sent only what changed since.
import {isDeepStrictEqual} from 'node:util';
import {coalesced, GATHERING_MS} from '../coalesced';
import type {Database} from '../database/types';
import {changesFrom, type Change} from './changeLog';
import type {TopicName} from './tables';

/** The present state of something that changed. A missing item is gone. */
export interface News<Item> {
  id: string;
  revision: number;
  item: Item | undefined;
}

/** Whose items a change that names none took away. It is announced, and never stored. */
export interface ErasureHint {
  revision: number;
  ownerId: string;
}

export interface Topic<Item> {
  name: TopicName;
  idOf(item: Item): string;
  ownerOf?(item: Item): string;
  /** Those of these items that exist, or without ids all that have not expired. */
  load(db: Database, resortId: string, ids?: string[]): Promise<Item[]>;
  hasExpired?(item: Item): boolean;
  order(one: Item, other: Item): number;
  /** Tells this server's sockets. The news is in order, and follows revision `after`. */
  send(resortId: string, news: News<Item>[], after: number): Promise<void>;
}

/** A phone that is further behind is better served by the whole feed. */
const MAX_REMEMBERED_CHANGES = 5000;

export class Feed<Item> {
  /** Zero while the log has no change. */
  revision = 0;
  private isLoaded = false;
  private readonly items = new Map<string, Item>();
  private sorted: Item[] | null = null;
  /** The first is where memory begins: all changes after it are here. */
  private log: Change[] = [];
  private unsent: Change[] = [];
  private sentUpTo = 0;
  private asked?: {log: Change[]; revision?: number; news: News<Item>[] | null};
  private hints: ErasureHint[] = [];

  /** The first changes of a feed that `isNew` are news. Any other's are history. */
  constructor(
    private readonly db: Database,
    private readonly topic: Topic<Item>,
    private readonly resortId: string,
    private readonly isNew: boolean,
    private readonly onFault: (error: unknown) => void,
  ) {}

  /** Catches up with the database. Call it before reading. */
  readonly refresh = coalesced(async () => {
    if (this.isLoaded) {
      const latest = (await this.readLog(this.db, this.revision)).at(-1);
      if ((latest?.revision ?? 0) === this.revision) return;
    }
    await this.db
      .transaction(tx => (this.isLoaded ? this.follow(tx) : this.load(tx)), {
        isolationLevel: 'repeatable read',
        accessMode: 'read only',
      })
      // What was read is news even if the commit fails, and no later refresh reads it again.
      .finally(() => void this.sendUnsent().catch(this.onFault));
  }, GATHERING_MS);

  /** Spares the next refresh a comparison of every item. */
  expectErasure(hint: ErasureHint): void {
    if (this.isLoaded && hint.revision > this.revision) this.hints.push(hint);
  }

  all(): Item[] {
    return (this.sorted ??= [...this.items.values()].sort(this.topic.order));
  }

  /** Null if the revision is too old, or not one of this database's. */
  changesSince(revision: number | undefined): News<Item>[] | null {
    // After a restart, a whole crowd asks from the same few revisions.
    const {log, asked} = this;
    if (asked?.log === log && asked.revision === revision) return asked.news;
    const at = log.findLastIndex(each => each.revision === revision);
    const news = at < 0 ? null : this.toNews(log.slice(at + 1));
    this.asked = {log, revision, news};
    return news;
  }

  forgetOld(): void {
    for (const [id, item] of this.items) {
      if (this.topic.hasExpired?.(item)) this.items.delete(id);
    }
    this.sorted = null;
    this.log = this.log.slice(-MAX_REMEMBERED_CHANGES);
  }

  /** While sockets are still being told, later changes gather, and each item is then sent once. */
  private readonly sendUnsent = coalesced(async () => {
    const news = this.toNews(this.unsent.splice(0));
    if (news.length === 0) return;
    const after = this.sentUpTo;
    this.sentUpTo = news.at(-1)!.revision;
    await this.topic.send(this.resortId, news, after);
  });

  private toNews(changes: Change[]): News<Item>[] {
    const latest = new Map<string, News<Item>>();
    for (const {itemId: id, revision} of changes) {
      if (id === null) continue;
      latest.delete(id);
      latest.set(id, {id, revision, item: this.items.get(id)});
    }
    return [...latest.values()];
  }

  private readLog(db: Database, revision: number): Promise<Change[]> {
    const {topic, resortId} = this;
    return changesFrom(db, {topic: topic.name, resortId, revision});
  }

  /** Puts what was loaded in place of these items. */
  private replace(ids: Iterable<string>, loaded: Item[]): void {
    for (const id of ids) this.items.delete(id);
    for (const item of loaded) this.items.set(this.topic.idOf(item), item);
    this.sorted = null;
  }

  /** Memory begins at the last change that names no item, as nothing says what that one removed. */
  private beginLog(changes: Change[]): void {
    const unnamed = changes.findLastIndex(({itemId}) => itemId === null);
    this.log = changes.slice(Math.max(0, unnamed));
    this.revision = changes.at(-1)?.revision ?? 0;
    if (changes.length === 0) this.log = [{revision: 0, itemId: null}];
  }

  private async load(tx: Database): Promise<void> {
    const changes = await this.readLog(tx, 0);
    this.replace([], await this.topic.load(tx, this.resortId));
    this.beginLog(changes);
    if (this.isNew) this.unsent = changes;
    else this.sentUpTo = this.revision;
    this.isLoaded = true;
  }

  /** The items that these changes erased, or null if one of them names no item and has no hint. */
  private erasedBy(changes: Change[]): (Change & {itemId: string})[] | null {
    const hints = changes
      .filter(({itemId}) => itemId === null)
      .map(change =>
        this.hints.find(({revision}) => revision === change.revision),
      );
    if (!hints.every(hint => hint !== undefined)) return null;
    return hints.flatMap(({revision, ownerId}) =>
      [...this.items.values()]
        .filter(item => this.topic.ownerOf?.(item) === ownerId)
        .map(item => ({revision, itemId: this.topic.idOf(item)})),
    );
  }

  private async follow(tx: Database): Promise<void> {
    const read = await this.readLog(tx, this.revision);
    // The log lacks this server's revision after a restore, or an hour without the database.
    const isUnbroken = !this.revision || read[0]?.revision === this.revision;
    const changes = read.filter(({revision}) => revision > this.revision);
    const ids = changes.flatMap(({itemId}) => itemId ?? []);
    const erased = isUnbroken && this.erasedBy(changes);
    if (erased) {
      const loaded = await this.topic.load(tx, this.resortId, ids);
      this.replace([...ids, ...erased.map(({itemId}) => itemId)], loaded);
      return this.append(
        [...changes, ...erased].sort(
          (one, other) => one.revision - other.revision,
        ),
      );
    }

    // Nothing says which items changed, so all are compared.
    const whole = isUnbroken ? null : await this.readLog(tx, 0);
    const loaded = await this.topic.load(tx, this.resortId);
    this.forgetOld();
    const before = new Map(this.items);
    this.replace(before.keys(), loaded);
    const revision = (whole ?? read).at(-1)?.revision ?? 0;
    const found = [...new Set([...before.keys(), ...this.items.keys()])]
      .filter(id => !isDeepStrictEqual(before.get(id), this.items.get(id)))
      .map(itemId => ({revision, itemId}));
    // Another server may place these elsewhere among the changes, so sockets get all as one step.
    const step = [...changes.map(({itemId}) => ({revision, itemId})), ...found];
    this.append([...changes, ...found], step);
    if (whole) this.beginLog(whole);
  }

  private append(changes: Change[], toSend = changes): void {
    this.log = this.log.concat(changes);
    this.unsent = this.unsent.concat(toSend);
    this.revision = changes.at(-1)?.revision ?? this.revision;
    this.hints = this.hints.filter(({revision}) => revision > this.revision);
  }
}
