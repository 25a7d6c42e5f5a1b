import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AccountParams } from '@/features/account/feature';
import type { AddDeviceParams } from '@/features/add-device/feature';
import type { AuthParams } from '@/features/auth/feature';
import type { AutomationsParams } from '@/features/automations/feature';
import type { DevicesParams } from '@/features/devices/feature';
import type { HubSetupParams } from '@/features/hub-setup/feature';
import type { LinksParams } from '@/features/links/feature';
import type { MembersParams } from '@/features/members/feature';
import type { NotificationsParams } from '@/features/notifications/feature';
import type { PowerParams } from '@/features/power/feature';
import type { RoomsParams } from '@/features/rooms/feature';
import type { ScenesParams } from '@/features/scenes/feature';
import type { SettingsParams } from '@/features/settings/feature';

export type TabParams = Record<'Home' | 'Scenes' | 'Automations' | 'Activity' | 'Settings', undefined>;

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined }
  & AccountParams
  & AddDeviceParams
  & AuthParams
  & AutomationsParams
  & DevicesParams
  & HubSetupParams
  & LinksParams
  & MembersParams
  & NotificationsParams
  & PowerParams
  & RoomsParams
  & ScenesParams
  & SettingsParams;
