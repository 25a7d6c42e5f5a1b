import type { Service } from '@porchlight/contract/links';
import type { Report } from '@porchlight/contract/reports';
import type { Context } from '../../../context';
import type { Queries } from '../../../database/connect';
import type { HomeChange } from '../../homes/home-change';
import type { ChangeSummary, Reporter } from './reporter';
import { createLinkIndex } from './link-index';
import { affectsEndpoints } from './reporter';

const EXPOSED_ATTRIBUTES = new Set<Report['attr']>([
  'on',
  'level',
  'hue',
  'sat',
  'ctKelvin',
  'contactOpen',
  'motion',
  'battery',
  'online',
]);

function summarizeChange({ setupChanged, messages, events, alerted }: HomeChange): ChangeSummary {
  const summary: ChangeSummary = {
    setupChanged,
    sources: {},
    sensorEvents: [],
    alerted,
  };
  for (const [name, report] of messages) {
    if (name === 'report' && EXPOSED_ATTRIBUTES.has(report.attr))
      summary.sources[report.deviceId] = report.source;
  }
  for (const { deviceId, topic, at } of events) {
    if (deviceId && (topic === 'motion' || topic === 'open' || topic === 'close'))
      summary.sensorEvents.push({ deviceId, topic, at });
  }
  return summary;
}

export function observeChanges(ctx: Context, reporters: Record<Service, Reporter | null>): void {
  const listLinks = createLinkIndex(ctx);

  async function reportChange(db: Queries, homeId: string, summary: ChangeSummary): Promise<void> {
    for (const link of await listLinks(db, homeId))
      await reporters[link.service]?.reportChange(db, link, summary);
  }

  ctx.observers.push(async (change) => {
    const summary = summarizeChange(change);
    if (affectsEndpoints(summary) || Object.keys(summary.alerted).length > 0)
      await reportChange(change.tx, change.home.id, summary);
  });

  // A hub's connectivity changes outside any HomeChange. Every process hears this, and the job key merges their jobs.
  ctx.bus.on('news', async ({ homeId, messages }) => {
    if (messages.some(([name]) => name === 'hub:status')) {
      await reportChange(ctx.db, homeId, {
        setupChanged: true,
        sources: {},
        sensorEvents: [],
        alerted: {},
      });
    }
  });
}
