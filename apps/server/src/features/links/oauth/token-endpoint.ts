import type { FastifyInstance } from 'fastify';
import type { Context } from '../../../context';
import OAuth2Server from '@node-oauth/oauth2-server';
import * as z from 'zod';
import { PROTOCOL_ROUTE } from '../protocol-route';

const tokenRequestSchema = z.record(z.string(), z.string());

export function addTokenEndpoint(http: FastifyInstance, ctx: Context, oauth: OAuth2Server): void {
  http.post('/oauth/token', PROTOCOL_ROUTE, async ({ method, headers, body }, reply) => {
    const form = tokenRequestSchema.safeParse(body).data;
    if (!form)
      return reply.code(400).send({ error: 'invalid_request', error_description: 'The body must be a form in which no parameter repeats' });

    const response = new OAuth2Server.Response();
    try {
      await oauth.token(new OAuth2Server.Request({
        method,
        headers,
        query: {},
        body: form,
      }), response);
      return reply.headers(response.headers ?? {}).send(response.body);
    }
    catch (error) {
      if (error instanceof OAuth2Server.OAuthError && error.code < 500)
        return reply.code(error.code).headers(response.headers ?? {}).send({ error: error.name, error_description: error.message });
      // Never `invalid_grant` here, which makes vendors drop the link. The library's own body would quote the failed query.
      ctx.log.error({
        err: error instanceof OAuth2Server.OAuthError
          ? error.inner ?? error
          : error,
      }, 'A token request failed');
      return reply.code(503).send({ error: 'temporarily_unavailable' });
    }
  });
}
