import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { setTimeout as sleep } from 'node:timers/promises';
import { accountRoutes } from '@porchlight/contract/accounts';
import { HOUR } from '@porchlight/contract/limits';
import { sharedRateLimit } from '../../http/rate-limit';
import { createCodeAttemptLimit } from '../../mail/codes';
import { changePassword, createPasswordVerifier, requestPasswordReset, resetPassword } from './passwords';

/** Longer than storing a code takes, so the response time does not reveal whether the address has an account. */
const RESET_REQUEST_MIN_DURATION_MS = 250;

export function addPasswordRoutes({ serve }: Api, ctx: Context): void {
  const verifyPassword = createPasswordVerifier(ctx);
  const codeAttemptLimit = createCodeAttemptLimit(ctx);
  const changeLimit = sharedRateLimit(ctx, 'password-change', { points: 5, period: HOUR });
  const resetLimitByIp = sharedRateLimit(ctx, 'reset-ip', { points: 30, period: HOUR });
  const resetLimitByEmail = sharedRateLimit(ctx, 'reset-email', { points: 5, period: HOUR });

  serve(accountRoutes.changePassword, async ({ caller, body }) => {
    await verifyPassword(caller.userId, body.password);
    await changeLimit.take(caller.userId);
    await changePassword(ctx, caller, body.newPassword);
  });

  serve(accountRoutes.requestPasswordReset, async ({ body, ip }) => {
    await resetLimitByIp.take(ip);
    await resetLimitByEmail.take(body.email);
    await Promise.all([
      requestPasswordReset(ctx, body.email),
      sleep(RESET_REQUEST_MIN_DURATION_MS),
    ]);
  });

  serve(accountRoutes.resetPassword, ({ body, ip }) => codeAttemptLimit.countFailure(ip, () => resetPassword(ctx, body)));
}
