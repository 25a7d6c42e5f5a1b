import type { Feature } from '@/navigation/feature';

export type PowerParams = {
  Power: { deviceId?: string } | undefined;
};

export const powerFeature: Feature<PowerParams> = {
  screens: {},
};
