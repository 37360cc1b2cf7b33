import {randomUUID} from 'node:crypto';
import {and, eq, gt, or, sql} from 'drizzle-orm';
import {RETENTION_DAYS} from '../../shared/privacy/terms';
import {DAY_MS} from '../../shared/time/durations';
import {before, type Caller, type Context} from '../context';
import {batched} from '../database/batched';
import {CUTOFF, preparedOnce} from '../database/prepared';
import {SQL_STATE, sqlStateOf} from '../database/sqlState';
import {inTransaction} from '../database/transaction';
import type {Database} from '../database/types';
import {spend, type Limits} from '../limits';
import {copySafeguards, noteSafeguard} from '../privacy/safeguards';
import {RequestRefused} from '../RequestRefused';
import {hashSecret, newToken} from '../secrets';
import {sessions} from './tables';

/** A session last renewed at this moment or earlier has expired. */
export function sessionCutoff(now: Date): Date {
  return before(now, RETENTION_DAYS.sign_in * DAY_MS);
}

/** Gives the new token. */
export async function openSession(
  tx: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const token = newToken();
  await tx.insert(sessions).values({
    id: randomUUID(),
    userId,
    tokenHash: hashSecret(token),
    renewedAt: now,
  });
  return token;
}

const sessionsByToken = preparedOnce(db =>
  db
    .select()
    .from(sessions)
    .where(
      or(
        sql`${sessions.tokenHash} = any(${sql.placeholder('hashes')}::text[])`,
        sql`${sessions.nextTokenHash} = any(${sql.placeholder('hashes')}::text[])`,
      ),
    )
    .prepare('sessions_by_token'),
);

const readSessions = batched((db, hashes: string[]) =>
  sessionsByToken(db).execute({hashes}),
);

/** Finds who holds a token, and counts the call against them. */
export async function authenticate(
  {db, now, limits}: Context,
  token: unknown,
  allowance: Limits['callsByUser'] = limits.callsByUser,
): Promise<Caller> {
  if (typeof token !== 'string') throw new RequestRefused('unauthorized');
  const hash = hashSecret(token);
  const session = (await readSessions(db, hash)).find(
    each => each.tokenHash === hash || each.nextTokenHash === hash,
  );
  if (!session || session.renewedAt <= sessionCutoff(now())) {
    throw new RequestRefused('unauthorized');
  }
  if (session.nextTokenHash === hash) {
    await db
      .update(sessions)
      .set({tokenHash: hash, nextTokenHash: null})
      .where(eq(sessions.nextTokenHash, hash));
  }
  await spend(allowance, session.userId);
  return {userId: session.userId, sessionId: session.id};
}

/** The old token lasts until the new one is used, so a reply lost on the mountain signs nobody out. */
export async function renewSession(
  {db, now}: Context,
  {sessionId}: Caller,
): Promise<string> {
  const token = newToken();
  await db
    .update(sessions)
    .set({nextTokenHash: hashSecret(token), renewedAt: now()})
    .where(eq(sessions.id, sessionId));
  return token;
}

export async function closeSession(
  context: Context,
  {userId, sessionId}: Caller,
): Promise<void> {
  const {db, now, hub} = context;
  await inTransaction(db, async tx => {
    await tx.delete(sessions).where(eq(sessions.id, sessionId));
    await noteSafeguard(tx, {userId, kind: 'sessions'}, now());
  });
  hub.endSession(sessionId, 'signed_out');
  await copySafeguards(context, userId);
}

const liveSessions = preparedOnce(db =>
  db
    .select({id: sessions.id})
    .from(sessions)
    .where(
      and(
        sql`${sessions.id} = any(${sql.placeholder('ids')}::uuid[])`,
        gt(sessions.renewedAt, CUTOFF),
      ),
    )
    .prepare('live_sessions'),
);

export async function liveSessionIds(
  {db, now}: Context,
  ids: string[],
): Promise<Set<string>> {
  const rows = await liveSessions(db).execute({
    ids,
    cutoff: sessionCutoff(now()),
  });
  return new Set(rows.map(({id}) => id));
}

/** A write that loses a race with a deletion breaks a foreign key: that is a refusal, not a fault. */
export async function explainLostRace(
  context: Context,
  caller: Caller | null,
  error: unknown,
): Promise<unknown> {
  if (sqlStateOf(error) !== SQL_STATE.foreignKeyViolation) return error;
  const live = caller && (await liveSessionIds(context, [caller.sessionId]));
  return new RequestRefused(live?.size ? 'not_found' : 'unauthorized');
}
