import type { Device } from '@porchlight/contract/devices';
import type { HomeChange } from '../homes/home-change';
import { eq } from 'drizzle-orm';
import { invalid } from '../../http/errors';
import { moveSamples } from '../energy/store-samples';
import { events } from '../events/tables';
import { findOwn } from '../homes/own-record';
import { dropDanglingReferences } from '../homes/references';
import { retireAddress } from './remove-device';
import { devices } from './tables';

/** The old record stays and takes on the new hardware, so all that knows its id, linked services too, carries on. */
export async function replaceDevice(change: HomeChange, id: string, successorId: string): Promise<Device> {
  const old = await findOwn(change, devices, id);
  const successor = await findOwn(change, devices, successorId);
  if (successor.id === old.id)
    throw invalid('A device cannot replace itself', 'withDeviceId');
  if (successor.type !== old.type)
    throw invalid(`${successor.name} is not the same kind of device as ${old.name}`, 'withDeviceId');

  const { name, roomId, targets, buttons, naturalSince, createdAt } = old;
  const naturalLight = old.state.naturalLight && successor.capabilities.includes('ct');
  const device = {
    ...successor,
    id,
    name,
    roomId,
    targets,
    buttons,
    naturalSince,
    createdAt,
    protected: old.protected,
    state: { ...successor.state, deviceId: id, naturalLight },
  };
  await change.tx.update(events).set({ deviceId: id }).where(eq(events.deviceId, successor.id));
  await moveSamples(change.tx, successor.id, id);
  await change.tx.delete(devices).where(eq(devices.id, successor.id));
  await change.tx.update(devices).set(device).where(eq(devices.id, id));
  await dropDanglingReferences(change, { from: successor.id, to: id });
  await retireAddress(change, old.zigbeeIeee);
  return device;
}
