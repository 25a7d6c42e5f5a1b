import type { SQL } from 'drizzle-orm';
import { sql } from 'drizzle-orm';
import { doublePrecision, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';
import { devices } from '../devices/tables';

export const energySamples = pgTable('energy_samples', {
  deviceId: uuid().notNull().references(() => devices.id, { onDelete: 'cascade' }),
  hourStart: instant().notNull(),
  kwh: doublePrecision().notNull(),
}, table => [
  primaryKey({
    columns: [table.deviceId, table.hourStart],
  }),
]);

/** An array of ids, unlike a join, makes the planner use the primary key however many other homes there are. */
export function isSampleOfHome(homeId: string): SQL {
  return sql`${energySamples.deviceId} = any(array(select id from ${devices} where home_id = ${homeId}))`;
}
