import { randomUUID } from 'node:crypto';
import * as z from 'zod';

const bearerSchema = z.object({
  token: z.string(),
});

export const directiveMessageSchema = z.object({
  directive: z.object({
    header: z.object({
      namespace: z.string(),
      name: z.string(),
      payloadVersion: z.literal('3'),
      correlationToken: z.string().optional(),
    }),
    endpoint: z.object({
      endpointId: z.string(),
      scope: bearerSchema.optional(),
    }).optional(),
    payload: z.looseObject({
      scope: bearerSchema.optional(),
      grantee: bearerSchema.optional(),
    }).nullish(),
  }),
});
export type Directive = z.infer<typeof directiveMessageSchema>['directive'];

export function getAccessToken({ endpoint, payload }: Directive): string {
  return (endpoint?.scope ?? payload?.scope ?? payload?.grantee)?.token ?? '';
}

export function buildHeader(namespace: string, name: string) {
  return {
    namespace,
    name,
    payloadVersion: '3',
    messageId: randomUUID(),
  };
}

export type ResponseContent = { namespace: string; name: string; payload?: object; properties?: object[] };

export function buildResponse(directive: Directive | undefined, { namespace, name, payload = {}, properties }: ResponseContent): object {
  return {
    event: {
      header: {
        ...buildHeader(namespace, name),
        correlationToken: directive?.header.correlationToken,
      },
      endpoint: directive?.endpoint && { endpointId: directive.endpoint.endpointId },
      payload,
    },
    context: properties && { properties },
  };
}
