import type { Context } from '../../context';
import type { Api } from '../../http/api';
import formbody from '@fastify/formbody';
import { accountRoutes } from '@porchlight/contract/accounts';
import { HOUR } from '@porchlight/contract/limits';
import { transaction } from '../../database/transaction';
import { html } from '../../html/html';
import { sendPage } from '../../html/page';
import { ApiError, conflict } from '../../http/errors';
import { sharedRateLimit } from '../../http/rate-limit';
import { readInput } from '../../http/read-input';
import { createCodeAttemptLimit } from '../../mail/codes';
import { consumeAccountCode, sendAccountCode } from './account-codes';
import { CONFIRMATION_PAGE_PATH } from './account-mail';
import { getUser } from './user-record';

// The form posts to its own URL, which contains the code. GET changes nothing, because mail scanners follow links.
const PROMPT_PAGE = {
  title: 'Confirm your address',
  content: html`<p>Porchlight will send your home’s alerts to this address.</p><form method="post"><button>Confirm my address</button></form>`,
};

const SUCCESS_PAGE = {
  title: 'Address confirmed',
  content: html`<p>Alerts can now reach you by e-mail. You can close this page and go back to the app.</p>`,
};

export function addConfirmationRoutes({ serve, http }: Api, ctx: Context): void {
  const codeAttemptLimit = createCodeAttemptLimit(ctx);
  const requestLimit = sharedRateLimit(ctx, 'confirmation', { points: 5, period: HOUR });

  async function confirmEmail(code: string, ip: string): Promise<void> {
    await codeAttemptLimit.countFailure(ip, () => transaction(ctx.db, tx => consumeAccountCode(ctx, tx, { purpose: 'emailConfirmation', code })));
  }

  serve(accountRoutes.confirmEmail, ({ body, ip }) => confirmEmail(body.code, ip));

  serve(accountRoutes.requestEmailConfirmation, async ({ caller }) => {
    const user = await getUser(ctx.db, caller.userId);
    if (user.emailVerified)
      throw conflict('already_confirmed', 'Your address is already confirmed');
    await requestLimit.take(user.email);
    await sendAccountCode(ctx, user, { purpose: 'emailConfirmation' });
  });

  http.register(async (pages) => {
    await pages.register(formbody);
    pages.get(CONFIRMATION_PAGE_PATH, {
      schema: { hide: true },
    }, (_request, reply) => sendPage(reply, PROMPT_PAGE));
    pages.post(CONFIRMATION_PAGE_PATH, {
      schema: { hide: true },
    }, async (request, reply) => {
      try {
        await confirmEmail(readInput(accountRoutes.confirmEmail.body, request.query).code, request.ip);
      }
      catch (error) {
        if (!(error instanceof ApiError))
          throw error;
        return sendPage(reply.code(error.status), {
          title: 'That link did not work',
          content: html`<p class="error">${error.message}</p><p>Settings in the app shows whether your address still needs confirming, and can send a new link.</p>`,
        });
      }
      return sendPage(reply, SUCCESS_PAGE);
    });
  });
}
