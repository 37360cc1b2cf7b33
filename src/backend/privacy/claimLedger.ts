import {randomUUID} from 'node:crypto';
import {users} from '../accounts/tables';
import type {Context} from '../context';
import {ledgerIdentity} from './tables';

/**
 * Ties the database to its ledger by an id that both hold. Without this check a volume that is
 * not mounted would pass for a ledger with no deletions. The default ledger needs none: it lies
 * in the data folder, and production does not allow it.
 */
export async function claimLedger({
  db,
  ledger,
  settings,
}: Context): Promise<void> {
  if (!settings.isLedgerNamed) return;
  const id = await db.transaction(async tx => {
    // Servers that start together wait here for the first.
    const [fresh] = await tx
      .insert(ledgerIdentity)
      .values({id: randomUUID()})
      .onConflictDoNothing()
      .returning();
    const [own] = await tx.select().from(ledgerIdentity);
    const found = await ledger.identity();
    if (found === own!.id) return found;

    // A new database takes any ledger. One of release 1.0.0, or its backup, takes one that shows itself.
    if (fresh && found) {
      await tx.update(ledgerIdentity).set({id: found});
      return found;
    }
    const [anyone] = await tx.select({id: users.id}).from(users).limit(1);
    if (fresh && (!anyone || (await ledger.erasures()).length > 0)) {
      await ledger.setIdentity(fresh.id);
      return fresh.id;
    }
    throw new Error(
      `${ledger.folder} is not this database's erasure ledger. Is its volume mounted, and SKI_GUIDE_ERASURE_LEDGER right?\n` +
        `Without its ledger, a restored backup brings deleted accounts back. If this folder is the right one, or the ledger is lost for good, say so with:\n` +
        `  echo ${own!.id} > ${JSON.stringify(ledger.identityPath)}`,
    );
  });
  ledger.expectIdentity(id);
}
