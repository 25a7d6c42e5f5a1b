import type { Context } from '../../../context';
import type { ActiveLink } from '../active-links';
import type { Reporter } from '../reporting/reporter';
import type { AlexaConfig } from '../service-config';
import type { EventGrant, EventGrants } from './event-grant';
import type { ChangeHints } from './publish-changes';
import { transaction } from '../../../database/transaction';
import { findActiveLink } from '../active-links';
import { affectsEndpoints, getJobOptions } from '../reporting/reporter';
import { revokeLink } from '../revoke-links';
import { isVendorError } from '../vendor-request';
import { getGatewayUrl } from './event-grant';
import { publishChanges } from './publish-changes';

export function createAlexaReporter(ctx: Context, config: AlexaConfig, grants: EventGrants): Reporter {
  async function publishWithRefresh(link: ActiveLink, hints: ChangeHints): Promise<void> {
    const publish = ({ region, accessToken }: EventGrant) => publishChanges(ctx, {
      link,
      accessToken,
      gatewayUrl: getGatewayUrl(config, region),
    }, hints);
    const grant = await grants.loadGrant(link.id);
    if (!grant)
      return;
    try {
      await publish(grant);
    }
    catch (error) {
      if (!isVendorError(error, 401))
        throw error;
      const refreshedGrant = await grants.refreshGrant(link.id, grant);
      if (refreshedGrant)
        await publish(refreshedGrant);
    }
  }

  const enqueueReport = ctx.jobs.define<ChangeHints & { linkId: string }>('alexa-report', async ({ linkId, ...hints }) => {
    const link = await findActiveLink(ctx.db, linkId);
    if (!link)
      return;
    try {
      await publishWithRefresh(link, hints);
    }
    catch (error) {
      // No directive announces that a user has disabled the skill. This response is the only sign.
      if (!isVendorError(error, 403, 'SKILL_DISABLED_EXCEPTION'))
        throw error;
      await transaction(ctx.db, tx => revokeLink(tx, linkId));
    }
  });

  return {
    async reportChange(tx, link, change) {
      if (!affectsEndpoints(change))
        return;
      const detections = change.sensorEvents.filter(event => event.topic !== 'close');
      const options = getJobOptions(link);
      // A job with a detection has no key, so that the next change cannot replace it.
      await enqueueReport(tx, { linkId: link.id, sources: change.sources, detections }, detections.length > 0
        ? { ...options, key: undefined }
        : options);
    },
  };
}
