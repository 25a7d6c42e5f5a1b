import type { Context } from '../../context';
import { lte, sql } from 'drizzle-orm';
import { isoNow } from '../../context';
import { accountCodes, sessions } from './tables';

export async function pruneExpiredSessionsAndCodes(ctx: Context): Promise<void> {
  // better-auth dates sessions by system time, not by `ctx.clock`.
  await ctx.db.delete(sessions).where(lte(sessions.expiresAt, sql`now()`));
  await ctx.db.delete(accountCodes).where(lte(accountCodes.expiresAt, isoNow(ctx)));
}
