import type { Access } from '@porchlight/contract/route';
import type { Role } from '@porchlight/contract/values';
import type { Context } from '../../context';
import { Buffer } from 'node:buffer';
import { createHmac, timingSafeEqual } from 'node:crypto';
import { unescape } from 'node:querystring';
import { and, eq, gt, sql } from 'drizzle-orm';
import { prepared } from '../../database/prepared';
import { createUnauthorizedError, forbidden } from '../../http/errors';
import { bearerHeaders, SESSION_RENEWAL } from '../accounts/auth';
import { sessions } from '../accounts/tables';
import { memberships } from '../members/tables';

/** `homeId` is null for a user with no home, and for one who `strayed`: asked for a home that is not theirs. */
export type Caller = { userId: string; sessionId: string; homeId: string | null; role: Role | null; strayed: boolean };
export type Member = Caller & { homeId: string; role: Role };

const findCaller = prepared(db => db
  .select({
    userId: sessions.userId,
    sessionId: sessions.id,
    homeId: memberships.homeId,
    role: memberships.role,
    renewedAt: sessions.updatedAt,
  })
  .from(sessions)
  .leftJoin(memberships, and(
    eq(memberships.userId, sessions.userId),
    sql`${sql.placeholder('homeId')} in ('', ${memberships.homeId}::text)`,
  ))
  .where(and(eq(sessions.token, sql.placeholder('token')), gt(sessions.expiresAt, sql`now()`)))
  .orderBy(memberships.joinedAt));

/** better-auth's token is `value.signature`. Checking it here lets one query find both the session and the membership. */
function verifiedValue(token: string, secret: string): string | null {
  const [value = '', ...rest] = unescape(token).split('.');
  const signature = Buffer.from(rest.join('.'));
  const expected = Buffer.from(createHmac('sha256', secret).update(value).digest('base64'));
  return signature.length === expected.length && timingSafeEqual(signature, expected)
    ? value
    : null;
}

export function requireRole(caller: Caller, role: Role): asserts caller is Member {
  if (!caller.role)
    throw forbidden('not_a_member', caller.strayed ? 'You are not a member of this home' : 'Set up a hub or accept an invitation first');
  if (role === 'owner' && caller.role !== 'owner')
    throw forbidden('owner_only', 'Only an owner of this home can do that');
}

/** The one guard that every route and app socket passes. */
export async function admit(ctx: Context, claim: { token: string; homeId?: string | null }, access: Exclude<Access, 'public'>): Promise<Caller> {
  const token = verifiedValue(claim.token, ctx.settings.AUTH_SECRET);
  const homeId = claim.homeId?.trim().toLowerCase() ?? '';
  const [session] = token
    ? await findCaller(ctx.db).execute({ token, homeId })
    : [];
  if (!session)
    throw createUnauthorizedError();

  // Sessions live by real time, as better-auth dates them.
  if (Date.now() - session.renewedAt.getTime() > SESSION_RENEWAL) {
    await ctx.auth.api.getSession({
      headers: bearerHeaders(claim.token),
    });
  }

  const caller = { ...session, strayed: homeId !== '' && !session.homeId };
  if (access !== 'user')
    requireRole(caller, access);
  return caller;
}
