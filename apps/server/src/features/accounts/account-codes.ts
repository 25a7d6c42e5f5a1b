import type { SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import type { AccountCodePurpose, UserRow } from './tables';
import { CODE_LIFETIMES } from '@porchlight/contract/codes';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { isoNow } from '../../context';
import { transaction } from '../../database/transaction';
import { createInvalidCodeError, generateCode, hashCode } from '../../mail/codes';
import { CODE_MAIL_BUILDERS } from './account-mail';
import { accountCodes, users } from './tables';
import { lockUser } from './user-record';

/** With `newEmail`, the code is sent to that address instead of the user's, and is valid only together with it. */
type CodeScope = { purpose: AccountCodePurpose; newEmail?: string };

/** Mails a new code, which invalidates the previous code of `user` for `purpose`. */
export async function sendAccountCode(ctx: Context, user: Pick<UserRow, 'id' | 'email'>, { purpose, newEmail }: CodeScope): Promise<void> {
  const { code, columns } = generateCode(ctx, purpose, newEmail);
  const mail = {
    to: newEmail ?? user.email,
    ...CODE_MAIL_BUILDERS[purpose](ctx.settings, code),
  };
  await transaction(ctx.db, async (tx) => {
    // After a concurrent address change, the previous address must not receive a valid code.
    if ((await lockUser(tx, user.id)).email !== user.email)
      return;
    await tx
      .insert(accountCodes)
      .values({ userId: user.id, purpose, ...columns })
      .onConflictDoUpdate({
        target: [accountCodes.userId, accountCodes.purpose],
        set: columns,
      });
    await ctx.mailQueue.enqueue(tx, mail, { ttl: CODE_LIFETIMES[purpose], key: purpose });
  });
}

export function matchAccountCode(ctx: Context, code: string, { purpose, newEmail }: CodeScope): SQL | undefined {
  return and(eq(accountCodes.codeHash, hashCode(ctx, code, newEmail)), eq(accountCodes.purpose, purpose), gt(accountCodes.expiresAt, isoNow(ctx)));
}

/** Deletes the code and returns its user. Any mailed code proves access to the mailbox, so this also confirms the address. */
export async function consumeAccountCode(ctx: Context, tx: Queries, { purpose, code }: { purpose: AccountCodePurpose; code: string }): Promise<UserRow> {
  const matchesCode = matchAccountCode(ctx, code, { purpose });
  const userIds = tx.select({ userId: accountCodes.userId }).from(accountCodes).where(matchesCode);
  // Other transactions lock the user before the code, so the same order avoids deadlocks.
  const [user] = await tx.update(users).set({ emailVerified: true }).where(inArray(users.id, userIds)).returning();
  const { rowCount } = await tx.delete(accountCodes).where(matchesCode);
  if (!user || !rowCount)
    throw createInvalidCodeError();
  return user;
}
