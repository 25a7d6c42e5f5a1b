import type { Feature } from '@/navigation/feature';

export type HubSetupParams = {
  HubSetup: undefined;
};

export const hubSetupFeature: Feature<HubSetupParams> = {
  screens: {},
};
