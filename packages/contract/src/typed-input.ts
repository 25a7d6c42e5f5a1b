// What people type, read the way they type it. The app's forms and the server share these.
import * as z from 'zod';
import { LIMITS } from './limits';

// PostgreSQL cannot store NUL or half a surrogate pair, and nobody means to type a control code.
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/u;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

/** Converts full-width characters to ASCII, and removes the invisible formatting characters of pasted text. */
function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(/\p{Cf}/gu, '').trim();
}

export const nameInput = z
  .string('Enter a name')
  .max(1000, { error: `Use at most ${LIMITS.nameLength} characters`, abort: true })
  .overwrite(text => text.normalize('NFC').replace(/[\s\u200B]+/g, ' ').trim())
  .min(1, { error: 'Enter a name', abort: true })
  .refine(text => VISIBLE_CHARACTER.test(text), 'Enter a name')
  .refine(text => [...text].length <= LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters`)
  .refine(text => !UNPRINTABLE.test(text), 'Remove the unprintable characters');

export const emailInput = z
  .string('Enter an e-mail address')
  .overwrite(normalizeText)
  .toLowerCase()
  .min(1, 'Enter an e-mail address')
  .max(254, 'An e-mail address has at most 254 characters')
  .pipe(z.email('Enter an address like name@example.com'));

export const passwordInput = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(LIMITS.passwordMax, `Use at most ${LIMITS.passwordMax} characters`);

export const newPasswordInput = z
  .string('Choose a password')
  .min(LIMITS.passwordMin, `Use at least ${LIMITS.passwordMin} characters`)
  .max(LIMITS.passwordMax, `Use at most ${LIMITS.passwordMax} characters`);

/** Crockford base 32, in any case and grouping, with its look-alike letters. */
export const hubIdInput = z
  .string('Enter the hub ID')
  .overwrite(text => normalizeText(text).toUpperCase().replace(/^HUB ID:|[\s\-._\u2010-\u2015]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1'))
  .length(12, { error: 'A hub ID has 12 letters and digits', abort: true })
  .regex(/^[0-9A-Z]+$/, 'A hub ID has only letters and digits');

/** As printed on the hub's label, and as its QR code holds it. */
export function formatHubId(id: string): string {
  return `${id.slice(0, 4)}-${id.slice(4, 8)}-${id.slice(8)}`;
}

function readDecimal(text: string): number {
  const clean = normalizeText(text).replace(/^[\u2212\u2013-]\s*/, '-').replace(',', '.');
  return /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)$/.test(clean)
    ? Number(clean)
    : Number.NaN;
}

function numberInput(range: { min: number; max: number; error: string }, read = readDecimal) {
  const { min, max, error } = range;
  return z
    .union([
      z.number(),
      z.string().max(40, error),
    ], error)
    .transform(value => (typeof value === 'number'
      ? value
      : read(value)))
    .pipe(z.number(error).min(min, error).max(max, error));
}

/** Reads `52,37`, `52.37° N` or `4.9 W`. `hemispheres` is the positive letter, then the negative. */
function degreesReader(hemispheres: 'NS' | 'EW') {
  return (text: string): number => {
    const bare = text.toUpperCase().replace(/[°º]/, '').trim();
    const side = [...hemispheres].findIndex(letter => bare.endsWith(letter));
    if (side < 0)
      return readDecimal(bare);
    const degrees = readDecimal(bare.slice(0, -1));
    return degrees < 0
      ? Number.NaN
      : degrees * (side === 0
        ? 1
        : -1);
  };
}

export const latitudeInput = numberInput({ min: -90, max: 90, error: 'Enter a latitude from -90 to 90, like 52.37' }, degreesReader('NS'));
export const longitudeInput = numberInput({ min: -180, max: 180, error: 'Enter a longitude from -180 to 180, like 4.90' }, degreesReader('EW'));
export const tariffInput = numberInput(
  { min: 0, max: 100_000, error: 'Enter the price of one kWh as a number, like 0.30' },
  text => readDecimal(text.replace(/\p{Sc}/u, '')),
);

export const currencyInput = z.string().trim().toUpperCase().regex(/^[A-Z]{3}$/, 'Enter a three-letter currency code, like EUR');

/** Converts `7:30`, `7.30`, `7h30` or `0730` to `07:30`. Returns other text unchanged. */
function normalizeClockTime(text: string): string {
  const [, hours, minutes] = /^(\d{1,2})(?:\s*[:.,h]\s*|\s*)(\d{2})$/i.exec(normalizeText(text)) ?? [];
  return hours
    ? `${hours.padStart(2, '0')}:${minutes}`
    : text;
}

export const clockTimeInput = z
  .string('Choose a time')
  .overwrite(normalizeClockTime)
  .regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/, 'Enter a 24-hour time, like 07:30');

// Intl also accepts these legacy IDs, which are ambiguous (it reads BST as Bangladesh) and which Temporal rejects.
const LEGACY_ZONE_ID = /^(?:(?!UTC|GMT)[A-Z]{3}$|SystemV\/|US\/Pacific-New|Canada\/East-Saskatchewan)/i;

function resolveTimeZone(text: string): string {
  const typed = normalizeText(text).replace(/\s*\/\s*/g, '/').replace(/\s+/g, '_');
  if (LEGACY_ZONE_ID.test(typed))
    return '';
  try {
    const known = new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions().timeZone;
    // Intl answers Asia/Kolkata with its older name, so a renamed zone keeps the name that was given.
    return known.toLowerCase() === typed.toLowerCase() || known === 'UTC'
      ? known
      : typed.replace(/[a-z]{3,}/gi, word => word.charAt(0).toUpperCase() + word.slice(1).toLowerCase());
  }
  catch {
    return '';
  }
}

const UNKNOWN_ZONE = 'Choose a time zone, like Europe/Amsterdam';

export const timeZoneInput = z
  .string(UNKNOWN_ZONE)
  .max(64, { error: UNKNOWN_ZONE, abort: true })
  .overwrite(resolveTimeZone)
  .regex(/^[A-Z]/, UNKNOWN_ZONE);
