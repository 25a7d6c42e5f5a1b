import type { ServiceConfigs } from '../service-config';
import { serviceSchema } from '@porchlight/contract/links';
import * as z from 'zod';
import { invalid } from '../../../http/errors';
import { readInput } from '../../../http/read-input';

const authorizationRequestSchema = z.object({
  client_id: serviceSchema,
  redirect_uri: z.string(),
  response_type: z.literal('code'),
  state: z.string().min(1),
  scope: z.string().optional(),
  code_challenge: z.base64url().optional(),
  code_challenge_method: z.string().optional(),
});
export type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;

/** Throws a 400 unless the client is configured and `redirect_uri` is its own. The library checks again, but only after sign-in. */
export function parseAuthorizationRequest(query: unknown, configs: ServiceConfigs): AuthorizationRequest {
  const request = readInput(authorizationRequestSchema, query);
  if (!configs[request.client_id]?.redirectUris.includes(request.redirect_uri))
    throw invalid('redirect_uri is not registered for client_id');
  return request;
}

export function buildCancelUrl({ redirect_uri, state }: AuthorizationRequest): string {
  const url = new URL(redirect_uri);
  url.searchParams.set('error', 'access_denied');
  url.searchParams.set('state', state);
  return url.href;
}
