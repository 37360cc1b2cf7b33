import {timestamp, type PgTimestampBuilderInitial} from 'drizzle-orm/pg-core';

/** Times come from the server's clock, never from the database's. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({withTimezone: true, precision: 3, mode: 'date'});
}
