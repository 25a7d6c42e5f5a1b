import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { accountRoutes } from '@porchlight/contract/accounts';
import { eq } from 'drizzle-orm';
import { found } from '../../http/errors';
import { homes } from '../homes/tables';
import { memberships } from '../members/tables';
import { createSignIn, createSignUp } from './sign-in';
import { sessions, users } from './tables';
import { userRecord } from './user-record';

export function addAccounts({ serve }: Api, ctx: Context): void {
  const signUp = createSignUp(ctx);
  const signIn = createSignIn(ctx);

  serve(accountRoutes.signUp, ({ body, ip }) => signUp(body, ip));
  serve(accountRoutes.signIn, ({ body, ip }) => signIn(body, ip));

  serve(accountRoutes.signOut, async ({ caller: { sessionId } }) => {
    await ctx.db.delete(sessions).where(eq(sessions.id, sessionId));
    await ctx.bus.publish('accessEnded', { sessionId });
  });

  serve(accountRoutes.read, async ({ caller: { userId } }) => {
    const [user, ownHomes] = await Promise.all([
      ctx.db.select().from(users).where(eq(users.id, userId)),
      ctx.db
        .select({ id: homes.id, name: homes.name, role: memberships.role })
        .from(memberships)
        .innerJoin(homes, eq(homes.id, memberships.homeId))
        .where(eq(memberships.userId, userId))
        .orderBy(memberships.joinedAt),
    ]);
    return {
      user: userRecord(found(user, 'Account')),
      homes: ownHomes,
    };
  });
}
