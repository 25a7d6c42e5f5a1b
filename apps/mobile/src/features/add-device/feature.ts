import type { Feature } from '@/navigation/feature';
import { AddDeviceScreen } from './add-device-screen';

export type AddDeviceParams = {
  AddDevice: { replaceDeviceId?: string } | undefined;
};

export const addDeviceFeature: Feature<AddDeviceParams> = {
  screens: {
    AddDevice: { component: AddDeviceScreen, access: 'owner', path: 'add-device' },
  },
};
