import type { FastifyInstance } from 'fastify';
import type { Context } from '../../../context';
import type { ActiveLink } from '../active-links';
import type { Reporter } from '../reporting/reporter';
import type { GoogleConfig } from '../service-config';
import { transaction } from '../../../database/transaction';
import { readInput } from '../../../http/read-input';
import { readExposedHome } from '../exposed-home';
import { AccessTokenError, authenticateLink, parseBearerToken } from '../oauth/tokens';
import { PROTOCOL_ROUTE } from '../protocol-route';
import { saveDiscovery } from '../reporting/published-endpoints';
import { revokeLink } from '../revoke-links';
import { listSyncDevices } from './devices';
import { executeCommands } from './execute';
import { queryDevices } from './query';
import { createGoogleReporter } from './reporter';
import { fulfillmentRequestSchema } from './requests';

export function addGoogle(http: FastifyInstance, ctx: Context, config: GoogleConfig): Reporter {
  const reporter = createGoogleReporter(ctx, config);

  async function syncDevices(link: ActiveLink): Promise<object> {
    const home = await readExposedHome(ctx.db, link.homeId);
    const devices = listSyncDevices(home);
    await saveDiscovery(ctx.db, link.id, devices);
    await reporter.reportAfterSync(link, home.devices.map(device => device.id));
    return {
      agentUserId: link.id,
      devices: devices.map(device => device.description),
    };
  }

  async function fulfillIntent(link: ActiveLink, body: unknown): Promise<object> {
    const { requestId, inputs: [input] } = readInput(fulfillmentRequestSchema, body);
    switch (input.intent) {
      case 'action.devices.SYNC':
        return { requestId, payload: await syncDevices(link) };
      case 'action.devices.QUERY':
        return {
          requestId,
          payload: queryDevices(await readExposedHome(ctx.db, link.homeId), input.payload.devices),
        };
      case 'action.devices.EXECUTE':
        return { requestId, payload: await executeCommands(ctx, link, input.payload.commands) };
      case 'action.devices.DISCONNECT':
        await transaction(ctx.db, tx => revokeLink(tx, link.id));
        return {};
    }
  }

  http.post('/google/fulfillment', PROTOCOL_ROUTE, async ({ headers, body }, reply) => {
    try {
      return await fulfillIntent(await authenticateLink(ctx, 'google', parseBearerToken(headers.authorization)), body);
    }
    catch (error) {
      if (!(error instanceof AccessTokenError))
        throw error;
      return reply.code(401).header('www-authenticate', 'Bearer error="invalid_token"').send({ error: 'invalid_token', error_description: error.message });
    }
  });

  return reporter;
}
