import type { User } from '@porchlight/contract/accounts';
import type { Queries } from '../../database/connect';
import type { UserRow } from './tables';
import { eq } from 'drizzle-orm';
import { found } from '../../http/errors';
import { memberships } from '../members/tables';
import { users } from './tables';

export function toUserRecord(row: Pick<UserRow, 'id' | 'email' | 'emailVerified' | 'name' | 'createdAt'>): User {
  return {
    id: row.id,
    email: row.email,
    emailConfirmed: row.emailVerified,
    displayName: row.name,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getUser(db: Queries, userId: string): Promise<UserRow> {
  return found(await db.select().from(users).where(eq(users.id, userId)), 'Account');
}

export async function lockUser(tx: Queries, userId: string): Promise<UserRow> {
  return found(await tx.select().from(users).where(eq(users.id, userId)).for('update'), 'Account');
}

export function selectHomeIds(db: Queries, userId: string) {
  return db.select({ homeId: memberships.homeId }).from(memberships).where(eq(memberships.userId, userId));
}
