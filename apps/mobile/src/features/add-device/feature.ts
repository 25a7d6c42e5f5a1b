import type { Feature } from '@/navigation/feature';

export type AddDeviceParams = {
  AddDevice: { replaceDeviceId?: string } | undefined;
};

export const addDeviceFeature: Feature<AddDeviceParams> = {
  screens: {},
};
