// Carries a sign-in from the password form to the home selection form. The pages use no cookies, so they need no CSRF token.
import type { Service } from '@porchlight/contract/links';
import type { Context } from '../../../context';
import type { PasswordVersion } from '../../accounts/password-version';
import { createHmac } from 'node:crypto';
import { MINUTE } from '@porchlight/contract/limits';
import { jwtVerify, SignJWT } from 'jose';
import { isCurrentPassword } from '../../accounts/password-version';

const TICKET_LIFETIME = 10 * MINUTE;

function deriveKey(ctx: Context): Uint8Array {
  return createHmac('sha256', ctx.settings.AUTH_SECRET).update('sign-in ticket').digest();
}

export function issueTicket(ctx: Context, passwordVersion: PasswordVersion, service: Service): Promise<string> {
  return new SignJWT({ passwordVersion })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(service)
    .setExpirationTime(new Date(ctx.clock.now() + TICKET_LIFETIME))
    .sign(deriveKey(ctx));
}

/** Returns undefined if `ticket` is invalid or expired, or if the password has changed since it was issued. */
export async function verifyTicket(ctx: Context, ticket: string, service: Service): Promise<PasswordVersion | undefined> {
  const passwordVersion = await jwtVerify<{ passwordVersion: PasswordVersion }>(ticket, deriveKey(ctx), {
    algorithms: ['HS256'],
    audience: service,
    currentDate: new Date(ctx.clock.now()),
  })
    .then(({ payload }) => payload.passwordVersion, () => undefined);
  return passwordVersion && await isCurrentPassword(ctx.db, passwordVersion)
    ? passwordVersion
    : undefined;
}
