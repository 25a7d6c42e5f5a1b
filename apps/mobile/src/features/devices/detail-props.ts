import type { Device } from '@porchlight/contract/devices';

export type DetailProps = {
  device: Device;
  /** No command can reach it: the device, the hub or the phone is offline. */
  blocked: boolean;
};
