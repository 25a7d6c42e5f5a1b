import type { FastifyInstance } from 'fastify';
import type { Context } from '../../../context';
import type { ServiceConfigs } from '../service-config';
import formbody from '@fastify/formbody';
import OAuth2Server from '@node-oauth/oauth2-server';
import { SECOND } from '@porchlight/contract/limits';
import { addAuthorizationEndpoint } from './authorization-endpoint';
import { createModel } from './model';
import { addTokenEndpoint } from './token-endpoint';
import { ACCESS_TOKEN_LIFETIME } from './tokens';

export function addOAuth(http: FastifyInstance, ctx: Context, configs: ServiceConfigs): void {
  const oauth = new OAuth2Server({
    model: createModel(ctx, configs) as OAuth2Server.AuthorizationCodeModel & OAuth2Server.RefreshTokenModel,
    accessTokenLifetime: ACCESS_TOKEN_LIFETIME / SECOND,
    // With rotation, one lost refresh response would unlink the user.
    alwaysIssueNewRefreshToken: false,
  });
  http.register(async (scope) => {
    await scope.register(formbody);
    addAuthorizationEndpoint(scope, ctx, { oauth, configs });
    addTokenEndpoint(scope, ctx, oauth);
  });
}
