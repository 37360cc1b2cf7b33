import {eq, sql} from 'drizzle-orm';
import type {
  DataCounts,
  ErasureCheck,
  ErasureReceipt,
  WatchedErasure,
} from '../../shared/contracts/privacy';
import {byCategory} from '../../shared/privacy/serverInventory';
import {DAY_MS} from '../../shared/time/durations';
import {isKeyReplaced, userIdOf} from '../accounts/erasureKeys';
import {forgetGuessesAbout} from '../accounts/guessing';
import {users} from '../accounts/tables';
import {before, type Context} from '../context';
import {inTransaction} from '../database/transaction';
import {announceParting} from '../friends/announcements';
import {friendships} from '../friends/tables';
import {involves, otherThan} from '../friends/ties';
import {recordUserErasure} from '../reports/liveFeed';
import {RequestRefused} from '../RequestRefused';
import {hashUserId} from './ErasureLedger';
import {countData} from './myData';
import {forgetSafeguards, replaySafeguards} from './safeguards';
import {watchedUserId, watchKeyOf} from './watchKeys';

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

/**
 * Erases an account and every category of the inventory in one transaction.
 *
 * Each personal row refers to its user by a cascading foreign key. So locking
 * the user waits for writes under way, and any later write fails.
 */
export async function eraseAccount(
  context: Context,
  userId: string,
  byKey?: string,
): Promise<ErasureReceipt> {
  const {db, now, ledger, hub} = context;
  const isUser = eq(users.id, userId);
  const erased = await inTransaction(db, async tx => {
    const [user] = await tx.select().from(users).where(isUser).for('update');
    // It may have been made after a backup that was restored.
    if (!user) return forgetSafeguards(context, tx, userId);
    if (byKey && (await isKeyReplaced(tx, byKey)))
      throw new RequestRefused('erasure_key_replaced');
    // First, so that `replayLedger` finishes what a crash interrupts.
    await ledger.recordErasure(userId, now());
    const counts = await countData(tx, userId);
    const contacts = await tx
      .select({id: otherThan(userId)})
      .from(friendships)
      .where(involves(userId));
    await forgetSafeguards(context, tx, userId);
    await forgetGuessesAbout(tx, user);
    const feeds = await recordUserErasure(tx, userId, now(), () =>
      tx.delete(users).where(isUser),
    );
    return {counts, contactIds: contacts.map(({id}) => id), feeds};
  });
  if (!erased) return receipt(context);

  hub.endUser(userId, 'deleted');
  await announceParting(context, userId, erased.contactIds);
  // The receipt need not wait for a whole resort to be told: every read of a feed catches up first.
  for (const feed of erased.feeds)
    void hub.announce('feed', {topic: 'reports', ...feed});
  return receipt(context, erased.counts);
}

export function eraseByKey(
  context: Context,
  erasureKey: string,
): Promise<ErasureReceipt> {
  return eraseAccount(context, userIdOf(erasureKey), erasureKey);
}

/** An account that is merely missing, as after a restore, does not count as erased: a phone wipes itself on that answer. */
async function wasErased({db, ledger}: Context, userId: string) {
  if (await db.$count(users, eq(users.id, userId))) return false;
  const wanted = hashUserId(userId);
  return (await ledger.erasures()).some(({hash}) => hash === wanted);
}

export async function checkErasure(
  context: Context,
  erasureKey: string,
): Promise<ErasureCheck> {
  return {
    isErased: await wasErased(context, userIdOf(erasureKey)),
    isReplaced: await isKeyReplaced(context.db, erasureKey),
  };
}

export async function watchErasure(
  context: Context,
  key: string,
): Promise<WatchedErasure> {
  const userId = await watchedUserId(context, key);
  if (userId === null) return {isErased: false, watchKey: key};
  return {
    isErased: await wasErased(context, userId),
    watchKey: await watchKeyOf(context, userId),
  };
}

/** Does again what the ledger has and the database lacks, then drops entries that no backup predates. */
export async function replayLedger(context: Context): Promise<void> {
  const {db, now, ledger, settings, log} = context;
  const entries = await ledger.erasures();
  const hashes = entries.map(({hash}) => hash);
  const returned = await db
    .select({id: users.id})
    .from(users)
    .where(
      sql`sha256(uuid_send(${users.id})) in (select decode(unnest(${sql.param(hashes)}::text[]), 'hex'))`,
    );
  for (const {id} of returned) await eraseAccount(context, id);

  // A day's margin covers a backup that was still running, or is rotated late.
  const cutoff = before(now(), (settings.backupDays + 1) * DAY_MS);
  const changed = await replaySafeguards(context, cutoff, new Set(hashes));
  for (const entry of entries) {
    if (entry.at < +cutoff) await ledger.forgetErasure(entry);
  }

  const counts = {erased_again: returned.length, changed_again: changed};
  for (const [code, count] of Object.entries(counts)) {
    if (count > 0) log({source: 'erasure ledger', code, count});
  }
}
