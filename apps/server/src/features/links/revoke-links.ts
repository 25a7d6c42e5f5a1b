import type { Service } from '@porchlight/contract/links';
import type { SQL } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { and, eq, inArray, isNull, ne } from 'drizzle-orm';
import { memberships } from '../members/tables';
import { authorizationCodes, linkAlerts, links, publishedEndpoints, refreshTokens } from './tables';

export type RevokedLink = { id: string; service: Service };

async function revokeMatchingLinks(tx: Queries, filter: SQL | undefined): Promise<RevokedLink[]> {
  const revoked = await tx
    .update(links)
    .set({ status: 'revoked', encryptedEventGrant: null })
    .where(and(eq(links.status, 'linked'), filter))
    .returning({ id: links.id, service: links.service });
  if (revoked.length > 0) {
    for (const table of [refreshTokens, publishedEndpoints, linkAlerts])
      await tx.delete(table).where(inArray(table.linkId, revoked.map(link => link.id)));
  }
  return revoked;
}

export async function revokeLink(tx: Queries, linkId: string): Promise<void> {
  await revokeMatchingLinks(tx, eq(links.id, linkId));
}

/** Revokes every owner's link between the home and the service, and the codes that have not been exchanged yet. */
export async function revokeHomeLinks(tx: Queries, homeId: string, service: Service): Promise<RevokedLink[]> {
  const membershipIds = tx.select({ id: memberships.id }).from(memberships).where(eq(memberships.homeId, homeId));
  await tx.delete(authorizationCodes).where(and(eq(authorizationCodes.service, service), inArray(authorizationCodes.membershipId, membershipIds)));
  return revokeMatchingLinks(tx, and(eq(links.service, service), inArray(links.membershipId, membershipIds)));
}

/** Revokes the user's links in every home, and the codes that have not been exchanged yet. */
export async function revokeUserLinks(tx: Queries, userId: string): Promise<RevokedLink[]> {
  const membershipIds = tx.select({ id: memberships.id }).from(memberships).where(eq(memberships.userId, userId));
  await tx.delete(authorizationCodes).where(inArray(authorizationCodes.membershipId, membershipIds));
  return revokeMatchingLinks(tx, inArray(links.membershipId, membershipIds));
}

/** `isActiveLink` already rejects these links' tokens. Revoking keeps them from working again after a promotion. */
export function revokeDemotedOwnersLinks(tx: Queries, homeId: string): Promise<RevokedLink[]> {
  const membershipIds = tx.select({ id: memberships.id }).from(memberships).where(and(eq(memberships.homeId, homeId), ne(memberships.role, 'owner')));
  return revokeMatchingLinks(tx, inArray(links.membershipId, membershipIds));
}

/** Cleans up after owners who left, were removed or deleted their account. Returns the links that were still active then. */
export async function deleteOrphanedLinks(tx: Queries): Promise<RevokedLink[]> {
  const deleted = await tx.delete(links).where(isNull(links.membershipId)).returning();
  return deleted.filter(link => link.status === 'linked');
}
