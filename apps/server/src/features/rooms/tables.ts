import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { primaryId } from '../../database/columns';
import { inHome } from '../homes/tables';

export const rooms = pgTable('rooms', {
  id: primaryId(),
  homeId: inHome(),
  name: text().notNull(),
  order: integer().notNull(),
}, table => [
  index().on(table.homeId),
]);
