// Recovery, a change of password, and a new recovery code.
import {and, eq} from 'drizzle-orm';
import type {
  FirstSignIn,
  PasswordChange,
  Recovery,
} from '../../shared/contracts/accounts';
import type {Context} from '../context';
import {inTransaction} from '../database/transaction';
import type {Database} from '../database/types';
import {copySafeguards, noteSafeguard} from '../privacy/safeguards';
import {RequestRefused} from '../RequestRefused';
import {hashSecret} from '../secrets';
import {newErasureKey, unlockErasureKey} from './erasureKeys';
import {limitGuesses} from './guessing';
import {newSecrets, type NewSecrets} from './newSecrets';
import {openSession} from './sessions';
import {checkPassword, userNamed} from './signIn';
import {erasureKeys, sessions, users} from './tables';
import {findUser, toUser, type UserRow} from './users';

type WrongSecret = 'wrong_credentials' | 'wrong_recovery_code';

/** `checked` is the row against which a secret was checked. Of two changes at once, the second is refused. */
async function storeSecrets(
  tx: Database,
  checked: UserRow,
  {hashes, lockedKey}: NewSecrets,
  now: Date,
  refusal: WrongSecret,
): Promise<UserRow> {
  const [row] = await tx
    .update(users)
    .set(hashes)
    .where(
      and(
        eq(users.id, checked.id),
        eq(users.recoveryCodeHash, checked.recoveryCodeHash),
      ),
    )
    .returning();
  if (!row) throw new RequestRefused(refusal);
  await tx
    .update(erasureKeys)
    .set(lockedKey)
    .where(eq(erasureKeys.userId, row.id));
  await noteSafeguard(tx, {userId: row.id, kind: 'secrets'}, now);
  return row;
}

/** Ends all that the old password gave anyone: sign-ins, the recovery code and the deletion key. */
async function setPassword(
  context: Context,
  proven: {user: UserRow; erasureKey: string},
  password: string,
  refusal: WrongSecret,
): Promise<FirstSignIn> {
  const {db, now, hub} = context;
  const userId = proven.user.id;
  const erasureKey = newErasureKey(proven.erasureKey);
  const secrets = await newSecrets(password, erasureKey);
  const {ended, row, token} = await inTransaction(db, async tx => {
    const row = await storeSecrets(tx, proven.user, secrets, now(), refusal);
    const ended = await tx
      .delete(sessions)
      .where(eq(sessions.userId, userId))
      .returning({id: sessions.id});
    await noteSafeguard(tx, {userId, kind: 'sessions'}, now());
    return {ended, row, token: await openSession(tx, userId, now())};
  });
  for (const {id} of ended) hub.endSession(id, 'signed_out');
  await copySafeguards(context, userId);
  return {
    token,
    erasureKey,
    user: toUser(row),
    recoveryCode: secrets.recoveryCode,
  };
}

export async function recover(
  context: Context,
  {username, recoveryCode, password}: Recovery,
  address: string,
): Promise<FirstSignIn> {
  const {db} = context;
  const guess = {secret: 'recovery', username, address} as const;
  const user = await limitGuesses(context, guess, async () => {
    const row = await userNamed(db, username);
    return row?.recoveryCodeHash === hashSecret(recoveryCode) ? row : null;
  });
  if (!user) throw new RequestRefused('wrong_recovery_code');
  const erasureKey = await unlockErasureKey(
    db,
    user.id,
    'recoveryCode',
    recoveryCode,
  );
  return setPassword(
    context,
    {user, erasureKey},
    password,
    'wrong_recovery_code',
  );
}

export async function changePassword(
  context: Context,
  {newPassword, ...credentials}: PasswordChange,
  address: string,
): Promise<FirstSignIn> {
  const proven = await checkPassword(context, credentials, address);
  return setPassword(context, proven, newPassword, 'wrong_credentials');
}

export async function replaceRecoveryCode(
  context: Context,
  userId: string,
  password: string,
  address: string,
): Promise<{recoveryCode: string}> {
  const {db, now} = context;
  const {username} = await findUser(db, userId);
  const {user, erasureKey} = await checkPassword(
    context,
    {username, password},
    address,
  );
  const secrets = await newSecrets(password, erasureKey);
  await inTransaction(db, tx =>
    storeSecrets(tx, user, secrets, now(), 'wrong_credentials'),
  );
  await copySafeguards(context, userId);
  return {recoveryCode: secrets.recoveryCode};
}
