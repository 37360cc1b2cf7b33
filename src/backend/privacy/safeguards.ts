// What a restored backup must not undo: a new password, a sign-out, a pause, a removal, a block.
//
// The change's own transaction notes it in `safeguards`. After the commit, the state that it left
// is copied to the ledger under the note's time. A copy that is newer than the database's note
// therefore shows a restore, and is put back.
import {and, eq, inArray, lt, or, sql} from 'drizzle-orm';
import * as v from 'valibot';
import {users} from '../accounts/tables';
import type {Context} from '../context';
import {inTransaction} from '../database/transaction';
import type {Database} from '../database/types';
import {faultOf} from '../log';
import {hashSecret} from '../secrets';
import {hashUserId} from './ErasureLedger';
import {KEEPERS, type Subject} from './safeguardKinds';
import {safeguards} from './tables';

type Note = typeof safeguards.$inferSelect;

const Copy = v.nullable(
  v.object({
    userId: v.string(),
    kind: v.picklist(safeguards.kind.enumValues),
    otherId: v.nullable(v.string()),
    state: v.unknown(),
  }),
);

const isUncopied = sql`${safeguards.copiedAt} is distinct from ${safeguards.changedAt}`;

/** Call it in the transaction that makes the change, and `copySafeguards` after the commit. */
export async function noteSafeguard(
  tx: Database,
  subject: Subject,
  now: Date,
): Promise<void> {
  const id = hashSecret(
    [subject.userId, subject.kind, subject.otherId].join(),
  ).slice(0, 32);
  // Servers' clocks differ, and a later change must have a later time.
  const changedAt = sql`greatest(excluded.changed_at, ${safeguards.changedAt} + interval '1 millisecond')`;
  await tx
    .insert(safeguards)
    .values({id, ...subject, changedAt: now})
    .onConflictDoUpdate({target: safeguards.id, set: {changedAt}});
}

/** The lock keeps a later change, and the account's deletion, waiting until the file is written. */
async function copyToLedger({db, ledger}: Context, id: string): Promise<void> {
  await inTransaction(db, async tx => {
    const isNote = eq(safeguards.id, id);
    const [note] = await tx
      .select()
      .from(safeguards)
      .where(and(isNote, isUncopied))
      .for('update');
    if (!note) return;
    const {userId, kind, otherId, changedAt, copiedAt} = note;
    const state = await KEEPERS[kind].read(tx, note);
    await ledger.writeCopy(
      {at: +changedAt, hash: id},
      {userId, kind, otherId, state},
    );
    if (copiedAt) await ledger.forgetCopy({at: +copiedAt, hash: id});
    await tx.update(safeguards).set({copiedAt: changedAt}).where(isNote);
  });
}

/** Of one user, or of all. It never rejects: the change holds already, and upkeep tries again. */
export async function copySafeguards(
  context: Context,
  userId?: string,
): Promise<void> {
  try {
    const waiting = await context.db
      .select({id: safeguards.id})
      .from(safeguards)
      .where(
        and(isUncopied, userId ? eq(safeguards.userId, userId) : undefined),
      );
    for (const {id} of waiting) await copyToLedger(context, id);
  } catch (error) {
    context.log({source: 'erasure ledger', fault: faultOf(error)});
  }
}

/** Removes from the ledger every copy that names an account, in the transaction that erases it. */
export async function forgetSafeguards(
  {ledger}: Context,
  tx: Database,
  userId: string,
): Promise<void> {
  const notes = await tx
    .delete(safeguards)
    .where(or(eq(safeguards.userId, userId), eq(safeguards.otherId, userId)))
    .returning();
  const noted = notes.flatMap(({id, changedAt, copiedAt}) =>
    [...new Set([+changedAt, +(copiedAt ?? changedAt)])].map(at => ({
      at,
      hash: id,
    })),
  );
  const strays = ledger.strays.flatMap(({entry, people}) =>
    people.includes(userId) ? entry : [],
  );
  await Promise.all(
    [...noted, ...strays].map(entry => ledger.forgetCopy(entry)),
  );
}

const peopleOf = ({userId, otherId}: Subject): string[] =>
  otherId ? [userId, otherId] : [userId];

function putBack(
  {db}: Context,
  note: Note,
  state: unknown,
): Promise<'done' | 'known' | 'stray'> {
  const people = peopleOf(note);
  return inTransaction(db, async tx => {
    const present = await tx
      .select({id: users.id})
      .from(users)
      .where(inArray(users.id, people))
      .for('no key update');
    if (present.length < people.length) return 'stray';
    const {changedAt, copiedAt} = note;
    const newer = await tx
      .insert(safeguards)
      .values(note)
      .onConflictDoUpdate({
        target: safeguards.id,
        set: {changedAt, copiedAt},
        setWhere: lt(safeguards.changedAt, changedAt),
      })
      .returning();
    if (newer.length === 0) return 'known';
    await KEEPERS[note.kind].restore(tx, note, state);
    return 'done';
  });
}

/**
 * Puts back the changes that the database lacks, and gives their number. It drops those from
 * before `cutoff`, which no backup predates, and those that name an erased account.
 */
export async function replaySafeguards(
  context: Context,
  cutoff: Date,
  erasedHashes: Set<string>,
): Promise<number> {
  const {db, ledger} = context;
  const copies = await ledger.copies();
  const notes = await db
    .select({id: safeguards.id, copiedAt: safeguards.copiedAt})
    .from(safeguards);
  const copiedAtById = new Map(
    notes.map(({id, copiedAt}) => [id, Number(copiedAt)]),
  );

  let count = 0;
  const strays = [];
  for (const entry of copies) {
    const copiedAt = copiedAtById.get(entry.hash) ?? 0;
    const copy =
      entry.at > copiedAt ? v.parse(Copy, await ledger.readCopy(entry)) : null;
    const people = copy ? peopleOf(copy) : [];
    const isErased = people.some(id => erasedHashes.has(hashUserId(id)));
    if (copy && !isErased) {
      const {state, ...subject} = copy;
      const at = new Date(entry.at);
      const note = {id: entry.hash, ...subject, changedAt: at, copiedAt: at};
      const outcome = await putBack(context, note, state);
      if (outcome === 'done') count += 1;
      if (outcome === 'stray') strays.push({entry, people});
    }
    if (isErased || entry.at < Math.max(copiedAt, +cutoff))
      await ledger.forgetCopy(entry);
  }
  ledger.strays = strays;
  await db.delete(safeguards).where(lt(safeguards.changedAt, cutoff));
  await copySafeguards(context);
  return count;
}
