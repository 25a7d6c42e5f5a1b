import type { Device } from '@porchlight/contract/devices';
import type { Address } from '@porchlight/contract/values';

export function addressOf(device: Pick<Device, 'zigbeeIeee' | 'endpoint'>): Address {
  return { ieee: device.zigbeeIeee, endpoint: device.endpoint };
}
