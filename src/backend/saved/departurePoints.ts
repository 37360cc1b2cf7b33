import {and, asc, eq} from 'drizzle-orm';
import type {
  DeparturePoint,
  DeparturePointChange,
} from '../../shared/contracts/saved';
import {hasRoomFor, withoutPoint, withPoint} from '../../shared/rules/skiRoom';
import {withChanges} from '../../shared/rules/sync';
import {lockUsers} from '../accounts/users';
import type {Context} from '../context';
import {inTransaction} from '../database/transaction';
import type {Database} from '../database/types';
import {RequestRefused} from '../RequestRefused';
import {recordRemoval, refuseIfRemoved} from './removals';
import {departurePoints as table} from './tables';

export function pointsOf(
  db: Database,
  userId: string,
): Promise<DeparturePoint[]> {
  const {id, name, lat, lng, altitudeM, resortId, isDefault} = table;
  return db
    .select({id, name, lat, lng, altitudeM, resortId, isDefault})
    .from(table)
    .where(eq(table.userId, userId))
    .orderBy(asc(table.createdAt), asc(id));
}

/** The shared rules return untouched points as they were, so only the others are written. */
async function storeChanges(
  tx: Database,
  owner: {userId: string; createdAt: Date},
  old: DeparturePoint[],
  next: DeparturePoint[],
): Promise<void> {
  for (const point of next.filter(each => !old.includes(each))) {
    await tx
      .insert(table)
      .values({...point, ...owner})
      .onConflictDoUpdate({target: [table.userId, table.id], set: point});
  }
}

export async function savePoint(
  {db, now, library, hub}: Context,
  userId: string,
  {changed, ...sent}: DeparturePointChange & {id: string},
): Promise<DeparturePoint> {
  library.find(sent.resortId);
  const saved = await inTransaction(db, async tx => {
    await lockUsers(tx, userId);
    await refuseIfRemoved(tx, userId, 'point', sent.id);
    const old = await pointsOf(tx, userId);
    const current = old.find(({id}) => id === sent.id);
    const point = withChanges(
      current ?? {...sent, isDefault: false},
      sent,
      changed,
    );
    if (!hasRoomFor(old, point)) throw new RequestRefused('ski_room_full');
    const next = withPoint(old, point);
    await storeChanges(tx, {userId, createdAt: now()}, old, next);
    return next.find(({id}) => id === point.id) ?? point;
  });
  hub.toUsers([userId], 'me:changed', {subject: 'skiRoom'});
  return saved;
}

export async function deletePoint(
  {db, now, hub}: Context,
  userId: string,
  id: string,
): Promise<void> {
  await inTransaction(db, async tx => {
    await lockUsers(tx, userId);
    await recordRemoval(tx, {userId, id, kind: 'point', removedAt: now()});
    const old = await pointsOf(tx, userId);
    await tx
      .delete(table)
      .where(and(eq(table.userId, userId), eq(table.id, id)));
    const next = withoutPoint(old, id);
    await storeChanges(tx, {userId, createdAt: now()}, old, next);
  });
  hub.toUsers([userId], 'me:changed', {subject: 'skiRoom'});
}
