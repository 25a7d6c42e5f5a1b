import type { Command } from '@porchlight/contract/commands';
import type { Source } from '@porchlight/contract/values';
import type { Telling } from '../events/wording';
import { sql } from 'drizzle-orm';
import { index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../database/columns';
import { users } from '../accounts/tables';
import { inHome } from '../homes/tables';

export const isOpen = sql`status in ('pending', 'sent')`;

export const commands = pgTable('commands', {
  id: primaryId(),
  homeId: inHome(),
  hubId: text().notNull(),
  deviceId: uuid(),
  sceneId: uuid(),
  payload: json().$type<Command['payload']>().notNull(),
  /** Every device that it acts on. */
  targets: uuid().array().notNull(),
  /** What Activity will say once it is done. */
  telling: json().$type<Telling>(),
  source: text().$type<Source>().notNull(),
  userId: uuid().references(() => users.id, { onDelete: 'set null' }),
  actor: text(),
  status: text().$type<Command['status']>().notNull().default('pending'),
  error: text(),
  failedDeviceIds: uuid().array().notNull().default([]),
  createdAt: instant().notNull(),
}, table => [
  index('commands_open').on(table.createdAt).where(isOpen),
  index().on(table.homeId, table.createdAt),
  index().on(table.userId),
]);
export type CommandRow = typeof commands.$inferSelect;
