import type { Entry } from '@porchlight/contract/hub-outbox';
import type { Context } from '../../context';
import type { Delivery } from './delivery';
import type { Intake } from './intake';
import { changeHomes } from '../homes/home-change';
import { saveHome } from '../homes/update-home';
import { advanceCursors } from './advance-cursors';
import { applyFiring } from './apply-firing';
import { applyNode } from './apply-node';
import { applyOutcome } from './apply-outcome';
import { applyReport } from './apply-report';
import { createIntake, devicesAt } from './intake';
import { loadRecords, lockHomes, saveRecords } from './records';

function applyEntry(intake: Intake, entry: Entry): Promise<void> | void {
  const { change } = intake;
  switch (entry.type) {
    case 'report':
      return applyReport(intake, entry);
    case 'outcome':
      return applyOutcome(intake, entry);
    case 'firing':
      return applyFiring(intake, entry);
    case 'joined':
    case 'described':
      return applyNode(intake, entry);
    case 'energy':
      return devicesAt(intake, [entry]).forEach(device => intake.hourTotals.push({ ...entry, deviceId: device.id }));
    case 'removed':
      change.setupChanged = true;
      return saveHome(change, {
        removals: change.home.removals.filter(ieee => ieee !== entry.ieee),
      });
  }
}

/** Stores `deliveries`, at most one per hub, in one transaction. Entries at or below their run's cursor are skipped. */
export function storeDeliveries(ctx: Context, deliveries: Delivery[]): Promise<void> {
  return changeHomes(ctx, async (tx, openChange) => {
    // The statements are pipelined and run in this order, so the reads follow the lock.
    const [homes, records, storedSeqByHubId] = await Promise.all([
      lockHomes(tx, deliveries.map(delivery => delivery.hubId)),
      loadRecords(tx, deliveries),
      advanceCursors(tx, deliveries),
    ]);

    const intakes: Intake[] = [];
    for (const { hubId, items } of deliveries) {
      const home = homes.find(row => row.hubId === hubId);
      if (!home)
        continue;
      const intake = createIntake(openChange(home), records);
      intakes.push(intake);
      const newItems = items.filter(item => item.seq > (storedSeqByHubId.get(hubId) ?? 0));
      // An earlier attempt committed, but may have ended before the apps were notified.
      if (newItems.length < items.length) {
        intake.change.messages.push([
          'home:changed',
          { homeId: home.id },
        ]);
      }
      for (const { entry } of newItems)
        await applyEntry(intake, entry);
    }
    // One write covers every home of the transaction.
    intakes[0]?.change.writes.push(() => saveRecords(tx, intakes));
  });
}
