import {createCipheriv, createDecipheriv, hkdfSync} from 'node:crypto';
import {hashRaw} from '@node-rs/argon2';
import {eq} from 'drizzle-orm';
import type {Database} from '../database/types';
import {RequestRefused} from '../RequestRefused';
import {hashSecret} from '../secrets';
import {erasureKeys} from './tables';

// An account has one erasure key for life, so every backup that holds the
// account honours the key on every phone. Each sign-in gives it out again, and
// a stolen database must not, so it is stored locked by the owner's secrets.

/** AES key wrap with its standard initial value (RFC 3394). */
const WRAP = 'id-aes256-wrap';
const WRAP_IV = Buffer.alloc(8, 0xa6);

/** Argon2id, as costly as the password's own hash. Stored keys open only with these very values. */
const STRETCHING = {
  algorithm: 2,
  version: 1,
  memoryCost: 19_456,
  timeCost: 2,
  parallelism: 1,
  outputLen: 32,
};

export interface OwnerSecrets {
  password: string;
  /** Without its dashes. */
  recoveryCode: string;
}
type Lock = keyof OwnerSecrets;

/** An account's id is a hash of its key, so a key names its account even when no row is left. */
export function userIdOf(erasureKey: string): string {
  return hashSecret(`user id ${erasureKey}`).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-4$3-8$4-$5',
  );
}

async function wrappingKey(lock: Lock, secret: string, userId: string) {
  return lock === 'password'
    ? hashRaw(secret, {...STRETCHING, salt: Buffer.from(userId)})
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
    const wrapped = cipher.update(erasureKey, 'base64url');
    return Buffer.concat([wrapped, cipher.final()]).toString('base64url');
  }
  return {
    userId,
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
  if (!row) throw new RequestRefused('wrong_credentials');
  const key = await wrappingKey(lock, secret, userId);
  const decipher = createDecipheriv(WRAP, key, WRAP_IV);
  try {
    const opened = decipher.update(row[lock], 'base64url');
    return Buffer.concat([opened, decipher.final()]).toString('base64url');
  } catch {
    throw new RequestRefused('wrong_credentials');
  }
}
