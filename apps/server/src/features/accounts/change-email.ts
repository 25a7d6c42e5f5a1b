import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import type { UserRow } from './tables';
import { and, eq, inArray } from 'drizzle-orm';
import pg from 'pg';
import { transaction } from '../../database/transaction';
import { ApiError, found } from '../../http/errors';
import { createInvalidCodeError } from '../../mail/codes';
import { memberships } from '../members/tables';
import { matchAccountCode, sendAccountCode } from './account-codes';
import { EMAIL_CHANGED_MAIL } from './account-mail';
import { accountCodes, users } from './tables';
import { getUser, lockUser, selectHomeIds } from './user-record';

function createEmailTakenError(): ApiError {
  return new ApiError(409, { code: 'email_taken', message: 'Another account already uses that address', field: 'email' });
}

export async function requestEmailChange(ctx: Context, userId: string, newEmail: string): Promise<void> {
  const user = await getUser(ctx.db, userId);
  if (newEmail === user.email)
    throw new ApiError(409, { code: 'email_unchanged', message: 'That is already your address', field: 'email' });
  if (await ctx.db.$count(users, eq(users.email, newEmail)))
    throw createEmailTakenError();
  await sendAccountCode(ctx, user, { purpose: 'emailChange', newEmail });
}

async function storeEmail(tx: Queries, userId: string, email: string): Promise<UserRow> {
  try {
    return found(await tx.update(users).set({ email, emailVerified: true }).where(eq(users.id, userId)).returning(), 'Account');
  }
  catch (error) {
    if (error instanceof Error && error.cause instanceof pg.DatabaseError && error.cause.constraint === 'users_email_unique')
      throw createEmailTakenError();
    throw error;
  }
}

export function changeEmail(ctx: Context, userId: string, { email, code }: { email: string; code: string }): Promise<UserRow> {
  return transaction(ctx.db, async (tx) => {
    const previous = await lockUser(tx, userId);
    const isOwnCode = eq(accountCodes.userId, userId);
    if (!await tx.$count(accountCodes, and(isOwnCode, matchAccountCode(ctx, code, { purpose: 'emailChange', newEmail: email }))))
      throw createInvalidCodeError();

    // The user's other codes were sent to the previous address.
    await tx.delete(accountCodes).where(isOwnCode);
    // An invitation to a member's own address would let them return after being removed.
    await tx.delete(memberships).where(and(eq(memberships.invitedEmail, email), inArray(memberships.homeId, selectHomeIds(tx, userId))));
    // An unconfirmed address may belong to someone else.
    if (previous.emailVerified)
      await ctx.mailQueue.enqueue(tx, { to: previous.email, ...EMAIL_CHANGED_MAIL });
    return storeEmail(tx, userId, email);
  });
}
