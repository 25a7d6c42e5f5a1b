import type { Period } from './usage-series';
import type { Feature } from '@/navigation/feature';
import { PowerScreen } from './power-screen';

export type PowerParams = {
  Power: { deviceId?: string; period?: Period } | undefined;
};

export const powerFeature: Feature<PowerParams> = {
  screens: {
    Power: { component: PowerScreen, access: 'member', path: 'power/:deviceId?' },
  },
};
