import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import {faultOf, type Log} from '../log';
import type {Storage} from './types';

/** An arbitrary number that all servers agree on. */
const MIGRATION_LOCK = 7_541_120;

export async function openPostgres(
  url: string,
  migrationsFolder: string,
  log: Log,
): Promise<Storage> {
  const pool = new pg.Pool({
    connectionString: url,
    max: 20,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  });
  // Without listeners, a connection that the database drops would end the process.
  pool.on('error', () => {});
  pool.on('connect', client =>
    client.on('error', error =>
      log({source: 'database', fault: faultOf(error)}),
    ),
  );

  try {
    await migrateAlone(pool, migrationsFolder);
  } catch (error) {
    await pool.end();
    throw error;
  }
  const db = drizzle({client: pool, casing: 'snake_case'});
  return {db, pool, close: () => pool.end()};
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
