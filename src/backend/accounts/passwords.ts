import {hash, hashRaw, verify} from '@node-rs/argon2';
import pLimit from 'p-limit';

/** Node has four worker threads. A rush of sign-ins leaves two for files, and cores for everything else. */
const inTurn = pLimit(2);

/** Argon2id, as costly as the password's own hash. Stored keys open only with these very values. */
const STRETCHING = {
  algorithm: 2,
  version: 1,
  memoryCost: 19_456,
  timeCost: 2,
  parallelism: 1,
  outputLen: 32,
};

/** The library's defaults are Argon2id with 19 MiB and two passes, as OWASP advises. */
export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(password));
}

export function isPassword(
  passwordHash: string,
  password: string,
): Promise<boolean> {
  return inTurn(() => verify(passwordHash, password));
}

/** An encryption key that only the password gives. */
export function stretchPassword(
  password: string,
  salt: string,
): Promise<Buffer> {
  return inTurn(() =>
    hashRaw(password, {...STRETCHING, salt: Buffer.from(salt)}),
  );
}
