import {eq} from 'drizzle-orm';
import type {
  Credentials,
  FirstSignIn,
  Registration,
  SignIn,
} from '../../shared/contracts/accounts';
import {INVITE_CODE_LENGTH} from '../../shared/contracts/inputs';
import type {Context} from '../context';
import {inTransaction} from '../database/transaction';
import type {Database} from '../database/types';
import {spend} from '../limits';
import {RequestRefused} from '../RequestRefused';
import {newReadableCode} from '../secrets';
import {newErasureKey, unlockErasureKey} from './erasureKeys';
import {limitGuesses} from './guessing';
import {newSecrets} from './newSecrets';
import {hashPassword, isPassword} from './passwords';
import {openSession} from './sessions';
import {erasureKeys, users} from './tables';
import {lockUsers, toUser, type UserRow} from './users';

export async function userNamed(
  db: Database,
  username: string,
): Promise<UserRow | undefined> {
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
  const erasureKey = newErasureKey();
  const {recoveryCode, hashes, lockedKey} = await newSecrets(
    password,
    erasureKey,
  );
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
  context: Context,
  {username, password}: Credentials,
  address: string,
): Promise<{user: UserRow; erasureKey: string}> {
  const {db, limits} = context;
  const guess = {secret: 'password', username, address} as const;
  const user = await limitGuesses(context, guess, async () => {
    const row = await userNamed(db, username);
    if (row) return (await isPassword(row.passwordHash, password)) ? row : null;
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
