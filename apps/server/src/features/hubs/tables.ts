import type { HubConfig } from '@porchlight/contract/hub-config';
import { sql } from 'drizzle-orm';
import { boolean, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';

export const hubs = pgTable('hubs', {
  id: text().primaryKey(),
  /** Pinned at first contact, as the ID alone holds only 60 bits of it. */
  secretHash: text().notNull(),
  firmware: text().notNull(),
  online: boolean().notNull(),
  /** Its latest connection. An earlier one that ends late changes nothing. */
  connectionId: uuid().notNull(),
  lastSeen: instant().notNull(),
  radioReady: boolean().notNull().default(true),
  /** When `radioReady` last changed or the hub last connected, whichever is later. */
  radioStatusSince: instant().notNull().default(sql`now()`),
  pairingUntil: instant(),
  /** What it should hold, ready to send, so that a reconnection costs one statement. Null while unclaimed. */
  config: json().$type<HubConfig>(),
  configHash: text(),
  confirmedHash: text(),
  /** It was removed from a home and has yet to forget it. Until then, nothing that it says is believed. */
  releasePending: boolean().notNull().default(false),
});
export type HubRow = typeof hubs.$inferSelect;
