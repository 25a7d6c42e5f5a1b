import type { Feature } from '@/navigation/feature';
import { HomeSettingsScreen } from './home-settings-screen';
import { HubScreen } from './hub-screen';
import { SettingsScreen } from './settings-screen';
import { TariffScreen } from './tariff-screen';

export type SettingsParams = {
  HomeSettings: undefined;
  Hub: undefined;
  Tariff: undefined;
};

export const settingsFeature: Feature<SettingsParams> = {
  tab: SettingsScreen,
  screens: {
    HomeSettings: { component: HomeSettingsScreen, access: 'owner', path: 'home-settings' },
    Hub: { component: HubScreen, access: 'owner', path: 'hub' },
    Tariff: { component: TariffScreen, access: 'owner', path: 'tariff' },
  },
};
