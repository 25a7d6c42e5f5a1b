import type { ValidateFunction } from 'ajv';
import type { AlexaEvent } from '../vendors/alexa-gateway';
import type { VendorAccount } from '../vendors/vendor';
import type { CheckResult } from './checks';
import { join } from 'node:path';
import Ajv from 'ajv-draft-04';
import addFormats from 'ajv-formats';
import { groupByKind, listSchemaErrors, listViolations, readJson } from './checks';

type DirectiveMessage = { directive: Pick<AlexaEvent['event'], 'header'> };

const EXPECTED_KINDS = [
  'AcceptGrant.Response',
  'Discover.Response',
  'Response',
  'StateReport',
  'ActivationStarted',
  'ChangeReport',
  'AddOrUpdateReport',
  'DeleteReport',
  'ErrorResponse ACCEPT_GRANT_FAILED',
  'ErrorResponse BRIDGE_UNREACHABLE',
  'ErrorResponse ENDPOINT_UNREACHABLE',
  'ErrorResponse EXPIRED_AUTHORIZATION_CREDENTIAL',
  'ErrorResponse INVALID_AUTHORIZATION_CREDENTIAL',
  'ErrorResponse INVALID_DIRECTIVE',
  'ErrorResponse NO_SUCH_ENDPOINT',
  'ErrorResponse NOT_SUPPORTED_IN_CURRENT_MODE',
  'ErrorResponse VALUE_OUT_OF_RANGE',
];

/** Amazon's schema has no DeleteReport, so its envelope is validated as an AddOrUpdateReport's. */
function checkDeleteReport(validate: ValidateFunction, { event }: AlexaEvent, sampleEndpoints: unknown): string[] {
  const envelope = {
    event: {
      header: { ...event.header, name: 'AddOrUpdateReport' },
      payload: { ...event.payload, endpoints: sampleEndpoints },
    },
  };
  return [
    ...listSchemaErrors(validate, envelope),
    ...listViolations({ 'Each endpoint must have only endpointId': event.payload.endpoints?.every(endpoint => Object.keys(endpoint).join() === 'endpointId') ?? false }),
  ];
}

/** Rules from Amazon's documentation that its schema does not enforce. */
function checkDocumentedRules({ event, context }: AlexaEvent, request?: DirectiveMessage): string[] {
  const { header, endpoint, payload } = event;
  const properties = [
    ...context?.properties ?? [],
    ...payload.change?.properties ?? [],
  ];
  return listViolations({
    'correlationToken must be echoed': header.correlationToken === request?.directive.header.correlationToken,
    'messageId must be new': header.messageId !== request?.directive.header.messageId,
    'context.properties must hold the state': !['Response', 'StateReport'].includes(header.name) || properties.length > 0,
    'A ChangeReport must have endpoint.scope': header.name !== 'ChangeReport' || Boolean(endpoint?.scope),
    'A property must appear only once': new Set(properties.map(property => property.namespace)).size === properties.length,
    'powerState must be ON or OFF': properties.every(({ name, value }) => name !== 'powerState' || value === 'ON' || value === 'OFF'),
    'friendlyName must have no punctuation': (payload.endpoints ?? []).every(({ friendlyName = '' }) => !/[\p{P}\p{S}]/u.test(friendlyName)),
  });
}

export function checkAlexaMessages(directory: string, account: VendorAccount): CheckResult[] {
  const ajv = new Ajv({ strict: false, unicodeRegExp: false, logger: false });
  addFormats(ajv);
  const validate = ajv.compile(readJson(join(directory, 'validation_schemas/alexa_smart_home_message_schema.json')));
  const messages = account.messages as { name: string; request?: DirectiveMessage; body: AlexaEvent }[];
  const sampleEndpoints = messages.find(message => message.name === 'Discover.Response')?.body.event.payload.endpoints;

  return groupByKind('Alexa', EXPECTED_KINDS, messages.map(({ name, request, body }) => ({
    kind: name === 'ErrorResponse'
      ? `${name} ${body.event.payload.type}`
      : name,
    failures: [
      ...name === 'DeleteReport'
        ? checkDeleteReport(validate, body, sampleEndpoints)
        : listSchemaErrors(validate, body),
      ...checkDocumentedRules(body, request),
    ],
  })));
}
