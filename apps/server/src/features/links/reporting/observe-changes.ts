import type { Service } from '@porchlight/contract/links';
import type { Report } from '@porchlight/contract/reports';
import type { Context } from '../../../context';
import type { Queries } from '../../../database/connect';
import type { HomeChange } from '../../homes/home-change';
import type { LinkIndex } from './link-index';
import type { ChangeSummary, Reporter } from './reporter';
import { eq, sql } from 'drizzle-orm';
import { prepared } from '../../../database/prepared';
import { memberships } from '../../members/tables';
import { selectActiveLinks } from '../active-links';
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

const findHomeLinks = prepared(db => selectActiveLinks(db, eq(memberships.homeId, sql.placeholder('homeId'))));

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

export function observeChanges(ctx: Context, index: LinkIndex, reporters: Record<Service, Reporter | null>): void {
  async function reportChange(db: Queries, homeId: string, summary: ChangeSummary): Promise<void> {
    if (!index.mayHaveLinks(homeId))
      return;
    for (const link of await findHomeLinks(db).execute({ homeId }))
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
