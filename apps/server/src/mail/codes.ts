import type { CodePurpose } from '@porchlight/contract/codes';
import type { Context } from '../context';
import { createHmac, randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH, CODE_LIFETIMES, formatCode } from '@porchlight/contract/codes';
import { MINUTE } from '@porchlight/contract/limits';
import { isoNow } from '../context';
import { ApiError } from '../http/errors';
import { sharedRateLimit } from '../http/rate-limit';

/**
 * Keyed with AUTH_SECRET, so a database dump is not enough to brute-force a code. `code` is the output of `codeInput`.
 * A code that was generated with a `boundEmail` matches only with the same one.
 */
export function hashCode({ settings }: Context, code: string, boundEmail = ''): string {
  return createHmac('sha256', settings.AUTH_SECRET).update(`mailed code:${code}${boundEmail}`).digest('base64url');
}

/** Returns the formatted `code` to send, and the `columns` to store. */
export function generateCode(ctx: Context, purpose: CodePurpose, boundEmail?: string): { code: string; columns: { codeHash: string; expiresAt: string } } {
  const code = Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
  return {
    code: formatCode(code),
    columns: {
      codeHash: hashCode(ctx, code, boundEmail),
      expiresAt: isoNow(ctx, CODE_LIFETIMES[purpose]),
    },
  };
}

/** Limits failed attempts by client IP address. All instances share one counter. */
export function createCodeAttemptLimit(ctx: Context): ReturnType<typeof sharedRateLimit> {
  return sharedRateLimit(ctx, 'code-attempt', { points: 20, period: 15 * MINUTE });
}

export function createInvalidCodeError(): ApiError {
  return new ApiError(400, { code: 'invalid_code', message: 'That code is wrong, used or too old. Check the latest e-mail, or ask for a new one.', field: 'code' });
}
