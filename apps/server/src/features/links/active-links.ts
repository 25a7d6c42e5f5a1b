import type { Service } from '@porchlight/contract/links';
import type { SQL } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { and, eq } from 'drizzle-orm';
import { memberships } from '../members/tables';
import { links } from './tables';

export type ActiveLink = { id: string; service: Service; homeId: string; userId: string | null };

export const activeLinkColumns = {
  id: links.id,
  service: links.service,
  homeId: memberships.homeId,
  userId: memberships.userId,
};

/** Join condition between `links` and `memberships`. A link stops matching the moment its user stops being an owner. */
export const isActiveLink = and(eq(memberships.id, links.membershipId), eq(memberships.role, 'owner'), eq(links.status, 'linked'));

export function selectActiveLinks(db: Queries, filter?: SQL) {
  return db.select(activeLinkColumns).from(links).innerJoin(memberships, isActiveLink).where(filter);
}

export async function findActiveLink(db: Queries, linkId: string): Promise<ActiveLink | undefined> {
  const [link] = await selectActiveLinks(db, eq(links.id, linkId));
  return link;
}
