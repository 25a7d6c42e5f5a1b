// The server's tests send every Alexa directive through this forwarder. These cover its environment and its failures.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { handler } from './index.mjs';

const MESSAGE = {
  directive: {
    header: { namespace: 'Alexa.PowerController', name: 'TurnOn', correlationToken: 'correlation' },
    endpoint: {
      endpointId: 'lamp',
      scope: { type: 'BearerToken', token: 'secret-token' },
    },
  },
};

async function startServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  vi.stubEnv('PORCHLIGHT_URL', `http://127.0.0.1:${server.address().port}/`);
  vi.stubEnv('AWS_REGION', 'eu-west-1');
}

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

it('forwards to PORCHLIGHT_URL with the function\'s region', async () => {
  await startServer(({ url, headers }, response) => response.end(JSON.stringify({ url, region: headers['x-lambda-region'] })));
  expect(await handler(MESSAGE)).toEqual({ url: '/alexa/directives', region: 'eu-west-1' });
});

it.each([
  [
    'responds with 502',
    (_request, response) => response.writeHead(502).end('Bad gateway'),
  ],
  [
    'closes the connection',
    request => request.destroy(),
  ],
])('returns an ErrorResponse and logs no token when the server %s', async (_description, handleRequest) => {
  const logError = vi.spyOn(console, 'error').mockReturnValue();
  await startServer(handleRequest);
  const { event } = await handler(MESSAGE);
  expect(event.header).toMatchObject({ name: 'ErrorResponse', correlationToken: 'correlation' });
  expect(event.payload.type).toBe('INTERNAL_ERROR');
  expect(logError).toHaveBeenCalledExactlyOnceWith(expect.not.stringContaining('secret-token'));
});
