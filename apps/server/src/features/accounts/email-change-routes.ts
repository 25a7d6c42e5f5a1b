import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { accountRoutes } from '@porchlight/contract/accounts';
import { HOUR } from '@porchlight/contract/limits';
import { sharedRateLimit } from '../../http/rate-limit';
import { createCodeAttemptLimit } from '../../mail/codes';
import { changeEmail, requestEmailChange } from './change-email';
import { createPasswordVerifier } from './passwords';
import { toUserRecord } from './user-record';

export function addEmailChangeRoutes({ serve }: Api, ctx: Context): void {
  const verifyPassword = createPasswordVerifier(ctx);
  const codeAttemptLimit = createCodeAttemptLimit(ctx);
  const requestLimitByUser = sharedRateLimit(ctx, 'email-change-user', { points: 10, period: HOUR });
  const requestLimitByRecipient = sharedRateLimit(ctx, 'email-change-recipient', { points: 5, period: HOUR });

  serve(accountRoutes.requestEmailChange, async ({ caller, body }) => {
    await verifyPassword(caller.userId, body.password);
    await requestLimitByUser.take(caller.userId);
    await requestLimitByRecipient.take(body.email);
    await requestEmailChange(ctx, caller.userId, body.email);
  });

  serve(accountRoutes.changeEmail, async ({ caller, body, ip }) => toUserRecord(await codeAttemptLimit.countFailure(ip, () => changeEmail(ctx, caller.userId, body))));
}
