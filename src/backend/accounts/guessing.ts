// Limits on guessing passwords and codes. They are counted in the database, so that more
// servers give no more tries, and under hashes, since a mistyped name may be a password.
import {and, eq, gt, inArray, lte, sql} from 'drizzle-orm';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../shared/time/durations';
import type {Context} from '../context';
import type {Database} from '../database/types';
import {RequestRefused} from '../RequestRefused';
import {hashSecret} from '../secrets';
import {guesses} from './tables';

type Needs = Pick<Context, 'db' | 'now'>;

const BY_NAME_AND_ADDRESS = {allowed: 10, spanMs: 15 * MINUTE_MS};
const BY_NAME = {allowed: 100, spanMs: HOUR_MS};
const WRONG_BY_ADDRESS = {allowed: 200, spanMs: 15 * MINUTE_MS};
const WRONG_INVITE_CODES = {allowed: 20, spanMs: HOUR_MS};

/** Tries per user name that an address keeps once it has guessed wrong too often. */
const TRIES_WHEN_SUSPECT = 2;

interface Count {
  subject: string;
  counter: string;
  allowed: number;
  spanMs: number;
}

const subjectOf = (nameOrId: string): string =>
  hashSecret(`guess ${nameOrId}`).slice(0, 16);

/** Short enough that it fits hundreds of addresses. */
const blurred = (address: string): string => hashSecret(address).slice(0, 6);

const isCount = ({subject, counter}: Count) =>
  and(eq(guesses.subject, subject), eq(guesses.counter, counter));

async function addTry({db, now}: Needs, {subject, counter, spanMs}: Count) {
  const isOver = lte(guesses.endsAt, now());
  const [row] = await db
    .insert(guesses)
    .values({subject, counter, tries: 1, endsAt: new Date(+now() + spanMs)})
    .onConflictDoUpdate({
      target: [guesses.subject, guesses.counter],
      set: {
        tries: sql`case when ${isOver} then 1 else ${guesses.tries} + 1 end`,
        endsAt: sql`case when ${isOver} then excluded.ends_at else ${guesses.endsAt} end`,
      },
    })
    .returning();
  return row!;
}

/** Counted before the check, or parallel guesses would all get through. */
async function spendTry(needs: Needs, count: Count): Promise<void> {
  const {tries, endsAt} = await addTry(needs, count);
  if (tries <= count.allowed) return;
  const retryAfterS = Math.max(
    1,
    Math.ceil((+endsAt - +needs.now()) / SECOND_MS),
  );
  throw new RequestRefused('rate_limited', {retryAfterS});
}

async function refundTry({db}: Needs, count: Count): Promise<void> {
  await db
    .update(guesses)
    .set({tries: sql`${guesses.tries} - 1`})
    .where(isCount(count));
  await db.delete(guesses).where(and(isCount(count), lte(guesses.tries, 0)));
}

async function isUsedUp({db, now}: Needs, count: Count): Promise<boolean> {
  const full = and(
    isCount(count),
    gt(guesses.endsAt, now()),
    gt(guesses.tries, count.allowed - 1),
  );
  return (await db.$count(guesses, full)) > 0;
}

interface Guess {
  /** Separate counts let someone whose password is under attack still recover the account. */
  secret: 'password' | 'recovery';
  username: string;
  address: string;
}

/**
 * Runs a check of a secret, which gives null when the secret is wrong.
 *
 * An address is never shut out as a whole, as it may be a resort's Wi-Fi: one
 * that fails often only gets fewer tries per name. And one address alone runs
 * out of tries before it can lock a name for everyone else.
 */
export async function limitGuesses<T>(
  needs: Needs,
  {secret, username, address}: Guess,
  check: () => Promise<T | null>,
): Promise<T | null> {
  const [subject, from] = [subjectOf(username), blurred(address)];
  const byAddress = {subject: '', counter: from, ...WRONG_BY_ADDRESS};
  const byName = {subject, counter: secret, ...BY_NAME};
  const byBoth = {
    subject,
    counter: `${secret} ${from}`,
    ...BY_NAME_AND_ADDRESS,
  };
  if (await isUsedUp(needs, byAddress)) byBoth.allowed = TRIES_WHEN_SUSPECT;
  await spendTry(needs, byBoth);
  await spendTry(needs, byName);

  const found = await check();
  if (found === null) {
    await addTry(needs, byAddress);
  } else {
    await needs.db.delete(guesses).where(isCount(byBoth));
    await refundTry(needs, byName);
  }
  return found;
}

/** Runs a look-up of an invite code, which gives undefined when nobody has it. */
export async function limitInviteGuesses<T>(
  needs: Needs,
  userId: string,
  lookUp: () => Promise<T | undefined>,
): Promise<T | undefined> {
  const count = {
    subject: subjectOf(userId),
    counter: 'invite',
    ...WRONG_INVITE_CODES,
  };
  await spendTry(needs, count);
  const found = await lookUp();
  if (found !== undefined) await refundTry(needs, count);
  return found;
}

export async function forgetGuessesAbout(
  tx: Database,
  {id, username}: {id: string; username: string},
): Promise<void> {
  await tx
    .delete(guesses)
    .where(inArray(guesses.subject, [id, username].map(subjectOf)));
}

export async function forgetOldGuesses({db, now}: Needs): Promise<void> {
  await db.delete(guesses).where(lte(guesses.endsAt, now()));
}
