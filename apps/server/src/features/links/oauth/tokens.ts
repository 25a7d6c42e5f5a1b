import type { Service } from '@porchlight/contract/links';
import type { Context } from '../../../context';
import type { PasswordVersion } from '../../accounts/password-version';
import type { ActiveLink } from '../active-links';
import { hash, timingSafeEqual } from 'node:crypto';
import OAuth2Server from '@node-oauth/oauth2-server';
import { HOUR } from '@porchlight/contract/limits';
import { and, eq, lt, max, sql } from 'drizzle-orm';
import { isoNow } from '../../../context';
import { prepared } from '../../../database/prepared';
import { transaction } from '../../../database/transaction';
import { found } from '../../../http/errors';
import { isCurrentPassword } from '../../accounts/password-version';
import { memberships } from '../../members/tables';
import { activeLinkColumns, isActiveLink } from '../active-links';
import { accessTokens, links, refreshTokens } from '../tables';

/** Amazon advises at least an hour, and the library rounds `expires_in` down. */
export const ACCESS_TOKEN_LIFETIME = 2 * HOUR;

/** Codes and tokens are 256 random bits, so an unsalted hash is enough. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function isSameSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', actual, 'buffer'), hash('sha256', expected, 'buffer'));
}

function buildAccessTokenRow(ctx: Context, accessToken: string, refreshTokenHash: string) {
  return {
    hash: hashToken(accessToken),
    refreshTokenHash,
    expiresAt: isoNow(ctx, ACCESS_TOKEN_LIFETIME),
  };
}

type NewLink = { service: Service; membershipId: string; homeId: string; passwordVersion: PasswordVersion; accessToken: string; refreshToken: string; scope?: string[] };

/** Creates or reactivates the link and stores its first tokens. Tokens from the owner's other vendor accounts stay valid. */
export async function saveLink(ctx: Context, { service, membershipId, homeId, passwordVersion, accessToken, refreshToken, scope }: NewLink): Promise<void> {
  const fields = {
    status: 'linked',
    linkedAt: isoNow(ctx),
    encryptedEventGrant: null,
  } as const;
  const refreshTokenHash = hashToken(refreshToken);
  await transaction(ctx.db, async (tx) => {
    if (!await isCurrentPassword(tx, passwordVersion))
      throw new OAuth2Server.InvalidGrantError('Invalid grant: the password changed during the exchange');
    const link = found(await tx
      .insert(links)
      .values({ ...fields, service, membershipId })
      .onConflictDoUpdate({
        target: [links.membershipId, links.service],
        set: fields,
      })
      .returning({ id: links.id }), 'Link');
    await tx.insert(refreshTokens).values({ hash: refreshTokenHash, linkId: link.id, scope });
    await tx.insert(accessTokens).values(buildAccessTokenRow(ctx, accessToken, refreshTokenHash));
  });
  await ctx.bus.publish('linked', { homeId });
}

/** Earlier access tokens stay valid until they expire, as a vendor's refreshes can overlap. */
export async function saveRefreshedToken(ctx: Context, accessToken: string, refreshToken: string): Promise<void> {
  const refreshTokenHash = hashToken(refreshToken);
  await ctx.db.insert(accessTokens).values(buildAccessTokenRow(ctx, accessToken, refreshTokenHash));

  // The latest expired token is kept, so that a request in flight is told "expired" rather than "revoked".
  const isExpired = and(eq(accessTokens.refreshTokenHash, refreshTokenHash), lt(accessTokens.expiresAt, isoNow(ctx)));
  const latestExpiry = ctx.db.select({
    expiresAt: max(accessTokens.expiresAt),
  }).from(accessTokens).where(isExpired);
  await ctx.db.delete(accessTokens).where(and(isExpired, lt(accessTokens.expiresAt, latestExpiry)));
}

const findAccessToken = prepared(db => db
  .select({ link: activeLinkColumns, expiresAt: accessTokens.expiresAt })
  .from(accessTokens)
  .innerJoin(refreshTokens, eq(refreshTokens.hash, accessTokens.refreshTokenHash))
  .innerJoin(links, eq(links.id, refreshTokens.linkId))
  .innerJoin(memberships, isActiveLink)
  .where(and(eq(accessTokens.hash, sql.placeholder('hash')), eq(links.service, sql.placeholder('service')))));

export class AccessTokenError extends Error {
  constructor(readonly reason: 'expired' | 'invalid') {
    super(`The access token is ${reason}`);
  }
}

/** Throws an AccessTokenError unless `accessToken` is current and was issued to `service`. */
export async function authenticateLink(ctx: Context, service: Service, accessToken: string): Promise<ActiveLink> {
  const [row] = await findAccessToken(ctx.db).execute({
    hash: hashToken(accessToken),
    service,
  });
  if (!row)
    throw new AccessTokenError('invalid');
  if (row.expiresAt <= isoNow(ctx))
    throw new AccessTokenError('expired');
  return row.link;
}

export function parseBearerToken(authorizationHeader = ''): string {
  return authorizationHeader.replace(/^Bearer +/i, '');
}
