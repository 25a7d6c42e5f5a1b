// Carries a sign-in from the password form to the home selection form. The pages use no cookies, so they need no CSRF token.
import type { Service } from '@porchlight/contract/links';
import type { Context } from '../../../context';
import { createHmac } from 'node:crypto';
import { MINUTE } from '@porchlight/contract/limits';
import { jwtVerify, SignJWT } from 'jose';

const TICKET_LIFETIME = 10 * MINUTE;

function deriveKey(ctx: Context): Uint8Array {
  return createHmac('sha256', ctx.settings.AUTH_SECRET).update('sign-in ticket').digest();
}

export function issueTicket(ctx: Context, userId: string, service: Service): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setAudience(service)
    .setExpirationTime(new Date(ctx.clock.now() + TICKET_LIFETIME))
    .sign(deriveKey(ctx));
}

/** Returns the user's id, or undefined for an invalid or expired ticket. */
export function verifyTicket(ctx: Context, ticket: string, service: Service): Promise<string | undefined> {
  return jwtVerify(ticket, deriveKey(ctx), {
    algorithms: ['HS256'],
    audience: service,
    currentDate: new Date(ctx.clock.now()),
  })
    .then(({ payload }) => payload.sub, () => undefined);
}
