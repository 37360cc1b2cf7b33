import {hash as hashPassword, verify} from '@node-rs/argon2';
import {and, eq} from 'drizzle-orm';
import type {
  Credentials,
  FirstSignIn,
  Recovery,
  Registration,
  SignIn,
} from '../../shared/contracts/accounts';
import {
  INVITE_CODE_LENGTH,
  RECOVERY_CODE_LENGTH,
} from '../../shared/contracts/inputs';
import type {Context} from '../context';
import {inTransaction} from '../database/transaction';
import type {Database} from '../database/types';
import {spend} from '../limits';
import {RequestRefused} from '../RequestRefused';
import {hashSecret, newReadableCode, newToken} from '../secrets';
import {lockErasureKey, unlockErasureKey} from './erasureKeys';
import {limitGuesses} from './guessing';
import {openSession} from './sessions';
import {erasureKeys, sessions, users} from './tables';
import {lockUsers, toUser, type UserRow} from './users';

/** The library's defaults are Argon2id with 19 MiB and two passes, as OWASP advises. */
async function newSecrets(password: string) {
  const code = newReadableCode(RECOVERY_CODE_LENGTH);
  return {
    recoveryCode: code.replace(/(.{4})(?=.)/g, '$1-'),
    secrets: {password, recoveryCode: code},
    hashes: {
      passwordHash: await hashPassword(password),
      recoveryCodeHash: hashSecret(code),
    },
  };
}

async function userNamed(db: Database, username: string) {
  const [row] = await db
    .select()
    .from(users)
    .where(eq(users.username, username));
  return row;
}

export async function register(
  {db, now, limits}: Context,
  {password, ...profile}: Registration,
  address: string,
): Promise<FirstSignIn> {
  await spend(limits.registrationsByAddress, address);
  const {recoveryCode, secrets, hashes} = await newSecrets(password);
  const erasureKey = newToken();
  const lockedKey = await lockErasureKey(erasureKey, secrets);
  return inTransaction(db, async tx => {
    // Goes round again only if the invite code was taken.
    for (;;) {
      const [row] = await tx
        .insert(users)
        .values({
          id: lockedKey.userId,
          ...profile,
          ...hashes,
          inviteCode: newReadableCode(INVITE_CODE_LENGTH),
          createdAt: now(),
        })
        .onConflictDoNothing()
        .returning();
      if (row) {
        await tx.insert(erasureKeys).values(lockedKey);
        const token = await openSession(tx, row.id, now());
        return {token, erasureKey, user: toUser(row), recoveryCode};
      }
      if (await userNamed(tx, profile.username)) {
        throw new RequestRefused('username_taken', {field: 'username'});
      }
    }
  });
}

export async function checkPassword(
  {db, limits}: Context,
  {username, password}: Credentials,
  address: string,
): Promise<{user: UserRow; erasureKey: string}> {
  const guess = {secret: 'password', username, address} as const;
  const user = await limitGuesses(limits, guess, async () => {
    const row = await userNamed(db, username);
    if (row) return (await verify(row.passwordHash, password)) ? row : null;
    // An unknown name takes as long as a wrong password.
    await hashPassword(password);
    return null;
  });
  if (!user) throw new RequestRefused('wrong_credentials');
  await spend(limits.signInsByUser, user.id);
  const erasureKey = await unlockErasureKey(db, user.id, 'password', password);
  return {user, erasureKey};
}

export async function signIn(
  context: Context,
  credentials: Credentials,
  address: string,
): Promise<SignIn> {
  const {db, now} = context;
  const {user, erasureKey} = await checkPassword(context, credentials, address);
  return inTransaction(db, async tx => {
    const {me} = await lockUsers(tx, user.id);
    // A recovery may have changed the password since it was checked.
    if (me.passwordHash !== user.passwordHash) {
      throw new RequestRefused('wrong_credentials');
    }
    const token = await openSession(tx, me.id, now());
    return {token, erasureKey, user: toUser(me)};
  });
}

export async function recover(
  {db, now, limits, hub}: Context,
  {username, recoveryCode: givenCode, password}: Recovery,
  address: string,
): Promise<FirstSignIn> {
  const guess = {secret: 'recovery', username, address} as const;
  const recovered = await limitGuesses(limits, guess, async () => {
    const {recoveryCode, secrets, hashes} = await newSecrets(password);
    return inTransaction(db, async tx => {
      const [row] = await tx
        .update(users)
        .set(hashes)
        .where(
          and(
            eq(users.username, username),
            eq(users.recoveryCodeHash, hashSecret(givenCode)),
          ),
        )
        .returning();
      if (!row) return null;
      const erasureKey = await unlockErasureKey(
        tx,
        row.id,
        'recoveryCode',
        givenCode,
      );
      await tx
        .update(erasureKeys)
        .set(await lockErasureKey(erasureKey, secrets))
        .where(eq(erasureKeys.userId, row.id));
      const ended = await tx
        .delete(sessions)
        .where(eq(sessions.userId, row.id))
        .returning({id: sessions.id});
      const token = await openSession(tx, row.id, now());
      return {
        ended,
        answer: {token, erasureKey, user: toUser(row), recoveryCode},
      };
    });
  });
  if (!recovered) throw new RequestRefused('wrong_recovery_code');
  for (const {id} of recovered.ended) hub.endSession(id, 'signed_out');
  return recovered.answer;
}
