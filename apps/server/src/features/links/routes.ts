import type { ServiceStatus } from '@porchlight/contract/links';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import type { Api } from '../../http/api';
import type { RevokedLink } from './revoke-links';
import { MINUTE } from '@porchlight/contract/limits';
import { linkRoutes, serviceSchema } from '@porchlight/contract/links';
import { desc, eq } from 'drizzle-orm';
import { transaction } from '../../database/transaction';
import { memberships } from '../members/tables';
import { addAlexa } from './alexa/routes';
import { addGoogle } from './google/routes';
import { addIfttt } from './ifttt/routes';
import { addOAuth } from './oauth/routes';
import { observeChanges } from './reporting/observe-changes';
import { revokeHomeLinks, revokeOrphanedLinks } from './revoke-links';
import { readServiceConfigs } from './service-config';
import { links } from './tables';

/** Must follow the alerts feature, whose observer fills `change.alerted`. */
export function addLinks({ serve, http }: Api, ctx: Context): void {
  const configs = readServiceConfigs(ctx.settings);
  const reporters = {
    alexa: configs.alexa && addAlexa(http, ctx, configs.alexa),
    google: configs.google && addGoogle(http, ctx, configs.google),
    ifttt: configs.ifttt && addIfttt(http, ctx, configs.ifttt),
  };
  addOAuth(http, ctx, configs);
  observeChanges(ctx, reporters);

  async function listServices(homeId: string): Promise<ServiceStatus[]> {
    // Each owner has their own link. An active one stands for the home, and otherwise the latest.
    const rows = await ctx.db
      .select({
        homeId: memberships.homeId,
        service: links.service,
        linkedAt: links.linkedAt,
        status: links.status,
      })
      .from(links)
      .innerJoin(memberships, eq(memberships.id, links.membershipId))
      .where(eq(memberships.homeId, homeId))
      .orderBy(desc(eq(links.status, 'linked')), desc(links.linkedAt));
    return serviceSchema.options.map(service => ({
      service,
      linkUrl: configs[service]?.linkUrl ?? null,
      link: rows.find(row => row.service === service) ?? null,
    }));
  }

  function revokeAndReport(revoke: (tx: Queries) => Promise<RevokedLink[]>): Promise<void> {
    return transaction(ctx.db, async (tx) => {
      for (const link of await revoke(tx))
        await reporters[link.service]?.reportUnlink?.(tx, link.id);
    });
  }

  serve(linkRoutes.list, async ({ caller }) => ({ services: await listServices(caller.homeId) }));
  serve(linkRoutes.unlink, ({ caller, params }) => revokeAndReport(tx => revokeHomeLinks(tx, caller.homeId, params.service)));

  ctx.bus.on('accessEnded', async (signal) => {
    if (!('sessionId' in signal))
      await revokeAndReport(revokeOrphanedLinks);
  });
  // Covers a process that exits between deleting a membership and publishing the signal.
  ctx.repeat(10 * MINUTE, () => revokeAndReport(revokeOrphanedLinks));
}
