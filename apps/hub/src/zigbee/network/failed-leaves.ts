import type { Models } from 'zigbee-herdsman';
import type { Session } from './session';
import { SECOND } from '@porchlight/contract/limits';
import { every } from '@porchlight/domain/clock';

const CHECK_INTERVAL = 5 * SECOND;

function lacksDatabaseEntry(device: Models.Device): boolean {
  try {
    // With `writeDatabase` = false this only updates the entry in memory, and throws if there is none.
    device.save(false);
    return false;
  }
  catch {
    return true;
  }
}

/**
 * When a device leaves while the disk is full, herdsman deletes its database entry but keeps the device and emits no
 * event. Every later database save and backup would then throw, also once space is freed.
 */
export function completeFailedLeaves({ controller, lifetime }: Session, onLeave: (device: Models.Device) => void): void {
  every(lifetime, CHECK_INTERVAL, () => {
    for (const device of controller.getDevicesIterator(lacksDatabaseEntry)) {
      device.removeFromDatabase();
      onLeave(device);
    }
  });
}
