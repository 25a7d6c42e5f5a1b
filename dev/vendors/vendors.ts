// Stand-ins for Alexa, Google and IFTTT on one loopback port. `env` points every vendor URL of the server at them.
import type { VendorHost } from './oauth-client';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import formbody from '@fastify/formbody';
import fastify from 'fastify';
import { LOOPBACK, tryPort } from '../ports';
import { createAlexa } from './alexa';
import { createGoogle } from './google';
import { createIfttt } from './ifttt';

export type Vendors = Awaited<ReturnType<typeof startVendors>>;

function loadAccounts(accountsFile?: string): VendorHost['accounts'] {
  return accountsFile && existsSync(accountsFile)
    ? JSON.parse(readFileSync(accountsFile, 'utf8'))
    : { alexa: [], google: [], ifttt: [] };
}

export async function startVendors({ serverUrl, accountsFile }: { serverUrl: string; accountsFile?: string }) {
  const app = fastify({ forceCloseConnections: true });
  await app.register(formbody);

  /** While `active`, every request gets a 503. */
  const outage = { active: false, rejectedCount: 0 };
  app.addHook('onRequest', async (_request, reply) => {
    if (!outage.active)
      return;
    outage.rejectedCount++;
    return reply.code(503).send();
  });

  const port = await tryPort(0);
  const host: VendorHost = {
    app,
    url: `http://${LOOPBACK}:${port}`,
    serverUrl,
    accounts: loadAccounts(accountsFile),
  };
  const [alexa, google, ifttt] = [
    createAlexa(host),
    await createGoogle(host),
    createIfttt(host),
  ];
  await app.listen({ port, host: LOOPBACK });

  async function close(): Promise<void> {
    await app.close();
    if (accountsFile)
      writeFileSync(accountsFile, JSON.stringify(host.accounts), { mode: 0o600 });
  }

  return {
    url: host.url,
    env: {
      ...alexa.env,
      ...google.env,
      ...ifttt.env,
    },
    alexa,
    google,
    ifttt,
    outage,
    close,
  };
}
