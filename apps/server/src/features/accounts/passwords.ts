import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import type { Caller } from '../access/admit';
import type { Session } from './sign-in';
import { MINUTE } from '@porchlight/contract/limits';
import { hashPassword, verifyPassword } from 'better-auth/crypto';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { transaction } from '../../database/transaction';
import { ApiError, createUnauthorizedError } from '../../http/errors';
import { sharedRateLimit } from '../../http/rate-limit';
import { consumeAccountCode, sendAccountCode } from './account-codes';
import { PASSWORD_CHANGED_MAIL, PASSWORD_RESET_MAIL } from './account-mail';
import { openSession } from './sign-in';
import { accountCodes, credentials, sessions, users } from './tables';
import { lockUser } from './user-record';

type PasswordUpdate = { userId: string; passwordHash: string; exceptSessionId?: string };

/** Returns a rate-limited check of a signed-in user's password. It throws 403, because the app signs out on 401. */
export function createPasswordVerifier(ctx: Context): (userId: string, password: string) => Promise<void> {
  const attemptLimit = sharedRateLimit(ctx, 'password-attempt', { points: 10, period: 15 * MINUTE });
  return (userId, password) => attemptLimit.countFailure(userId, async () => {
    const [credential] = await ctx.db.select({ hash: credentials.password }).from(credentials).where(eq(credentials.userId, userId));
    if (!credential?.hash || !await verifyPassword({ hash: credential.hash, password }))
      throw new ApiError(403, { code: 'wrong_password', message: 'That is not your current password', field: 'password' });
  });
}

/** Stores `passwordHash`, invalidates the reset and address change codes, and deletes the sessions. Returns the deleted sessions. */
async function storePassword(tx: Queries, { userId, passwordHash, exceptSessionId }: PasswordUpdate): Promise<{ sessionId: string }[]> {
  await tx.delete(accountCodes).where(and(eq(accountCodes.userId, userId), inArray(accountCodes.purpose, ['passwordReset', 'emailChange'])));
  await tx.update(credentials).set({ password: passwordHash, updatedAt: sql`now()` }).where(eq(credentials.userId, userId));
  return tx
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), exceptSessionId
      ? ne(sessions.id, exceptSessionId)
      : undefined))
    .returning({ sessionId: sessions.id });
}

export async function changePassword(ctx: Context, caller: Caller, newPassword: string): Promise<void> {
  const passwordHash = await hashPassword(newPassword);
  const revokedSessions = await transaction(ctx.db, async (tx) => {
    // The lock waits for a reset in progress, which deletes the caller's session.
    const user = await lockUser(tx, caller.userId);
    if (!await tx.$count(sessions, eq(sessions.id, caller.sessionId)))
      throw createUnauthorizedError();
    await ctx.mailQueue.enqueue(tx, { to: user.email, ...PASSWORD_CHANGED_MAIL });
    return storePassword(tx, { userId: user.id, passwordHash, exceptSessionId: caller.sessionId });
  });
  await Promise.all(revokedSessions.map(session => ctx.bus.publish('accessEnded', session)));
}

/** Does nothing for an `email` without an account. */
export async function requestPasswordReset(ctx: Context, email: string): Promise<void> {
  const [user] = await ctx.db.select().from(users).where(eq(users.email, email));
  if (user)
    await sendAccountCode(ctx, user, { purpose: 'passwordReset' });
}

export async function resetPassword(ctx: Context, { code, password }: { code: string; password: string }): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const { id: userId, email } = await transaction(ctx.db, async (tx) => {
    const user = await consumeAccountCode(ctx, tx, { purpose: 'passwordReset', code });
    await storePassword(tx, { userId: user.id, passwordHash });
    for (const revokeAccess of ctx.passwordResetObservers)
      await revokeAccess(tx, user.id);
    await ctx.mailQueue.enqueue(tx, { to: user.email, ...PASSWORD_RESET_MAIL });
    return user;
  });
  await ctx.bus.publish('accessEnded', { userId });
  return (await openSession(ctx, { email, password })).session;
}
