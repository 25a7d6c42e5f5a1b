import type { Role } from '@porchlight/contract/values';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../database/columns';
import { users } from '../accounts/tables';
import { inHome } from '../homes/tables';

export const memberships = pgTable('memberships', {
  id: primaryId(),
  homeId: inHome(),
  /** Null while it is only an invitation, so that no query by user can mistake one for a membership. */
  userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  role: text().$type<Role>().notNull(),
  /** Orders a user's homes. */
  joinedAt: instant().notNull().default(sql`now()`),
}, table => [
  unique().on(table.userId, table.homeId),
  index().on(table.homeId),
]);
