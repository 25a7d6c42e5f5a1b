import type { Queries } from '../../database/connect';
import { and, eq } from 'drizzle-orm';
import { homes } from '../homes/tables';
import { memberships } from '../members/tables';

export type OwnedHome = { id: string; name: string; membershipId: string };

export function listOwnedHomes(db: Queries, userId: string): Promise<OwnedHome[]> {
  return db
    .select({ id: homes.id, name: homes.name, membershipId: memberships.id })
    .from(memberships)
    .innerJoin(homes, eq(homes.id, memberships.homeId))
    .where(and(eq(memberships.userId, userId), eq(memberships.role, 'owner')))
    .orderBy(memberships.joinedAt);
}
