import type { Delivery } from './delivery';
import { LIMITS } from '@porchlight/contract/limits';
import pLimit from 'p-limit';

type Queued = { delivery: Delivery; resolve: () => void; reject: (error: unknown) => void };

// While one transaction waits for the database, this process prepares the other.
const CONCURRENT_TRANSACTION_COUNT = 2;

/** Group commit: a delivery is stored at once when the queue is idle, and otherwise together with the others that are waiting. */
export function createDeliveryQueue(storeDeliveries: (deliveries: Delivery[]) => Promise<void>): (delivery: Delivery) => Promise<void> {
  const waiting = new Set<Queued>();
  const limitConcurrency = pLimit(CONCURRENT_TRANSACTION_COUNT);

  /** The oldest deliveries, at most one per hub, until they hold a full batch of entries. */
  function takeGroup(): Queued[] {
    const group = new Map<string, Queued>();
    let entryCount = 0;
    for (const queued of waiting) {
      if (entryCount >= LIMITS.entriesPerBatch || group.has(queued.delivery.hubId))
        break;
      waiting.delete(queued);
      group.set(queued.delivery.hubId, queued);
      entryCount += queued.delivery.items.length;
    }
    return Array.from(group.values());
  }

  async function storeGroup(group: Queued[]): Promise<void> {
    if (group.length === 0)
      return;
    try {
      await storeDeliveries(group.map(queued => queued.delivery));
      group.forEach(queued => queued.resolve());
    }
    catch {
      // Each is retried alone, so that one hub's failure does not affect the others. The cursors make a retry idempotent.
      await Promise.all(group.map(({ delivery, resolve, reject }) => storeDeliveries([delivery]).then(resolve, reject)));
    }
  }

  return delivery => new Promise((resolve, reject) => {
    waiting.add({ delivery, resolve, reject });
    limitConcurrency(() => storeGroup(takeGroup()));
  });
}
