// better-auth reads and writes all of these but `account_codes`, under its own names for their fields.
import type { CodePurpose } from '@porchlight/contract/codes';
import { boolean, index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../database/columns';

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
export type UserRow = typeof users.$inferSelect;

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

export type AccountCodePurpose = Exclude<CodePurpose, 'invitation'>;

/** A user has at most one valid code for each purpose. */
export const accountCodes = pgTable('account_codes', {
  userId: uuid().notNull().references(() => users.id, { onDelete: 'cascade' }),
  purpose: text().$type<AccountCodePurpose>().notNull(),
  codeHash: text().notNull().unique('account_codes_code_hash_unique'),
  expiresAt: instant().notNull(),
}, table => [
  primaryKey({
    columns: [table.userId, table.purpose],
  }),
]);
