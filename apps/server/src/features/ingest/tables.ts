import { bigint, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { hubs } from '../hubs/tables';

/** How far each run of a hub's outbox has been stored. A run's row stays, as a restored backup may send its entries again. */
export const outboxCursors = pgTable('outbox_cursors', {
  hubId: text().notNull().references(() => hubs.id, { onDelete: 'cascade' }),
  runId: uuid().notNull(),
  seq: bigint({ mode: 'number' }).notNull(),
}, table => [
  primaryKey({
    columns: [table.hubId, table.runId],
  }),
]);
