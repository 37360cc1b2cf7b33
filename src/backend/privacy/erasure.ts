import {and, eq, sql} from 'drizzle-orm';
import type {DataCounts, ErasureReceipt} from '../../shared/contracts/privacy';
import {byCategory} from '../../shared/privacy/serverInventory';
import {DAY_MS} from '../../shared/time/durations';
import {userIdOf} from '../accounts/erasureKeys';
import {users} from '../accounts/tables';
import type {Context} from '../context';
import {inTransaction} from '../database/transaction';
import type {Database} from '../database/types';
import {friendships} from '../friends/tables';
import {involves, otherThan} from '../friends/ties';
import {isLive} from '../reports/feed';
import {reports} from '../reports/tables';
import {countData} from './myData';

function receipt(
  {now, settings}: Context,
  erased?: DataCounts,
): ErasureReceipt {
  return {
    status: erased ? 'erased' : 'gone',
    at: now().toISOString(),
    erased: erased ?? byCategory(() => 0),
    backupDays: settings.backupDays,
  };
}

/** What other people's phones may be showing of this user. */
async function tracesOf(tx: Database, userId: string, now: Date) {
  const contacts = await tx
    .select({id: otherThan(userId)})
    .from(friendships)
    .where(involves(userId));
  const liveReports = await tx
    .select({
      resortId: reports.resortId,
      ids: sql<string[]>`array_agg(${reports.id}::text)`,
    })
    .from(reports)
    .where(and(eq(reports.authorId, userId), isLive(now)))
    .groupBy(reports.resortId);
  return {contactIds: contacts.map(({id}) => id), liveReports};
}

/**
 * Erases an account and every category of the inventory in one transaction.
 *
 * Each personal row refers to its user by a cascading foreign key. So locking
 * the user waits for writes under way, and any later write fails.
 */
export async function eraseAccount(
  context: Context,
  userId: string,
): Promise<ErasureReceipt> {
  const {db, now, ledger, hub} = context;
  const isUser = eq(users.id, userId);
  const erased = await inTransaction(db, async tx => {
    const [user] = await tx.select().from(users).where(isUser).for('update');
    if (!user) return null;
    // First, so that `replayLedger` finishes what a crash interrupts.
    await ledger.record(userId, now());
    const counts = await countData(tx, userId);
    const traces = await tracesOf(tx, userId, now());
    await tx.delete(users).where(isUser);
    return {counts, ...traces};
  });
  if (!erased) return receipt(context);

  hub.endUser(userId, 'deleted');
  hub.toUsers(erased.contactIds, 'friend:gone', {userId});
  for (const {resortId, ids} of erased.liveReports) {
    hub.reportsGone(resortId, ids);
  }
  return receipt(context, erased.counts);
}

export function eraseByKey(
  context: Context,
  erasureKey: string,
): Promise<ErasureReceipt> {
  return eraseAccount(context, userIdOf(erasureKey));
}

/** An account that is merely missing, as after a restore, does not count: a phone wipes itself on this answer. */
export async function wasErased(
  {db, ledger}: Context,
  erasureKey: string,
): Promise<boolean> {
  const userId = userIdOf(erasureKey);
  if (await db.$count(users, eq(users.id, userId))) return false;
  return ledger.has(userId);
}

/** Erases the accounts that the ledger names but the database still has, then drops entries that no backup predates. */
export async function replayLedger(context: Context): Promise<void> {
  const {db, now, ledger, settings, log} = context;
  const entries = await ledger.entries();
  if (entries.length === 0) return;

  const hashes = sql.param(entries.map(({idHash}) => idHash));
  const returned = await db
    .select({id: users.id})
    .from(users)
    .where(
      sql`sha256(uuid_send(${users.id})) in (select decode(unnest(${hashes}::text[]), 'hex'))`,
    );
  for (const {id} of returned) await eraseAccount(context, id);
  if (returned.length > 0) {
    log({
      source: 'erasure ledger',
      code: 'erased_again',
      count: returned.length,
    });
  }

  // A day's margin covers a backup that was still running, or is rotated late.
  const cutoff = +now() - (settings.backupDays + 1) * DAY_MS;
  for (const entry of entries) {
    if (entry.erasedAt < cutoff) await ledger.forget(entry);
  }
}
