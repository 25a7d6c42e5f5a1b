import type { Feature } from '@/navigation/feature';
import { NotificationsScreen } from './notifications-screen';

export type NotificationsParams = {
  Notifications: undefined;
};

export const notificationsFeature: Feature<NotificationsParams> = {
  screens: {
    Notifications: { component: NotificationsScreen, access: 'member', path: 'notifications' },
  },
};
