import type { ComponentType } from 'react';
import type { Services } from '@/lib/services';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { provideServices } from '@/lib/services';
import { restoreSession } from '@/lib/session';
import { applyTheme } from '@/stores/theme-store';
import { App } from './app';

export function createApp(services: Services): ComponentType {
  provideServices(services);
  applyTheme();
  void preventAutoHideAsync();
  void restoreSession();
  return App;
}
