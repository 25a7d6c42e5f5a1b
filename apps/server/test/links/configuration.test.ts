import { linkRoutes } from '@porchlight/contract/links';
import { setUpHome } from '@porchlight/dev/homes';
import { describe, expect, it } from 'vitest';
import { readServiceConfigs } from '../../src/features/links/service-config';
import { readSettings } from '../../src/settings';
import { startSuiteStack } from '../support/suite-stack';

const stack = await startSuiteStack({
  env: { IFTTT_CLIENT_SECRET: '', IFTTT_SERVICE_ID: '', IFTTT_SERVICE_KEY: '' },
});

const SECRET = 's'.repeat(32);
const BASE_ENV = {
  DATABASE_URL: 'postgres://localhost/porchlight',
  PUBLIC_URL: 'https://porchlight.example',
  AUTH_SECRET: SECRET,
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'porchlight@example.com',
};

describe('the settings', () => {
  it('name what a partly configured service lacks', () => {
    expect(() => readSettings({ ...BASE_ENV, IFTTT_CLIENT_SECRET: SECRET, IFTTT_SERVICE_ID: 'porchlight' })).toThrow('IFTTT_SERVICE_KEY: Set it too, or unset IFTTT_CLIENT_SECRET.');
  });

  it('reject a path in place of the service account key', () => {
    expect(() => readSettings({ ...BASE_ENV, GOOGLE_HOME_SERVICE_ACCOUNT_KEY: '/etc/key.json' })).toThrow('Set it to the contents of');
  });

  it('derive the vendors\' redirect URIs from their ids', () => {
    const env = {
      ...BASE_ENV,
      ...stack.vendors.env,
      ALEXA_REDIRECT_URI: '',
      GOOGLE_HOME_REDIRECT_URI: '',
      IFTTT_REDIRECT_URI: '',
    };
    expect(Object.values(readServiceConfigs(readSettings(env))).flatMap(config => config.redirectUris)).toEqual([
      'https://pitangui.amazon.com/api/skill/link/STANDIN',
      'https://layla.amazon.com/api/skill/link/STANDIN',
      'https://alexa.amazon.co.jp/api/skill/link/STANDIN',
      'https://oauth-redirect.googleusercontent.com/r/stand-in',
      'https://oauth-redirect-sandbox.googleusercontent.com/r/stand-in',
      'https://ifttt.com/channels/stand_in/authorize',
    ]);
  });

  it('of the dev stack point every vendor URL at the stand-ins', () => {
    const configs = readServiceConfigs(readSettings({
      ...BASE_ENV,
      ...stack.vendors.env,
    }));
    expect(new Set(JSON.stringify(configs, (_key, value) => (value instanceof Map
      ? [...value]
      : value)).match(/https?:\/\/[^/"]+/g))).toEqual(new Set([stack.vendors.url]));
  });
});

describe('a service that is not configured', () => {
  it('is listed without a link URL', async () => {
    const { owner } = await setUpHome(stack);
    expect((await owner.call(linkRoutes.list)).services).toContainEqual({ service: 'ifttt', linkUrl: null, link: null });
  });

  it('cannot start account linking', async () => {
    expect((await fetch(stack.vendors.ifttt.linkUrl)).status).toBe(400);
  });

  it('has no routes', async () => {
    expect((await fetch(`${stack.url}/ifttt/v1/status`)).status).toBe(404);
  });
});
