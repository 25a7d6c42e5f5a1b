import type { HomeEvent } from '@porchlight/contract/events';
import type { Source } from '@porchlight/contract/values';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../database/columns';
import { users } from '../accounts/tables';
import { inHome } from '../homes/tables';

export const events = pgTable('events', {
  id: primaryId(),
  homeId: inHome(),
  /** No foreign key: what a deleted device did stays in the home's history. */
  deviceId: uuid(),
  kind: text().$type<HomeEvent['kind']>().notNull(),
  source: text().$type<Source>().notNull(),
  topic: text().$type<HomeEvent['topic']>().notNull(),
  summary: text().notNull(),
  /** A person is named through their account, so that the name goes with it. */
  userId: uuid().references(() => users.id, { onDelete: 'set null' }),
  /** Anything other than a person. */
  actor: text(),
  /** One device's part in an event about several. It shows only in that device's own history. */
  echo: boolean().notNull().default(false),
  at: instant().notNull(),
}, table => [
  // One index for each filter combination of `GET /events`, so a page never scans rows that it does not match.
  index('events_of_home').on(table.homeId, table.at, table.id),
  index('events_of_home_by_kind').on(table.homeId, table.kind, table.at, table.id).where(sql`not ${table.echo}`),
  index('events_of_device').on(table.deviceId, table.at, table.id),
  index('events_of_device_by_kind').on(table.deviceId, table.kind, table.at, table.id),
  index('events_of_user').on(table.userId).where(sql`${table.userId} is not null`),
]);
