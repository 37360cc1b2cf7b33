import {and, asc, eq} from 'drizzle-orm';
import type {Person} from '../../shared/contracts/friends';
import {users} from '../accounts/tables';
import type {Context} from '../context';
import {preparedOnce, USER_ID} from '../database/prepared';
import {inTransaction} from '../database/transaction';
import {copySafeguards, noteSafeguard} from '../privacy/safeguards';
import {RequestRefused} from '../RequestRefused';
import {separate} from './requests';
import {blocks} from './tables';

const MAX_BLOCKS = 500;

const blockedPeople = preparedOnce(db =>
  db
    .select({userId: users.id, displayName: users.displayName})
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.userId, USER_ID))
    .orderBy(asc(users.displayName))
    .prepare('blocked_people'),
);

export function blockedBy({db}: Context, userId: string): Promise<Person[]> {
  return blockedPeople(db).execute({userId});
}

export async function block(
  context: Context,
  userId: string,
  blockedId: string,
): Promise<void> {
  if (userId === blockedId) {
    throw new RequestRefused('invalid_input', {
      message: 'You cannot block yourself.',
    });
  }
  await separate(context, userId, blockedId, async tx => {
    await tx.insert(blocks).values({userId, blockedId}).onConflictDoNothing();
    if ((await tx.$count(blocks, eq(blocks.userId, userId))) > MAX_BLOCKS) {
      throw new RequestRefused('limit_reached');
    }
  });
  context.hub.setBlocked(userId, blockedId, true);
}

export async function unblock(
  context: Context,
  userId: string,
  blockedId: string,
): Promise<void> {
  const {db, now, hub} = context;
  await inTransaction(db, async tx => {
    const lifted = await tx
      .delete(blocks)
      .where(and(eq(blocks.userId, userId), eq(blocks.blockedId, blockedId)))
      .returning();
    if (lifted.length > 0)
      await noteSafeguard(tx, {userId, kind: 'tie', otherId: blockedId}, now());
  });
  hub.setBlocked(userId, blockedId, false);
  await copySafeguards(context, userId);
}
