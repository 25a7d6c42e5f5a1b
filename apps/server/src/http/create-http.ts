import type { FastifyBaseLogger, FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { Settings } from '../settings';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { LIMITS, SECOND } from '@porchlight/contract/limits';
import { fastify, LogController } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import manifest from '../../package.json' with { type: 'json' };
import { ApiError, found, SERVER_FAULT } from './errors';
import { readInput } from './read-input';

function answerError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (error instanceof ApiError) {
    if (error.retryAfter)
      reply.header('retry-after', error.retryAfter);
    return reply.code(error.status).send({ error: error.reply });
  }
  if (error.statusCode && error.statusCode < 500) {
    return reply.code(error.statusCode).send({
      error: { code: 'invalid', message: error.message },
    });
  }
  request.log.error({ err: error, route: `${request.method} ${request.routeOptions.url}` }, 'A request failed');
  return reply.code(500).send({ error: SERVER_FAULT });
}

export async function createHttp(settings: Settings, log: FastifyBaseLogger): Promise<FastifyInstance> {
  const http = fastify({
    loggerInstance: log,
    // Addresses hold mailed codes and OAuth state.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.requestBytes,
    requestTimeout: 30 * SECOND,
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
    frameworkErrors: answerError,
    return503OnClosing: false,
  });

  // Many clients send their JSON content type also when they have nothing to say.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => parseJson(request, text || '{}', done));

  http.setValidatorCompiler<z.ZodType>(({ schema }) => input => ({
    value: readInput(schema, input ?? {}),
  }));
  http.setSerializerCompiler(serializerCompiler);
  http.setErrorHandler(answerError);
  http.setNotFoundHandler(() => found([], 'Route'));

  await http.register(helmet);
  await http.register(cors, {
    origin: settings.CORS_ORIGINS,
    methods: [
      'GET',
      'POST',
      'PUT',
      'PATCH',
      'DELETE',
    ],
    maxAge: 7200,
  });
  await http.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Porchlight', version: manifest.version },
      components: {
        securitySchemes: {
          session: { type: 'http', scheme: 'bearer' },
        },
      },
    },
  });
  return http;
}
