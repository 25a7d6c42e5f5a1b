import type { User } from '@porchlight/contract/accounts';
import type { Context } from '../../context';
import type { PasswordVersion } from './password-version';
import { LIMITS, MINUTE } from '@porchlight/contract/limits';
import { isAPIError } from 'better-auth/api';
import { eq } from 'drizzle-orm';
import { ApiError } from '../../http/errors';
import { sharedRateLimit } from '../../http/rate-limit';
import { bearerHeaders } from './auth';
import { findPasswordVersion, isCurrentPassword } from './password-version';
import { users } from './tables';
import { toUserRecord } from './user-record';

type Login = { email: string; password: string };
export type Session = { token: string; user: User };
type SignInResult = { session: Session; passwordVersion: PasswordVersion };

function sessionOf(answer: { headers: Headers; response: { user: Parameters<typeof toUserRecord>[0] } }): Session {
  const token = answer.headers.get('set-auth-token');
  if (!token)
    throw new Error('No session was opened');
  return {
    token,
    user: toUserRecord(answer.response.user),
  };
}

function createWrongLoginError(): ApiError {
  return new ApiError(401, { code: 'wrong_login', message: 'Wrong e-mail address or password' });
}

async function createSession(ctx: Context, login: Login): Promise<Session> {
  try {
    return sessionOf(await ctx.auth.api.signInEmail({ body: login, returnHeaders: true }));
  }
  catch (error) {
    if (isAPIError(error) && error.statusCode < 500)
      throw createWrongLoginError();
    throw error;
  }
}

export async function closeSession(ctx: Context, { token }: Session): Promise<void> {
  await ctx.auth.api.signOut({
    headers: bearerHeaders(token),
  });
}

/** Not rate-limited: the caller applies its own limit. */
export async function openSession(ctx: Context, login: Login): Promise<SignInResult> {
  const passwordVersion = await findPasswordVersion(ctx.db, login.email);
  const session = await createSession(ctx, login);
  // A reset may have deleted the user's sessions while `login.password` was being verified.
  if (!passwordVersion || !await isCurrentPassword(ctx.db, passwordVersion)) {
    await closeSession(ctx, session);
    throw createWrongLoginError();
  }
  return { session, passwordVersion };
}

export function createSignUp(ctx: Context): (login: Login & { displayName?: string }, ip: string) => Promise<Session> {
  const byIp = sharedRateLimit(ctx, 'sign-up', { points: 200, period: 15 * MINUTE });
  return async ({ email, password, displayName }, ip) => {
    await byIp.take(ip);
    const name = displayName ?? email.slice(0, Math.min(email.indexOf('@'), LIMITS.nameLength));
    try {
      return sessionOf(await ctx.auth.api.signUpEmail({
        body: { email, password, name },
        returnHeaders: true,
      }));
    }
    catch (error) {
      // Asking the table also covers the loser of two sign-ups at once.
      if (isAPIError(error) && await ctx.db.$count(users, eq(users.email, email)))
        throw new ApiError(409, { code: 'email_taken', message: 'That address already has an account. Sign in instead.', field: 'email' });
      throw error;
    }
  };
}

/** Wrong guesses from one place stop long before they could lock the account's owner out from another. */
export function createSignIn(ctx: Context): (login: Login, ip: string) => Promise<SignInResult> {
  const period = 15 * MINUTE;
  const byPair = sharedRateLimit(ctx, 'sign-in', { points: 10, period });
  const byIp = sharedRateLimit(ctx, 'sign-in-ip', { points: 200, period });
  const byEmail = sharedRateLimit(ctx, 'sign-in-email', { points: 50, period });

  return (login, ip) =>
    byPair.countFailure(`${ip} ${login.email}`, () =>
      byIp.countFailure(ip, () =>
        byEmail.countFailure(login.email, () => openSession(ctx, login))));
}
