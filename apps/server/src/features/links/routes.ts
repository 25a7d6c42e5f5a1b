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
import { createLinkIndex } from './reporting/link-index';
import { observeChanges } from './reporting/observe-changes';
import { deleteOrphanedLinks, revokeDemotedOwnersLinks, revokeHomeLinks, revokeUserLinks } from './revoke-links';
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
  const index = createLinkIndex(ctx);
  addOAuth(http, ctx, configs);
  observeChanges(ctx, index, reporters);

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

  async function reportUnlinks(tx: Queries, revokedLinks: RevokedLink[]): Promise<void> {
    for (const link of revokedLinks)
      await reporters[link.service]?.reportUnlink?.(tx, link.id);
  }

  function revokeAndReport(revoke: (tx: Queries) => Promise<RevokedLink[]>): Promise<void> {
    return transaction(ctx.db, async tx => reportUnlinks(tx, await revoke(tx)));
  }

  serve(linkRoutes.list, async ({ caller }) => ({ services: await listServices(caller.homeId) }));
  serve(linkRoutes.unlink, ({ caller, params }) => revokeAndReport(tx => revokeHomeLinks(tx, caller.homeId, params.service)));

  ctx.observers.push(async ({ tx, home, setupChanged }) => {
    if (setupChanged && index.mayHaveLinks(home.id))
      await reportUnlinks(tx, await revokeDemotedOwnersLinks(tx, home.id));
  });
  ctx.passwordResetObservers.push(async (tx, userId) => reportUnlinks(tx, await revokeUserLinks(tx, userId)));
  ctx.bus.on('accessEnded', async (signal) => {
    if (!('sessionId' in signal))
      await revokeAndReport(deleteOrphanedLinks);
  });
  // Covers a process that exits between deleting a membership and publishing the signal.
  ctx.repeat(10 * MINUTE, () => revokeAndReport(deleteOrphanedLinks));
}
