// The Amazon services that the server calls: Login with Amazon's token endpoint, and the event gateway.
import type { FastifyReply } from 'fastify';
import type { VendorHost } from './oauth-client';
import type { VendorAccount, VendorAction, VendorDevice } from './vendor';
import { generateSecret } from './oauth-client';
import { recordMessage } from './vendor';

type AlexaEndpoint = { endpointId: string; friendlyName: string; capabilities: { interface: string }[] };
export type AlexaProperty = { namespace: string; name: string; value: unknown };

export type AlexaEvent = {
  event: {
    header: { namespace: string; name: string; messageId: string; correlationToken?: string };
    endpoint?: { endpointId: string; scope?: { token: string } };
    payload: { type?: string; message?: string; endpoints?: AlexaEndpoint[]; scope?: { token: string }; change?: { properties: AlexaProperty[] } };
  };
  context?: { properties: AlexaProperty[] };
};

const CLIENT_ID = 'stand-in-events-client';

const ACTIONS_BY_INTERFACE: Record<string, VendorAction[]> = {
  'Alexa.PowerController': ['on', 'off'],
  'Alexa.BrightnessController': ['brightness'],
  'Alexa.SceneController': ['scene'],
};

export function toVendorDevice({ endpointId, friendlyName, capabilities }: AlexaEndpoint): VendorDevice {
  return {
    id: endpointId,
    name: friendlyName,
    actions: capabilities.flatMap(capability => ACTIONS_BY_INTERFACE[capability.interface] ?? []),
  };
}

function applyDiscoveryReport(account: VendorAccount, { header, payload: { endpoints = [] } }: AlexaEvent['event']): void {
  account.devices = account.devices.filter(device => !endpoints.some(endpoint => endpoint.endpointId === device.id));
  if (header.name === 'AddOrUpdateReport')
    account.devices.push(...endpoints.map(toVendorDevice));
}

function sendException(reply: FastifyReply, status: number, code: string): FastifyReply {
  return reply.code(status).send({
    header: { namespace: 'System', name: 'Exception' },
    payload: { code },
  });
}

// Derived from the account's id, so that they stay valid when the stand-in restarts.
const getGrantCode = (account: VendorAccount): string => `code-${account.id}`;
const getRefreshToken = (account: VendorAccount): string => `Atzr|${account.id}`;

export function createAlexaGateway({ app, url, accounts }: VendorHost) {
  const clientSecret = generateSecret();
  const accountByAccessToken = new Map<string, VendorAccount>();
  /** By account id, the regional gateway that received its latest event. */
  const lastRegions = new Map<string, string>();

  app.post<{ Body: Record<string, string> }>('/alexa/token', ({ body }, reply) => {
    if (body.client_id !== CLIENT_ID || body.client_secret !== clientSecret)
      return reply.code(401).send({ error: 'invalid_client' });
    const account = accounts.alexa.find(candidate => (body.grant_type === 'refresh_token'
      ? body.refresh_token === getRefreshToken(candidate)
      : body.code === getGrantCode(candidate)));
    if (!account)
      return reply.code(400).send({ error: 'invalid_grant' });
    const accessToken = `Atza|${generateSecret()}`;
    accountByAccessToken.set(accessToken, account);
    return {
      access_token: accessToken,
      refresh_token: getRefreshToken(account),
      token_type: 'bearer',
      expires_in: 3600,
    };
  });

  app.post<{ Body: AlexaEvent; Params: { region: string } }>('/alexa/:region/v3/events', ({ body, headers, params }, reply) => {
    const { event } = body;
    const accessToken = (event.endpoint?.scope ?? event.payload.scope)?.token ?? '';
    const account = accountByAccessToken.get(accessToken);
    if (!account || headers.authorization !== `Bearer ${accessToken}`)
      return sendException(reply, 401, 'INVALID_ACCESS_TOKEN_EXCEPTION');
    if (!accounts.alexa.includes(account))
      return sendException(reply, 403, 'SKILL_DISABLED_EXCEPTION');
    if (event.header.namespace === 'Alexa.Discovery')
      applyDiscoveryReport(account, event);
    lastRegions.set(account.id, params.region);
    recordMessage(account, { name: event.header.name, body });
    return reply.code(202).send();
  });

  return {
    env: {
      ALEXA_EVENTS_CLIENT_ID: CLIENT_ID,
      ALEXA_EVENTS_CLIENT_SECRET: clientSecret,
      ALEXA_TOKEN_URL: `${url}/alexa/token`,
      ALEXA_GATEWAY_URL_NA: `${url}/alexa/na/v3/events`,
      ALEXA_GATEWAY_URL_EU: `${url}/alexa/eu/v3/events`,
      ALEXA_GATEWAY_URL_FE: `${url}/alexa/fe/v3/events`,
    },
    lastRegions,
    getGrantCode,
    invalidateAccessTokens: () => accountByAccessToken.clear(),
  };
}
