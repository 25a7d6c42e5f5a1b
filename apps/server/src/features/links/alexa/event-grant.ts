// Amazon's tokens that let this server send events for one user. They must be replayed, so they are encrypted, not hashed.
import type { Context } from '../../../context';
import type { AlexaConfig } from '../service-config';
import { MINUTE, SECOND } from '@porchlight/contract/limits';
import { symmetricDecrypt, symmetricEncrypt } from 'better-auth/crypto';
import { and, eq } from 'drizzle-orm';
import * as z from 'zod';
import { links } from '../tables';
import { isVendorError, requestVendor } from '../vendor-request';

export type EventGrant = { region: string; accessToken: string; refreshToken: string; expiresAt: number };
export type EventGrants = ReturnType<typeof createEventGrants>;

const REFRESH_MARGIN = 2 * MINUTE;
const tokenResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_in: z.number(),
});

export function getGatewayUrl(config: AlexaConfig, region: string): string {
  const url = config.gatewayUrls.get(region);
  if (!url) {
    throw new Error(`The Lambda function's region must be one of ${[
      ...config.gatewayUrls.keys(),
    ].join(', ')}`);
  }
  return url;
}

export function createEventGrants(ctx: Context, config: AlexaConfig) {
  const key = ctx.settings.AUTH_SECRET;

  async function saveGrant(linkId: string, grant: EventGrant | null): Promise<void> {
    const encryptedEventGrant = grant && await symmetricEncrypt({
      key,
      data: JSON.stringify(grant),
    });
    await ctx.db.update(links).set({ encryptedEventGrant }).where(and(eq(links.id, linkId), eq(links.status, 'linked')));
  }

  async function requestGrant(region: string, parameters: Record<string, string>): Promise<EventGrant> {
    const form = { ...parameters, client_id: config.eventsClientId, client_secret: config.eventsClientSecret };
    const tokens = tokenResponseSchema.parse(JSON.parse(await requestVendor(config.tokenUrl, { form })));
    return {
      region,
      accessToken: tokens.access_token,
      refreshToken: tokens.refresh_token,
      expiresAt: ctx.clock.now() + tokens.expires_in * SECOND,
    };
  }

  async function acceptGrant(linkId: string, code: string, region: string): Promise<void> {
    getGatewayUrl(config, region);
    await saveGrant(linkId, await requestGrant(region, { grant_type: 'authorization_code', code }));
  }

  /** Null if Amazon has withdrawn the grant, which stops this link's events. */
  async function refreshGrant(linkId: string, { region, refreshToken }: EventGrant): Promise<EventGrant | null> {
    const grant = await requestGrant(region, { grant_type: 'refresh_token', refresh_token: refreshToken }).catch((error: unknown) => {
      if (isVendorError(error, 400, 'invalid_grant'))
        return null;
      throw error;
    });
    await saveGrant(linkId, grant);
    return grant;
  }

  /** Refreshes a grant that is about to expire. Null before AcceptGrant. */
  async function loadGrant(linkId: string): Promise<EventGrant | null> {
    const [link] = await ctx.db.select().from(links).where(eq(links.id, linkId));
    if (!link?.encryptedEventGrant)
      return null;
    const grant: EventGrant = JSON.parse(await symmetricDecrypt({ key, data: link.encryptedEventGrant }));
    return grant.expiresAt - ctx.clock.now() > REFRESH_MARGIN
      ? grant
      : refreshGrant(linkId, grant);
  }

  return { acceptGrant, refreshGrant, loadGrant };
}
