import {sql} from 'drizzle-orm';
import type {Database} from './types';

/** The values that most statements are executed with. */
export const USER_ID = sql.placeholder('userId');
export const CUTOFF = sql.placeholder('cutoff');

/** Builds a statement once per database, for the queries that run on every request, position or connection. */
export function preparedOnce<Statement>(
  build: (db: Database) => Statement,
): (db: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return db => {
    const statement = statements.get(db) ?? build(db);
    statements.set(db, statement);
    return statement;
  };
}
