import type { Device } from '@porchlight/contract/devices';
import { LOW_BATTERY_PERCENT } from '@porchlight/contract/limits';

export function hasLowBattery({ battery }: Device): boolean {
  return battery !== null && battery <= LOW_BATTERY_PERCENT;
}
