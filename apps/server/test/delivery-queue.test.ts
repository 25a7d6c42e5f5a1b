import { expect, it } from 'vitest';
import { createDeliveryQueue } from '../src/features/ingest/delivery-queue';

/** Enqueues one delivery per entry of `hubIds` in the same tick. A transaction that includes `failingHubId` fails. */
async function enqueueTogether(hubIds, failingHubId?) {
  const committedGroups = [];
  const enqueueDelivery = createDeliveryQueue(async (deliveries) => {
    const group = deliveries.map(delivery => delivery.hubId);
    if (group.includes(failingHubId))
      throw new Error(`Cannot store the delivery of ${failingHubId}`);
    committedGroups.push(group);
  });
  const results = await Promise.allSettled(hubIds.map(hubId => enqueueDelivery({ hubId, items: [] })));
  return {
    committedGroups,
    statuses: results.map(result => result.status),
  };
}

it('stores waiting deliveries in one transaction', async () => {
  const { committedGroups } = await enqueueTogether(['A', 'B', 'C']);
  expect(committedGroups).toEqual([
    ['A', 'B', 'C'],
  ]);
});

it('never puts two deliveries of one hub in a transaction', async () => {
  const { committedGroups } = await enqueueTogether(['A', 'B', 'A', 'C']);
  expect(committedGroups).toEqual([
    ['A', 'B'],
    ['A', 'C'],
  ]);
});

it('rejects only the delivery that made its transaction fail', async () => {
  const { statuses } = await enqueueTogether(['A', 'B', 'C'], 'B');
  expect(statuses).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});
