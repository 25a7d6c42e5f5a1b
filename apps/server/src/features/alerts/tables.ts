import type { AlertOptions, PushTokenInput } from '@porchlight/contract/alerts';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';
import { sessions } from '../accounts/tables';
import { devices } from '../devices/tables';
import { inHome } from '../homes/tables';
import { memberships } from '../members/tables';

// These apply until the user has a row.
export const DEFAULT_NOTIFY_PREF = { enabled: true, awayOnly: true };
export const DEFAULT_ALERT_OPTIONS: AlertOptions = {
  email: true,
  hubOffline: true,
  silentSensor: true,
  lowBattery: true,
};

export const notifyPrefs = pgTable('notify_prefs', {
  deviceId: uuid().notNull().references(() => devices.id, { onDelete: 'cascade' }),
  membershipId: uuid().notNull().references(() => memberships.id, { onDelete: 'cascade' }),
  enabled: boolean().notNull().default(DEFAULT_NOTIFY_PREF.enabled),
  awayOnly: boolean().notNull().default(DEFAULT_NOTIFY_PREF.awayOnly),
  /** The time of this sensor's last event that alerted this user, for repeat suppression. */
  lastAlertAt: instant(),
}, table => [
  primaryKey({
    columns: [table.deviceId, table.membershipId],
  }),
  index().on(table.membershipId),
]);

export const alertOptions = pgTable('alert_options', {
  membershipId: uuid().primaryKey().references(() => memberships.id, { onDelete: 'cascade' }),
  email: boolean().notNull(),
  hubOffline: boolean().notNull(),
  silentSensor: boolean().notNull(),
  lowBattery: boolean().notNull(),
});

/** A home has a row from the alert about its hub until that hub works again. */
export const hubOutages = pgTable('hub_outages', {
  homeId: inHome().primaryKey(),
  hubId: text().notNull(),
  /** What the hub has lost: its connection to the server, or its Zigbee stick. */
  cause: text().$type<'connection' | 'radio'>().notNull().default('connection'),
  /** The hub's `lastSeen` or `radioStatusSince`, according to `cause`. */
  startedAt: instant().notNull(),
});

/** A token's user is its session's, so signing out deletes it. */
export const pushTokens = pgTable('push_tokens', {
  sessionId: uuid().primaryKey().references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
  platform: text().$type<PushTokenInput['platform']>().notNull(),
});
