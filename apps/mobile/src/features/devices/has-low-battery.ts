import type { Device } from '@porchlight/contract/devices';

/** The level at which the server sends its low-battery alert. */
const LOW_BATTERY_PERCENT = 15;

export function hasLowBattery({ battery }: Device): boolean {
  return battery !== null && battery <= LOW_BATTERY_PERCENT;
}
