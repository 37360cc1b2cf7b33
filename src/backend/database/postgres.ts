import {DrizzleQueryError} from 'drizzle-orm';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import {faultOf, type Log} from '../log';
import type {Database, Storage} from './types';

/** An arbitrary number that all servers agree on. */
const MIGRATION_LOCK = 7_541_120;

const CONNECTIONS = {ordinary: 16, urgent: 4};
const PATIENCE_MS = 10_000;

function openPool(url: string, log: Log, options: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: PATIENCE_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: PATIENCE_MS,
    ...options,
  });
  // Without listeners, a connection that the database drops would end the process.
  pool.on('error', () => {});
  pool.on('connect', client =>
    client.on('error', error =>
      log({source: 'database', fault: faultOf(error)}),
    ),
  );
  return pool;
}

function databaseOn(pool: pg.Pool): Database {
  const on = (client: pg.Pool | pg.PoolClient): Database =>
    drizzle({client, casing: 'snake_case'});
  const db = on(pool);
  const byClient = new WeakMap<pg.PoolClient, Database>();
  // Drizzle's own never gives back a connection that dies at BEGIN.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const held = byClient.get(client) ?? on(client);
    byClient.set(client, held);
    let isSuspect = false;
    try {
      return await held.transaction(work, config);
    } catch (error) {
      isSuspect = error instanceof DrizzleQueryError;
      throw error;
    } finally {
      client.release(isSuspect);
    }
  };
  return db;
}

export async function openPostgres(
  url: string,
  migrationsFolder: string,
  log: Log,
): Promise<Storage> {
  const migrating = openPool(url, log, {max: 1});
  await migrateAlone(migrating, migrationsFolder).finally(() =>
    migrating.end(),
  );
  // A query on a line that has died without a sign would never end.
  const ordinary = openPool(url, log, {
    max: CONNECTIONS.ordinary,
    query_timeout: 3 * PATIENCE_MS,
    // A server that is cut off in a transaction would hold its locks against the others for hours.
    idle_in_transaction_session_timeout: 2 * PATIENCE_MS,
  });
  const urgent = openPool(url, log, {
    max: CONNECTIONS.urgent,
    query_timeout: PATIENCE_MS / 2,
  });
  return {
    db: databaseOn(ordinary),
    urgentDb: databaseOn(urgent),
    pool: urgent,
    close: async () => void (await Promise.all([ordinary.end(), urgent.end()])),
  };
}

/** Servers that start together take turns. */
async function migrateAlone(
  pool: pg.Pool,
  migrationsFolder: string,
): Promise<void> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `The database in DATABASE_URL cannot be reached: ${error.message || error.code}`,
    );
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle({client}), {migrationsFolder});
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
