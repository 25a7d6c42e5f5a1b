import type { Mode } from '@porchlight/contract/values';
import { doublePrecision, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId } from '../../database/columns';
import { hubs } from '../hubs/tables';

export const homes = pgTable('homes', {
  id: primaryId(),
  /** Kept here, so that the home's lock also settles which hub may write to it. */
  hubId: text().unique().references(() => hubs.id),
  name: text().notNull(),
  timeZone: text().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  mode: text().$type<Mode>().notNull().default('home'),
  tariffPerKwh: doublePrecision(),
  currency: text().notNull().default('EUR'),
  /** Addresses of deleted devices that the hub has yet to take off its network. */
  removals: text().array().notNull().default([]),
});
export type HomeRow = typeof homes.$inferSelect;

/** The column that ties a record to its home, and deletes it with the home. */
export function inHome() {
  return uuid().notNull().references(() => homes.id, { onDelete: 'cascade' });
}
