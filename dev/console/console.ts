import type { Stack } from '../stack';
import type { ConsoleContext } from './routes/context';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { build } from 'esbuild';
import fastify from 'fastify';
import * as z from 'zod';
import { LOOPBACK } from '../ports';
import { ConsoleError } from './console-error';
import { CONSOLE_ROUTES } from './routes';

const BODY_LIMIT = 32 * 1024 * 1024;

function beside(path: string): string {
  return fileURLToPath(new URL(path, import.meta.url));
}

function refusalOf(error: unknown): ConsoleError {
  if (error instanceof ConsoleError)
    return error;
  if (error instanceof z.ZodError)
    return new ConsoleError(400, 'invalid_input', z.prettifyError(error));
  if (error instanceof SyntaxError)
    return new ConsoleError(400, 'invalid_input', `The body is not JSON: ${error.message}`);
  const { statusCode = 500, message } = error as Error & { statusCode?: number };
  return new ConsoleError(statusCode, 'failed', message);
}

/** The developer's page and its API. It asks for no login, so it listens on loopback alone. */
export async function startConsole(stack: Stack, { port = 0, ...given }: Partial<ConsoleContext> & { port?: number } = {}) {
  const context = {
    stack,
    welcome: { appUrl: null, logins: [] },
    startKeptHub: stack.startHub,
    ...given,
  };
  const app = fastify({
    bodyLimit: BODY_LIMIT,
    forceCloseConnections: true,
    routerOptions: { ignoreTrailingSlash: true },
  });

  // Any body is read as JSON, so that curl needs no header.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, async (_request: unknown, text: string) => (text.trim()
    ? JSON.parse(text)
    : {}));

  app.addHook('onRequest', async ({ hostname, host, headers: { origin = `http://${host}` } }) => {
    if (!['localhost', LOOPBACK].includes(hostname) || origin !== `http://${host}`)
      throw new ConsoleError(403, 'foreign_origin', 'The console answers only its own page and local programs');
  });
  app.setNotFoundHandler(({ method, url }) => {
    throw new ConsoleError(404, 'not_found', `The console has no ${method} ${url}`);
  });
  app.setErrorHandler((error, _request, reply) => {
    const { status, code, message } = refusalOf(error);
    return reply.code(status).send({
      error: { code, message },
    });
  });

  await app.register(fastifyStatic, {
    root: beside('public'),
  });
  app.get('/page.js', async (_request, reply) => {
    const { outputFiles } = await build({
      entryPoints: [
        beside('page/main.ts'),
      ],
      bundle: true,
      format: 'esm',
      write: false,
    });
    return reply.type('text/javascript').send(outputFiles[0]?.text);
  });
  for (const addRoutes of CONSOLE_ROUTES)
    await addRoutes(app, context);

  const url = await app.listen({ port, host: LOOPBACK });
  return {
    url,
    close: () => app.close(),
  };
}
