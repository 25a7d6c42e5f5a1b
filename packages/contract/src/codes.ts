// Single-use codes that the server sends by e-mail.
import * as z from 'zod';
import { DAY, HOUR } from './limits';

/** Crockford base 32. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 10;

/** In milliseconds, by purpose. */
export const CODE_LIFETIMES = {
  passwordReset: HOUR,
  emailConfirmation: DAY,
  emailChange: HOUR,
  invitation: 7 * DAY,
} as const;
export type CodePurpose = keyof typeof CODE_LIFETIMES;

const MISSING_CODE = 'Enter the code from the e-mail';
const MALFORMED_CODE = `The code has ${CODE_LENGTH} letters and digits`;

/** Accepts any case and separators, O for 0, I or L for 1, and the whole link that contains the code. */
export const codeInput = z
  .string(MISSING_CODE)
  .max(500, { error: MALFORMED_CODE, abort: true })
  .overwrite(text => /[?&]code=([\w-]+)/.exec(text)?.[1] ?? text)
  .overwrite(text => text.toUpperCase().replace(/[^0-9A-Z]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1'))
  .min(1, { error: MISSING_CODE, abort: true })
  .length(CODE_LENGTH, MALFORMED_CODE);

export function formatCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}
