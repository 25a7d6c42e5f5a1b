import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { accountRoutes } from '@porchlight/contract/accounts';
import { HOUR } from '@porchlight/contract/limits';
import { eq } from 'drizzle-orm';
import { found } from '../../http/errors';
import { homes } from '../homes/tables';
import { memberships } from '../members/tables';
import { sendAccountCode } from './account-codes';
import { addConfirmationRoutes } from './confirmation-routes';
import { deleteAccount, listSolelyOwnedHomes } from './delete-account';
import { addEmailChangeRoutes } from './email-change-routes';
import { addPasswordRoutes } from './password-routes';
import { createPasswordVerifier } from './passwords';
import { pruneExpiredSessionsAndCodes } from './prune';
import { createSignIn, createSignUp } from './sign-in';
import { sessions, users } from './tables';
import { getUser, toUserRecord } from './user-record';

export function addAccounts(api: Api, ctx: Context): void {
  const { serve } = api;
  const signUp = createSignUp(ctx);
  const signIn = createSignIn(ctx);
  const verifyPassword = createPasswordVerifier(ctx);

  addConfirmationRoutes(api, ctx);
  addEmailChangeRoutes(api, ctx);
  addPasswordRoutes(api, ctx);
  ctx.repeat(HOUR, () => pruneExpiredSessionsAndCodes(ctx));

  serve(accountRoutes.signUp, async ({ body, ip }) => {
    const session = await signUp(body, ip);
    // The account exists by now, and the user can request another code.
    await sendAccountCode(ctx, session.user, { purpose: 'emailConfirmation' }).catch(err => ctx.log.error({ err }, 'Failed to enqueue the confirmation mail'));
    return session;
  });

  serve(accountRoutes.signIn, async ({ body, ip }) => (await signIn(body, ip)).session);

  serve(accountRoutes.signOut, async ({ caller: { sessionId } }) => {
    await ctx.db.delete(sessions).where(eq(sessions.id, sessionId));
    await ctx.bus.publish('accessEnded', { sessionId });
  });

  serve(accountRoutes.read, async ({ caller: { userId } }) => {
    const [user, ownHomes] = await Promise.all([
      getUser(ctx.db, userId),
      ctx.db
        .select({ id: homes.id, name: homes.name, role: memberships.role })
        .from(memberships)
        .innerJoin(homes, eq(homes.id, memberships.homeId))
        .where(eq(memberships.userId, userId))
        .orderBy(memberships.joinedAt),
    ]);
    return {
      user: toUserRecord(user),
      homes: ownHomes,
    };
  });

  serve(accountRoutes.changeProfile, async ({ caller, body }) => {
    const rows = await ctx.db.update(users).set({ name: body.displayName }).where(eq(users.id, caller.userId)).returning();
    return toUserRecord(found(rows, 'Account'));
  });

  serve(accountRoutes.previewDeletion, async ({ caller }) => ({ homes: await listSolelyOwnedHomes(ctx.db, caller.userId) }));

  serve(accountRoutes.remove, async ({ caller, body }) => {
    await verifyPassword(caller.userId, body.password);
    await deleteAccount(ctx, caller.userId);
  });
}
