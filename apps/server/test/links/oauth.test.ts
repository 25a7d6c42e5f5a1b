import { HOUR, MINUTE, SECOND } from '@porchlight/contract/limits';
import { setUpHome } from '@porchlight/dev/homes';
import { addMember } from '@porchlight/dev/members';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startSuiteStack } from '../support/suite-stack';
import { createOAuthRequests, extractTicket, getRedirectQuery, PKCE_QUERY, readText, VERIFIER } from './oauth-requests';
import { isTokenAccepted, unlinkService } from './support';

const stack = await startSuiteStack({
  env: { LOG_LEVEL: 'silent', RATE_LIMIT_FACTOR: '1' },
});
const { ifttt, google } = stack.vendors;
const { owner } = await setUpHome(stack);

const { buildAuthorizeUrl, submitForm, submitLogin, requestToken, exchangeCode } = createOAuthRequests(stack);
const obtainCode = async query => getRedirectQuery(await submitLogin(owner, query)).code;
const refreshToken = (tokens, form) => requestToken({ grant_type: 'refresh_token', refresh_token: tokens.refresh_token, ...form });

describe('the authorization endpoint', () => {
  it('redirects with a code and the unchanged state', async () => {
    expect(getRedirectQuery(await submitLogin(owner))).toEqual({
      code: expect.any(String),
      state: 'a+b/c=',
    });
  });

  it('accepts an e-mail address in upper case with spaces around it', async () => {
    const response = await submitLogin({ ...owner, email: ` ${owner.email.toUpperCase()} ` });
    expect(response.status).toBe(303);
  });

  it.each([
    [
      'an unregistered redirect_uri',
      { redirect_uri: `${ifttt.redirectUri}/other` },
    ],
    [
      'another client\'s redirect_uri',
      { redirect_uri: google.redirectUri },
    ],
    [
      'an unknown client_id',
      { client_id: 'other' },
    ],
    [
      'the implicit grant',
      { response_type: 'token' },
    ],
    [
      'an empty state',
      { state: '' },
    ],
  ])('refuses %s without redirecting', async (_description, query) => {
    for (const response of [await fetch(buildAuthorizeUrl(query), { redirect: 'manual' }), await submitLogin(owner, query)]) {
      expect(response.status).toBe(400);
      expect(response.headers.get('location')).toBeNull();
    }
  });

  it('redirects with an error for the plain PKCE method', async () => {
    const response = await submitLogin(owner, { code_challenge: VERIFIER, code_challenge_method: 'plain' });
    expect(getRedirectQuery(response)).toMatchObject({ error: 'invalid_request' });
  });

  it('keeps the typed address after a wrong password', async () => {
    const page = await readText(submitLogin({ ...owner, password: 'wrong password' }));
    expect(page).toContain('Wrong e-mail address or password');
    expect(page).toContain(`value="${owner.email}"`);
  });

  it('escapes the typed address', async () => {
    expect(await readText(submitLogin({ email: '"><b>', password: 'password' }))).toContain('value="&quot;&gt;&lt;b&gt;"');
  });

  it('rate-limits password guesses', async () => {
    const guessPassword = () => readText(submitLogin({ email: 'nobody@example.com', password: 'wrong password' }));
    await Promise.all(Array.from({ length: 10 }, guessPassword));
    expect(await guessPassword()).toContain('Too many attempts');
  });

  it('refuses a member', async () => {
    expect(await readText(submitLogin(await addMember(stack, owner)))).toContain('Only the owner of a home can link it');
  });

  it('leaves no app session behind', async () => {
    await obtainCode();
    const { rowCount } = await stack.db.$client.query('select from sessions where user_id = $1', [owner.user.id]);
    expect(rowCount).toBe(1);
  });
});

describe('an owner of two homes', () => {
  async function openHomeSelection() {
    const firstHome = await setUpHome(stack);
    const { homeId } = await setUpHome(stack, { owner: firstHome.owner, name: 'Cabin <b>' });
    const page = await readText(submitLogin(firstHome.owner));
    return {
      page,
      homeId,
      ticket: extractTicket(page),
    };
  }

  it('links the selected home', async () => {
    const { ticket, homeId } = await openHomeSelection();
    const tokens = await exchangeCode(getRedirectQuery(await submitForm({ ticket, homeId })).code);
    const { body } = await ifttt.sendRequest({ accessToken: tokens.access_token, messages: [] }, 'user/info');
    expect(body.data.name).toBe('Cabin <b>');
  });

  it('sees home names as text', async () => {
    expect((await openHomeSelection()).page).toContain('Cabin &lt;b&gt;');
  });

  it('cannot select someone else\'s home', async () => {
    const { ticket } = await openHomeSelection();
    const { home } = await owner.snapshot();
    const response = await submitForm({ ticket, homeId: home.id });
    expect(response.headers.get('location')).toBeNull();
  });

  it('must sign in again after 10 minutes', async () => {
    const { ticket, homeId } = await openHomeSelection();
    await stack.setClock(stack.clock.now() + 11 * MINUTE);
    expect(await readText(submitForm({ ticket, homeId }))).toContain('This page has expired');
  });
});

