import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from '@/create-app';
import { configuredServerUrl } from '@/lib/configured-server-url';
import { secureTokenStore } from '@/lib/secure-token-store';
import { browserTokenStore } from './browser-token-store';
import { localPushService } from './local-push-service';
import './global.css';

const inBrowser = Platform.OS === 'web';
// Browser tests export the app once, and point each page at a server of its own.
const { PORCHLIGHT_SERVER_URL } = globalThis as { PORCHLIGHT_SERVER_URL?: string };

if (inBrowser) {
  void import('barcode-detector').then(({ prepareZXingModule }) => prepareZXingModule({
    overrides: {
      locateFile: (file: string) => `/${file}`,
    },
  }));
}

registerRootComponent(createApp({
  serverUrl: PORCHLIGHT_SERVER_URL ?? configuredServerUrl(),
  tokenStore: inBrowser ? browserTokenStore : secureTokenStore,
  push: localPushService,
}));
