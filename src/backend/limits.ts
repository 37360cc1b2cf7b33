import {RateLimiterMemory, RateLimiterRes} from 'rate-limiter-flexible';
import {RequestRefused} from './RequestRefused';

const MINUTE_S = 60;
const HOUR_S = 3600;

/**
 * Uses allowed per span of seconds. A whole resort may share one address, so
 * limits by address are wide and the tight ones go by user or user name.
 */
const ALLOWANCES = {
  callsByUser: [600, MINUTE_S],
  urgentCallsByUser: [600, MINUTE_S],
  guestCallsByAddress: [30_000, MINUTE_S],
  registrationsByAddress: [1000, 10 * MINUTE_S],
  erasureChecksByAddress: [120, MINUTE_S],
  signInsByUser: [60, HOUR_S],
  friendRequestsByUser: [100, HOUR_S],
  reportsByUser: [60, HOUR_S],
  messagesByUser: [60, HOUR_S],
  guestMessagesByAddress: [600, HOUR_S],
} as const;

/** Counters live in memory, so no address is stored. For guessing, see `accounts/guessing.ts`. */
export type Limits = Record<keyof typeof ALLOWANCES, RateLimiterMemory>;

export function createLimits(): Limits {
  return Object.fromEntries(
    Object.entries(ALLOWANCES).map(([name, [points, duration]]) => [
      name,
      new RateLimiterMemory({points, duration}),
    ]),
  ) as Limits;
}

export function tooMany({msBeforeNext}: RateLimiterRes): RequestRefused {
  return new RequestRefused('rate_limited', {
    retryAfterS: Math.max(1, Math.ceil(msBeforeNext / 1000)),
  });
}

/** Counts one use, and refuses past the allowance. */
export async function spend(
  limit: RateLimiterMemory,
  key: string,
): Promise<RateLimiterRes> {
  try {
    return await limit.consume(key);
  } catch (rejection) {
    throw rejection instanceof RateLimiterRes ? tooMany(rejection) : rejection;
  }
}

/** For what guests can send too. Each kind has its own count, so feedback never uses up an SOS. */
export function spendOnMessage(
  limits: Limits,
  kind: 'sos' | 'feedback',
  userId: string | null,
  address: string,
): Promise<RateLimiterRes> {
  return userId
    ? spend(limits.messagesByUser, `${kind} ${userId}`)
    : spend(limits.guestMessagesByAddress, `${kind} ${address}`);
}
