// The Google services that the server calls: the service account token endpoint, and Home Graph.
import type { FastifyReply } from 'fastify';
import type { VendorHost } from './oauth-client';
import type { VendorAccount } from './vendor';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { generateSecret } from './oauth-client';
import { recordMessage } from './vendor';

export type ReportStateRequest = { requestId: string; agentUserId: string; payload: { devices: { states: Record<string, object> } } };

const CLIENT_EMAIL = 'home-graph@stand-in.example';
const SCOPE = 'https://www.googleapis.com/auth/homegraph';

function sendNotFound(reply: FastifyReply): FastifyReply {
  return reply.code(404).send({
    error: { code: 404, status: 'NOT_FOUND' },
  });
}

/** Returns the server's settings. `syncAccount` sends a SYNC intent. */
export async function createHomeGraph({ app, url, accounts }: VendorHost, syncAccount: (account: VendorAccount) => Promise<unknown>) {
  const { publicKey, privateKey } = await generateKeyPair('RS256', { extractable: true });
  const tokenUrl = `${url}/google/token`;
  const accessToken = generateSecret();
  const findAccount = (agentUserId: string) => accounts.google.findLast(account => account.serverUserId === agentUserId);

  app.post<{ Body: { assertion: string } }>('/google/token', async ({ body }, reply) => {
    const jwt = await jwtVerify(body.assertion, publicKey, { issuer: CLIENT_EMAIL, audience: tokenUrl, maxTokenAge: '1 hour' }).catch(() => null);
    if (jwt?.payload.scope !== SCOPE)
      return reply.code(400).send({ error: 'invalid_grant' });
    return { access_token: accessToken, token_type: 'Bearer', expires_in: 3599 };
  });

  app.register(async (api) => {
    api.addHook('onRequest', async ({ headers }, reply) => {
      if (headers.authorization !== `Bearer ${accessToken}`) {
        return reply.code(401).send({
          error: { code: 401, status: 'UNAUTHENTICATED' },
        });
      }
    });

    api.post<{ Body: ReportStateRequest }>('/devices::reportStateAndNotification', ({ body }, reply) => {
      const account = findAccount(body.agentUserId);
      const isSynced = (deviceId: string) => account?.devices.some(device => device.id === deviceId);
      if (!account || !Object.keys(body.payload.devices.states).every(isSynced))
        return sendNotFound(reply);
      recordMessage(account, { name: 'ReportState', body });
      return { requestId: body.requestId };
    });

    api.post<{ Body: { agentUserId: string } }>('/devices::requestSync', async ({ body }, reply) => {
      const account = findAccount(body.agentUserId);
      if (!account)
        return sendNotFound(reply);
      recordMessage(account, { name: 'RequestSync', body });
      await syncAccount(account);
      return {};
    });

    api.delete<{ Params: { agentUserId: string } }>('/agentUsers/:agentUserId', ({ params }, reply) => {
      const account = findAccount(params.agentUserId);
      if (!account)
        return sendNotFound(reply);
      account.devices = [];
      recordMessage(account, {
        name: 'DeleteAgentUser',
        body: { ...params },
      });
      return {};
    });
  }, { prefix: '/google/v1' });

  return {
    GOOGLE_HOME_GRAPH_URL: `${url}/google/v1`,
    GOOGLE_HOME_SERVICE_ACCOUNT_KEY: JSON.stringify({ client_email: CLIENT_EMAIL, private_key: await exportPKCS8(privateKey), token_uri: tokenUrl }),
  };
}
