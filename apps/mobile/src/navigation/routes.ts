import type { Feature } from './feature';
import type { RootParams, TabParams } from './params';
import type { IconName } from '@/components/ui';
import { accountFeature } from '@/features/account/feature';
import { activityFeature } from '@/features/activity/feature';
import { addDeviceFeature } from '@/features/add-device/feature';
import { authFeature } from '@/features/auth/feature';
import { automationsFeature } from '@/features/automations/feature';
import { devicesFeature } from '@/features/devices/feature';
import { homeFeature } from '@/features/home/feature';
import { hubSetupFeature } from '@/features/hub-setup/feature';
import { linksFeature } from '@/features/links/feature';
import { membersFeature } from '@/features/members/feature';
import { notificationsFeature } from '@/features/notifications/feature';
import { powerFeature } from '@/features/power/feature';
import { roomsFeature } from '@/features/rooms/feature';
import { scenesFeature } from '@/features/scenes/feature';
import { settingsFeature } from '@/features/settings/feature';

export const SCREENS: Feature<RootParams>['screens'] = {
  ...authFeature.screens,
  ...hubSetupFeature.screens,
  ...addDeviceFeature.screens,
  ...roomsFeature.screens,
  ...devicesFeature.screens,
  ...scenesFeature.screens,
  ...automationsFeature.screens,
  ...notificationsFeature.screens,
  ...powerFeature.screens,
  ...settingsFeature.screens,
  ...membersFeature.screens,
  ...accountFeature.screens,
  ...linksFeature.screens,
};

type Tab = { component: Feature<object>['tab']; path: string; icon: IconName; selectedIcon: IconName; ownersOnly?: boolean };

export const TABS: Record<keyof TabParams, Tab> = {
  Home: {
    component: homeFeature.tab,
    path: '',
    icon: 'home-variant-outline',
    selectedIcon: 'home-variant',
  },
  Scenes: {
    component: scenesFeature.tab,
    path: 'scenes',
    icon: 'palette-outline',
    selectedIcon: 'palette',
  },
  Automations: {
    component: automationsFeature.tab,
    path: 'automations',
    icon: 'clock-outline',
    selectedIcon: 'clock',
    ownersOnly: true,
  },
  Activity: {
    component: activityFeature.tab,
    path: 'activity',
    icon: 'timeline-text-outline',
    selectedIcon: 'timeline-text',
  },
  Settings: {
    component: settingsFeature.tab,
    path: 'settings',
    icon: 'cog-outline',
    selectedIcon: 'cog',
  },
};
