import type { Feature } from '@/navigation/feature';

export type SettingsParams = {
  HomeSettings: undefined;
};

export const settingsFeature: Feature<SettingsParams> = {
  screens: {},
};