describe('the token endpoint', () => {
  it('issues a bearer token that lasts at least an hour', async () => {
    const tokens = await exchangeCode(await obtainCode());
    expect(tokens).toMatchObject({ status: 200, token_type: 'Bearer', scope: 'ifttt' });
    expect(tokens.expires_in).toBeGreaterThanOrEqual(HOUR / SECOND);
    expect(await isTokenAccepted(stack, 'ifttt', tokens.access_token)).toBe(true);
  });

  it('refuses a reused code', async () => {
    const code = await obtainCode();
    await exchangeCode(code);
    expect(await exchangeCode(code)).toMatchObject({ status: 400, error: 'invalid_grant' });
  });

  it('accepts only one of several concurrent exchanges of a code', async () => {
    const code = await obtainCode();
    const responses = await Promise.all([
      exchangeCode(code),
      exchangeCode(code),
      exchangeCode(code),
    ]);
    expect(responses.map(response => response.status).sort()).toEqual([200, 400, 400]);
  });

  it('refuses a code after 10 minutes', async () => {
    const code = await obtainCode();
    await stack.setClock(stack.clock.now() + 11 * MINUTE);
    expect(await exchangeCode(code)).toMatchObject({ status: 400, error: 'invalid_grant' });
  });

  it('refuses a code that was issued before unlinking', async () => {
    const code = await obtainCode();
    await unlinkService(owner, 'ifttt');
    expect(await exchangeCode(code)).toMatchObject({ status: 400, error: 'invalid_grant' });
  });

  it.each([
    [
      'a wrong client_secret',
      { client_secret: google.clientSecret },
      'invalid_client',
    ],
    [
      'a wrong redirect_uri',
      { redirect_uri: `${ifttt.redirectUri}/other` },
      'invalid_request',
    ],
    [
      'another client\'s credentials',
      { client_id: 'google', client_secret: google.clientSecret },
      'invalid_grant',
    ],
    [
      'the password grant',
      { grant_type: 'password' },
      'unauthorized_client',
    ],
  ])('refuses %s', async (_description, form, error) => {
    expect(await exchangeCode(await obtainCode(), form)).toMatchObject({ status: 400, error });
  });

  it.each([
    [
      'the right code_verifier',
      200,
      { code_verifier: VERIFIER },
    ],
    [
      'a wrong code_verifier',
      400,
      {
        code_verifier: 'w'.repeat(43),
      },
    ],
    ['no code_verifier', 400, {}],
    [
      'the right code_verifier but no client_secret',
      400,
      { code_verifier: VERIFIER, client_secret: '' },
    ],
  ])('responds to a PKCE code with %s with status %i', async (_description, status, form) => {
    expect(await exchangeCode(await obtainCode(PKCE_QUERY), form)).toMatchObject({ status });
  });

  it('keeps the refresh token and the previous access token after a refresh', async () => {
    const tokens = await exchangeCode(await obtainCode());
    const refreshed = await refreshToken(tokens);
    expect(refreshed.refresh_token).toBe(tokens.refresh_token);
    expect(refreshed.access_token).not.toBe(tokens.access_token);
    expect(await isTokenAccepted(stack, 'ifttt', tokens.access_token)).toBe(true);
  });

  it('refuses another client\'s refresh token', async () => {
    const tokens = await exchangeCode(await obtainCode());
    expect(await refreshToken(tokens, { client_id: 'google', client_secret: google.clientSecret })).toMatchObject({ status: 400, error: 'invalid_grant' });
  });

  it('responds to a database failure with 503 and no details', async () => {
    const tokens = await exchangeCode(await obtainCode());
    await stack.db.$client.query('alter table refresh_tokens rename to unavailable');
    onTestFinished(() => stack.db.$client.query('alter table unavailable rename to refresh_tokens'));
    expect(await refreshToken(tokens)).toEqual({ status: 503, error: 'temporarily_unavailable' });
  });
});
