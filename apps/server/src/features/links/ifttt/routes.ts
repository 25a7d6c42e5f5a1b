import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../../../context';
import type { ActiveLink } from '../active-links';
import type { Reporter } from '../reporting/reporter';
import type { IftttConfig } from '../service-config';
import { eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import { ApiError, found, invalid } from '../../../http/errors';
import { readInput } from '../../../http/read-input';
import { homes } from '../../homes/tables';
import { readExposedHome } from '../exposed-home';
import { authenticateLink, isSameSecret, parseBearerToken } from '../oauth/tokens';
import { PROTOCOL_ROUTE } from '../protocol-route';
import { ACTIONS } from './actions';
import { sendIftttError } from './errors';
import { createIftttReporter } from './reporter';
import { setUpEndpointTests } from './test-setup';
import { listTriggerEvents, TRIGGERS } from './triggers';

type SlugRoute = { Params: { slug: string } };
type FieldRoute = { Params: { slug: string; field: string } };

const DEFAULT_EVENT_LIMIT = 50;
const MAX_EVENT_LIMIT = 1000;

const fieldsSchema = z.record(z.string(), z.union([
  z.string(),
  z.number().transform(String),
])).default({});
const triggerRequestSchema = z.object({
  triggerFields: fieldsSchema,
  limit: z.int().min(0).default(DEFAULT_EVENT_LIMIT),
});
const actionRequestSchema = z.object({ actionFields: fieldsSchema });

function createFieldGetter(fields: Record<string, string>): (slug: string) => string {
  return (slug) => {
    const value = fields[slug];
    if (value === undefined)
      throw invalid(`The field "${slug}" is missing`);
    return value;
  };
}

function addServiceRoutes(http: FastifyInstance, ctx: Context, config: IftttConfig): void {
  async function requireServiceKey({ headers }: FastifyRequest): Promise<void> {
    if (!isSameSecret(String(headers['ifttt-service-key'] ?? ''), config.serviceKey))
      throw new ApiError(401, { code: 'unauthorized', message: 'IFTTT-Service-Key is invalid' });
  }
  const options = { ...PROTOCOL_ROUTE, onRequest: requireServiceKey };

  http.get('/status', options, async (_request, reply) => {
    await ctx.db.execute(sql`select 1`);
    return reply.send();
  });
  http.post('/test/setup', options, async () => ({ data: await setUpEndpointTests(ctx, config.testEmail) }));
}

function addUserRoutes(http: FastifyInstance, ctx: Context): void {
  const authenticate = ({ headers }: FastifyRequest): Promise<ActiveLink> => authenticateLink(ctx, 'ifttt', parseBearerToken(headers.authorization));

  http.get('/user/info', PROTOCOL_ROUTE, async (request) => {
    const link = await authenticate(request);
    const home = found(await ctx.db.select({ name: homes.name }).from(homes).where(eq(homes.id, link.homeId)), 'Home');
    return {
      data: { id: link.id, name: home.name },
    };
  });

  http.post<SlugRoute>('/triggers/:slug', PROTOCOL_ROUTE, async (request) => {
    const link = await authenticate(request);
    const trigger = found([
      TRIGGERS.get(request.params.slug),
    ], 'Trigger');
    const { triggerFields, limit } = readInput(triggerRequestSchema, request.body);
    const filter = trigger.buildFilter(link, createFieldGetter(triggerFields));
    return { data: await listTriggerEvents(ctx.db, {
      homeId: link.homeId,
      filter,
      limit: Math.min(limit, MAX_EVENT_LIMIT),
    }) };
  });

  // Realtime notifications go by user id, so no trigger identity is stored and there is none to delete.
  http.delete('/triggers/:slug/trigger_identity/:identity', PROTOCOL_ROUTE, async (request, reply) => {
    await authenticate(request);
    return reply.send();
  });

  http.post<SlugRoute>('/actions/:slug', PROTOCOL_ROUTE, async (request) => {
    const link = await authenticate(request);
    const action = found([
      ACTIONS.get(request.params.slug),
    ], 'Action');
    const { actionFields } = readInput(actionRequestSchema, request.body);
    const id = await action.run(ctx, {
      link,
      home: await readExposedHome(ctx.db, link.homeId),
      getField: createFieldGetter(actionFields),
    });
    return {
      data: [
        { id },
      ],
    };
  });

  for (const [path, definitions] of Object.entries({ triggers: TRIGGERS, actions: ACTIONS })) {
    http.post<FieldRoute>(`/${path}/:slug/fields/:field/options`, PROTOCOL_ROUTE, async (request) => {
      const link = await authenticate(request);
      const optionLists = new Map(Object.entries(definitions.get(request.params.slug)?.optionLists ?? {}));
      const listOptions = found([
        optionLists.get(request.params.field),
      ], 'Field');
      return {
        data: listOptions(await readExposedHome(ctx.db, link.homeId)),
      };
    });
  }
}

export function addIfttt(http: FastifyInstance, ctx: Context, config: IftttConfig): Reporter {
  http.register(async (scope) => {
    scope.setErrorHandler(sendIftttError);
    // IFTTT's documented options requests have a body but no content type, which Fastify would reject with 415.
    scope.addHook('onRequest', async ({ raw }) => {
      raw.headers['content-type'] ??= 'application/json';
    });
    addServiceRoutes(scope, ctx, config);
    addUserRoutes(scope, ctx);
  }, { prefix: '/ifttt/v1' });
  return createIftttReporter(ctx, config);
}
