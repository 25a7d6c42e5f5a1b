import type { PushService } from '@/lib/services';
import { alertRoutes } from '@porchlight/contract/alerts';
import { Platform } from 'react-native';
import { call } from '@/lib/api/call';
import { onMessage } from '@/lib/realtime/messages';
import { formatInZone } from '@/lib/time';
import { getSnapshot } from '@/stores/home-store';

const token = `local-${Math.random().toString(36).slice(2)}`;
const platform = Platform.OS === 'ios' || Platform.OS === 'android'
  ? Platform.OS
  : 'web';

/** Stands in for a push vendor: it raises notifications from `event:new`, so only while the app is open. */
export const localPushService: PushService = {
  async register() {
    await call(alertRoutes.registerPushToken, {
      body: { token, platform },
    });
    return token;
  },
  onNotification: handler => onMessage('event:new', ({ alert, summary, at }) => {
    const { home } = getSnapshot();
    if (alert && home)
      handler({ title: summary, body: `${home.name}, ${formatInZone(at, home.timeZone, 'D MMM [at] HH:mm')}` });
  }),
};
