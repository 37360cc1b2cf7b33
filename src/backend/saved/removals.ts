import {and, desc, eq, inArray} from 'drizzle-orm';
import type {Database} from '../database/types';
import {RequestRefused} from '../RequestRefused';
import {removals} from './tables';

/** Far above a lifetime of real use; past it, the oldest are forgotten. */
const MAX_REMEMBERED = 10_000;

type Kind = typeof removals.$inferSelect.kind;

const ofUser = (userId: string, kind: Kind) =>
  and(eq(removals.userId, userId), eq(removals.kind, kind));

export async function removedIds(
  db: Database,
  userId: string,
  kind: Kind,
): Promise<string[]> {
  const rows = await db
    .select({id: removals.id})
    .from(removals)
    .where(ofUser(userId, kind));
  return rows.map(({id}) => id);
}

export async function refuseIfRemoved(
  tx: Database,
  userId: string,
  kind: Kind,
  id: string,
): Promise<void> {
  const isRemoved = and(ofUser(userId, kind), eq(removals.id, id));
  if (await tx.$count(removals, isRemoved)) throw new RequestRefused('deleted');
}

/** Also for an id that the server has not seen: its upload may still be on the way. */
export async function recordRemoval(
  tx: Database,
  removal: typeof removals.$inferInsert,
): Promise<void> {
  const mine = ofUser(removal.userId, removal.kind);
  await tx.insert(removals).values(removal).onConflictDoNothing();
  const oldest = tx
    .select({id: removals.id})
    .from(removals)
    .where(mine)
    .orderBy(desc(removals.removedAt))
    .offset(MAX_REMEMBERED);
  await tx.delete(removals).where(and(mine, inArray(removals.id, oldest)));
}
