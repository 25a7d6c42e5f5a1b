import * as z from 'zod';

const httpUrl = z.url({ protocol: /^https?$/, error: 'Set it to an http or https URL' });
const clientSecret = z.string().regex(/^[\w-]{32,}$/, 'Use at least 32 random letters and digits, such as the output of `openssl rand -hex 32`');

const KEY_FILE_ERROR = 'Set it to the contents of the service account\'s JSON key file';
const serviceAccountKey = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    }
    catch {
      context.addIssue(KEY_FILE_ERROR);
      return z.NEVER;
    }
  })
  .pipe(z.object({
    client_email: z.string(KEY_FILE_ERROR),
    private_key: z.string(KEY_FILE_ERROR).startsWith('-----BEGIN PRIVATE KEY-----\n', KEY_FILE_ERROR),
    token_uri: z.url(KEY_FILE_ERROR),
  }, KEY_FILE_ERROR));
export type ServiceAccountKey = z.infer<typeof serviceAccountKey>;

export const linkSettings = {
  ALEXA_CLIENT_SECRET: clientSecret.optional(),
  ALEXA_VENDOR_ID: z.string().optional(),
  ALEXA_LINK_URL: httpUrl.optional(),
  ALEXA_EVENTS_CLIENT_ID: z.string().optional(),
  ALEXA_EVENTS_CLIENT_SECRET: z.string().optional(),
  ALEXA_REDIRECT_URI: httpUrl.optional(),
  ALEXA_TOKEN_URL: httpUrl.default('https://api.amazon.com/auth/o2/token'),
  ALEXA_GATEWAY_URL_NA: httpUrl.default('https://api.amazonalexa.com/v3/events'),
  ALEXA_GATEWAY_URL_EU: httpUrl.default('https://api.eu.amazonalexa.com/v3/events'),
  ALEXA_GATEWAY_URL_FE: httpUrl.default('https://api.fe.amazonalexa.com/v3/events'),

  GOOGLE_HOME_CLIENT_SECRET: clientSecret.optional(),
  GOOGLE_HOME_PROJECT_ID: z.string().optional(),
  GOOGLE_HOME_SERVICE_ACCOUNT_KEY: serviceAccountKey.optional(),
  GOOGLE_HOME_LINK_URL: httpUrl.optional(),
  GOOGLE_HOME_REDIRECT_URI: httpUrl.optional(),
  GOOGLE_HOME_GRAPH_URL: httpUrl.default('https://homegraph.googleapis.com/v1'),

  IFTTT_CLIENT_SECRET: clientSecret.optional(),
  IFTTT_SERVICE_ID: z.string().optional(),
  IFTTT_SERVICE_KEY: z.string().optional(),
  IFTTT_TEST_EMAIL: z.string().toLowerCase().optional(),
  IFTTT_LINK_URL: httpUrl.optional(),
  IFTTT_REDIRECT_URI: httpUrl.optional(),
  IFTTT_REALTIME_URL: httpUrl.default('https://realtime.ifttt.com/v1/notifications'),
};

type SettingName = keyof typeof linkSettings;

const REQUIRED_TOGETHER: SettingName[][] = [
  [
    'ALEXA_CLIENT_SECRET',
    'ALEXA_VENDOR_ID',
    'ALEXA_LINK_URL',
    'ALEXA_EVENTS_CLIENT_ID',
    'ALEXA_EVENTS_CLIENT_SECRET',
  ],
  ['GOOGLE_HOME_CLIENT_SECRET', 'GOOGLE_HOME_PROJECT_ID', 'GOOGLE_HOME_SERVICE_ACCOUNT_KEY'],
  ['IFTTT_CLIENT_SECRET', 'IFTTT_SERVICE_ID', 'IFTTT_SERVICE_KEY'],
];

/** Rejects a partly configured service, which would otherwise stay disabled without any message. */
export function checkLinkSettings(settings: Partial<Record<SettingName, unknown>>, context: z.RefinementCtx): void {
  for (const names of REQUIRED_TOGETHER) {
    const presentName = names.find(name => settings[name]);
    if (!presentName)
      continue;
    for (const missingName of names.filter(name => !settings[name])) {
      context.addIssue({
        code: 'custom',
        path: [missingName],
        message: `Set it too, or unset ${presentName}`,
      });
    }
  }
}
