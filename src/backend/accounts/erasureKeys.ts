import {createCipheriv, createDecipheriv, hkdfSync} from 'node:crypto';
import {and, eq, ne} from 'drizzle-orm';
import {accountPartOf} from '../../shared/contracts/privacy';
import type {Database} from '../database/types';
import {RequestRefused} from '../RequestRefused';
import {hashSecret, newToken} from '../secrets';
import {stretchPassword} from './passwords';
import {erasureKeys} from './tables';

// A deletion key has two parts. The first names the account for life, so no phone takes a
// living account for gone. The second proves the right to delete it, and changes with the
// password. Each sign-in gives the key out again, and a stolen database must not, so it is
// stored locked by the owner's secrets.

/** AES key wrap with its standard initial value (RFC 3394). */
const WRAP = 'id-aes256-wrap';
const WRAP_IV = Buffer.alloc(8, 0xa6);

const PART_BYTES = 32;

export interface OwnerSecrets {
  password: string;
  /** Without its dashes. */
  recoveryCode: string;
}
type Lock = keyof OwnerSecrets;

/** An account's id is a hash of its key's first part, so a key names its account even when no row is left. */
export function userIdOf(erasureKey: string): string {
  return hashSecret(`user id ${accountPartOf(erasureKey)}`).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-4$3-8$4-$5',
  );
}

/** A key for a new account, or the one that replaces `old`. */
export function newErasureKey(old: string = newToken()): string {
  return `${accountPartOf(old)}.${newToken()}`;
}

/** Whether the key names an account that has a later one. */
export async function isKeyReplaced(
  db: Database,
  erasureKey: string,
): Promise<boolean> {
  const replaced = and(
    eq(erasureKeys.userId, userIdOf(erasureKey)),
    ne(erasureKeys.keyHash, hashSecret(erasureKey)),
  );
  return (await db.$count(erasureKeys, replaced)) > 0;
}

async function wrappingKey(lock: Lock, secret: string, userId: string) {
  return lock === 'password'
    ? stretchPassword(secret, userId)
    : Buffer.from(hkdfSync('sha256', secret, userId, 'erasure key', 32));
}

/** The row to store for a key. */
export async function lockErasureKey(
  erasureKey: string,
  secrets: OwnerSecrets,
): Promise<typeof erasureKeys.$inferSelect> {
  const userId = userIdOf(erasureKey);
  async function lockedBy(lock: Lock) {
    const key = await wrappingKey(lock, secrets[lock], userId);
    const cipher = createCipheriv(WRAP, key, WRAP_IV);
    const wrapped = cipher.update(
      Buffer.concat(
        erasureKey.split('.').map(part => Buffer.from(part, 'base64url')),
      ),
    );
    return Buffer.concat([wrapped, cipher.final()]).toString('base64url');
  }
  return {
    userId,
    keyHash: hashSecret(erasureKey),
    lockedByPassword: await lockedBy('password'),
    lockedByRecoveryCode: await lockedBy('recoveryCode'),
  };
}

/** Takes a secret that has been checked. It fails if a deletion or a recovery came in between. */
export async function unlockErasureKey(
  db: Database,
  userId: string,
  lock: Lock,
  secret: string,
): Promise<string> {
  const [row] = await db
    .select({
      password: erasureKeys.lockedByPassword,
      recoveryCode: erasureKeys.lockedByRecoveryCode,
    })
    .from(erasureKeys)
    .where(eq(erasureKeys.userId, userId));
  const wrong = () =>
    new RequestRefused(
      lock === 'password' ? 'wrong_credentials' : 'wrong_recovery_code',
    );
  if (!row) throw wrong();
  const key = await wrappingKey(lock, secret, userId);
  const decipher = createDecipheriv(WRAP, key, WRAP_IV);
  try {
    const opened = decipher.update(row[lock], 'base64url');
    const bytes = Buffer.concat([opened, decipher.final()]);
    return [bytes.subarray(0, PART_BYTES), bytes.subarray(PART_BYTES)]
      .filter(part => part.length > 0)
      .map(part => part.toString('base64url'))
      .join('.');
  } catch {
    throw wrong();
  }
}
