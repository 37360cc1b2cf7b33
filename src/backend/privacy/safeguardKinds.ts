import {and, eq, inArray, notInArray} from 'drizzle-orm';
import * as v from 'valibot';
import {erasureKeys, sessions, users} from '../accounts/tables';
import type {Database} from '../database/types';
import {blocks, friendships} from '../friends/tables';
import {isPair} from '../friends/ties';
import type {safeguards} from './tables';

export type SafeguardKind = typeof safeguards.$inferSelect.kind;

/** Whose change it is, and for a `tie`, towards whom. */
export interface Subject {
  userId: string;
  kind: SafeguardKind;
  otherId?: string | null;
}

interface Keeper {
  read(tx: Database, subject: Subject): Promise<unknown>;
  restore(tx: Database, subject: Subject, state: unknown): Promise<void>;
}

/** The schema is a stored format: ledgers of earlier releases must go on passing it. */
function keeper<State>(
  schema: v.GenericSchema<unknown, State>,
  read: (tx: Database, subject: Subject) => Promise<State | undefined>,
  restore: (tx: Database, subject: Subject, state: State) => Promise<unknown>,
): Keeper {
  return {
    read,
    restore: async (tx, subject, state) =>
      void (await restore(tx, subject, v.parse(schema, state))),
  };
}

const isBlock = ({userId, otherId}: Subject) =>
  and(eq(blocks.userId, userId), eq(blocks.blockedId, otherId!));

/** For each kind of change, what the ledger keeps of it, and how that is put back. */
export const KEEPERS: Record<SafeguardKind, Keeper> = {
  secrets: keeper(
    v.object({
      hashes: v.object({
        passwordHash: v.string(),
        recoveryCodeHash: v.string(),
      }),
      key: v.object({
        keyHash: v.nullable(v.string()),
        lockedByPassword: v.string(),
        lockedByRecoveryCode: v.string(),
      }),
    }),
    async (tx, {userId}) => {
      const {passwordHash, recoveryCodeHash} = users;
      const {keyHash, lockedByPassword, lockedByRecoveryCode} = erasureKeys;
      const [state] = await tx
        .select({
          hashes: {passwordHash, recoveryCodeHash},
          key: {lockedByPassword, lockedByRecoveryCode, keyHash},
        })
        .from(users)
        .innerJoin(erasureKeys, eq(erasureKeys.userId, users.id))
        .where(eq(users.id, userId));
      return state;
    },
    async (tx, {userId}, {hashes, key}) => {
      await tx.update(users).set(hashes).where(eq(users.id, userId));
      await tx
        .update(erasureKeys)
        .set(key)
        .where(eq(erasureKeys.userId, userId));
    },
  ),

  sessions: keeper(
    v.object({liveIds: v.array(v.string())}),
    async (tx, {userId}) => {
      const live = await tx
        .select({id: sessions.id})
        .from(sessions)
        .where(eq(sessions.userId, userId));
      return {liveIds: live.map(({id}) => id)};
    },
    (tx, {userId}, {liveIds}) =>
      tx
        .delete(sessions)
        .where(
          and(eq(sessions.userId, userId), notInArray(sessions.id, liveIds)),
        ),
  ),

  pause: keeper(
    v.object({sharingPaused: v.boolean()}),
    async (tx, {userId}) => {
      const [state] = await tx
        .select({sharingPaused: users.sharingPaused})
        .from(users)
        .where(eq(users.id, userId));
      return state;
    },
    (tx, {userId}, state) =>
      tx.update(users).set(state).where(eq(users.id, userId)),
  ),

  // Any friendship in a backup that lacks this change is older, and the change ended it.
  tie: keeper(
    v.object({isBlocked: v.boolean()}),
    async (tx, subject) => ({
      isBlocked: (await tx.$count(blocks, isBlock(subject))) > 0,
    }),
    async (tx, subject, {isBlocked}) => {
      const [userId, blockedId] = [subject.userId, subject.otherId!];
      await tx
        .update(friendships)
        .set({state: 'removed'})
        .where(
          and(
            isPair(userId, blockedId),
            inArray(friendships.state, ['pending', 'accepted']),
          ),
        );
      if (!isBlocked) return tx.delete(blocks).where(isBlock(subject));
      return tx
        .insert(blocks)
        .values({userId, blockedId})
        .onConflictDoNothing();
    },
  ),
};
