import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { alertRoutes } from '@porchlight/contract/alerts';
import { MINUTE } from '@porchlight/contract/limits';
import { sharedRateLimit } from '../../http/rate-limit';
import { getAlertSettings, updateAlertOptions, updateNotifyPref } from './alert-settings';
import { raiseAlerts } from './raise-alerts';
import { registerPushToken } from './register-push-token';
import { sendTestAlert } from './send-test-alert';
import { watchHubOutages } from './watch-hub-outages';

export function addAlerts({ serve }: Api, ctx: Context): void {
  const testAlertLimit = sharedRateLimit(ctx, 'test-alert', { points: 5, period: 15 * MINUTE });

  serve(alertRoutes.readSettings, ({ caller }) => getAlertSettings(ctx.db, caller));
  serve(alertRoutes.changeSettings, ({ caller, body }) => updateAlertOptions(ctx.db, caller, body));
  serve(alertRoutes.changeNotifyPref, ({ caller, params, body }) => updateNotifyPref(ctx.db, caller, { ...body, deviceId: params.id }));
  serve(alertRoutes.sendTest, async ({ caller }) => {
    await testAlertLimit.take(caller.userId);
    return sendTestAlert(ctx, caller);
  });
  serve(alertRoutes.registerPushToken, async ({ caller, body }) => {
    await registerPushToken(ctx.db, caller.sessionId, body);
    return { ...body, userId: caller.userId };
  });

  ctx.observers.push(change => raiseAlerts(ctx, change));
  watchHubOutages(ctx);
}
