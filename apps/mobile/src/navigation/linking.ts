import type { LinkingOptions } from '@react-navigation/native';
import type { RootParams } from './params';
import { createURL } from 'expo-linking';
import { SCREENS, TABS } from './routes';

function pathsOf(routes: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
}

export const linking: LinkingOptions<RootParams> = {
  prefixes: [
    createURL(''),
  ],
  config: {
    screens: {
      ...pathsOf(SCREENS),
      Tabs: {
        screens: pathsOf(TABS),
      },
    },
  },
};
