import type { Feature } from '@/navigation/feature';

export type NotificationsParams = {
  Notifications: undefined;
};

export const notificationsFeature: Feature<NotificationsParams> = {
  screens: {},
};
