import {SQL_STATE, sqlStateOf} from './sqlState';
import type {Database} from './types';

const MAX_ATTEMPTS = 4;

/**
 * Runs again when PostgreSQL breaks a deadlock, as when two friends delete
 * their accounts at once. So `work` must tell nobody anything: send events after it.
 */
export async function inTransaction<T>(
  db: Database,
  work: (tx: Database) => Promise<T>,
): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction(work);
    } catch (error) {
      const isDeadlock = sqlStateOf(error) === SQL_STATE.deadlock;
      if (!isDeadlock || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}
