import { expect, it } from 'vitest';
import { startSuiteStack } from '../support/suite-stack';

const stack = await startSuiteStack();

it('links to the app\'s screen with the code', async () => {
  const response = await fetch(`${stack.url}/open/invitation?code=abcde12345`);
  expect(await response.text()).toContain('href="porchlight://invitation?code=ABCDE-12345"');
});

it('omits a malformed code from the page', async () => {
  const response = await fetch(`${stack.url}/open/reset-password?code=${encodeURIComponent('"><b>Call this number</b>')}`);
  const page = await response.text();
  expect(page).toContain('href="porchlight://reset-password"');
  expect(page).not.toMatch(/call ?this/i);
});

it('forbids scripts, framing, caching and referrers', async () => {
  const { headers } = await fetch(`${stack.url}/open/invitation`);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-security-policy': expect.stringMatching(/^default-src 'none'; .*frame-ancestors 'none'; form-action 'self'$/),
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
  });
});
