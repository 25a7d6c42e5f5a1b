import type { AlexaEvent } from './alexa-gateway';
// Alexa: sends directives through the real Lambda forwarder.
import type { VendorHost } from './oauth-client';
import type { VendorAccount, VendorCommand, VendorDevice } from './vendor';
import { randomUUID } from 'node:crypto';
import { forwardDirective } from '../../deploy/alexa-lambda/index.mjs';
import { createAlexaGateway, toVendorDevice } from './alexa-gateway';
import { createOAuthClient } from './oauth-client';
import { recordMessage } from './vendor';

export type DirectiveOptions = { endpointId?: string; payload?: object | null; region?: string };

const DIRECTIVE_BY_ACTION = {
  on: 'Alexa.PowerController.TurnOn',
  off: 'Alexa.PowerController.TurnOff',
  brightness: 'Alexa.BrightnessController.SetBrightness',
  scene: 'Alexa.SceneController.Activate',
};

function buildDirective(accessToken: string, qualifiedName: string, { endpointId, payload = {} }: DirectiveOptions): object {
  const separatorIndex = qualifiedName.lastIndexOf('.');
  const header = {
    namespace: qualifiedName.slice(0, separatorIndex),
    name: qualifiedName.slice(separatorIndex + 1),
    payloadVersion: '3',
    messageId: randomUUID(),
  };
  const scope = { type: 'BearerToken', token: accessToken };
  if (endpointId) {
    return {
      directive: {
        header: {
          ...header,
          correlationToken: randomUUID(),
        },
        endpoint: { endpointId, scope, cookie: {} },
        payload,
      },
    };
  }
  return {
    directive: {
      header,
      payload: { ...payload, [header.name === 'AcceptGrant'
        ? 'grantee'
        : 'scope']: scope },
    },
  };
}

function throwOnError({ event }: AlexaEvent): AlexaEvent['event'] {
  if (event.header.name === 'ErrorResponse')
    throw new Error(`${event.payload.type}: ${event.payload.message}`);
  return event;
}

export function createAlexa(host: VendorHost) {
  const gateway = createAlexaGateway(host);
  const client = createOAuthClient(host, {
    service: 'alexa',
    scope: 'home',
    usesBasicAuthAndPkce: true,
    async onLinked(account) {
      throwOnError(await sendAcceptGrant(account));
      await discoverDevices(account);
    },
  });

  /** `qualifiedName` is the namespace and the name, such as `Alexa.PowerController.TurnOn`. Never refreshes the token. */
  async function sendDirective(account: VendorAccount, qualifiedName: string, options: DirectiveOptions = {}): Promise<AlexaEvent> {
    const request = buildDirective(account.accessToken, qualifiedName, options);
    const body = await forwardDirective(request, { serverUrl: host.serverUrl, region: options.region ?? 'eu-west-1' }) as AlexaEvent;
    recordMessage(account, { name: body.event.header.name, request, body });
    return body;
  }

  async function sendWithRefresh(account: VendorAccount, qualifiedName: string, options?: DirectiveOptions): Promise<AlexaEvent['event']> {
    const response = await sendDirective(account, qualifiedName, options);
    if (response.event.payload.type !== 'EXPIRED_AUTHORIZATION_CREDENTIAL')
      return throwOnError(response);
    await client.refreshAccessToken(account);
    return throwOnError(await sendDirective(account, qualifiedName, options));
  }

  function sendAcceptGrant(account: VendorAccount, region?: string): Promise<AlexaEvent> {
    const grant = {
      type: 'OAuth2.AuthorizationCode',
      code: gateway.getGrantCode(account),
    };
    return sendDirective(account, 'Alexa.Authorization.AcceptGrant', {
      payload: { grant },
      region,
    });
  }

  async function discoverDevices(account: VendorAccount): Promise<VendorDevice[]> {
    const { payload } = await sendWithRefresh(account, 'Alexa.Discovery.Discover');
    account.devices = payload.endpoints?.map(toVendorDevice) ?? [];
    return account.devices;
  }

  async function sendCommand(account: VendorAccount, { id, action, brightness }: VendorCommand): Promise<void> {
    await sendWithRefresh(account, DIRECTIVE_BY_ACTION[action], {
      endpointId: id,
      payload: { brightness },
    });
  }

  const env = {
    ...gateway.env,
    ALEXA_CLIENT_SECRET: client.clientSecret,
    ALEXA_VENDOR_ID: 'STANDIN',
    ALEXA_LINK_URL: client.linkUrl,
    ALEXA_REDIRECT_URI: client.redirectUri,
  };
  return {
    ...client,
    env,
    gateway,
    sendDirective,
    sendAcceptGrant,
    discoverDevices,
    sendCommand,
    unlinkAccount: client.removeAccount,
  };
}
