// Tables that libraries read and write, in the shapes that they ask for.
import { bigint, bigserial, customType, integer, pgTable, timestamp, varchar } from 'drizzle-orm/pg-core';

export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  payload: customType<{ data: Uint8Array }>({
    dataType: () => 'bytea',
  })(),
});
