import type { Batch } from '@porchlight/contract/hub-outbox';
import type { LiveReport } from '@porchlight/contract/hub-socket';
import type { PairingNews } from '@porchlight/contract/hubs';
import type { Context } from '../../context';
import { entrySchema } from '@porchlight/contract/hub-outbox';
import { changeHomes } from '../homes/home-change';
import { createDeliveryQueue } from './delivery-queue';
import { lockHomes } from './records';
import { storeDeliveries } from './store-deliveries';

export type Ingester = ReturnType<typeof createIngester>;

export function createIngester(ctx: Context) {
  const enqueueDelivery = createDeliveryQueue(deliveries => storeDeliveries(ctx, deliveries));

  /** Stores each entry exactly once. An invalid entry is dropped, as it would otherwise block the hub's outbox. */
  function ingestBatch(hubId: string, { runId, items }: Batch): Promise<void> {
    const validItems = items.flatMap(({ seq, entry }) => {
      const { data } = entrySchema.safeParse(entry);
      return data
        ? { seq, entry: data }
        : [];
    });
    if (validItems.length < items.length)
      ctx.log.warn({ count: items.length - validItems.length }, 'Dropped outbox entries that do not match the entry schema');
    return enqueueDelivery({
      hubId,
      items: validItems,
      cursor: {
        runId,
        seq: Math.max(...items.map(item => item.seq)),
      },
    });
  }

  function ingestLive(hubId: string, reports: LiveReport[]): Promise<void> {
    return enqueueDelivery({
      hubId,
      items: reports.map((report, index) => ({
        seq: index + 1,
        entry: { ...report, type: 'report', source: 'sensor' },
      })),
    });
  }

  function ingestPairingNews(hubId: string, news: PairingNews): Promise<void> {
    return changeHomes(ctx, async (tx, openChange) => {
      for (const home of await lockHomes(tx, [hubId]))
        openChange(home).messages.push(['pairing:news', news]);
    });
  }

  return { ingestBatch, ingestLive, ingestPairingNews };
}
