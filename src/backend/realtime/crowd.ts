import {LONGEST_SPREAD_MS} from '../../shared/rules/reconnecting';
import type {Context} from '../context';
import {positions} from '../friends/tables';

/** A server takes back 400 phones a second without falling behind. */
const MS_PER_PHONE = 2.5;

/** Those who shared a position in the last day: a phone that connects at dawn must know of the morning's crowd. */
export async function measureCrowd({db, hub}: Context): Promise<void> {
  hub.usualCrowd = await db.$count(positions);
}

/** Over how long phones should spread their return if all lose the server at once. */
export function spreadMs({hub}: Context): number {
  const crowd = Math.max(hub.usualCrowd, hub.io.engine.clientsCount);
  return Math.min(LONGEST_SPREAD_MS, Math.round(crowd * MS_PER_PHONE));
}
