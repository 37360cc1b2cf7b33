import {and, asc, eq, ne} from 'drizzle-orm';
import type {Itinerary, ItineraryFields} from '../../shared/contracts/saved';
import {MAX_SAVED_ITINERARIES} from '../../shared/rules/skiRoom';
import {lockUsers} from '../accounts/users';
import {before, type Context} from '../context';
import {inTransaction} from '../database/transaction';
import type {Database} from '../database/types';
import {RequestRefused} from '../RequestRefused';
import {recordRemoval, refuseIfRemoved} from './removals';
import {itineraries as table} from './tables';

type Row = typeof table.$inferSelect;

function toItinerary(row: Row): Itinerary {
  const itinerary: Itinerary & {userId?: string} = {
    ...row,
    createdAt: row.createdAt.toISOString(),
  };
  delete itinerary.userId;
  return itinerary;
}

export async function itinerariesOf(
  db: Database,
  userId: string,
): Promise<Itinerary[]> {
  const rows = await db
    .select()
    .from(table)
    .where(eq(table.userId, userId))
    .orderBy(asc(table.createdAt), asc(table.id));
  return rows.map(toItinerary);
}

export async function saveItinerary(
  {db, now, library}: Context,
  userId: string,
  {ageMs, changed, ...route}: ItineraryFields & {id: string},
): Promise<Itinerary> {
  library.find(route.resortId);
  return inTransaction(db, async tx => {
    await lockUsers(tx, userId);
    await refuseIfRemoved(tx, userId, 'itinerary', route.id);
    const others = and(eq(table.userId, userId), ne(table.id, route.id));
    if ((await tx.$count(table, others)) >= MAX_SAVED_ITINERARIES) {
      throw new RequestRefused('limit_reached');
    }
    const [row] = await tx
      .insert(table)
      .values({...route, userId, createdAt: before(now(), ageMs)})
      .onConflictDoUpdate({
        target: [table.userId, table.id],
        set: changed ? {savedName: route.savedName} : route,
      })
      .returning();
    return toItinerary(row as Row);
  });
}

export function deleteItinerary(
  {db, now}: Context,
  userId: string,
  id: string,
): Promise<void> {
  return inTransaction(db, async tx => {
    await lockUsers(tx, userId);
    await recordRemoval(tx, {userId, id, kind: 'itinerary', removedAt: now()});
    await tx
      .delete(table)
      .where(and(eq(table.userId, userId), eq(table.id, id)));
  });
}
