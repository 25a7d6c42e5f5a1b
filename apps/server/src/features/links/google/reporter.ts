import type { Context } from '../../../context';
import type { ActiveLink } from '../active-links';
import type { Reporter } from '../reporting/reporter';
import type { GoogleConfig } from '../service-config';
import { isDeepStrictEqual } from 'node:util';
import { findActiveLink } from '../active-links';
import { readExposedHome } from '../exposed-home';
import { diffEndpoints, savePublishedState } from '../reporting/published-endpoints';
import { affectsEndpoints, getJobOptions } from '../reporting/reporter';
import { listSyncDevices } from './devices';
import { createHomeGraph } from './home-graph';

/** The devices in `deviceIds` are reported even if their state is unchanged, as Google expects after SYNC and EXECUTE. */
type ReportJob = { linkId: string; deviceIds: string[] };

type GoogleReporter = Reporter & { reportAfterSync: (link: ActiveLink, deviceIds: string[]) => Promise<void> };

export function createGoogleReporter(ctx: Context, config: GoogleConfig): GoogleReporter {
  const homeGraph = createHomeGraph(config, ctx.clock);

  const enqueueReport = ctx.jobs.define<ReportJob>('google-report', async ({ linkId, deviceIds }) => {
    const link = await findActiveLink(ctx.db, linkId);
    if (!link)
      return;
    const { addedOrUpdated, removedIds, known } = await diffEndpoints(ctx.db, linkId, listSyncDevices(await readExposedHome(ctx.db, link.homeId)));
    // Home Graph rejects the state of a device that it has not synced, so those wait for the SYNC that this causes.
    if (addedOrUpdated.length > 0 || removedIds.length > 0)
      await homeGraph.requestSync(linkId);

    const changed = known.filter(({ id, state, publishedState }) => deviceIds.includes(id) || !isDeepStrictEqual(state, publishedState));
    if (changed.length === 0)
      return;
    await homeGraph.reportState(linkId, Object.fromEntries(changed.map(({ id, state }) => [id, state])));
    for (const device of changed)
      await savePublishedState(ctx.db, linkId, device);
  });

  const enqueueUnlink = ctx.jobs.define<{ linkId: string }>('google-unlink', async ({ linkId }) => {
    // The owner may have linked again while this job waited for a retry.
    if (!await findActiveLink(ctx.db, linkId))
      await homeGraph.deleteAgentUser(linkId);
  });

  return {
    async reportChange(tx, link, change) {
      if (affectsEndpoints(change)) {
        await enqueueReport(tx, {
          linkId: link.id,
          deviceIds: Object.keys(change.sources),
        }, getJobOptions(link));
      }
    },
    reportAfterSync: (link, deviceIds) => enqueueReport(ctx.db, { linkId: link.id, deviceIds }, {
      ...getJobOptions(link),
      key: `google-sync-${link.id}`,
    }),
    reportUnlink: (tx, linkId) => enqueueUnlink(tx, { linkId }, {
      ...getJobOptions({ id: linkId, service: 'google' }),
      key: `google-unlink-${linkId}`,
    }),
  };
}
