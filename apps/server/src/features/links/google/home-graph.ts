import type { Clock } from '@porchlight/domain/clock';
import type { GoogleConfig } from '../service-config';
import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@porchlight/contract/limits';
import { importPKCS8, SignJWT } from 'jose';
import * as z from 'zod';
import { isVendorError, requestVendor } from '../vendor-request';

const SCOPE = 'https://www.googleapis.com/auth/homegraph';
const REFRESH_MARGIN = 2 * MINUTE;
const tokenResponseSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

/** A client of Google's Home Graph API, authenticated as the operator's service account. */
export function createHomeGraph({ serviceAccountKey, homeGraphUrl }: GoogleConfig, clock: Clock) {
  let cachedToken: { value: string; expiresAt: number } | null = null;

  async function getAccessToken(): Promise<string> {
    if (cachedToken && cachedToken.expiresAt - clock.now() > REFRESH_MARGIN)
      return cachedToken.value;
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(serviceAccountKey.client_email)
      .setAudience(serviceAccountKey.token_uri)
      .setIssuedAt()
      .setExpirationTime('30 minutes')
      .sign(await importPKCS8(serviceAccountKey.private_key, 'RS256'));
    const responseText = await requestVendor(serviceAccountKey.token_uri, {
      form: { grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion },
    });
    const token = tokenResponseSchema.parse(JSON.parse(responseText));
    cachedToken = { value: token.access_token, expiresAt: clock.now() + token.expires_in * SECOND };
    return token.access_token;
  }

  async function sendRequest(method: 'POST' | 'DELETE', path: string, json?: object): Promise<void> {
    try {
      await requestVendor(`${homeGraphUrl}/${path}`, {
        method,
        headers: { authorization: `Bearer ${await getAccessToken()}` },
        json,
      });
    }
    catch (error) {
      // The job's next attempt gets a new token.
      if (isVendorError(error, 401))
        cachedToken = null;
      throw error;
    }
  }

  /** Google does not know a user before their first SYNC or after they unlink, and then there is nothing to do. */
  function ignoreUnknownUser(error: unknown): void {
    if (!isVendorError(error, 404))
      throw error;
  }

  return {
    reportState: (agentUserId: string, states: Record<string, object>) =>
      sendRequest('POST', 'devices:reportStateAndNotification', {
        requestId: randomUUID(),
        agentUserId,
        payload: {
          devices: { states },
        },
      }),
    requestSync: (agentUserId: string) => sendRequest('POST', 'devices:requestSync', { agentUserId, async: true }).catch(ignoreUnknownUser),
    deleteAgentUser: (agentUserId: string) => sendRequest('DELETE', `agentUsers/${agentUserId}`).catch(ignoreUnknownUser),
  };
}
