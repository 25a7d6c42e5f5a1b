import type { TokenStore } from '@/lib/services';

const KEY = 'porchlight.token';

/** expo-secure-store does not run in a browser. */
export const browserTokenStore: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async token => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
