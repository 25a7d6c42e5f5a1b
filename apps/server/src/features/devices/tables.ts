import type { Button, Capability, DeviceState, DeviceType, Traits } from '@porchlight/contract/devices';
import type { PowerOn } from '@porchlight/contract/values';
import { boolean, index, integer, json, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../database/columns';
import { inHome } from '../homes/tables';
import { rooms } from '../rooms/tables';

/** The event of a slider drag or a held button, which its next step rewords. */
type Gesture = { key: string; eventId: string; startedAt: string; lastAt: string };

export const devices = pgTable('devices', {
  id: primaryId(),
  homeId: inHome(),
  roomId: uuid().references(() => rooms.id, { onDelete: 'set null' }),
  zigbeeIeee: text().notNull(),
  endpoint: integer().notNull(),
  name: text().notNull(),
  vendor: text().notNull(),
  model: text().notNull(),
  type: text().$type<DeviceType>().notNull(),
  capabilities: json().$type<Capability[]>().notNull(),
  ctRange: json().$type<NonNullable<Traits['ctRange']>>(),
  powerOnChoices: json().$type<PowerOn[]>().notNull(),
  canIdentify: boolean().notNull(),
  protected: boolean().notNull().default(false),
  targets: json().$type<string[]>().notNull().default([]),
  buttons: json().$type<Button[]>().notNull().default([]),
  /** When natural lighting was last switched on. */
  naturalSince: instant(),
  createdAt: instant().notNull(),
  online: boolean().notNull().default(true),
  battery: integer(),
  /** Set when a low battery is told of, until it is changed. */
  batteryLow: boolean().notNull().default(false),
  state: json().$type<DeviceState>().notNull(),
  gesture: json().$type<Gesture>(),
}, table => [
  unique().on(table.homeId, table.zigbeeIeee, table.endpoint),
  index().on(table.roomId),
]);
export type DeviceRow = typeof devices.$inferSelect;
