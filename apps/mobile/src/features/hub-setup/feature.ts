import type { Feature } from '@/navigation/feature';
import { HubSetupScreen } from './hub-setup-screen';

export type HubSetupParams = {
  HubSetup: undefined;
};

export const hubSetupFeature: Feature<HubSetupParams> = {
  screens: {
    HubSetup: { component: HubSetupScreen, access: 'user', path: 'hub-setup' },
  },
};
