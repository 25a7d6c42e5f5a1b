// The storage model of @node-oauth/oauth2-server.
import type OAuth2Server from '@node-oauth/oauth2-server';
import type { Service } from '@porchlight/contract/links';
import type { Context } from '../../../context';
import type { ServiceConfigs } from '../service-config';
import { MINUTE } from '@porchlight/contract/limits';
import { serviceSchema } from '@porchlight/contract/links';
import { and, eq, lt } from 'drizzle-orm';
import { isoNow } from '../../../context';
import { passwordVersionColumns, toPasswordVersion } from '../../accounts/password-version';
import { credentials } from '../../accounts/tables';
import { memberships } from '../../members/tables';
import { isActiveLink } from '../active-links';
import { authorizationCodes, links, refreshTokens } from '../tables';
import { hashToken, isSameSecret, saveLink, saveRefreshedToken } from './tokens';

const CODE_LIFETIME = 10 * MINUTE;

/** Without `getAccessToken`: Alexa sends its token inside the directive, so `authenticateLink` checks access tokens. */
type Model = Omit<OAuth2Server.AuthorizationCodeModel & OAuth2Server.RefreshTokenModel, 'getAccessToken'>;

function toClient(service: Service): OAuth2Server.Client {
  return {
    id: service,
    grants: ['authorization_code', 'refresh_token'],
  };
}

export function createModel(ctx: Context, configs: ServiceConfigs): Model {
  const { db } = ctx;
  return {
    // `clientSecret` is null at the authorization endpoint, but undefined in a PKCE token request that omits it.
    async getClient(clientId, clientSecret?: string | null) {
      const service = serviceSchema.safeParse(clientId).data;
      const config = service && configs[service];
      if (!config || (clientSecret !== null && !isSameSecret(clientSecret ?? '', config.clientSecret)))
        return null;
      return {
        ...toClient(service),
        redirectUris: config.redirectUris,
      };
    },

    async saveAuthorizationCode(code, client, user) {
      await db.delete(authorizationCodes).where(lt(authorizationCodes.expiresAt, isoNow(ctx)));
      await db.insert(authorizationCodes).values({
        hash: hashToken(code.authorizationCode),
        membershipId: user.membershipId,
        service: serviceSchema.parse(client.id),
        redirectUri: code.redirectUri,
        scope: code.scope,
        codeChallenge: code.codeChallenge,
        expiresAt: isoNow(ctx, CODE_LIFETIME),
      });
      return { ...code, client, user };
    },

    async getAuthorizationCode(authorizationCode) {
      const [row] = await db
        .select({ code: authorizationCodes, homeId: memberships.homeId, credential: passwordVersionColumns })
        .from(authorizationCodes)
        .innerJoin(memberships, and(eq(memberships.id, authorizationCodes.membershipId), eq(memberships.role, 'owner')))
        .innerJoin(credentials, eq(credentials.userId, memberships.userId))
        .where(eq(authorizationCodes.hash, hashToken(authorizationCode)));
      if (!row)
        return null;
      const { code, homeId, credential } = row;
      const remainingLifetime = Date.parse(code.expiresAt) - ctx.clock.now();
      return {
        authorizationCode,
        // The library compares this with the system clock, not with ctx.clock.
        expiresAt: new Date(Date.now() + remainingLifetime),
        redirectUri: code.redirectUri,
        scope: code.scope ?? undefined,
        codeChallenge: code.codeChallenge ?? undefined,
        client: toClient(code.service),
        user: {
          membershipId: code.membershipId,
          homeId,
          passwordVersion: toPasswordVersion(credential),
        },
      };
    },

    async revokeAuthorizationCode({ authorizationCode }) {
      const { rowCount } = await db.delete(authorizationCodes).where(eq(authorizationCodes.hash, hashToken(authorizationCode)));
      return rowCount === 1;
    },

    async saveToken({ accessToken, accessTokenExpiresAt, refreshToken, scope }, client, user) {
      if (refreshToken) {
        await saveLink(ctx, {
          service: serviceSchema.parse(client.id),
          membershipId: user.membershipId,
          homeId: user.homeId,
          passwordVersion: user.passwordVersion,
          accessToken,
          refreshToken,
          scope,
        });
      }
      else {
        await saveRefreshedToken(ctx, accessToken, user.refreshToken);
      }
      // IFTTT expects `refresh_token` in a refresh response too, so the presented one is echoed.
      return {
        accessToken,
        accessTokenExpiresAt,
        refreshToken: refreshToken ?? user.refreshToken,
        scope,
        client,
        user,
      };
    },

    // Returns no `refreshTokenExpiresAt`: an expired refresh token would silently unlink the user.
    async getRefreshToken(refreshToken) {
      const [row] = await db
        .select({ service: links.service, scope: refreshTokens.scope })
        .from(refreshTokens)
        .innerJoin(links, eq(links.id, refreshTokens.linkId))
        .innerJoin(memberships, isActiveLink)
        .where(eq(refreshTokens.hash, hashToken(refreshToken)));
      return row && {
        refreshToken,
        scope: row.scope ?? undefined,
        client: toClient(row.service),
        user: { refreshToken },
      };
    },

    async revokeToken({ refreshToken }) {
      const { rowCount } = await db.delete(refreshTokens).where(eq(refreshTokens.hash, hashToken(refreshToken)));
      return rowCount === 1;
    },
  };
}
