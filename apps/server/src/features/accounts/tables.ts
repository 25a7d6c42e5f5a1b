// better-auth reads and writes these, under its own names for their fields.
import { boolean, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { primaryId } from '../../database/columns';

const date = () => timestamp({ withTimezone: true, precision: 3 });
function dates() {
  return {
    createdAt: date().notNull().defaultNow(),
    updatedAt: date().notNull().defaultNow(),
  };
}

export const users = pgTable('users', {
  id: primaryId(),
  name: text().notNull(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull().default(false),
  image: text(),
  ...dates(),
});

export const sessions = pgTable('sessions', {
  id: primaryId(),
  userId: uuid().notNull().references(() => users.id, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
  expiresAt: date().notNull(),
  ipAddress: text(),
  userAgent: text(),
  ...dates(),
}, table => [
  index().on(table.userId),
]);

export const credentials = pgTable('credentials', {
  id: primaryId(),
  userId: uuid().notNull().references(() => users.id, { onDelete: 'cascade' }),
  accountId: text().notNull(),
  providerId: text().notNull(),
  password: text(),
  accessToken: text(),
  refreshToken: text(),
  idToken: text(),
  accessTokenExpiresAt: date(),
  refreshTokenExpiresAt: date(),
  scope: text(),
  ...dates(),
}, table => [
  index().on(table.userId),
]);

export const verifications = pgTable('verifications', {
  id: primaryId(),
  identifier: text().notNull(),
  value: text().notNull(),
  expiresAt: date().notNull(),
  ...dates(),
}, table => [
  index().on(table.identifier),
]);
