import * as z from 'zod';
import { checkLinkSettings, linkSettings } from './features/links/settings';

function required(example: string) {
  return { error: `Set it, for example to ${example}` };
}

const list = z.string().default('').transform(text => text.split(/[\s,]+/).filter(Boolean));

const settingsSchema = z.object({
  DATABASE_URL: z.string(required('postgres://user:password@localhost/porchlight')).regex(/^postgres(?:ql)?:\/\//, 'Start it with postgres://'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(required('4000')).int().min(0).max(65_535).default(4000),
  PUBLIC_URL: z.url({
    protocol: /^https?$/,
    ...required('https://porchlight.example.com'),
  }).transform(url => url.replace(/\/+$/, '')),
  /** The prefix of the app's deep links. It always ends with a slash. */
  APP_URL: z.string().regex(/^[a-z][a-z\d+.-]*:\/\//i, 'Start it with a scheme, as in porchlight://').default('porchlight://').transform(url => url.replace(/\/?$/, '/')),
  AUTH_SECRET: z.string(required('the output of `openssl rand -hex 32`')).min(32, 'Use at least 32 random characters, such as the output of `openssl rand -hex 32`'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    ...required('smtps://user:password@mail.example.com'),
  }),
  MAIL_FROM: z.string(required('Porchlight <porchlight@example.com>')).includes('@', 'Give it an e-mail address'),
  LOG_LEVEL: z.string().toLowerCase().pipe(z.enum([
    'debug',
    'info',
    'warn',
    'error',
    'silent',
  ])).default('info'),
  CORS_ORIGINS: list,
  TRUST_PROXY: list,
  RATE_LIMIT_FACTOR: z.coerce.number(required('2')).min(1).max(100_000).default(1),
  ...linkSettings,
}).superRefine(checkLinkSettings);
export type Settings = z.infer<typeof settingsSchema>;

/** Throws one line that names every setting to mend. A blank setting counts as missing. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}.`).join(' '));
  return data;
}
