import type { Models } from 'zigbee-herdsman';
import type { Session } from './session';
import { ieeeOf } from '../mapping/describe-node';

/** The record is kept until the device has left, so that a sleeping or unpowered one gets its leave request on its next frame. */
export function markForRemoval(device: Models.Device): void {
  device.meta.pendingRemoval = true;
  device.save();
}

/** Returns a function that sends a leave request to a marked device, unless one is already in progress. */
export function createLeaveRequester({ traffic, log }: Session): (device: Models.Device) => void {
  const devicesInProgress = new Set<Models.Device>();
  return (device) => {
    if (devicesInProgress.has(device))
      return;
    devicesInProgress.add(device);
    traffic.runLast(device, async () => device.meta.pendingRemoval && device.removeFromNetwork())
      .catch(err => log.info({
        err,
        ieee: ieeeOf(device),
      }, 'A removed device has not left yet'))
      .finally(() => devicesInProgress.delete(device));
  };
}
