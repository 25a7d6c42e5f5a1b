import type { Queries } from '../../database/connect';
import { eq } from 'drizzle-orm';
import { credentials, users } from './tables';

/** Identifies the password that a user had at one moment. `changedAt` is in epoch milliseconds. */
export type PasswordVersion = { userId: string; changedAt: number };

export function toPasswordVersion({ userId, updatedAt }: { userId: string; updatedAt: Date }): PasswordVersion {
  return {
    userId,
    changedAt: updatedAt.getTime(),
  };
}

export const passwordVersionColumns = { userId: credentials.userId, updatedAt: credentials.updatedAt };

export async function findPasswordVersion(db: Queries, email: string): Promise<PasswordVersion | undefined> {
  const [row] = await db.select(passwordVersionColumns).from(credentials).innerJoin(users, eq(users.id, credentials.userId)).where(eq(users.email, email));
  return row && toPasswordVersion(row);
}

/**
 * Call this after storing a session, code or token, or in the transaction that stores it. The row lock waits for a
 * reset in progress, so either this returns false or the reset sees the stored row and deletes it.
 */
export async function isCurrentPassword(db: Queries, { userId, changedAt }: PasswordVersion): Promise<boolean> {
  const [row] = await db.select(passwordVersionColumns).from(credentials).where(eq(credentials.userId, userId)).for('share');
  return row?.updatedAt.getTime() === changedAt;
}
