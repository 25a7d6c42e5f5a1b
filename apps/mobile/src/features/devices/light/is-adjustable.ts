import type { Traits } from '@porchlight/contract/devices';

/** False for a light that only switches. */
export function isAdjustable({ capabilities }: Traits): boolean {
  return capabilities.some(capability => ['level', 'ct', 'color'].includes(capability));
}
