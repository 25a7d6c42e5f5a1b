// A vendor's side of account linking: an OAuth 2.0 client with a start page and a callback page.
import type { Service } from '@porchlight/contract/links';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { VendorAccount } from './vendor';
import { hash, randomBytes, randomUUID } from 'node:crypto';
import { SERVICE_NAMES } from '@porchlight/contract/links';
import { html } from '@porchlight/server/html/html';

export type VendorHost = { app: FastifyInstance; url: string; serverUrl: string; accounts: Record<Service, VendorAccount[]> };

type ClientOptions = {
  service: Service;
  scope: string;
  /** Send the client secret in an Authorization header and use PKCE, as Alexa can. */
  usesBasicAuthAndPkce?: boolean;
  onLinked: (account: VendorAccount) => Promise<unknown>;
};

type TokenResponse = { access_token: string; refresh_token: string; error?: string };

export function generateSecret(): string {
  return randomBytes(32).toString('hex');
}

function sendResultPage(reply: FastifyReply, service: Service, message: string): FastifyReply {
  const title = `${SERVICE_NAMES[service]} stand-in`;
  return reply.type('text/html; charset=utf-8').send(html`<!doctype html>
    <html lang="en-GB">
      <meta name="viewport" content="width=device-width, initial-scale=1"><link rel="icon" href="data:,"><title>${title}</title>
      <main style="font-family: system-ui; text-align: center"><h1>${title}</h1><p>${message} You can close this window.</p></main>
    </html>`.markup);
}

export function createOAuthClient(host: VendorHost, { service, scope, usesBasicAuthAndPkce, onLinked }: ClientOptions) {
  const accounts = host.accounts[service];
  const clientSecret = generateSecret();
  const redirectUri = `${host.url}/${service}/callback`;
  const verifierByState = new Map<string, string>();

  async function requestTokens(parameters: Record<string, string>): Promise<Pick<VendorAccount, 'accessToken' | 'refreshToken'>> {
    const response = await fetch(`${host.serverUrl}/oauth/token`, {
      method: 'POST',
      headers: usesBasicAuthAndPkce
        ? { authorization: `Basic ${btoa(`${service}:${clientSecret}`)}` }
        : {},
      body: new URLSearchParams(usesBasicAuthAndPkce
        ? parameters
        : { ...parameters, client_id: service, client_secret: clientSecret }),
    });
    const tokens = await response.json() as TokenResponse;
    if (!response.ok)
      throw new Error(`The token request failed: ${tokens.error}`);
    return { accessToken: tokens.access_token, refreshToken: tokens.refresh_token };
  }

  async function refreshAccessToken(account: VendorAccount): Promise<void> {
    Object.assign(account, await requestTokens({ grant_type: 'refresh_token', refresh_token: account.refreshToken }));
  }

  /** Sends `body` as JSON, or a GET without one. After a 401 it refreshes the access token and retries once. */
  async function fetchWithToken(account: VendorAccount, path: string, body?: object): Promise<Response> {
    const sendRequest = () => fetch(host.serverUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: { 'authorization': `Bearer ${account.accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const response = await sendRequest();
    if (response.status !== 401)
      return response;
    await refreshAccessToken(account);
    return sendRequest();
  }

  async function removeAccount(account: VendorAccount): Promise<void> {
    const index = accounts.indexOf(account);
    if (index >= 0)
      accounts.splice(index, 1);
  }

  host.app.get(`/${service}/link`, (_request, reply) => {
    const [state, verifier] = [
      generateSecret(),
      generateSecret(),
    ];
    verifierByState.set(state, verifier);
    const challenge = usesBasicAuthAndPkce && {
      code_challenge: hash('sha256', verifier, 'base64url'),
      code_challenge_method: 'S256',
    };
    const query = new URLSearchParams({
      client_id: service,
      redirect_uri: redirectUri,
      response_type: 'code',
      scope,
      state,
      ...challenge,
    });
    return reply.redirect(`${host.serverUrl}/oauth/authorize?${query}`);
  });

  host.app.get<{ Querystring: { state?: string; code?: string; error?: string } }>(`/${service}/callback`, async ({ query }, reply) => {
    const { state = '', code, error = 'unknown state' } = query;
    const verifier = verifierByState.get(state);
    verifierByState.delete(state);
    if (!verifier || !code)
      return sendResultPage(reply, service, `Porchlight was not linked (${error}).`);

    const tokens = await requestTokens({
      grant_type: 'authorization_code',
      code,
      redirect_uri: redirectUri,
      ...usesBasicAuthAndPkce && { code_verifier: verifier },
    });
    const account: VendorAccount = {
      id: randomUUID(),
      ...tokens,
      devices: [],
      messages: [],
    };
    accounts.push(account);
    await onLinked(account);
    return sendResultPage(reply.header('x-account-id', account.id), service, 'Porchlight is linked.');
  });

  return {
    linkUrl: `${host.url}/${service}/link`,
    redirectUri,
    clientSecret,
    accounts,
    refreshAccessToken,
    fetchWithToken,
    removeAccount,
  };
}
