import type { Feature } from '@/navigation/feature';

export type DevicesParams = {
  DeviceDetail: { deviceId: string };
};

export const devicesFeature: Feature<DevicesParams> = {
  screens: {},
};
