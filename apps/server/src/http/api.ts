import type { Access, Route, RouteReply, RouteRequest } from '@porchlight/contract/route';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Caller, Member } from '../features/access/admit';
import { MINUTE } from '@porchlight/contract/limits';
import { errorReplySchema, HOME_HEADER } from '@porchlight/contract/route';
import * as z from 'zod';
import { admit } from '../features/access/admit';
import { localRateLimit } from './rate-limit';

type Callers = { public: undefined; user: Caller; member: Member; owner: Member };
type Handler<R extends Route> = (request: RouteRequest<R> & { caller: Callers[R['access']]; ip: string }) => Promise<RouteReply<R>>;

export type Api = {
  /** Guards, checks, documents and answers one of the contract's routes. */
  serve: <const R extends Route>(route: R, handle: Handler<R>) => void;
  /** For pages, and for other services' protocols. */
  http: FastifyInstance;
};

const AUDIENCE: Record<Access, string> = {
  public: 'For anyone.',
  user: 'For anyone who is signed in.',
  member: 'For members of the home that `X-Home-Id` names, or else of the caller\'s first.',
  owner: 'For owners of the home that `X-Home-Id` names, or else of the caller\'s first.',
};

function schemaOf({ summary, access, params, query, body, response }: Route) {
  return {
    summary,
    description: AUDIENCE[access],
    security: access === 'public'
      ? []
      : [
          { session: [] },
        ],
    ...params && { params },
    ...query && { querystring: query },
    ...body && { body },
    response: {
      ...response
        ? { 200: response }
        : {
            204: z.undefined(),
          },
      '4xx': errorReplySchema,
    },
  };
}

export function createApi(http: FastifyInstance, ctx: Context): Api {
  const requests = localRateLimit(ctx, { points: 12_000, period: MINUTE });
  http.decorateRequest('caller');

  // Runs before the body is read, so that a stranger learns nothing from how theirs is judged.
  async function guard(request: FastifyRequest, access: Access): Promise<void> {
    if (access === 'public')
      return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    const caller = await admit(ctx, {
      token,
      homeId: request.headers[HOME_HEADER]?.toString(),
    }, access);
    await requests.take(caller.userId);
    request.setDecorator('caller', caller);
  }

  function serve<R extends Route>(route: R, handle: Handler<R>): void {
    http.route({
      method: route.method,
      url: route.url,
      schema: schemaOf(route),
      onRequest: request => guard(request, route.access),
      async handler(request, reply) {
        const { params, query, body, ip } = request;
        const answer = await handle({
          params,
          query,
          body,
          ip,
          caller: request.getDecorator('caller'),
        } as Parameters<Handler<R>>[0]);
        return reply.code(route.response ? 200 : 204).header('cache-control', 'no-store').send(route.response && answer);
      },
    });
  }

  return { serve, http };
}
