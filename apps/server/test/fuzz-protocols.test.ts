// The routes that the OpenAPI document leaves out: vendor protocols, OAuth and the pages of mailed links.
import { linkAccount } from '@porchlight/dev/vendors/link-account';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createOAuthRequests, getRedirectQuery, PKCE_QUERY, VERIFIER } from './links/oauth-requests';
import { setUpHomeWithReferences } from './support/home-with-references';
import { createInvalidValueArbitrary, createMutationArbitrary } from './support/invalid-values';
import { startSuiteStack } from './support/suite-stack';

const stack = await startSuiteStack();

async function setUpLink(service) {
  const home = await setUpHomeWithReferences(stack);
  return { ...home, account: await linkAccount(stack.vendors[service], home.owner) };
}

function postJson(path, { accessToken }, body) {
  return fetch(stack.url + path, {
    method: 'POST',
    headers: { 'authorization': `Bearer ${accessToken}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

function encodeForm(fields) {
  return new URLSearchParams(Object.entries(fields ?? {}).map(([name, value]) => [
    name,
    typeof value === 'string'
      ? value
      : JSON.stringify(value),
  ]));
}

function postForm(url, fields) {
  return fetch(url, {
    method: 'POST',
    redirect: 'manual',
    body: encodeForm(fields),
  });
}

/** Alexa's protocol reports a server error as INTERNAL_ERROR with status 200. */
function expectNoServerError(template, sendRequest) {
  return fc.assert(fc.asyncProperty(createMutationArbitrary(template, createInvalidValueArbitrary(['alexa'])), async (input) => {
    const response = await sendRequest(input);
    expect(response.status).toBeLessThan(500);
    expect(await response.text()).not.toContain('INTERNAL_ERROR');
  }), {
    seed: 1,
    numRuns: 150,
    unbiased: true,
    endOnFailure: true,
  });
}

it.each([
  ['alexa', '/alexa/directives'],
  ['google', '/google/fulfillment'],
])('answers mutated %s requests without a server error', async (service, path) => {
  const { account, devices } = await setUpLink(service);
  await stack.vendors[service].sendCommand(account, { id: devices.Lamp.id, action: 'brightness', brightness: 40 });
  const recordedRequests = account.messages.flatMap(message => message.request ?? []);
  expect(recordedRequests.length).toBeGreaterThan(1);
  for (const request of recordedRequests)
    await expectNoServerError(request, body => postJson(path, account, body));
});

it.each(['triggers/alert_raised', 'actions/set_mode'])('answers an arbitrary IFTTT body at %s without a server error', async (path) => {
  const { account } = await setUpLink('ifttt');
  await expectNoServerError({}, body => postJson(`/ifttt/v1/${path}`, account, body));
});

it.each(['authorization_code', 'refresh_token'])('answers mutated token requests of grant type %s without a server error', async (grantType) => {
  const { account } = await setUpLink('google');
  const fields = {
    grant_type: grantType,
    client_id: 'google',
    client_secret: stack.settings.GOOGLE_HOME_CLIENT_SECRET,
    redirect_uri: stack.settings.GOOGLE_HOME_REDIRECT_URI,
    code: 'unknown',
    refresh_token: account.refreshToken,
  };
  await expectNoServerError(fields, mutated => postForm(`${stack.url}/oauth/token`, mutated));
});

it('answers mutated authorization requests without a server error', async () => {
  const consentPage = await fetch(stack.vendors.alexa.linkUrl);
  const query = Object.fromEntries(new URL(consentPage.url).searchParams);
  await expectNoServerError(query, mutated => fetch(`${stack.url}/oauth/authorize?${encodeForm(mutated)}`, { redirect: 'manual' }));
});

it.each([
  { email: 'someone@example.com', password: 'wrong password' },
  { ticket: 'unknown', homeId: '00000000-0000-0000-0000-000000000000' },
])('answers mutations of the consent form %j without a server error', async (fields) => {
  const consentPage = await fetch(stack.vendors.alexa.linkUrl);
  await expectNoServerError(fields, mutated => postForm(consentPage.url, mutated));
});

describe('after a valid sign-in on the consent page', () => {
  const { buildAuthorizeUrl, submitForm, openHomeSelection } = createOAuthRequests(stack);

  it('answers mutated authorization requests without a server error', async () => {
    const { form } = await openHomeSelection();
    const query = Object.fromEntries(new URL(buildAuthorizeUrl(PKCE_QUERY)).searchParams);
    await expectNoServerError(query, mutated => postForm(`${stack.url}/oauth/authorize?${encodeForm(mutated)}`, form));
  });

  it('answers mutated exchanges of a valid code without a server error', async () => {
    const { form } = await openHomeSelection();
    const fields = {
      grant_type: 'authorization_code',
      client_id: 'ifttt',
      client_secret: stack.vendors.ifttt.clientSecret,
      redirect_uri: stack.vendors.ifttt.redirectUri,
      code_verifier: VERIFIER,
    };
    await expectNoServerError(fields, async (mutated) => {
      const body = encodeForm(mutated);
      body.set('code', getRedirectQuery(await submitForm(form, PKCE_QUERY)).code);
      return fetch(`${stack.url}/oauth/token`, { method: 'POST', body });
    });
  });
});

it('answers a mailed link with a mutated code without a server error', async () => {
  await expectNoServerError({ code: 'ABCDE-FGHJK' }, query => fetch(`${stack.url}/open/invitation?${encodeForm(query)}`));
});

it('answers a mutated e-mail confirmation form without a server error', async () => {
  await expectNoServerError({ code: 'ABCDE-FGHJK' }, fields => postForm(`${stack.url}/confirm-email?${encodeForm(fields)}`, fields));
});
