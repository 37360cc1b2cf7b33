import {asc, eq, inArray} from 'drizzle-orm';
import type {User} from '../../shared/contracts/accounts';
import type {Database} from '../database/types';
import {RequestRefused} from '../RequestRefused';
import {users} from './tables';

export type UserRow = typeof users.$inferSelect;

/** A missing row means that the account was deleted while its request was under way. */
export function toUser(row: UserRow | undefined): User {
  if (!row) throw new RequestRefused('unauthorized');
  return {
    id: row.id,
    username: row.username,
    displayName: row.displayName,
    level: row.level,
    inviteCode: row.inviteCode,
    createdAt: row.createdAt.toISOString(),
    sharingPaused: row.sharingPaused,
    rulesAccepted: row.rulesAccepted,
  };
}

export async function findUser(db: Database, userId: string): Promise<User> {
  const [row] = await db.select().from(users).where(eq(users.id, userId));
  return toUser(row);
}

/**
 * Holds the caller's row, and another user's if given, until the transaction
 * ends. Rules that count rows rely on this to hold under concurrent requests.
 */
export async function lockUsers(
  tx: Database,
  callerId: string,
  otherId: string = callerId,
): Promise<{me: UserRow; other: UserRow}> {
  const rows = await tx
    .select()
    .from(users)
    .where(inArray(users.id, [callerId, otherId]))
    .orderBy(asc(users.id))
    .for('no key update');
  const me = rows.find(({id}) => id === callerId);
  const other = rows.find(({id}) => id === otherId);
  if (!me) throw new RequestRefused('unauthorized');
  if (!other) throw new RequestRefused('not_found');
  return {me, other};
}
