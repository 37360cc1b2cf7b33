import {bigserial, customType, pgTable, timestamp} from 'drizzle-orm/pg-core';

const bytea = customType<{data: Uint8Array}>({dataType: () => 'bytea'});

/**
 * Where the Socket.IO adapter parks events too large for a NOTIFY. Only a
 * resort's status is ever that large: the hub keeps personal events small.
 */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({mode: 'number'}).primaryKey(),
  createdAt: timestamp({withTimezone: true}).defaultNow(),
  payload: bytea(),
});
