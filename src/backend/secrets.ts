import {createHash, randomBytes, randomInt, timingSafeEqual} from 'node:crypto';

/** No 0 or O, and no 1, I or L, so that a code survives being read aloud or copied by hand. */
const READABLE = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function newReadableCode(length: number): string {
  return Array.from({length}, () => READABLE[randomInt(READABLE.length)]).join(
    '',
  );
}

/** Only for random secrets, which are too long to guess. Passwords use Argon2id. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

export function isSameSecret(given: string, known: string): boolean {
  return timingSafeEqual(
    Buffer.from(hashSecret(given)),
    Buffer.from(hashSecret(known)),
  );
}
