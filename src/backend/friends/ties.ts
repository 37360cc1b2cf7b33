import {
  and,
  eq,
  or,
  sql,
  type Column,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import {REQUEST_LIFE_MS} from '../../shared/rules/friends';
import {before} from '../context';
import {friendships} from './tables';

// The conditions that say who is whose friend, for every query that needs them.

type UserId = string | Placeholder | Column;

const {userA, userB, state} = friendships;

export function involves(userId: UserId): SQL {
  return sql`(${userA} = ${userId} or ${userB} = ${userId})`;
}

export function isPair(oneId: string, otherId: string): SQL | undefined {
  return or(
    and(eq(userA, oneId), eq(userB, otherId)),
    and(eq(userA, otherId), eq(userB, oneId)),
  );
}

export function otherThan(userId: UserId): SQL<string> {
  return sql`(case when ${userA} = ${userId} then ${userB} else ${userA} end)`;
}

export function isFriendshipOf(userId: UserId): SQL | undefined {
  return and(involves(userId), eq(state, 'accepted'));
}

/** A request made at this moment or earlier has expired. */
export function requestCutoff(now: Date): Date {
  return before(now, REQUEST_LIFE_MS);
}
