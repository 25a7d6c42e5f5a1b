import type { Role } from '@porchlight/contract/values';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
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
  // The remaining columns describe an invitation, and are cleared when it is accepted.
  invitedEmail: text(),
  /** The sender's membership. The cascade stops a removed owner from returning with an invitation of their own. */
  invitedBy: uuid().references((): AnyPgColumn => memberships.id, { onDelete: 'cascade' }),
  codeHash: text().unique('memberships_code_hash_unique'),
  expiresAt: instant(),
}, table => [
  unique().on(table.userId, table.homeId),
  unique().on(table.invitedEmail, table.homeId),
  index().on(table.homeId),
  index().on(table.invitedBy),
]);
