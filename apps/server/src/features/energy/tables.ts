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
