import type { FastifyInstance } from 'fastify';
import type { Context } from '../../../context';
import type { ActiveLink } from '../active-links';
import type { ExposedDevice } from '../exposed-home';
import type { Reporter } from '../reporting/reporter';
import type { AlexaConfig } from '../service-config';
import type { Directive, ResponseContent } from './messages';
import * as z from 'zod';
import { isoNow } from '../../../context';
import { createController } from '../controller';
import { assertReachable, getDevice, getScene, readExposedHome } from '../exposed-home';
import { authenticateLink } from '../oauth/tokens';
import { PROTOCOL_ROUTE } from '../protocol-route';
import { saveDiscovery } from '../reporting/published-endpoints';
import { toSetting } from './device-directives';
import { formatProperties, getDeviceState, listEndpoints } from './endpoints';
import { AlexaError, toAlexaError } from './errors';
import { createEventGrants } from './event-grant';
import { buildResponse, directiveMessageSchema, getAccessToken } from './messages';
import { createAlexaReporter } from './reporter';

/** Set by the Lambda forwarder, as a directive does not say which regional gateway serves its user. */
const REGION_HEADER = 'x-lambda-region';

export function addAlexa(http: FastifyInstance, ctx: Context, config: AlexaConfig): Reporter {
  const grants = createEventGrants(ctx, config);

  async function readDevice(link: ActiveLink, { endpoint }: Directive): Promise<ExposedDevice> {
    return getDevice(await readExposedHome(ctx.db, link.homeId), endpoint?.endpointId ?? '');
  }

  async function acceptGrant(link: ActiveLink, { payload }: Directive, region: string): Promise<ResponseContent> {
    const { code } = z.object({
      code: z.string(),
    }).parse(payload?.grant);
    await grants.acceptGrant(link.id, code, region).catch((err: unknown) => {
      ctx.log.warn({ err }, 'An Alexa grant code could not be exchanged');
      throw new AlexaError({ type: 'ACCEPT_GRANT_FAILED' }, 'The grant code could not be exchanged', 'Alexa.Authorization');
    });
    return { namespace: 'Alexa.Authorization', name: 'AcceptGrant.Response' };
  }

  async function discoverEndpoints(link: ActiveLink): Promise<ResponseContent> {
    const endpoints = listEndpoints(await readExposedHome(ctx.db, link.homeId));
    await saveDiscovery(ctx.db, link.id, endpoints);
    return {
      namespace: 'Alexa.Discovery',
      name: 'Discover.Response',
      payload: {
        endpoints: endpoints.map(endpoint => endpoint.description),
      },
    };
  }

  async function reportState(link: ActiveLink, directive: Directive): Promise<ResponseContent> {
    const device = await readDevice(link, directive);
    assertReachable(device);
    return {
      namespace: 'Alexa',
      name: 'StateReport',
      properties: formatProperties(getDeviceState(device), isoNow(ctx)),
    };
  }

  async function activateScene(link: ActiveLink, { endpoint }: Directive): Promise<ResponseContent> {
    const controller = createController(ctx, link);
    await controller.activateScene(getScene(await readExposedHome(ctx.db, link.homeId), endpoint?.endpointId ?? ''));
    return {
      namespace: 'Alexa.SceneController',
      name: 'ActivationStarted',
      payload: {
        cause: { type: 'VOICE_INTERACTION' },
        timestamp: isoNow(ctx),
      },
    };
  }

  async function controlDevice(link: ActiveLink, directive: Directive): Promise<ResponseContent> {
    const controller = createController(ctx, link);
    const device = await readDevice(link, directive);
    await controller.setDevice(device, toSetting(directive, device));
    const updatedDevice = await readDevice(link, directive);
    return {
      namespace: 'Alexa',
      name: 'Response',
      properties: formatProperties(getDeviceState(updatedDevice), isoNow(ctx)),
    };
  }

  async function handleDirective(directive: Directive, region: string): Promise<ResponseContent> {
    const link = await authenticateLink(ctx, 'alexa', getAccessToken(directive));
    switch (`${directive.header.namespace}.${directive.header.name}`) {
      case 'Alexa.Authorization.AcceptGrant':
        return acceptGrant(link, directive, region);
      case 'Alexa.Discovery.Discover':
        return discoverEndpoints(link);
      case 'Alexa.ReportState':
        return reportState(link, directive);
      case 'Alexa.SceneController.Activate':
        return activateScene(link, directive);
      case 'Alexa.SceneController.Deactivate':
        throw new AlexaError({ type: 'INVALID_DIRECTIVE' }, 'Scenes do not support deactivation');
      default:
        return controlDevice(link, directive);
    }
  }

  // Failures are ErrorResponse events with status 200, which the forwarder returns to Alexa unchanged.
  http.post('/alexa/directives', PROTOCOL_ROUTE, async ({ body, headers }) => {
    let directive: Directive | undefined;
    try {
      directive = directiveMessageSchema.parse(body).directive;
      return buildResponse(directive, await handleDirective(directive, String(headers[REGION_HEADER])));
    }
    catch (err) {
      const alexaError = toAlexaError(err);
      if (alexaError)
        return buildResponse(directive, alexaError.toResponseContent());
      ctx.log.error({ err }, 'An Alexa directive failed');
      return buildResponse(directive, new AlexaError({ type: 'INTERNAL_ERROR' }, 'Internal server error').toResponseContent());
    }
  });

  return createAlexaReporter(ctx, config, grants);
}
