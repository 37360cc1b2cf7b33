import {and, eq} from 'drizzle-orm';
import type {Context} from '../context';
import {inTransaction} from '../database/transaction';
import {copySafeguards, noteSafeguard} from '../privacy/safeguards';
import {RequestRefused} from '../RequestRefused';
import {separate} from './requests';
import {blocks} from './tables';

const MAX_BLOCKS = 500;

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
  await context.hub.announce('blocks', {userId});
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
  await hub.announce('blocks', {userId});
  await copySafeguards(context, userId);
}
