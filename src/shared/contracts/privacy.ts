import * as v from 'valibot';
import {byCategory} from '../privacy/serverInventory';
import {Instant} from './primitives';

/** ISO 3166 code, or null on a development server that has not declared one. */
const HostingCountry = v.nullable(v.string());

export const About = v.object({
  hostingCountry: HostingCountry,
  /** Backups and the database's log files age out within this many days. */
  backupDays: v.number(),
});
export type About = v.InferOutput<typeof About>;

/** The number of records in each category of the inventory. */
export const DataCounts = v.object(byCategory(() => v.number()));
export type DataCounts = v.InferOutput<typeof DataCounts>;

const Records = v.array(v.record(v.string(), v.unknown()));

/** Each category's records, whose keys are the inventory's field names. */
export const MyData = v.object({
  ...About.entries,
  exportedAt: Instant,
  /** The display name of each account number in the records. */
  people: v.array(
    v.object({id: v.string(), displayName: v.string(), isYou: v.boolean()}),
  ),
  data: v.looseObject(byCategory(() => Records)),
});
export type MyData = v.InferOutput<typeof MyData>;

export const Erasure = v.object({
  erasureKey: v.pipe(v.string(), v.nonEmpty(), v.maxLength(200)),
});

/** A deletion key is `ACCOUNT.PROOF`. Its first part alone can ask whether the account was deleted. */
export function accountPartOf(erasureKey: string): string {
  return erasureKey.split('.')[0]!;
}

/** `key` is a deletion key, its first part, or the `watchKey` of an earlier answer. */
export const ErasureWatch = v.object({key: Erasure.entries.erasureKey});

export const WatchedErasure = v.object({
  isErased: v.boolean(),
  /** Can ask again, and do nothing else. */
  watchKey: v.string(),
});
export type WatchedErasure = v.InferOutput<typeof WatchedErasure>;

export const ErasureCheck = v.object({
  isErased: v.boolean(),
  /** The account exists, but this key can no longer delete it. */
  isReplaced: v.boolean(),
});
export type ErasureCheck = v.InferOutput<typeof ErasureCheck>;

/** `gone` means that there was nothing left to erase, so all counts are zero. */
export const ErasureReceipt = v.object({
  status: v.picklist(['erased', 'gone']),
  at: Instant,
  erased: DataCounts,
  backupDays: v.number(),
});
export type ErasureReceipt = v.InferOutput<typeof ErasureReceipt>;
