import type { HomeChange } from '../homes/home-change';
import { and, eq } from 'drizzle-orm';
import { deleteOwn } from '../homes/own-record';
import { dropDanglingReferences } from '../homes/references';
import { saveHome } from '../homes/update-home';
import { devices } from './tables';

// Far more than a home can delete while its hub is away. It stops a faulty hub from growing the list for ever.
const MOST_REMOVALS = 1000;

/** An address leaves the network with its last device. The hub hears of it whenever it is next online. */
export async function retireAddress(change: HomeChange, ieee: string): Promise<void> {
  const { id, hubId, removals } = change.home;
  const inUse = await change.tx.$count(devices, and(eq(devices.homeId, id), eq(devices.zigbeeIeee, ieee)));
  if (hubId && !inUse && !removals.includes(ieee)) {
    await saveHome(change, {
      removals: [...removals, ieee].slice(-MOST_REMOVALS),
    });
  }
}

export async function removeDevice(change: HomeChange, id: string): Promise<void> {
  const device = await deleteOwn(change, devices, id);
  await dropDanglingReferences(change);
  await retireAddress(change, device.zigbeeIeee);
}
