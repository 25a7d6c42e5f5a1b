import type { CommandResult, SyncDevice } from '../vendors/google';
import type { ReportStateRequest } from '../vendors/google-home-graph';
import type { VendorAccount, VendorMessage } from '../vendors/vendor';
import type { CheckResult } from './checks';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import Ajv from 'ajv';
import { groupByKind, listSchemaErrors, listViolations, readJson } from './checks';

type IntentResponse<Payload = unknown> = { requestId: string; payload: Payload };
type SyncResponse = IntentResponse<{ devices: SyncDevice[] }>;
type DeviceStates = { online?: boolean; errorCode?: string };

const INTENTS = [
  'SYNC',
  'QUERY',
  'EXECUTE',
  'DISCONNECT',
];
const HOME_GRAPH_REQUESTS = ['ReportState', 'RequestSync', 'DeleteAgentUser'];

// Both are in use but missing from Google's schema repository, which dates from 2021.
const UNLISTED_ERROR_CODE = 'deviceOffline';
const UNLISTED_TRAIT = 'action.devices.traits.OccupancySensing';
const STATELESS_TRAIT = 'action.devices.traits.Scene';

export function checkGoogleMessages(directory: string, account: VendorAccount): CheckResult[] {
  // Formats are off because the schemas declare `requestId` a UUID, while Google also sends decimal strings.
  const ajv = new Ajv({ validateFormats: false, logger: false });
  const syncedDevices = account.messages.filter(message => message.name === 'SYNC').flatMap(message => (message.body as SyncResponse).payload.devices);

  function checkSchema(schemaName: string, value: unknown): string[] {
    const file = join(directory, `${schemaName}.schema.json`);
    if (!ajv.getSchema(schemaName) && existsSync(file))
      ajv.addSchema(readJson(file), schemaName);
    const validate = ajv.getSchema(schemaName);
    return validate
      ? listSchemaErrors(validate, value).map(error => `${schemaName}: ${error}`)
      : [`${file} is missing`];
  }

  function checkTraits(traits: string[], part: 'attributes' | 'states', value: object): string[] {
    return traits.filter(trait => trait !== UNLISTED_TRAIT).flatMap((trait) => {
      const shortName = trait.replace('action.devices.traits.', '').toLowerCase();
      return [
        ...checkSchema('platform/traits', trait),
        ...checkSchema(`traits/${shortName}/${shortName}.${part}`, value),
      ];
    });
  }

  function checkErrorCode(errorCode?: string): string[] {
    return errorCode && errorCode !== UNLISTED_ERROR_CODE
      ? checkSchema('platform/errors', errorCode)
      : [];
  }

  /** The intent schemas accept any trait state, so each is also checked against its device's traits. */
  function checkStates(statesById: Record<string, DeviceStates>): string[] {
    return Object.entries(statesById).flatMap(([deviceId, states]) => {
      const traits = syncedDevices.findLast(device => device.id === deviceId)?.traits.filter(trait => trait !== STATELESS_TRAIT) ?? [];
      return states.online
        ? checkTraits(traits, 'states', states)
        : checkErrorCode(states.errorCode);
    });
  }

  function checkContent({ name, body }: VendorMessage): string[] {
    switch (name) {
      case 'SYNC':
        return (body as SyncResponse).payload.devices.flatMap(device => [
          ...checkSchema('platform/types', device.type),
          ...checkTraits(device.traits, 'attributes', device.attributes),
        ]);
      case 'QUERY':
        return checkStates((body as IntentResponse<{ devices: Record<string, DeviceStates> }>).payload.devices);
      case 'EXECUTE':
        return (body as IntentResponse<{ commands: CommandResult[] }>).payload.commands.flatMap(({ ids, states, errorCode }) => ids.flatMap(id => checkStates({
          [id]: { ...states, errorCode },
        })));
      case 'ReportState':
        return checkStates((body as ReportStateRequest).payload.devices.states);
      default:
        return [];
    }
  }

  function checkEnvelope({ name, request, body }: VendorMessage): string[] {
    if (INTENTS.includes(name)) {
      const intent = name.toLowerCase();
      const isEchoed = name === 'DISCONNECT' || (body as IntentResponse).requestId === (request as IntentResponse).requestId;
      return [
        ...checkSchema(`intents/${intent}/${intent}.response`, body),
        ...listViolations({ 'requestId must be echoed': isEchoed }),
      ];
    }
    // Google's repository has no schemas for Home Graph requests.
    return listViolations({
      'agentUserId must be the one from SYNC': (body as ReportStateRequest).agentUserId === account.serverUserId,
      'State must contain neither null nor status': !/:null|"status"/.test(JSON.stringify(body)),
    });
  }

  const results = account.messages.map(message => ({
    kind: message.name,
    failures: [
      ...checkEnvelope(message),
      ...checkContent(message),
    ],
  }));
  return groupByKind('Google', [
    ...INTENTS,
    ...HOME_GRAPH_REQUESTS,
  ], results);
}
