import type { Link, Service } from '@porchlight/contract/links';
import { index, json, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../database/columns';
import { events } from '../events/tables';
import { memberships } from '../members/tables';

/** One owner's link between one home and one service. Its id is the vendor's permanent user id, so relinking reuses the row. */
export const links = pgTable('links', {
  id: primaryId(),
  /** Null once the membership is deleted. The row stays until the vendor's notification is queued. */
  membershipId: uuid().references(() => memberships.id, { onDelete: 'set null' }),
  service: text().$type<Service>().notNull(),
  status: text().$type<Link['status']>().notNull(),
  linkedAt: instant().notNull(),
  /** Amazon's tokens for the event gateway, encrypted with AUTH_SECRET. */
  encryptedEventGrant: text(),
}, table => [
  unique().on(table.membershipId, table.service),
]);

function referenceLink() {
  return uuid().notNull().references(() => links.id, { onDelete: 'cascade' });
}

export const authorizationCodes = pgTable('authorization_codes', {
  hash: text().primaryKey(),
  membershipId: uuid().notNull().references(() => memberships.id, { onDelete: 'cascade' }),
  service: text().$type<Service>().notNull(),
  redirectUri: text().notNull(),
  scope: text().array(),
  codeChallenge: text(),
  expiresAt: instant().notNull(),
});

export const refreshTokens = pgTable('refresh_tokens', {
  hash: text().primaryKey(),
  linkId: referenceLink(),
  scope: text().array(),
}, table => [
  index().on(table.linkId),
]);

export const accessTokens = pgTable('access_tokens', {
  hash: text().primaryKey(),
  refreshTokenHash: text().notNull().references(() => refreshTokens.hash, { onDelete: 'cascade' }),
  expiresAt: instant().notNull(),
}, table => [
  index().on(table.refreshTokenHash),
]);

/** What a vendor was last told about each device and scene. Reports carry the difference from this. */
export const publishedEndpoints = pgTable('published_endpoints', {
  linkId: referenceLink(),
  /** No foreign key: the row of a deleted device is how its deletion gets reported. */
  endpointId: uuid().notNull(),
  descriptionHash: text().notNull(),
  state: json().$type<Record<string, unknown>>().notNull(),
}, table => [
  primaryKey({
    columns: [table.linkId, table.endpointId],
  }),
]);

/** The events that alerted an IFTTT link's owner. */
export const linkAlerts = pgTable('link_alerts', {
  linkId: referenceLink(),
  eventId: uuid().notNull().references(() => events.id, { onDelete: 'cascade' }),
}, table => [
  primaryKey({
    columns: [table.linkId, table.eventId],
  }),
  index().on(table.eventId),
]);
