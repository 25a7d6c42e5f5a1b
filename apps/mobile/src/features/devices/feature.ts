import type { Feature } from '@/navigation/feature';
import { DeviceDetailScreen } from './device-detail-screen';

export type DevicesParams = {
  DeviceDetail: { deviceId: string };
};

export const devicesFeature: Feature<DevicesParams> = {
  screens: {
    DeviceDetail: { component: DeviceDetailScreen, access: 'member', path: 'devices/:deviceId' },
  },
};
