import { once } from 'node:events';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import { runExpo } from './expo';
import { LOOPBACK } from './ports';

/** Builds the dev app for browsers, and returns the output directory. */
export async function exportWebApp(): Promise<string> {
  const expo = runExpo(['export', '--platform', 'web'], {
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [expo.stdout, expo.stderr])
    stream?.on('data', chunk => output += chunk);
  const [code] = await once(expo, 'close');
  if (code !== 0)
    throw new Error(`The app's web export failed:\n${output}`);
  return fileURLToPath(new URL('app/dist', import.meta.url));
}

export async function serveWebApp(exportDirectory: string): Promise<{ url: string; close: () => Promise<void> }> {
  const app = fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, {
    root: resolve(exportDirectory),
  });
  app.setNotFoundHandler(({ headers }, reply) => (headers.accept?.includes('text/html')
    ? reply.sendFile('index.html')
    : reply.code(404).send()));
  return {
    url: await app.listen({ host: LOOPBACK, port: 0 }),
    close: () => app.close(),
  };
}
