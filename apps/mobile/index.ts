import { registerRootComponent } from 'expo';
import { createApp } from '@/create-app';
import { configuredServerUrl } from '@/lib/configured-server-url';
import { secureTokenStore } from '@/lib/secure-token-store';
import './src/global.css';

registerRootComponent(createApp({
  serverUrl: configuredServerUrl(),
  tokenStore: secureTokenStore,
}));
