import type { User } from '@porchlight/contract/accounts';
import type { users } from './tables';

export function userRecord(row: Pick<typeof users.$inferSelect, 'id' | 'email' | 'emailVerified' | 'name' | 'createdAt'>): User {
  return {
    id: row.id,
    email: row.email,
    emailConfirmed: row.emailVerified,
    displayName: row.name,
    createdAt: row.createdAt.toISOString(),
  };
}
