import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import type { AccountCodePurpose, UserRow } from './tables';
import { CODE_LIFETIMES } from '@porchlight/contract/codes';
import { and, eq, gt } from 'drizzle-orm';
import { isoNow } from '../../context';
import { transaction } from '../../database/transaction';
import { found } from '../../http/errors';
import { createInvalidCodeError, generateCode, hashCode } from '../../mail/codes';
import { CODE_MAIL_BUILDERS } from './account-mail';
import { accountCodes, users } from './tables';

/** Mails a new code to `user`, which invalidates their previous code for `purpose`. */
export async function sendAccountCode(ctx: Context, user: Pick<UserRow, 'id' | 'email'>, purpose: AccountCodePurpose): Promise<void> {
  const { code, columns } = generateCode(ctx, purpose);
  const mail = {
    to: user.email,
    ...CODE_MAIL_BUILDERS[purpose](ctx.settings, code),
  };
  await transaction(ctx.db, async (tx) => {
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

/** Deletes the code and returns its user. Any mailed code proves access to the mailbox, so this also confirms the address. */
export async function consumeAccountCode(ctx: Context, tx: Queries, { purpose, code }: { purpose: AccountCodePurpose; code: string }): Promise<UserRow> {
  const [consumed] = await tx
    .delete(accountCodes)
    .where(and(eq(accountCodes.codeHash, hashCode(ctx, code)), eq(accountCodes.purpose, purpose), gt(accountCodes.expiresAt, isoNow(ctx))))
    .returning();
  if (!consumed)
    throw createInvalidCodeError();
  return found(await tx.update(users).set({ emailVerified: true }).where(eq(users.id, consumed.userId)).returning(), 'Account');
}
