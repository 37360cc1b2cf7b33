import {spend, tooMany, type Limits} from '../limits';

/** Tries per user name that an address keeps once it has guessed wrong too often. */
const TRIES_WHEN_SUSPECT = 2;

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
  limits: Limits,
  {secret, username, address}: Guess,
  check: () => Promise<T | null>,
): Promise<T | null> {
  const name = `${secret} ${username}`;
  const pair = `${address} ${name}`;
  // Counted before the check, or parallel guesses would all get through.
  const tries = await spend(limits.guessesByAddressAndName, pair);
  const failures = await limits.wrongGuessesByAddress.get(address);
  const isSuspect = failures?.remainingPoints === 0;
  if (isSuspect && tries.consumedPoints > TRIES_WHEN_SUSPECT) {
    throw tooMany(tries);
  }
  await spend(limits.guessesByName, name);

  const found = await check();
  if (found === null) {
    await limits.wrongGuessesByAddress.penalty(address);
  } else {
    await limits.guessesByAddressAndName.delete(pair);
    await limits.guessesByName.reward(name);
  }
  return found;
}
