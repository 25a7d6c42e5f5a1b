import type { Context } from '../../context';
import { and, eq, gt, sql } from 'drizzle-orm';
import { isoNow } from '../../context';
import { ApiError } from '../../http/errors';
import { createInvalidCodeError, hashCode } from '../../mail/codes';
import { users } from '../accounts/tables';
import { getUser } from '../accounts/user-record';
import { editHome } from '../homes/home-change';
import { memberships } from './tables';

/** Only a count, because the user may not have confirmed that the address is theirs. */
export async function countPendingInvitations(ctx: Context, userId: string): Promise<number> {
  const { email } = await getUser(ctx.db, userId);
  return ctx.db.$count(memberships, and(eq(memberships.invitedEmail, email), gt(memberships.expiresAt, isoNow(ctx))));
}

/** `code` alone authorises this, so the account's address may differ from the invited one. */
export async function acceptInvitation(ctx: Context, userId: string, code: string): Promise<{ homeId: string; homeName: string }> {
  const matchesCode = and(eq(memberships.codeHash, hashCode(ctx, code)), gt(memberships.expiresAt, isoNow(ctx)));
  const [invitation] = await ctx.db.select().from(memberships).where(matchesCode);
  if (!invitation)
    throw createInvalidCodeError();
  const { homeId } = invitation;
  const isInHome = eq(memberships.homeId, homeId);

  return editHome(ctx, homeId, async ({ tx, home, afterCommit }) => {
    if (await tx.$count(memberships, and(isInHome, eq(memberships.userId, userId))))
      throw new ApiError(409, { code: 'already_member', message: 'You are already in that home', field: 'code' });

    // Matched again under the home's lock, because a concurrent request may have used or replaced the code.
    const { rowCount } = await tx
      .update(memberships)
      .set({
        userId,
        joinedAt: sql`now()`,
        invitedEmail: null,
        invitedBy: null,
        codeHash: null,
        expiresAt: null,
      })
      .where(matchesCode);
    if (!rowCount)
      throw createInvalidCodeError();

    const { email } = await getUser(tx, userId);
    if (email === invitation.invitedEmail)
      await tx.update(users).set({ emailVerified: true }).where(eq(users.id, userId));
    // A second invitation to the account's own address would let the member return after being removed.
    await tx.delete(memberships).where(and(isInHome, eq(memberships.invitedEmail, email)));

    afterCommit.push(() => ctx.bus.publish('admitted', { userId, homeId }));
    return { homeId, homeName: home.name };
  });
}
